import type { EditionFile } from '@/domain/book-files';
import { decode } from '../codec';
import { query } from '../query';
import { getReading, startReading, statusOf, type Reading, type Status } from '../reading/readings';
import type { Db, Row, Stored } from '../schema';
import { updateUndoably, type Undo } from '../undo';
import type { Writer } from '../writer';

export type Edition = Stored<'edition'>;

export interface Book extends Stored<'book'> {
  /** Null when the book has no file. */
  edition: Edition | null;
  /** The latest reading, and the status that follows from it. */
  reading: Reading | null;
  status: Status;
  /** Of the edition, or of the paper book. 0 where neither is known. */
  totalPages: number;
  mainEndPage: number;
}

/** A book that can be opened. */
export type BookWithFile = Book & { edition: Edition };
export const hasFile = (book: Book): book is BookWithFile => book.edition !== null;

const BOOK_TABLES = ['book', 'edition', 'reading'] as const;

const books = (db: Db) =>
  db
    .selectFrom('book')
    .selectAll()
    .where('deleted', '=', (eb) => eb.lit(0));

export async function getEdition(db: Db, id: string | null): Promise<Edition | null> {
  const row = id && (await db.selectFrom('edition').selectAll().where('id', '=', id).executeTakeFirst());
  return row ? decode('edition', row) : null;
}

async function bookFrom(db: Db, row: Row<'book'> | undefined): Promise<Book | null> {
  if (!row) return null;
  const [edition, reading] = await Promise.all([getEdition(db, row.editionId), getReading(db, row.id)]);
  const paperPages = row.paperPages ?? 0;
  return {
    ...decode('book', row),
    edition,
    reading,
    status: statusOf(reading),
    totalPages: edition?.totalPages ?? paperPages,
    mainEndPage: edition?.mainEndPage ?? paperPages,
  };
}

/** The id of a book that was joined to another gives that other. */
export const getBook = query(BOOK_TABLES, async (db, id: string): Promise<Book | null> => {
  const passed = new Set<string>();
  for (let next: string | null | undefined = id; next && !passed.has(next);) {
    passed.add(next);
    const row: Row<'book'> | undefined = await db
      .selectFrom('book')
      .selectAll()
      .where('id', '=', next)
      .executeTakeFirst();
    if (row && !row.deleted) return bookFrom(db, row);
    next = row?.joinedTo;
  }
  return null;
});

/** The book that is read in this file. */
export const getBookReadIn = async (db: Db, editionId: string): Promise<Book | null> =>
  bookFrom(db, await books(db).where('editionId', '=', editionId).executeTakeFirst());

/** The book opened last, in the order of stamps, so that a wrong clock can't keep one current. */
export const getCurrentBook = query(BOOK_TABLES, async (db) =>
  bookFrom(
    db,
    await books(db)
      .where('openedStamp', 'is not', null)
      .orderBy('openedStamp', 'desc')
      .limit(1)
      .executeTakeFirst(),
  ),
);

/** Makes a book the current one, and begins its first reading. A book that is being read leaves Want to read. */
export async function markOpened(writer: Writer, id: string, now: number): Promise<void> {
  await startReading(writer, id, now);
  const book = await getBook(writer.db, id);
  if (!book) return;
  // Only a value that changes gets a new stamp.
  const openedAt = now === book.openedAt ? now + 1 : now;
  await writer.update('book', book.id, { openedAt, wanted: book.wanted && book.status !== 'reading' });
}

export const setWanted = (writer: Writer, id: string, wanted: boolean): Promise<Undo> =>
  updateUndoably(writer, 'book', id, { wanted });

export interface BookFiles extends Pick<Book, 'id' | 'title' | 'coverId' | 'wanted' | 'openedAt'> {
  edition: (EditionFile & Pick<Edition, 'fileBytes'>) | null;
}

/** What sync and backups need to know of every book, the ones opened last first. */
export async function listBookFiles(db: Db): Promise<BookFiles[]> {
  const rows = await db
    .selectFrom('book')
    .leftJoin('edition', 'edition.id', 'book.editionId')
    .select(['book.id', 'title', 'coverId', 'wanted', 'openedAt', 'editionId', 'format', 'fileBytes'])
    .where('book.deleted', '=', 0)
    .orderBy('openedStamp', 'desc')
    .execute();
  return rows.map(({ editionId, format, fileBytes, wanted, ...book }) => ({
    ...book,
    wanted: wanted === 1,
    edition: editionId && format ? { id: editionId, format, fileBytes: fileBytes ?? 0 } : null,
  }));
}

/** The ids of the editions and covers of all books that are not deleted. */
export async function liveFileIds(db: Db): Promise<Set<string>> {
  const rows = await db
    .selectFrom('book')
    .leftJoin('edition', 'edition.bookId', 'book.id')
    .select(['editionId', 'coverId', 'edition.id'])
    .where('book.deleted', '=', 0)
    .execute();
  return new Set(rows.flatMap(Object.values).filter(Boolean));
}
