import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { getFocusState } from '@/data/focus/state';
import { Floating } from '@/ui';
import { useLive, useStore } from '../live';
import { navigation } from '../routes';
import { keepFocus } from './keep-focus';
import { OutcomeBanner } from './OutcomeBanner';
import { isReading } from './return-to-book';

const onNavigation = (listener: () => void) => navigation.addListener('state', listener);

/** Keeps the Focus, and tells of its end on every screen but the reader, which has its own summary. */
export function FocusLayer(): ReactNode {
  const store = useStore();
  const state = useLive(getFocusState);
  const reading = useSyncExternalStore(onNavigation, isReading);
  useEffect(() => keepFocus(store), [store]);
  return (
    state?.status === 'ended' &&
    !reading && (
      <Floating>
        <OutcomeBanner outcome={state} />
      </Floating>
    )
  );
}
