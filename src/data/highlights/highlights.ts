import { sql } from 'kysely';
import type { Marks, Passage } from '@protocol';
import { knownLabel, LABEL_COLOURS } from '@/domain/labels';
import { decode } from '../codec';
import { query } from '../query';
import type { Stored } from '../schema';
import type { Writer } from '../writer';

export type Highlight = Stored<'highlight'>;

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

export const getHighlightedBooks = query(['highlight', 'book'], async (db) => {
  const { rows } = await sql<{ id: string; title: string }>`
    SELECT id, title FROM book WHERE deleted = 0 AND EXISTS (SELECT 1 FROM highlight WHERE bookId = book.id AND deleted = 0)
    ORDER BY openedStamp DESC`.execute(db);
  return rows;
});

export const hasKeptWords = query(['highlight'], async (db): Promise<boolean> => {
  const { rows } = await sql`SELECT 1 FROM highlight WHERE deleted = 0 AND meaning != '' LIMIT 1`.execute(db);
  return rows.length > 0;
});

/** Undoes a highlight's deletion, unless its book has gone since. */
export async function restoreHighlight(
  writer: Writer,
  { id, bookId }: Pick<Highlight, 'id' | 'bookId'>,
): Promise<void> {
  if (await writer.get('book', bookId)) await writer.revive('highlight', id);
}

/** Words that the reader copied from a paper book. */
export function addTypedQuote(
  writer: Writer,
  id: string,
  { page, ...quote }: Pick<Highlight, 'bookId' | 'text' | 'note' | 'labelId'> & { page: number | null },
  now: number,
): Promise<void> {
  const place = {
    editionId: null,
    locator: '',
    chapter: '',
    page: page ?? 0,
    pageLabel: page ? String(page) : null,
  };
  return writer.put('highlight', id, { ...place, ...quote, noteReplaces: [], createdAt: now });
}

export const getLabelNames = query(['label'], async (db): Promise<Record<string, string>> => {
  return Object.fromEntries(
    (await db.selectFrom('label').select(['id', 'name']).execute()).map(({ id, name }) => [id, name]),
  );
});
