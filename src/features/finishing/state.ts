import { create } from 'zustand';
import type { Undo } from '@/data/undo';

export interface Finish {
  bookId: string;
  undo: Undo;
}

export const useCelebrated = create<{ finish: Finish | null }>(() => ({ finish: null }));

/** Shows the celebration for a book that was just finished. Null puts it away. */
export const celebrate = (finish: Finish | null): void => useCelebrated.setState({ finish });
