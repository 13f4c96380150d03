import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Rect } from '@protocol';
import { WHOLE_PAGE } from '../paint';
import { findInk } from './ink';

const SAMPLE_PAGES = [0.3, 0.5, 0.7];
const PADDING = 0.015;

/** A page that can't be drawn is left whole, and says so when it is shown. */
const inkBox = (page: Promise<PDFPageProxy>): Promise<Rect> =>
  page.then(findInk).then(
    ({ box }) => box,
    () => WHOLE_PAGE,
  );

/** Finds the part of each page that has ink. A page with little on it is cut like a usual one, so that its type is no larger. */
export function cropper(pdf: PDFDocumentProxy): (page: PDFPageProxy) => Promise<Rect> {
  let usual: Promise<Rect[]> | undefined;
  return async (page) => {
    usual ??= Promise.all(SAMPLE_PAGES.map((share) => inkBox(pdf.getPage(Math.ceil(share * pdf.numPages)))));
    const [ink, samples] = await Promise.all([inkBox(Promise.resolve(page)), usual]);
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
