import type { Step } from '@protocol';
import { pause } from '../load';
import type { Turn, ViewHost } from '../reading/book-view';
import type { Zoom } from '../reading/zoom';
import type { Frame } from './frame';
import type { Destination, Layout, LayoutHost, Shown } from './layout';
import type { Spot } from './ruler';
import { Strip, type Placed } from './strip';

const STEPS = ['forward', 'backward'] as const;
/** How many screens are laid out past the view on either side. A part that lies twice as far away is dropped. */
const RESERVE_SCREENS = 3;
/** A scroll is reported when it has stopped for this long, and this often while it lasts. */
const SETTLE_MS = 100;
const REPORT_EVERY_MS = 1000;
/** How many lines stay in view through a turn, and how many an arrow key moves. */
const OVERLAP_LINES = 2;

/** A book as one scroll, of which only the parts near the view are laid out. */
export class Scrolled implements Layout {
  readonly pans = true;
  /** Set by the first `go`. */
  private strip!: Strip;
  /** Changes to a strip's pieces run one at a time. */
  private work: Promise<unknown> = Promise.resolve();
  private queued = 0;
  private refilling = false;
  private closed = false;
  private readonly failures = new Set<Step>();
  private reported = { position: 0, time: 0 };
  private settleTimer = 0;

  constructor(
    private readonly host: LayoutHost,
    private readonly stage: ViewHost,
  ) {}

  get zoom(): Zoom | undefined {
    return this.strip?.zoom;
  }

  shown(): [Shown, ...Shown[]] {
    const { position, extent } = this.strip;
    return this.inView().map(({ frame, ruler, start, length }) => {
      const toEnd = start + length <= position + extent + 2;
      const span = ruler?.span(position - start, toEnd ? Infinity : position + extent - start);
      return { frame, toEnd, span: span ?? { start: 0, end: frame.map.text.length } };
    }) as [Shown, ...Shown[]];
  }

  frames(): Frame[] {
    return this.strip?.pieces.map(({ frame }) => frame) ?? [];
  }

  firstSpot(): Spot {
    const { position, extent } = this.strip;
    const [{ frame, ruler, start }] = this.inView();
    return ruler?.firstSpot(position - start, position + extent - start) ?? frame.document.body;
  }

  shows(frame: Frame, spot: Spot): boolean {
    const piece = this.inView().find((each) => each.frame === frame);
    if (!piece?.ruler) return piece !== undefined;
    const at = piece.start + Math.min(piece.ruler.locate(spot).middle, piece.length) - this.strip.position;
    return at >= 0 && at <= this.strip.extent;
  }

  go({ unit, spot, pageEnd }: Destination): Promise<void> {
    return this.enqueue(async () => {
      const before = this.strip as Strip | undefined;
      const loaded = before?.pieces.find(
        ({ frame }) => frame.unit.section === unit.section && frame.unit.part === unit.part,
      );
      const strip = before && loaded ? before : this.createStrip();
      try {
        const { frame, ruler, start, length } = loaded ?? (await strip.begin(unit));
        let found = spot?.(frame);
        if (ruler && pageEnd !== undefined && typeof found === 'number') {
          const line = ruler.lineStartFrom(found);
          if (frame.start + line < pageEnd) found = line;
        }
        const position = start + (ruler && found != null ? Math.min(ruler.locate(found).from, length) : 0);
        await this.cover(strip, position);
        this.jump(strip, position);
      } catch (error) {
        if (strip !== before) strip.destroy();
        throw error;
      }
      if (strip === before) return;
      const hadFocus = before?.screen.contains(document.activeElement);
      strip.screen.classList.add('current');
      before?.destroy();
      if (hadFocus) this.inView()[0].frame.window.focus();
    });
  }

  async beginTurn(step: Step): Promise<Turn | null> {
    this.settle();
    const { strip } = this;
    const stride = Math.max(strip.extent - this.lines(OVERLAP_LINES), strip.extent / 2);
    const position = strip.position + (step === 'forward' ? stride : -stride);
    const isLacking = () => strip.reserve(step, position) < 0 && !strip.complete[step];
    while (isLacking()) await this.enqueue(async () => isLacking() && strip.extend(step));
    if (this.atLimit(step)) return null;
    return {
      screens: async () => ({ from: strip.screen, to: strip.screen }),
      commit: () => {
        this.jump(strip, position);
        this.host.moved();
      },
    };
  }

  atLimit(step: Step): boolean {
    return (this.strip.complete[step] || this.failures.has(step)) && this.strip.reserve(step) < 2;
  }

  pause(): void {
    this.settle();
  }

  destroy(): void {
    this.closed = true;
    clearTimeout(this.settleTimer);
    this.strip?.destroy();
  }

  private lines(count: number): number {
    const { size, lineHeight } = this.host.presentation.appearance;
    return count * size * lineHeight;
  }

