import { liveFileIds } from '@/data/library/books';
import type { Store } from '@/data/store';
import { BOOKS_FOLDER, COVERS_FOLDER, INCOMING_FOLDER } from '@/domain/book-files';
import { files } from '@/platform/files';

const underWay = new Set<Promise<unknown>>();
let sweeping: Promise<unknown> = Promise.resolve();

/** For work that has files before it has their record, which a sweep must not take for leftovers. */
export function whileAdding<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = sweeping.then(work);
  const settled: Promise<unknown> = result.catch(() => null).then(() => underWay.delete(settled));
  underWay.add(settled);
  return result;
}

/** Frees the files of deleted books, and whatever a failed or killed import has left. */
export function sweepFiles(store: Store): Promise<unknown> {
  return (sweeping = Promise.all([sweeping, ...underWay])
    .then(async () => {
      const folders = [BOOKS_FOLDER, COVERS_FOLDER, INCOMING_FOLDER];
      // Listed first, so that a file that sync brings meanwhile is not among them.
      const found = await Promise.all(
        folders.map(async (folder) => (await files.list(folder)).map((name) => ({ folder, name }))),
      );
      const ids = await liveFileIds(store.db);
      for (const { folder, name } of found.flat())
        if (!ids.has(name.split('.')[0] ?? '')) await files.remove(`${folder}/${name}`);
    })
    .catch(console.error));
}
