import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Rect } from '@protocol';

type OperationsFilter = Parameters<PDFPageProxy['render']>[0]['operationsFilter'];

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
  intent: 'display' | 'print' = document.hidden ? 'print' : 'display',
): Promise<{ canvas: HTMLCanvasElement; complete: boolean }> {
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
  let imageFailed = false;
  // pdf.js leaves out an image that it can't decode, and reports nothing.
  const operationsFilter: OperationsFilter = (index, { fnArray, argsArray }) => {
    const [id] = fnArray[index] === OPS.paintImageXObject ? (argsArray[index] as [string]) : [];
    imageFailed ||= id !== undefined && page.objs.has(id) && !page.objs.get(id);
    return true;
  };
  await page.render({ canvas, viewport, intent, operationsFilter }).promise;
  return { canvas, complete: !imageFailed };
}

/** Moves a drawing to a canvas that can't be drawn on, which the browser need not copy again for each frame. */
export async function freeze(drawing: HTMLCanvasElement): Promise<HTMLCanvasElement> {
  const { width, height } = drawing;
  const frozen = Object.assign(document.createElement('canvas'), { width, height });
  frozen.getContext('bitmaprenderer')?.transferFromImageBitmap(await createImageBitmap(drawing));
  drawing.width = 0;
  return frozen;
}
