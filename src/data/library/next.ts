/** What to read once a book has ended. */
import { sql, type RawBuilder } from 'kysely';
import { query } from '../query';
import type { Db } from '../schema';
import { getBook, getCurrentBook, type Book } from './books';
import { LIST_TABLES, LISTED_COLUMNS, LISTED_JOINS, READABLE, type ListedBook } from './lists';

const TABLES = [...LIST_TABLES, 'bookIndex'] as const;
const NOT_ENDED = 'reading.outcome IS NULL';
/** A book that is imported alone opens at once, so one that is still on its first page is as good as unread. */
const BEGUN = 'coalesce(position.page, 1) > 1';

/** Other books that can be read, in a file or on paper. */
async function others(db: Db, book: Book, where: RawBuilder<unknown>, limit: number): Promise<ListedBook[]> {
  const { rows } = await sql<ListedBook>`
    SELECT ${sql.raw(LISTED_COLUMNS)} FROM book ${sql.raw(LISTED_JOINS)}
    WHERE book.deleted = 0 AND book.id != ${book.id} AND ${sql.raw(READABLE)} AND ${where}
    LIMIT ${limit}`.execute(db);
  return rows;
}

async function laterInSeries(db: Db, book: Book, limit: number): Promise<ListedBook[]> {
  if (!book.series) return [];
  const where = sql`${sql.raw(NOT_ENDED)} AND book.id IN (
      SELECT bookId FROM bookIndex WHERE seriesKey = (SELECT seriesKey FROM bookIndex WHERE bookId = ${book.id})
    ) AND coalesce(seriesNumber > ${book.seriesNumber}, TRUE) ORDER BY seriesNumber NULLS LAST, addedAt`;
  return others(db, book, where, limit);
}

const WANTED = `${NOT_ENDED} AND wanted = 1 ORDER BY addedAt DESC`;
const UNREAD = `${NOT_ENDED} AND NOT ${BEGUN} ORDER BY addedAt DESC`;
const UNDER_WAY = `${NOT_ENDED} AND ${BEGUN} AND openedStamp IS NOT NULL ORDER BY openedStamp DESC`;

async function nextAfter(db: Db, book: Book, sources: string[], limit: number): Promise<ListedBook[]> {
  const inSeries = book.status === 'setAside' ? [] : await laterInSeries(db, book, limit);
  const found = new Map(inSeries.map((next) => [next.id, next]));
  for (const source of sources) {
    if (found.size >= limit) break;
    for (const next of await others(db, book, sql.raw(source), limit)) found.set(next.id, next);
  }
  return [...found.values()].slice(0, limit);
}

/** The later books of its series, then Want to read, then unread books. */
export const getNextBooks = query(
  TABLES,
  async (db, bookId: string, limit: number): Promise<ListedBook[]> => {
    const book = await getBook(db, bookId);
    return book ? nextAfter(db, book, [WANTED, UNREAD], limit) : [];
  },
);

/**
 * The book to go on with: the current one until it ends, and then the next. A book that is already under way comes
 * before a new one, though not before the next of a series. Null with no book opened yet, or none left.
 */
export const getBookToRead = query(TABLES, async (db): Promise<Book | null> => {
  const book = await getCurrentBook(db);
  if (!book?.reading?.outcome) return book;
  const openedSince = (book.openedAt ?? 0) > (book.reading.endedAt ?? 0);
  if (book.status === 'setAside' && openedSince) return book;
  const [next] = await nextAfter(db, book, [UNDER_WAY, WANTED, UNREAD], 1);
  return next ? getBook(db, next.id) : null;
});
