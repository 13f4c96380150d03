import { getCurrentBook } from '../library/books';
import { getPosition } from '../reading/positions';
import type { Db } from '../schema';

/** The current book, as the lock screen, the widget and a reminder show it. */
export interface Glance {
  bookId: string;
  title: string;
  page: number;
  lastLines: string;
  finished: boolean;
}

export async function getGlance(db: Db): Promise<Glance | null> {
  const book = await getCurrentBook(db);
  if (!book) return null;
  const { page = 1, lastLines = '' } = (await getPosition(db, book.id)) ?? {};
  return { bookId: book.id, title: book.title, page, lastLines, finished: book.status === 'finished' };
}
