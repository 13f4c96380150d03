import { useEffect, useEffectEvent } from 'react';
import { commandOf, pageActionOf, type Command, type KeyPress } from '@/domain/reading-keys';
import { watchKeys } from '@/platform/keys';
import { bookSurface } from '@/platform/surface';
import { useSurfaceEvent } from './use-surface-event';

/** Runs the commands of keys, wherever the focus is, and passes the page's own keys to the surface. */
export function useKeys(run: (command: Command) => void): void {
  function onKey(press: KeyPress): boolean {
    const command = commandOf(press);
    if (command) run(command);
    else if (pageActionOf(press)) void bookSurface.call('pressKey', press);
    else return false;
    return true;
  }
  const hear = useEffectEvent(onKey);
  useEffect(() => watchKeys((press) => hear(press)), []);
  useSurfaceEvent('keyPressed', onKey);
}
