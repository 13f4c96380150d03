import { firstWhere, type Span } from '../reading/text-map';
import type { Frame } from './frame';
import { BACKGROUND_PICTURE } from './style/reader-css';

/** A text offset in a frame, or an element that holds no text. */
export type Spot = number | Element;

/** The way in which a book moves on. */
export interface Axis {
  alongX: boolean;
  /** -1 where it runs towards the left. */
  sign: number;
}

const PICTURES = `img, svg, video, audio, math, [${BACKGROUND_PICTURE}]`;
/** A tall thing lies where it begins, give or take this many pixels. */
const MAX_REACH = 60;
const MAX_REMEMBERED = 64;

/** Measures how far along an axis a frame's text and pictures lie, in pixels from its start. */
export class Ruler {
  private readonly offsets = new Map<number, number>();

  constructor(
    private readonly frame: Frame,
    private readonly axis: Axis,
  ) {}

  /** How far the frame's own document is scrolled. */
  get scrolled(): number {
    return this.axis.alongX ? Math.abs(this.frame.window.scrollX) : this.frame.window.scrollY;
  }

  /** Infinite for what lies behind the last thing that is drawn. */
  locate(spot: Spot): { from: number; middle: number } {
    const box = typeof spot === 'number' ? undefined : [...spot.getClientRects()].find(hasArea);
    const rect =
      box ?? this.drawnFrom(typeof spot === 'number' ? spot : this.frame.map.offsetOf(spot, 0)).rect;
    return rect ? this.along(rect) : { from: Infinity, middle: Infinity };
  }

  /** The first offset from one on that begins a line. */
  lineStartFrom(offset: number): number {
    const { from, middle } = this.locate(offset);
    return this.drawnFrom(this.offsetFrom(from)).offset >= offset
      ? offset
      : this.offsetFrom(2 * middle - from);
  }

  /** The text between two positions. */
  span(from: number, to: number): Span {
    const start = this.offsetFrom(from);
    return { start, end: Math.max(start, this.offsetFrom(to)) };
  }

  /** The first thing between two positions. */
  firstSpot(from: number, to: number): Spot {
    const { body } = this.frame.document;
    return (
      this.textBetween(from, to) ??
      (from > 0 ? (this.pictureBetween(from, to) ?? this.offsetFrom(from)) : (body.firstElementChild ?? body))
    );
  }

  /** Whether there is neither text nor a picture between two positions. */
  isBlank(from: number, to: number): boolean {
    return this.textBetween(from, to) === null && !this.pictureBetween(from, to);
  }

  private textBetween(from: number, to: number): number | null {
    const isBetween = (offset: number) => {
      const { middle } = this.locate(offset);
      return middle >= from && middle < to;
    };
    const { offset } = this.drawnFrom(this.offsetFrom(from));
    if (isBetween(offset)) return offset;
    // Beside a float or in a table, text lies in its own order only within each node.
    const { map, document } = this.frame;
    const range = document.createRange();
    for (const [index, node] of map.nodes.entries()) {
      range.selectNodeContents(node);
      if (!/\S/.test(node.data) || !this.anyBetween(range, from, to)) continue;
      const [start = 0, end = map.text.length] = map.starts.slice(index, index + 2);
      const inNode = start + map.text.slice(start, end).trimEnd().length;
      const found = this.drawnFrom(firstWhere(start, inNode, (at) => this.locate(at).middle >= from)).offset;
      if (isBetween(found)) return found;
    }
    return null;
  }

  private pictureBetween(from: number, to: number): Element | undefined {
    return [...this.frame.document.querySelectorAll(PICTURES)].find((each) =>
      this.anyBetween(each, from, to),
    );
  }

  private anyBetween(thing: Element | Range, from: number, to: number): boolean {
    return [...thing.getClientRects()].some((rect) => {
      const place = this.along(rect);
      return rect.width > 1 && rect.height > 1 && place.from < to - 1 && place.to > from + 1;
    });
  }

  private along(rect: DOMRect): { from: number; middle: number; to: number } {
    const { alongX, sign } = this.axis;
    const length = alongX ? rect.width : rect.height;
    const inView = !alongX ? rect.top : sign > 0 ? rect.left : this.frame.window.innerWidth - rect.right;
    const from = this.scrolled + inView;
    return { from, middle: from + Math.min(length / 2, MAX_REACH), to: from + length };
  }

  /** The first character from an offset on that takes up room. */
  private drawnFrom(start: number): { offset: number; rect?: DOMRect } {
    const { map } = this.frame;
    for (let offset = start; offset < map.text.length; offset++) {
      if (/[\s\u00ad\u200b-\u200f\u2060\udc00-\udfff]/.test(map.text.charAt(offset))) continue;
      const width = (map.text.codePointAt(offset) ?? 0) > 0xffff ? 2 : 1;
      const rects = [...(map.range({ start: offset, end: offset + width })?.getClientRects() ?? [])];
      // After a hyphenated break a letter has the hyphen's box too, which comes first.
      const rect = rects.findLast(hasArea);
      if (rect) return { offset, rect };
      if (rects.every(({ width, height }) => width + height === 0))
        offset = (map.starts[map.indexAt(offset) + 1] ?? map.text.length) - 1;
    }
    return { offset: map.text.length };
  }

  /** The offset of the first text that lies at or past a position. */
  private offsetFrom(position: number): number {
    const { length } = this.frame.map.text;
    if (position <= 0 || position === Infinity) return position <= 0 ? 0 : length;
    const offset =
      this.offsets.get(position) ?? firstWhere(0, length, (at) => this.locate(at).middle >= position);
    if (this.offsets.size > MAX_REMEMBERED) this.offsets.clear();
    this.offsets.set(position, offset);
    return offset;
  }
}

const hasArea = ({ width, height }: DOMRect): boolean => width > 0 && height > 0;
