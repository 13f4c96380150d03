/**
 * What is stored is geometry, in shares of a page's size, so it outlasts any change to how pages are analysed:
 * `pdf:14` is a page, `pdf:14^x,y` a place on it, and `pdf:14@x,y,w,h;…|15@…` some words, as their lines' rectangles.
 * `pdf:14#10-25|15#0-8` is a span of the pages' text, for a sentence that is being spoken.
 */
import type { Rect } from '@protocol';
import type { Point } from '../reading/book-view';
import type { Span } from '../reading/text-map';

export interface OnPage {
  page: number;
  point?: Point;
  rects?: Rect[];
  span?: Span;
}

const spell = (...shares: number[]): string => shares.map((share) => Number(share.toFixed(4))).join();
const numbers = (list: string): number[] => list.split(',').map((number) => Number(number) || 0);

function spellPart({ page, point, rects, span }: OnPage): string {
  if (point) return `${page}^${spell(point.x, point.y)}`;
  if (rects?.length)
    return `${page}@${rects.map(({ x, y, width, height }) => spell(x, y, width, height)).join(';')}`;
  return span ? `${page}#${span.start}-${span.end}` : `${page}`;
}

export const locatorOf = (...parts: OnPage[]): string => `pdf:${parts.map(spellPart).join('|')}`;

export function parseLocator(locator: string): OnPage[] {
  return Array.from(
    locator.matchAll(/(?:^pdf:|\|)(\d+)(?:@([^|]+)|#(\d+)-(\d+)|\^([^|]+))?/g),
    ([, page, rects, start, end, point]) => {
      const [x = 0, y = 0] = numbers(point ?? '');
      return {
        page: Number(page),
        point: point ? { x, y } : undefined,
        rects: rects?.split(';').map((rect) => {
          const [left = 0, top = 0, width = 0, height = 0] = numbers(rect);
          return { x: left, y: top, width, height };
        }),
        span: start ? { start: Number(start), end: Number(end) } : undefined,
      };
    },
  );
}
