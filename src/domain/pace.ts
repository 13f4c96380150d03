import { addDays, daysBetween, type Day } from './calendar';
import { MINUTE_MS, SECOND_MS } from './duration';
import { median } from './median';
import type { Slice } from './slices';

export const DEFAULT_PAGE_MS = 90 * SECOND_MS;
/** A full page of text that took less was skimmed, and says nothing of the reader's speed. */
export const MIN_PACED_PAGE_MS = 10 * SECOND_MS;
export const SPEED_SESSIONS = 10;
const MIN_SPEED_SESSIONS = 3;
export const PACE_DAYS = 14;

/** The median time for a page over the latest sessions, none of them empty. */
export function msPerPage(sessions: { pacedPages: number; pacedMs: number }[]): number {
  const speeds = sessions.map((session) => session.pacedMs / session.pacedPages);
  return (sessions.length >= MIN_SPEED_SESSIONS && median(speeds)) || DEFAULT_PAGE_MS;
}

/** The page on screen is still to be read. */
export const pagesLeft = (page: number, endPage: number): number => Math.max(0, endPage - page + 1);

export const minutesFor = (pages: number, pageMs: number): number => Math.ceil((pages * pageMs) / MINUTE_MS);

/** Only finishing a book makes it 100%, and a jump to its end or its notes does not. */
const MAX_UNFINISHED = 0.99;

/** The share of an unfinished book's main text that lies before a page. */
export function progress(page: number, mainEndPage: number): number {
  return mainEndPage > 0 ? Math.min(MAX_UNFINISHED, (page - 1) / mainEndPage) : 0;
}

/** A book's pages a day, over the days since it was started, at most the last 14. Null with no pages. */
export function pagesPerDay(slices: Slice[], started: Day, today: Day): number | null {
  const days = Math.min(PACE_DAYS, Math.max(1, daysBetween(started, today) + 1));
  const first = addDays(today, 1 - days);
  const pages = slices.reduce((sum, slice) => sum + (slice.day >= first ? slice.pages : 0), 0);
  return pages > 0 ? pages / days : null;
}

export function finishDay(pages: number, pace: number | null, today: Day): Day | null {
  return pace === null ? null : addDays(today, Math.ceil(pages / pace));
}
