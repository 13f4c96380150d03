import { BlobReader, ZipReader, type Entry } from '@zip.js/zip.js/lib/zip-core.js';
import { inflateSync } from 'fflate';
import { crc32 } from 'hash-wasm';
import { MAX_BOOK_ENTRIES, MAX_UNPACKED_BYTES } from '@/domain/limits';
import { RefusedError } from '../../refusal';
import { pathKey } from '../paths';

const LOCAL_HEADER_BYTES = 30;
const STORED = 0;
/** A file up to this size is read in one go, which is far quicker than a read for each entry. */
const WHOLE_FILE_BYTES = 32 * 1024 * 1024;
const LITTER = /(^|\/)(__MACOSX\/|\._)/;

export interface Zip {
  paths: string[];
  /** The path as the zip spells it, or null when there is no such file. */
  find(path: string): string | null;
  read(path: string): Promise<Uint8Array<ArrayBuffer>>;
}

async function listEntries(file: Blob): Promise<Entry[]> {
  const entries: Entry[] = [];
  let unpacked = 0;
  // Many packers write UTF-8 names without the flag that says so.
  const reader = new ZipReader(new BlobReader(file), {
    filenameEncoding: 'utf-8',
    strictness: 'tolerant',
    filenameValidation: 'tolerant',
    // Otherwise a large file that is cut short, or has stray bytes at its end, is read whole in search of the directory.
    maxAppendedDataSize: WHOLE_FILE_BYTES,
  });
  // The total is known from the first entry on, so too many are refused at once.
  let total = 0;
  for await (const entry of reader.getEntriesGenerator({ onprogress: (_, all) => void (total = all) })) {
    if (Math.max(entries.push(entry), total) > MAX_BOOK_ENTRIES) throw new RefusedError('tooManyEntries');
    if ((unpacked += entry.uncompressedSize) > MAX_UNPACKED_BYTES) throw new RefusedError('unpackedTooLarge');
  }
  return entries.filter((entry) => !entry.directory && !LITTER.test(entry.filename));
}

export async function openZip(file: Blob): Promise<Zip> {
  const [entries, whole] = await Promise.all([
    listEntries(file),
    file.size <= WHOLE_FILE_BYTES ? file.arrayBuffer() : null,
  ]);
  const pathOf = (entry: Entry) => entry.filename.replaceAll('\\', '/').replace(/^\.?\/+/, '');
  const byPath = new Map(entries.map((entry) => [pathOf(entry), entry]));
  const byKey = new Map([...byPath.keys()].map((path) => [pathKey(path), path]));
  const slice = async (start: number, length: number) =>
    new Uint8Array(
      whole?.slice(start, start + length) ?? (await file.slice(start, start + length).arrayBuffer()),
    );

  return {
    paths: [...byPath.keys()],
    find: (path) => (byPath.has(path) ? path : (byKey.get(pathKey(path)) ?? null)),
    async read(path) {
      const entry = byPath.get(path);
      if (!entry) throw new Error(`The book has no ${path}`);
      if (entry.encrypted) throw new RefusedError('protected');
      const header = new DataView((await slice(entry.offset, LOCAL_HEADER_BYTES)).buffer);
      const start =
        entry.offset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
      const packed = await slice(start, entry.compressedSize);
      // Unpacking into a buffer of the stated size means that a false size can't take more memory.
      const bytes =
        entry.compressionMethod === STORED
          ? packed
          : inflateSync(packed, { out: new Uint8Array(entry.uncompressedSize) });
      if (entry.signature && parseInt(await crc32(bytes), 16) !== entry.signature >>> 0)
        throw new RefusedError('damaged');
      return bytes as Uint8Array<ArrayBuffer>;
    },
  };
}
