import type { BookFormat } from '@/domain/book';
import { addDays, dateOn, dayOf, type Day } from '@/domain/calendar';
import { msPerPage, PACE_DAYS, pagesPerDay, SPEED_SESSIONS } from '@/domain/pace';
import type { Slice } from '@/domain/slices';
import type { Tally } from '@/domain/tracker';
import { decode } from '../codec';
import { query } from '../query';
import type { Db } from '../schema';
import type { Writer } from '../writer';

export async function saveSession(
  writer: Writer,
  book: { id: string; format: BookFormat },
  tally: Tally,
): Promise<void> {
  if (tally.slices.length === 0) return;
  await writer.put('session', tally.id, { ...tally, bookId: book.id, format: book.format });
}

/** How long the reader takes for a page of this format. */
export const getMsPerPage = query(['session'], async (db, format: BookFormat): Promise<number> => {
  const sessions = await db
    .selectFrom('session')
    .select(['pacedPages', 'pacedMs'])
    .where('format', '=', format)
    .where('pacedPages', '>', (eb) => eb.lit(0))
    .orderBy('start', 'desc')
    .limit(SPEED_SESSIONS)
    .execute();
  return msPerPage(sessions);
});

/** A book's pages a day in this reading of it, or null when none were read lately. */
export const getPace = query(
  ['session', 'book'],
  async (db, bookId: string, today: Day): Promise<number | null> => {
    const book = await db.selectFrom('book').select('startedAt').where('id', '=', bookId).executeTakeFirst();
    if (!book?.startedAt) return null;
    // Two days more than the pace covers, for sessions read in other time zones.
    const earliest = dateOn(addDays(today, -PACE_DAYS - 2)).getTime();
    const rows = await db
      .selectFrom('session')
      .selectAll()
      .where('bookId', '=', bookId)
      .where('end', '>=', Math.max(earliest, book.startedAt))
      .execute();
    const slices: Slice[] = rows.flatMap((row) => decode('session', row).slices);
    return pagesPerDay(slices, dayOf(book.startedAt), today);
  },
);

/** All the pages and time that went into a book. */
export const getBookTotals = query(
  ['session'],
  async (db, bookId: string): Promise<{ pages: number; ms: number }> => {
    const rows = await db.selectFrom('session').selectAll().where('bookId', '=', bookId).execute();
    const slices = rows.flatMap((row) => decode('session', row).slices);
    return slices.reduce((sum, slice) => ({ pages: sum.pages + slice.pages, ms: sum.ms + slice.ms }), {
      pages: 0,
      ms: 0,
    });
  },
);

/** Every page ever read on one device. The difference between two readings of it is the pages read in between. */
export async function getPagesReadOn(db: Db, deviceId: string): Promise<number> {
  const row = await db
    .selectFrom('session')
    .select((eb) => eb.fn.sum<number | null>('pagesRead').as('pages'))
    .where('stamps', 'like', `%-${deviceId}"%`)
    .executeTakeFirstOrThrow();
  return row.pages ?? 0;
}
