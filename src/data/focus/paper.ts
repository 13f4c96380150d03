/** Reading on paper. The app sees none of it, so it records what the reader says. */
import * as v from 'valibot';
import { MIN_PACED_PAGE_MS } from '@/domain/pace';
import { emptySession } from '@/domain/sitting/session';
import { addPages, addTime } from '@/domain/slices';
import { markOpened, type Book } from '../library/books';
import { getMeta, setMeta } from '../meta';
import { query } from '../query';
import { getPositions, savePosition } from '../reading/positions';
import { endReading, resumeReading } from '../reading/readings';
import { saveSession } from '../stats/sessions';
import type { Undo } from '../undo';
import type { Writer } from '../writer';

const KEY = 'pageQuestion';

/** A time with a paper book. Without a timer it starts and ends at once. */
const PaperSittingSchema = v.object({
  id: v.string(),
  bookId: v.string(),
  start: v.number(),
  end: v.number(),
});
export type PaperSitting = v.InferOutput<typeof PaperSittingSchema>;
const StoredSchema = v.fallback(v.nullable(v.pipe(v.string(), v.parseJson(), PaperSittingSchema)), null);

/** The paper Focus that has ended, and whose last page the reader has yet to be asked for. */
export const getPageQuestion = query(['meta'], async (db) => v.parse(StoredSchema, await getMeta(db, KEY)));

export async function setPageQuestion(writer: Writer, sitting: PaperSitting | null): Promise<void> {
  await setMeta(writer.db, KEY, sitting && JSON.stringify(sitting));
  writer.touch('meta');
}

export interface PageReached {
  page: number;
  /** How many of the pages up to it count as read in this sitting. */
  pagesRead: number;
}

/** Moves the book's place and records the sitting. At the last page it finishes the book, and gives the way back. */
export async function recordPageReached(
  writer: Writer,
  book: Pick<Book, 'id' | 'totalPages'>,
  { id, start, end }: PaperSitting,
  { page, pagesRead }: PageReached,
): Promise<Undo | null> {
  await markOpened(writer, book.id, start);
  await resumeReading(writer, book.id, 'setAside');
  const seen = (await getPositions(writer.db, book.id)).map(({ stamp }) => stamp);
  const words = { chapter: '', before: '', text: '', after: '', lastLines: '' };
  const spot = { ...words, editionId: null, locator: '', page, pageLabel: null, pagesBefore: null };
  await savePosition(writer, book.id, spot, seen, end);

  const time = addTime([], start, end);
  const setsPace = pagesRead > 0 && end - start >= pagesRead * MIN_PACED_PAGE_MS;
  await saveSession(
    writer,
    id,
    { id: book.id, layout: 'paper' },
    {
      ...emptySession(start),
      end,
      pagesRead,
      pacedPages: setsPace ? pagesRead : 0,
      pacedMs: setsPace ? end - start : 0,
      slices: pagesRead > 0 ? addPages(time, end, pagesRead) : time,
    },
  );
  return page >= book.totalPages ? endReading(writer, book.id, 'finished', end) : null;
}
