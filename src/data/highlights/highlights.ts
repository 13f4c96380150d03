import { sql } from 'kysely';
import type { Marks, Passage } from '@protocol';
import { pagesBefore } from '@/domain/anchor';
import { fold } from '@/domain/fold';
import { knownLabel, LABEL_COLOURS } from '@/domain/labels';
import { decode } from '../codec';
import { query } from '../query';
import type { Stored } from '../schema';
import type { Writer } from '../writer';

export type Highlight = Stored<'highlight'>;
export type ListedHighlight = Pick<
  Highlight,
  'id' | 'bookId' | 'locator' | 'page' | 'pageLabel' | 'pagesBefore' | 'chapter' | 'text' | 'note' | 'labelId'
> & { title: string; author: string };

export interface HighlightFilter {
  words: string;
  bookId: string | null;
  labelId: string | null;
}

/** The index holds every three letters in a row, so it can't look up fewer. */
const INDEXED_CHARS = 3;
const INDEX_BATCH = 500;

/** The same words have one highlight: marking them again changes its colour. Gives the highlight's id. */
export async function addHighlight(
  writer: Writer,
  id: string,
  bookId: string,
  passage: Passage,
  labelId: string,
  now: number,
): Promise<string> {
  const editionId = (await writer.get('book', bookId))?.editionId ?? null;
  const same = await writer.db
    .selectFrom('highlight')
    .select('id')
    .where('bookId', '=', bookId)
    .where('deleted', '=', (eb) => eb.lit(0))
    .where('page', '=', passage.page)
    .where('text', '=', passage.text)
    .where((eb) => eb.or([eb('locator', '=', passage.locator), eb('pagesBefore', '=', passage.pagesBefore)]))
    .executeTakeFirst();
  if (same) await writer.update('highlight', same.id, { labelId });
  else
    await writer.put('highlight', id, {
      ...passage,
      editionId,
      bookId,
      labelId,
      note: '',
      noteReplaces: [],
      createdAt: now,
    });
  return same?.id ?? id;
}

export const getHighlight = query(['highlight'], async (db, id: string): Promise<Highlight | null> => {
  const row = await db
    .selectFrom('highlight')
    .selectAll()
    .where('id', '=', id)
    .where('deleted', '=', 0)
    .executeTakeFirst();
  return row ? decode('highlight', row) : null;
});

/** What the surface draws in a book. */
export const getMarks = query(
  ['highlight', 'bookmark', 'book'],
  async (db, bookId: string): Promise<Marks> => {
    const placed = sql`bookId = ${bookId} AND deleted = 0 AND locator != '' AND editionId = (SELECT editionId FROM book WHERE id = ${bookId})`;
    const [highlights, bookmarks] = await Promise.all([
      sql<Highlight>`SELECT id, locator, labelId, note FROM highlight WHERE ${placed}`.execute(db),
      sql<Marks['bookmarks'][number]>`SELECT id, locator FROM bookmark WHERE ${placed}`.execute(db),
    ]);
    return {
      highlights: highlights.rows.map(({ id, locator, labelId, note }) => ({
        id,
        locator,
        color: LABEL_COLOURS[knownLabel(labelId)],
        hasNote: note !== '',
      })),
      bookmarks: bookmarks.rows,
    };
  },
);

/** Grouped by book, and in each book in the order of its pages. A search gives the newest that match. */
export const findHighlights = query(
  ['highlight', 'highlightSearch', 'book'],
  async (db, filter: HighlightFilter, limit: number): Promise<ListedHighlight[]> => {
    const words = fold(filter.words).split(/\s+/).filter(Boolean);
    const indexed = words.filter((word) => [...word].length >= INDEXED_CHARS);
    const conditions = [
      sql`highlight.deleted = 0 AND book.deleted = 0`,
      ...(filter.bookId ? [sql`book.id = ${filter.bookId}`] : []),
      ...(filter.labelId ? [sql`labelId = ${filter.labelId}`] : []),
      ...(indexed.length > 0
        ? [sql`highlightSearch MATCH ${indexed.map((word) => `"${word.replaceAll('"', '""')}"`).join(' ')}`]
        : []),
      ...words.filter((word) => !indexed.includes(word)).map((word) => sql`instr(folded, ${word})`),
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
    SELECT highlight.id, bookId, locator, page, pageLabel, pagesBefore, chapter, text, note, labelId, title, author FROM ${sql.raw(from)}
    WHERE ${sql.join(conditions, sql` AND `)} ORDER BY ${sql.raw(order)} LIMIT ${limit}`.execute(db);
    if (words.length === 0) return rows;
    const books = [...new Set(rows.map(({ bookId }) => bookId))];
    return rows.sort(
      (a, b) => books.indexOf(a.bookId) - books.indexOf(b.bookId) || pagesBefore(a) - pagesBefore(b),
    );
  },
);

export const getHighlightedBooks = query(['highlight', 'book'], async (db) => {
  const { rows } = await sql<{ id: string; title: string }>`
    SELECT id, title FROM book WHERE deleted = 0 AND EXISTS (SELECT 1 FROM highlight WHERE bookId = book.id AND deleted = 0)
    ORDER BY openedStamp DESC`.execute(db);
  return rows;
});

/** Brings some changed highlights into the search index. False once there are none left. */
export async function indexHighlights(writer: Writer): Promise<boolean> {
  const { rows } = await sql<{ rowid: number; text: string; note: string; deleted: number }>`
    SELECT highlight.rowid, text, note, deleted FROM highlightQueue CROSS JOIN highlight ON highlight.rowid = highlightQueue.highlight
    LIMIT ${INDEX_BATCH}`.execute(writer.db);
  if (rows.length === 0) return false;
  const rowids = rows.map(({ rowid }) => rowid);
  const entries = rows.flatMap(({ rowid, text, note, deleted }) =>
    deleted ? [] : { rowid, folded: fold(`${text}\n${note}`) },
  );
  await writer.db.deleteFrom('highlightSearch').where('rowid', 'in', rowids).execute();
  if (entries.length > 0) await writer.db.insertInto('highlightSearch').values(entries).execute();
  await writer.db.deleteFrom('highlightQueue').where('highlight', 'in', rowids).execute();
  writer.touch('highlightSearch');
  return true;
}

export const getLabelNames = query(['label'], async (db): Promise<Record<string, string>> => {
  return Object.fromEntries(
    (await db.selectFrom('label').select(['id', 'name']).execute()).map(({ id, name }) => [id, name]),
  );
});
