import type { Day } from '@/domain/calendar';
import { periodOf, type CalendarPeriod, type Period } from '@/domain/period';
import type { DayTotals } from '@/domain/totals';
import { getTimeWithBook, type TimeWithBook } from '../focus/attention';
import { query } from '../query';
import type { Db } from '../schema';

const DAY_HOURS = 24;

const hoursIn = (db: Db, { first, last }: Period) =>
  db.selectFrom('hourTotal').where('day', '>=', first).where('day', '<=', last);

/** The days of a period on which anything happened. */
export const getDayTotals = query(['session', 'focusSession'], (db, period: Period): Promise<DayTotals[]> =>
  hoursIn(db, period)
    .select((eb) => [
      'day',
      eb.fn.sum<number>('pages').as('pages'),
      eb.fn.sum<number>('readingMs').as('readingMs'),
      eb.fn.sum<number>('focusMs').as('focusMs'),
    ])
    .groupBy('day')
    .execute(),
);

/** The reading time of a period in each hour of the day. */
async function getHourTotals(db: Db, period: Period): Promise<number[]> {
  const rows = await hoursIn(db, period)
    .select((eb) => ['hour', eb.fn.sum<number>('readingMs').as('ms')])
    .groupBy('hour')
    .execute();
  return Array.from({ length: DAY_HOURS }, (_, hour) => rows.find((row) => row.hour === hour)?.ms ?? 0);
}

export interface FinishedBook {
  finishId: string;
  day: Day;
  id: string;
  title: string;
  author: string;
  coverId: string | null;
  coverColor: string | null;
  deleted: number;
}

/** A book that was deleted since is still a book that was read. */
export const getFinishedBooks = query(
  ['reading', 'book'],
  (db, { first, last }: Period): Promise<FinishedBook[]> =>
    db
      .selectFrom('reading')
      .innerJoin('book', 'book.id', 'reading.bookId')
      .select([
        'reading.id as finishId',
        'endDay as day',
        'book.id',
        'title',
        'author',
        'coverId',
        'coverColor',
        'book.deleted',
      ])
      .where('reading.deleted', '=', 0)
      .where('outcome', '=', 'finished')
      .where('endDay', '>=', first)
      .where('endDay', '<=', last)
      .orderBy('endedAt', 'desc')
      .$narrowType<{ day: Day }>()
      .execute(),
);

export interface Report {
  period: CalendarPeriod;
  before: Period;
  /** Of both periods. */
  days: DayTotals[];
  hours: number[];
  withBook: TimeWithBook | null;
  finished: FinishedBook[];
  /** The first day with any reading or Focus. */
  firstDay: Day | null;
}

/** All that Stats shows of a period. */
export const getReport = query(
  ['session', 'focusSession', 'reading', 'book'],
  async (db, period: CalendarPeriod, weekStart: number): Promise<Report> => {
    const before = periodOf(period.unit, period.first, weekStart, -1);
    const [days, hours, withBook, finished, first, firstFinish] = await Promise.all([
      getDayTotals(db, { first: before.first, last: period.last }),
      getHourTotals(db, period),
      getTimeWithBook(db, period),
      getFinishedBooks(db, period),
      db.selectFrom('hourTotal').select('day').orderBy('day').limit(1).executeTakeFirst(),
      db
        .selectFrom('reading')
        .select('endDay as day')
        .where('deleted', '=', 0)
        .where('outcome', '=', 'finished')
        .orderBy('endedAt')
        .limit(1)
        .executeTakeFirst(),
    ]);
    return {
      period,
      before,
      days,
      hours,
      withBook,
      finished,
      firstDay: [first?.day, firstFinish?.day ?? undefined].sort()[0] ?? null,
    };
  },
);
