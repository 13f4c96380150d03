import { create } from 'zustand';
import { getBookOfClippings, saveClippings, type Outcome } from '@/data/highlights/clippings';
import { getBook, hasFile } from '@/data/library/books';
import type { Store } from '@/data/store';
import {
  MAX_CLIPPINGS_MEGABYTES,
  parseClippings,
  type ClippedBook,
  type Clippings,
} from '@/domain/clippings';
import { pickFiles, readableOf, type OutsideFile } from '@/platform/file-picker';
import { isStorageFull } from '@/platform/files';
import { placeMarks } from '../../importing';
import { findBook, type Candidate } from './find-book';

/** Few enough that a page turn never waits long behind one transaction. */
const BATCH_CLIPPINGS = 200;

export type Problem = 'notClippings' | 'notUnicode' | 'tooLarge' | 'storageFull' | 'failed';

export interface Report extends Omit<Clippings, 'books'>, Record<Outcome, number> {
  /** Of those added, the ones under a book with no file, and the titles of these books. */
  fileless: number;
  filelessTitles: string[];
  /** Those whose words are not in their book's file. */
  unplaced: number;
}

interface Import {
  /** From 0 to 1 while it runs. */
  share: number | null;
  report: Report | null;
  problem: Problem | null;
}

export const NO_IMPORT: Import = { share: null, report: null, problem: null };
export const useClippingsImport = create<Import>(() => NO_IMPORT);

async function read(file: OutsideFile): Promise<Clippings | Problem> {
  const readable = await readableOf(file.url);
  if (readable.size > MAX_CLIPPINGS_MEGABYTES * 2 ** 20) return 'tooLarge';
  const bytes = await readable.read(0, readable.size);
  const { getBOMEncoding, TextDecoder } = await import('@exodus/bytes/encoding-lite.js');
  let text: string;
  try {
    text = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return 'notUnicode';
  }
  return parseClippings(text) ?? 'notClippings';
}

async function importBook(
  store: Store,
  clipped: ClippedBook,
  library: Candidate[],
  report: Report,
): Promise<void> {
  let into = (await getBookOfClippings(store.db, clipped)) ?? (await findBook(store, clipped, library));
  const before = { ...report };
  for (let start = 0; start < clipped.clippings.length; start += BATCH_CLIPPINGS) {
    const batch = { ...clipped, clippings: clipped.clippings.slice(start, start + BATCH_CLIPPINGS) };
    const { bookId, outcomes } = await store.write((writer) =>
      saveClippings(writer, batch, into, Date.now()),
    );
    into = bookId;
    for (const outcome of outcomes) report[outcome]++;
  }
  const book = into ? await getBook(store.db, into) : null;
  if (book && hasFile(book)) report.unplaced += (await placeMarks(store, book))?.unplaced ?? 0;
  else if (book && report.added > before.added) {
    report.fileless += report.added - before.added;
    report.filelessTitles.push(book.title);
  }
}

/** What was added before a failure stays, and importing the file again adds the rest. */
export async function importClippings(store: Store, file: OutsideFile): Promise<void> {
  useClippingsImport.setState({ ...NO_IMPORT, share: 0 });
  try {
    const found = await read(file);
    if (typeof found === 'string') return useClippingsImport.setState({ ...NO_IMPORT, problem: found });
    const { books, ...leftOut } = found;
    const report: Report = {
      ...leftOut,
      added: 0,
      updated: 0,
      known: 0,
      fileless: 0,
      filelessTitles: [],
      unplaced: 0,
    };
    const library = await store.db
      .selectFrom('book')
      .select(['id', 'title', 'author'])
      .where('deleted', '=', 0)
      .orderBy('openedStamp', 'desc')
      .execute();
    for (const [index, book] of books.entries()) {
      await importBook(store, book, library, report);
      useClippingsImport.setState({ share: (index + 1) / books.length });
    }
    useClippingsImport.setState({ ...NO_IMPORT, report });
  } catch (error) {
    console.error(error);
    useClippingsImport.setState({ ...NO_IMPORT, problem: isStorageFull(error) ? 'storageFull' : 'failed' });
  } finally {
    file.release?.();
  }
}

let lastImport = Promise.resolve();

export async function pickClippings(store: Store): Promise<void> {
  const [file] = await pickFiles({ multiple: false });
  if (file) await (lastImport = lastImport.then(() => importClippings(store, file)));
}
