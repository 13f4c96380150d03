/** A book that is open in the surface. It passes what the reader does there to the recorder of the sitting. */
import { createStore } from 'zustand';
import type { CallOutput, Marks, Presentation, Refusal, SurfaceClient, Target } from '@protocol';
import { getMarks } from '@/data/highlights/highlights';
import type { BookWithFile } from '@/data/library/books';
import { DAY_MS } from '@/domain/duration';
import type { Cause, Spot } from '@/domain/sitting';
import { placeMarks, sourceOf } from '../importing';
import { loadPast, NOTHING_SAVED, Recorder, type RecorderHost, type SavedState } from './sitting';

const RECAP_AFTER_MS = 3 * DAY_MS;

export interface ReadingState extends SavedState {
  /** The surface shows the book. */
  drawn: boolean;
  direction: 'ltr' | 'rtl';
  refusal: Refusal | 'unreadable' | null;
  recap: string | null;
}

export interface ReadingHost extends Omit<RecorderHost, 'show'> {
  surface: SurfaceClient;
}

interface Showing {
  url: string;
  presentation: Presentation;
}

/** A spot with no locator is the start of a book, or a page of one that was read on paper. */
export const targetOf = (spot: Pick<Spot, 'locator' | 'page'> | undefined): Target =>
  spot?.locator ? { locator: spot.locator } : { page: spot?.page ?? 1 };

export async function openInSurface(
  { store, surface }: Pick<ReadingHost, 'store' | 'surface'>,
  book: BookWithFile,
  { url, presentation }: Showing,
  at: Target,
): Promise<CallOutput<'open'>> {
  const marks = await getMarks(store.db, book.id);
  return surface.call('open', { ...sourceOf(book, url), title: book.title, presentation, at, marks });
}

export class Reading {
  readonly state = createStore<ReadingState>(() => ({
    ...NOTHING_SAVED,
    drawn: false,
    direction: 'ltr',
    refusal: null,
    recap: null,
  }));
  private presentation: Presentation | null = null;
  private recorder: Recorder | null = null;
  private closed = false;
  private readonly stops: (() => void)[] = [];

  constructor(
    private readonly host: ReadingHost,
    private readonly book: BookWithFile,
  ) {}

  /** Also opens the book again, after a password was given or the surface was restarted. */
  async open(showing: Showing, look?: string): Promise<void> {
    await this.show(showing, look).catch((error: unknown) => {
      console.error(error);
      this.state.setState({ refusal: 'unreadable' });
    });
  }

  private async show(showing: Showing, look?: string): Promise<void> {
    const { store, surface } = this.host;
    const past = await loadPast(store, this.book);
    const [position] = past.positions;
    if (this.closed) return;
    const at = this.recorder
      ? targetOf(this.recorder.shown)
      : look
        ? { locator: look, flash: true }
        : targetOf(position);
    const opened = await openInSurface(this.host, this.book, showing, at);
    if (this.closed) return;
    if ('refusal' in opened) return this.state.setState(opened);

    this.presentation = showing.presentation;
    this.state.setState({ drawn: true, direction: opened.direction, refusal: null });
    if (this.recorder) return this.recorder.moved(opened.place, 'layout');

    const lastHere = Math.max(position?.updatedAt ?? Infinity, this.book.openedAt ?? 0);
    this.state.setState({
      recap: (!look && Date.now() - lastHere >= RECAP_AFTER_MS && position?.lastLines) || null,
    });
    const host = { ...this.host, show: this.state.setState };
    const recorder = (this.recorder = new Recorder(host, this.book, past, opened.place, look !== undefined));
    this.stops.push(
      surface.on('moved', ({ place, cause }) => {
        if (cause !== 'layout' && this.state.getState().recap) this.state.setState({ recap: null });
        void recorder.moved(place, cause === 'link' ? 'look' : cause);
      }),
      surface.on('reachedEnd', () => void recorder.reachedEnd()),
    );
    placeMarks(store, this.book).catch(this.host.onFailedSave);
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
  jump(target: Target): Promise<void> {
    return this.go(target, 'jump');
  }

  /** Shows a place, which becomes the position only once a page is read there. */
  look(locator: string): Promise<void> {
    return this.go({ locator, flash: true }, 'look');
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

  async finish(): Promise<void> {
    await this.recorder?.finish();
  }

  /** Time counts only while the reader is there. */
  attend(attended: boolean): void {
    void this.recorder?.attend(attended);
  }

  close(): void {
    this.closed = true;
    this.stops.forEach((stop) => stop());
    void this.recorder?.close();
  }

  private async go(target: Target, cause: Cause): Promise<void> {
    const place = await this.host.surface.call('goTo', target);
    this.state.setState({ recap: null });
    await this.recorder?.moved(place, cause);
  }
}
