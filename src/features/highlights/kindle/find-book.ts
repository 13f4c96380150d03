/** Which book of the library some clippings are from. Its names make a book a candidate, and its words decide. */
import { getBook, hasFile } from '@/data/library/books';
import type { Store } from '@/data/store';
import { anchorOf } from '@/domain/anchor';
import type { ClippedBook } from '@/domain/clippings';
import { isSameWork, matchNames } from '@/domain/same-work';
import { locateAnchors } from '../../importing';

/** Each has its file read. */
const MAX_CANDIDATES = 6;
const SAMPLE_QUOTES = 8;
/** A shorter quotation could stand in any book. */
const TELLING_CHARS = 30;

export interface Candidate {
  id: string;
  title: string;
  author: string;
}

/** How many of the quotations stand in a book. Null where there is no text to look in. */
async function countFound(store: Store, bookId: string, quotes: string[]): Promise<number | null> {
  const book = await getBook(store.db, bookId);
  if (!book || !hasFile(book)) return null;
  const anchors = quotes.map((text) =>
    anchorOf({ text, editionId: null, locator: '', page: 1, chapter: '' }),
  );
  return (await locateAnchors(store, book, anchors))?.filter(({ found }) => found).length ?? null;
}

export async function findBook(
  store: Store,
  clipped: ClippedBook,
  library: Candidate[],
): Promise<string | null> {
  const candidates = library
    .map((book) => ({ id: book.id, ...matchNames(clipped, book) }))
    .filter(({ title, author }) => title !== 'other' || author === 'same')
    .map((book) => ({ ...book, named: isSameWork(book) }))
    .sort(
      (a, b) =>
        Number(b.named) - Number(a.named) || Number(b.title !== 'other') - Number(a.title !== 'other'),
    );
  const quotes = clipped.clippings
    .map(({ text }) => text)
    .sort((a, b) => b.length - a.length)
    .slice(0, SAMPLE_QUOTES);
  const telling = quotes.filter((text) => text.length >= TELLING_CHARS);

  let unchecked: string | null = null;
  for (const { id, title, named } of candidates.slice(0, MAX_CANDIDATES)) {
    const sample = named && telling.length === 0 ? quotes : telling;
    const found = await countFound(store, id, sample);
    // Under another title, most have to be there: an author's books quote each other.
    if (found && (title !== 'other' || found > sample.length / 2)) return id;
    if (named && (found === null || telling.length === 0)) unchecked ??= id;
  }
  return unchecked;
}
