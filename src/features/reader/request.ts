import { create } from 'zustand';

/** Holds the id of the book that is open, so that a killed app comes back into it. */
export const OPEN_BOOK_KEY = 'openBook';

export interface Request {
  routeKey: string;
  bookId: string;
  /** A passage to visit. */
  look: string | undefined;
  /** Another screen lies over the reader, which keeps its page meanwhile. */
  covered: boolean;
}

/** What the Reader route asks the layer to show, for as long as that route is in the stack. */
export const useRequest = create<{ request: Request | null }>(() => ({ request: null }));
