import type { Step } from '@protocol';
import { fitPages, pageArea, type Size } from '../reading/area';
import { Pane, type Layout, type LayoutHost } from './layout';
import type { Page } from './page';

const MAX_WIDTH = 900;
const GAP = 8;
const SETTLE_MS = 100;
/** How much of the window a turn moves on. */
const TURN_SHARE = 0.9;

/** Every page has a slot of the same size, and only those near the window are loaded. */
export class Scrolled implements Layout {
  readonly pans = true;
  private readonly view: Pane;
  private readonly loading = new Map<number, Promise<Page>>();
  private readonly pages = new Map<number, Page>();
  private shape: Size | undefined;
  private range = { first: 1, last: 1 };
  private settling = 0;

  constructor(private readonly host: LayoutHost) {
    this.view = new Pane(host, () => this.arrange(), true);
    this.view.window.addEventListener('scroll', () => {
      clearTimeout(this.settling);
      this.settling = window.setTimeout(() => this.settle().catch(console.error), SETTLE_MS);
    });
  }

  shown(): Page[] {
    return this.loaded().filter(({ number }) => number >= this.range.first && number <= this.range.last);
  }

  loaded(): Page[] {
    return [...this.pages.values()].sort((a, b) => a.number - b.number);
  }

  pane(): Pane {
    return this.view;
  }

  async goTo(page: number): Promise<void> {
    this.shape ??= (await this.host.loadPage(page)).size;
    this.arrange();
    this.view.window.scrollTop = (page - 1) * this.slot().height;
    await this.fill();
    this.view.screen.classList.add('current', 'read');
  }

  async beginTurn(step: Step): ReturnType<Layout['beginTurn']> {
    if (this.view.zoom.atLimit(step)) return null;
    const { window, screen } = this.view;
    window.scrollTop += (step === 'forward' ? 1 : -1) * TURN_SHARE * window.clientHeight;
    await this.fill();
    return { screens: async () => ({ from: screen, to: screen }), commit() {} };
  }

  destroy(): void {
    clearTimeout(this.settling);
    for (const number of this.loading.keys()) this.drop(number);
    this.view.screen.remove();
  }

  private slot(): Size {
    const width = Math.min(MAX_WIDTH, pageArea(this.host.presentation).width) * this.view.zoom.level;
    return {
      width,
      height: Math.round((width * (this.shape?.height ?? 1)) / (this.shape?.width ?? 1)) + GAP,
    };
  }

  private arrange(): Page[] {
    const { width, height } = this.slot();
    this.view.sheet.style.cssText = `margin: auto; width: ${width}px; max-width: ${this.view.zoom.level > 1 ? 'none' : '100%'}; height: ${height * this.host.pageCount}px`;
    for (const page of this.pages.values()) this.place(page);
    return this.loaded();
  }

  private place(page: Page): void {
    const { width, height } = this.slot();
    const [box] = fitPages([page.size], { x: 0, y: (page.number - 1) * height, width, height: height - GAP });
    if (box) page.setBox(box);
    this.host.dress(page);
  }

  private async settle(): Promise<void> {
    const before = this.range;
    await this.fill();
    const moved = this.range.first - before.first || this.range.last - before.last;
    if (moved !== 0) this.host.moved(moved > 0 ? 'forward' : 'backward');
  }

  private async fill(): Promise<void> {
    const { scrollTop, clientHeight } = this.view.window;
    const at = (offset: number) => Math.min(this.host.pageCount, Math.floor(offset / this.slot().height) + 1);
    const [first, last] = [at(scrollTop + GAP), at(scrollTop + clientHeight - GAP)];
    const wanted = (number: number) =>
      number >= Math.max(1, first - 1) && number <= Math.min(this.host.pageCount, last + 2);
    for (const number of this.loading.keys()) if (!wanted(number)) this.drop(number);
    const numbers = Array.from({ length: last - first + 4 }, (_, index) => first - 1 + index).filter(wanted);
    await Promise.all(
      numbers.filter((number) => number >= first && number <= last).map((number) => this.load(number)),
    );
    this.range = { first, last };
    numbers.forEach((number) => this.view.screen.isConnected && this.load(number).catch(console.error));
  }

  private load(number: number): Promise<Page> {
    const loading =
      this.loading.get(number) ??
      this.host.loadPage(number).then(async (page) => {
        this.view.sheet.insertBefore(
          page.element,
          this.loaded().find((other) => other.number > number)?.element ?? null,
        );
        this.pages.set(number, page);
        this.place(page);
        await Promise.all([page.paint(), page.addText().catch(console.error)]);
        this.host.dress(page);
        return page;
      });
    this.loading.set(number, loading);
    return loading;
  }

  private drop(number: number): void {
    this.loading.get(number)?.then(
      (page) => {
        if (this.pages.get(number) === page) this.pages.delete(number);
        page.destroy();
      },
      () => {},
    );
    this.loading.delete(number);
  }
}
