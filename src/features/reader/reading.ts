/** One sitting with a book: it opens the book in the surface, and records where the reader goes. */
import * as v from 'valibot';
import { createStore } from 'zustand';
import type {
  CallOutput,
  EventData,
  Marks,
  Place,
  Presentation,
  Refusal,
  SurfaceClient,
  Target,
} from '@protocol';
import { getMarks } from '@/data/highlights/highlights';
import { markOpened, type Book } from '@/data/library/books';
import { finishBook } from '@/data/library/status';
import { getMeta, setMeta } from '@/data/meta';
import { getPosition, type Position } from '@/data/reading/positions';
import { saveSession } from '@/data/stats/sessions';
import type { Store } from '@/data/store';
import type { Writer } from '@/data/writer';
import { DAY_MS } from '@/domain/duration';
import { ReadingTracker } from '@/domain/tracker';
import { newId } from '@/platform/ids';
import { OPEN_BOOK_KEY } from './request';

const RECAP_AFTER_MS = 3 * DAY_MS;
/** After this many turns the reader has settled where they jumped to, and the way back is put away. */
const RETURN_TURNS = 5;

const ReturnSchema = v.object({ locator: v.string(), page: v.number() });
const StoredReturn = v.pipe(v.string(), v.parseJson(), ReturnSchema);
type Return = v.InferOutput<typeof ReturnSchema>;

export interface ReadingState {
  /** The surface shows the book. */
  drawn: boolean;
  /** It follows the surface only once it is on disk, so a page that the footer shows is never lost. */
  place: Place | null;
  direction: 'ltr' | 'rtl';
  refusal: Refusal | 'unreadable' | null;
  back: Return | null;
  /** A later position that another device has sent. */
  elsewhere: Position | null;
  recap: string | null;
  offersFinish: boolean;
}

export interface Source {
  url: string;
  password?: string;
  presentation: Presentation;
}

export interface ReadingHost {
  store: Store;
  surface: SurfaceClient;
  onFinished(): void;
  onFailedSave(error: unknown): void;
}

export async function openInSurface(
  { store, surface }: Pick<ReadingHost, 'store' | 'surface'>,
  book: Book,
  source: Source,
  at: Target,
): Promise<CallOutput<'open'>> {
  const { id: bookId, format, title, sectionLengths } = book;
  return surface.call('open', {
    ...source,
    bookId,
    format,
    title,
    sectionLengths,
    at,
    marks: await getMarks(store.db, bookId),
  });
}

export class Reading {
  readonly state = createStore<ReadingState>(() => ({
    drawn: false,
    place: null,
    direction: 'ltr',
    refusal: null,
    back: null,
    elsewhere: null,
    recap: null,
    offersFinish: false,
  }));
  private presentation: Presentation | null = null;
  private tracker: ReadingTracker | null = null;
  private shown: Place | null = null;
  /** While the reader is only looking at another place, the position stays as it is. */
  private looking = false;
  private saved: Position | null = null;
  private turnsSinceLeap = 0;
  private records = 0;
  /** The book was finished in this sitting, and its celebration is still to come. */
  private earned = false;
  private closed = false;
  private readonly stops: (() => void)[] = [];

  constructor(
    private readonly host: ReadingHost,
    private readonly book: Book,
  ) {}

  /** Also opens the book again, after a password was given or the surface was restarted. */
  async open(source: Source, look?: string): Promise<void> {
    const { store } = this.host;
    const [position, stored] = await Promise.all([
      getPosition(store.db, this.book.id),
      getMeta(store.db, this.returnKey),
    ]);
    const locator = this.shown?.locator ?? look ?? position?.locator;
    if (this.closed) return;
    const opened = await openInSurface(
      this.host,
      this.book,
      source,
      locator ? { locator, flash: locator === look } : { page: 1 },
    ).catch((error: unknown) => {
      console.error(error);
      return { refusal: 'unreadable' } as const;
    });
    if (this.closed) return;
    if ('refusal' in opened) return this.state.setState(opened);

    this.shown = opened.place;
    this.presentation = source.presentation;
    this.state.setState({ drawn: true, direction: opened.direction, refusal: null });
    if (this.tracker) this.state.setState({ place: opened.place });
    else await this.begin(opened.place, position, stored, look);
  }

  private async begin(
    place: Place,
    position: Position | null,
    storedReturn: unknown,
    look?: string,
  ): Promise<void> {
    const now = Date.now();
    this.tracker = new ReadingTracker(place, now, newId);
    this.saved = position;
    this.looking = look !== undefined;
    const kept = v.safeParse(StoredReturn, storedReturn);
    const back =
      look && position
        ? { locator: position.locator, page: position.page }
        : kept.success
          ? kept.output
          : null;
    const stale =
      !look && position && now - Math.max(position.updatedAt, this.book.openedAt ?? 0) >= RECAP_AFTER_MS;
    this.state.setState({ back, recap: (stale && position.lastLines) || null });
    this.listen();
    await this.record({ place }, async (writer) => {
      await markOpened(writer, this.book.id, now);
      await setMeta(writer.db, OPEN_BOOK_KEY, this.book.id);
    });
  }

  present(presentation: Presentation): void {
    if (presentation === this.presentation) return;
    this.presentation = presentation;
    this.host.surface.call('present', presentation).catch(console.error);
  }

  mark(marks: Marks): void {
    this.host.surface.call('mark', marks).catch(console.error);
  }

