/** A book that is being read. It passes what the reader does in the surface to the recorder of the sitting. */
import { createStore } from 'zustand';
import type { Abilities, CallOutput, Place, SurfaceClient, Target } from '@protocol';
import type { BookWithFile } from '@/data/library/books';
import { addBookmark } from '@/data/reading/bookmarks';
import type { Store } from '@/data/store';
import type { Undo } from '@/data/undo';
import { DAY_MS } from '@/domain/duration';
import type { PageLabels } from '@/domain/page-labels';
import type { Cause, Spot } from '@/domain/sitting';
import { newId } from '@/platform/ids';
import { placeMarks } from '../importing';
import { opensAtText } from '../text-start';
import {
  loadPast,
  NOTHING_SAVED,
  Recorder,
  screenOf,
  type Past,
  type RecorderHost,
  type SavedState,
} from './sitting';

const RECAP_AFTER_MS = 3 * DAY_MS;
/** A second press within this time is the same wish, and not a change of mind. */
const DOUBLE_PRESS_MS = 400;

export interface ReadingState extends SavedState {
  direction: 'ltr' | 'rtl';
  abilities: Abilities;
  pageLabels: PageLabels;
  /** In pages, where the chapter that the reader last moved to ends. Like `movedTo`, no new layout changes it. */
  chapterEnd: number;
  /** The book's text begins after the screen in view. */
  beforeText: boolean;
  /** The lines before the place, for a reader who has been away. */
  recap: string | null;
}

export interface ReadingHost extends Pick<RecorderHost, 'store' | 'onFailedSave'> {
  surface: SurfaceClient;
  onFinished(bookId: string, undo: Undo): void;
}

/** For calls on an open book. The surface sends `partUnreadable` itself, and one that was restarted is opened anew. */
export const ignoreFailure = (error: unknown): void => console.warn(error);

type Opened = Extract<CallOutput<'open'>, { place: Place }>;

/** A spot with no locator is the start of a book, or a page of one that was read on paper. */
export const targetOf = (spot: Pick<Spot, 'locator' | 'page'>): Target =>
  spot.locator ? { locator: spot.locator } : { page: spot.page };

/** Where a book opens. */
export const startOf = async (
  store: Store,
  book: BookWithFile,
  position: Spot | undefined,
): Promise<Target> =>
  position ? targetOf(position) : { page: 1, textStart: await opensAtText(store.db, book.id) };

export class Reading {
  readonly state = createStore<ReadingState>(() => ({
    ...NOTHING_SAVED,
    direction: 'ltr',
    abilities: {
      reflows: false,
      hasTextView: false,
      adjustsPages: false,
      zooms: false,
      showsTwoPages: false,
    },
    pageLabels: null,
    chapterEnd: 0,
    beforeText: false,
    recap: null,
  }));
  private past: Past | null = null;
  private recorder: Recorder | null = null;
  private moves = 0;
  /** Once the text has begun, no turn forward needs to ask again. */
  private mayBeBeforeText = true;
  private bookmarked = { locator: '', at: 0 };
  private readonly moveListeners = new Set<() => void>();
  private readonly stops: (() => void)[];

  /** With `firstLook` it begins at that passage, which is not the position. */
  constructor(
    private readonly host: ReadingHost,
    readonly book: BookWithFile,
    private readonly firstLook: string | undefined,
  ) {
    this.stops = [
      host.surface.on('abilitiesChanged', (abilities) => this.state.setState({ abilities })),
      host.surface.on('moved', ({ place, cause, spoken }) => {
        void this.moved(place, cause === 'link' ? 'look' : cause, spoken);
      }),
      host.surface.on('reachedEnd', () => void this.recorder?.reachedEnd()),
    ];
  }

  /** Where the surface is to open the book. When it opens a second time, that is the screen that was on show. */
  async target(): Promise<Target> {
    if (this.recorder) return targetOf(this.recorder.shown);
    this.past = await loadPast(this.host.store, this.book);
    if (this.firstLook) return { locator: this.firstLook, flash: true };
    return startOf(this.host.store, this.book, this.past.positions[0]);
  }

