import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type {
  ContentsEntry,
  Marks,
  Opening,
  Passage,
  Place,
  Presentation,
  Sentence,
  Step,
  Target,
} from '@protocol';
import {
  isOutsideLink,
  type BookText,
  type BookView,
  type Selected,
  type Tap,
  type Turn,
  type ViewHost,
} from '../reading/book-view';
import { chapterOn, type ChapterStart } from '../reading/chapters';
import { boundsOf, drawingsOf, type Pointer } from '../reading/mark-layer';
import { excerpt, firstWords, lastLines, sentencesFrom } from '../reading/passages';
import type { Span } from '../reading/text-map';
import type { Zoom } from '../reading/zoom';
import { bookText, chapterStarts, describePassage, unhyphenated } from './book-text';
import { cropper } from './crop';
import type { Layout } from './layout';
import { pageLocator, parseLocator, rectsLocator, spanLocator } from './locators';
import { pageOf } from './outline';
import { Page } from './page';
import { Paged } from './paged';
import { WHOLE_PAGE } from './paint';
import { Scrolled } from './scrolled';
import { pageTexts } from './text';

export class PdfView implements BookView {
  readonly direction = 'ltr';
  readonly text: BookText;
  private readonly starts: ChapterStart[];
  private readonly textOf: ReturnType<typeof pageTexts>;
  private readonly crop: ReturnType<typeof cropper>;
  private layout: Layout;
  private layoutKey = '';
  private marks: Marks;
  private pointer: Pointer | null = null;
  /** The page that the reader went to, which a spread must not turn into its neighbour. */
  private page = 1;

  constructor(
    private readonly pdf: PDFDocumentProxy,
    private readonly outline: ContentsEntry[],
    opening: Opening,
    private readonly host: ViewHost,
  ) {
    this.starts = chapterStarts(outline);
    this.textOf = pageTexts(pdf);
    this.text = bookText(pdf.numPages, this.starts, this.textOf);
    this.crop = cropper(pdf);
    this.marks = opening.marks;
    this.layout = this.createLayout(opening.presentation);
  }

  get pans(): boolean {
    return this.layout.pans;
  }

  place(): Place {
    const shown = this.layout.shown();
    const [page, lastPage] = [shown[0]?.number ?? this.page, shown.at(-1)?.number ?? this.page];
    const { chapter, next } = chapterOn(this.starts, page, lastPage + 1);
    const chapterEndPage = (next?.position ?? this.pdf.numPages + 1) - 1;
    const firstText = unhyphenated(shown[0]?.map.text ?? '');
    // A page's last line is mostly its number.
    const text = unhyphenated(shown.at(-1)?.map.text ?? '').replace(/\n\s*\d+\s*$/, '');
    return {
      locator: pageLocator(this.page),
      page,
      lastPage,
      pagesBefore: page - 1,
      pagesThrough: lastPage,
      quote: excerpt(firstText, firstWords(firstText, 0)),
      inNotes: false,
      chapter,
      chapterEndPage,
      screensLeft: Math.ceil((chapterEndPage - lastPage) / (lastPage - page + 1)),
      lastLines: lastLines(`${text} …`, { start: 0, end: text.length }),
      bookmarks: this.marks.bookmarks
        .filter(({ locator }) => parseLocator(locator).some((at) => at.page >= page && at.page <= lastPage))
        .map(({ id }) => id),
      atEnd: lastPage === this.pdf.numPages,
    };
  }

  async contents(): Promise<ContentsEntry[]> {
    return this.outline;
  }

  async goTo(target: Target): Promise<void> {
    const page =
      'page' in target
        ? target.page
        : 'chapter' in target
          ? this.outline[target.chapter]?.page
          : parseLocator(target.locator)[0]?.page;
    this.page = Math.min(this.pdf.numPages, Math.max(1, page ?? 1));
    await this.layout.goTo(this.page);
    if ('locator' in target && target.flash) this.point({ locator: target.locator, fades: true });
  }

  async beginTurn(step: Step): Promise<Turn | null> {
    const turn = await this.layout.beginTurn(step);
    return turn && { screens: turn.screens, commit: () => (turn.commit(), this.arrive()) };
  }

  atLimit(step: Step): boolean {
    const { zoom } = this.layout.pane();
    return zoom.atLimit(step) && (zoom.level === 1 || this.layout instanceof Paged);
  }

  carriesSelection(): boolean {
    return (
      !this.pans && this.page < this.pdf.numPages && this.selectedSpans().length <= this.layout.shown().length
    );
  }

  async present(presentation: Presentation): Promise<void> {
    if (keyOf(presentation) === this.layoutKey) return;
    const before = this.layout;
    const layout = this.createLayout(presentation);
    await layout.goTo(this.page);
    this.layout = layout;
    before.destroy();
  }

  mark(marks: Marks): void {
    this.marks = marks;
    this.point(this.pointer);
  }

