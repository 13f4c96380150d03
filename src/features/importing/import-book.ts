import { base64 } from '@scure/base';
import { addBook, getBookOfFile } from '@/data/library/adding';
import type { Store } from '@/data/store';
import type { Writer } from '@/data/writer';
import { bookPath, coverPath } from '@/domain/book-files';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import type { OutsideFile } from '@/platform/file-picker';
import { files, isStorageFull } from '@/platform/files';
import { bookSurface, withSurfaceAccess } from '@/platform/surface';
import type { Failure } from '../refusal-text';
import { sweepFiles, whileAdding } from './file-lock';
import { passwords } from './passwords';
import { showPreview } from './preview';

export type Imported = { bookId: string; isNew: boolean } | { failure: Failure };

interface ImportOptions {
  password?: string;
  preview?: boolean;
  /** More to write in the transaction that adds the book. */
  alongside?(writer: Writer, bookId: string): Promise<void>;
}

/** Adds a file to the library. Its record is written last, so a book is there whole or not at all. */
export async function importBook(
  store: Store,
  file: OutsideFile,
  { password, preview, alongside }: ImportOptions = {},
): Promise<Imported> {
  if ((file.size ?? 0) > MAX_BOOK_BYTES) return { failure: 'fileTooLarge' };

  async function add(url: string): Promise<Imported> {
    if (preview) await showPreview(url);
    const found = await bookSurface.call('inspect', { url, fileName: file.name, password });
    if ('refusal' in found) return { failure: found.refusal };
    const { id, cover } = found;
    const missing = async (path: string) => (await files.size(path)) === null;
    await Promise.all([
      missing(bookPath(found)).then((needed) => (needed ? files.copyIn(url, bookPath(found)) : undefined)),
      cover &&
        missing(coverPath(id)).then((needed) =>
          needed ? files.write(coverPath(id), base64.decode(cover) as Uint8Array<ArrayBuffer>) : undefined,
        ),
    ]);
    if (password) passwords.set(id, password);
    return store.write(async (writer) => {
      const isNew = !(await getBookOfFile(writer.db, id));
      const bookId = await addBook(writer, found, Date.now());
      await alongside?.(writer, bookId);
      return { bookId, isNew };
    });
  }

  try {
    return await whileAdding(() => withSurfaceAccess(file.url, add));
  } catch (error) {
    console.error(error);
    await sweepFiles(store);
    return { failure: isStorageFull(error) ? 'storageFull' : 'unreadable' };
  }
}
