import type { Marks, Presentation, Rect, Step } from '@protocol';
import { isOutsideLink, type Point, type Tap, type Turn } from '../../reading/book-view';
import { boundsOf, contains, drawingsOf, type Pointer } from '../../reading/mark-layer';
import type { Zoom } from '../../reading/zoom';
import { middleOf, rectsOf } from '../geometry';
import { parseLocator, type OnPage } from '../locators';
import type { Mode, ModeContext, Shown } from '../mode';
import { pageOf } from '../outline';
import { WHOLE_PAGE } from '../paint';
import { cropper } from './crop';
import type { Layout } from './layout';
import { Page } from './page';
import { Paged } from './paged';
import { Scrolled } from './scrolled';
import { listenToSelecting, pageNear, selectedSpans } from './selection';
import { describeShown } from './shown';

const rectsAt = ({ text }: Page, { rects, span }: OnPage): Rect[] =>
  span && text ? rectsOf(text, span) : (rects ?? []);

/** What calls for a new layout. The room above and below the pages, which each notice changes, does not. */
function keyOf({ appearance, insets }: Presentation): string {
  const { theme, contrast, flow, spread, originalColours, cropMargins } = appearance;
  return JSON.stringify([
    theme,
    contrast,
    flow,
    spread,
    originalColours,
    cropMargins,
    insets.left,
    insets.right,
    innerWidth,
    innerHeight,
  ]);
}

const roomOf = ({ insets }: Presentation): string => `${insets.top} ${insets.bottom}`;

/** A PDF as its pages. */
export class PageMode implements Mode {
  readonly direction = 'ltr';
  private readonly crop: ReturnType<typeof cropper>;
  private readonly listening = new AbortController();
  private layout: Layout;
  private layoutKey = '';
  private room: string;
  private marks: Marks = { highlights: [], bookmarks: [] };
  private pointer: Pointer | null = null;

  private constructor(
    private readonly context: ModeContext,
    presentation: Presentation,
  ) {
    this.crop = cropper(context.book);
    this.room = roomOf(presentation);
    this.layout = this.createLayout(presentation);
    listenToSelecting(() => this.layout, this.listening.signal);
  }

  static async open(context: ModeContext, presentation: Presentation, at: OnPage): Promise<PageMode> {
    const mode = new PageMode(context, presentation);
    await mode.goTo(at);
    return mode;
  }

  get pans(): boolean {
    return this.layout.pans;
  }

  get zoom(): Zoom {
    return this.layout.pane().zoom;
  }

  zoomAt(point: Point): void {
    const page = pageNear(this.layout.shown(), point.x, point.y);
    if (this.zoom.level > 1) this.zoom.by(0, point);
    else if (page) void this.layout.pane().zoomToColumn(page, page.fromSurface(point));
  }

  shown(): Shown {
    return describeShown(this.layout.shown(), this.layout.pane());
  }

  shows(at: OnPage): boolean {
    const page = this.layout.shown().find(({ number }) => number === at.page);
    if (!page || !this.pans) return page !== undefined;
    const [line] = rectsAt(page, at);
    const seen = page.fromSheet(this.layout.pane().view);
    if (line) return contains(seen, middleOf(line));
    return !at.point || (at.point.y > seen.y - 0.01 && at.point.y < seen.y + seen.height);
  }

  goTo(at: OnPage): Promise<void> {
    return this.show(this.layout, at, this.layout.shown().length > 0 ? this.zoom.level : 1);
  }

  async beginTurn(step: Step): Promise<Turn | null> {
    const pane = this.layout.pane();
    const zoomed = this.layout instanceof Paged && pane.zoom.level > 1;
    const commit = zoomed ? await pane.planStep(this.layout.shown(), step) : null;
    if (!commit) return this.layout.beginTurn(step);
    return { still: true, screens: async () => ({ from: pane.screen, to: pane.screen }), commit };
  }

  atLimit(step: Step): boolean {
    return this.zoom.atLimit(step) && (this.zoom.level === 1 || this.layout instanceof Paged);
  }

  carriesSelection(): boolean {
    const shown = this.layout.shown();
    return (
      !this.pans &&
      shown.at(-1)?.number !== this.context.book.count &&
      selectedSpans(this.layout.loaded()).length <= shown.length
    );
  }

