import type { Marks, Rect } from '@protocol';
import type { Point } from './book-view';

const SVG = 'http://www.w3.org/2000/svg';
const FLASH_MS = 2500;
/** For a passage that was looked up, and for the sentence being spoken. */
const POINTER_COLOUR = '#e08a4e';

export interface Drawing {
  /** Only a highlight has one. */
  id?: string;
  rects: Rect[];
  color: string;
  hasNote?: boolean;
  fades?: boolean;
}

export interface Pointer {
  locator: string;
  fades: boolean;
}

export function drawingsOf(
  { highlights }: Marks,
  pointer: Pointer | null,
  rectsOf: (locator: string) => Rect[],
): Drawing[] {
  return [...highlights, ...(pointer ? [{ ...pointer, color: POINTER_COLOUR }] : [])]
    .map((mark) => ({ ...mark, rects: rectsOf(mark.locator) }))
    .filter(({ rects }) => rects.length > 0);
}

export function boundsOf(rects: Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const width = Math.max(...rects.map((rect) => rect.x + rect.width)) - x;
  const height = Math.max(...rects.map((rect) => rect.y + rect.height)) - y;
  return rects.length > 0 ? { x, y, width, height } : { x: 0, y: 0, width: 0, height: 0 };
}

export const contains = ({ x, y, width, height }: Rect, point: Point): boolean =>
  point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;

/** Highlights, drawn beside a page's own DOM and out of reach of its styles. */
export class MarkLayer {
  readonly element: HTMLElement;
  private readonly svg: SVGElement;
  private readonly post: HTMLElement;
  private drawings: Drawing[] = [];

  constructor(owner: Document) {
    this.element = owner.createElement('book-marks');
    this.element.ariaHidden = 'true';
    this.element.style.cssText =
      'all: initial !important; position: absolute !important; left: 0 !important; top: 0 !important; pointer-events: none !important';
    this.svg = owner.createElementNS(SVG, 'svg');
    this.svg.style.cssText =
      'position: absolute; left: 0; top: 0; width: 1px; height: 1px; overflow: visible';
    this.post = owner.createElement('div');
    this.element.attachShadow({ mode: 'open' }).append(this.svg, this.post);
  }

  /** Makes the document scroll as far as this point. */
  reach(x: number, y: number): void {
    this.post.style.cssText = `position: absolute; width: 1px; height: 1px; left: ${x}px; top: ${y}px`;
  }

  /** `behind` puts them under text that has no ground of its own, which keeps it crisp. */
  draw(drawings: Drawing[], { dark, behind }: { dark: boolean; behind: boolean }): void {
    if (drawings.length === 0 && this.drawings.length === 0) return;
    this.drawings = drawings;
    this.svg.style.zIndex = behind ? '-1' : '1';
    this.svg.style.mixBlendMode = behind ? '' : dark ? 'screen' : 'multiply';
    this.svg.replaceChildren(...drawings.map((drawing) => this.shape(drawing, dark)));
  }

  highlightAt(point: Point): (Drawing & { id: string }) | undefined {
    return this.drawings.findLast(
      (drawing): drawing is Drawing & { id: string } =>
        Boolean(drawing.id) && drawing.rects.some((rect) => contains(rect, point)),
    );
  }

  private shape({ id, rects, color, hasNote, fades }: Drawing, dark: boolean): SVGElement {
    const create = (name: string, attributes: Record<string, string | number>) => {
      const element = this.svg.ownerDocument.createElementNS(SVG, name);
      for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, String(value));
      return element;
    };
    const group = create('g', { fill: color, 'data-mark': id ?? '' });
    const lines = create('g', { opacity: dark ? 0.3 : 0.42 });
    lines.append(
      ...rects.map(({ x, y, width, height }) =>
        create('rect', { x: x - 1, y, width: width + 2, height, rx: 2 }),
      ),
    );
    group.append(lines);
    if (hasNote)
      group.append(
        ...rects.map(({ x, y, width, height }) => create('rect', { x, y: y + height - 2, width, height: 2 })),
      );
    if (fades) group.animate({ opacity: [1, 1, 0] }, { duration: FLASH_MS, fill: 'forwards' });
    return group;
  }
}
