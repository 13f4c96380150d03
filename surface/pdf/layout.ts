import type { Presentation, Step } from '@protocol';
import { createScreen, pageArea } from '../reading/area';
import type { Turn } from '../reading/book-view';
import { Zoom } from '../reading/zoom';
import { create, type Page } from './page';

const REPAINT_DELAY_MS = 150;

export interface LayoutHost {
  element: HTMLElement;
  pageCount: number;
  presentation: Presentation;
  loadPage(number: number): Promise<Page>;
  /** A page is ready for its marks, or has changed size. */
  dress(page: Page): void;
  /** The reader scrolled to other pages. */
  moved(step: Step): void;
}

/** How a PDF's pages are put on the surface: screen by screen, or in one scroll. */
export interface Layout {
  readonly pans: boolean;
  /** In order. */
  shown(): Page[];
  loaded(): Page[];
  goTo(page: number): Promise<void>;
  beginTurn(step: Step): Promise<Turn | null>;
  pane(): Pane;
  destroy(): void;
}

/** A screen with a sheet of pages that can be zoomed, and then moved about. */
export class Pane {
  readonly screen: HTMLElement;
  readonly window = create('pdf-window');
  readonly sheet = create('pdf-sheet');
  readonly zoom = new Zoom(this.window, () => this.resize());
  private repainting = 0;

  /** `arrange` sizes the sheet and places the pages for the present zoom, and gives those pages. */
  constructor(
    host: LayoutHost,
    private readonly arrange: (pane: Pane) => Page[],
    private readonly alwaysPans = false,
  ) {
    const { x, y, width, height } = pageArea(host.presentation);
    this.screen = createScreen(host.element);
    this.screen.classList.add('pdf');
    this.window.style.cssText = `left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px`;
    this.window.tabIndex = -1;
    this.window.classList.toggle('pans', alwaysPans);
    this.window.append(this.sheet);
    this.screen.append(this.window);
  }

  get pans(): boolean {
    return this.alwaysPans || this.zoom.level > 1;
  }

  private resize(): void {
    const pages = this.arrange(this);
    this.window.classList.toggle('pans', this.pans);
    clearTimeout(this.repainting);
    this.repainting = window.setTimeout(
      () => pages.forEach((page) => page.element.isConnected && void page.paint()),
      REPAINT_DELAY_MS,
    );
  }
}
