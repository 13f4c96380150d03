import type { Rect, Step } from '@protocol';
import { createScreen, pageArea } from '../../reading/area';
import type { Point } from '../../reading/book-view';
import { contains } from '../../reading/mark-layer';
import { Zoom } from '../../reading/zoom';
import { middleOf } from '../geometry';
import type { LayoutHost } from './layout';
import { create, type Page } from './page';
import { entryOf, nextStop, PADDING, stripInView, stripsOf, type Stop } from './steps';

const REPAINT_DELAY_MS = 150;
const SETTLE_MS = 100;
/** Where a column already fills the window, a double tap still zooms this far. */
const MIN_COLUMN_ZOOM = 1.15;
const PLAIN_ZOOM = 2;
/** Words that are brought into view stand this far down the window. */
const REVEAL_SHARE = 1 / 3;

/** A screen with a sheet of pages that can be zoomed, and then moved about. */
export class Pane {
  readonly screen: HTMLElement;
  readonly window = create('pdf-window');
  readonly sheet = create('pdf-sheet');
  readonly zoom = new Zoom(this.window, () => this.resize());
  /** Where the window was when the app last heard of it. */
  private reported: Point = { x: 0, y: 0 };
  /** The column that the last step led to, until the reader moves the window themselves. */
  private column: Rect | undefined;
  private repainting = 0;
  private settling = 0;

  /** `arrange` sizes the sheet and places the pages for the present zoom, and gives those pages. */
  constructor(
    private readonly host: LayoutHost,
    private readonly arrange: (pane: Pane) => Page[],
    private readonly alwaysPans = false,
  ) {
    this.screen = createScreen(host.element);
    this.screen.classList.add('pdf');
    this.placeWindow();
    this.window.tabIndex = -1;
    this.window.classList.toggle('pans', alwaysPans);
    this.window.append(this.sheet);
    this.screen.append(this.window);
    this.window.addEventListener('scroll', () => {
      clearTimeout(this.settling);
      this.settling = window.setTimeout(() => {
        const moved = this.view.y - this.reported.y || this.view.x - this.reported.x;
        if (Math.abs(moved) < 2 || !this.screen.matches('.current') || !this.screen.isConnected) return;
        this.reported = this.view;
        this.column = undefined;
        host.moved(moved > 0 ? 'forward' : 'backward');
      }, SETTLE_MS);
    });
  }

  get pans(): boolean {
    return this.alwaysPans || this.zoom.level > 1;
  }

  /** The part of the sheet that the window shows. */
  get view(): Rect {
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = this.window;
    return { x: scrollLeft - this.sheet.offsetLeft, y: scrollTop, width: clientWidth, height: clientHeight };
  }

  /** Takes up the room that the pages have now. */
  refit(): void {
    this.placeWindow();
    this.resize();
  }

  /** Moves the window, which does not count as the reader's scrolling. */
  moveTo({ x, y }: Point): void {
    this.window.scrollTo(x + this.sheet.offsetLeft, y);
    this.reported = this.view;
    this.column = undefined;
  }

  /** Keeps the same in view when the sheet above the window has grown. */
  shift(from: number, down: number): void {
    this.window.scrollTop = from + down;
    this.reported = { ...this.reported, y: this.reported.y + down };
    this.column &&= { ...this.column, y: this.column.y + down };
  }

  zoomTo(level: number): void {
    if (level !== this.zoom.level) this.zoom.by(level / this.zoom.level, { x: 0, y: 0 });
  }

  /** Zooms so that the column under a point of a page fills the window. */
  async zoomToColumn(page: Page, point: Point): Promise<void> {
    const columns = await page.columns();
    const distance = (column: Rect) =>
      contains(column, point) ? 0 : Math.hypot(...Object.values(offsetOf(column, point)));
    const [column] = [...columns].sort((a, b) => distance(a) - distance(b));
    if (!column) return;
    const spot = { ...point, width: 0, height: 0 };
    const fromTop = page.onSheet(spot).y - this.view.y;
    const fitting = (this.view.width - 2 * PADDING) / page.onSheet(column).width;
    this.zoomTo(fitting > MIN_COLUMN_ZOOM ? fitting : PLAIN_ZOOM);
    const middle = middleOf(page.onSheet(fitting > MIN_COLUMN_ZOOM ? column : spot));
    this.moveTo({ x: middle.x - this.view.width / 2, y: page.onSheet(spot).y - fromTop });
  }

