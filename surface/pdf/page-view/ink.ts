/** What can be told from a small picture of a page, which is all that a scan has. */
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Rect } from '@protocol';
import { contextOf, paint, WHOLE_PAGE } from '../paint';

const SAMPLE_HEIGHT = 260;
/** How far from the paper's own tone a pixel has to be to count as ink. A scan's paper is not white. */
const INK_DISTANCE = 24;
/** A title or a rule may cross a gutter, in this share of the ink that a column has. */
const MAX_GUTTER_INK_SHARE = 0.2;
const MIN_GUTTER_PIXELS = 2;
const MIN_COLUMN_SHARE = 0.18;
/** The channel that stands for a pixel's tone. */
const GREEN = 1;

/** It counts rather than sorts, since it runs for every page of a scan. */
function medianTone(pixels: Uint8ClampedArray): number {
  const counts = new Uint32Array(256);
  for (let at = GREEN; at < pixels.length; at += 4) counts[pixels[at]!]!++;
  const half = pixels.length / 4 / 2;
  let seen = 0;
  return counts.findIndex((count) => (seen += count) > half);
}

/** The stretches that gutters part, from how much ink there is at each distance from the left. */
function stretchesOf(ink: number[], left: number, right: number): [number, number][] {
  const usual = ink.slice(left, right).sort((a, b) => a - b)[(right - left) >> 1] ?? 0;
  const least = MIN_COLUMN_SHARE * (right - left);
  const stretches: [number, number][] = [];
  let [start, blank] = [left, 0];
  for (let x = left; x < right; x++) {
    if ((ink[x] ?? 0) <= MAX_GUTTER_INK_SHARE * usual) blank++;
    else {
      if (blank >= MIN_GUTTER_PIXELS && x - blank - start > least && right - x > least) {
        stretches.push([start, x - blank]);
        start = x;
      }
      blank = 0;
    }
  }
  return [...stretches, [start, right]];
}

/** The part of a page that has ink, and its columns, in shares of the page. */
export async function findInk(page: PDFPageProxy): Promise<{ box: Rect; columns: Rect[] }> {
  const { canvas } = await paint(page, WHOLE_PAGE, SAMPLE_HEIGHT);
  const { width, height, data } = contextOf(canvas).getImageData(0, 0, canvas.width, canvas.height);
  const paper = medianTone(data);
  const [inColumn, inRow] = [new Array<number>(width).fill(0), new Array<number>(height).fill(0)];
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      if (Math.abs(data[4 * (y * width + x) + GREEN]! - paper) < INK_DISTANCE) continue;
      inColumn[x]!++;
      inRow[y]!++;
    }
  const [left, right] = [inColumn.findIndex(Boolean), inColumn.findLastIndex(Boolean) + 1];
  const [top, bottom] = [inRow.findIndex(Boolean), inRow.findLastIndex(Boolean) + 1];
  if (left < 0) return { box: WHOLE_PAGE, columns: [WHOLE_PAGE] };
  const between = ([from, to]: [number, number]) => ({
    x: from / width,
    y: top / height,
    width: (to - from) / width,
    height: (bottom - top) / height,
  });
  return { box: between([left, right]), columns: stretchesOf(inColumn, left, right).map(between) };
}
