import type { Presentation, Step } from '@protocol';
import { pageArea } from '../../reading/area';
import { countUpTo } from '../../reading/text-map';
import type { Layout, LayoutHost } from './layout';
import type { Page } from './page';
import { Pane } from './pane';
import { STEP_SHARE } from './steps';

const MAX_WIDTH = 900;
const GAP = 8;
/** While the reader scrolls, the pages that have come near are loaded this often. */
const LOADING_INTERVAL_MS = 120;

/** All pages in one scroll, of which only those near the window are loaded. The others take the first one's shape. */
export class Scrolled implements Layout {
  readonly pans = true;
  private readonly host: LayoutHost;
  private readonly view: Pane;
  private readonly loading = new Map<number, Promise<Page>>();
  private readonly pages = new Map<number, Page>();
  /** Each page's height for a width of 1. */
  private readonly shapes = new Map<number, number>();
  private usualShape = 0;
  /** Where each page begins on the sheet, and at last where the sheet ends. */
  private tops: number[] = [];
  private inView: Page[] = [];
  private fills = 0;
  private waiting = 0;

  constructor(host: LayoutHost) {
    const moved = async (step: Step) => {
      if (await this.fill()) host.moved(step);
    };
    this.host = { ...host, moved };
    this.view = new Pane(this.host, () => this.arrange(), true);
    this.view.window.addEventListener('scroll', () => {
      this.waiting ||= window.setTimeout(() => {
        this.waiting = 0;
        this.loadNear();
      }, LOADING_INTERVAL_MS);
    });
  }

  shown(): Page[] {
    const [first, last] = this.range();
    const now = this.loaded().filter(({ number, text }) => text && number >= first && number <= last);
    return now.length > 0 ? now : this.inView;
  }

  loaded(): Page[] {
    return [...this.pages.values()].sort((a, b) => a.number - b.number);
  }

  pane(): Pane {
    return this.view;
  }

  async goTo(page: number): Promise<void> {
    if (!this.usualShape) await this.load(page);
    this.view.moveTo({ x: this.view.view.x, y: this.tops[page - 1] ?? 0 });
    await this.fill();
    this.view.screen.classList.add('current', 'with-text');
  }

  /** Loads what has come into view. False if the window has moved on meanwhile. */
  async fill(): Promise<boolean> {
    const fill = ++this.fills;
    // Pages may turn out shorter than was assumed, and so bring more of them into view.
    for (let range = ''; range !== String(this.range()) && fill === this.fills;) {
      range = String(this.range());
      const pages = await Promise.all(this.loadNear());
      if (fill === this.fills) this.inView = pages;
    }
    return fill === this.fills;
  }

  refit(presentation: Presentation): void {
    this.host.presentation = presentation;
    this.view.refit();
  }

  async beginTurn(step: Step): ReturnType<Layout['beginTurn']> {
    const { view } = this;
    await Promise.all(this.loading.values());
    const stepOn = view.zoom.level > 1 ? await view.planStep(this.loaded(), step) : null;
    if (!stepOn && view.zoom.atLimit(step)) return null;
    const { x, y, height } = view.view;
    if (stepOn) stepOn();
    else view.moveTo({ x, y: y + (step === 'forward' ? 1 : -1) * STEP_SHARE * height });
    await this.fill();
    return { still: true, screens: async () => ({ from: view.screen, to: view.screen }), commit() {} };
  }

  destroy(): void {
    this.fills++;
    clearTimeout(this.waiting);
    for (const number of this.loading.keys()) this.drop(number);
    this.view.screen.remove();
  }

  private range(): [first: number, last: number] {
    const { y, height } = this.view.view;
    const at = (offset: number) => Math.max(1, Math.min(this.host.pageCount, countUpTo(this.tops, offset)));
    return [at(y + 2 * GAP * this.view.zoom.level), at(y + height - GAP)];
  }

  /** Gives the pages in view, which are loaded first. */
  private loadNear(): Promise<Page>[] {
    const [first, last] = this.range();
    const between = (from: number, to: number) =>
      Array.from({ length: to - from + 1 }, (_, index) => from + index);
    const near = between(Math.max(1, first - 1), Math.min(this.host.pageCount, last + 2));
    for (const number of this.loading.keys()) if (!near.includes(number)) this.drop(number);
    const inView = between(first, last).map((number) => this.load(number));
    void Promise.all(inView).then(() => {
      if (this.view.screen.isConnected && this.range()[0] === first)
        near.forEach((number) => void this.load(number));
    });
    return inView;
  }

  private arrange(): Page[] {
    const { level } = this.view.zoom;
    const width = Math.min(MAX_WIDTH, pageArea(this.host.presentation).width) * level;
    const heightOf = (number: number) => Math.round(width * (this.shapes.get(number) ?? this.usualShape));
    this.tops = [0];
    for (let number = 1; number <= this.host.pageCount; number++)
      this.tops.push((this.tops.at(-1) ?? 0) + heightOf(number) + Math.round(GAP * level));
    this.view.sheet.style.cssText = `margin: auto; width: ${width}px; max-width: ${level > 1 ? 'none' : '100%'}; height: ${this.tops.at(-1)}px`;
    for (const page of this.pages.values()) {
      page.setBox({ x: 0, y: this.tops[page.number - 1] ?? 0, width, height: heightOf(page.number) });
      this.host.drawMarks(page);
    }
    return this.loaded();
  }

  private add(page: Page): void {
    const { number, size } = page;
    const [first] = this.range();
    const top = this.tops[first - 1] ?? 0;
    this.view.sheet.insertBefore(
      page.element,
      this.loaded().find((other) => other.number > number)?.element ?? null,
    );
    this.pages.set(number, page);
    this.shapes.set(number, size.height / size.width);
    this.usualShape ||= size.height / size.width;
    const { y } = this.view.view;
    this.arrange();
    const grown = (this.tops[first - 1] ?? 0) - top;
    if (grown !== 0) this.view.shift(y, grown);
  }

  private load(number: number): Promise<Page> {
    const loading: Promise<Page> =
      this.loading.get(number) ??
      this.host.loadPage(number).then(async (page) => {
        if (this.loading.get(number) === loading) this.add(page);
        await Promise.all([this.pages.get(number) === page && page.paint(), page.addText()]);
        this.host.drawMarks(page);
        return page;
      });
    this.loading.set(number, loading);
    return loading;
  }

  private drop(number: number): void {
    this.pages.get(number)?.destroy();
    this.pages.delete(number);
    this.loading.delete(number);
  }
}
