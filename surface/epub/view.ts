import type { ContentsEntry, Marks, Opening, Place, Presentation, Sentence, Step, Target } from '@protocol';
import {
  isOutsideLink,
  type BookText,
  type BookView,
  type Selected,
  type Tap,
  type Turn,
  type ViewHost,
} from '../reading/book-view';
import { boundsOf, drawingsOf, type Pointer } from '../reading/mark-layer';
import { sentencesFrom } from '../reading/passages';
import type { Zoom } from '../reading/zoom';
import type { Contents } from './contents';
import type { Frame } from './frame';
import {
  destinationOf,
  findInFrame,
  isInView,
  linkDestination,
  locatorOf,
  parseTextLocator,
  textLocator,
} from './locators';
import { leadsToNote, readNote } from './notes';
import { Pager } from './pager';
import { resolveLink } from './paths';
import { bookText, describePassage, describePlace } from './place';
import type { Publication } from './publication';
import { LINK } from './sanitise';
import type { Screen, ScreenPool } from './screens';

const SCROLL_SETTLE_MS = 100;
const MIN_PICTURE_SIZE = 64;

export class EpubView implements BookView {
  readonly direction: 'ltr' | 'rtl';
  private readonly pager: Pager;
  private presentation: Presentation;
  private marks: Marks;
  private pointer: Pointer | null = null;
  private dressed = new WeakSet<Screen>();
  private scrolling = 0;

  constructor(
    private readonly book: Publication,
    private readonly chapters: Contents,
    private readonly pool: ScreenPool,
    private readonly opening: Pick<Opening, 'title' | 'presentation' | 'marks'>,
    private readonly host: ViewHost,
  ) {
    const { direction, language } = book.outline;
    this.direction = direction ?? (/^(ar|he|fa|ur|yi)\b/.test(language ?? '') ? 'rtl' : 'ltr');
    this.presentation = opening.presentation;
    this.marks = opening.marks;
    this.pager = new Pager(book, pool, opening.presentation, (screen) => this.dress(screen));
    pool.onScroll = (frame) => {
      if (!this.pager.screen?.leaf.frames.includes(frame)) return;
      clearTimeout(this.scrolling);
      if (this.pans) this.scrolling = window.setTimeout(() => this.settle(), SCROLL_SETTLE_MS);
      else this.settle();
    };
  }

  get pans(): boolean {
    return this.leaf.scrolls || (this.zoom?.level ?? 1) > 1;
  }

  get zoom(): Zoom | undefined {
    return this.pager.screen?.leaf.zoom;
  }

  place(): Place {
    return describePlace(this.book, this.chapters, this.leaf, this.pager.locator, this.marks);
  }

  contents(): Promise<ContentsEntry[]> {
    return this.chapters.list();
  }

