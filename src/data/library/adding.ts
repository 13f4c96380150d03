/** How files become books, or editions of books. */
import { sql } from 'kysely';
import type { BookFacts } from '@/domain/book';
import { cluesOf, gutenbergIdOf, likenessTest, type Likeness } from '@/domain/same-book';
import { isSameWork, matchNames } from '@/domain/same-work';
import type { Db, Input } from '../schema';
import type { Writer } from '../writer';
import { getBook, getBookReadIn, getEdition, type Book } from './books';
import { joinBooksOfOneFile } from './joining';

/** What a file says of itself, with its SHA-256. */
export type FileFacts = BookFacts & { id: string };

const coverOf = ({ id, coverColor }: FileFacts) => ({ coverId: coverColor && id, coverColor });

const BLANK_BOOK = {
  titleDirection: null,
  authorDirection: null,
  language: null,
  coverId: null,
  coverColor: null,
  editionId: null,
  gutenbergId: null,
  wanted: false,
  openedAt: null,
  deletedWith: [],
};

/** The book of the library that a file is or was an edition of. */
export async function getBookOfFile(db: Db, fileId: string): Promise<Book | null> {
  const edition = await getEdition(db, fileId);
  return edition && ((await getBookReadIn(db, fileId)) ?? getBook(db, edition.bookId));
}

const likenessOf = (facts: FileFacts): Likeness => ({
  ...facts,
  author: facts.authors.join(', '),
  gutenbergId: gutenbergIdOf(facts.identifiers),
});

export const looksLike = (book: Book, facts: FileFacts): boolean =>
  book.editionId === facts.id ||
  likenessTest(likenessOf(facts))({ ...book, identifiers: book.edition?.identifiers ?? [] });

/** Enough of a title or an identifier to rule most books out. */
const CLUE_LENGTH = 12;

/** SQL that lets through every book that may be alike, and few others. */
function mayBeAlike(file: Likeness) {
  const { titleWords, identifiers } = cluesOf(file);
  const words = JSON.stringify(titleWords.slice(0, CLUE_LENGTH));
  // Marks may stand between any two of an identifier's characters.
  const patterns = JSON.stringify(identifiers.map((id) => `%${[...id].slice(-CLUE_LENGTH).join('%')}%`));
  return sql<boolean>`(book.editionId IS NULL OR stale = 1 OR gutenbergId = ${file.gutenbergId}
    OR NOT EXISTS (SELECT 1 FROM json_each(${words}) WHERE instr(folded, value) = 0)
    OR EXISTS (SELECT 1 FROM json_each(${patterns}) WHERE identifiers LIKE value))`;
}

/** A book of the library that a new file may be another edition of. One without a file comes first. */
export async function findLookalike(db: Db, facts: FileFacts): Promise<Book | null> {
  const rows = await db
    .selectFrom('book')
    .leftJoin('edition', 'edition.id', 'book.editionId')
    .innerJoin('bookIndex', 'bookIndex.bookId', 'book.id')
    .select(['book.id', 'title', 'author', 'editionId', 'gutenbergId', 'identifiers'])
    .where('book.deleted', '=', 0)
    .where(mayBeAlike(likenessOf(facts)))
    .orderBy('openedStamp', 'desc')
    .execute();
  const isAlike = likenessTest(likenessOf(facts));
  const names = { title: facts.title, author: facts.authors.join(', ') };
  // A Kindle or a reader's typing seldom has a title just as its file does.
  const fileless = rows
    .filter((row) => row.editionId === null)
    .map(({ id, ...row }) => ({ id, ...matchNames(names, row) }));
  const match =
    fileless.find(isSameWork) ??
    rows.find((row) => isAlike({ ...row, identifiers: JSON.parse(row.identifiers ?? '[]') })) ??
    fileless.find(({ title, author }) => title === 'sameMain' && author === 'same');
  return match ? getBook(db, match.id) : null;
}

async function addEdition(writer: Writer, bookId: string, facts: FileFacts): Promise<void> {
  if (await writer.get('edition', facts.id)) await writer.update('edition', facts.id, { bookId });
  else await writer.seed('edition', facts.id, { ...facts, bookId });
}

/** The id for a file's own book. It is the file's, unless that book has since moved on to another edition or book. */
async function idForBook(writer: Writer, fileId: string): Promise<string> {
  for (let id = fileId; ; id += '-again') {
    const known = await writer.stamped('book', id);
    if (!known || (known.fields.deleted && !known.fields.joinedTo)) return id;
  }
}

/**
 * Adds a file as a book of its own, and gives its id. A correction made on any device beats what the file says. A book
 * that was deleted comes back fresh and unread. `firstFileId` is the hash of the file that this one was converted from.
 */
export async function addBook(
  writer: Writer,
  facts: FileFacts,
  now: number,
  firstFileId = facts.id,
): Promise<string> {
  await writer.preload('edition', [facts.id]);
  await writer.preload('book', [firstFileId]);
  const known = await writer.get('edition', facts.id);
  const present = known && (await getBookReadIn(writer.db, facts.id));
  if (present) return present.id;

  const owner = known && (await writer.stamped('book', known.bookId));
  const id =
    owner?.fields.deleted && !owner.fields.joinedTo ? owner.id : await idForBook(writer, firstFileId);
  const wasDeleted = (await writer.stamped('book', id)) !== null;
  const fresh = {
    ...BLANK_BOOK,
    ...facts,
    ...coverOf(facts),
    author: facts.authors.join(', '),
    editionId: facts.id,
    detailsFrom: facts.id,
    gutenbergId: gutenbergIdOf(facts.identifiers),
    addedAt: now,
  };
  await addEdition(writer, id, facts);
  await writer.seed('book', id, fresh);
  if (!wasDeleted) return id;

  const { rank } = await writer.db
    .selectFrom('reading')
    .select((eb) => eb.fn.max<number | null>('rank').as('rank'))
    .where('bookId', '=', id)
    .executeTakeFirstOrThrow();
  await writer.update('book', id, { ...fresh, deletedWith: undefined, firstRank: (rank ?? 0) + 1 });
  return id;
}

/** Adds a book that is read on paper, or of which there are only highlights. */
export function addBookWithoutFile(
  writer: Writer,
  id: string,
  fields: Pick<Input<'book'>, 'title' | 'author'> & Partial<Input<'book'>>,
  now: number,
): Promise<void> {
  return writer.seed('book', id, { ...BLANK_BOOK, addedAt: now, ...fields });
}

/**
 * Makes a file the edition that a book is read in. The book takes its cover, unless the reader has chosen one, and is
 * joined by any other book that is read in that file.
 */
export async function setEdition(writer: Writer, book: Book, facts: FileFacts): Promise<void> {
  const takesCover = facts.coverColor !== null && (book.coverId === null || book.coverId === book.editionId);
  await addEdition(writer, book.id, facts);
  await writer.update('book', book.id, {
    editionId: facts.id,
    language: facts.language ?? book.language,
    gutenbergId: gutenbergIdOf(facts.identifiers) ?? book.gutenbergId,
    ...(takesCover && coverOf(facts)),
  });
  await joinBooksOfOneFile(writer, book.id);
}
