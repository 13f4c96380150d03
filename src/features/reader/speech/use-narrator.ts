import { useEffect, useState } from 'react';
import { watchAttention } from '@/platform/attention';
import { useRunningFocus } from '../../focus';
import type { Reading } from '../reading';
import { createNarrator } from './listening';
import type { Narrator } from './narrator';

/** The voice for an open book. It stops when the page is left or covered. */
export function useNarrator(reading: Reading): Narrator {
  const [narrator] = useState(() => createNarrator(reading));
  const focus = useRunningFocus();
  const focusEndsAt = !focus ? 0 : focus.plannedMinutes === null ? Infinity : focus.endsAt;
  useEffect(() => narrator.setFocusEnd(focusEndsAt), [narrator, focusEndsAt]);
  useEffect(() => {
    const stops = [
      reading.onMove(() => narrator.readerMoved()),
      watchAttention((attended) => attended && narrator.showPlace()),
      () => narrator.stop(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [narrator, reading]);
  return narrator;
}
