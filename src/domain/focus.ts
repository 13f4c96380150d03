/** A Focus is a stored start and end, never a running counter. */
import * as v from 'valibot';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './duration';
import { minutesFor, pagesLeft } from './pace';

export const FOCUS_MINUTES = { min: 10, max: 60, step: 5 } as const;
export const OPEN_FOCUS_MS = 8 * HOUR_MS;
/** How far the clock may be corrected to before a Focus's start without ending it. */
const CLOCK_SLACK_MS = MINUTE_MS;
const MAX_CHAPTER_MINUTES = 120;
const NEAR_END_MINUTES = 10;

const FocusSchema = v.object({
  status: v.literal('running'),
  id: v.string(),
  bookId: v.string(),
  startedAt: v.number(),
  /** An open-ended Focus has one too: the limit for one that is left running. */
  endsAt: v.number(),
  /** Null when it is open-ended. */
  plannedMinutes: v.nullable(v.number()),
  deep: v.boolean(),
  /** All pages ever read on this device, at its start. */
  pagesBefore: v.number(),
});
export type Focus = v.InferOutput<typeof FocusSchema>;

const OutcomeSchema = v.object({
  status: v.literal('ended'),
  minutes: v.number(),
  pages: v.number(),
  /** The reader stopped it. */
  stopped: v.boolean(),
});
export type Outcome = v.InferOutput<typeof OutcomeSchema>;

export const FocusStateSchema = v.variant('status', [
  v.object({ status: v.literal('idle') }),
  FocusSchema,
  OutcomeSchema,
]);
export type FocusState = v.InferOutput<typeof FocusStateSchema>;

export type FocusPlan = Pick<Focus, 'id' | 'bookId' | 'plannedMinutes' | 'deep'>;
export type FocusTimes = Pick<Focus, 'startedAt' | 'endsAt' | 'plannedMinutes'>;

export function beginFocus(plan: FocusPlan, now: number, pagesBefore: number): Focus {
  const length = plan.plannedMinutes === null ? OPEN_FOCUS_MS : plan.plannedMinutes * MINUTE_MS;
  return { ...plan, status: 'running', startedAt: now, endsAt: now + length, pagesBefore };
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

/** "9:41" left, or for an open-ended Focus the time so far. */
export function clockFace(focus: FocusTimes, now: number): string {
  const exact =
    focus.plannedMinutes === null
      ? Math.floor((now - focus.startedAt) / SECOND_MS)
      : Math.ceil((focus.endsAt - Math.max(now, focus.startedAt)) / SECOND_MS);
  const total = Math.max(0, exact);
  const [hours, minutes, seconds] = [Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60];
  const two = (value: number) => String(value).padStart(2, '0');
  return hours > 0 ? `${hours}:${two(minutes)}:${two(seconds)}` : `${minutes}:${two(seconds)}`;
}

export interface Outlook {
  page: number;
  /** Null outside any chapter. */
  chapterEndPage: number | null;
  bookEndPage: number;
  pageMs: number;
}

export interface Forecast {
  pages: number;
  toPage: number;
  reach: 'page' | 'chapterEnd' | 'intoChapter' | 'bookEnd';
  /** The title of the chapter that it ends, or leads into. */
  chapter?: string;
}

/** Where some minutes of reading lead. `contents` is in reading order, with each entry's first page. */
export function forecast(
  minutes: number,
  { page, bookEndPage, pageMs }: Outlook,
  contents: { title: string; page: number | null }[],
): Forecast {
  const possible = Math.max(1, Math.round((minutes * MINUTE_MS) / pageMs));
  const toPage = Math.min(bookEndPage, page + possible - 1);
  const ahead = { pages: pagesLeft(page, toPage), toPage };
  if (toPage === bookEndPage) return { ...ahead, reach: 'bookEnd' };

  const chapterOn = (at: number) => contents.filter((entry) => entry.page !== null && entry.page <= at).pop();
  const chapter = chapterOn(toPage);
  if (!chapter) return { ...ahead, reach: 'page' };
  if (chapter !== chapterOn(toPage + 1)) return { ...ahead, reach: 'chapterEnd', chapter: chapter.title };
  if (chapter !== chapterOn(page)) return { ...ahead, reach: 'intoChapter', chapter: chapter.title };
  return { ...ahead, reach: 'page' };
}

function chapterMinutes({ page, chapterEndPage, pageMs }: Outlook, limit: number): number | null {
  if (chapterEndPage === null) return null;
  const minutes = Math.max(1, minutesFor(pagesLeft(page, chapterEndPage), pageMs));
  return minutes <= limit ? minutes : null;
}

/** Null where the chapter is too long for one sitting. */
export const minutesToChapterEnd = (outlook: Outlook): number | null =>
  chapterMinutes(outlook, MAX_CHAPTER_MINUTES);

/** Null unless the chapter's end is near. */
export const minutesToNearEnd = (outlook: Outlook): number | null =>
  chapterMinutes(outlook, NEAR_END_MINUTES);
