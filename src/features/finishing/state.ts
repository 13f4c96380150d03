import { create } from 'zustand';

export const useCelebrated = create<{ bookId: string | null }>(() => ({ bookId: null }));

/** Shows the celebration for a book that was just finished. Null puts it away. */
export const celebrate = (bookId: string | null): void => useCelebrated.setState({ bookId });
