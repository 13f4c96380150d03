import { useEffect, useState } from 'react';
import { watchAttention } from '@/platform/attention';
import { keepScreenAwake } from '@/platform/screen-awake';
import { matchStatusBar } from '@/platform/window';
import { usePalette } from '@/ui';
import type { Reading } from './reading';
import type { VoiceStatus } from './speech/narrator';

/**
 * Counts time while the page is in front of the reader or a voice speaks it, keeps the screen awake until the sleep
 * timer has run out, and matches the status bar to the page.
 */
export function usePresence(reading: Reading, voice: VoiceStatus): void {
  const { dark } = usePalette();
  const [inFront, setInFront] = useState(true);
  const awake = inFront && voice !== 'asleep';
  const attended = awake || voice === 'speaking';

  useEffect(() => matchStatusBar(dark), [dark]);
  useEffect(() => watchAttention(setInFront), []);
  useEffect(() => {
    if (!attended) return;
    reading.attend(true);
    return () => reading.attend(false);
  }, [reading, attended]);
  useEffect(() => {
    if (!awake) return;
    keepScreenAwake(true);
    return () => keepScreenAwake(false);
  }, [awake]);
}
