import { decode } from '../codec';
import { query } from '../query';
import type { Db, Stored } from '../schema';
import type { Writer } from '../writer';

export type Book = Stored<'book'>;

const books = (db: Db) =>
  db
    .selectFrom('book')
    .selectAll()
    .where('deleted', '=', (eb) => eb.lit(0));

export const getBook = query(['book'], async (db, id: string): Promise<Book | null> => {
  const row = await books(db).where('id', '=', id).executeTakeFirst();
  return row ? decode('book', row) : null;
});

/** The book opened last. */
export const getCurrentBook = query(['book'], async (db): Promise<Book | null> => {
  const row = await books(db)
    .where('openedAt', 'is not', null)
    .orderBy('openedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? decode('book', row) : null;
});

/** Makes a book the current one, and starts it if it was not being read. */
export async function markOpened(writer: Writer, id: string, now: number): Promise<void> {
  const book = await writer.get('book', id);
  if (!book) return;
  const starts = book.status === 'none' || book.status === 'want';
  await writer.update('book', id, { openedAt: now, ...(starts && { status: 'reading', startedAt: now }) });
}
