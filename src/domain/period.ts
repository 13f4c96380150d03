import { addDays, daysBetween, type Day } from './calendar';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export const WEEK_DAYS = 7;
const YEAR_MONTHS = 12;

/** From `first` to `last`, both included. */
export interface Period {
  first: Day;
  last: Day;
}

export interface CalendarPeriod extends Period {
  unit: PeriodUnit;
}

/** How many days lie between the start of the week and this day. `weekStart` counts from 0 for Sunday. */
export const daysIntoWeek = (day: Day, weekStart: number): number =>
  (new Date(day).getUTCDay() - weekStart + WEEK_DAYS) % WEEK_DAYS;

function months(year: number, month: number, count: number): Period {
  const start = (index: number) => new Date(Date.UTC(year, index, 1)).toISOString().slice(0, 10);
  return { first: start(month), last: addDays(start(month + count), -1) };
}

/** The week, month or year that holds a day, or one that many steps later. */
export function periodOf(unit: PeriodUnit, day: Day, weekStart: number, steps = 0): CalendarPeriod {
  const date = new Date(day);
  if (unit === 'year') return { unit, ...months(date.getUTCFullYear() + steps, 0, YEAR_MONTHS) };
  if (unit === 'month') return { unit, ...months(date.getUTCFullYear(), date.getUTCMonth() + steps, 1) };
  const first = addDays(day, steps * WEEK_DAYS - daysIntoWeek(day, weekStart));
  return { unit, first, last: addDays(first, WEEK_DAYS - 1) };
}

export const daysOf = ({ first, last }: Period): Day[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));

export const monthsOf = (year: Period): Period[] =>
  Array.from({ length: YEAR_MONTHS }, (_, steps) => periodOf('month', year.first, 0, steps));
