import { create } from 'zustand';

/** Holds the id of the book that is open, so that a killed app comes back into it. */
export const OPEN_BOOK_KEY = 'openBook';

export interface Request {
  bookId: string;
  look?: string;
}

/** What the Reader route asks the layer to show. */
export const useRequest = create<{ request: Request | null }>(() => ({ request: null }));
