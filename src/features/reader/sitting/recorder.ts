/** Feeds a sitting its events, writes each new state, and shows that state only once it is on disk. */
import type { Place } from '@protocol';
import { markOpened, type BookWithFile } from '@/data/library/books';
import { setMeta } from '@/data/meta';
import { saveMemory, savePosition } from '@/data/reading/positions';
import { endReading, resumeReading } from '@/data/reading/readings';
import { saveSession } from '@/data/stats/sessions';
import type { Store } from '@/data/store';
import type { Undo } from '@/data/undo';
import type { Writer } from '@/data/writer';
import { anchorOf } from '@/domain/anchor';
import { layoutOf } from '@/domain/pages';
import {
  backOf,
  beginSitting,
  memoryOf,
  nextSitting,
  type Cause,
  type Screen,
  type Sitting,
  type SittingEvent,
  type Spot,
} from '@/domain/sitting';
import { newId } from '@/platform/ids';
import { OPEN_BOOK_KEY } from '../request';
import { loadPositions, type Past } from './past';

/** What the screens may show of a sitting. */
export interface SavedState {
  /** The last screen that is on disk, so that a page which the footer shows is never lost. */
  place: Place | null;
  /** The screen on show could not be saved, and `place` is an earlier one. */
  unsaved: boolean;
  /** Where the reader last moved to. A new text size leaves it as it is, so time left is reckoned from here. */
  movedTo: Pick<Place, 'page' | 'pagesBefore'> | null;
  /** Where "Back to page n" leads. */
  back: Spot | null;
  /** The last places that were left, the newest first. */
  recent: Spot[];
  /** A position from another device. */
  offer: Spot | null;
  offersFinish: boolean;
}

export const NOTHING_SAVED: SavedState = {
  place: null,
  unsaved: false,
  movedTo: null,
  back: null,
  recent: [],
  offer: null,
  offersFinish: false,
};

export interface RecorderHost {
  store: Store;
  show(state: Partial<SavedState>): void;
  onFinished(undo: Undo): void;
  onFailedSave(error: unknown): void;
}

export const screenOf = (editionId: string, place: Place): Screen => ({
  ...place,
  ...anchorOf({ ...place, ...place.quote, editionId, chapter: place.chapter?.title ?? '' }),
  pagesBefore: place.pagesBefore,
  endsChapter: place.screensLeft === 0,
});

export class Recorder {
  private sitting: Sitting;
  private readonly sessionId = newId();
  private readonly stopListening: () => void;
  /** What is on disk. A write that fails leaves it behind, and the next one makes up for that. */
  private written = { opened: false, moves: 0, sessions: 0, finishes: 0 };
  private finishes = 0;
  private movedAt = Date.now();
  /** The book was finished in this sitting, and its celebration is still to come. */
  private undoFinish: Undo | null = null;
  private showing = Promise.resolve(true);

  constructor(
    private readonly host: RecorderHost,
    private readonly book: BookWithFile,
    past: Past,
    private place: Place,
    looking: boolean,
  ) {
    const { edition } = book;
    this.sitting = beginSitting({
      ...past,
      deviceId: host.store.deviceId,
      edition,
      screen: screenOf(edition.id, place),
      looking,
      now: this.movedAt,
    });
    this.stopListening = host.store.subscribe(({ tables, remote }) => {
      if (remote && tables.has('position')) this.hearOfPositions().catch(host.onFailedSave);
    });
    const { look, position } = this.sitting;
    const { page, pagesBefore } = look ?? position;
    // The first page waits only for the note that brings a killed app back into the book.
    const noted = host.store.write(({ db }) => setMeta(db, OPEN_BOOK_KEY, book.id)).catch(host.onFailedSave);
    void this.showAfter(
      noted.then(() => true),
      { movedTo: { page, pagesBefore: pagesBefore ?? place.pagesBefore } },
    );
    void this.save();
  }

  /** The screen on show, saved or not. */
  get shown(): Place {
    return this.place;
  }

  get back(): Spot | null {
    return backOf(this.sitting);
  }

