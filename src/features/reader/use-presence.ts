import { useEffect } from 'react';
import { watchAttention } from '@/platform/attention';
import { keepScreenAwake } from '@/platform/screen-awake';
import { dressStatusBar } from '@/platform/window';
import { usePalette } from '@/ui';
import type { Reading } from './reading';

/** Counts time while the reader is there or listening, keeps the screen awake, and matches the status bar to the page. */
export function usePresence(reading: Reading, speaking: boolean): void {
  const { dark } = usePalette();
  useEffect(() => dressStatusBar(dark), [dark]);
  useEffect(() => {
    keepScreenAwake(true);
    const stop = watchAttention((attended) => {
      reading.attend(attended || speaking);
      // A browser lets go of the screen when the page is hidden.
      if (attended) keepScreenAwake(true);
    });
    return () => {
      stop();
      keepScreenAwake(false);
    };
  }, [reading, speaking]);
}
