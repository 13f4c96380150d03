/** A list of books as the reader has arranged it. SQLite sorts and filters, so only the books in view are read. */
import { sql } from 'kysely';
import { searchWords } from '@/domain/search-words';
import { query } from '../query';
import { STATUS, type Status } from '../reading/readings';
import { LIST_TABLES, LISTED_COLUMNS, LISTED_JOINS, type BuiltInList, type ListedBook } from './lists';

export const ORDERS = ['latest', 'title', 'author', 'progress'] as const;
export const GROUPINGS = ['none', 'author', 'series'] as const;

export interface Arrangement {
  list: BuiltInList;
  /** Each has to stand in the title, the author, the series or a subject. */
  words: string;
  status: Status | null;
  order: (typeof ORDERS)[number];
  grouping: (typeof GROUPINGS)[number];
}

/** Books with the same `groupKey` stand together. */
export type ArrangedBook = ListedBook & { groupKey: string };

const LISTS: Record<BuiltInList, { members: string; latest: string }> = {
  recent: { members: 'openedStamp IS NOT NULL', latest: 'openedStamp DESC' },
  want: { members: 'wanted = 1', latest: 'addedAt DESC' },
  finished: { members: "reading.outcome = 'finished'", latest: 'reading.endedAt DESC' },
  all: { members: 'TRUE', latest: 'addedAt DESC' },
};

const BY_SERIES = "seriesKey, iif(series = '', NULL, seriesNumber) NULLS LAST";
const SHARE_READ = `iif(reading.outcome = 'finished', 2,
  (coalesce(position.page, 1) - 1.0) / max(1, coalesce(mainEndPage, paperPages, 0) - 1))`;
const GROUPS = {
  none: { key: "''", order: '' },
  author: { key: 'authorKey', order: `authorKey, ${BY_SERIES},` },
  series: { key: 'seriesKey', order: `${BY_SERIES},` },
};

const TABLES = [...LIST_TABLES, 'bookIndex'] as const;

/** Only the ids, in order. SQLite leaves out each join that an arrangement does not use. */
export const arrangeIds = query(
  TABLES,
  async (db, { list, words, status, order, grouping }: Arrangement, limit: number) => {
    const orderBy = {
      latest: LISTS[list].latest,
      title: 'titleKey',
      author: `authorKey, ${BY_SERIES}, titleKey`,
      progress: `${SHARE_READ} DESC, titleKey`,
    }[order];
    const conditions = [
      sql.raw(`book.deleted = 0 AND ${LISTS[list].members}`),
      ...searchWords(words).map((word) => sql`instr(folded, ${word})`),
      ...(status ? [sql`${sql.raw(STATUS)} = ${status}`] : []),
    ];
    // The table on the left is the one whose index gives the order.
    const tables =
      order === 'latest' && grouping === 'none' ? 'book CROSS JOIN bookIndex' : 'bookIndex CROSS JOIN book';
    const { rows } = await sql<{ id: string; groupKey: string }>`
    SELECT book.id, ${sql.raw(GROUPS[grouping].key)} AS groupKey
    FROM ${sql.raw(tables)} ON book.id = bookIndex.bookId ${sql.raw(LISTED_JOINS)}
    WHERE ${sql.join(conditions, sql` AND `)}
    ORDER BY ${sql.raw(`${GROUPS[grouping].order} ${orderBy}`)} LIMIT ${limit}`.execute(db);
    return rows;
  },
);

export const arrangeBooks = query(
  TABLES,
  async (db, arrangement: Arrangement, limit: number): Promise<ArrangedBook[]> => {
    const ids = JSON.stringify(await arrangeIds(db, arrangement, limit));
    const { rows } = await sql<ArrangedBook>`
    SELECT ${sql.raw(LISTED_COLUMNS)}, picked.value ->> 'groupKey' AS groupKey
    FROM json_each(${ids}) AS picked CROSS JOIN book ON book.id = picked.value ->> 'id' ${sql.raw(LISTED_JOINS)}
    ORDER BY picked.key`.execute(db);
    return rows;
  },
);
