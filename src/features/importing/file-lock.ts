import type { Store } from '@/data/store';
import { fileIdOf, listDeletedFiles } from '@/data/sync/library-files';
import { BOOKS_FOLDER, COVERS_FOLDER, INCOMING_FOLDER } from '@/domain/book-files';
import { files } from '@/platform/files';
import { isBeingReceived } from '@/sync/receive';

const underWay = new Set<Promise<unknown>>();
let sweeping: Promise<string[]> = Promise.resolve([]);

/** For work that has files before it has their record. No sweep runs meanwhile. */
export function whileAdding<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = sweeping.then(work);
  // A failure goes to the caller, through `result`.
  const settled: Promise<unknown> = result.catch(() => null).then(() => underWay.delete(settled));
  underWay.add(settled);
  return result;
}

const pathsIn = async (folder: string): Promise<string[]> =>
  (await files.list(folder)).map((name) => `${folder}/${name}`);

async function sweep({ db }: Store): Promise<string[]> {
  // Listed first, so that a file that sync brings meanwhile is not among them.
  const [books, covers] = await Promise.all([pathsIn(BOOKS_FOLDER), pathsIn(COVERS_FOLDER)]);
  const deleted = await listDeletedFiles(db);
  for (const path of [...books, ...covers]) if (deleted.has(fileIdOf(path))) await files.remove(path);
  for (const path of await pathsIn(INCOMING_FOLDER)) if (!isBeingReceived(path)) await files.remove(path);

  const known = new Set((await db.selectFrom('edition').select('id').execute()).map(({ id }) => id));
  return books.filter((path) => !known.has(fileIdOf(path)) && !deleted.has(fileIdOf(path)));
}

/**
 * Frees the files of books that a record says were deleted, and the drafts of a killed import or download. A book's file
 * that no record knows may be all that damage has left of that book, so it stays: these are what it gives.
 */
export function sweepFiles(store: Store): Promise<string[]> {
  return (sweeping = Promise.all([sweeping, ...underWay])
    .then(() => sweep(store))
    // What stays only takes up room, and the next sweep tries again.
    .catch((error: unknown) => (console.warn(error), [])));
}
