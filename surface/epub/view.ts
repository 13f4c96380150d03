import type { ContentsEntry, Marks, Opening, Place, Presentation, Sentence, Step, Target } from '@protocol';
import type { BookText, BookView, Selected, Tap, Turn, ViewHost } from '../reading/book-view';
import { boundsOf, drawingsOf, type Pointer } from '../reading/mark-layer';
import { lastLines, sentencesFrom } from '../reading/passages';
import { wholeWords } from '../reading/whole-words';
import type { Zoom } from '../reading/zoom';
import type { Contents } from './contents';
import type { TextPoint } from './flow-source';
import type { Frame } from './frame';
import type { Destination, Layout, LayoutHost } from './layout';
import { destinationOf, findInFrame, isInView, locatorOf, parseTextLocator, textLocator } from './locators';
import { layoutKey } from './page-shape';
import { Paged } from './paged';
import { bookText, describePassage, describePlace, pagesBefore, pointsOf } from './place';
import type { Publication } from './publication';
import type { ScreenPool } from './screens';
import { Scrolled } from './scrolled';
import { actOnTap, enlargeByKey } from './taps';

/** The lines before a place are looked for past this many sections without text. */
const MAX_SECTIONS_BACK = 4;

function isPoint(locator: string): boolean {
  const span = parseTextLocator(locator)?.span;
  return span ? span.start === span.end : /^epubcfi\([^,]*$/.test(locator);
}

export class EpubView implements BookView {
  readonly direction: 'ltr' | 'rtl';
  private layout: Layout;
  private layoutKey: string;
  private presentation: Presentation;
  private marks: Marks;
  private pointer: Pointer | null = null;
  private marked = new WeakSet<Element>();
  private keptLocator: string | undefined;

  constructor(
    private book: Publication,
    private readonly chapters: Contents,
    private readonly pool: ScreenPool,
    private readonly opening: Pick<Opening, 'title' | 'presentation' | 'marks'>,
    private readonly host: ViewHost,
  ) {
    const { direction, language } = book.outline;
    this.direction = direction ?? (/^(ar|he|fa|ur|yi)\b/.test(language ?? '') ? 'rtl' : 'ltr');
    this.presentation = opening.presentation;
    this.marks = opening.marks;
    this.layoutKey = layoutKey(opening.presentation);
    this.layout = this.createLayout();
  }

  get pans(): boolean {
    return this.layout.pans;
  }

  get zoom(): Zoom | undefined {
    return this.layout.zoom;
  }

  get abilities(): BookView['abilities'] {
    return {
      reflows: this.book.outline.spine.some(({ fixed }) => !fixed),
      hasTextView: false,
      adjustsPages: false,
    };
  }

  get text(): BookText {
    return bookText(this.book, this.chapters);
  }

  place(): Place {
    return describePlace(this.book, this.chapters, this.layout, this.locator, this.marks);
  }

  shown(): { from: TextPoint; to: TextPoint } {
    return pointsOf(this.layout.shown());
  }

  contents(): Promise<ContentsEntry[]> {
    return this.chapters.list();
  }

  async beforeText(): Promise<boolean> {
    const start = await this.chapters.textStart();
    const { to } = this.shown();
    if (!start || start.section !== to.section) return (start?.section ?? 0) > to.section;
    return start.offset > 0 && start.offset >= to.offset;
  }

  async linesBefore(): Promise<string> {
    const { from } = this.shown();
    for (let section = from.section; section >= 0 && section > from.section - MAX_SECTIONS_BACK; section--) {
      const { text } = await this.book.text(section);
      const lines = lastLines(text, { start: 0, end: section === from.section ? from.offset : text.length });
      if (lines && this.book.item(section).linear) return lines;
    }
    return '';
  }

  firstCharacter(): Range | null {
    for (const { frame, span } of this.layout.shown()) {
      const index = frame.map.text.slice(span.start, span.end).search(/\S/);
      if (index >= 0) return frame.map.range({ start: span.start + index, end: span.start + index + 1 });
    }
    return null;
  }

  async goTo(target: Target): Promise<void> {
    const locator = 'locator' in target ? target.locator : '';
    await this.go(await destinationOf(this.book, target, this.chapters));
    // A point stays as it was given, so that opening a book never moves its place.
    if (isPoint(locator) && (this.book.generated || !parseTextLocator(locator))) this.keptLocator = locator;
    if ('locator' in target && target.flash) this.flash(locator);
  }

  flash(locator: string): void {
    this.point({ locator, fades: true });
  }

  beginTurn(step: Step): Promise<Turn | null> {
    return this.layout.beginTurn(step);
  }

  atLimit(step: Step): boolean {
    return this.layout.atLimit(step);
  }

  carriesSelection(): boolean {
    return !this.pans && !this.layout.shown()[0].toEnd;
  }

  async present(presentation: Presentation): Promise<void> {
    this.presentation = presentation;
    if (layoutKey(presentation) !== this.layoutKey) await this.layOutAgain();
  }

  mark(marks: Marks): void {
    this.marks = marks;
    this.redraw();
  }

  tap(tap: Tap): boolean {
    const { book, layout, host, presentation } = this;
    return actOnTap(tap, { book, layout, host, presentation, go: (destination) => this.go(destination) });
  }

  selection(): Selected | null {
    for (const { frame, span: shown } of this.layout.shown()) {
      const selection = frame.document.getSelection();
      const selected = selection?.type === 'Range' ? frame.map.spanOf(selection.getRangeAt(0)) : null;
      if (!selected || selected.start >= selected.end) continue;
      const span = wholeWords(frame.map.text, selected);
      const { map, unit, start } = frame;
      const rects = map.rects({
        start: Math.max(span.start, shown.start),
        end: Math.min(span.end, shown.end),
      });
      const locator = locatorOf(this.book, frame, span);
      return {
        passage: describePassage(this.book, this.chapters, {
          section: unit.section,
          base: start,
          text: map.text,
          span,
          locator,
        }),
        rect: frame.onSurface(boundsOf(rects)),
        reachesEnd: map.text.slice(span.end, shown.end).trim().length <= 1,
      };
    }
    return null;
  }

  clearSelection(): void {
    for (const frame of this.layout.frames()) frame.document.getSelection()?.removeAllRanges();
  }

  async sentences(after: string | null): Promise<Sentence[]> {
    const spoken = parseTextLocator(after ?? '');
    const { from } = this.shown();
    let offset = spoken?.span.end ?? from.offset;
    for (
      let section = spoken?.section ?? from.section;
      section < this.book.outline.spine.length;
      section++, offset = 0
    ) {
      const language =
        Object.fromEntries((await this.book.section(section)).rootAttributes).lang ??
        this.book.outline.language;
      const found = sentencesFrom((await this.book.text(section)).text, offset);
      if (found.length > 0)
        return found.map((span) => ({
          locator: textLocator(section, span),
          text: span.text,
          language,
          pagesBefore: pagesBefore(this.book, { section, offset: span.start }),
          chapter: this.chapters.chapterAt({ section, offset: span.start })?.id ?? null,
        }));
    }
    return [];
  }

  async follow(locator: string | null): Promise<boolean> {
    const moves = locator !== null && !isInView(this.book, this.layout, locator);
    if (moves) await this.goTo({ locator });
    this.point(locator ? { locator, fades: false } : null);
    return moves;
  }

  focus(): void {
    this.layout.shown()[0].frame.window.focus();
  }

  close(): void {
    this.clearSelection();
    this.layout.destroy();
  }

  /** The old layout stays on screen until the new one is ready, and for good if that fails. */
  async layOutAgain(book = this.book): Promise<void> {
    this.layout.pause();
    const { locator, layout: before } = this;
    const key = layoutKey(this.presentation);
    const hadFocus = this.host.element.contains(document.activeElement);

    const layout = this.createLayout(book);
    await layout.go(await destinationOf(book, { locator }, this.chapters));
    [this.book, this.layout, this.layoutKey, this.keptLocator] = [book, layout, key, locator];
    before.destroy();
    if (hadFocus) this.focus();
  }

  /** Where the reader is. It changes only when they move, so that no number of new layouts can shift it. */
  private get locator(): string {
    return (this.keptLocator ??= locatorOf(this.book, this.layout.shown()[0].frame, this.layout.firstSpot()));
  }

  private async go(destination: Destination): Promise<void> {
    await this.layout.go(destination);
    this.keptLocator = undefined;
  }

  private createLayout(book = this.book): Layout {
    const host: LayoutHost = {
      book,
      presentation: this.presentation,
      willShow: (frame) => {
        this.drawMarks(book, frame);
        enlargeByKey(frame, (tap) => this.tap(tap));
      },
      moved: (step) => {
        this.keptLocator = undefined;
        if (step) this.host.emit('moved', { place: this.place(), cause: step });
      },
      failed: (error) => this.host.failed(error),
    };
    return this.presentation.appearance.flow === 'scroll'
      ? new Scrolled(host, this.host)
      : new Paged(host, this.pool);
  }

  point(pointer: Pointer | null): void {
    this.pointer = pointer;
    this.redraw();
    if (pointer?.fades) this.pointer = null;
  }

  private redraw(): void {
    this.marked = new WeakSet();
    for (const frame of this.layout.frames()) this.drawMarks(this.book, frame);
  }

  private drawMarks(book: Publication, frame: Frame): void {
    if (this.marked.has(frame.document.body)) return;
    this.marked.add(frame.document.body);
    const { fixed } = book.item(frame.unit.section);
    const rectsOf = (locator: string) => {
      const found = findInFrame(book, frame, locator);
      return found ? frame.map.rects(found.span).map((rect) => frame.inDocument(rect)) : [];
    };
    frame.element.title = frame.document.title = this.opening.title;
    frame.marks.draw(drawingsOf(this.marks, this.pointer, rectsOf), {
      dark: !fixed && this.presentation.appearance.theme === 'night',
      behind: !fixed,
    });
  }
}
