/**
 * Keeps the reader's place with the voice. The page does that by turning. On a locked phone it can't, so the moves are
 * made up from the sentences, and the position, the pages and the time are saved as if it had turned.
 */
import { SurfaceLostError, type AppEnd, type ContentsEntry, type Place, type Sentence } from '@protocol';
import { MAX_LAST_LINES_CHARS } from '@/domain/limits';
import { ignoreFailure, type Reading } from '../reading';

/** About what a phone's screen holds, and so the most that a kill can lose. */
const PAGES_A_MOVE = 0.5;

export class Follower {
  private contents: ContentsEntry[] = [];
  /** What the voice has come to since the page last followed, and the last move that was made up on the way. */
  private unseen: { sentence: Sentence; place: Place | null } | null = null;

  constructor(
    private readonly surface: Pick<AppEnd, 'call' | 'emit'>,
    private readonly reading: Reading,
    private readonly isCutOff: () => boolean,
  ) {}

  /** Asks for what a locked phone can't ask for. Without it, the position only lacks its chapter's title. */
  prepare(): void {
    this.surface.call('contents', null).then((contents) => (this.contents = contents), ignoreFailure);
  }

  follow(sentence: Sentence | null): void {
    if (!sentence || !this.isCutOff()) return this.mark(sentence);
    const { pagesBefore } = sentence;
    const shown = this.unseen?.place ?? this.reading.state.getState().place;
    const moves = shown && pagesBefore !== undefined && pagesBefore >= shown.pagesThrough;
    const place = moves ? this.placeAt(sentence, pagesBefore) : null;
    this.unseen = { sentence, place: place ?? this.unseen?.place ?? null };
    if (place) this.surface.emit('moved', { place, cause: 'forward', spoken: true });
  }

  /** Brings the page to where the voice has come meanwhile. */
  catchUp(): void {
    const { unseen } = this;
    this.unseen = null;
    if (!unseen?.place) return;
    const from = unseen.place.pagesBefore;
    this.surface.call('goTo', { locator: unseen.sentence.locator }).then((place) => {
      const cause = place.pagesBefore < from ? 'backward' : 'forward';
      this.surface.emit('moved', { place, cause, spoken: true });
    }, ignoreFailure);
    // After a `goTo` the page follows no sentence until its mark is cleared.
    this.mark(null);
  }

  /** The voice goes on without the page, which catches up with the next sentence. */
  private mark(sentence: Sentence | null): void {
    this.surface
      .call('follow', sentence?.locator ?? null)
      .catch((error: unknown) => error instanceof SurfaceLostError || ignoreFailure(error));
  }

  private placeAt({ locator, text, chapter: id }: Sentence, pagesBefore: number): Place {
    const page = Math.floor(pagesBefore) + 1;
    const chapter = this.contents.find((entry) => entry.id === id);
    const nextChapterPage = this.contents.find((entry) => (entry.page ?? 0) > page)?.page;
    return {
      locator,
      page,
      lastPage: page,
      pageLabel: this.reading.state.getState().pageLabels?.[page - 1],
      pagesBefore,
      pagesThrough: Math.min(page, pagesBefore + PAGES_A_MOVE),
      quote: { before: '', text, after: '' },
      inNotes: false,
      chapter: chapter ? { id: chapter.id, title: chapter.title } : null,
      chapterEndPage: nextChapterPage ? nextChapterPage - 1 : this.reading.book.totalPages,
      screensLeft: 1,
      lastLines: text.length <= MAX_LAST_LINES_CHARS ? text : '',
      bookmarks: [],
      atEnd: false,
    };
  }
}
