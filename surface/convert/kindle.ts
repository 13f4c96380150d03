/** MOBI and AZW3, through foliate-js's parser. */
import { unzlibSync } from 'fflate';
import { MOBI, type MobiBook, type MobiLink, type NcxEntry } from 'foliate-js/mobi.js';
import type { BookFile } from '../book-file';
import { loadBlob } from '../load';
import { RefusedError } from '../refusal';
import { chapterName, type ContentsLink, type Description, type EpubWriter } from './epub-writer';
import { headingOf, isBlank, meantBy, parseSection, serialiseSection } from './kindle-markup';
import { bytewise, mediaTypeOf } from './media-type';
import { readKindleHeader, withMobiHeader } from './palm-database';

const BLOB_URL = /blob:[^\s"')<>]+/g;
const INNER_LINK = 'a[href^="filepos:"], a[href^="kindle:pos:"]';
const LANDMARKS = { text: 'bodymatter', start: 'bodymatter', toc: 'toc', notes: 'endnotes' };

/** The parser names pictures, fonts and styles by blob URLs. This packs each once, and puts its name in their place. */
function resourcePacker(writer: EpubWriter): (text: string) => Promise<string> {
  const names = new Map<string, string>();
  return async function pack(text) {
    for (const url of new Set(text.match(BLOB_URL))) {
      // The book's own text may speak of a blob URL, which leads nowhere and stays as it is.
      const blob = names.has(url) ? null : await loadBlob(url).catch(() => null);
      if (!blob) continue;
      const bytes = new Uint8Array(await blob.arrayBuffer());
      const isText = /css|svg/.test(blob.type);
      names.set(
        url,
        isText
          ? writer.addFile(await pack(await blob.text()), blob.type)
          : writer.addFile(bytes, mediaTypeOf(bytes)),
      );
    }
    return text.replace(BLOB_URL, (url) => names.get(url) ?? url);
  };
}

/** Gives the address in the EPUB of a link in the book, and an id to its target. */
function linker(book: MobiBook, documents: (Document | null)[]): (href: string) => Promise<string | null> {
  let ids = 0;
  return async (href) => {
    // A link that leads nowhere is no reason to refuse the book.
    const destination = await Promise.resolve(href)
      .then(book.resolveHref.bind(book))
      .catch(() => undefined);
    if (!destination || destination.index < 0) return null;
    // A blank section is left out, and the next one takes its links.
    const chapter = documents.slice(0, destination.index).filter(Boolean).length;
    if (chapter === documents.filter(Boolean).length) return null;
    const document = documents[destination.index];
    const anchor = document && destination.anchor(document);
    if (!anchor || anchor === document.body) return chapterName(chapter);
    return `${chapterName(chapter)}#${encodeURIComponent((meantBy(anchor).id ||= `target-${++ids}`))}`;
  };
}

async function contentsOf(links: MobiLink[], link: ReturnType<typeof linker>): Promise<ContentsLink[]> {
  const contents: ContentsLink[] = [];
  for (const { label, href, subitems = [] } of links) {
    const [address, children] = [await link(href), await contentsOf(subitems, link)];
    contents.push(...(address && label ? [{ title: label, href: address, children }] : children));
  }
  return contents;
}

const fromNcx = ({ label, offset, children }: NcxEntry): MobiLink => ({
  label,
  href: `filepos:${String(offset).padStart(10, '0')}`,
  subitems: children?.map(fromNcx),
});

async function convert(file: BookFile, writer: EpubWriter): Promise<Description> {
  const parser = new MOBI({ unzlib: unzlibSync });
  const book = await parser.open(file);
  // An AZW3's links count bytes, and the parser takes them for characters. A second one, reading bytes, follows them.
  const byBytes = book.rendition
    ? await Object.assign(new MOBI({ unzlib: unzlibSync }), { decode: bytewise }).open(file)
    : book;
  try {
    const documents: (Document | null)[] = [];
    for (const section of book.sections) {
      const document = section.load && (await parseSection(await loadBlob(await section.load())));
      documents.push(document && !isBlank(document) ? document : null);
    }
    const link = linker(byBytes, documents);
    for (const anchor of documents.flatMap((document) => [
      ...(document?.querySelectorAll(INNER_LINK) ?? []),
    ])) {
      const address = await link(anchor.getAttribute('href') ?? '');
      if (address) anchor.setAttribute('href', address);
      else anchor.removeAttribute('href');
    }
    const toc = book.toc?.length
      ? book.toc
      : book.rendition
        ? []
        : ((await parser.getNCX()) ?? []).map(fromNcx);
    const contents = await contentsOf(toc, link);
    const landmarks: Description['landmarks'] = {};
    for (const [type, name] of Object.entries(LANDMARKS)) {
      const found = book.landmarks?.find((landmark) => landmark.type?.includes(type));
      if (found) landmarks[name] ??= (await link(found.href)) ?? undefined;
    }

    const pack = resourcePacker(writer);
    for (const document of documents)
      if (document) writer.addChapter(await pack(serialiseSection(document)), headingOf(document));
    const cover = await book.getCover().then((blob) => blob?.arrayBuffer());
    const { title, author = [], language, description, subject } = book.metadata;
    return {
      title,
      // calibre writes this where it was given no author.
      authors: author.filter((name) => name !== 'Unknown'),
      language: [language].flat()[0],
      summary: description,
      subjects: subject,
      cover: cover && writer.addFile(new Uint8Array(cover), mediaTypeOf(new Uint8Array(cover))),
      fixed: book.rendition?.layout === 'pre-paginated',
      rightToLeft: book.dir === 'rtl',
      contents,
      landmarks,
    };
  } finally {
    book.destroy();
  }
}

export async function convertKindle(file: BookFile, writer: EpubWriter): Promise<Description> {
  const { version } = await readKindleHeader(file);
  return convert(version > 0 ? file : await withMobiHeader(file), writer).catch((cause: unknown) => {
    // The parser throws whatever a bad record happens to cause.
    throw cause instanceof RefusedError ? cause : new RefusedError('damaged', { cause });
  });
}