  opened({ place, direction, pageLabels = null }: Opened): void {
    const { host, book, past, firstLook } = this;
    this.state.setState({ direction, pageLabels });
    if (this.recorder || !past) return void this.moved(place, 'layout');

    const recorderHost = {
      ...host,
      show: (saved: Partial<SavedState>) => this.show(saved),
      onFinished: (undo: Undo) => host.onFinished(book.id, undo),
    };
    this.recorder = new Recorder(recorderHost, book, past, place, firstLook !== undefined);
    this.afterMove('jump');
    const lastHere = Math.max(past.positions[0]?.updatedAt ?? Infinity, book.openedAt ?? 0);
    if (!firstLook && Date.now() - lastHere >= RECAP_AFTER_MS)
      this.ask('linesBefore', (lines) => ({ recap: lines || null }));
    placeMarks(host.store, book).catch(host.onFailedSave);
  }

  /** Hears of each move that the reader makes, but not of those that the voice makes. */
  onMove(listener: () => void): () => void {
    this.moveListeners.add(listener);
    return () => void this.moveListeners.delete(listener);
  }

  /** Moves the position at once, as the contents and the scrubber do. */
  jump(target: Target): Promise<void> {
    return this.go(target, 'jump');
  }

  /** Shows a place, which becomes the position only once a page is read there. An unplaced one leads nowhere. */
  async look(locator: string): Promise<void> {
    if (locator) await this.go({ locator, flash: true }, 'look');
  }

  async goBack(): Promise<void> {
    const back = this.recorder?.back;
    if (back) await this.go(targetOf(back), 'return');
  }

  /** Takes or declines the position from another device. */
  async answerOffer(taken: boolean): Promise<void> {
    const { offer } = this.state.getState();
    await Promise.all([this.recorder?.answerOffer(), taken && offer && this.jump(targetOf(offer))]);
  }

  async toggleBookmark(): Promise<void> {
    const place = this.recorder?.shown;
    const now = Date.now();
    const isSecondPress = Math.abs(now - this.bookmarked.at) < DOUBLE_PRESS_MS;
    if (!place || (isSecondPress && place.locator === this.bookmarked.locator)) return;
    this.bookmarked = { locator: place.locator, at: now };
    await this.host.store.write(async (writer) => {
      for (const id of place.bookmarks) await writer.remove('bookmark', id);
      if (place.bookmarks.length === 0)
        await addBookmark(writer, newId(), this.book.id, screenOf(this.book.edition.id, place), now);
    });
  }

  async finish(): Promise<void> {
    await this.recorder?.finish();
  }

  /** Time counts only while the reader is there. */
  attend(attended: boolean): void {
    void this.recorder?.attend(attended);
  }

  close(): void {
    this.stops.forEach((stop) => stop());
    void this.recorder?.close();
    this.recorder = null;
  }

  private async go(target: Target, cause: Cause): Promise<void> {
    await this.host.surface.call('goTo', target).then((place) => this.moved(place, cause), ignoreFailure);
  }

  private async moved(place: Place, cause: Cause, spoken = false): Promise<void> {
    if (!this.recorder) return;
    if (cause !== 'layout') this.afterMove(cause);
    if (cause !== 'layout' && !spoken) this.moveListeners.forEach((listener) => listener());
    await this.recorder.moved(place, cause);
  }

  private show(saved: Partial<SavedState>): void {
    const place = saved.movedTo && saved.place;
    this.state.setState(
      place ? { ...saved, chapterEnd: place.chapterSpan?.to ?? place.chapterEndPage } : saved,
    );
  }

  private afterMove(cause: Cause): void {
    this.moves++;
    this.change({ recap: null });
    if (cause !== 'forward' || this.mayBeBeforeText) this.askWhereTextBegins();
  }

  private askWhereTextBegins(): void {
    this.mayBeBeforeText = true;
    this.ask('beforeText', (beforeText) => ({ beforeText: (this.mayBeBeforeText = beforeText) }));
  }

  /** Asks the surface about the screen on show, and drops an answer that comes after the reader has moved on. */
  private ask<Name extends 'beforeText' | 'linesBefore'>(
    name: Name,
    stateFor: (answer: CallOutput<Name>) => Partial<ReadingState>,
  ): void {
    const { moves } = this;
    this.host.surface
      .call<'beforeText' | 'linesBefore'>(name, null)
      .then((answer) => moves === this.moves && this.change(stateFor(answer as CallOutput<Name>)))
      // Both are only aids, and the page is read as well without them.
      .catch(console.warn);
  }

  /** Leaves the screens alone when nothing is new, as after most turns. */
  private change(changes: Partial<ReadingState>): void {
    const state = this.state.getState();
    if (Object.entries(changes).some(([key, value]) => state[key as keyof ReadingState] !== value))
      this.state.setState(changes);
  }
}
