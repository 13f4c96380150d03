/**
 * `pdf:14` is a page. `pdf:14@x,y,w,h;…|15@…` is a highlight, as rectangles in shares of each page's size.
 * `pdf:14#10-25` is a span of a page's text.
 */
import type { Rect } from '@protocol';
import type { Span } from '../reading/text-map';

export interface OnPage {
  page: number;
  rects: Rect[];
  span: Span | null;
}

export const pageLocator = (page: number): string => `pdf:${page}`;
export const spanLocator = (page: number, { start, end }: Span): string => `pdf:${page}#${start}-${end}`;

export function rectsLocator(pages: { page: number; rects: Rect[] }[]): string {
  const spell = ({ x, y, width, height }: Rect) =>
    [x, y, width, height].map((share) => Number(share.toFixed(4))).join();
  return `pdf:${pages.map(({ page, rects }) => `${page}@${rects.map(spell).join(';')}`).join('|')}`;
}

export function parseLocator(locator: string): OnPage[] {
  return Array.from(
    locator.matchAll(/[:|](\d+)(?:@([^|]*)|#(\d+)-(\d+))?/g),
    ([, page, rects, start, end]) => ({
      page: Number(page),
      rects: (rects?.split(';') ?? []).map((rect) => {
        const [x = 0, y = 0, width = 0, height = 0] = rect.split(',').map(Number);
        return { x, y, width, height };
      }),
      span: start ? { start: Number(start), end: Number(end) } : null,
    }),
  );
}
