import type { Day } from './calendar';
import type { Period } from './period';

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
