/** The one object that opens and closes books in the surface, and knows what it shows. */
import { createStore } from 'zustand';
import { type Presentation, type Refusal, type Target } from '@protocol';
import { getMarks } from '@/data/highlights/highlights';
import { hasFile, type Book, type BookWithFile } from '@/data/library/books';
import { getPosition } from '@/data/reading/positions';
import { bookPath } from '@/domain/book-files';
import { files } from '@/platform/files';
import { sourceOf } from '../importing';
import { ignoreFailure, Reading, startOf, type ReadingHost } from './reading';

export type SurfaceState =
  | { name: 'idle' }
  /** The current book waits out of sight at its place, and so shows the moment that it is asked for. */
  | { name: 'standby'; editionId: string }
  /** `showsBook` when it came from standby, and the page needs no cover meanwhile. */
  | { name: 'opening'; reading: Reading; showsBook: boolean }
  | { name: 'open'; reading: Reading }
  | { name: 'failed'; reading: Reading; cause: Refusal | 'unreadable' };

/** Each step enters a new state, and work that finds another state than its own has been overtaken and stops. */
export class SurfaceOwner {
  readonly state = createStore<{ now: SurfaceState }>(() => ({ now: { name: 'idle' } }));
  private presentation: Presentation | null = null;
  private url: string | null = null;

  constructor(private readonly host: ReadingHost) {}

  private get now(): SurfaceState {
    return this.state.getState().now;
  }

  /** Keeps an open book's marks current, and opens it again when the system has restarted the surface. */
  listen(): () => void {
    const stops = [
      this.host.store.subscribe(({ tables }) => {
        if (getMarks.tables.some((table) => tables.has(table))) this.sendMarks();
      }),
      this.host.surface.on('ready', () => {
        if (this.now.name === 'standby') this.enter({ name: 'idle' });
        if (this.now.name === 'open') this.open();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Readies the surface for the book that is likely to be read next. It does nothing while a book is being read. */
  async standBy(book: Book | null, presentation: Presentation): Promise<void> {
    if ('reading' in this.now) return;
    const { store, surface } = this.host;
    const state = this.enter({ ...this.now });
    await surface.call('prepare', presentation);
    // A PDF would keep its engine and its pictures in memory.
    const url = book?.edition?.format === 'epub' ? await files.url(bookPath(book.edition)) : null;
    const position = book && (await getPosition(store.db, book.id));
    if (this.now !== state) return;
    const idle = this.enter({ name: 'idle' });
    if (!book || !hasFile(book) || !url) return void (await surface.call('close', null));
    const isPlaced = !position || position.editionId === book.edition.id;
    const at = await startOf(store, book, (isPlaced && position) || undefined);
    const opened = await this.show(idle, book, { url, presentation, at });
    if (opened && 'place' in opened && isPlaced) this.enter({ name: 'standby', editionId: book.edition.id });
  }

  /** Begins a sitting, at the book's position or with a look at a passage. It shows once `setFile` has been called. */
  read(book: BookWithFile, look: string | undefined): void {
    const { now } = this;
    if ('reading' in now) now.reading.close();
    const showsBook = now.name === 'standby' && now.editionId === book.edition.id && !look;
    this.url = null;
    this.enter({ name: 'opening', reading: new Reading(this.host, book, look), showsBook });
  }

  /** Null while the file is being fetched, which also happens when it turned out to be damaged. */
  setFile(url: string | null): void {
    if (url === this.url) return;
    this.url = url;
    this.open();
  }

  present(presentation: Presentation): void {
    this.presentation = presentation;
    if (this.now.name === 'open') this.host.surface.call('present', presentation).catch(ignoreFailure);
  }

  /** Opens the book that is being read, or tries that again. */
  open(): void {
    const { now, url, presentation } = this;
    if (!('reading' in now)) return;
    const { reading } = now;
    const state = this.enter({
      name: 'opening',
      reading,
      showsBook: now.name === 'opening' && now.showsBook,
    });
    if (!url || !presentation) return;
    const opening = async () => {
      const opened = await this.show(state, reading.book, { url, presentation, at: await reading.target() });
      if (!opened) return;
      if ('refusal' in opened) return void this.enter({ name: 'failed', reading, cause: opened.refusal });
      reading.opened(opened);
      this.enter({ name: 'open', reading });
      if (this.presentation && this.presentation !== presentation) this.present(this.presentation);
      this.sendMarks();
    };
    opening().catch((error: unknown) => {
      console.error(error);
      if (this.now === state) this.enter({ name: 'failed', reading, cause: 'unreadable' });
    });
  }

  /** Ends the sitting. */
  leave(): void {
    if ('reading' in this.now) this.now.reading.close();
    this.enter({ name: 'idle' });
  }

  private enter(now: SurfaceState): SurfaceState {
    this.state.setState({ now });
    return now;
  }

  /** Null when it was overtaken. */
  private async show(
    state: SurfaceState,
    book: BookWithFile,
    { url, ...opening }: { url: string; presentation: Presentation; at: Target },
  ) {
    const marks = await getMarks(this.host.store.db, book.id);
    if (this.now !== state) return null;
    const source = sourceOf(book, url);
    const opened = await this.host.surface.call('open', { ...source, ...opening, title: book.title, marks });
    return this.now === state ? opened : null;
  }

  private sendMarks(): void {
    const { now } = this;
    if (now.name !== 'open') return;
    getMarks(this.host.store.db, now.reading.book.id)
      .then((marks) => this.now === now && this.host.surface.call('mark', marks))
      // The page stays readable with the marks that it has, and the next change sends them all again.
      .catch(console.warn);
  }
}
