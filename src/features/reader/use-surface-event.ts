import { useEffect, useEffectEvent } from 'react';
import type { EventData, EventName } from '@protocol';
import { bookSurface } from '@/platform/surface';

export function useSurfaceEvent<Name extends EventName>(
  name: Name,
  listener: (data: EventData<Name>) => void,
): void {
  const hear = useEffectEvent(listener);
  useEffect(() => bookSurface.on(name, (data) => hear(data)), [name]);
}
