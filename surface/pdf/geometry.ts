/** Between a page's text and places on the page, which are in shares of its size. */
import type { Rect } from '@protocol';
import type { Point } from '../reading/book-view';
import { contains } from '../reading/mark-layer';
import type { Span } from '../reading/text-map';
import type { Block, PageText } from './analysis/types';
import type { OnPage } from './locators';

/** Some of a page's text. */
export interface PageSpan extends Span {
  page: PageText;
}

/** Locators are rounded to a ten-thousandth. */
const ROUNDING = 0.0003;
const WORD_LETTER = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Georgian}\p{N}]/u;

export const middleOf = ({ x, y, width, height }: Rect): Point => ({ x: x + width / 2, y: y + height / 2 });

export const isPicture = ({ kind }: Block): boolean => kind === 'figure' || kind === 'formula';

export const blockAt = ({ blocks }: PageText, offset: number): Block | undefined =>
  blocks.find(({ end }) => offset < end);

/** The offsets of the letters of a span that are drawn, line by line. */
export function linesOf({ letters }: PageText, { start, end }: Span): number[][] {
  const lines: number[][] = [];
  let line = -1;
  for (let offset = start; offset < end; offset++) {
    const letter = letters[offset];
    if (!letter?.box) continue;
    if (letter.line !== line) lines.push([]);
    line = letter.line;
    lines.at(-1)?.push(offset);
  }
  return lines;
}

/** A plain loop, since it runs for every word of every page that is shown. */
export function boxAround({ letters }: PageText, offsets: number[]): Rect {
  let [x, y, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const offset of offsets) {
    const box = letters[offset]?.box;
    if (!box) continue;
    x = Math.min(x, box.x);
    y = Math.min(y, box.y);
    right = Math.max(right, box.x + box.width);
    bottom = Math.max(bottom, box.y + box.height);
  }
  return x <= right ? { x, y, width: right - x, height: bottom - y } : { x: 0, y: 0, width: 0, height: 0 };
}

export const rectsOf = (page: PageText, span: Span): Rect[] =>
  linesOf(page, span).map((offsets) => boxAround(page, offsets));

/** From the first to the last letter that lies in any of some rectangles. */
export function spanWithin({ letters }: PageText, rects: Rect[], end = letters.length): Span | null {
  const isInside = ({ box }: (typeof letters)[number], offset: number) =>
    offset < end && box !== null && rects.some((rect) => contains(rect, middleOf(box)));
  const start = letters.findIndex(isInside);
  return start < 0 ? null : { start, end: letters.findLastIndex(isInside) + 1 };
}

/** Rectangles that were measured on an invisible copy of the text miss by a letter or two, and mean whole words. */
function wordsWithin(page: PageText, rects: Rect[]): Span | null {
  const span = spanWithin(page, rects);
  if (!span) return null;
  const exact = rectsOf(page, span).every(
    ({ x, width }, line) =>
      Math.abs(x - (rects[line]?.x ?? 0)) + Math.abs(width - (rects[line]?.width ?? 0)) < ROUNDING,
  );
  if (exact) return span;
  const inWord = (offset: number) =>
    WORD_LETTER.test(page.text.charAt(offset - 1)) && WORD_LETTER.test(page.text.charAt(offset));
  const nearestBreak = (offset: number, preferred: number) => {
    let distance = 0;
    while (inWord(offset + preferred * distance) && inWord(offset - preferred * distance)) distance++;
    return offset + distance * (inWord(offset + preferred * distance) ? -preferred : preferred);
  };
  const [start, end] = [nearestBreak(span.start, -1), nearestBreak(span.end, 1)];
  const words = page.text.slice(start, end);
  return words.trim() ? { start: end - words.trimStart().length, end: start + words.trimEnd().length } : span;
}

/** The top left corner of the letter or the picture at an offset. */
export function pointAt(page: PageText, offset: number): Point | undefined {
  const block = blockAt(page, offset);
  const box =
    block && isPicture(block) ? block.box : page.letters.slice(offset).find((letter) => letter.box)?.box;
  return offset > 0 && box ? { x: box.x, y: box.y } : undefined;
}

/** The offset of the letter at a point, or else of the first thing to be read below it and to its right. */
export function offsetAt(page: PageText, { x, y }: Point): number {
  const isThere = (box: Rect | null) => box !== null && Math.abs(box.x - x) + Math.abs(box.y - y) < ROUNDING;
  const exact =
    page.blocks.find((block) => isPicture(block) && isThere(block.box))?.start ??
    page.letters.findIndex(({ box }) => isThere(box));
  if (exact >= 0) return exact;
  const isPast = (box: Rect | null) => box !== null && middleOf(box).x >= x && middleOf(box).y >= y;
  const main = page.blocks.filter(({ note }) => note === null);
  for (const block of main) {
    if (isPicture(block) && isPast(block.box)) return block.start;
    const at = isPicture(block)
      ? -1
      : page.letters.slice(block.start, block.end).findIndex(({ box }) => isPast(box));
    if (at >= 0) return block.start + at;
  }
  return Math.max(0, page.mainEnd - 1);
}

/** What a locator covers of a page's text. A place covers nothing, and so has no length. */
export function spanOf(page: PageText, { point, rects, span }: OnPage): Span {
  const { length } = page.text;
  if (span) return { start: Math.min(span.start, length), end: Math.min(span.end, length) };
  const corner = point ?? rects?.[0];
  const start = corner ? offsetAt(page, corner) : 0;
  return (rects && wordsWithin(page, rects)) ?? { start, end: start };
}

/** The gap between two letters that is nearest to a point, and how far off its line is, in points. */
export function caretNear(page: PageText, point: Point): { offset: number; distance: number } | null {
  const away = ({ x, y, width, height }: Rect) => ({
    across: Math.max(x - point.x, point.x - x - width, 0) * page.width,
    down: Math.max(y - point.y, point.y - y - height, 0) * page.height,
  });
  const nearest = <Item>(items: Item[], distanceOf: (item: Item) => number) =>
    items.map((item) => ({ item, distance: distanceOf(item) })).sort((a, b) => a.distance - b.distance)[0];
  // Beside a short line is still that line, though a longer one may be nearer. Beside its column is not.
  const line = nearest(linesOf(page, { start: 0, end: page.text.length }), (offsets) => {
    const box = boxAround(page, offsets);
    const { across, down } = away(box);
    const column = page.columns.find((each) => contains(each, middleOf(box)));
    return (page.letters[offsets[0] ?? 0]?.turn ?? 0) % 2 === 0
      ? down + across / 100 + (column ? away(column).across : 0)
      : across + down / 100;
  });
  const letter =
    line && nearest(line.item, (offset) => Math.hypot(...Object.values(away(boxAround(page, [offset])))));
  if (!line || !letter) return null;
  const [middle, turn] = [middleOf(boxAround(page, [letter.item])), page.letters[letter.item]?.turn ?? 0];
  const isPast = [point.x > middle.x, point.y > middle.y, point.x < middle.x, point.y < middle.y][turn];
  // A ligature's letters share a box.
  const last = page.letters.findLastIndex(({ box }) => box === page.letters[letter.item]?.box);
  return { offset: isPast === page.rightToLeft ? letter.item : last + 1, distance: line.distance };
}
