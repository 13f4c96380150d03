import { kindOf } from '@/domain/book';
import type { Book } from '../library/books';
import { getPosition } from '../reading/positions';
import type { Db } from '../schema';

/** A book as the lock screen, the widget and a notification show it. */
export interface Glance {
  bookId: string;
  title: string;
  page: number;
  lastLines: string;
  paper: boolean;
}

export async function getGlance(db: Db, book: Book | null): Promise<Glance | null> {
  if (!book) return null;
  const { page = 1, lastLines = '' } = (await getPosition(db, book.id)) ?? {};
  return { bookId: book.id, title: book.title, page, lastLines, paper: kindOf(book) === 'paper' };
}