  async moved(place: Place, cause: Cause): Promise<void> {
    const now = Date.now();
    this.place = place;
    this.apply({ type: 'moved', cause, to: screenOf(this.book.edition.id, place), now });
    if (cause === 'layout') return void (await this.showAfter(this.showing, {}));
    this.movedAt = now;
    await this.save({
      movedTo: place,
      offersFinish: this.sitting.ending === 'lastWords' && !this.isFinished,
    });
  }

  async reachedEnd(): Promise<void> {
    this.apply({ type: 'reachedEnd', now: Date.now() });
    await this.save();
  }

  /** Time counts only while the reader is there. */
  async attend(attended: boolean): Promise<void> {
    this.apply({ type: 'attended', attended, now: Date.now() });
    if (!attended) await this.save();
  }

  /** The reader took or declined the other device's position. */
  async answerOffer(): Promise<void> {
    this.apply({ type: 'offerAnswered' });
    await this.save();
  }

  /** The reader says that the book is finished. */
  async finish(): Promise<void> {
    this.finishes++;
    await this.save({ offersFinish: false });
    this.celebrate();
  }

  async close(): Promise<void> {
    this.stopListening();
    this.apply({ type: 'attended', attended: false, now: Date.now() });
    await this.save({}, (writer) => setMeta(writer.db, OPEN_BOOK_KEY, null));
    this.celebrate();
  }

  private get isFinished(): boolean {
    return this.book.status === 'finished' || this.undoFinish !== null;
  }

  private apply(event: SittingEvent): void {
    const before = this.sitting.ending;
    this.sitting = nextSitting(this.sitting, event);
    const { ending } = this.sitting;
    if (ending !== before && (ending === 'lastScreen' || ending === 'passed')) this.finishes++;
  }

  private async hearOfPositions(): Promise<void> {
    this.apply({ type: 'synced', positions: await loadPositions(this.host.store, this.book) });
    await this.save();
  }

  private celebrate(): void {
    if (this.undoFinish) this.host.onFinished(this.undoFinish);
    this.undoFinish = null;
  }

  /** Every write carries all that is not on disk yet, so that a kill loses none of it. */
  private async save(
    state: Partial<SavedState> = {},
    more?: (writer: Writer) => Promise<void>,
  ): Promise<void> {
    const { sitting, finishes, movedAt } = this;
    const { id, edition, status } = this.book;
    const { ended, session } = sitting.tally;
    const writing = this.host.store.write(async (writer) => {
      const { written } = this;
      if (!written.opened) await markOpened(writer, id, movedAt);
      if (sitting.moves > written.moves)
        await savePosition(writer, id, sitting.position, sitting.seen, movedAt);
      for (const [index, each] of [...ended, session].entries())
        if (index >= written.sessions)
          await saveSession(writer, `${this.sessionId}-${index}`, { id, layout: layoutOf(edition) }, each);
      await saveMemory(writer.db, id, memoryOf(sitting));
      if (status === 'setAside' && session.pagesRead > 0) await resumeReading(writer, id, 'setAside');
      await more?.(writer);
      return finishes > written.finishes ? endReading(writer, id, 'finished', Date.now()) : null;
    });
    const saved = writing.then(
      (undo) => {
        this.written = { opened: true, moves: sitting.moves, sessions: ended.length, finishes };
        this.undoFinish ??= undo;
        if (sitting.ending === 'passed') this.celebrate();
        return true;
      },
      (error: unknown) => (this.host.onFailedSave(error), false),
    );
    await this.showAfter(saved, state);
  }

  /** Shows the sitting as it is now, in turn, once a write has ended. */
  private showAfter(writing: Promise<boolean>, state: Partial<SavedState>): Promise<boolean> {
    const { sitting, place } = this;
    const recent = sitting.way.recent.filter(({ page }) => page !== place.page);
    return (this.showing = Promise.all([writing, this.showing]).then(([saved]) => {
      const next = { ...state, place, recent, back: backOf(sitting), offer: sitting.offer };
      this.host.show(saved ? { ...next, unsaved: false } : { unsaved: true });
      return saved;
    }));
  }
}
