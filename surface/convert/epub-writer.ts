/** Packs an EPUB 3 whose files all lie in one folder. The same content gives the same bytes on every device. */
import { escapeUTF8 } from 'entities';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { MAX_BOOK_BYTES, MAX_BOOK_ENTRIES } from '@/domain/limits';
import { RefusedError } from '../refusal';

const FOLDER = 'book';
/** A zip holds local time, so a local date is the same in every zone. */
const MODIFIED = new Date(2000, 0, 1, 12);
const XHTML_TYPE = 'application/xhtml+xml';
const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/svg+xml': 'svg',
  'application/octet-stream': 'bin',
};

export interface ContentsLink {
  title: string;
  href: string;
  children: ContentsLink[];
}

export interface Description {
  /** Empty where the source has none. */
  title: string;
  authors: string[];
  language?: string;
  summary?: string;
  subjects?: string[];
  series?: { name: string; number?: string };
  /** The name of a file that was added. */
  cover?: string;
  fixed?: boolean;
  rightToLeft?: boolean;
  contents: ContentsLink[];
  /** By their `epub:type`. */
  landmarks?: Record<string, string | undefined>;
}

/** Leaves out the control characters that XML forbids. */
export const wellFormed = (text: string): string => text.replace(/[^\t\n\r -\ufffd]/g, '');

export const escaped = (text: string): string => escapeUTF8(wellFormed(text));

export const chapterName = (index: number): string => `text-${index + 1}.xhtml`;

export const page = (body: string, head = ''): string =>
  `<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"><head><title></title>${head}</head><body>${body}</body></html>`;

const tag = (name: string, text: string | undefined, attributes = ''): string =>
  text ? `<${name}${attributes}>${escaped(text)}</${name}>` : '';

const list = (links: ContentsLink[]): string =>
  links.length === 0
    ? ''
    : `<ol>${links.map(({ title, href, children }) => `<li><a href="${escaped(href)}">${escaped(title)}</a>${list(children)}</li>`).join('')}</ol>`;

function navigation({ contents, landmarks = {} }: Description): string {
  const marks = Object.entries(landmarks).flatMap(([type, href]) =>
    href ? `<li><a epub:type="${type}" href="${escaped(href)}">${type}</a></li>` : [],
  );
  const hidden =
    marks.length > 0 ? `<nav epub:type="landmarks" hidden=""><ol>${marks.join('')}</ol></nav>` : '';
  return page(`<nav epub:type="toc">${list(contents)}</nav>${hidden}`);
}

function metadata(book: Description, identifier: string): string {
  return [
    tag('dc:identifier', identifier, ' id="id"'),
    tag('dc:title', book.title),
    ...book.authors.map((author) => tag('dc:creator', author)),
    tag('dc:language', book.language),
    tag('dc:description', book.summary),
    ...(book.subjects ?? []).map((subject) => tag('dc:subject', subject)),
    tag('meta', book.series?.name, ' property="belongs-to-collection" id="series"'),
    tag('meta', book.series?.name && 'series', ' refines="#series" property="collection-type"'),
    tag('meta', book.series?.name && book.series.number, ' refines="#series" property="group-position"'),
    tag('meta', book.fixed ? 'pre-paginated' : '', ' property="rendition:layout"'),
    tag('meta', '2000-01-01T12:00:00Z', ' property="dcterms:modified"'),
  ].join('');
}

export class EpubWriter {
  private readonly parts: Blob[] = [];
  private readonly zip: Zip;
  private readonly items: { name: string; type: string }[] = [];
  private readonly spine: string[] = [];
  /** Each chapter's first heading. They stand in for contents that the book lacks. */
  private readonly headings: ContentsLink[] = [];
  private bytes = 0;

  constructor() {
    this.zip = new Zip((error, chunk) => {
      if (error) throw error;
      this.bytes += chunk.length;
      this.parts.push(new Blob([chunk]));
    });
    this.pack('mimetype', strToU8('application/epub+zip'));
    this.pack(
      'META-INF/container.xml',
      `<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0"><rootfiles><rootfile full-path="${FOLDER}/package.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`,
    );
  }

  /** Gives the file's name. */
  addFile(content: Uint8Array | string, type: string): string {
    const name = `file-${this.items.length + 1}.${EXTENSIONS[type] ?? type.replace(/.*\/|\W/g, '')}`;
    this.add(name, type, content);
    return name;
  }

  /** The chapters are named by `chapterName`, in the order that they are added. */
  addChapter(markup: string, heading = ''): string {
    const name = chapterName(this.spine.length);
    this.spine.push(name);
    if (heading) this.headings.push({ title: heading, href: name, children: [] });
    this.add(name, XHTML_TYPE, markup);
    return name;
  }

  finish(book: Description, identifier: string): Blob {
    if (this.spine.length === 0) throw new RefusedError('damaged');
    const start = { title: book.title || '1', href: chapterName(0), children: [] };
    const contents = [book.contents, this.headings].find((links) => links.length > 0) ?? [start];
    this.add('nav.xhtml', XHTML_TYPE, navigation({ ...book, contents }));
    const manifest = this.items.map(({ name, type }) => {
      const properties = name === 'nav.xhtml' ? 'nav' : name === book.cover ? 'cover-image' : null;
      return `<item id="${name}" href="${name}" media-type="${escaped(type)}"${properties ? ` properties="${properties}"` : ''}/>`;
    });
    const spine = this.spine.map((name) => `<itemref idref="${name}"/>`);
    this.pack(
      `${FOLDER}/package.opf`,
      `<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">${metadata(book, identifier)}</metadata>
<manifest>${manifest.join('')}</manifest>
<spine${book.rightToLeft ? ' page-progression-direction="rtl"' : ''}>${spine.join('')}</spine></package>`,
    );
    this.zip.end();
    return new Blob(this.parts);
  }

  private add(name: string, type: string, content: Uint8Array | string): void {
    if (this.items.push({ name, type }) > MAX_BOOK_ENTRIES) throw new RefusedError('tooManyEntries');
    this.pack(`${FOLDER}/${name}`, content);
  }

  /** Text is compressed. Pictures and fonts are already. */
  private pack(path: string, content: Uint8Array | string): void {
    const isText = typeof content === 'string';
    const entry = Object.assign(isText ? new ZipDeflate(path) : new ZipPassThrough(path), {
      mtime: MODIFIED,
    });
    this.zip.add(entry);
    entry.push(isText ? strToU8(content) : content, true);
    if (this.bytes > MAX_BOOK_BYTES) throw new RefusedError('fileTooLarge');
  }
}
