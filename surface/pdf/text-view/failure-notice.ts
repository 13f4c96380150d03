import type { Presentation } from '@protocol';
import { pageColours } from '@/domain/appearance';
import { contextOf } from '../paint';

const WIDTH = 900;
const FONT_PIXELS = 44;
const LINE_LETTERS = 32;

/** Stands in for a picture of this shape that could not be drawn. */
export function failureNotice(
  width: number,
  height: number,
  { appearance, labels }: Presentation,
): HTMLCanvasElement {
  const lines = labels?.pageNotDrawn.match(new RegExp(`\\S.{0,${LINE_LETTERS}}(?=\\s|$)|\\S+`, 'g')) ?? [];
  const canvas = Object.assign(document.createElement('canvas'), {
    width: WIDTH,
    height: Math.max((WIDTH * height) / width, (lines.length + 1) * 1.4 * FONT_PIXELS),
  });
  const context = Object.assign(contextOf(canvas), {
    font: `${FONT_PIXELS}px system-ui, sans-serif`,
    fillStyle: pageColours(appearance.theme).quiet,
    textAlign: 'center',
  });
  lines.forEach((line, index) =>
    context.fillText(
      line,
      WIDTH / 2,
      canvas.height / 2 + (index + 0.75 - lines.length / 2) * 1.4 * FONT_PIXELS,
      WIDTH,
    ),
  );
  return canvas;
}
