import type { Day } from './calendar';
import { MINUTE_MS } from './duration';
import { daysOf, type Period } from './period';

export interface Totals {
  pages: number;
  readingMs: number;
  focusMs: number;
}

export interface DayTotals extends Totals {
  day: Day;
}

export function totalsIn(days: DayTotals[], { first, last }: Period): Totals & { readingDays: number } {
  const sum = { pages: 0, readingMs: 0, focusMs: 0, readingDays: 0 };
  for (const { day, pages, readingMs, focusMs } of days) {
    if (day < first || day > last) continue;
    sum.pages += pages;
    sum.readingMs += readingMs;
    sum.focusMs += focusMs;
    sum.readingDays += Number(pages > 0);
  }
  return sum;
}

export function pagesByDay(days: DayTotals[]): (day: Day) => number {
  const pages = new Map(days.map((entry) => [entry.day, entry.pages]));
  return (day) => pages.get(day) ?? 0;
}

/** The days of a period that an average is taken over: those from the first use until today, and any with pages. */
export function daysInUse(days: DayTotals[], period: Period, firstDay: Day | null, today: Day): Day[] {
  const pagesOn = pagesByDay(days);
  return daysOf(period).filter((day) => pagesOn(day) > 0 || (day >= (firstDay ?? today) && day <= today));
}

/** Rounds times to whole minutes that add up to their rounded total. Those with the largest remainders are rounded up. */
export function minutesThatAddUp(times: number[]): number[] {
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
  const minutes = times.map((ms) => Math.floor(ms / MINUTE_MS));
  const roundedUp = times
    .map((ms, index) => ({ remainder: ms % MINUTE_MS, index }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, Math.round(sum(times) / MINUTE_MS) - sum(minutes))
    .map(({ index }) => index);
  return minutes.map((value, index) => value + Number(roundedUp.includes(index)));
}

export type PartOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

function partOfDay(hour: number): PartOfDay {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** From the reading time in each of the 24 hours. Null when there is none. */
export function favouritePartOfDay(hourMs: number[]): PartOfDay | null {
  const sums = new Map<PartOfDay, number>();
  hourMs.forEach((ms, hour) => sums.set(partOfDay(hour), (sums.get(partOfDay(hour)) ?? 0) + ms));
  const [best] = [...sums].sort((a, b) => b[1] - a[1]);
  return best && best[1] > 0 ? best[0] : null;
}
