import { sql } from 'kysely';
import { addDays, dateOn, dayOf, type Day } from '@/domain/calendar';
import { DAY_MS } from '@/domain/duration';
import { msPerPage, PACE_DAYS, pagesPerDay, SPEED_SESSIONS } from '@/domain/pace';
import type { Layout } from '@/domain/pages';
import type { Session } from '@/domain/sitting';
import { decode } from '../codec';
import { getBook } from '../library/books';
import { query } from '../query';
import type { Db } from '../schema';
import type { Writer } from '../writer';

export async function saveSession(
  writer: Writer,
  id: string,
  book: { id: string; layout: Layout },
  session: Session,
): Promise<void> {
  if (session.slices.length === 0) return;
  await writer.put('session', id, {
    ...session,
    bookId: book.id,
    layout: book.layout,
    deviceId: writer.deviceId,
  });
}

/** How long the reader takes for a page of this kind. A session needs two pages that were really read to count. */
export const getMsPerPage = query(['session'], async (db, layout: Layout): Promise<number> => {
  const sessions = await db
    .selectFrom('session')
    .select(['pacedPages', 'pacedMs'])
    .where('layout', '=', layout)
    .where('pacedPages', '>', (eb) => eb.lit(1))
    .orderBy('start', 'desc')
    .limit(SPEED_SESSIONS)
    .execute();
  return msPerPage(sessions);
});

/** With the sessions of the books that were joined to this one. */
async function sessionsSince(db: Db, bookId: string, time: number): Promise<Session[]> {
  const rows = await db
    .selectFrom('session')
    .selectAll()
    .where(
      'bookId',
      'in',
      sql<string>`(WITH RECURSIVE part (id) AS (
      SELECT ${bookId} UNION SELECT book.id FROM part CROSS JOIN book ON joinedTo = part.id
    ) SELECT id FROM part)`,
    )
    .where('end', '>=', time)
    .execute();
  return rows.map((row) => decode('session', row));
}

/** A book's pages a day in this reading of it, or null when none were read lately. */
export const getPace = query(
  ['session', 'book', 'reading'],
  async (db, bookId: string, today: Day): Promise<number | null> => {
    const startedAt = (await getBook(db, bookId))?.reading?.startedAt;
    if (!startedAt) return null;
    // Two days more than the pace covers, for sessions read in other time zones.
    const earliest = dateOn(addDays(today, -PACE_DAYS - 2)).getTime();
    const sessions = await sessionsSince(db, bookId, Math.max(earliest, startedAt));
    return pagesPerDay(
      sessions.flatMap(({ slices }) => slices),
      dayOf(startedAt),
      today,
    );
  },
);

/** All the pages and time that went into a book since it was last imported. */
export const getBookTotals = query(
  ['session', 'book'],
  async (db, bookId: string): Promise<{ pages: number; ms: number }> => {
    const book = await getBook(db, bookId);
    const sessions = await sessionsSince(db, bookId, book?.firstRank ? book.addedAt : 0);
    return sessions
      .flatMap(({ slices }) => slices)
      .reduce((sum, slice) => ({ pages: sum.pages + slice.pages, ms: sum.ms + slice.ms }), {
        pages: 0,
        ms: 0,
      });
  },
);

/** The pages of a book that have been counted today, on any device. */
export async function getCountedPages(db: Db, bookId: string, now: number): Promise<Record<Day, number[]>> {
  const today = dayOf(now);
  const sessions = await sessionsSince(db, bookId, now - 2 * DAY_MS);
  return { [today]: sessions.flatMap(({ pagesByDay }) => pagesByDay[today] ?? []) };
}

/** Every page ever read on one device. The difference between two of these sums is the pages read in between. */
export async function getPagesReadOn(db: Db, deviceId: string): Promise<number> {
  const row = await db
    .selectFrom('session')
    .select((eb) => eb.fn.sum<number | null>('pagesRead').as('pages'))
    .where('deviceId', '=', deviceId)
    .executeTakeFirstOrThrow();
  return row.pages ?? 0;
}

/** When a device last turned forward in a session that had begun by a time, but no later than that time. */
export async function getLastTurnOn(db: Db, deviceId: string, until: number): Promise<number | null> {
  const row = await db
    .selectFrom('session')
    .select('lastTurnAt')
    .where('deviceId', '=', deviceId)
    .where('start', '<=', until)
    .where('lastTurnAt', 'is not', null)
    .orderBy('start', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.lastTurnAt ? Math.min(row.lastTurnAt, until) : null;
}
