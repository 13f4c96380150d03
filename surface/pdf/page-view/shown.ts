import type { Rect } from '@protocol';
import type { PageText } from '../analysis/types';
import { pagesBefore } from '../book';
import { spanWithin, type PageSpan } from '../geometry';
import type { Shown } from '../mode';
import type { Page } from './page';
import type { Pane } from './pane';

/** Type that shows smaller than this is worth reflowing, if there is enough of it. */
const SMALL_TEXT_PIXELS = 13.5;
const ENOUGH_LETTERS = 200;

interface Part {
  span: PageSpan;
  before: number;
  through: number;
}

/** `seen` is the part of the page that is being read, in shares of it. */
function partOf({ number, crop, text: analysed }: Page, seen: Rect, { pans, zoom }: Pane): Part {
  const text = analysed as PageText;
  if (!pans)
    return { span: { page: text, start: 0, end: text.mainEnd }, before: number - 1, through: number };
  const shareAt = (y: number) => Math.min(1, Math.max(0, (y - crop.y) / crop.height));
  const [from, to] = [shareAt(seen.y), shareAt(seen.y + seen.height)];
  const inView = spanWithin(text, [seen], text.mainEnd);
  const offset = from > 0.5 ? text.mainEnd : 0;
  const span = { page: text, ...(inView ?? { start: offset, end: offset }) };
  // Zoomed in, the way through a page runs down its columns, and not just down.
  return inView && zoom.level > 1
    ? { span, before: pagesBefore(text, span.start), through: pagesBefore(text, span.end) }
    : {
        span,
        before: number - 1 + from,
        through: to > 0.97 || (zoom.level > 1 && from > 0.5) ? number : number - 1 + to,
      };
}

function hasSmallText({ text, pixelsPerPoint }: Page, zoom: number): boolean {
  const hasProse = text !== undefined && text.mainEnd > ENOUGH_LETTERS && text.columns.length > 0;
  return hasProse && (text.setting.size * pixelsPerPoint) / zoom < SMALL_TEXT_PIXELS;
}

/** `pages` are those in the window. Zoomed in, only the one whose column is being read counts. */
export function describeShown(pages: Page[], pane: Pane): Shown {
  const area = pane.readingArea(pages);
  const read = pages.filter((page) => {
    const { x, y, width, height } = page.onSheet(page.crop);
    return x < area.x + area.width && x + width > area.x && y < area.y + area.height && y + height > area.y;
  });
  const [page, ...later] = (read.length > 0 ? read : pages) as [Page, ...Page[]];
  const first = partOf(page, page.fromSheet(area), pane);
  const others = later.map((other) => partOf(other, other.fromSheet(area), pane));
  const corner = {
    x: pane.zoom.level > 1 ? Math.max(0, page.fromSheet(area).x) : 0,
    y: page.fromSheet(pane.view).y,
  };
  return {
    spans: [first.span, ...others.map(({ span }) => span)],
    start: { page: page.number, point: pane.pans ? corner : undefined },
    pagesBefore: first.before,
    pagesThrough: (others.at(-1) ?? first).through,
    smallText: pages.some((each) => hasSmallText(each, pane.zoom.level)),
  };
}
