/** A book's readings, from which its status follows. Only the actions here change a reading's dates. */
import { dayOf } from '@/domain/calendar';
import { decode } from '../codec';
import { query } from '../query';
import type { Db, Stored } from '../schema';
import { undoAll, updateUndoably, type Undo } from '../undo';
import type { Writer } from '../writer';
import { forgetPlaces } from './positions';

export type Reading = Stored<'reading'>;
export const STATUSES = ['unread', 'reading', 'finished', 'setAside'] as const;
export type Status = (typeof STATUSES)[number];

/** SQL that joins each row of `book` to the reading that gives it its status, if it has one. */
export const JOIN_READING = `LEFT JOIN reading ON reading.id = (
  SELECT id FROM reading WHERE bookId = book.id AND deleted = 0 AND rank >= book.firstRank
  ORDER BY rank DESC, outcome DESC LIMIT 1)`;
/** SQL for the status, after `JOIN_READING`. */
export const STATUS = "coalesce(reading.outcome, iif(reading.startedAt IS NULL, 'unread', 'reading'))";

export const statusOf = (reading: Reading | null): Status =>
  reading?.outcome ?? (reading?.startedAt == null ? 'unread' : 'reading');

/** The readings of a book since it was last imported, the latest first. */
export const getReadings = query(['reading', 'book'], async (db, bookId: string): Promise<Reading[]> => {
  const rows = await db
    .selectFrom('reading')
    .innerJoin('book', 'book.id', 'reading.bookId')
    .selectAll('reading')
    .where('bookId', '=', bookId)
    .where('reading.deleted', '=', (eb) => eb.lit(0))
    .whereRef('rank', '>=', 'book.firstRank')
    .orderBy('rank', 'desc')
    .orderBy('outcome', 'desc')
    .execute();
  return rows.map((row) => decode('reading', row));
});

export const getReading = async (db: Db, bookId: string): Promise<Reading | null> =>
  (await getReadings(db, bookId))[0] ?? null;

async function createReading(
  writer: Writer,
  bookId: string,
  rank: number,
  startedAt: number | null,
): Promise<string> {
  const id = `${bookId}:${rank}`;
  await writer.seed('reading', id, { bookId, rank, startedAt });
  return id;
}

/** Begins the first reading of an unread book. A book that has one keeps it as it is. */
export async function startReading(writer: Writer, bookId: string, now: number): Promise<void> {
  const [book, reading] = [await writer.get('book', bookId), await getReading(writer.db, bookId)];
  if (!book || statusOf(reading) !== 'unread') return;
  if (reading) await writer.update('reading', reading.id, { startedAt: now });
  else await createReading(writer, bookId, book.firstRank, now);
}

/** Ends the book's reading, and takes it off Want to read. Null if it had ended so already. */
export async function endReading(
  writer: Writer,
  bookId: string,
  outcome: 'finished' | 'setAside',
  now: number,
): Promise<Undo | null> {
  const [book, reading] = [await writer.get('book', bookId), await getReading(writer.db, bookId)];
  if (!book || reading?.outcome === outcome || reading?.outcome === 'finished') return null;
  const id = reading?.id ?? (await createReading(writer, bookId, book.firstRank, null));
  return undoAll([
    await updateUndoably(writer, 'reading', id, { outcome, endedAt: now, endDay: dayOf(now) }),
    await updateUndoably(writer, 'book', bookId, { wanted: false }),
  ]);
}

/** Lets a reading that has ended with this outcome go on. Null if it has not. */
export async function resumeReading(
  writer: Writer,
  bookId: string,
  outcome: 'finished' | 'setAside',
): Promise<Undo | null> {
  const reading = await getReading(writer.db, bookId);
  if (reading?.outcome !== outcome) return null;
  return updateUndoably(writer, 'reading', reading.id, { outcome: null, endedAt: null, endDay: null });
}

/** Begins a new reading from the first page, once the last has ended. That one keeps its dates. */
export async function readAgain(writer: Writer, bookId: string, now: number): Promise<void> {
  const reading = await getReading(writer.db, bookId);
  if (!reading?.outcome) return;
  await createReading(writer, bookId, reading.rank + 1, now);
  await writer.update('book', bookId, { wanted: false });
  await forgetPlaces(writer, bookId);
}
