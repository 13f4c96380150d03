import { useEffect } from 'react';
import { create } from 'zustand';

/** A book that is not up by then may be waiting for other work, such as sync fetching its file. */
const MAX_WAIT_MS = 2000;

const useIsUp = create(() => false);

export const noteBookIsUp = (): void => useIsUp.setState(true);

/** Turns true once the first book of this run is on screen, so that work which can wait does not slow that down. */
export function useBookIsUp(): boolean {
  useEffect(() => {
    const timer = setTimeout(noteBookIsUp, MAX_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return useIsUp();
}
