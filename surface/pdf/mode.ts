import type { Marks, Opening, Presentation, Rect, Step } from '@protocol';
import type { BookView, ViewHost } from '../reading/book-view';
import type { Pointer } from '../reading/mark-layer';
import type { PdfBook } from './book';
import type { PageSpan } from './geometry';
import type { OnPage } from './locators';

/** What is on screen. */
export interface Shown {
  /** The main text in view, page by page. */
  spans: [PageSpan, ...PageSpan[]];
  /** Going there shows the same again. */
  start: OnPage;
  pagesBefore: number;
  pagesThrough: number;
  smallText: boolean;
}

export interface ModeContext {
  book: PdfBook;
  host: ViewHost;
  opening: Pick<Opening, 'editionId' | 'title'>;
  /** The reader scrolled. */
  moved(step: Step): void;
  /** The reader tapped a link to a page. */
  followLink(page: number): void;
}

/** One of the two ways to show a PDF: as its pages, or as flowing text. */
export interface Mode extends Pick<
  BookView,
  | 'direction'
  | 'pans'
  | 'zoom'
  | 'zoomAt'
  | 'firstCharacter'
  | 'beginTurn'
  | 'atLimit'
  | 'carriesSelection'
  | 'tap'
  | 'clearSelection'
  | 'focus'
  | 'close'
> {
  shown(): Shown;
  /** A place comes to the top where it can, and words come into view. */
  goTo(at: OnPage): Promise<void>;
  shows(at: OnPage): boolean;
  /** `at` is the reader's place, which stays in view. */
  present(presentation: Presentation, at: OnPage): Promise<void>;
  draw(marks: Marks, pointer: Pointer | null): void;
  selection(): { spans: PageSpan[]; rect: Rect; reachesEnd: boolean } | null;
}
