import { strToU8, zipSync } from 'fflate';

/** Trusted text of the app's own, which holds no markup characters. */
export interface SampleText {
  title: string;
  author: string;
  chapters: [title: string, ...paragraphs: string[]][];
}

const XHTML = 'xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"';
const STYLE =
  'h1 { margin: 1.5em 0 1em; font-size: 1.5em; text-align: center } p { margin: 0 } p + p { text-indent: 1.3em }';

function cover({ title }: SampleText): string {
  const lines = title.split(' ').map((word, index) => `<text x="200" y="${120 + 52 * index}">${word}</text>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 600" width="400" height="600"><rect width="400" height="600" fill="#24493f"/>
<circle cx="200" cy="420" r="86" fill="none" stroke="#f6ead0" stroke-width="3"/><path d="M200 420V346a74 74 0 0 1 64 111z" fill="#e9966b"/>
<g fill="#f6ead0" font-family="Georgia, serif" font-size="42" text-anchor="middle">${lines.join('')}</g></svg>`;
}

/** The same bytes on every device, so that it is one book on all of them. */
export function buildSample(text: SampleText, language: string): Uint8Array<ArrayBuffer> {
  const page = (title: string, body: string) =>
    `<html ${XHTML} lang="${language}"><head><title>${title}</title><style>${STYLE}</style></head><body>${body}</body></html>`;
  const each = (write: (name: string, title: string) => string) =>
    text.chapters.map(([title], index) => write(`c${index + 1}`, title)).join('');
  const entries = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml':
      '<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0"><rootfiles><rootfile full-path="package.opf" media-type="application/oebps-package+xml"/></rootfiles></container>',
    'package.opf': `<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id"><metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="id">reading-focus-timer-sample-${language}</dc:identifier><dc:title>${text.title}</dc:title><dc:creator>${text.author}</dc:creator><dc:language>${language}</dc:language></metadata>
<manifest><item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/><item id="cover" href="cover.svg" media-type="image/svg+xml" properties="cover-image"/>
${each((name) => `<item id="${name}" href="${name}.xhtml" media-type="application/xhtml+xml"/>`)}</manifest><spine>${each((name) => `<itemref idref="${name}"/>`)}</spine></package>`,
    'nav.xhtml': page(
      text.title,
      `<nav epub:type="toc"><ol>${each((name, title) => `<li><a href="${name}.xhtml">${title}</a></li>`)}</ol></nav>`,
    ),
    'cover.svg': cover(text),
    ...Object.fromEntries(
      text.chapters.map(([title, ...paragraphs], index) => [
        `c${index + 1}.xhtml`,
        page(title, `<h1>${title}</h1>${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('')}`),
      ]),
    ),
  };
  // A zip holds local time, so a local date is the same in every zone.
  const options = { level: 0, mtime: new Date(2027, 0, 1, 12) } as const;
  return zipSync(
    Object.fromEntries(Object.entries(entries).map(([path, content]) => [path, strToU8(content)])),
    options,
  ) as Uint8Array<ArrayBuffer>;
}
