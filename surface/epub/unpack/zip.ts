import { Reader, ZipReader, type Entry } from '@zip.js/zip.js/lib/zip-core.js';
import { inflateSync } from 'fflate';
import { crc32 } from 'hash-wasm';
import { MAX_BOOK_ENTRIES, MAX_UNPACKED_BYTES } from '@/domain/limits';
import type { BookFile } from '../../book-file';
import { RefusedError } from '../../refusal';
import { pathKey } from '../paths';

const LOCAL_HEADER_BYTES = 30;
/** An entry's name and extra fields nearly always fit in this, so one read gets its header and its data. */
const USUAL_FIELD_BYTES = 1024;
const STORED = 0;
/** A blob up to this size is read in one go, which is far quicker than a read for each entry. */
const WHOLE_FILE_BYTES = 32 * 1024 * 1024;
const LITTER = /(^|\/)(__MACOSX\/|\._)/;

export interface Zip {
  paths: string[];
  /** The path as the zip spells it, or null when there is no such file. */
  find(path: string): string | null;
  read(path: string): Promise<Uint8Array<ArrayBuffer>>;
}

type ReadBytes = (start: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;

async function listEntries(size: number, read: ReadBytes): Promise<Entry[]> {
  const entries: Entry[] = [];
  let unpacked = 0;
  let readFailure: unknown;
  const readUint8Array: ReadBytes = (start, length) =>
    read(start, length).catch((error: unknown) => Promise.reject((readFailure = error)));
  // Many packers write UTF-8 names without the flag that says so.
  const reader = new ZipReader(Object.assign(new Reader(null), { size, readUint8Array }), {
    filenameEncoding: 'utf-8',
    strictness: 'tolerant',
    filenameValidation: 'tolerant',
    // Otherwise a large file that is cut short, or has stray bytes at its end, is read whole in search of the directory.
    maxAppendedDataSize: WHOLE_FILE_BYTES,
  });
  // The total is known from the first entry on, so too many are refused at once.
  let total = 0;
  try {
    for await (const entry of reader.getEntriesGenerator({ onprogress: (_, all) => void (total = all) })) {
      if (Math.max(entries.push(entry), total) > MAX_BOOK_ENTRIES) throw new RefusedError('tooManyEntries');
      if ((unpacked += entry.uncompressedSize) > MAX_UNPACKED_BYTES)
        throw new RefusedError('unpackedTooLarge');
    }
  } catch (cause) {
    // zip.js reports a bad zip with a plain Error, or a RangeError where a record is cut short.
    const badZip = cause instanceof Error && ['Error', 'RangeError'].includes(cause.name);
    throw readFailure ?? (badZip ? new RefusedError('damaged', { cause }) : cause);
  }
  return entries.filter((entry) => !entry.directory && !LITTER.test(entry.filename));
}

async function readPacked(entry: Entry, read: ReadBytes): Promise<Uint8Array<ArrayBuffer>> {
  const { offset, compressedSize } = entry;
  const bytes = await read(offset, LOCAL_HEADER_BYTES + USUAL_FIELD_BYTES + compressedSize);
  if (bytes.length < LOCAL_HEADER_BYTES) throw new RefusedError('damaged');
  const header = new DataView(bytes.buffer);
  const start = LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  return start + compressedSize <= bytes.length
    ? bytes.subarray(start, start + compressedSize)
    : read(offset + start, compressedSize);
}

function unpack(entry: Entry, packed: Uint8Array<ArrayBuffer>): Uint8Array<ArrayBuffer> {
  if (entry.compressionMethod === STORED) return packed;
  // Unpacking into a buffer of the stated size means that a false size can't take more memory.
  const out = new Uint8Array(entry.uncompressedSize);
  try {
    return inflateSync(packed, { out }) as Uint8Array<ArrayBuffer>;
  } catch (cause) {
    throw new RefusedError('damaged', { cause });
  }
}

/** A fault of the zip is thrown as a `RefusedError`. Any other error, such as a failed read, is not the file's fault. */
export async function openZip(file: BookFile): Promise<Zip> {
  const whole = file instanceof Blob && file.size <= WHOLE_FILE_BYTES ? await file.arrayBuffer() : null;
  const readBytes: ReadBytes = async (start, length) =>
    new Uint8Array(
      whole?.slice(start, start + length) ?? (await file.slice(start, start + length).arrayBuffer()),
    );
  const entries = await listEntries(file.size, readBytes);
  const pathOf = (entry: Entry) => entry.filename.replaceAll('\\', '/').replace(/^\.?\/+/, '');
  const byPath = new Map(entries.map((entry) => [pathOf(entry), entry]));
  const byKey = new Map([...byPath.keys()].map((path) => [pathKey(path), path]));

  return {
    paths: [...byPath.keys()],
    find: (path) => (byPath.has(path) ? path : (byKey.get(pathKey(path)) ?? null)),
    async read(path) {
      const entry = byPath.get(path);
      if (!entry) throw new RefusedError('damaged', { cause: new Error(`The book has no ${path}`) });
      if (entry.encrypted) throw new RefusedError('protected');
      const bytes = unpack(entry, await readPacked(entry, readBytes));
      if (entry.signature && parseInt(await crc32(bytes), 16) !== entry.signature >>> 0)
        throw new RefusedError('damaged');
      return bytes;
    },
  };
}