  /** A sliver of a piece at the top is not where the reader is. */
  private inView(): [Placed, ...Placed[]] {
    const { pieces, position, extent } = this.strip;
    const first = pieces.findIndex(({ start, length }) => start + length > position + this.lines(0.5));
    const rest = pieces.slice(first);
    return rest.filter(({ start }, index) => index === 0 || start < position + extent) as [
      Placed,
      ...Placed[],
    ];
  }

  private createStrip(): Strip {
    // Arrow keys and most wheels know only up and down.
    const listenTo = (target: Document | HTMLElement) => {
      const scrollSideways = (event: Event, distance: number) => {
        if (!strip.axis.alongX || distance === 0) return;
        event.preventDefault();
        strip.position += distance;
      };
      const onWheel = (event: WheelEvent) =>
        scrollSideways(
          event,
          Math.abs(event.deltaY) > Math.abs(event.deltaX) && !event.ctrlKey ? event.deltaY : 0,
        );
      const onKey = (event: KeyboardEvent) =>
        scrollSideways(
          event,
          event.shiftKey ? 0 : this.lines(OVERLAP_LINES) * ({ ArrowDown: 1, ArrowUp: -1 }[event.key] ?? 0),
        );
      target.addEventListener('wheel', onWheel as EventListener, { passive: false });
      target.addEventListener('keydown', onKey as EventListener);
    };
    const strip = new Strip(this.host, this.stage, (frame) => listenTo(frame.document));
    listenTo(strip.scroller);
    strip.scroller.addEventListener('scroll', () => strip === this.strip && this.onScroll(), {
      passive: true,
    });
    return strip;
  }

  /** Lays out what is needed to fill the view at a position. */
  private async cover(strip: Strip, position: number): Promise<void> {
    this.failures.clear();
    const extend = (step: Step) => strip.extend(step).catch(() => this.failures.add(step));
    const canGrow = (step: Step) => !strip.complete[step] && !this.failures.has(step);
    // A neighbour that can't be read fails again, and is reported, when the reader scrolls on to it.
    while (strip.reserve('forward', position) < 2 && canGrow('forward')) await extend('forward');
    const shortfall = Math.min(0, strip.reserve('forward', position));
    while (strip.reserve('backward', position + shortfall) < 0 && canGrow('backward'))
      await extend('backward');
  }

  private jump(strip: Strip, position: number): void {
    this.strip = strip;
    strip.position = position;
    this.reported = { position: strip.position, time: performance.now() };
    this.refill(SETTLE_MS);
  }

  private onScroll(): void {
    const idle = this.settleTimer === 0;
    clearTimeout(this.settleTimer);
    if (idle) this.reported.time = performance.now();
    else if (performance.now() - this.reported.time > REPORT_EVERY_MS) this.settle();
    this.settleTimer = window.setTimeout(() => {
      this.settleTimer = 0;
      this.strip.closeRoom();
      this.settle();
    }, SETTLE_MS);
    this.refill(0);
  }

  private settle(): void {
    const moved = this.strip.position - this.reported.position;
    if (Math.abs(moved) < 2) return;
    this.reported = { position: this.strip.position, time: performance.now() };
    this.host.moved(moved > 0 ? 'forward' : 'backward');
  }

  /** Keeps the reserve on both sides, one part at a time. */
  private refill(delay: number): void {
    if (this.refilling) return;
    this.refilling = true;
    const run = async () => {
      await pause(delay);
      while (!this.closed && (await this.enqueue(() => this.changeOnePiece()))) await pause();
    };
    run()
      .catch((error: unknown) => this.closed || this.host.failed(error))
      .finally(() => (this.refilling = false));
  }

  private async changeOnePiece(): Promise<boolean> {
    const { strip } = this;
    const wanted = RESERVE_SCREENS * strip.extent;
    for (const step of STEPS) {
      const edge = strip.pieces.at(step === 'forward' ? -1 : 0);
      const isFar =
        edge && strip.pieces.length > 1 && strip.reserve(step) - edge.length - edge.gap > 2 * wanted;
      if (isFar && edge.frame.document.getSelection()?.type !== 'Range') strip.drop(step);
    }
    const [step] = STEPS.filter((each) => !strip.complete[each] && !this.failures.has(each))
      .filter((each) => strip.reserve(each) < wanted)
      .sort((a, b) => strip.reserve(a) - strip.reserve(b));
    if (!step || this.closed) return false;
    const hasTime = () => this.queued === 1 && strip.reserve(step) > strip.extent / 2;
    await strip.extend(step, hasTime).catch((error: unknown) => {
      this.failures.add(step);
      throw error;
    });
    return true;
  }

  private enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    this.queued++;
    const result = this.work.then(work).finally(() => this.queued--);
    // Whoever asked for the work hears of its failure.
    this.work = result.catch(() => {});
    return result;
  }
}
