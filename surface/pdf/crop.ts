import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Rect } from '@protocol';
import { contextOf, paint, WHOLE_PAGE } from './paint';

const SAMPLE_HEIGHT = 220;
const SAMPLE_PAGES = [0.3, 0.5, 0.7];
/** How far from the paper's own tone a pixel has to be to count as ink. A scan's paper is not white. */
const INK_DISTANCE = 24;
const PADDING = 0.015;

async function inkBox(page: PDFPageProxy): Promise<Rect> {
  const canvas = await paint(page, WHOLE_PAGE, SAMPLE_HEIGHT);
  const { width, height, data } = contextOf(canvas).getImageData(0, 0, canvas.width, canvas.height);
  const tones = data.filter((_, index) => index % 4 === 1);
  const paper = tones.slice().sort()[tones.length >> 1] ?? 255;
  let [left, top, right, bottom] = [width, height, 0, 0];
  tones.forEach((tone, index) => {
    if (Math.abs(tone - paper) < INK_DISTANCE) return;
    const [x, y] = [index % width, Math.floor(index / width)];
    [left, top, right, bottom] = [
      Math.min(left, x),
      Math.min(top, y),
      Math.max(right, x + 1),
      Math.max(bottom, y + 1),
    ];
  });
  return right > left
    ? { x: left / width, y: top / height, width: (right - left) / width, height: (bottom - top) / height }
    : WHOLE_PAGE;
}

/** Finds the part of each page that has ink. A page with little on it is cut like a usual one, so that its type is no larger. */
export function cropper(pdf: PDFDocumentProxy): (page: PDFPageProxy) => Promise<Rect> {
  let usual: Promise<Rect[]> | undefined;
  return async (page) => {
    usual ??= Promise.all(
      SAMPLE_PAGES.map(async (share) => inkBox(await pdf.getPage(Math.ceil(share * pdf.numPages)))),
    );
    const [ink, samples] = await Promise.all([inkBox(page), usual]);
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
