/** Books in other formats, which can be converted to EPUB. The bytes decide the format, not the name. */
import type { OtherFormat } from '@protocol';
import type { BookFile } from '../book-file';
import { decodeText } from '../epub/unpack/xml';
import { openZip } from '../epub/unpack/zip';
import { RefusedError } from '../refusal';
import { comicPages, convertComic } from './comic';
import { EpubWriter, type Description } from './epub-writer';
import { convertFictionBook } from './fictionbook';
import { convertKindle } from './kindle';
import { bytewise } from './media-type';
import { readKindleHeader } from './palm-database';

const HEADER_BYTES = 4096;
/** AZW3 is version 8 of MOBI. */
const AZW3_VERSION = 8;

interface Source {
  format: OtherFormat;
  /** The book itself, where the file is only its wrapping. */
  unwrapped?(): Promise<Blob>;
  convert(writer: EpubWriter): Description | Promise<Description>;
}

async function openSource(file: BookFile): Promise<Source | null> {
  const header = new Uint8Array(await file.slice(0, HEADER_BYTES).arrayBuffer());
  const start = bytewise(header);
  // The first is a Kindle's newer format, which is only ever seen with DRM.
  if (/^.DRMION/s.test(start)) throw new RefusedError('protected');
  if (/^.{60}(BOOKMOBI|TEXtREAd)/s.test(start)) {
    const { isProtected, version } = await readKindleHeader(file);
    if (isProtected) throw new RefusedError('protected');
    return {
      format: version >= AZW3_VERSION ? 'AZW3' : 'MOBI',
      convert: (writer) => convertKindle(file, writer),
    };
  }
  if (start.startsWith('PK')) {
    const zip = await openZip(file);
    const books = zip.paths.filter((path) => /\.fb2$/i.test(path));
    const [book] = books;
    if (book && books.length === 1)
      return {
        format: 'FB2',
        unwrapped: async () => new Blob([await zip.read(book)]),
        convert: async (writer) => convertFictionBook(await zip.read(book), writer),
      };
    return comicPages(zip).length > 0
      ? { format: 'CBZ', convert: (writer) => convertComic(zip, writer) }
      : null;
  }
  if (!/<([\w-]+:)?FictionBook\b/i.test(decodeText(header))) return null;
  return {
    format: 'FB2',
    convert: async (writer) => convertFictionBook(new Uint8Array(await file.arrayBuffer()), writer),
  };
}

export const otherFormatOf = async (file: BookFile): Promise<OtherFormat | null> =>
  (await openSource(file))?.format ?? null;

/** `sourceId` is the SHA-256 of the book, zipped or not. */
export async function convertToEpub(
  file: BookFile,
  hash: (file: BookFile) => Promise<string>,
): Promise<{ epub: Blob; sourceId: string }> {
  const source = await openSource(file);
  if (!source) throw new RefusedError('unsupported');
  const [writer, sourceId] = [new EpubWriter(), await hash((await source.unwrapped?.()) ?? file)];
  return { epub: writer.finish(await source.convert(writer), `urn:sha256:${sourceId}`), sourceId };
}
