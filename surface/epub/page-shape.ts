import type { Presentation } from '@protocol';
import type { Appearance } from '@/domain/appearance';
import { pageArea, showsTwoPages } from '../reading/area';
import type { PageShape } from './typeset';

/** The least margin in pixels, and the longest line in ems, which holds 60 to 75 characters. */
const MARGINS: Record<Appearance['margins'], { side: number; line: number }> = {
  narrow: { side: 14, line: 35 },
  normal: { side: 26, line: 33 },
  wide: { side: 44, line: 30 },
};
const SPREAD_MARGINS = 80;
const VERTICAL_MARGINS = 16;

/** One screen of text, in the middle of the area that the app leaves to it. */
export function pageShape(presentation: Presentation, vertical: boolean): PageShape {
  const { margins: choice, size } = presentation.appearance;
  const area = pageArea(presentation);
  const longest = MARGINS[choice].line * size;
  const pages = showsTwoPages(presentation) ? 2 : 1;
  const sides = Math.max(pages === 2 ? SPREAD_MARGINS : 0, 2 * MARGINS[choice].side);
  const line = Math.floor(Math.min(longest, area.width / pages - sides));
  const tall = Math.floor(Math.min(area.height, longest * 1.25));
  const [width, height] = vertical
    ? [Math.floor(area.width - sides), tall]
    : [pages * (line + sides), Math.floor(area.height)];
  return {
    box: {
      x: Math.round(area.x + (area.width - width) / 2),
      y: Math.round(area.y + (area.height - height) / 2),
      width,
      height,
    },
    ...(vertical ? { line: tall - VERTICAL_MARGINS, margins: VERTICAL_MARGINS } : { line, margins: sides }),
    columns: true,
  };
}

/** Two presentations with the same key give the same pages. */
export function layoutKey({ appearance, insets, labels }: Presentation): string {
  const { theme, contrast, family, size, lineHeight, margins, justify, hyphenate, flow, spread } = appearance;
  const setting = [theme, contrast, family, size, lineHeight, margins, justify, hyphenate, flow, spread];
  return JSON.stringify([setting, insets, labels, innerWidth, innerHeight]);
}
