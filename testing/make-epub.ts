import { strToU8, zipSync } from 'fflate';

const FILLER = 'The lamp was lit, the kettle was on, and nobody in the house had anywhere else to be.';

export const xhtml = (body, head = '') =>
  `<?xml version="1.0" encoding="utf-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"><head><title>Section</title>${head}</head><body>${body}</body></html>`;

/** Paragraphs of about 300 characters, each of which names itself. */
export const prose = (label, paragraphs) =>
  Array.from(
    { length: paragraphs },
    (_, index) => `<p>${label} paragraph ${index + 1} begins here. ${`${FILLER} `.repeat(3)}</p>`,
  ).join('\n');

export const chapter = (number, paragraphs = 25) => ({
  title: `Chapter ${number}`,
  markup: xhtml(`<h1>Chapter ${number}</h1>${prose(`Part ${number}`, paragraphs)}`),
});

/** The files of a book, by their path in the zip. A chapter is `{ title, markup, name?, type?, properties? }`. */
export function epubFiles({
  title = 'A Generated Book',
  authors = ['The Test Suite'],
  language = 'en',
  chapters = [1, 2, 3, 4, 5].map((number) => chapter(number)),
  metadata = '',
  manifest = '',
  nav = '',
  files = {},
} = {}) {
  const nameOf = (index) => chapters[index].name ?? `c${index + 1}.xhtml`;
  const each = (write) => chapters.map((entry, index) => write(entry, index)).join('');
  return {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': `<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0"><rootfiles>
      <rootfile full-path="book/package.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`,
    'book/package.opf': `<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id">
      <metadata xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:identifier id="id">generated: ${title}</dc:identifier>
      <dc:title>${title}</dc:title>${authors.map((name) => `<dc:creator>${name}</dc:creator>`).join('')}
      <dc:language>${language}</dc:language>${metadata}</metadata>
      <manifest><item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>${manifest}
      ${each(({ type = 'application/xhtml+xml' }, index) => `<item id="c${index}" href="${nameOf(index)}" media-type="${type}"/>`)}</manifest>
      <spine>${each(({ properties = '' }, index) => `<itemref idref="c${index}" properties="${properties}"/>`)}</spine></package>`,
    'book/nav.xhtml': xhtml(
      `<nav epub:type="toc"><ol>${each((entry, index) => `<li><a href="${nameOf(index)}">${entry.title}</a></li>`)}</ol></nav>${nav}`,
    ),
    ...Object.fromEntries(chapters.map((entry, index) => [`book/${nameOf(index)}`, entry.markup])),
    ...files,
  };
}

export const zipFiles = (files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, content]) => [
        path,
        typeof content === 'string' ? strToU8(content) : [content, { level: 0 }],
      ]),
    ),
    { mtime: new Date(2027, 0, 1) },
  );

/** A file as `{ name, bytes }`. By default it has five chapters of five pages. */
export const makeEpub = (options = {}) => ({
  name: options.name ?? 'generated.epub',
  bytes: zipFiles(epubFiles(options)),
});
