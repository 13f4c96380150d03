/** Stores a Kindle's clippings. Their ids follow from their words, so any device and any later copy of the file agree. */
import { sql } from 'kysely';
import { plainWords, type ClippedBook, type Clipping } from '@/domain/clippings';
import { addBookWithoutFile } from '../library/adding';
import { getBook } from '../library/books';
import { markJoined } from '../library/joining';
import type { Db, Row } from '../schema';
import type { Writer } from '../writer';
import { setNote } from './notes';

/** A shorter text may well stand in a book twice, so it is not taken for a highlight that was made here. */
const DISTINCT_CHARS = 24;
/** Two unrelated hashes of 32 bits, as a start and a multiplier. Phones have no `crypto`. */
const HASHES = [
  [0x811c9dc5, 0x01000193],
  [0x9747b28c, 0x5bd1e995],
] as const;

function idFrom(text: string): string {
  const halves = HASHES.map(([start, multiplier]) => {
    let hash: number = start;
    for (let index = 0; index < text.length; index++) {
      hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
      hash ^= hash >>> 15;
    }
    return (hash >>> 0).toString(16).padStart(8, '0');
  });
  return `${halves.join('')}-kindle`;
}

const ownBookId = ({ title, author }: ClippedBook): string =>
  idFrom(`${plainWords(title)} ${plainWords(author)}`);
/** For each clipping, the ids of its versions. */
function idsOf(book: ClippedBook): string[][] {
  const bookId = ownBookId(book);
  return book.clippings.map(({ keys }) => keys.map((key) => idFrom(`${bookId} ${key}`)));
}

type Known = Pick<Row<'highlight'>, 'id' | 'bookId' | 'text' | 'note' | 'deleted'>;

async function getKnown(db: Db, ids: string[][]): Promise<Known[]> {
  const { rows } = await sql<Known>`
    SELECT highlight.id, bookId, text, note, deleted
    FROM json_each(${JSON.stringify(ids.flat())}) CROSS JOIN highlight ON highlight.id = value`.execute(db);
  return rows;
}

/** The book of the library that an earlier import put these clippings in. */
export async function getBookOfClippings(db: Db, book: ClippedBook): Promise<string | null> {
  const bookId = (await getKnown(db, idsOf(book))).find(({ deleted }) => !deleted)?.bookId;
  return bookId ? ((await getBook(db, bookId))?.id ?? null) : null;
}

export type Outcome = 'added' | 'updated' | 'known';

/** Such a highlight comes back with an import. One that the reader deleted by itself does not. */
async function wentWithItsBook(writer: Writer, id: string, bookId: string): Promise<boolean> {
  const [book, highlight] = [await writer.stamped('book', bookId), await writer.stamped('highlight', id)];
  if (!book || !highlight || (highlight.stamps.deleted ?? '') > (book.stamps.removedWith ?? '')) return false;
  return (book.fields.removedWith as string[]).includes(`highlight:${id}`);
}

interface Target {
  bookId: string;
  now: number;
  /** What earlier imports stored, by id, and the highlights that were made in this app, by their plain words. */
  known: Map<string, Known>;
  madeHere: Map<string, { id: string; note: string }>;
}

async function saveClipping(
  writer: Writer,
  ids: string[],
  clipping: Clipping,
  target: Target,
): Promise<Outcome> {
  const { text, note, pageLabel, pagesBefore, time } = clipping;
  const place = {
    editionId: null,
    locator: '',
    chapter: '',
    page: Math.floor(pagesBefore) + 1,
    pageLabel,
    pagesBefore,
  };
  const versions = ids.flatMap((id) => target.known.get(id) ?? []);
  const known = versions.find(({ deleted }) => !deleted) ?? versions[0];

  if (known?.deleted) {
    if (!(await wentWithItsBook(writer, known.id, known.bookId))) return 'known';
    await writer.updateTogether('highlight', known.id, { ...place, text, bookId: target.bookId });
    await writer.revive('highlight', known.id);
    return 'added';
  }
  if (known) {
    const extended = plainWords(text).length > plainWords(known.text).length;
    if (extended) await writer.updateTogether('highlight', known.id, { ...place, text });
    // An older copy of the file has the note's beginning, and must not take its end away.
    const noted = !known.note.includes(note) && (await writer.suggest('highlight', known.id, { note }));
    return extended || noted ? 'updated' : 'known';
  }
  const twin = target.madeHere.get(plainWords(text));
  if (twin?.note.includes(note)) return 'known';
  if (twin) {
    await setNote(writer, twin.id, `${twin.note}\n\n${note}`.trim(), twin.note);
    return 'updated';
  }

  const createdAt = Math.min(time ?? target.now, target.now);
  const fields = {
    ...place,
    bookId: target.bookId,
    text,
    note,
    labelId: 'yellow',
    noteReplaces: [],
    createdAt,
  };
  const [id = '', ...laterVersions] = ids;
  await writer.seed('highlight', id, fields);
  // As an edit, it beats the shorter text that another device takes from an older copy of the file.
  if (laterVersions.length > 0) await writer.updateTogether('highlight', id, { ...place, text });
  return 'added';
}

/**
 * Puts some of a book's clippings into the book `into`, or without one into a book with no file. That book is only made
 * if there is something to put in it.
 */
export async function saveClippings(
  writer: Writer,
  book: ClippedBook,
  into: string | null,
  now: number,
): Promise<{ bookId: string; outcomes: Outcome[] }> {
  const bookId = into ?? ownBookId(book);
  const present = await writer.db
    .selectFrom('highlight')
    .select(['id', 'text', 'note'])
    .where('bookId', '=', bookId)
    .where('deleted', '=', (eb) => eb.lit(0))
    .where('id', 'not like', '%-kindle')
    .execute();
  const madeHere = new Map(
    present
      .filter(({ text }) => text.length >= DISTINCT_CHARS)
      .map((highlight) => [plainWords(highlight.text), highlight]),
  );
  const outcomes: Outcome[] = [];
  const ids = idsOf(book);
  const known = new Map((await getKnown(writer.db, ids)).map((row) => [row.id, row]));
  await writer.preload('highlight', ids.flat());
  for (const [index, clipping] of book.clippings.entries())
    outcomes.push(await saveClipping(writer, ids[index] ?? [], clipping, { bookId, now, known, madeHere }));

  if (!outcomes.includes('added')) return { bookId, outcomes };

  const { title, author, authorSort } = book;
  const ownId = ownBookId(book);
  if (!(await writer.get('book', bookId))) {
    await addBookWithoutFile(writer, bookId, { title, author, authorSort }, now);
    // If it was deleted, it comes back as this import finds it.
    await writer.update('book', bookId, { editionId: null, coverId: null, coverColor: null, joinedTo: null });
  } else if (!(await writer.stamped('book', ownId))) {
    // A device that lacks the book keeps the same clippings under one with no file. This leads from there to here.
    await addBookWithoutFile(writer, ownId, { title, author, authorSort }, now);
    await markJoined(writer, ownId, bookId);
  }
  return { bookId, outcomes };
}
