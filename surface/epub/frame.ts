import type { Rect } from '@protocol';
import type { Point } from '../reading/book-view';
import { MarkLayer } from '../reading/mark-layer';
import { TextMap } from '../reading/text-map';
import { Paths } from './cfi';
import { mapText } from './map-text';
import { FILE, parseBody } from './markup';
import type { Publication } from './publication';
import { BOOK_URL, type Sheet } from './style/css-links';
import { copyWithoutHyphens } from './style/hyphenation';
import { adaptStyleAttributes } from './style/publisher-css';

/** WebKit fires no listeners in a frame without `allow-scripts`, so it is the policy that keeps scripts from running. */
const SANDBOX = 'allow-same-origin allow-scripts';
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src blob: data:; font-src blob: data:; media-src blob: data:; form-action 'none'; base-uri 'none'";
const BLANK = `<!doctype html><meta http-equiv="Content-Security-Policy" content="${POLICY}"><style></style>`;

/** A part of a section. */
export interface Unit {
  section: number;
  part: number;
}

export interface Filling {
  bookCss: Sheet[];
  /** The reader's own rules, which may depend on the part and on its `style` attributes. */
  readerCss(body: Element, ownStyles: string[]): string;
  /** Runs while the pictures load. */
  prepare?(text: string): Promise<unknown>;
  /** Takes out of the part what is to be shown, where that is not all of it. */
  excerpt?(body: Element): Element;
}

/** An iframe that shows one part after another without ever navigating. */
export class Frame {
  unit: Unit = { section: 0, part: 0 };
  /** Where the part's text begins in its section. */
  start = 0;
  map = new TextMap();
  paths: Paths;
  readonly marks: MarkLayer;
  readonly document: Document;
  readonly window: Window;
  private urls: string[] = [];
  private cssSource = '';
  private cssUrls: string[] = [];
  private readonly readerSheet: HTMLStyleElement;

  private constructor(readonly element: HTMLIFrameElement) {
    this.document = element.contentDocument as Document;
    this.window = element.contentWindow as Window;
    this.paths = new Paths(this.document.body);
    this.marks = new MarkLayer(this.document);
    this.document.documentElement.append(this.marks.element);
    this.readerSheet = this.document.querySelector('style') as HTMLStyleElement;
    copyWithoutHyphens(this.document);
  }

  /** `parent` has to stay in the document meanwhile. */
  static async create(parent: HTMLElement): Promise<Frame> {
    const element = Object.assign(document.createElement('iframe'), { srcdoc: BLANK });
    element.setAttribute('sandbox', SANDBOX);
    await new Promise((onload) => parent.append(Object.assign(element, { onload })));
    return new Frame(element);
  }

  /** Puts a part in, with its pictures loaded, without laying it out. */
  async fill(
    book: Publication,
    unit: Unit,
    { bookCss, readerCss, prepare, excerpt }: Filling,
  ): Promise<void> {
    const [section, markup] = await Promise.all([
      book.section(unit.section),
      book.markup(unit.section, unit.part),
    ]);
    const parsed = parseBody(markup);
    const ownStyles = book.item(unit.section).fixed ? [] : adaptStyleAttributes(parsed);
    const body = this.document.adoptNode(excerpt?.(parsed) ?? parsed);
    const { origin, start } = section.parts[unit.part] ?? { origin: [], start: 0 };
    const map = mapText(body);
    const stale = this.urls;
    this.urls = [];
    await Promise.all([this.attachFiles(book, body), this.setBookCss(book, bookCss), prepare?.(map.text)]);

    // What the last part left would stretch this one, or keep it scrolled out of view.
    this.marks.draw([], { dark: false, behind: true });
    this.marks.reach(0, 0);
    this.document.body.replaceChildren();
    this.window.scrollTo(0, 0);
    const root = this.document.documentElement;
    for (const name of root.getAttributeNames()) root.removeAttribute(name);
    for (const [name, value] of section.rootAttributes) root.setAttribute(name, value);
    const rules = readerCss(body, ownStyles);
    if (this.readerSheet.textContent !== rules) this.readerSheet.textContent = rules;
    this.document.body.replaceWith(body);
    stale.forEach((url) => URL.revokeObjectURL(url));
    Object.assign(this, { unit, start, map, paths: new Paths(body, origin) });
  }

