import type { Day } from '@/domain/calendar';
import { MINUTE_MS } from '@/domain/duration';
import { query } from '../query';
import { dailyGoal } from '../stats/goal';
import { getDayTotals } from '../stats/totals';

export interface Today {
  minutes: number;
  goal: number | null;
  goalMet: boolean;
  /** How much of the day's ring is closed. Without a goal, one page closes it. */
  share: number;
}

export const getToday = query(['session', 'setting'], async (db, today: Day): Promise<Today> => {
  const [goal, [day]] = await Promise.all([
    dailyGoal.get(db),
    getDayTotals(db, { first: today, last: today }),
  ]);
  const minutes = Math.round((day?.readingMs ?? 0) / MINUTE_MS);
  return {
    minutes,
    goal,
    goalMet: goal !== null && minutes >= goal,
    share: Math.min(1, goal === null ? (day?.pages ?? 0) : minutes / goal),
  };
});
