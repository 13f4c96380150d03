import { sql } from 'kysely';
import * as v from 'valibot';
import { query } from '../query';
import { JOIN_POSITION } from '../reading/positions';
import { JOIN_READING, STATUS, STATUSES } from '../reading/readings';
import type { Db } from '../schema';
import { libraryEntities } from './entities';

/** What a list shows of a book. */
export const ListedBookSchema = v.object({
  ...v.pick(v.object(libraryEntities.book.fields), [
    'title',
    'author',
    'titleDirection',
    'authorDirection',
    'coverId',
    'coverColor',
    'editionId',
    'paperPages',
    'series',
    'seriesNumber',
    'addedAt',
    'openedAt',
  ]).entries,
  id: v.string(),
  status: v.picklist(STATUSES),
  mainEndPage: v.number(),
  page: v.nullable(v.number()),
});
export type ListedBook = v.InferOutput<typeof ListedBookSchema>;

export const BUILT_IN_LISTS = ['recent', 'want', 'finished', 'all'] as const;
export type BuiltInList = (typeof BUILT_IN_LISTS)[number];

/** SQLite reads -1 as no limit. */
export const NO_LIMIT = -1;

// These are written out, with literals that the partial indexes match, since they run at every launch.
export const LISTED_COLUMNS = `book.id, title, author, titleDirection, authorDirection, coverId, coverColor,
  book.editionId, paperPages, series, seriesNumber, addedAt, openedAt,
  ${STATUS} AS status, coalesce(mainEndPage, paperPages, 0) AS mainEndPage, position.page`;
export const LISTED_JOINS = `LEFT JOIN edition ON edition.id = book.editionId ${JOIN_READING} ${JOIN_POSITION}`;
/** In a file or on paper. */
export const READABLE = '(coalesce(book.editionId, paperPages) IS NOT NULL)';
const BOOKS = `book ${LISTED_JOINS} WHERE book.deleted = 0`;

const LISTS: Record<BuiltInList, string> = {
  recent: `${BOOKS} AND openedStamp IS NOT NULL ORDER BY openedStamp DESC`,
  want: `${BOOKS} AND wanted = 1 ORDER BY addedAt DESC`,
  finished: `reading AS finish CROSS JOIN book ON book.id = finish.bookId ${LISTED_JOINS}
    WHERE finish.deleted = 0 AND finish.outcome = 'finished' AND book.deleted = 0 AND reading.id = finish.id
    ORDER BY finish.endedAt DESC`,
  all: `${BOOKS} ORDER BY addedAt DESC`,
};
export const LIST_TABLES = ['book', 'edition', 'reading', 'position'] as const;

export const getList = query(
  LIST_TABLES,
  async (db, list: BuiltInList, limit: number): Promise<ListedBook[]> => {
    return (
      await sql<ListedBook>`SELECT ${sql.raw(LISTED_COLUMNS)} FROM ${sql.raw(LISTS[list])} LIMIT ${limit}`.execute(
        db,
      )
    ).rows;
  },
);

/** The books that were added last. Those that only hold a Kindle's highlights may be many, and give way to the others. */
export async function getNewestBooks(db: Db, limit: number): Promise<ListedBook[]> {
  const newest = async (where: string, count: number) =>
    (
      await sql<ListedBook>`SELECT ${sql.raw(LISTED_COLUMNS)} FROM ${sql.raw(BOOKS)} AND ${sql.raw(where)} ORDER BY addedAt DESC LIMIT ${count}`.execute(
        db,
      )
    ).rows;
  const readable = await newest(READABLE, limit);
  return readable.length < limit
    ? [...readable, ...(await newest(`NOT ${READABLE}`, limit - readable.length))]
    : readable;
}

export const getShelfBooks = query(
  [...LIST_TABLES, 'shelfBook'],
  async (db: Db, shelfId: string, limit: number): Promise<ListedBook[]> => {
    const { rows } = await sql<ListedBook>`
    SELECT ${sql.raw(LISTED_COLUMNS)} FROM shelfBook CROSS JOIN book ON book.id = shelfBook.bookId ${sql.raw(LISTED_JOINS)}
    WHERE shelfId = ${shelfId} AND shelfBook.deleted = 0 AND book.deleted = 0 ORDER BY sortKey, shelfBook.id LIMIT ${limit}`.execute(
      db,
    );
    return rows;
  },
);

/** The books of the library that came from Project Gutenberg, by their number there. */
export const getClassicsOwned = query(['book'], async (db): Promise<Record<number, string>> => {
  const rows = await db
    .selectFrom('book')
    .select(['id', 'gutenbergId'])
    .where('gutenbergId', 'is not', null)
    .where('deleted', '=', 0)
    .execute();
  return Object.fromEntries(rows.map(({ gutenbergId, id }) => [gutenbergId, id]));
});

export const getBooksNamed = query(['book', 'reading'], async (db, ids: string[]) => {
  const { rows } = await sql<Pick<ListedBook, 'id' | 'title' | 'status'> & { wanted: number }>`
    SELECT book.id, title, wanted, ${sql.raw(STATUS)} AS status FROM book ${sql.raw(JOIN_READING)}
    WHERE book.id IN (${sql.join(ids)})`.execute(db);
  return rows.map((row) => ({ ...row, wanted: row.wanted === 1 }));
});
