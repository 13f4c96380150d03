/** Counts the time and the pages of a sitting. */
import * as v from 'valibot';
import { dayOf, type Day } from '../calendar';
import { MINUTE_MS, SECOND_MS } from '../duration';
import { MIN_PACED_PAGE_MS } from '../pace';
import { PAGE_CHARS } from '../pages';
import { addPages, addTime } from '../slices';
import { emptySession, type Session } from './session';

const MIN_PAGE_MS = 2 * SECOND_MS;
const MAX_PAGE_MS = 4 * MINUTE_MS;
const MAX_AWAY_MS = 5 * MINUTE_MS;
/** How many unfinished pages keep their time. */
const KEPT_PAGES = 12;

export interface PagesShown {
  page: number;
  lastPage: number;
}

/** The time on a page that has not been read to its end. It adds up over looks back and over sittings. */
export const PageTimeSchema = v.object({
  page: v.number(),
  ms: v.number(),
  /** The part of `ms` since the page last came on screen. */
  visitMs: v.number(),
  idled: v.boolean(),
});
export type PageTime = v.InferOutput<typeof PageTimeSchema>;

export interface Tally {
  shown: PagesShown;
  session: Session;
  /** The sessions of this sitting that are over. */
  ended: Session[];
  /** The pages of the book that earlier sessions have counted, on any device. */
  countedBefore: Record<Day, number[]>;
  pageTimes: PageTime[];
  /** The pages whose time is in the session's speed. A look back at one adds to that time. */
  paced: number[];
  /** Up to when time has been counted. */
  clock: number;
  screenMs: number;
  away: boolean;
}

const pagesOf = ({ page, lastPage }: PagesShown): number[] =>
  Array.from({ length: lastPage - page + 1 }, (_, index) => page + index);

const isCounted = ({ countedBefore, ended, session }: Tally, page: number, day: Day): boolean =>
  [countedBefore, session.pagesByDay, ...ended.map(({ pagesByDay }) => pagesByDay)].some((pages) =>
    pages[day]?.includes(page),
  );

export function beginTally(
  shown: PagesShown,
  now: number,
  { pageTimes, countedBefore }: Pick<Tally, 'pageTimes' | 'countedBefore'>,
): Tally {
  return {
    shown,
    session: emptySession(now),
    ended: [],
    countedBefore,
    pageTimes: endVisits(pageTimes, []),
    paced: [],
    clock: now,
    screenMs: 0,
    away: false,
  };
}

/** Ends the visits to all pages but those that stay. A visit that was only a flip leaves no time behind. */
function endVisits(pageTimes: PageTime[], staying: number[]): PageTime[] {
  return pageTimes
    .map((time) =>
      staying.includes(time.page)
        ? time
        : { ...time, ms: time.ms - (time.visitMs < MIN_PAGE_MS ? time.visitMs : 0), visitMs: 0 },
    )
    .filter(({ ms }) => ms >= 1)
    .slice(-KEPT_PAGES);
}

/** Shares some time evenly among the pages on screen. */
function spend(tally: Tally, ms: number, idled: boolean): Tally {
  const pages = pagesOf(tally.shown);
  const share = ms / pages.length;
  const unfinished = pages.filter((page) => !tally.paced.includes(page));
  const times = unfinished.map((page) => {
    const known = tally.pageTimes.find((time) => time.page === page);
    return {
      page,
      ms: (known?.ms ?? 0) + share,
      visitMs: (known?.visitMs ?? 0) + share,
      idled: idled || Boolean(known?.idled),
    };
  });
  const lookBackMs = idled ? 0 : Math.round(share * (pages.length - unfinished.length));
  const end = tally.clock + ms;
  return {
    ...tally,
    screenMs: tally.screenMs + ms,
    pageTimes: [...tally.pageTimes.filter(({ page }) => !unfinished.includes(page)), ...times],
    session: {
      ...tally.session,
      end,
      pacedMs: tally.session.pacedMs + lookBackMs,
      slices: addTime(tally.session.slices, tally.clock, end),
    },
  };
}

/** Counts the time up to now. A long gap, whether away, idle or asleep, begins a new session. */
function countTime(tally: Tally, now: number): Tally {
  const allowedMs = tally.away ? 0 : MAX_PAGE_MS * pagesOf(tally.shown).length - tally.screenMs;
  const passedMs = now - tally.clock;
  const ms = Math.max(0, Math.min(passedMs, allowedMs));
  const counted = { ...(ms > 0 ? spend(tally, ms, passedMs >= allowedMs) : tally), clock: now };
  if (passedMs - ms < MAX_AWAY_MS) return counted;
  return {
    ...counted,
    ended: [...tally.ended, counted.session],
    session: emptySession(now),
    paced: [],
    screenMs: 0,
  };
}

const show = (tally: Tally, shown: PagesShown): Tally => ({
  ...tally,
  shown: { page: shown.page, lastPage: shown.lastPage },
  pageTimes: endVisits(tally.pageTimes, pagesOf(shown)),
});

function countPage(tally: Tally, { page, ms, idled }: PageTime, chars: number, now: number): Tally {
  const [day, { session }] = [dayOf(now), tally];
  const done = { ...tally, pageTimes: tally.pageTimes.filter((time) => time.page !== page) };
  if (isCounted(tally, page, day)) return done;
  const paced = !idled && ms >= (MIN_PACED_PAGE_MS * chars) / PAGE_CHARS;
  return {
    ...done,
    paced: paced ? [...tally.paced, page] : tally.paced,
    session: {
      ...session,
      end: Math.max(session.end, now),
      pagesRead: session.pagesRead + 1,
      pagesByDay: { ...session.pagesByDay, [day]: [...(session.pagesByDay[day] ?? []), page] },
      pacedPages: session.pacedPages + Number(paced),
      pacedMs: session.pacedMs + (paced ? Math.round(ms) : 0),
      slices: addPages(session.slices, now, 1),
    },
  };
}

/** The reader moved forward. `readPage` tells whether that finished a page, also one that has counted today already. */
export function advance(
  before: Tally,
  to: PagesShown,
  now: number,
  charsOn: (page: number) => number,
): { tally: Tally; readPage: boolean } {
  const timed = countTime(before, now);
  const passed = pagesOf(timed.shown).filter((page) => page < to.page);
  const read = timed.pageTimes.filter(({ page, ms }) => passed.includes(page) && ms >= MIN_PAGE_MS);
  const counted = read.reduce((tally, time) => countPage(tally, time, charsOn(time.page), now), timed);
  const readAgain = timed.screenMs >= MIN_PAGE_MS && passed.some((page) => timed.paced.includes(page));
  return {
    tally: { ...show(counted, to), screenMs: 0, session: { ...counted.session, lastTurnAt: now } },
    readPage: read.length > 0 || readAgain,
  };
}

/** The reader went back, or jumped. */
export const moveTo = (tally: Tally, to: PagesShown, now: number): Tally => ({
  ...show(countTime(tally, now), to),
  screenMs: 0,
});

/** The same words were laid out anew. */
export const reflow = (tally: Tally, to: PagesShown, now: number): Tally => show(countTime(tally, now), to);

/** Time counts only while the reader is there. */
export function setAway(tally: Tally, away: boolean, now: number): Tally {
  return away === tally.away ? tally : { ...countTime(tally, now), away };
}
