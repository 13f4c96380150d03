import type { Presentation, Step } from '@protocol';
import { showsTwoPages } from '../reading/area';
import type { Turn } from '../reading/book-view';
import { layOutFixed, pairPages } from './fixed-leaf';
import { layOutFlow } from './flow-layout';
import type { Unit } from './frame';
import { locatorOf, type Destination } from './locators';
import { isLastPart } from './place';
import type { Publication } from './publication';
import type { Screen, ScreenPool } from './screens';

/** Neighbours are laid out once the reader has rested this long. */
const REST_MS = 120;

/** Which screen of a book is in view, and the way to the ones around it. */
export class Pager {
  /** Set by the first `go`. */
  screen!: Screen;
  private place: string | undefined;
  private layoutKey = '';
  private groups: number[][] = [];
  private resting = 0;
  private moves = 0;

  /** `dress` readies a screen for being seen. */
  constructor(
    private readonly book: Publication,
    private readonly pool: ScreenPool,
    private presentation: Presentation,
    private readonly dress: (screen: Screen) => void,
  ) {
    this.present(presentation);
  }

  /** Where the reader is. It changes only when they move, so that no number of new layouts can shift it. */
  get locator(): string {
    const { leaf } = this.screen;
    return (this.place ??= locatorOf(this.book, leaf.frames[0], leaf.firstSpot()));
  }

  /** True when the screens have to be laid out anew. */
  present(presentation: Presentation): boolean {
    const before = this.layoutKey;
    this.presentation = presentation;
    this.layoutKey = JSON.stringify([
      this.book.id,
      { ...presentation.appearance, turn: null },
      presentation.insets,
      innerWidth,
      innerHeight,
    ]);
    this.groups = pairPages(this.book.outline, showsTwoPages(presentation));
    return this.layoutKey !== before;
  }

  /** Without a locator to keep, the first words of the new screen become the place. */
  async go(destination: Destination, locator?: string): Promise<void> {
    const screen = await this.acquire(destination.unit);
    const { frames } = screen.leaf;
    this.arrive(
      screen,
      destination.position(
        screen.leaf,
        frames.find(({ unit }) => unit.section === destination.unit.section) ?? frames[0],
      ),
      locator,
    );
  }

  async beginTurn(step: Step): Promise<Turn | null> {
    const from = this.screen;
    const position = from.leaf.after(step);
    const unit = position === null ? await this.neighbour(step) : null;
    if (position === null && !unit) return null;
    let to = unit ? await this.acquire(unit) : from;
    const goal = () => position ?? (step === 'forward' ? 0 : to.leaf.lastPosition);
    return {
      screens: async () => {
        if (to === from) to = await this.twin();
        this.dress(to);
        to.leaf.show(goal());
        return { from: from.element, to: to.element };
      },
      commit: () => this.arrive(to, goal()),
    };
  }

  async neighbour(step: Step, of?: Unit): Promise<Unit | null> {
    const { frames } = this.screen.leaf;
    const { section, part } = of ?? (step === 'forward' ? (frames.at(-1) ?? frames[0]) : frames[0]).unit;
    if (step === 'backward') {
      if (part > 0) return { section, part: part - 1 };
      return section > 0
        ? { section: section - 1, part: (await this.book.section(section - 1)).parts.length - 1 }
        : null;
    }
    await this.book.section(section);
    if (!isLastPart(this.book, { section, part })) return { section, part: part + 1 };
    return section + 1 < this.book.outline.spine.length ? { section: section + 1, part: 0 } : null;
  }

  arrive(screen: Screen, position: number, locator?: string): void {
    const { leaf } = screen;
    if (leaf.position !== position) leaf.show(position);
    this.screen?.leaf.zoom?.reset();
    this.screen = screen;
    this.place = locator;
    this.dress(screen);
    this.pool.show(screen);
    this.rest();
    this.resting = window.setTimeout(() => this.layOutNeighbours().catch(console.error), REST_MS);
  }

  /** Stops the work on neighbours. */
  rest(): void {
    clearTimeout(this.resting);
    this.moves++;
  }

  private async layOutNeighbours(): Promise<void> {
    const moves = this.moves;
    if (
      this.presentation.appearance.turn !== 'none' &&
      !this.screen.leaf.scrolls &&
      this.screen.leaf.lastPosition > 0
    )
      await this.twin();
    for (const step of ['forward', 'backward'] as const) {
      const unit = await this.neighbour(step);
      if (!unit || moves !== this.moves) continue;
      const { leaf } = await this.acquire(unit);
      if (moves !== this.moves) return;
      // This works out what the screen holds, so that the turn to it has only to show it.
      leaf.show(step === 'forward' ? 0 : leaf.lastPosition);
      leaf.span();
    }
  }

  /** A second layout of the part in view, since a turn shows two of its screens at once. */
  private async twin(): Promise<Screen> {
    const { unit } = this.screen.leaf.frames[0];
    const first = await this.acquire(unit);
    return first.element === this.screen.element ? this.acquire(unit, 'twin') : first;
  }

  private acquire(unit: Unit, copy = ''): Promise<Screen> {
    const { book, presentation } = this;
    const sections = this.groups[unit.section] ?? [];
    return this.pool.acquire(
      `${this.layoutKey} ${sections} ${unit.part} ${copy}`,
      sections.length,
      (frames) =>
        book.item(unit.section).fixed
          ? layOutFixed(frames, book, sections, presentation)
          : layOutFlow(frames[0], book, unit, presentation),
    );
  }
}
