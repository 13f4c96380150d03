import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Presentation, Rect } from '@protocol';
import { pageColours } from '@/domain/appearance';
import type { Size } from '../../reading/area';
import type { Point } from '../../reading/book-view';
import { MarkLayer } from '../../reading/mark-layer';
import { TextMap } from '../../reading/text-map';
import type { PageText } from '../analysis/types';
import type { PdfBook } from '../book';
import { USUAL_PAGE } from '../page-texts';
import { freeze } from '../paint';
import { paintThemed } from '../themed';
import { findInk } from './ink';
import { addLinks, type Link } from './links';
import { createTextLayer } from './text-layer';

export const create = (className: string): HTMLElement =>
  Object.assign(document.createElement('div'), { className });

export const selecting = (): boolean => getSelection()?.type === 'Range';

/** One page: its picture, with its text, links and highlights over it. */
export class Page {
  readonly element = create('pdf-page');
  readonly marks = new MarkLayer(document);
  /** Of the part that is shown, in points. */
  readonly size: Size;
  /** These three are filled by `addText`. */
  text: PageText | undefined;
  map = new TextMap();
  links = new Map<Element, Link>();
  /** The whole page, of which a crop shows only a part. */
  private readonly whole = create('pdf-whole');
  /** Where the whole page and the part that is shown lie on the sheet. */
  private wholeBox: Rect = { x: 0, y: 0, width: 1, height: 1 };
  private shownBox = this.wholeBox;
  private inkColumns: Rect[] | undefined;
  private canvas: HTMLCanvasElement | null = null;
  private paintings = 0;
  private paintedHeight = 0;

  /** `proxy` is null for a page that the file names but does not hold. `crop` is in shares of the page. */
  constructor(
    private readonly book: PdfBook,
    readonly number: number,
    private readonly proxy: PDFPageProxy | null,
    readonly crop: Rect,
    private readonly presentation: Presentation,
  ) {
    const { width, height } = proxy?.getViewport({ scale: 1 }) ?? USUAL_PAGE;
    this.size = { width: width * crop.width, height: height * crop.height };
    this.whole.append(this.marks.element);
    this.element.append(this.whole);
  }

  get dark(): boolean {
    return this.presentation.appearance.theme === 'night' && !this.presentation.appearance.originalColours;
  }

  get pixelsPerPoint(): number {
    return this.shownBox.height / this.size.height;
  }

  /** In reading order, in shares of the page. A scan has only one until `columns` has been asked. */
  get knownColumns(): Rect[] {
    return this.inkColumns ?? (this.text?.columns.length ? this.text.columns : [this.crop]);
  }

  async columns(): Promise<Rect[]> {
    const hasText = this.text?.blocks.some(({ kind }) => kind !== 'figure');
    // A page that can't be drawn has already said so.
    if (!hasText && this.proxy && !this.inkColumns)
      this.inkColumns = (await findInk(this.proxy).catch(() => null))?.columns;
    return this.knownColumns;
  }

  setBox(box: Rect): void {
    const { crop } = this;
    const [width, height] = [box.width / crop.width, box.height / crop.height];
    this.shownBox = box;
    this.wholeBox = { x: box.x - crop.x * width, y: box.y - crop.y * height, width, height };
    this.element.style.cssText = `left: ${box.x}px; top: ${box.y}px; width: ${box.width}px; height: ${box.height}px; --pixels-per-point: ${this.pixelsPerPoint}`;
    this.whole.style.cssText = `left: ${-crop.x * width}px; top: ${-crop.y * height}px; width: ${width}px; height: ${height}px`;
  }

  /** Paints it sharp for its present size. The old picture stays until then. */
  async paint(): Promise<void> {
    const painting = ++this.paintings;
    const { book } = this;
    const height = Math.round(this.shownBox.height * Math.max(devicePixelRatio, 1.5));
    if (height === this.paintedHeight) return;
    try {
      const painted = await paintThemed(book, this.number, this.crop, height, this.presentation.appearance);
      const canvas = await freeze(painted.canvas);
      if (painting !== this.paintings) return;
      this.paintedHeight = height;
      this.dropCanvas();
      this.element.prepend((this.canvas = Object.assign(canvas, { ariaHidden: 'true' })));
      if (!painted.complete) this.say('pageNotDrawn');
    } catch {
      // A page that has a picture at another size keeps it.
      if (!this.canvas) this.say('pageNotDrawn');
    } finally {
      // pdf.js would keep its decoded images, which for a scan are many times the size of the picture.
      this.proxy?.cleanup();
    }
  }

  async addText(): Promise<void> {
    const { book } = this;
    const [text, content] = await Promise.all([book.texts.of(this.number), book.texts.content(this.number)]);
    const layer = createTextLayer(text);
    this.whole.append(layer.element);
    Object.assign(this, { text, map: layer.map });
    // pdf.js reads damaged content as no content, so a blank page can't be told from a lost one.
    if (content.glyphs.length + content.drawings.length === 0) this.say('pageEmpty');
    if (this.proxy) this.links = await addLinks(this.proxy, this.whole);
  }

  /** From shares of the page to pixels from its own corner, which is where marks are drawn. */
  inPixels({ x, y, width, height }: Rect): Rect {
    const whole = this.wholeBox;
    return {
      x: x * whole.width,
      y: y * whole.height,
      width: width * whole.width,
      height: height * whole.height,
    };
  }

  onSheet(shares: Rect): Rect {
    const rect = this.inPixels(shares);
    return { ...rect, x: rect.x + this.wholeBox.x, y: rect.y + this.wholeBox.y };
  }

  fromSheet({ x, y, width, height }: Rect): Rect {
    const whole = this.wholeBox;
    return {
      x: (x - whole.x) / whole.width,
      y: (y - whole.y) / whole.height,
      width: width / whole.width,
      height: height / whole.height,
    };
  }

  onSurface(shares: Rect): Rect {
    const [rect, origin] = [this.inPixels(shares), this.whole.getBoundingClientRect()];
    return { ...rect, x: rect.x + origin.x, y: rect.y + origin.y };
  }

  fromSurface({ x, y }: Point): Point {
    const whole = this.whole.getBoundingClientRect();
    return { x: (x - whole.x) / whole.width, y: (y - whole.y) / whole.height };
  }

  destroy(): void {
    this.paintings++;
    this.dropCanvas();
    this.element.remove();
  }

  private say(label: 'pageNotDrawn' | 'pageEmpty'): void {
    const message = this.presentation.labels?.[label];
    if (this.element.querySelector('.pdf-message')) return;
    const element = this.element.appendChild(Object.assign(create('pdf-message'), { textContent: message }));
    element.setAttribute('role', 'note');
    element.style.color = pageColours(this.presentation.appearance.theme).quiet;
  }

  /** WebKit frees a canvas's memory late unless it is emptied. */
  private dropCanvas(): void {
    if (!this.canvas) return;
    // Emptying makes a blank picture of the canvas's size.
    Object.assign(this.canvas, { width: 1, height: 1 })
      .getContext('bitmaprenderer')
      ?.transferFromImageBitmap(null);
    this.canvas.remove();
  }
}
