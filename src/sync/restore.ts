/** Merges a backup into the library, and says exactly what of it is not back. */
import { Reader, Uint8ArrayWriter, ZipReader, type FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';
import type { ReadableRecord } from '@/data/readable';
import type { Store } from '@/data/store';
import { bringBack, findUndone, listDeleted, type DeletedItem } from '@/data/sync/deleted-since';
import { mergeRecords } from '@/data/sync/incoming';
import { listLibraryFiles, type ListedFile } from '@/data/sync/library-files';
import { settle } from '@/data/sync/settle';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import type { StampedRecord } from '@/domain/record';
import { NewerFormatError, parseRecords } from '@/domain/record-file';
import { ZIP_OPTIONS } from './backup';
import { isSound, receive, type LocalFiles } from './receive';

const RECORDS = /(^|\/)records\/\d+\.json$/;

export class NotABackupError extends Error {
  override name = 'NotABackupError';
}

/** The backup's file could not be read, which says nothing about what is in it. */
class SourceError extends Error {}

/** Some bytes that can be read from any offset. */
export interface Readable {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface Restored {
  /** Books and covers that are neither on the device nor sound in the backup. */
  missing: (ListedFile & { cause: 'absent' | 'damaged' })[];
  /** The names of the backup's files of records that could not be read. */
  damagedRecords: string[];
  deleted: DeletedItem[];
  /** Undoes some of those deletions, with their files. The backup has to be still readable. */
  bringBack(items: DeletedItem[]): Promise<Restored>;
}

/** Gives null for a fault in the zip's content, and passes on any other. */
function nullIfDamaged(error: unknown): null {
  if (error instanceof SourceError) throw error.cause;
  if ([NewerFormatError, TypeError, ReferenceError].some((kind) => error instanceof kind)) throw error;
  return null;
}

async function openZip(source: Readable): Promise<FileEntry[]> {
  const readUint8Array = (offset: number, length: number) =>
    source.read(offset, length).catch((cause: unknown) => Promise.reject(new SourceError('', { cause })));
  const reader = Object.assign(new Reader(null), { size: source.size, readUint8Array });
  const entries = await new ZipReader(reader, ZIP_OPTIONS).getEntries().catch(nullIfDamaged);
  return (entries ?? []).filter((entry): entry is FileEntry => !entry.directory);
}

/** No backup holds a file larger than a book may be, so one that claims to is not unpacked. */
const isTooLarge = (entry: FileEntry): boolean => entry.uncompressedSize > MAX_BOOK_BYTES;

const recordsIn = async (entry: FileEntry): Promise<StampedRecord[] | null> =>
  isTooLarge(entry)
    ? null
    : entry
        .getData(new Uint8ArrayWriter(), { checkSignature: true })
        .then((bytes) => parseRecords(new TextDecoder().decode(bytes)))
        .catch(nullIfDamaged);

/** A damaged entry gives a short file, which then fails its check. Only a failure to read or write is thrown. */
async function unpack(entry: FileEntry, local: LocalFiles, path: string): Promise<void> {
  const { readable, writable } = new TransformStream<Uint8Array<ArrayBuffer>, Uint8Array<ArrayBuffer>>();
  const writer = writable.getWriter();
  const sink = new WritableStream({ write: (chunk) => writer.write(chunk) });
  const reading = entry
    .getData(sink, { checkSignature: true, preventClose: true })
    .catch(nullIfDamaged)
    // If writing has failed, closing does too, and that first failure is the one to report.
    .finally(() => writer.close().catch(() => {}));
  await Promise.all([local.write(path, readable), reading]);
}

export async function restoreBackup(
  store: Store,
  local: LocalFiles,
  source: Readable,
  onProgress: (share: number) => void,
): Promise<Restored> {
  const entries = await openZip(source);
  const pages = entries.filter(({ filename }) => RECORDS.test(filename));
  // A backup that was unpacked and zipped again lies in a folder.
  const root = pages[0]?.filename.replace(RECORDS, '$1');
  if (root === undefined) throw new NotABackupError();
  let done = 0;
  const step = () => onProgress(Math.min(1, ++done / entries.length));

  const damagedRecords: string[] = [];
  const bookIds = new Set<string>();
  let undone: ReadableRecord[] = [];
  for (const page of pages) {
    const records = await recordsIn(page);
    if (!records) damagedRecords.push(page.filename);
    else {
      await mergeRecords(store, records, { send: true, more: true });
      undone = undone.concat(await findUndone(store.db, records));
      for (const { entity, id } of records) if (entity === 'book') bookIds.add(id);
    }
    step();
  }
  if (damagedRecords.length === pages.length) throw new NotABackupError();
  await settle(store);

  const byPath = new Map(entries.map((entry) => [entry.filename, entry]));
  const checked = new Set<string>();
  async function finish(): Promise<Restored> {
    const missing: Restored['missing'] = [];
    for (const file of await listLibraryFiles(store.db)) {
      if (!bookIds.has(file.bookId) || checked.has(file.path)) continue;
      const entry = byPath.get(root + file.path);
      const isBack =
        (await isSound(local, file)) ||
        (entry &&
          !isTooLarge(entry) &&
          (await receive(local, file, (draft) => unpack(entry, local, draft))).sound);
      if (isBack) checked.add(file.path);
      else missing.push({ ...file, cause: entry ? 'damaged' : 'absent' });
      step();
    }
    // Asked again, since the merge's own rules may have brought a book back.
    const deleted = await listDeleted(store.db, await findUndone(store.db, undone));
    return {
      missing,
      damagedRecords,
      deleted,
      bringBack: (items) => store.write((writer) => bringBack(writer, items)).then(finish),
    };
  }
  return finish();
}
