import type { Marks, Presentation, Step } from '@protocol';
import type { FlowView, OpenFlow, TextPoint } from '../../epub/flow-source';
import type { Tap, Turn, ViewHost } from '../../reading/book-view';
import type { Pointer } from '../../reading/mark-layer';
import type { Span } from '../../reading/text-map';
import type { PageText } from '../analysis/types';
import { pagesBefore } from '../book';
import { blockAt, pointAt, spanOf, type PageSpan } from '../geometry';
import { parseLocator, type OnPage } from '../locators';
import type { Mode, ModeContext, Shown } from '../mode';
import { paragraphStart } from './cuts';
import { noteId } from './markup';
import { inSection, onPages } from './runs';
import { Sections } from './sections';

const flowLocator = (section: number, { start, end }: Span): string => `text:${section}:${start}:${end}`;
const pointLocator = ({ section, offset }: TextPoint): string =>
  flowLocator(section, { start: offset, end: offset });

/** A PDF as flowing text, through the paginator that EPUBs have. */
export class TextMode implements Mode {
  readonly zoom = undefined;
  private flow!: FlowView;
  private marks: Marks = { highlights: [], bookmarks: [] };

  /** `fallback` stands for the place while there is no text on screen, as in a book of blank pages. */
  private constructor(
    private readonly context: ModeContext,
    private readonly sections: Sections,
    private fallback: PageText,
  ) {}

  static async open(
    context: ModeContext,
    presentation: Presentation,
    at: OnPage,
    openFlow: OpenFlow,
  ): Promise<TextMode> {
    const { book, host, opening } = context;
    const page = await book.texts.of(at.page);
    const { start } = spanOf(page, at);
    const sections = new Sections(
      opening.editionId,
      book,
      await paragraphStart(book, at.page, start),
      page,
      presentation,
    );
    const mode = new TextMode(context, sections, page);
    const emit: ViewHost['emit'] = (name, data) => {
      if (name !== 'moved') return host.emit(name, data);
      const { cause } = data as { cause: string };
      if (cause === 'forward' || cause === 'backward') context.moved(cause);
    };
    const locator = pointLocator(await sections.locate(page, start));
    mode.flow = await openFlow(
      sections,
      { title: opening.title, presentation, marks: mode.marks, at: { locator } },
      { ...host, emit },
    );
    sections.onWritten = () => mode.drawHighlights();
    sections.inUse = (section) => Math.abs(section - mode.flow.shown().from.section) <= 1;

    return mode;
  }

  get direction(): Mode['direction'] {
    return this.flow.direction;
  }

  get pans(): boolean {
    return this.flow.pans;
  }

  shown(): Shown {
    const [first = { page: this.fallback, start: 0, end: 0 }, ...others] = this.spansInView();
    const last = others.at(-1) ?? first;
    const before = pagesBefore(first.page, first.start);
    const reachesPageEnd = !last.page.text.slice(last.end, last.page.mainEnd).match(/[^\s-]/);
    const through = reachesPageEnd ? last.page.number : pagesBefore(last.page, last.end);
    const atEnd = this.flow.shown().to.section === this.sections.sectionCount - 1 && this.flow.place().atEnd;
    return {
      spans: [first, ...others],
      start: { page: first.page.number, point: pointAt(first.page, first.start) },
      pagesBefore: before,
      pagesThrough: atEnd ? this.context.book.count : Math.min(through, this.context.book.count - 0.001),
      smallText: false,
    };
  }

  shows(at: OnPage): boolean {
    const { from, to } = this.flow.shown();
    return this.find(at).some(
      ({ section, span: { start } }) =>
        (section - from.section || start - from.offset) >= 0 &&
        (section - to.section || start - to.offset) < 0,
    );
  }

  async goTo(at: OnPage): Promise<void> {
    const page = await this.context.book.texts.of(at.page);
    const { start, end } = spanOf(page, at);
    await this.flow.goTo({ locator: pointLocator(await this.sections.locate(page, start)) });
    this.fallback = page;
    const label = start < end && blockAt(page, start)?.note;
    if (label) this.openNote(noteId(page.number, label));
  }

