/**
 * A backup is a zip of `records/*.json`, `books/` and `covers/`. It streams, so a library of any size fits. Nothing here
 * may touch Blob or Response, which hold no bytes on a phone.
 */
import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';
import type { Store } from '@/data/store';
import { listLibraryFiles, type ListedFile } from '@/data/sync/library-files';
import { forAllRecords } from '@/data/sync/outgoing';
import type { StampedRecord } from '@/domain/record';
import { formatRecords } from '@/domain/record-file';
import { SyncPausedError } from '@/platform/remote/types';
import { asPause } from './failure';
import { isSound, type LocalFiles } from './receive';

export const ZIP_OPTIONS = { useWebWorkers: false };

type Bytes = Uint8Array<ArrayBuffer>;

export interface LeftOut extends ListedFile {
  /** Null when sync is off and the file is not on this device. */
  failure: SyncPausedError | null;
}

interface Gathering {
  /** Fetches a file from the reader's cloud. Null when sync is off. */
  fetch: ((file: ListedFile) => Promise<void>) | null;
  onProgress(share: number): void;
}

/** A cloud that fails like this would fail for every file, and take its time over each. */
const OUTAGES = ['timeout', 'offline', 'credentials', 'permission', 'account', 'deviceFull'];
const MAX_OUTAGES = 2;

/** Checks every file that a backup should hold, and fetches those that are missing or damaged. */
export async function gatherFiles(
  store: Store,
  local: LocalFiles,
  { fetch, onProgress }: Gathering,
): Promise<{ paths: string[]; leftOut: LeftOut[] }> {
  const files = await listLibraryFiles(store.db);
  const paths = new Set<string>();
  const leftOut: LeftOut[] = [];
  let outages: SyncPausedError[] = [];

  async function obtain(file: ListedFile): Promise<void> {
    if (outages.length >= MAX_OUTAGES) throw outages[0];
    await fetch?.(file);
    outages = [];
  }
  for (const [index, file] of files.entries()) {
    try {
      if (await isSound(local, file)) paths.add(file.path);
      else if (fetch) await obtain(file).then(() => paths.add(file.path));
      else {
        const isDamaged = (await local.size(file.path)) !== null;
        leftOut.push({ ...file, failure: isDamaged ? new SyncPausedError('damagedHere') : null });
      }
    } catch (error) {
      const failure = asPause(error);
      if (OUTAGES.includes(failure.reason)) outages.push(failure);
      leftOut.push({ ...file, failure });
    }
    onProgress((index + 1) / files.length);
  }
  return { paths: [...paths], leftOut };
}

/** The zip of all records and of these files. */
export function writeBackup(store: Store, local: LocalFiles, paths: string[]): ReadableStream<Bytes> {
  let fail: (error: unknown) => void = () => {};
  const pipe = new TransformStream<Bytes, Bytes>({
    start: (controller) => void (fail = (error) => controller.error(error)),
  });
  const zip = new ZipWriter(pipe.writable, { ...ZIP_OPTIONS, level: 0 });
  let page = 0;
  async function addRecords(records: StampedRecord[]): Promise<void> {
    const bytes = new TextEncoder().encode(formatRecords(records));
    await zip.add(`records/${page++}.json`, new Uint8ArrayReader(bytes));
  }
  async function fill(): Promise<void> {
    await addRecords([]);
    await forAllRecords(store.db, addRecords);
    for (const path of paths) await zip.add(path, await local.read(path));
    await zip.close();
  }
  fill().catch(fail);
  return pipe.readable;
}
