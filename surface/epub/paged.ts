import type { Step } from '@protocol';
import { painted, pause } from '../load';
import { showsTwoPages } from '../reading/area';
import type { Turn } from '../reading/book-view';
import { DURATION_MS } from '../reading/motion';
import type { Zoom } from '../reading/zoom';
import { layOutColumns } from './columns';
import { layOutFixed, pairPages } from './fixed-leaf';
import type { Frame, Unit } from './frame';
import { neighbourOf, type Destination, type Layout, type LayoutHost, type Shown } from './layout';
import { layoutKey } from './page-shape';
import type { Spot } from './ruler';
import type { Screen, ScreenPool } from './screens';

/** Neighbours are laid out once a turn has been saved, which takes about this long, and its animation has ended. */
const SAVING_MS = 60;

interface Stop {
  screen: Screen;
  position: number;
}

/** A book as one screen after another. Blank screens are passed over. */
export class Paged implements Layout {
  /** Set by the first `go`. */
  private screen!: Screen;
  private readonly key: string;
  private readonly groups: number[][];

  private moves = 0;

  constructor(
    private readonly host: LayoutHost,
    private readonly pool: ScreenPool,
  ) {
    this.key = host.book.id + layoutKey(host.presentation);
    this.groups = pairPages(host.book.outline, showsTwoPages(host.presentation));
  }

  get pans(): boolean {
    return (this.zoom?.level ?? 1) > 1;
  }

  get zoom(): Zoom | undefined {
    return this.screen?.leaf.zoom;
  }

  shown(): [Shown, ...Shown[]] {
    const { leaf } = this.screen;
    const toEnd = leaf.after('forward') === null;
    return leaf.frames.map((frame) => ({ frame, span: leaf.span(frame), toEnd })) as [Shown, ...Shown[]];
  }

  frames(): Frame[] {
    return this.screen?.leaf.frames ?? [];
  }

  firstSpot(): Spot {
    return this.screen.leaf.firstSpot();
  }

  shows(_: Frame, spot: Spot): boolean {
    return this.screen.leaf.positionOf(spot) === this.screen.leaf.position;
  }

  async go({ unit, spot, pageEnd }: Destination): Promise<void> {
    const screen = await this.acquire(unit);
    const { leaf } = screen;
    const found = spot?.(leaf.frames.find((frame) => frame.unit.section === unit.section) ?? leaf.frames[0]);
    const start = leaf.entry('forward');
    const onPage =
      pageEnd !== undefined && typeof found === 'number'
        ? leaf.positionWithin?.({ start: found, end: pageEnd - leaf.frames[0].start })
        : null;
    if (start !== null)
      return this.arrive({ screen, position: onPage ?? (found == null ? start : leaf.positionOf(found)) });
    this.arrive(
      (await this.stopBeyond(unit, 'forward')) ??
        (await this.stopBeyond(unit, 'backward')) ?? { screen: await this.acquire(unit), position: 0 },
    );
  }

  async beginTurn(step: Step): Promise<Turn | null> {
    this.settle();
    this.zoom?.reset();
    const from = this.screen;
    const position = from.leaf.after(step);
    const stop =
      position === null ? await this.stopBeyond(this.edge(step), step) : { screen: from, position };
    if (!stop) return null;
    return {
      screens: async () => {
        if (stop.screen === from) stop.screen = await this.twin();
        stop.screen.leaf.frames.forEach(this.host.willShow);
        stop.screen.leaf.show(stop.position);
        return { from: from.element, to: stop.screen.element };
      },
      commit: () => {
        this.arrive(stop);
        this.host.moved();
      },
    };
  }

  atLimit(step: Step): boolean {
    this.settle();
    return this.zoom?.atLimit(step) ?? this.screen.leaf.after(step) === null;
  }

  pause(): void {
    this.moves++;
  }

  destroy(): void {
    this.pause();
    this.zoom?.reset();
    this.pool.hide(this.screen);
  }

  private settle(): void {
    const step = this.screen.leaf.settle();
    if (!step) return;
    this.arrive({ screen: this.screen, position: this.screen.leaf.position });
    this.host.moved(step);
  }

  private edge(step: Step): Unit {
    const { frames } = this.screen.leaf;
    return (frames.at(step === 'forward' ? -1 : 0) ?? frames[0]).unit;
  }

  private async stopBeyond(edge: Unit, step: Step, wanted = () => true): Promise<Stop | null> {
    for (let unit: Unit | null = edge; (unit = await neighbourOf(this.host.book, unit, step)) && wanted();) {
      const screen = await this.acquire(unit);
      if (!wanted()) break;
      const position = screen.leaf.entry(step);
      if (position !== null) return { screen, position };
    }
    return null;
  }

  private arrive({ screen, position }: Stop): void {
    if (screen.leaf.position !== position) screen.leaf.show(position);
    this.zoom?.reset();
    this.screen = screen;
    screen.leaf.frames.forEach(this.host.willShow);
    this.pool.show(screen, () => this.settle());
    this.pause();
    // A neighbour that can't be read fails again, and is reported, when the reader turns to it.
    this.layOutNeighbours().catch(() => {});
  }

  private async layOutNeighbours(): Promise<void> {
    const moves = this.moves;
    const stillHere = () => moves === this.moves;
    await painted();
    const { turn } = this.host.presentation.appearance;
    await pause(turn === 'none' ? SAVING_MS : DURATION_MS[turn]);
    if (!stillHere()) return;
    if (turn !== 'none' && this.screen.leaf.screenCount > 1) await this.twin();
    for (const step of ['forward', 'backward'] as const) {
      const stop = await this.stopBeyond(this.edge(step), step, stillHere);
      if (stop && stillHere()) stop.screen.leaf.show(stop.position);
      await painted();
    }
  }

  /** A second layout of the part in view, since a turn shows two of its screens at once. */
  private async twin(): Promise<Screen> {
    const { unit } = this.screen.leaf.frames[0];
    const first = await this.acquire(unit);
    return first.element === this.screen.element ? this.acquire(unit, 'twin') : first;
  }

  private acquire(unit: Unit, copy = ''): Promise<Screen> {
    const { book, presentation } = this.host;
    const sections = this.groups[unit.section] ?? [];
    return this.pool.acquire(`${this.key} ${sections} ${unit.part} ${copy}`, sections.length, (frames) =>
      book.item(unit.section).fixed
        ? layOutFixed(frames, book, sections, presentation)
        : layOutColumns(frames[0], book, unit, presentation),
    );
  }
}
