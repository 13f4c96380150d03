import { TextLayer, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Rect } from '@protocol';
import type { Appearance } from '@/domain/appearance';
import type { Size } from '../reading/area';
import { MarkLayer } from '../reading/mark-layer';
import { TextMap, type Span } from '../reading/text-map';
import { freeze, paint, tint } from './paint';
import { readContent, runsOf } from './text';

export const create = (className: string): HTMLElement =>
  Object.assign(document.createElement('div'), { className });

export const selecting = (): boolean => getSelection()?.type === 'Range';

interface LinkAnnotation {
  subtype: string;
  rect: [number, number, number, number];
  url?: string;
  dest?: unknown;
}

/** Pieces of one line become one rectangle. */
function joinLines(rects: Rect[]): Rect[] {
  const lines: Rect[] = [];
  for (const rect of rects) {
    const line = lines.at(-1);
    const gap = line ? Math.max(rect.x - line.x - line.width, line.x - rect.x - rect.width) : Infinity;
    if (line && Math.abs(line.y - rect.y) < line.height / 2 && gap < 2 * line.height) {
      const [x, y] = [Math.min(line.x, rect.x), Math.min(line.y, rect.y)];
      Object.assign(line, {
        x,
        y,
        width: Math.max(line.x + line.width, rect.x + rect.width) - x,
        height: Math.max(line.y + line.height, rect.y + rect.height) - y,
      });
    } else lines.push({ x: rect.x, y: rect.y, width: rect.width, height: rect.height });
  }
  return lines;
}

/** One page: its picture, with its text, links and highlights over it. */
export class Page {
  readonly element = create('pdf-page');
  readonly map = new TextMap();
  readonly marks = new MarkLayer(document);
  readonly links = new Map<Element, LinkAnnotation>();
  /** Of the part that is shown. */
  readonly size: Size;
  /** The whole page, of which a crop shows only a part. */
  private readonly whole = create('pdf-whole');
  private wholeSize: Size = { width: 1, height: 1 };
  private canvas: HTMLCanvasElement | null = null;
  private height = 1;
  private paintings = 0;

  constructor(
    private readonly proxy: PDFPageProxy,
    private readonly box: Rect,
    private readonly appearance: Appearance,
  ) {
    const { width, height } = proxy.getViewport({ scale: 1 });
    this.size = { width: width * box.width, height: height * box.height };
    this.whole.append(this.marks.element);
    this.element.append(this.whole);
  }

  get dark(): boolean {
    return this.appearance.theme === 'night' && !this.appearance.originalColours;
  }

  get number(): number {
    return this.proxy.pageNumber;
  }

  setBox({ x, y, width, height }: Rect): void {
    const { box } = this;
    const whole = { width: width / box.width, height: height / box.height };
    Object.assign(this, { height, wholeSize: whole });
    this.element.style.cssText = `left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px; --total-scale-factor: ${(height / this.size.height) * this.proxy.userUnit}`;
    this.whole.style.cssText = `left: ${-box.x * whole.width}px; top: ${-box.y * whole.height}px; width: ${whole.width}px; height: ${whole.height}px`;
  }

  /** Paints it sharp for its present size. The old picture stays until then. */
  async paint(): Promise<void> {
    const painting = ++this.paintings;
    const canvas = await paint(this.proxy, this.box, this.height * Math.max(devicePixelRatio, 1.5))
      .then((drawn) => freeze(tint(drawn, this.appearance)))
      .catch(() => null);
    if (!canvas || painting !== this.paintings) return;
    this.dropCanvas();
    this.element.prepend((this.canvas = Object.assign(canvas, { ariaHidden: 'true' })));
  }

  async addText(): Promise<void> {
    const viewport = this.proxy.getViewport({ scale: 1 });
    const [content, annotations] = await Promise.all([
      readContent(this.proxy),
      this.proxy.getAnnotations() as Promise<LinkAnnotation[]>,
    ]);
    const container = create('pdf-text');
    const layer = new TextLayer({ textContentSource: content, container, viewport });
    await layer.render();
    // The canvas that measures the text would otherwise remember the shape of every line in the book.
    TextLayer.cleanup();
    for (const { index, separator } of runsOf(content)) {
      const node = layer.textDivs[index]?.firstChild;
      if (node) this.map.add(node as Text, separator);
    }
    this.whole.append(container);

    for (const link of annotations.filter(({ subtype, url, dest }) => subtype === 'Link' && (url ?? dest))) {
      const [x1 = 0, y1 = 0] = viewport.convertToViewportPoint(link.rect[0], link.rect[1]) as number[];
      const [x2 = 0, y2 = 0] = viewport.convertToViewportPoint(link.rect[2], link.rect[3]) as number[];
      const element = Object.assign(document.createElement('a'), {
        href: '#',
        ariaLabel: link.url ?? (typeof link.dest === 'string' ? link.dest : '→'),
      });
      const percent = (length: number, total: number) => `${(100 * length) / total}%`;
      element.style.cssText = `left: ${percent(Math.min(x1, x2), viewport.width)}; top: ${percent(Math.min(y1, y2), viewport.height)}; width: ${percent(Math.abs(x2 - x1), viewport.width)}; height: ${percent(Math.abs(y2 - y1), viewport.height)}`;
      this.links.set(this.whole.appendChild(element), link);
    }
  }

  /** The lines of a span, in shares of the whole page. */
  sharesOf(span: Span): Rect[] {
    const whole = this.whole.getBoundingClientRect();
    return joinLines(this.map.rects(span)).map(({ x, y, width, height }) => ({
      x: (x - whole.x) / whole.width,
      y: (y - whole.y) / whole.height,
      width: width / whole.width,
      height: height / whole.height,
    }));
  }

  /** From shares of the page to where marks are drawn. */
  inPixels({ x, y, width, height }: Rect): Rect {
    const whole = this.wholeSize;
    return {
      x: x * whole.width,
      y: y * whole.height,
      width: width * whole.width,
      height: height * whole.height,
    };
  }

  get origin(): DOMRect {
    return this.whole.getBoundingClientRect();
  }

  destroy(): void {
    this.paintings++;
    this.dropCanvas();
    this.element.remove();
    this.proxy.cleanup();
  }

  /** WebKit frees a canvas's memory late unless it is emptied. */
  private dropCanvas(): void {
    this.canvas?.getContext('bitmaprenderer')?.transferFromImageBitmap(null);
    this.canvas?.remove();
  }
}
