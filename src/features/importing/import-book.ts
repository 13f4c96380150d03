import pLimit from 'p-limit';
import type { Inspection, OtherFormat } from '@protocol';
import { addBook, findLookalike, getBookOfFile, looksLike, setEdition } from '@/data/library/adding';
import { getBook, getBookReadIn, hasFile, type Book } from '@/data/library/books';
import type { Store } from '@/data/store';
import type { Writer } from '@/data/writer';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import type { OutsideFile } from '@/platform/file-picker';
import { isStorageFull } from '@/platform/files';
import { bookSurface, withSurfaceAccess } from '@/platform/surface';
import type { Failure } from '../refusal-text';
import { withConverted } from './convert-book';
import { whileAdding } from './file-lock';
import { passwords } from './passwords';
import { placeMarks, placePosition } from './place-anchors';
import { ask, type Answers, type Question } from './questions';
import { storeFile } from './store-file';

/** While one file is unpacked, another is being stored. */
const reading = pLimit(3);
/** One at a time, so that each file is compared with all that came before it, and no two write one path. */
const storing = pLimit(1);

export interface Refused {
  failure: Failure;
  /** It can be converted to EPUB. */
  otherFormat?: OtherFormat;
  /** The words of an error that was the app's and not the file's. */
  detail?: string;
}

export interface Accepted {
  bookId: string;
  outcome: 'added' | 'alreadyHere' | 'newEdition';
  /** Highlights that could not find their words in a new edition. */
  unplaced?: number;
}

export type Imported = Accepted | Refused;

export interface ImportOptions {
  /** The book that the file was picked for. */
  pickedFor?: string;
  /** The file is of another format, and is converted to EPUB first. */
  convert?: boolean;
  /** More to write in the transaction that adds the book. */
  alongside?(writer: Writer, bookId: string): Promise<void>;
  signal?: AbortSignal;
}

/** `sourceId` is the hash of the file that it was converted from. That names its book, the same on every device. */
type Found = Inspection & { sourceId?: string };

function refusedByError(error: unknown): Refused {
  console.error(error);
  if (isStorageFull(error)) return { failure: 'storageFull' };
  return { failure: 'unreadable', detail: error instanceof Error ? error.message : String(error) };
}

/** The book that the file already is, or becomes an edition of. Null for a new book. */
async function bookFor(
  { db }: Store,
  found: Found,
  { pickedFor, editionOf }: ImportOptions & Answers,
): Promise<Book | Question | null> {
  if (editionOf !== undefined)
    return editionOf === null ? getBookReadIn(db, found.id) : getBook(db, editionOf);
  const picked = pickedFor ? await getBook(db, pickedFor) : null;
  const holder = picked && (await getBookReadIn(db, found.id));
  if (picked && holder && holder.id !== picked.id)
    return { kind: 'edition', book: picked, file: found, looksAlike: false, heldBy: holder.title };
  if (picked && looksLike(picked, found)) return picked;
  const own = picked
    ? null
    : ((await getBookOfFile(db, found.id)) ?? (found.sourceId ? await getBook(db, found.sourceId) : null));
  if (own?.editionId === found.id) return own;
  const book = picked ?? own ?? (await findLookalike(db, found));
  return book && { kind: 'edition', book, file: found, looksAlike: !picked };
}

/** The record is written last, so a book is there whole or not at all. */
async function keep(
  store: Store,
  url: string,
  found: Found,
  options: ImportOptions & Answers,
): Promise<Imported | Question> {
  if (options.signal?.aborted) return { failure: 'interrupted' };
  const book = await bookFor(store, found, options);
  if (book && 'kind' in book) return book;
  if (options.password) passwords.set(found.id, options.password);
  const outcome = !book ? 'added' : book.editionId === found.id ? 'alreadyHere' : 'newEdition';
  const bookId = await storeFile(url, found, () =>
    store.write(async (writer) => {
      const id = book?.id ?? (await addBook(writer, found, Date.now(), found.sourceId));
      if (book && outcome === 'newEdition') await setEdition(writer, book, found);
      await options.alongside?.(writer, id);
      return id;
    }),
  );
  return { bookId, outcome };
}

/** Gives the number of highlights that found no place. What fails here is tried again when the book is opened. */
async function carryOver(store: Store, bookId: string): Promise<number | undefined> {
  const book = await getBook(store.db, bookId);
  if (!book || !hasFile(book)) return undefined;
  return placePosition(store, book)
    .then(() => placeMarks(store, book))
    .then(
      (marks) => marks?.unplaced,
      (error: unknown) => void console.error(error),
    );
}

async function attempt(
  store: Store,
  file: OutsideFile,
  options: ImportOptions & Answers,
): Promise<Imported | Question> {
  if (options.signal?.aborted) return { failure: 'interrupted' };
  async function add(url: string, sourceId?: string): Promise<Imported | Question> {
    const found = await bookSurface.call('inspect', { url, fileName: file.name, password: options.password });
    if (!('refusal' in found)) return storing(() => keep(store, url, { ...found, sourceId }, options));
    const { refusal, otherFormat } = found;
    if (refusal === 'needsPassword' || refusal === 'wrongPassword')
      return { kind: 'password', wrong: refusal === 'wrongPassword' };
    return { failure: refusal, otherFormat };
  }
  return withSurfaceAccess(file.url, (url) => (options.convert ? withConverted(url, add) : add(url)));
}

/** Adds a file to the library, and asks the reader what that needs. */
export async function importBook(
  store: Store,
  file: OutsideFile,
  options: ImportOptions = {},
): Promise<Imported> {
  if (file.failure) return { failure: file.failure };
  if ((file.size ?? 0) > MAX_BOOK_BYTES) return { failure: 'fileTooLarge' };
  for (let answers: Answers = {}; ;) {
    const result = await reading(() =>
      whileAdding(() => attempt(store, file, { ...options, ...answers })),
    ).catch(refusedByError);
    if ('outcome' in result && result.outcome === 'newEdition')
      return { ...result, unplaced: await carryOver(store, result.bookId) };
    if (!('kind' in result)) return result;
    const given = await ask(result, file.name);
    if (!given) return { failure: result.kind === 'password' ? 'needsPassword' : 'declined' };
    answers = { ...answers, ...given };
  }
}
