import type { Presentation, Step } from '@protocol';
import { showsTwoPages } from '../reading/area';
import type { Span } from '../reading/text-map';
import type { Frame, Unit } from './frame';
import type { Leaf } from './leaf';
import { pageShape } from './page-shape';
import type { Publication } from './publication';
import { Ruler, type Axis, type Spot } from './ruler';
import { STARTS_OPPOSITE } from './style/reader-css';
import { typeset } from './typeset';

export async function layOutColumns(
  frame: Frame,
  book: Publication,
  unit: Unit,
  presentation: Presentation,
): Promise<Leaf> {
  const { vertical, rightToLeft } = await typeset(frame, book, unit, presentation, {
    shape: (upright) => pageShape(presentation, upright),
  });
  const opposite = book.item(unit.section).side === (rightToLeft ? 'left' : 'right');
  frame.document.documentElement.toggleAttribute(
    STARTS_OPPOSITE,
    opposite && unit.part === 0 && showsTwoPages(presentation) && !vertical,
  );
  // Columns follow each other along the line.
  return new Columns(frame, { alongX: !vertical, sign: !vertical && rightToLeft ? -1 : 1 });
}

/** A part in CSS columns. In every direction, a turn is the same movement along one axis. */
class Columns implements Leaf {
  readonly frames: [Frame];
  readonly screenCount: number;
  position = 0;
  private readonly extent: number;
  private readonly lastPosition: number;
  private readonly ruler: Ruler;
  private readonly blanks = new Map<number, boolean>();

  constructor(
    private readonly frame: Frame,
    private readonly axis: Axis,
  ) {
    this.frames = [frame];
    this.ruler = new Ruler(frame, axis);
    const root = frame.document.documentElement;
    this.extent = axis.alongX ? root.clientWidth : root.clientHeight;
    const length = axis.alongX ? root.scrollWidth : root.scrollHeight;
    this.screenCount = Math.max(1, Math.ceil((length - 2) / this.extent));
    this.lastPosition = (this.screenCount - 1) * this.extent;
    // The last screen may be only half full, and the browser scrolls no further than the content goes.
    const end = axis.sign > 0 ? this.lastPosition + this.extent - 1 : -this.lastPosition;
    frame.marks.reach(axis.alongX ? end : 0, axis.alongX ? 0 : end);
    this.show(0);
  }

  entry(step: Step): number | null {
    return this.filledFrom(step === 'forward' ? 0 : this.lastPosition, step);
  }

  after(step: Step): number | null {
    return this.filledFrom(this.position + (step === 'forward' ? this.extent : -this.extent), step);
  }

  show(position: number): void {
    this.position = position;
    const { alongX, sign } = this.axis;
    this.frame.window.scrollTo(alongX ? sign * position : 0, alongX ? 0 : position);
  }

  settle(): Step | null {
    const moved = this.ruler.scrolled - this.position;
    if (Math.abs(moved) < 2) return null;
    const selecting = this.frame.document.getSelection()?.type === 'Range';
    // Otherwise a screen reader or the Tab key brought something into view that lies on another screen.
    const screens = selecting ? 0 : Math.sign(moved) * Math.max(1, Math.round(Math.abs(moved) / this.extent));
    this.show(this.clamp(this.position + screens * this.extent));
    return selecting ? null : moved > 0 ? 'forward' : 'backward';
  }

  span(): Span {
    return this.ruler.span(this.position, this.endOf(this.position));
  }

  firstSpot(): Spot {
    return this.ruler.firstSpot(this.position, this.endOf(this.position));
  }

  positionOf(spot: Spot): number {
    const position = this.clamp(Math.floor(this.ruler.locate(spot).middle / this.extent) * this.extent);
    return this.filledFrom(position, 'forward') ?? this.filledFrom(position, 'backward') ?? 0;
  }

  positionWithin({ start, end }: Span): number | null {
    const holder = this.positionOf(start);
    const begins = (position: number | null) => {
      const spot = position === null ? null : this.ruler.firstSpot(position, this.endOf(position));
      return typeof spot === 'number' && spot >= start && spot < end;
    };
    return [holder, this.filledFrom(holder + this.extent, 'forward')].find(begins) ?? null;
  }

  private endOf(position: number): number {
    return position < this.lastPosition ? position + this.extent : Infinity;
  }

  private filledFrom(start: number, step: Step): number | null {
    const stride = step === 'forward' ? this.extent : -this.extent;
    for (let position = start; position >= 0 && position <= this.lastPosition; position += stride) {
      const blank = this.blanks.get(position) ?? this.ruler.isBlank(position, this.endOf(position));
      this.blanks.set(position, blank);
      if (!blank) return position;
    }
    return null;
  }

  private clamp(position: number): number {
    return Math.min(this.lastPosition, Math.max(0, position));
  }
}
