import type { Rect } from '@protocol';
import { areaOf, around, turned, type Box } from '../analysis/box';
import { place } from '../analysis/phrases';
import type { PageContent } from '../analysis/types';
import type { PdfBook } from '../book';
import { WHOLE_PAGE } from '../paint';
import { findInk } from './ink';

const SAMPLE_PAGES = [0.3, 0.5, 0.7];
const PADDING = 0.015;
/** A larger drawing may be a scan or a background, which is mostly blank. */
const MAX_DRAWING_SHARE = 0.5;

/** The part of a page that its letters and drawings cover. Null where only a picture of the page can tell. */
export function coveredPart({ glyphs, drawings, annotated, width, height }: PageContent): Rect | null {
  if (annotated || drawings.some((drawing) => areaOf(drawing) > MAX_DRAWING_SHARE * width * height))
    return null;
  const letters = glyphs
    .filter(({ text }) => text !== ' ')
    .map((glyph): Box => (glyph.turn === 0 ? place(glyph) : turned(place(glyph), -glyph.turn)));
  const { left, top, right, bottom } = around([...letters, ...drawings]);
  if (!(left < right && top < bottom)) return null;
  return { x: left / width, y: top / height, width: (right - left) / width, height: (bottom - top) / height };
}

/** Finds the part of each page that has ink. A page with little on it is cut like a usual one, so that its type is no larger. */
export function cropper({ pdf, texts, count }: PdfBook): (number: number) => Promise<Rect> {
  // A page that can't be drawn is left whole, and says so when it is shown.
  const fromPicture = (number: number): Promise<Rect> =>
    pdf
      .getPage(number)
      .then(findInk)
      .then(
        ({ box }) => box,
        () => WHOLE_PAGE,
      );
  const inkedPart = async (number: number): Promise<Rect> =>
    coveredPart(await texts.content(number)) ?? fromPicture(number);

  let usual: Promise<Rect[]> | undefined;
  return async (number) => {
    const covered = coveredPart(await texts.content(number));
    // Among scans, reading a sample's content first would decode its image twice.
    usual ??= Promise.all(
      SAMPLE_PAGES.map((share) => Math.ceil(share * count)).map(covered ? inkedPart : fromPicture),
    );
    const [ink, samples] = await Promise.all([covered ?? fromPicture(number), usual]);
    const median = (side: keyof Rect) => samples.map((sample) => sample[side]).sort((a, b) => a - b)[1] ?? 0;
    const span = (start: 'x' | 'y', size: 'width' | 'height') => {
      const length = Math.min(1, Math.max(ink[size], median(size)) + 2 * PADDING);
      const from = Math.min(
        ink[start] - PADDING,
        Math.max(median(start) - PADDING, ink[start] + ink[size] + PADDING - length),
      );
      return [Math.max(0, Math.min(1 - length, from)), length] as const;
    };
    const [[x, width], [y, height]] = [span('x', 'width'), span('y', 'height')];
    return { x, y, width, height };
  };
}
