import { addDays, dateOn, dayOf, type Day } from './calendar';

/** iOS keeps 64 pending notifications, and the Focus alert needs one of them. */
const REMINDER_DAYS = 30;

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface Reminder {
  day: Day;
  at: number;
  /** The streak that reading this evening would keep. Zero on every other evening. */
  streak: number;
}

/** The coming evenings on which nothing has been read. */
export function planReminders(
  now: number,
  { hour, minute }: TimeOfDay,
  streak: { days: number; lastReadingDay: Day | null },
): Reminder[] {
  const last = streak.lastReadingDay;
  return Array.from({ length: REMINDER_DAYS }, (_, ahead) => addDays(dayOf(now), ahead))
    .filter((day) => last === null || day > last)
    .map((day) => ({
      day,
      at: dateOn(day, hour, minute).getTime(),
      streak: last !== null && day === addDays(last, 1) ? streak.days : 0,
    }))
    .filter(({ at }) => at > now);
}