  /** Readies a screen that is about to be turned to, at its first column or at the foot of its last. */
  async enter(pages: Page[], step: Step, level: number): Promise<void> {
    this.zoomTo(level);
    if (level === 1) return;
    const strips = await this.strips(pages);
    this.stopAt(entryOf(strips, step === 'forward' ? 0 : strips.length - 1, this.view, step), strips);
  }

  /** The next step of a zoomed window through some pages, to be taken later. Null when they have no more. */
  async planStep(pages: Page[], step: Step): Promise<(() => void) | null> {
    const strips = await this.strips(pages);
    const stop = nextStop(strips, this.currentStrip(strips), this.view, step);
    return stop && (() => this.stopAt(stop, strips));
  }

  /** The column that is being read, as far as the window shows it. */
  readingArea(pages: Page[]): Rect {
    const { view } = this;
    const strips = stripsOf(
      pages.flatMap((page) => page.knownColumns.map((column) => page.onSheet(column))),
      view,
    );
    const strip = this.zoom.level > 1 ? strips[this.currentStrip(strips)] : undefined;
    if (!strip) return view;
    const [x, y] = [Math.max(view.x, strip.x - PADDING), Math.max(view.y, strip.y - PADDING)];
    const right = Math.min(view.x + view.width, strip.x + strip.width + PADDING);
    const bottom = Math.min(view.y + view.height, strip.y + strip.height + PADDING);
    return right > x && bottom > y ? { x, y, width: right - x, height: bottom - y } : view;
  }

  /** Brings a part of a page into view, along with its column. With `toTop` it comes to the window's top. */
  async reveal(page: Page, part: Rect, toTop: boolean): Promise<void> {
    const { view } = this;
    const rect = page.onSheet(part);
    const strips = this.zoom.level > 1 ? await this.strips([page]) : [];
    const strip = strips.find(
      (each) =>
        rect.x >= each.x - PADDING &&
        rect.x + rect.width <= each.x + each.width + 1 &&
        rect.y < each.y + each.height,
    );
    const x = strip ? middleOf(strip).x - view.width / 2 : rect.x - (toTop ? 0 : PADDING);
    this.moveTo({ x, y: rect.y - (toTop ? 0 : REVEAL_SHARE * view.height) });
  }

  private async strips(pages: Page[]): Promise<Rect[]> {
    const columns = await Promise.all(pages.map((page) => page.columns()));
    return stripsOf(
      pages.flatMap((page, index) => columns[index]?.map((column) => page.onSheet(column)) ?? []),
      this.view,
    );
  }

  private currentStrip(strips: Rect[]): number {
    const { column } = this;
    const known = column
      ? strips.findIndex(({ x, y }) => Math.abs(x - column.x) + Math.abs(y - column.y) < 2)
      : -1;
    return known >= 0 ? known : stripInView(strips, this.view);
  }

  private stopAt(stop: Stop | null, strips: Rect[]): void {
    if (!stop) return;
    this.moveTo(stop);
    this.column = strips[stop.strip];
  }

  private placeWindow(): void {
    const { x, y, width, height } = pageArea(this.host.presentation);
    this.window.style.cssText = `left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px`;
  }

  private resize(): void {
    const pages = this.arrange(this);
    this.window.classList.toggle('pans', this.pans);
    // Zooming scrolls the window straight afterwards, and is no reading.
    queueMicrotask(() => (this.reported = this.view));
    clearTimeout(this.repainting);
    this.repainting = window.setTimeout(
      () => pages.forEach((page) => page.element.isConnected && void page.paint()),
      REPAINT_DELAY_MS,
    );
  }
}

const offsetOf = ({ x, y, width, height }: Rect, point: Point): Point => ({
  x: Math.max(x - point.x, point.x - x - width, 0),
  y: Math.max(y - point.y, point.y - y - height, 0),
});