  async goTo(target: Target): Promise<void> {
    const flashed = 'locator' in target && target.flash ? target.locator : null;
    // A point stays as it was given, so that opening a book never moves its place.
    const kept = 'locator' in target && /^epubcfi\([^,]*$/.test(target.locator) ? target.locator : undefined;
    await this.pager.go(await destinationOf(this.book, target, this.chapters.entries), kept);
    if (flashed) this.point({ locator: flashed, fades: true });
  }

  async beginTurn(step: Step): Promise<Turn | null> {
    this.settle();
    this.zoom?.reset();
    return this.pager.beginTurn(step);
  }

  atLimit(step: Step): boolean {
    this.settle();
    return this.zoom?.atLimit(step) ?? this.leaf.after(step) === null;
  }

  carriesSelection(): boolean {
    return !this.pans && this.leaf.after('forward') !== null;
  }

  async present(presentation: Presentation): Promise<void> {
    this.presentation = presentation;
    if (this.pager.present(presentation)) await this.goTo({ locator: this.pager.locator });
  }

  mark(marks: Marks): void {
    this.marks = marks;
    this.redraw();
  }

  tap({ target, atEdge, ...point }: Tap): boolean {
    const frame = this.leaf.frames.find((each) => each.document === target.ownerDocument);
    if (!frame) return false;
    const link = target.closest(`[${LINK}]`);
    const highlight = frame.marks.highlightAt(frame.fromSurface(point));
    const picture = target.closest('img');
    // On a cover or a plate, the middle has to stay the way to the toolbar.
    const inMiddle =
      Math.abs(point.y / innerHeight - 0.5) < 0.15 && typeof this.leaf.firstSpot() !== 'number';
    if (link) this.followLink(frame, link).catch(console.error);
    else if (highlight)
      this.host.emit('highlightTapped', { id: highlight.id, rect: { ...point, width: 0, height: 0 } });
    else if (picture && !atEdge && !inMiddle && picture.width >= MIN_PICTURE_SIZE)
      this.host.enlargePicture(picture.src, picture.alt);
    else return target.closest('audio, video, summary') !== null;
    return true;
  }

  selection(): Selected | null {
    for (const frame of this.leaf.frames) {
      const selection = frame.document.getSelection();
      const span = selection?.type === 'Range' ? frame.map.spanOf(selection.getRangeAt(0)) : null;
      if (!span || span.start >= span.end) continue;
      const { map, unit, start } = frame;
      const shown = this.leaf.frames.length > 1 ? span : this.leaf.span();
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
    for (const frame of this.leaf.frames) frame.document.getSelection()?.removeAllRanges();
  }

  get text(): BookText {
    return bookText(this.book, this.chapters);
  }

  async sentences(after: string | null): Promise<Sentence[]> {
    const [frame] = this.leaf.frames;
    const spoken = parseTextLocator(after ?? '');
    let offset = spoken?.span.end ?? frame.start + this.leaf.span().start;
    for (
      let section = spoken?.section ?? frame.unit.section;
      section < this.book.outline.spine.length;
      section++, offset = 0
    ) {
      const language =
        Object.fromEntries((await this.book.section(section)).rootAttributes).lang ??
        this.book.outline.language;
      const found = sentencesFrom((await this.book.text(section)).text, offset);
      if (found.length > 0)
        return found.map((span) => ({ locator: textLocator(section, span), text: span.text, language }));
    }
    return [];
  }

  async follow(locator: string | null): Promise<boolean> {
    const moves = locator !== null && !isInView(this.book, this.leaf, locator);
    if (moves) await this.goTo({ locator });
    this.point(locator ? { locator, fades: false } : null);
    return moves;
  }

  focus(): void {
    this.leaf.frames[0].window.focus();
  }

  /** Stops the work that it does while idle. */
  rest(): void {
    clearTimeout(this.scrolling);
    this.pager.rest();
  }

  close(): void {
    this.rest();
    this.zoom?.reset();
    if (this.pager.screen) this.clearSelection();
    this.pool.onScroll = () => {};
    this.pool.show(null);
  }

  private get leaf(): Screen['leaf'] {
    return this.pager.screen.leaf;
  }

  private settle(): void {
    const step = this.leaf.settle();
    if (!step) return;
    this.pager.arrive(this.pager.screen, this.leaf.position);
    this.host.emit('moved', { place: this.place(), cause: step });
  }

  private point(pointer: Pointer | null): void {
    this.pointer = pointer;
    this.redraw();
    if (pointer?.fades) this.pointer = null;
  }

  private redraw(): void {
    this.dressed = new WeakSet();
    this.dress(this.pager.screen);
  }

  private dress(screen: Screen): void {
    if (this.dressed.has(screen)) return;
    this.dressed.add(screen);
    for (const frame of screen.leaf.frames) {
      const { fixed } = this.book.item(frame.unit.section);
      const rectsOf = (locator: string) => {
        const found = findInFrame(this.book, frame, locator);
        return found ? frame.map.rects(found.span).map((rect) => frame.inDocument(rect)) : [];
      };
      frame.element.title = frame.document.title = this.opening.title;
      frame.marks.draw(drawingsOf(this.marks, this.pointer, rectsOf), {
        dark: !fixed && this.presentation.appearance.theme === 'night',
        behind: !fixed,
      });
    }
  }

  private async followLink(frame: Frame, element: Element): Promise<void> {
    const href = element.getAttribute(LINK) ?? '';
    if (isOutsideLink(href)) return this.host.emit('outsideLinkTapped', { url: href });
    const link = resolveLink(href, this.book.item(frame.unit.section).path);
    const section = href.startsWith('#') ? frame.unit.section : this.book.sectionOf(link);
    if (!link || section === undefined) return;
    const note =
      link.fragment && leadsToNote(element) ? await readNote(this.book, section, link.fragment) : null;
    if (note) return this.host.emit('noteOpened', note);
    await this.host.jump(async () => this.pager.go(await linkDestination(this.book, section, link.fragment)));
  }
}
