/** Deleting a book is itself a write, so on full storage it needs some room before it can free any. */
import { sql } from 'kysely';
import * as v from 'valibot';
import { getBook } from '@/data/library/books';
import { deleteBook } from '@/data/library/deletion';
import type { Store } from '@/data/store';
import { bookPath, filesOf } from '@/domain/book-files';
import { deviceSetting } from '@/platform/device-settings';
import { files, isStorageFull } from '@/platform/files';
import { sweepFiles } from '../../importing';
import { reportFailedSave } from '../../live';

const RESERVE = 'reserve/room';
const PROBE = 'reserve/probe';
const RESERVE_BYTES = 2 * 1024 * 1024;

/** The books whose files had to go before their tombstones could be written. Device settings have room of their own. */
const unfinished = deviceSetting('unfinishedDeletions', v.array(v.string()), []);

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

const writeTombstones = (store: Store, ids: string[]): Promise<void> =>
  store.write(async (writer) => {
    for (const id of ids) await deleteBook(writer, id);
  });

/** Completes deletions that a kill or full storage cut short. A book that has its file, still or again, stays. */
export async function finishDeletions(store: Store): Promise<void> {
  const ids = unfinished.get();
  if (ids.length === 0) return;
  for (const id of ids) {
    const edition = (await getBook(store.db, id))?.edition;
    if (edition && (await files.size(bookPath(edition))) === null) await writeTombstones(store, [id]);
  }
  unfinished.set(unfinished.get().filter((id) => !ids.includes(id)));
}

/** Deletes books and frees their files, also on full storage. Tells the reader of a failure, and resolves to whether it worked. */
export async function deleteBooks(store: Store, ids: string[]): Promise<boolean> {
  const remove = () => writeTombstones(store, ids);
  const retryAfter = (makeRoom: () => Promise<void>) => (error: unknown) =>
    isStorageFull(error) ? makeRoom().then(remove) : Promise.reject(error);

  /** After a checkpoint SQLite writes its log over again, and needs no new room for that. */
  async function freeReserve(): Promise<void> {
    await releaseReserve();
    // If even that finds no room, the deletion still may.
    await sql`PRAGMA wal_checkpoint(RESTART)`.execute(store.db).catch(() => {});
  }

  /** The last resort: the deletion is noted outside the database, and then its files make the room. */
  async function removeFiles(): Promise<void> {
    unfinished.set([...unfinished.get(), ...ids]);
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
  if (unfinished.get().length > 0) unfinished.set(unfinished.get().filter((id) => !ids.includes(id)));
  void sweepFiles(store);
  return true;
}
