import { getFocusState } from '@/data/focus/state';
import { getCurrentBook } from '@/data/library/books';
import type { Store } from '@/data/store';
import { isOver } from '@/domain/focus';
import { navigation, openBook } from '../routes';

/** The book being read, while a Focus runs. */
export async function bookInFocus(store: Store): Promise<string | null> {
  const focus = await getFocusState(store.db);
  if (focus.status !== 'running' || isOver(focus, Date.now())) return null;
  return (await getCurrentBook(store.db))?.id ?? null;
}

export const isReading = (): boolean => navigation.getCurrentRoute()?.name === 'Reader';

export async function returnToBook(store: Store): Promise<void> {
  const bookId = await bookInFocus(store);
  if (bookId && !isReading()) openBook(bookId);
}
