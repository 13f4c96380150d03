import type { BookFacts } from '@/domain/book';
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

/** Adds a book, or brings back one that was deleted. A correction made on any device beats what its file says. */
export async function addBook(
  writer: Writer,
  { id, authors, ...facts }: BookFacts & { id: string },
  now: number,
): Promise<void> {
  if (await writer.get('book', id)) return;
  const unread = { status: 'none', addedAt: now, openedAt: null, startedAt: null, finishedAt: null } as const;
  await writer.seed('book', id, {
    ...facts,
    ...unread,
    author: authors.join(', '),
    gutenbergId: null,
    deletedWith: [],
  });
}

/** Its reading sessions and the record of having finished it stay, for Stats. */
export async function deleteBook(writer: Writer, id: string): Promise<void> {
  for (const entity of ['highlight', 'bookmark', 'shelfBook'] as const) {
    const rows = await writer.db
      .selectFrom(entity)
      .select('id')
      .where('bookId', '=', id)
      .where('deleted', '=', 0)
      .execute();
    for (const row of rows) await writer.remove(entity, row.id);
  }
  await writer.remove('position', id);
  const known = await writer.db.selectFrom('highlight').select('id').where('bookId', '=', id).execute();
  await writer.update('book', id, { openedAt: null, deletedWith: known.map((row) => row.id) });
  await writer.remove('book', id);
}

export async function liveBookIds(db: Db): Promise<Set<string>> {
  return new Set(
    (await db.selectFrom('book').select('id').where('deleted', '=', 0).execute()).map(({ id }) => id),
  );
}

/** What sync and backups need to know of every book, the ones opened last first. */
export function listBookFiles(
  db: Db,
): Promise<Pick<Book, 'id' | 'format' | 'coverColor' | 'status' | 'openedAt'>[]> {
  return db
    .selectFrom('book')
    .select(['id', 'format', 'coverColor', 'status', 'openedAt'])
    .where('deleted', '=', 0)
    .orderBy('openedAt', 'desc')
    .execute();
}
