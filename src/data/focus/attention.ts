import { ENOUGH_FOCUSES, MIN_COUNTED_MS, MIN_TELLING_MS, type PastFocus } from '@/domain/attention-growth';
import { addDays, dateOn } from '@/domain/calendar';
import type { Period } from '@/domain/period';
import { sql } from 'kysely';
import { query } from '../query';
import type { Db } from '../schema';

/** A Focus that was recorded without its attention can't be called broken or unbroken, so it is left out. */
const focusesOfAtLeast = (db: Db, ms: number) =>
  db
    .selectFrom('focusSession')
    .select([
      'plannedMinutes',
      sql<string>`slices ->> '$[0].day'`.as('day'),
      sql<number>`"end" - start`.as('ms'),
      sql<number>`attention ->> 'timesLeft'`.as('timesLeft'),
      sql<number>`attention ->> 'longestMs'`.as('longestMs'),
    ])
    .where('deleted', '=', 0)
    .where('attention', 'is not', null)
    .where(sql`"end" - start`, '>=', ms);

/** The index is on the start, and a Focus's own days may differ from that by midnight and by a time zone. */
const startsNear = ({ first, last }: Period) =>
  sql<boolean>`start BETWEEN ${dateOn(addDays(first, -2)).getTime()} AND ${dateOn(addDays(last, 2)).getTime()}`;

/** The Focuses of a period, and some from the days around it. */
export const getFocusesNear = query(['focusSession'], (db, period: Period): Promise<PastFocus[]> =>
  focusesOfAtLeast(db, MIN_COUNTED_MS).where(startsNear(period)).execute(),
);

export const getLastFewFocuses = query(['focusSession'], (db): Promise<PastFocus[]> =>
  focusesOfAtLeast(db, MIN_TELLING_MS).orderBy('start', 'desc').limit(ENOUGH_FOCUSES).execute(),
);

export interface TimeWithBook {
  ms: number;
  /** The Focus time that it is a part of: that of the Focuses which recorded their attention. */
  ofMs: number;
}

/** Null if no Focus of the period recorded it. */
export async function getTimeWithBook(db: Db, period: Period): Promise<TimeWithBook | null> {
  const sumOf = (slices: string) => sql`(
    SELECT sum(value ->> 'ms') FROM focusSession, json_each(${sql.raw(slices)})
    WHERE deleted = 0 AND attention IS NOT NULL AND ${startsNear(period)}
      AND value ->> 'day' BETWEEN ${period.first} AND ${period.last})`;
  const { rows } = await sql<{ ms: number | null; ofMs: number | null }>`
    SELECT ${sumOf("attention, '$.slices'")} AS ms, ${sumOf('slices')} AS ofMs`.execute(db);
  const [row] = rows;
  return row?.ofMs ? { ms: row.ms ?? 0, ofMs: row.ofMs } : null;
}
