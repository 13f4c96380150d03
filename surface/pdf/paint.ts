import { colord } from 'colord';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Rect } from '@protocol';
import { pageColours, type Appearance } from '@/domain/appearance';

/** iOS draws no larger canvas. */
const MAX_CANVAS_PIXELS = 4096 * 4096;

/** A part of a page, in shares of its width and height. */
export const WHOLE_PAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };

export const contextOf = (canvas: HTMLCanvasElement): CanvasRenderingContext2D =>
  canvas.getContext('2d') as CanvasRenderingContext2D;

/** Draws a part of a page at a height in pixels. A hidden page gets no animation frames, which `print` does without. */
export async function paint(
  page: PDFPageProxy,
  box: Rect,
  height: number,
  intent: 'display' | 'print' = 'display',
): Promise<HTMLCanvasElement> {
  const size = page.getViewport({ scale: 1 });
  const [boxWidth, boxHeight] = [size.width * box.width, size.height * box.height];
  const scale = Math.min(height / boxHeight, Math.sqrt(MAX_CANVAS_PIXELS / (boxWidth * boxHeight)));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.max(1, Math.floor(boxWidth * scale)),
    height: Math.max(1, Math.floor(boxHeight * scale)),
  });
  const viewport = page.getViewport({
    scale,
    offsetX: -box.x * size.width * scale,
    offsetY: -box.y * size.height * scale,
  });
  await page.render({ canvas, viewport, intent }).promise;
  return canvas;
}

/** Turns white into the theme's paper and black into its ink, by blending, since WebKit's canvas has no filters. */
export function tint(
  canvas: HTMLCanvasElement,
  { theme, contrast, originalColours }: Appearance,
): HTMLCanvasElement {
  if (originalColours) return canvas;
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
  if (!dark || !light) return canvas;
  const range = (channel: 'r' | 'g' | 'b') =>
    (255 * (light[channel] - dark[channel])) / (255 - dark[channel]);
  blend('multiply', colord({ r: range('r'), g: range('g'), b: range('b') }).toHex());
  blend('screen', colord(dark).toHex());
  return canvas;
}

/** Moves a drawing to a canvas that can't be drawn on, which the browser need not copy again for each frame. */
export async function freeze(drawing: HTMLCanvasElement): Promise<HTMLCanvasElement> {
  const { width, height } = drawing;
  const frozen = Object.assign(document.createElement('canvas'), { width, height });
  frozen.getContext('bitmaprenderer')?.transferFromImageBitmap(await createImageBitmap(drawing));
  drawing.width = 0;
  return frozen;
}
