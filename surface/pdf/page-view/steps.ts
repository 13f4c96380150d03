/** The way of a zoomed window through a page: down each column, and then to the next. Lengths are in pixels. */
import type { Rect, Step } from '@protocol';
import type { Point } from '../../reading/book-view';

/** The window's corner, and the strip that it is on. */
export interface Stop extends Point {
  strip: number;
}

/** How much of the window a step moves on. */
export const STEP_SHARE = 0.9;
export const PADDING = 8;
/** A column may be this much wider than the window, and still be read in one strip. */
const MAX_OVERFLOW = 1.03;

/** A column that is wider than the window is gone through in several strips, so that nothing is skipped. */
export function stripsOf(columns: Rect[], { width }: Rect): Rect[] {
  return columns.flatMap((column) => {
    const count = Math.ceil(column.width / (width * MAX_OVERFLOW));
    if (count <= 1) return column;
    const stride = (column.width - width) / (count - 1);
    return Array.from({ length: count }, (_, index) => ({ ...column, x: column.x + index * stride, width }));
  });
}

const overlap = (a: Rect, b: Rect): number =>
  Math.max(0, Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x)) *
  Math.max(0, Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y));

/** The strip that fills most of the window. Of several that are as much in view, it is the first. */
export function stripInView(strips: Rect[], window: Rect): number {
  const areas = strips.map((strip) => overlap(strip, window));
  const most = Math.max(...areas);
  if (most > 0) return areas.findIndex((area) => area > 0.9 * most);
  return Math.max(
    0,
    strips.findLastIndex(({ y }) => y < window.y),
  );
}

/** The top of a strip for a step forward onto it, and its foot for a step back. */
export function entryOf(strips: Rect[], strip: number, window: Rect, step: Step): Stop | null {
  const { x, y, width, height } = strips[strip] ?? {};
  if (x === undefined || y === undefined || width === undefined || height === undefined) return null;
  const atTop = step === 'forward' || height < window.height;
  return {
    strip,
    x: x + (width - window.width) / 2,
    y: atTop ? y - PADDING : y + height + PADDING - window.height,
  };
}

/** Null when there is nothing more in that direction. */
export function nextStop(strips: Rect[], strip: number, window: Rect, step: Step): Stop | null {
  const current = strips[strip];
  if (!current) return null;
  const way = step === 'forward' ? 1 : -1;
  const hidden = way > 0 ? current.y + current.height - window.y - window.height : window.y - current.y;
  if (hidden > 2) {
    const x = current.x + (current.width - window.width) / 2;
    return { strip, x, y: window.y + way * Math.min(hidden + PADDING, STEP_SHARE * window.height) };
  }
  const isInView = (other: Rect | undefined) =>
    other && overlap(other, window) >= 0.97 * other.width * other.height;
  let next = strip + way;
  while (isInView(strips[next])) next += way;
  return entryOf(strips, next, window, step);
}
