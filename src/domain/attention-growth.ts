/** What several Focuses say about the reader's attention. With too few of them it says nothing. */
import type { Day } from './calendar';
import { MINUTE_MS } from './duration';
import { FOCUS_MINUTES } from './focus';
import { median } from './median';
import type { Period } from './period';

export const ENOUGH_FOCUSES = 3;
/** A shorter Focus was a false start, and is left out of Stats' attention. */
export const MIN_COUNTED_MS = MINUTE_MS;
/** A shorter one says nothing about the length that suits the reader. */
export const MIN_TELLING_MS = 5 * MINUTE_MS;

export interface PastFocus {
  day: Day;
  ms: number;
  plannedMinutes: number | null;
  timesLeft: number;
  longestMs: number;
}

export interface Growth {
  /** The median of each Focus's longest stretch. Null in a week without a Focus. */
  weeks: { week: Period; typicalMs: number | null }[];
  focuses: number;
  unbroken: number;
}

export function growthOver(weeks: Period[], past: PastFocus[]): Growth | null {
  const byWeek = weeks.map(({ first, last }) => past.filter(({ day }) => day >= first && day <= last));
  const all = byWeek.flat();
  if (all.length < ENOUGH_FOCUSES) return null;
  return {
    weeks: weeks.map((week, index) => ({
      week,
      typicalMs: median(byWeek[index]?.map(({ longestMs }) => longestMs) ?? []),
    })),
    focuses: all.length,
    unbroken: all.filter(({ timesLeft }) => timesLeft === 0).length,
  };
}

const onSlider = (minutes: number): number => {
  const { min, max, step } = FOCUS_MINUTES;
  return Math.min(max, Math.max(min, Math.floor(minutes / step) * step));
};

/**
 * A length in place of the usual one, after the last few Focuses: a step more if all were unbroken, a step less if most
 * were not. It is reckoned from their own lengths, so a new length is tried a few times before the next is offered.
 */
export function suggestedMinutes(lastFew: PastFocus[], usual: number): number | null {
  if (lastFew.length < ENOUGH_FOCUSES) return null;
  const broken = lastFew.filter(({ timesLeft }) => timesLeft > 0);
  if (broken.length === 0) {
    const more = onSlider(Math.min(...lastFew.map(({ ms }) => ms / MINUTE_MS)) + FOCUS_MINUTES.step);
    return more > usual ? Math.min(more, usual + FOCUS_MINUTES.step) : null;
  }
  if (2 * broken.length < lastFew.length) return null;
  const tried = broken.map(({ plannedMinutes, ms }) => plannedMinutes ?? ms / MINUTE_MS);
  const less = onSlider(Math.max(...tried) - FOCUS_MINUTES.step);
  return less < usual ? usual - FOCUS_MINUTES.step : null;
}
