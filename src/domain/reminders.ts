import * as v from 'valibot';
import { addDays, dateOn, dayOf, type Day } from './calendar';
import { FocusMinutesSchema } from './focus';
import { daysIntoWeek } from './period';

const PLANNED_DAYS = 30;
/** iOS keeps 64 pending notifications. The rest are for a Focus's end and its call back to the book. */
const MAX_PLANNED = 60;
export const MAX_BREAKS = 3;

const upTo = (max: number) => v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(max));

export const TimeOfDaySchema = v.object({ hour: upTo(23), minute: upTo(59) });
export type TimeOfDay = v.InferOutput<typeof TimeOfDaySchema>;

export const BreakSchema = v.object({
  ...TimeOfDaySchema.entries,
  /** From 0 for Sunday. */
  weekdays: v.array(upTo(6)),
  minutes: FocusMinutesSchema,
});
export type Break = v.InferOutput<typeof BreakSchema>;

export interface Schedule {
  /** Null when the evening reminder is off. */
  evening: TimeOfDay | null;
  breaks: Break[];
  streak: { days: number; lastReadingDay: Day | null };
  goalMetToday: boolean;
  /** The end of the running Focus. */
  focusUntil: number | null;
}

export interface Plan {
  /** `streak` is the one that reading this evening would keep, and zero on every other evening. */
  evenings: { at: number; streak: number }[];
  /** One that falls on an evening's minute takes its place, and its streak. */
  breaks: { at: number; minutes: number; streak: number }[];
}

/** The coming evenings on which nothing has been read, and as many of the coming breaks as there is room for. */
export function planReminders(
  now: number,
  { evening, breaks, streak, goalMetToday, focusUntil }: Schedule,
): Plan {
  const days = Array.from({ length: PLANNED_DAYS }, (_, count) => addDays(dayOf(now), count));
  const timeOn = (day: Day, { hour, minute }: TimeOfDay) => dateOn(day, hour, minute).getTime();
  const isToCome = ({ at }: { at: number }) => at > Math.max(now, focusUntil ?? 0);
  const last = streak.lastReadingDay;

  const plannedBreaks = days
    .slice(goalMetToday ? 1 : 0)
    .flatMap((day) =>
      breaks
        .filter(({ weekdays }) => weekdays.includes(daysIntoWeek(day, 0)))
        .map((each) => ({ at: timeOn(day, each), minutes: each.minutes })),
    )
    .filter((each, index, all) => isToCome(each) && all.findIndex(({ at }) => at === each.at) === index)
    .sort((a, b) => a.at - b.at);
  const keptOn = (day: Day) => (last !== null && day === addDays(last, 1) ? streak.days : 0);
  const evenings = days
    .filter((day) => last === null || day > last)
    .flatMap((day) => (evening ? { at: timeOn(day, evening), streak: keptOn(day) } : []))
    .filter(isToCome);
  const eveningAt = (at: number) => evenings.find((each) => each.at === at);
  const withRoom = plannedBreaks.filter(({ at }) => !eveningAt(at)).slice(0, MAX_PLANNED - evenings.length);
  return {
    evenings: evenings.filter(({ at }) => !plannedBreaks.some((each) => each.at === at)),
    breaks: plannedBreaks
      .filter((each) => eveningAt(each.at) || withRoom.includes(each))
      .map((each) => ({ ...each, streak: eveningAt(each.at)?.streak ?? 0 })),
  };
}
