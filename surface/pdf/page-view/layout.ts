import type { Presentation, Step } from '@protocol';
import type { Turn } from '../../reading/book-view';
import type { Page } from './page';
import type { Pane } from './pane';

export interface LayoutHost {
  element: HTMLElement;
  pageCount: number;
  presentation: Presentation;
  /** It never fails: a page that can't be read says so itself. */
  loadPage(number: number): Promise<Page>;
  /** A page is ready for its marks, or has changed size. */
  drawMarks(page: Page): void;
  /** The reader scrolled. */
  moved(step: Step): void;
}

/** How a PDF's pages are put on the surface: screen by screen, or in one scroll. */
export interface Layout {
  readonly pans: boolean;
  /** In order, and with their text. */
  shown(): Page[];
  loaded(): Page[];
  goTo(page: number): Promise<void>;
  /** Waits for what the window has been moved to. */
  fill?(): Promise<unknown>;
  /** Takes up more or less of the surface's height, with the pages that it has. */
  refit(presentation: Presentation): void;
  beginTurn(step: Step): Promise<Turn | null>;
  /** Lays out the text of the pages in view now, where that otherwise waits for the reader to stay. */
  showText?(): void;
  pane(): Pane;
  destroy(): void;
}