  tap({ target, x, y }: Tap): boolean {
    const page = this.layout.loaded().find(({ element }) => element.contains(target));
    const link = page?.links.get(target);
    const highlight = page?.marks.highlightAt({ x: x - page.origin.x, y: y - page.origin.y });
    if (link?.url && isOutsideLink(link.url)) this.host.emit('outsideLinkTapped', { url: link.url });
    else if (link?.dest)
      void pageOf(this.pdf, link.dest).then((to) =>
        to === null ? undefined : this.host.jump(() => this.goTo({ page: to })),
      );
    else if (highlight)
      this.host.emit('highlightTapped', { id: highlight.id, rect: { x, y, width: 0, height: 0 } });
    else return false;
    return true;
  }

  get zoom(): Zoom {
    return this.layout.pane().zoom;
  }

  selection(): Selected | null {
    const spans = this.selectedSpans();
    const [first, last] = [spans[0], spans.at(-1)];
    if (!first || !last) return null;
    const pieces = spans.map(({ page, span }) => this.passage(page.number, page.map.text, span));
    const shown = this.layout.shown();
    return {
      passage: {
        ...this.passage(first.page.number, first.page.map.text, first.span),
        text: pieces.map(({ text }) => text).join(' '),
        after: pieces.at(-1)?.after ?? '',
        locator: rectsLocator(
          spans.map(({ page, span }) => ({ page: page.number, rects: page.sharesOf(span) })),
        ),
      },
      rect: boundsOf(spans.flatMap(({ page, span }) => (shown.includes(page) ? page.map.rects(span) : []))),
      reachesEnd: last.page === shown.at(-1) && /^\W*\d*\s*$/.test(last.page.map.text.slice(last.span.end)),
    };
  }

  clearSelection(): void {
    getSelection()?.removeAllRanges();
  }

  async sentences(after: string | null): Promise<Sentence[]> {
    const [spoken] = parseLocator(after ?? '');
    let offset = spoken?.span?.end ?? 0;
    for (let page = spoken?.page ?? this.page; page <= this.pdf.numPages; page++, offset = 0) {
      const found = sentencesFrom(unhyphenated((await this.textOf(page)).text), offset);
      if (found.length > 0)
        return found.map((span) => ({ locator: spanLocator(page, span), text: span.text, language: null }));
    }
    return [];
  }

  async follow(locator: string | null): Promise<boolean> {
    const [at] = parseLocator(locator ?? '');
    const moves = at !== undefined && !this.layout.shown().some((page) => page.number === at.page);
    if (moves) await this.goTo({ page: at.page });
    this.point(locator ? { locator, fades: false } : null);
    return moves;
  }

  focus(): void {
    this.layout.pane().window.focus({ preventScroll: true });
  }

  close(): void {
    this.layout.destroy();
    void this.pdf.loadingTask.destroy();
  }

  private arrive(): void {
    this.page = this.layout.shown()[0]?.number ?? this.page;
  }

  private passage(page: number, text: string, span: Span): Passage {
    return describePassage(this.starts, page, text, span);
  }

  private selectedSpans(): { page: Page; span: Span }[] {
    const selection = getSelection();
    if (selection?.type !== 'Range') return [];
    const range = selection.getRangeAt(0);
    return this.layout
      .loaded()
      .map((page) => ({ page, span: page.map.spanOf(range) }))
      .filter(({ span }) => span.start < span.end);
  }

  private point(pointer: Pointer | null): void {
    this.pointer = pointer;
    this.layout.loaded().forEach((page) => this.dress(page));
    if (pointer?.fades) this.pointer = null;
  }

  private dress(page: Page): void {
    const rectsOf = (locator: string) =>
      parseLocator(locator)
        .filter((at) => at.page === page.number)
        .flatMap(({ rects, span }) => (span ? page.sharesOf(span) : rects))
        .map((rect) => page.inPixels(rect));
    page.marks.draw(drawingsOf(this.marks, this.pointer, rectsOf), { dark: page.dark, behind: false });
  }

  private createLayout(presentation: Presentation): Layout {
    const { appearance } = presentation;
    this.layoutKey = keyOf(presentation);
    return new (appearance.flow === 'scroll' ? Scrolled : Paged)({
      element: this.host.element,
      pageCount: this.pdf.numPages,
      presentation,
      loadPage: async (number) => {
        const page = await this.pdf.getPage(number);
        return new Page(page, appearance.cropMargins ? await this.crop(page) : WHOLE_PAGE, appearance);
      },
      dress: (page) => this.dress(page),
      moved: (cause) => {
        this.arrive();
        this.host.emit('moved', { place: this.place(), cause });
      },
    });
  }
}

/** All that a layout depends on. */
function keyOf({
  appearance: { theme, contrast, flow, spread, originalColours, cropMargins },
  insets,
}: Presentation): string {
  return JSON.stringify([
    theme,
    contrast,
    flow,
    spread,
    originalColours,
    cropMargins,
    insets,
    innerWidth,
    innerHeight,
  ]);
}