  beginTurn(step: Step): Promise<Turn | null> {
    return this.flow.beginTurn(step);
  }

  atLimit(step: Step): boolean {
    return this.flow.atLimit(step);
  }

  carriesSelection(): boolean {
    return this.flow.carriesSelection();
  }

  async present(presentation: Presentation): Promise<void> {
    const recoloured = this.sections.present(presentation);
    await this.flow.present(presentation);
    if (recoloured) await this.flow.reload();
  }

  draw(marks: Marks, pointer: Pointer | null): void {
    this.marks = marks;
    this.drawHighlights();
    const found = parseLocator(pointer?.locator ?? '').flatMap((at) => this.find(at));
    const [first] = found;
    const end = found.findLast(({ section }) => section === first?.section)?.span.end ?? 0;
    this.flow.point(
      pointer && first ? { ...pointer, locator: flowLocator(first.section, { ...first.span, end }) } : null,
    );
  }

  tap(tap: Tap): boolean {
    return this.flow.tap(tap);
  }

  firstCharacter(): Range | null {
    return this.flow.firstCharacter?.() ?? null;
  }

  selection(): ReturnType<Mode['selection']> {
    const selected = this.flow.selection();
    const [section = 0, start = 0, end = 0] = selected?.passage.locator.split(':').slice(1).map(Number) ?? [];
    return selected && { ...selected, spans: onPages(this.sections.runs.get(section) ?? [], { start, end }) };
  }

  clearSelection(): void {
    this.flow.clearSelection();
  }

  focus(): void {
    this.flow.focus();
  }

  close(): void {
    this.sections.onWritten = () => {};
    this.sections.inUse = () => false;
    this.flow.close();
  }

  private spansInView(): PageSpan[] {
    const { from, to } = this.flow.shown();
    const spans: PageSpan[] = [];
    for (let section = from.section; section <= to.section; section++) {
      const span = {
        start: section === from.section ? from.offset : 0,
        end: section === to.section ? to.offset : Infinity,
      };
      spans.push(...onPages(this.sections.runs.get(section) ?? [], span));
    }
    if (spans.length > 0) return spans;
    // A tall picture fills the screen, and its place has scrolled out of view.
    return onPages(
      this.sections.runs
        .get(from.section)
        ?.filter(({ at }) => at < from.offset)
        .slice(-1) ?? [],
      { start: 0, end: Infinity },
    );
  }

  /** Where a locator's part lies in the sections that have been written. */
  private find(at: OnPage): { section: number; span: Span }[] {
    return [...this.sections.runs].flatMap(([section, runs]) => {
      const page = runs.find((run) => run.page.number === at.page)?.page;
      if (!page) return [];
      const { start, end } = spanOf(page, at);
      // A place may be at a bullet or a break, which the text view does not have as text.
      const next = start === end ? page.text.slice(start).search(/[\p{L}\p{N}]/u) : -1;
      const exact = inSection(runs, { page, start, end });
      const spans =
        exact.length > 0 || next < 0
          ? exact
          : inSection(runs, { page, start: start + next, end: start + next });
      return spans.map((span) => ({ section, span }));
    });
  }

  private drawHighlights(): void {
    const highlights = this.marks.highlights.flatMap((highlight) =>
      parseLocator(highlight.locator)
        .flatMap((at) => this.find(at))
        .map(({ section, span }) => ({ ...highlight, locator: flowLocator(section, span) })),
    );
    this.flow.mark({ highlights, bookmarks: [] });
  }

  /** Words in a footnote are shown by opening it, as a tap on its mark does. */
  private openNote(id: string): void {
    const target = this.firstCharacter()?.startContainer.ownerDocument?.getElementById(`to-${id}`);
    if (target) this.flow.tap({ target, x: 0, y: 0, atEdge: false });
  }
}
