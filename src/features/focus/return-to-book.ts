import { getFocusState } from '@/data/focus/state';
import { getCurrentBook, type Book } from '@/data/library/books';
import type { Store } from '@/data/store';
import { kindOf } from '@/domain/book';
import { isOver } from '@/domain/focus';
import { openListed } from '../open-listed';
import { isBookOpen } from './presence';

export const isPaper = (book: Book): boolean => kindOf(book) === 'paper';

/** The book being read, while a Focus runs. */
export async function bookInFocus(store: Store): Promise<Book | null> {
  const focus = await getFocusState(store.db);
  return focus.status === 'running' && !isOver(focus, Date.now()) ? getCurrentBook(store.db) : null;
}

export async function returnToBook(store: Store): Promise<void> {
  const book = await bookInFocus(store);
  if (book && !isBookOpen()) openListed(book);
}
