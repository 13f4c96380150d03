import type { Presentation, Step } from '@protocol';
import { fitPages, pageArea, showsTwoPages } from '../../reading/area';
import type { Layout, LayoutHost } from './layout';
import { selecting, type Page } from './page';
import { Pane } from './pane';

/** The pages nearby are prepared once a turn has been drawn and saved. */
const PREPARE_AFTER_MS = 80;
/** A page's invisible text is laid out once the reader has stayed this long, or reaches for it. */
const TEXT_AFTER_MS = 300;

interface Spread {
  first: number;
  pane: Pane;
  pages: Page[];
}

export class Paged implements Layout {
  private readonly spreads = new Map<number, Promise<Spread>>();
  private readonly ready = new Set<Spread>();
  private readonly perScreen: number;
  private current: Spread | undefined;
  private lastStep: Step = 'forward';
  private timers: number[] = [];

  constructor(private readonly host: LayoutHost) {
    this.perScreen = showsTwoPages(host.presentation) ? 2 : 1;
  }

  get pans(): boolean {
    return this.pane().pans;
  }

  shown(): Page[] {
    return this.current?.pages ?? [];
  }

  loaded(): Page[] {
    return [...this.ready].flatMap((spread) => spread.pages).sort((a, b) => a.number - b.number);
  }

  pane(): Pane {
    return (this.current as Spread).pane;
  }

  async goTo(page: number): Promise<void> {
    const spread = await this.spread(this.firstOf(page));
    spread.pane.zoomTo(this.current?.pane.zoom.level ?? 1);
    if (spread !== this.current) this.arrive(spread);
    this.showText();
  }

  refit(presentation: Presentation): void {
    this.host.presentation = presentation;
    for (const { pane } of this.ready) pane.refit();
  }

  async beginTurn(step: Step): ReturnType<Layout['beginTurn']> {
    const first = this.neighbour(step);
    if (first === null) return null;
    const to = await this.spread(first);
    await to.pane.enter(to.pages, step, this.pane().zoom.level);
    return {
      screens: async () => ({ from: this.pane().screen, to: to.pane.screen }),
      commit: () => {
        this.lastStep = step;
        this.arrive(to);
      },
    };
  }

  showText(): void {
    for (const spread of this.ready)
      if (spread === this.current || !selecting())
        spread.pane.screen.classList.toggle('with-text', spread === this.current);
  }

  destroy(): void {
    this.timers.forEach(clearTimeout);
    for (const first of this.spreads.keys()) this.drop(first);
  }

  /** As in a bound book, the first page stands alone and even pages lie on the left. */
  private firstOf(page: number): number {
    return Math.max(1, page - (page % this.perScreen));
  }

  private numbersFrom(first: number): number[] {
    return [first, first + 1].filter((page) => page <= this.host.pageCount && this.firstOf(page) === first);
  }

  private neighbour(step: Step, first = this.current?.first ?? 1): number | null {
    const page = step === 'forward' ? first + this.numbersFrom(first).length : first - 1;
    return page >= 1 && page <= this.host.pageCount ? this.firstOf(page) : null;
  }

  /** The spreads to have ready, the most needed first. A second one onward lets quick turns get past a slow page. */
  private nearby(): number[] {
    const next = this.neighbour(this.lastStep);
    const back = this.neighbour(this.lastStep === 'forward' ? 'backward' : 'forward');
    return [next, back, next && this.neighbour(this.lastStep, next)].filter((first) => first !== null);
  }

  private arrive(spread: Spread): void {
    const before = this.current?.pane;
    const hadFocus = before?.screen.contains(document.activeElement);
    before?.screen.classList.remove('current');
    if (before) before.screen.ariaHidden = 'true';
    const { pane } = (this.current = spread);
    pane.screen.classList.add('current');
    pane.screen.ariaHidden = null;
    // A selection that is being carried over needs the text at once, and moving the focus would end its drag.
    if (selecting()) pane.screen.classList.add('with-text');
    else if (hadFocus) pane.window.focus({ preventScroll: true });

    this.timers.forEach(clearTimeout);
    this.timers = [
      window.setTimeout(() => void this.prepareNearby(spread), PREPARE_AFTER_MS),
      window.setTimeout(() => this.showText(), TEXT_AFTER_MS),
    ];
  }

  private async prepareNearby(of: Spread): Promise<void> {
    for (const first of this.nearby())
      if (this.current === of && this.spreads.has(of.first)) await this.spread(first);
  }

  /**
   * Freeing a page takes a while, so it is done along with building one, and never in a turn to one that is ready.
   * A distant spread that is still being built is where the reader is going, and stays.
   */
  private makeRoom(): void {
    const kept = [this.current?.first, ...this.nearby()];
    for (const { first } of this.ready) if (!kept.includes(first)) this.drop(first);
  }

  private drop(first: number): void {
    const remove = (spread: Spread) => {
      this.ready.delete(spread);
      spread.pages.forEach((page) => page.destroy());
      spread.pane.screen.remove();
    };
    void this.spreads.get(first)?.then(remove);
    this.spreads.delete(first);
  }

  private spread(first: number): Promise<Spread> {
    const spread = this.spreads.get(first) ?? this.build(first);
    this.spreads.set(first, spread);
    return spread;
  }

  private async build(first: number): Promise<Spread> {
    const { host } = this;
    const pages = await Promise.all(this.numbersFrom(first).map((number) => host.loadPage(number)));
    const arrange = ({ zoom: { level: zoom }, sheet }: Pane) => {
      const { width, height } = pageArea(host.presentation);
      const boxes = fitPages(
        pages.map((page) => page.size),
        { x: 0, y: 0, width: width * zoom, height: height * zoom },
      );
      // Zoomed in, the sheet has no more room around the pages than the window needs.
      const spare = {
        x: Math.min(boxes[0]?.x ?? 0, (width * (zoom - 1)) / 2),
        y: Math.min(boxes[0]?.y ?? 0, (height * (zoom - 1)) / 2),
      };
      sheet.style.cssText = `width: ${width * zoom - 2 * spare.x}px; height: ${height * zoom - 2 * spare.y}px`;
      boxes.forEach((box, index) => pages[index]?.setBox({ ...box, x: box.x - spare.x, y: box.y - spare.y }));
      pages.forEach(host.drawMarks);
      return pages;
    };
    const { presentation } = host;
    const pane = new Pane(host, arrange);
    pane.screen.ariaHidden = 'true';
    pane.screen.onpointerdown = pane.screen.onpointermove = () => this.showText();
    // It joins the document when it is complete, so that the browser lays it out only once.
    pane.screen.remove();
    pane.sheet.append(...pages.map((page) => page.element));
    arrange(pane);
    await Promise.all(pages.flatMap((page) => [page.paint(), page.addText()]));
    pages.forEach(host.drawMarks);
    // A selection runs in the order of the document.
    const [later] = [...this.ready].filter((other) => other.first > first).sort((a, b) => a.first - b.first);
    host.element.insertBefore(pane.screen, later?.pane.screen ?? null);
    if (presentation !== host.presentation) pane.refit();
    this.makeRoom();
    const spread = { first, pane, pages };
    this.ready.add(spread);
    return spread;
  }
}