  /** Waits for the fonts that the book brings, which load only once a layout has asked for them. */
  async ownFontsLoaded(): Promise<void> {
    if (this.cssUrls.length === 0) return;
    this.document.body.getBoundingClientRect();
    await this.document.fonts.ready;
  }

  /** For a frame that will not be used again. */
  destroy(): void {
    this.element.remove();
    for (const url of [...this.urls, ...this.cssUrls]) URL.revokeObjectURL(url);
  }

  setBox({ x, y, width, height }: Rect, scale = 1): void {
    this.element.style.cssText = `left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px; ${scale === 1 ? '' : `transform: scale(${scale})`}`;
  }

  /** From what is in view to the whole document, in which marks are drawn. */
  inDocument({ x, y, width, height }: Rect): Rect {
    return { x: x + this.window.scrollX, y: y + this.window.scrollY, width, height };
  }

  onSurface({ x, y, width, height }: Rect): Rect {
    const { box, scale } = this.placement();
    return { x: box.x + x * scale, y: box.y + y * scale, width: width * scale, height: height * scale };
  }

  fromSurface({ x, y }: Point): Point {
    const { box, scale } = this.placement();
    return this.inDocument({ x: (x - box.x) / scale, y: (y - box.y) / scale, width: 0, height: 0 });
  }

  private placement(): { box: DOMRect; scale: number } {
    const box = this.element.getBoundingClientRect();
    return { box, scale: box.width / this.element.offsetWidth };
  }

  private async urlOf(book: Publication, path: string, owner: string[]): Promise<string> {
    const blob = await book.blob(path);
    const url = blob ? URL.createObjectURL(blob) : 'data:,';
    owner.push(url);
    return url;
  }

  private async withUrls(book: Publication, css: string, owner: string[]): Promise<string> {
    const paths = [...new Set(Array.from(css.matchAll(BOOK_URL), ([, path = '']) => path))];
    const urls = await Promise.all(paths.map((path) => this.urlOf(book, decodeURIComponent(path), owner)));
    return css.replace(BOOK_URL, (_, path: string) => urls[paths.indexOf(path)] ?? '');
  }

  private async setBookCss(book: Publication, sheets: Sheet[]): Promise<void> {
    const source = book.id + JSON.stringify(sheets);
    if (this.cssSource === source) return;
    this.cssSource = '';
    this.cssUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    const elements = await Promise.all(
      sheets.map(async ({ css, media }) =>
        Object.assign(this.document.createElement('style'), {
          media,
          textContent: await this.withUrls(book, css, this.cssUrls),
        }),
      ),
    );
    while (this.readerSheet.previousElementSibling?.localName === 'style')
      this.readerSheet.previousElementSibling.remove();
    this.readerSheet.before(...elements);
    this.cssSource = source;
  }

  private async attachFiles(book: Publication, body: Element): Promise<void> {
    const styled = [body, ...body.querySelectorAll('[style*="book:"]')].map(async (element) => {
      const css = element.getAttribute('style');
      if (css) element.setAttribute('style', await this.withUrls(book, css, this.urls));
    });
    const showing = [...body.querySelectorAll(`[${FILE}]`)].map(async (element) => {
      const source = this.urlOf(book, element.getAttribute(FILE) ?? '', this.urls);
      const [width, height] = ['width', 'height'].map((name) => Number(element.getAttribute(name)));
      if (element.localName !== 'img')
        return element.setAttribute('ownerSVGElement' in element ? 'href' : 'src', await source);
      // A picture's size has to be known before the text flows around it. A generated book states it, and draws late.
      const late = book.generated && width && height;
      await load(element, late ? placeholder(width, height) : await source);
      // One that fails to draw shows as a broken picture, with its description.
      if (late) void source.catch(() => 'data:,').then((url) => load(element, url));
    });
    await Promise.all([...styled, ...showing]);
    body.querySelectorAll<HTMLMediaElement>('audio, video').forEach((media) => media.load());
  }
}

const placeholder = (width: number, height: number): string =>
  `data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`;

/** A picture that can't be drawn shows its description. */
function load(image: Element, url: string): Promise<unknown> {
  return new Promise((done) => {
    for (const name of ['load', 'error']) image.addEventListener(name, done);
    image.setAttribute('src', url);
  });
}
