/** A backup is a zip of `records/*.json`, `books/` and `covers/`. Both ways stream, so a library of any size fits. */
import {
  Reader,
  TextReader,
  ZipReader,
  ZipWriter,
  type Entry,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import { listBookFiles } from '@/data/library/books';
import type { Store } from '@/data/store';
import { mergeRecords } from '@/data/sync/incoming';
import { forAllRecords } from '@/data/sync/outgoing';
import { bookPath, filesOf } from '@/domain/book-files';
import { formatRecords, parseRecords } from '@/domain/record-file';
import { receiveBook, type LocalFiles } from './book-files';

const RECORDS = /(^|\/)records\/\d+\.json$/;
const ZIP_OPTIONS = { useWebWorkers: false };

export class NotABackupError extends Error {
  override name = 'NotABackupError';
}

/** Some bytes that can be read from any offset. */
export interface Readable {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

type Bytes = Uint8Array<ArrayBuffer>;

export function writeBackup(store: Store, local: LocalFiles): ReadableStream<Bytes> {
  let fail: (error: unknown) => void = () => {};
  const pipe = new TransformStream<Bytes, Bytes>({
    start: (controller) => void (fail = (error) => controller.error(error)),
  });
  const zip = new ZipWriter(pipe.writable, { ...ZIP_OPTIONS, level: 0 });
  async function fill(): Promise<void> {
    let page = 0;
    await zip.add('records/0.json', new TextReader(formatRecords([])));
    await forAllRecords(
      store.db,
      async (records) =>
        void (await zip.add(`records/${++page}.json`, new TextReader(formatRecords(records)))),
    );
    for (const path of (await listBookFiles(store.db)).flatMap(filesOf))
      if (await local.size(path)) await zip.add(path, await local.read(path));
    await zip.close();
  }
  fill().catch(fail);
  return pipe.readable;
}

function contentOf(entry: FileEntry): ReadableStream<Bytes> {
  const { readable, writable } = new TransformStream<Bytes, Bytes>();
  entry.getData(writable).catch((error: unknown) => writable.abort(error).catch(() => {}));
  return readable;
}

/** Merges a backup into the library. Gives the number of books whose file in it was damaged. */
export async function restoreBackup(
  store: Store,
  local: LocalFiles,
  source: Readable,
  onProgress: (share: number) => void,
): Promise<number> {
  const reader = Object.assign(new Reader(null), { size: source.size, readUint8Array: source.read });
  const all: Entry[] = await new ZipReader(reader, ZIP_OPTIONS).getEntries().catch(() => []);
  const entries = all.filter((entry): entry is FileEntry => !entry.directory);
  const pages = entries.filter(({ filename }) => RECORDS.test(filename));
  // A backup that was unpacked and zipped again lies in a folder.
  const root = pages[0]?.filename.replace(RECORDS, '$1');
  if (root === undefined) throw new NotABackupError();
  let done = 0;
  const step = () => onProgress(++done / entries.length);

  for (const page of pages) {
    await mergeRecords(
      store,
      parseRecords(new TextDecoder().decode(await page.arrayBuffer({ checkSignature: true }))),
      { send: true },
    );
    step();
  }
  const byPath = new Map(entries.map((entry) => [entry.filename, entry]));
  let damaged = 0;
  for (const book of await listBookFiles(store.db)) {
    for (const path of filesOf(book)) {
      const entry = byPath.get(root + path);
      if (!entry || (await local.size(path))) continue;
      if (!book.edition || path !== bookPath(book.edition)) await local.write(path, contentOf(entry));
      else if (!(await receiveBook(local, book.edition, (draft) => local.write(draft, contentOf(entry)))))
        damaged++;
      step();
    }
  }
  return damaged;
}
