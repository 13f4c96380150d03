import { DAY_MS } from './duration';

/** A date on the reader's own calendar, as `2027-01-06`. Days sort as text, and know no time zone. */
export type Day = string;

/** The one place that decides which day a moment belongs to: the device's local date at the time. */
export function dayOf(time: number): Day {
  const date = new Date(time);
  return dayFromUtc(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

const dayFromUtc = (time: number): Day => new Date(time).toISOString().slice(0, 10);

export const addDays = (day: Day, count: number): Day => dayFromUtc(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** A local time on a day. Noon by default, which exists on every day in every zone. */
export function dateOn(day: Day, hour = 12, minute = 0): Date {
  const utc = new Date(day);
  return new Date(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate(), hour, minute);
}
