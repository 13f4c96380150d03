import { sql } from 'kysely';
import { addDays, type Day } from '@/domain/calendar';
import { currentStreak, type Run } from '@/domain/streak';
import { query } from '../query';

export interface Streak {
  days: number;
  lastReadingDay: Day | null;
}

/** Walks back from the last reading day, so its cost is the streak's length and not the history's. */
export const getStreak = query(['session'], async (db, today: Day): Promise<Streak> => {
  // Tomorrow is a real reading day after flying west; anything later came from a wrong clock.
  const { rows } = await sql<{ last: Day | null; days: number }>`
    WITH RECURSIVE run (day) AS (
      SELECT * FROM (SELECT day FROM hourTotal WHERE pages > 0 AND day <= ${addDays(today, 1)} ORDER BY day DESC LIMIT 1)
      UNION ALL
      SELECT date(day, '-1 day') FROM run
      WHERE EXISTS (SELECT 1 FROM hourTotal WHERE day = date(run.day, '-1 day') AND pages > 0)
    )
    SELECT max(day) AS last, count(*) AS days FROM run`.execute(db);
  const [row] = rows;
  const latest: Run | null = row?.last ? { last: row.last, days: row.days } : null;
  return { days: currentStreak(latest, today), lastReadingDay: latest?.last ?? null };
});

/** The current streak, and the longest that there has been. */
export const getStreaks = query(
  ['session'],
  async (db, today: Day): Promise<Streak & { longest: number }> => {
    // Within a run, a day's number less its rank stays the same.
    const { rows } = await sql<{ days: number }>`
    SELECT count(*) AS days FROM (
      SELECT julianday(day) - row_number() OVER (ORDER BY day) AS run
      FROM (SELECT DISTINCT day FROM hourTotal WHERE pages > 0)
    ) GROUP BY run ORDER BY days DESC LIMIT 1`.execute(db);
    return { ...(await getStreak(db, today)), longest: rows[0]?.days ?? 0 };
  },
);
