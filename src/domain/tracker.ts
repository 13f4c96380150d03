/** Turns what the reader does in an open book into reading sessions. It is handed the time. */
import { MINUTE_MS, SECOND_MS } from './duration';
import { addPages, addTime, type Slice } from './slices';

const MIN_PAGE_MS = 2 * SECOND_MS;
const MAX_PAGE_MS = 4 * MINUTE_MS;
const MAX_AWAY_MS = 5 * MINUTE_MS;

export interface PagesShown {
  page: number;
  lastPage: number;
}

export interface Tally {
  id: string;
  start: number;
  end: number;
  pagesRead: number;
  /** The pages that were read without idling, and the time on them. Only these set the reader's speed. */
  pacedPages: number;
  pacedMs: number;
  slices: Slice[];
}

export class ReadingTracker {
  private session: Tally;
  private counted = new Set<number>();
  /** Up to when time has been counted. */
  private clock: number;
  private away = false;
  private screenMs = 0;
  /** Time on the screens that lead up to the next counted page. Infinite once the reader idled on one. */
  private leadMs = 0;

  constructor(
    private shown: PagesShown,
    now: number,
    private readonly newId: () => string,
  ) {
    this.clock = now;
    this.session = this.newSession(now);
  }

  /** The session so far. Its id changes when a new session has begun. */
  get tally(): Tally {
    return this.session;
  }

  /** The reader read on. While `scrolling`, a screen lasts until its first page has left. */
  advance(to: PagesShown, now: number, scrolling = false): void {
    this.countTime(now);
    if (scrolling && to.page === this.shown.page) {
      this.shown = to;
      return;
    }
    if (this.screenMs >= MIN_PAGE_MS * this.pagesShown) {
      this.leadMs += this.screenMs < MAX_PAGE_MS * this.pagesShown ? this.screenMs : Infinity;
      this.countPages(Math.min(to.page - 1, this.shown.lastPage), now);
    }
    if (to.page > this.shown.page) this.leadMs = 0;
    this.shown = to;
    this.screenMs = 0;
  }

  /** The reader went on from the book's last screen. */
  passEnd(now: number): void {
    const last = this.shown;
    this.advance({ page: last.lastPage + 1, lastPage: last.lastPage + 1 }, now);
    this.shown = last;
  }

  /** The reader went back, or jumped. */
  jump(to: PagesShown, now: number): void {
    this.countTime(now);
    this.shown = to;
    this.screenMs = 0;
    this.leadMs = 0;
  }

  /** The same words were laid out anew. */
  reflow(to: PagesShown, now: number): void {
    this.countTime(now);
    this.shown = to;
  }

  /** The app was hidden or lost the focus, or the book was closed. */
  leave(now: number): void {
    this.countTime(now);
    this.away = true;
  }

  comeBack(now: number): void {
    if (!this.away) return;
    if (now - this.clock >= MAX_AWAY_MS) {
      this.session = this.newSession(now);
      this.counted.clear();
      this.screenMs = 0;
      this.leadMs = 0;
    }
    this.away = false;
    this.clock = now;
  }

  private get pagesShown(): number {
    return this.shown.lastPage - this.shown.page + 1;
  }

  private newSession(now: number): Tally {
    return { id: this.newId(), start: now, end: now, pagesRead: 0, pacedPages: 0, pacedMs: 0, slices: [] };
  }

  private countTime(now: number): void {
    if (this.away) return;
    const ms = Math.min(now - this.clock, MAX_PAGE_MS * this.pagesShown - this.screenMs);
    if (ms > 0) {
      const end = this.clock + ms;
      this.session = { ...this.session, end, slices: addTime(this.session.slices, this.clock, end) };
      this.screenMs += ms;
    }
    this.clock = now;
  }

  private countPages(through: number, now: number): void {
    const before = this.counted.size;
    for (let page = this.shown.page; page <= through; page++) this.counted.add(page);
    const pages = this.counted.size - before;
    if (pages === 0) return;
    const { session } = this;
    const paced = Number.isFinite(this.leadMs);
    this.session = {
      ...session,
      end: now,
      pagesRead: session.pagesRead + pages,
      pacedPages: session.pacedPages + (paced ? pages : 0),
      pacedMs: session.pacedMs + (paced ? this.leadMs : 0),
      slices: addPages(session.slices, now, pages),
    };
  }
}
