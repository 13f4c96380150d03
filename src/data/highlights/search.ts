/** Lists of highlights, and the index that finds them by their words, note, label and book. */
import { sql, type RawBuilder } from 'kysely';
import { pagesBefore } from '@/domain/anchor';
import { searchWords } from '@/domain/search-words';
import { fold } from '@/domain/fold';
import { knownLabel, LABEL_IDS } from '@/domain/labels';
import { query } from '../query';
import type { Stored } from '../schema';
import type { Writer } from '../writer';

export type ListedHighlight = Omit<Stored<'highlight'>, 'noteReplaces' | 'createdAt'> & {
  title: string;
  author: string;
  /** The edition that its book is read in now. */
  bookEditionId: string | null;
};

export interface HighlightFilter {
  words?: string;
  /** The labels' names as the reader sees them, by id. A word that begins one finds that label's highlights. */
  labelNames?: Record<string, string>;
  bookId?: string | null;
  labelId?: string | null;
  /** Only the words that were kept from a dictionary. */
  keptWords?: boolean;
}

/** The index holds every three letters in a row, so it can't look up fewer. */
const INDEXED_CHARS = 3;
const INDEX_BATCH = 500;
const PRIVATE_USE_START = 0xf700;

export const LISTED_COLUMNS = sql`highlight.id, bookId, highlight.editionId, locator, page, pageLabel, pagesBefore,
  chapter, "before", text, "after", note, meaning, labelId, title, author, book.editionId AS bookEditionId`;

/** Stands for a label in the index, in characters that no text has. A label's name changes with the language. */
const labelToken = (id: string): string =>
  String.fromCharCode(PRIVATE_USE_START + LABEL_IDS.indexOf(knownLabel(id))).repeat(INDEXED_CHARS);

function matching(words: string[], labelNames: Record<string, string>): RawBuilder<unknown>[] {
  const formsOf = (word: string) => [
    word,
    ...Object.entries(labelNames)
      .filter(([, name]) => searchWords(name).some((part) => part.startsWith(word)))
      .map(([id]) => labelToken(id)),
  ];
  const phrase = (form: string) => `"${form.replaceAll('"', '""')}"`;
  const indexed = words.filter((word) => [...word].length >= INDEXED_CHARS);
  const lookUp = indexed.map((word) => `(${formsOf(word).map(phrase).join(' OR ')})`).join(' AND ');
  const scans = words
    .filter((word) => !indexed.includes(word))
    .map((word) => formsOf(word).map((form) => sql`instr(folded, ${form})`))
    .map((tests) => sql`(${sql.join(tests, sql` OR `)})`);
  return lookUp ? [sql`highlightSearch MATCH ${lookUp}`, ...scans] : scans;
}

function groupedByBook(highlights: ListedHighlight[]): ListedHighlight[] {
  const rank = new Map([...new Set(highlights.map(({ bookId }) => bookId))].map((id, index) => [id, index]));
  const rankOf = ({ bookId }: ListedHighlight) => rank.get(bookId) ?? 0;
  return highlights.sort(
    (a, b) => rankOf(a) - rankOf(b) || a.page - b.page || pagesBefore(a) - pagesBefore(b),
  );
}

/** Grouped by book, and in each book in the order of reading. A search gives the newest that match. */
export const findHighlights = query(
  ['highlight', 'highlightSearch', 'book'],
  async (db, filter: HighlightFilter, limit: number): Promise<ListedHighlight[]> => {
    const words = searchWords(filter.words ?? '');
    const conditions = [
      sql`highlight.deleted = 0 AND book.deleted = 0`,
      ...(filter.bookId ? [sql`book.id = ${filter.bookId}`] : []),
      ...(filter.labelId ? [sql`labelId = ${filter.labelId}`] : []),
      ...(filter.keptWords ? [sql`meaning != ''`] : []),
      ...matching(words, filter.labelNames ?? {}),
    ];
    const [from, order] =
      words.length > 0
        ? [
            'highlightSearch CROSS JOIN highlight ON highlight.rowid = highlightSearch.rowid CROSS JOIN book ON book.id = bookId',
            'highlightSearch.rowid DESC',
          ]
        : [
            'book CROSS JOIN highlight ON book.id = bookId',
            'book.openedStamp DESC, book.rowid DESC, page, pagesBefore, createdAt',
          ];
    const { rows } = await sql<ListedHighlight>`
      SELECT ${LISTED_COLUMNS} FROM ${sql.raw(from)}
      WHERE ${sql.join(conditions, sql` AND `)} ORDER BY ${sql.raw(order)} LIMIT ${limit}`.execute(db);
    return words.length > 0 ? groupedByBook(rows) : rows;
  },
);

/** Brings some changed highlights into the search index. False once it has taken the last of them. */
export async function indexHighlights(writer: Writer): Promise<boolean> {
  const { rows } = await sql<{ rowid: number; words: string; labelId: string; deleted: number }>`
    SELECT highlight.rowid, labelId, highlight.deleted,
      concat_ws(char(10), text, note, meaning, title, author) AS words
    FROM highlightQueue CROSS JOIN highlight ON highlight.rowid = highlightQueue.highlight
    LEFT JOIN book ON book.id = bookId LIMIT ${INDEX_BATCH}`.execute(writer.db);
  if (rows.length === 0) return false;
  const rowids = rows.map(({ rowid }) => rowid);
  const entries = rows.flatMap(({ rowid, words, labelId, deleted }) =>
    deleted ? [] : { rowid, folded: `${labelToken(labelId)}\n${fold(words)}` },
  );
  await writer.db.deleteFrom('highlightSearch').where('rowid', 'in', rowids).execute();
  if (entries.length > 0) await writer.db.insertInto('highlightSearch').values(entries).execute();
  await writer.db.deleteFrom('highlightQueue').where('highlight', 'in', rowids).execute();
  writer.touch('highlightSearch');
  return rows.length === INDEX_BATCH;
}
