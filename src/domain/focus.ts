/** A Focus is a stored start and end, never a running counter. */
import * as v from 'valibot';
import { AbsenceSchema } from './attention';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './duration';

export const FOCUS_MINUTES = { min: 10, max: 60, step: 5 } as const;
export const OPEN_FOCUS_MS = 8 * HOUR_MS;
/** How far the clock may be corrected to before a Focus's start without ending it. */
const CLOCK_SLACK_MS = MINUTE_MS;

export const FocusMinutesSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(FOCUS_MINUTES.min),
  v.maxValue(FOCUS_MINUTES.max),
);

const FocusSchema = v.object({
  status: v.literal('running'),
  id: v.string(),
  bookId: v.string(),
  startedAt: v.number(),
  /** An open-ended Focus has one too: the limit for one that is left running. */
  endsAt: v.number(),
  /** Null when it is open-ended, or runs to the end of a chapter. */
  plannedMinutes: v.nullable(v.number()),
  /** The chapter at whose end it ends. Chapters' ids rise in reading order. */
  chapter: v.optional(v.nullable(v.object({ id: v.number(), title: v.string() })), null),
  deep: v.boolean(),
  /** The book is read on paper, so the reader never counts as away. */
  paper: v.optional(v.boolean(), false),
  /** Null if it was begun by a version that did not record them. */
  absences: v.optional(v.nullable(v.array(AbsenceSchema)), null),
  /** All pages ever read on this device, at its start. */
  pagesBefore: v.number(),
});
export type Focus = v.InferOutput<typeof FocusSchema>;

const OutcomeSchema = v.object({
  status: v.literal('ended'),
  minutes: v.number(),
  /** Null for a paper book. */
  pages: v.nullable(v.number()),
  /** The reader stopped it. */
  stopped: v.boolean(),
  /** Its minutes with the book. */
  attention: v.optional(v.nullable(v.object({ minutes: v.number(), timesLeft: v.number() })), null),
  /** Its time ran out with the reader at the book, and so most likely in the middle of a screen. */
  endedWhileReading: v.optional(v.boolean(), false),
});
export type Outcome = v.InferOutput<typeof OutcomeSchema>;

export const FocusStateSchema = v.variant('status', [
  v.object({ status: v.literal('idle') }),
  FocusSchema,
  OutcomeSchema,
]);
export type FocusState = v.InferOutput<typeof FocusStateSchema>;

export type FocusPlan = Pick<Focus, 'id' | 'bookId' | 'plannedMinutes' | 'deep'> &
  Partial<Pick<Focus, 'chapter' | 'paper'>>;
export type FocusTimes = Pick<Focus, 'startedAt' | 'endsAt' | 'plannedMinutes'>;

export function beginFocus(plan: FocusPlan, now: number, pagesBefore: number): Focus {
  const length = plan.plannedMinutes === null ? OPEN_FOCUS_MS : plan.plannedMinutes * MINUTE_MS;
  const times = { startedAt: now, endsAt: now + length };
  return { chapter: null, paper: false, ...plan, ...times, status: 'running', absences: [], pagesBefore };
}

/** A clock that was set back to before the start ends it too, or apps could stay blocked for days. */
export const isOver = (focus: FocusTimes, now: number): boolean =>
  now >= focus.endsAt || now < focus.startedAt - CLOCK_SLACK_MS;

/** Up to when a Focus that ends now is credited. `lastReadAt` is its last page turn, if it had one. */
export function creditedUntil(focus: FocusTimes, now: number, lastReadAt: number | null): number {
  const ranToPlan = now >= focus.endsAt && focus.plannedMinutes !== null;
  if (ranToPlan) return focus.endsAt;
  return Math.max(focus.startedAt, isOver(focus, now) ? (lastReadAt ?? 0) : now);
}

/**
 * Whether reading on from one chapter into another ends the Focus. Turning back into the chapter before and forward
 * again does not. After a jump past its chapter, it ends with the chapter that is being read.
 */
export const endsBetween = (
  { chapter }: Pick<Focus, 'chapter'>,
  from: number | null,
  to: number | null,
): boolean => chapter !== null && to !== null && to !== from && to > chapter.id;

export const CLOCK_STYLES = ['seconds', 'minutes', 'hidden'] as const;
export type ClockStyle = (typeof CLOCK_STYLES)[number];

/** The whole minutes left, or for a Focus that counts up those so far. */
export function clockMinutes(focus: FocusTimes, now: number): number {
  const minutes = clockSeconds(focus, now) / 60;
  return focus.plannedMinutes === null ? Math.floor(minutes) : Math.ceil(minutes);
}

function clockSeconds(focus: FocusTimes, now: number): number {
  const exact =
    focus.plannedMinutes === null
      ? Math.floor((now - focus.startedAt) / SECOND_MS)
      : Math.ceil((focus.endsAt - Math.max(now, focus.startedAt)) / SECOND_MS);
  return Math.max(0, exact);
}

/** "9:41" left, or for an open-ended Focus the time so far. */
export function clockFace(focus: FocusTimes, now: number): string {
  const total = clockSeconds(focus, now);
  const [hours, minutes, seconds] = [Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60];
  const two = (value: number) => String(value).padStart(2, '0');
  return hours > 0 ? `${hours}:${two(minutes)}:${two(seconds)}` : `${minutes}:${two(seconds)}`;
}
