import type { ContentsEntry, Marks, Opening, Place, Presentation, Sentence, Step, Target } from '@protocol';
import type { OpenFlow } from '../epub/flow-source';
import type { BookView, Point, Selected, Tap, Turn, ViewHost } from '../reading/book-view';
import type { Pointer } from '../reading/mark-layer';
import { wholeWords } from '../reading/whole-words';
import type { Zoom } from '../reading/zoom';
import type { PdfBook } from './book';
import { spanOf } from './geometry';
import { locatorOf, parseLocator, type OnPage } from './locators';
import type { Mode, ModeContext } from './mode';
import { PageMode } from './page-view/page-mode';
import { describePlace } from './place';
import { lastLinesOf, sentencesAt } from './prose';
import { TextMode } from './text-view/text-mode';

/** How many letters are marked for a moment, to show where the reader was in the other view. */
const CUE_LETTERS = 40;

/** A PDF, as pages or as flowing text. The place, the marks and the text are the same in both. */
export class PdfView implements BookView {
  private readonly context: ModeContext;
  private mode!: Mode;
  private marks: Marks;
  private pointer: Pointer | null = null;
  /** Where the reader is. It changes only when they move, so that no new layout or change of view can shift it. */
  private at: OnPage;

  private constructor(
    readonly text: PdfBook,
    opening: Opening,
    host: ViewHost,
    private readonly openFlow: OpenFlow,
  ) {
    this.marks = opening.marks;
    this.at = this.resolve(opening.at);
    this.context = {
      book: text,
      host,
      opening,
      moved: (cause) => {
        this.at = this.mode.shown().start;
        host.emit('moved', { place: this.place(), cause });
      },
      followLink: (page) => void host.jump(() => this.goTo({ page })),
    };
  }

  static async open(book: PdfBook, opening: Opening, host: ViewHost, openFlow: OpenFlow): Promise<PdfView> {
    const view = new PdfView(book, opening, host, openFlow);
    await view.openMode(opening.presentation);
    view.arrive(opening.at);
    return view;
  }

  get pageLabels(): string[] | null {
    return this.text.labels;
  }

  get abilities(): BookView['abilities'] {
    const reflows = this.mode instanceof TextMode;
    return { reflows, hasTextView: true, adjustsPages: !reflows };
  }

  get direction(): BookView['direction'] {
    return this.mode.direction;
  }

  get pans(): boolean {
    return this.mode.pans;
  }

  get zoom(): Zoom | undefined {
    return this.mode.zoom;
  }

  zoomAt(point: Point): void {
    this.mode.zoomAt?.(point);
  }

  place(): Place {
    const isInView = ({ locator }: { locator: string }) =>
      parseLocator(locator).some((at) => this.mode.shows(at));
    return {
      ...describePlace(this.text, this.mode.shown(), this.mode instanceof TextMode ? this.at.page : null),
      locator: locatorOf(this.at),
      bookmarks: this.marks.bookmarks.filter(isInView).map(({ id }) => id),
    };
  }

  async linesBefore(): Promise<string> {
    const [{ page, start }] = this.mode.shown().spans;
    const lines = lastLinesOf([{ page, start: 0, end: start }]);
    if (lines || page.number === 1) return lines;
    const before = await this.text.texts.of(page.number - 1);
    return lastLinesOf([{ page: before, start: 0, end: before.mainEnd }]);
  }

  firstCharacter(): Range | null {
    return this.mode.firstCharacter?.() ?? null;
  }

  flash(locator: string): void {
    this.point({ locator, fades: true });
  }

  async contents(): Promise<ContentsEntry[]> {
    return this.text.outline;
  }

  async goTo(target: Target): Promise<void> {
    const at = this.resolve(target);
    await this.mode.goTo(at);
    this.at = at;
    this.arrive(target);
  }

  async beginTurn(step: Step): Promise<Turn | null> {
    const turn = await this.mode.beginTurn(step);
    const commit = () => {
      turn?.commit();
      this.at = this.mode.shown().start;
    };
    return turn && { ...turn, commit };
  }

  atLimit(step: Step): boolean {
    return this.mode.atLimit(step);
  }

  carriesSelection(): boolean {
    return this.mode.carriesSelection();
  }

  async present(presentation: Presentation): Promise<void> {
    const before = this.mode;
    if (presentation.appearance.textView === before instanceof TextMode)
      return before.present(presentation, this.at);
    before.clearSelection();
    await this.openMode(presentation);
    before.close();
    const page = await this.text.texts.of(this.at.page);
    const { start } = spanOf(page, this.at);
    const end = page.text.indexOf(' ', start + CUE_LETTERS);
    const isPlain = this.at.page === 1 && start === 0;
    if (!isPlain) this.flash(locatorOf({ page: page.number, span: { start, end: Math.max(start, end) } }));
  }

  mark(marks: Marks): void {
    this.marks = marks;
    this.point(this.pointer);
  }

  tap(tap: Tap): boolean {
    return this.mode.tap(tap);
  }

  selection(): Selected | null {
    const selected = this.mode.selection();
    const [first, ...others] =
      selected?.spans.map((span) => ({ ...span, ...wholeWords(span.page.text, span) })) ?? [];
    if (!selected || !first) return null;
    return {
      passage: this.text.passageOf([first, ...others]),
      rect: selected.rect,
      reachesEnd: selected.reachesEnd,
    };
  }

  clearSelection(): void {
    this.mode.clearSelection();
  }

  sentences(after: string | null): Promise<Sentence[]> {
    const spoken = parseLocator(after ?? '').at(-1);
    const [{ page, start }] = this.mode.shown().spans;
    return sentencesAt(this.text, spoken?.page ?? page.number, spoken ? (spoken.span?.end ?? 0) : start);
  }

  async follow(locator: string | null): Promise<boolean> {
    const [at] = parseLocator(locator ?? '');
    const moves = at !== undefined && !this.mode.shows(at);
    if (moves) {
      await this.mode.goTo(at);
      this.at = this.mode.shown().start;
    }
    this.point(locator ? { locator, fades: false } : null);
    return moves;
  }

  focus(): void {
    this.mode.focus();
  }

  close(): void {
    this.mode.close();
    this.text.close();
  }

  private async openMode(presentation: Presentation): Promise<void> {
    this.mode = presentation.appearance.textView
      ? await TextMode.open(this.context, presentation, this.at, this.openFlow)
      : await PageMode.open(this.context, presentation, this.at);
    this.point(this.pointer);
  }

  /** A target that leads nowhere leads to the nearest page that there is. */
  private resolve(target: Target): OnPage {
    const at =
      'locator' in target
        ? parseLocator(target.locator)[0]
        : { page: 'page' in target ? target.page : (this.text.outline[target.chapter]?.page ?? 1) };
    return { ...at, page: Math.min(this.text.count, Math.max(1, at?.page ?? 1)) };
  }

  private arrive(target: Target): void {
    // The place is the top of the screen that shows the words, or on a whole page the words themselves.
    if (this.at.rects ?? this.at.span) {
      const { start } = this.mode.shown();
      this.at =
        start.page === this.at.page && start.point
          ? start
          : { page: this.at.page, point: this.at.rects?.[0] };
    }
    if ('locator' in target && target.flash) this.flash(target.locator);
  }

  private point(pointer: Pointer | null): void {
    this.pointer = pointer?.fades ? null : pointer;
    this.mode.draw(this.marks, pointer);
  }
}