  /** Moves the position at once, as the contents and the scrubber do. */
  async jump(target: Target): Promise<void> {
    await this.arrive(await this.host.surface.call('goTo', target), 'jump');
  }

  /** Shows a place, which becomes the position only if the reader reads on. */
  async look(locator: string): Promise<void> {
    await this.arrive(await this.host.surface.call('goTo', { locator, flash: true }), 'look');
  }

  async goBack(): Promise<void> {
    const { back } = this.state.getState();
    if (back) await this.arrive(await this.host.surface.call('goTo', { locator: back.locator }), 'return');
  }

  async finish(): Promise<void> {
    this.earned = false;
    this.state.setState({ offersFinish: false });
    if (await this.write((writer) => finishBook(writer, this.book.id, Date.now()))) this.host.onFinished();
  }

  /** Time counts only while the reader is there. */
  attend(attended: boolean): void {
    if (attended) return this.tracker?.comeBack(Date.now());
    this.tracker?.leave(Date.now());
    void this.write(async () => {});
  }

  close(): void {
    this.closed = true;
    this.stops.forEach((stop) => stop());
    this.tracker?.leave(Date.now());
    void this.write((writer) => setMeta(writer.db, OPEN_BOOK_KEY, null));
    if (this.earned) this.host.onFinished();
  }

  private get returnKey(): string {
    return `return:${this.book.id}`;
  }

  private listen(): void {
    const { store, surface } = this.host;
    this.stops.push(
      surface.on('moved', ({ place, cause }) => void this.arrive(place, cause === 'link' ? 'jump' : cause)),
      surface.on('reachedEnd', () => this.passEnd()),
      store.subscribe(({ tables, remote }) => remote && tables.has('position') && void this.checkElsewhere()),
    );
  }

  private async checkElsewhere(): Promise<void> {
    const position = await getPosition(this.host.store.db, this.book.id);
    if (position && position.locator !== this.saved?.locator && position.locator !== this.shown?.locator)
      this.state.setState({ elsewhere: position });
  }

  private passEnd(): void {
    const before = this.tracker?.tally.pagesRead;
    this.tracker?.passEnd(Date.now());
    // After a jump to the last page, that page has to be read first.
    const read = this.tracker?.tally.pagesRead !== before && this.book.status !== 'finished';
    if (this.earned || read) void this.finish();
    else void this.write(async () => {});
  }

  private async arrive(
    place: Place,
    cause: Exclude<EventData<'moved'>['cause'], 'link'> | 'jump' | 'look' | 'return',
  ): Promise<void> {
    const [from, now] = [this.shown, Date.now()];
    if (!from || !this.tracker) return;
    this.shown = place;
    if (cause === 'layout') {
      this.tracker.reflow(place, now);
      return this.state.setState({ place });
    }
    if (cause === 'forward')
      this.tracker.advance(place, now, this.presentation?.appearance.flow === 'scroll');
    else this.tracker.jump(place, now);

    const { back: backBefore } = this.state.getState();
    let back = backBefore;
    const leaps = cause === 'jump' || cause === 'look';
    // A run of jumps leads back to where it began.
    if (leaps && place.locator !== from.locator && !(back && this.turnsSinceLeap === 0))
      back = { locator: from.locator, page: from.page };
    this.turnsSinceLeap = leaps ? 0 : this.turnsSinceLeap + 1;
    if (cause === 'return' || this.turnsSinceLeap > RETURN_TURNS) back = null;
    const onlyReturns = cause === 'return' && this.looking;
    this.looking = cause === 'look' || (this.looking && cause === 'backward');

    const { mainEndPage, totalPages } = this.book;
    const unfinished = cause === 'forward' && this.book.status !== 'finished';
    const finishes = unfinished && place.atEnd;
    this.earned ||= finishes;
    const offersFinish =
      unfinished &&
      !finishes &&
      mainEndPage < totalPages &&
      from.page <= mainEndPage &&
      (place.lastPage > mainEndPage || (place.lastPage === mainEndPage && place.screensLeft === 0));
    const { locator, page, lastLines } = place;
    const moves = !this.looking && !(onlyReturns && locator === this.saved?.locator);
    const position = {
      id: this.book.id,
      locator,
      page,
      lastLines,
      chapter: place.chapter?.title ?? '',
      updatedAt: now,
    };
    if (moves) this.saved = position;

    const next = { place, back, offersFinish, recap: null, ...(moves && { elsewhere: null }) };
    await this.record(next, async (writer) => {
      if (moves) await writer.put('position', this.book.id, position);
      if (finishes) await finishBook(writer, this.book.id, now);
      if (back !== backBefore) await setMeta(writer.db, this.returnKey, back && JSON.stringify(back));
    });
  }

  /** Shows a state once it is on disk. The last of a run takes in any change of layout since. */
  private async record(state: Partial<ReadingState>, work: (writer: Writer) => Promise<void>): Promise<void> {
    const turn = ++this.records;
    await this.write(work);
    this.state.setState(turn === this.records ? { ...state, place: this.shown } : state);
  }

  /** Every write carries the session so far, so that a kill loses none of it. */
  private async write(work: (writer: Writer) => Promise<void>): Promise<boolean> {
    const tally = this.tracker?.tally;
    try {
      await this.host.store.write(async (writer) => {
        await work(writer);
        if (tally) await saveSession(writer, this.book, tally);
      });
      return true;
    } catch (error) {
      this.host.onFailedSave(error);
      return false;
    }
  }
}
