import type { Step } from '@protocol';
import { firstWhere, type Span } from '../reading/text-map';
import type { Frame } from './frame';
import type { Leaf, Spot } from './leaf';

/** How the content of a frame moves on. */
interface Axis {
  alongX: boolean;
  /** -1 where it runs towards the left. */
  sign: number;
  scrolls: boolean;
  /** How much of a scroll stays in view through a turn. */
  overlap: number;
}

const PICTURES = 'img, svg, video, hr, table';

/** The one paginator: columns or a scroll, in every direction, are the same movement along one axis. */
export class FlowLeaf implements Leaf {
  readonly frames: [Frame];
  readonly scrolls: boolean;
  readonly lastPosition: number;
  position = 0;
  private readonly extent: number;
  private readonly offsets = new Map<number, number>();

  constructor(
    private readonly frame: Frame,
    private readonly axis: Axis,
  ) {
    this.frames = [frame];
    this.scrolls = axis.scrolls;
    const root = frame.document.documentElement;
    this.extent = axis.alongX ? root.clientWidth : root.clientHeight;
    const overflow = Math.max(0, (axis.alongX ? root.scrollWidth : root.scrollHeight) - this.extent);
    this.lastPosition = axis.scrolls
      ? overflow
      : Math.max(0, Math.ceil((overflow - 2) / this.extent)) * this.extent;
    // The last screen may be only half full, and the browser scrolls no further than the content goes.
    const end = axis.sign > 0 ? this.lastPosition + this.extent - 1 : -this.lastPosition;
    if (!axis.scrolls) frame.marks.reach(axis.alongX ? end : 0, axis.alongX ? 0 : end);
    this.show(0);
  }

  get screenCount(): number {
    return this.lastPosition / this.extent + 1;
  }

  after(step: Step): number | null {
    const stride = (step === 'forward' ? 1 : -1) * (this.extent - this.axis.overlap);
    const position = this.clamp(this.position + stride);
    return Math.abs(position - this.position) < 2 ? null : position;
  }

  show(position: number): void {
    this.position = position;
    const { alongX, sign } = this.axis;
    this.frame.window.scrollTo(alongX ? sign * position : 0, alongX ? 0 : position);
  }

  settle(): Step | null {
    const moved = this.scrolled() - this.position;
    if (Math.abs(moved) < 2) return null;
    if (this.scrolls) this.position += moved;
    else if (this.frame.document.getSelection()?.type === 'Range') {
      this.show(this.position);
      return null;
    } else {
      // A screen reader or the Tab key brought something into view that lies on another screen.
      this.show(
        this.clamp(
          this.position +
            Math.sign(moved) * Math.max(1, Math.round(Math.abs(moved) / this.extent)) * this.extent,
        ),
      );
    }
    return moved > 0 ? 'forward' : 'backward';
  }

  span(): Span {
    const atEnd = this.after('forward') === null;
    return {
      start: this.offsetFrom(this.position),
      end: atEnd ? this.frame.map.text.length : this.offsetFrom(this.position + this.extent),
    };
  }

  firstSpot(): Spot {
    const { start, end } = this.span();
    const { body } = this.frame.document;
    if (this.frame.map.text.slice(start, end).trim()) return this.drawnFrom(start).offset;
    return (
      (this.position > 0 && [...body.querySelectorAll(PICTURES)].find((picture) => this.shows(picture))) ||
      (this.position > 0 ? start : (body.firstElementChild ?? body))
    );
  }

  positionOf(spot: Spot): number {
    const { from, middle } = this.locate(spot);
    return this.clamp(this.scrolls ? from : Math.floor(middle / this.extent) * this.extent);
  }

  shows(spot: Spot): boolean {
    const middle = Math.min(this.locate(spot).middle, this.lastPosition + this.extent - 1);
    return middle >= this.position && middle < this.position + this.extent;
  }

  screensUntil(position: number): number {
    return Math.max(0, Math.ceil((position - this.position - 2) / (this.extent - this.axis.overlap)));
  }

  private clamp(position: number): number {
    return Math.min(this.lastPosition, Math.max(0, position));
  }

  private scrolled(): number {
    return this.axis.alongX ? Math.abs(this.frame.window.scrollX) : this.frame.window.scrollY;
  }

  private along(rect: DOMRect): { from: number; middle: number } {
    const { alongX, sign } = this.axis;
    const from = this.scrolled() + (!alongX ? rect.top : sign > 0 ? rect.left : this.extent - rect.right);
    return { from, middle: from + Math.min((alongX ? rect.width : rect.height) / 2, this.extent / 4) };
  }

  private locate(spot: Spot): { from: number; middle: number } {
    const box =
      typeof spot === 'number'
        ? undefined
        : [...spot.getClientRects()].find((rect) => rect.width > 0 && rect.height > 0);
    const rect =
      box ?? this.drawnFrom(typeof spot === 'number' ? spot : this.frame.map.offsetOf(spot, 0)).rect;
    return rect ? this.along(rect) : { from: Infinity, middle: Infinity };
  }

  /** The first character from an offset on that takes up room. */
  private drawnFrom(start: number): { offset: number; rect?: DOMRect } {
    const { map } = this.frame;
    for (let offset = start; offset < map.text.length; offset++) {
      if (/[\s\u00ad\u200b-\u200f\u2060\udc00-\udfff]/.test(map.text.charAt(offset))) continue;
      const width = (map.text.codePointAt(offset) ?? 0) > 0xffff ? 2 : 1;
      const rects = [...(map.range({ start: offset, end: offset + width })?.getClientRects() ?? [])];
      // After a hyphenated break a letter has the hyphen's box too, which comes first.
      const rect = rects.findLast((each) => each.width > 0 && each.height > 0);
      if (rect) return { offset, rect };
      if (rects.length === 0) offset = (map.starts[map.indexAt(offset) + 1] ?? map.text.length) - 1;
    }
    return { offset: map.text.length };
  }

  /** The offset of the first text that lies at or past a position. */
  private offsetFrom(position: number): number {
    if (position <= 0) return 0;
    const offset =
      this.offsets.get(position) ??
      firstWhere(0, this.frame.map.text.length, (at) => this.locate(at).middle >= position);
    if (this.scrolls && this.offsets.size > 2) this.offsets.clear();
    this.offsets.set(position, offset);
    return offset;
  }
}
