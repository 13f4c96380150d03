import { sql } from 'kysely';
import * as v from 'valibot';
import { query } from '../query';
import type { Db } from '../schema';
import { libraryEntities } from './entities';

/** What a list shows of a book. */
export const ListedBookSchema = v.object({
  ...v.pick(v.object(libraryEntities.book.fields), [
    'title',
    'author',
    'titleDirection',
    'authorDirection',
    'coverColor',
    'status',
    'mainEndPage',
    'addedAt',
    'openedAt',
  ]).entries,
  id: v.string(),
  page: v.nullable(v.number()),
});
export type ListedBook = v.InferOutput<typeof ListedBookSchema>;

export const BUILT_IN_LISTS = ['recent', 'want', 'finished', 'all'] as const;
export type BuiltInList = (typeof BUILT_IN_LISTS)[number];

/** SQLite reads -1 as no limit. */
export const NO_LIMIT = -1;

// These are written out, with literals that the partial indexes match, since they run at every launch.
const COLUMNS = `book.id, title, author, titleDirection, authorDirection, coverColor, status, mainEndPage, addedAt, openedAt,
  (SELECT page FROM position WHERE position.id = book.id AND position.deleted = 0) AS page`;

const LISTS: Record<BuiltInList, string> = {
  recent: 'AND openedAt IS NOT NULL ORDER BY openedAt DESC',
  want: "AND status = 'want' ORDER BY addedAt DESC",
  finished: "AND status = 'finished' ORDER BY finishedAt DESC",
  all: 'ORDER BY addedAt DESC',
};

export const getList = query(
  ['book', 'position'],
  async (db, list: BuiltInList, limit: number): Promise<ListedBook[]> => {
    return (
      await sql<ListedBook>`SELECT ${sql.raw(COLUMNS)} FROM book WHERE deleted = 0 ${sql.raw(LISTS[list])} LIMIT ${limit}`.execute(
        db,
      )
    ).rows;
  },
);

export const getShelfBooks = query(
  ['book', 'position', 'shelfBook'],
  async (db: Db, shelfId: string, limit: number): Promise<ListedBook[]> => {
    const { rows } = await sql<ListedBook>`
    SELECT ${sql.raw(COLUMNS)} FROM shelfBook CROSS JOIN book ON book.id = bookId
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

export const getBooksNamed = query(['book'], (db, ids: string[]) =>
  db.selectFrom('book').select(['id', 'title', 'status']).where('id', 'in', ids).execute(),
);
