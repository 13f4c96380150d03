import type { Presentation, Rect } from '@protocol';

const MIN_SPREAD_WIDTH = 860;

/** The part of the surface that the app leaves to the pages. */
export function pageArea({ insets }: Presentation): Rect {
  return {
    x: insets.left,
    y: insets.top,
    width: Math.max(1, innerWidth - insets.left - insets.right),
    height: Math.max(1, innerHeight - insets.top - insets.bottom),
  };
}

export function showsTwoPages({ appearance }: Presentation): boolean {
  return (
    appearance.spread &&
    appearance.flow === 'pages' &&
    innerWidth > innerHeight &&
    innerWidth >= MIN_SPREAD_WIDTH &&
    innerHeight >= MIN_SPREAD_WIDTH / 2
  );
}

export interface Size {
  width: number;
  height: number;
}

/** Scales pages to one height and sets them side by side, as large as the area allows. */
export function fitPages(pages: Size[], area: Rect): Rect[] {
  const aspects = pages.map(({ width, height }) => width / height);
  const total = aspects.reduce((sum, aspect) => sum + aspect, 0);
  const height = Math.min(area.height, area.width / total);
  let x = area.x + (area.width - total * height) / 2;
  return aspects.map((aspect) => {
    const rect = { x, y: area.y + (area.height - height) / 2, width: aspect * height, height };
    x += rect.width;
    return rect;
  });
}

export function createScreen(parent: HTMLElement): HTMLElement {
  return parent.appendChild(Object.assign(document.createElement('div'), { className: 'screen' }));
}
