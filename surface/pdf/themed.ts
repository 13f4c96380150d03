import { colord } from 'colord';
import type { Rect } from '@protocol';
import { pageColours, type Appearance } from '@/domain/appearance';
import type { PageContent } from './analysis/types';
import type { PdfBook } from './book';
import { contextOf, paint } from './paint';

const SAMPLE_PIXELS = 24;
const MIN_PHOTOGRAPH_POINTS = 24;
const MAX_PHOTOGRAPHS = 60;
/** Paper is at least this light, out of 255, and a scan or a diagram is at least this much of it. */
const MIN_PAPER_TONE = 165;
const MIN_PAPER_SHARE = 0.55;
const PAPER_TONE_RANGE = 22;
/** A thing that was photographed on a white ground still has this much of strong colour. */
const MIN_COLOURED_SHARE = 0.15;
const MIN_COLOURFULNESS = 70;

/** Turns white into the theme's paper and black into its ink, by blending, since WebKit's canvas has no filters. */
function tint(canvas: HTMLCanvasElement, { theme, contrast }: Appearance): void {
  const context = contextOf(canvas);
  const blend = (operation: GlobalCompositeOperation, colour: string) => {
    Object.assign(context, { globalCompositeOperation: operation, fillStyle: colour }).fillRect(
      0,
      0,
      canvas.width,
      canvas.height,
    );
  };
  context.resetTransform();

  const { background, text } = pageColours(theme, contrast);
  if (theme === 'night') {
    // Inverting turns red into cyan, so the hues are put back afterwards.
    const original = Object.assign(document.createElement('canvas'), {
      width: canvas.width,
      height: canvas.height,
    });
    contextOf(original).drawImage(canvas, 0, 0);
    blend('difference', '#fff');
    Object.assign(context, { globalCompositeOperation: 'color' }).drawImage(original, 0, 0);
    original.width = 0;
  }
  const [dark, light] = (theme === 'night' ? [background, text] : [text, background]).map((colour) =>
    colord(colour).toRgb(),
  );
  if (!dark || !light) return;
  const range = (channel: 'r' | 'g' | 'b') =>
    (255 * (light[channel] - dark[channel])) / (255 - dark[channel]);
  blend('multiply', colord({ r: range('r'), g: range('g'), b: range('b') }).toHex());
  blend('screen', colord(dark).toHex());
}

function copyOf(
  canvas: HTMLCanvasElement,
  { x, y, width, height }: Rect,
  size = { width, height },
): HTMLCanvasElement {
  const copy = Object.assign(document.createElement('canvas'), size);
  contextOf(copy).drawImage(canvas, x, y, width, height, 0, 0, size.width, size.height);
  return copy;
}

/** A scan or a diagram is mostly paper, and reads better inverted. */
function isPhotograph(canvas: HTMLCanvasElement, part: Rect): boolean {
  const sample = copyOf(canvas, part, { width: SAMPLE_PIXELS, height: SAMPLE_PIXELS });
  const { data } = contextOf(sample).getImageData(0, 0, SAMPLE_PIXELS, SAMPLE_PIXELS);
  const pixels = Array.from({ length: data.length / 4 }, (_, index) => [
    ...data.subarray(4 * index, 4 * index + 3),
  ]);
  const tones = pixels.map(([, green = 0]) => green);
  const paper = [...tones].sort((a, b) => a - b)[Math.floor(0.7 * tones.length)] ?? 0;
  const shareOf = (count: number) => count / tones.length;
  const paperShare = shareOf(tones.filter((tone) => Math.abs(tone - paper) < PAPER_TONE_RANGE).length);
  const colouredShare = shareOf(
    pixels.filter((pixel) => Math.max(...pixel) - Math.min(...pixel) > MIN_COLOURFULNESS).length,
  );
  return paper < MIN_PAPER_TONE || paperShare < MIN_PAPER_SHARE || colouredShare > MIN_COLOURED_SHARE;
}

/** Where a page's images lie on a canvas that shows a part of it. */
function imagesOn(canvas: HTMLCanvasElement, part: Rect, { drawings, width, height }: PageContent): Rect[] {
  const across = (at: number) =>
    Math.round(canvas.width * Math.min(1, Math.max(0, (at / width - part.x) / part.width)));
  const down = (at: number) =>
    Math.round(canvas.height * Math.min(1, Math.max(0, (at / height - part.y) / part.height)));
  return drawings
    .filter(({ kind, left, right }) => kind === 'image' && right - left > MIN_PHOTOGRAPH_POINTS)
    .slice(0, MAX_PHOTOGRAPHS)
    .map(({ left, top, right, bottom }) => ({
      x: across(left),
      y: down(top),
      width: across(right) - across(left),
      height: down(bottom) - down(top),
    }))
    .filter((rect) => rect.width > 0 && rect.height > 0);
}

/** Draws a part of a page in the theme's colours. Night leaves photographs as they are. */
export async function paintThemed(
  book: PdfBook,
  number: number,
  part: Rect,
  height: number,
  appearance: Appearance,
): ReturnType<typeof paint> {
  const inverts = appearance.theme === 'night' && !appearance.originalColours;
  const [painted, content] = await Promise.all([
    book.pdf.getPage(number).then((page) => paint(page, part, height)),
    inverts ? book.texts.content(number) : null,
  ]);
  if (appearance.originalColours) return painted;
  const { canvas } = painted;
  const photographs = (content ? imagesOn(canvas, part, content) : [])
    .filter((rect) => isPhotograph(canvas, rect))
    .map((rect) => ({ ...rect, copy: copyOf(canvas, rect) }));
  tint(canvas, appearance);
  const context = Object.assign(contextOf(canvas), { globalCompositeOperation: 'source-over' });
  for (const { copy, x, y } of photographs) {
    context.drawImage(copy, x, y);
    copy.width = 0;
  }
  return painted;
}
