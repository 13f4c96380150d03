import { addDays, type Day } from './calendar';

/** Reading days in a row. */
export interface Run {
  last: Day;
  days: number;
}

/** A streak lives on until the end of the day after its last reading day. */
export function currentStreak(latest: Run | null, today: Day): number {
  return latest && latest.last >= addDays(today, -1) ? latest.days : 0;
}