  async present(presentation: Presentation, at: OnPage): Promise<void> {
    const before = this.layout;
    const isSameLayout = keyOf(presentation) === this.layoutKey;
    const isSameRoom = roomOf(presentation) === this.room;
    if (isSameLayout && isSameRoom) return;
    // Zooming moves the window but not the place, and what is in view has to stay so.
    const kept = this.zoom.level > 1 ? this.shown().start : at;
    this.room = roomOf(presentation);
    if (isSameLayout) {
      before.refit(presentation);
      await (this.zoom.level > 1 ? this.show(before, kept, this.zoom.level) : before.fill?.());
      return;
    }
    const layout = this.createLayout(presentation);
    await this.show(layout, kept, this.zoom.level);
    this.layout = layout;
    before.destroy();
  }

  draw(marks: Marks, pointer: Pointer | null): void {
    Object.assign(this, { marks, pointer });
    this.layout.loaded().forEach((page) => this.drawMarks(page));
    if (pointer?.fades) this.pointer = null;
  }

  tap({ target, x, y }: Tap): boolean {
    const { book, host, followLink } = this.context;
    const page = this.layout.loaded().find(({ element }) => element.contains(target));
    const link = page?.links.get(target);
    const highlight = page?.marks.highlightAt(
      page.inPixels({ ...page.fromSurface({ x, y }), width: 0, height: 0 }),
    );
    if (link?.url && isOutsideLink(link.url)) host.emit('outsideLinkTapped', { url: link.url });
    else if (link?.dest) void pageOf(book.pdf, link.dest).then((to) => to !== null && followLink(to));
    else if (highlight)
      host.emit('highlightTapped', { id: highlight.id, rect: { x, y, width: 0, height: 0 } });
    else return false;
    return true;
  }

  firstCharacter(): Range | null {
    this.layout.showText?.();
    const span = this.shown().spans.find(({ start, end }) => start < end);
    const page = this.layout.shown().find(({ number }) => number === span?.page.number);
    return span && page ? page.map.range({ start: span.start, end: span.start + 1 }) : null;
  }

  selection(): ReturnType<Mode['selection']> {
    const spans = selectedSpans(this.layout.loaded());
    const last = spans.at(-1);
    if (!last) return null;
    const shown = this.layout.shown();
    const rects = shown.flatMap((page) =>
      spans.flatMap((span) =>
        span.page.number === page.number ? rectsOf(span.page, span).map((rect) => page.onSurface(rect)) : [],
      ),
    );
    const { text, mainEnd, number } = last.page;
    const reachesEnd =
      number === shown.at(-1)?.number && last.start < mainEnd && /^\W*$/.test(text.slice(last.end, mainEnd));
    return { spans, rect: boundsOf(rects), reachesEnd };
  }

  clearSelection(): void {
    getSelection()?.removeAllRanges();
  }

  focus(): void {
    this.layout.pane().window.focus({ preventScroll: true });
  }

  close(): void {
    this.listening.abort();
    this.layout.destroy();
  }

  private async show(layout: Layout, at: OnPage, level: number): Promise<void> {
    await layout.goTo(at.page);
    const pane = layout.pane();
    const page = layout.loaded().find(({ number }) => number === at.page);
    pane.zoomTo(level);
    if (!page || !pane.pans) return;
    const [line] = rectsAt(page, at);
    const corner = at.point ?? (level > 1 ? (await page.columns())[0] : undefined) ?? page.crop;
    await pane.reveal(page, line ?? { ...corner, width: 0, height: 0 }, !line);
    await layout.fill?.();
  }

  private drawMarks(page: Page): void {
    const pixelsOf = (locator: string) =>
      parseLocator(locator)
        .filter((at) => at.page === page.number)
        .flatMap((at) => rectsAt(page, at))
        .map((rect) => page.inPixels(rect));
    page.marks.draw(drawingsOf(this.marks, this.pointer, pixelsOf), { dark: page.dark, behind: false });
  }

  private createLayout(presentation: Presentation): Layout {
    const { appearance } = presentation;
    const { book, host, moved } = this.context;
    this.layoutKey = keyOf(presentation);
    const layout: Layout = new (appearance.flow === 'scroll' ? Scrolled : Paged)({
      element: host.element,
      pageCount: book.count,
      presentation,
      loadPage: async (number) => {
        // Its painting fails too, and then the page says so.
        const proxy = await book.pdf.getPage(number).catch(() => null);
        const crop = proxy && appearance.cropMargins ? await this.crop(number) : WHOLE_PAGE;
        return new Page(book, number, proxy, crop, presentation);
      },
      drawMarks: (page) => this.drawMarks(page),
      moved: (step) => layout === this.layout && moved(step),
    });
    return layout;
  }
}
