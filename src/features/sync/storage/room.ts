/** Deleting a book is itself a write, so on full storage it needs some room before it can free any. */
import { sql } from 'kysely';
import { getBook } from '@/data/library/books';
import { deleteBook } from '@/data/library/deletion';
import type { Store } from '@/data/store';
import { filesOf } from '@/domain/book-files';
import { files, isStorageFull } from '@/platform/files';
import { sweepFiles } from '../../importing';
import { reportFailedSave } from '../../live';

const RESERVE = 'reserve/room';
const PROBE = 'reserve/probe';
const RESERVE_BYTES = 2 * 1024 * 1024;

/** Sets some room aside, but only while as much again is free. */
export async function keepReserve(): Promise<void> {
  if (await files.size(RESERVE)) return;
  try {
    for (const path of [PROBE, RESERVE]) await files.write(path, new Uint8Array(RESERVE_BYTES));
  } finally {
    await files.remove(PROBE);
  }
}

export const releaseReserve = (): Promise<void> => files.remove(RESERVE);

/** Deletes books and frees their files, also on full storage. Tells the reader of a failure, and resolves to whether it worked. */
export async function deleteBooks(store: Store, ids: string[]): Promise<boolean> {
  const remove = () =>
    store.write(async (writer) => {
      for (const id of ids) await deleteBook(writer, id);
    });
  const retryAfter = (makeRoom: () => Promise<void>) => (error: unknown) =>
    isStorageFull(error) ? makeRoom().then(remove) : Promise.reject(error);

  /** After a checkpoint SQLite writes its log over again, and needs no new room for that. */
  async function freeReserve(): Promise<void> {
    await releaseReserve();
    // If even that finds no room, the deletion still may.
    await sql`PRAGMA wal_checkpoint(RESTART)`.execute(store.db).catch(() => {});
  }

  /** The last resort: the files that the reader asked to delete go just before the record that says so. */
  async function removeFiles(): Promise<void> {
    for (const id of ids) {
      const book = await getBook(store.db, id);
      for (const path of book ? filesOf(book) : []) await files.remove(path);
    }
  }

  try {
    await remove().catch(retryAfter(freeReserve)).catch(retryAfter(removeFiles));
  } catch (error) {
    reportFailedSave(error);
    return false;
  }
  void sweepFiles(store);
  return true;
}
