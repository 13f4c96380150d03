/** Series, sort names, subjects and description, for books whose file has not been asked for them yet. */
import * as v from 'valibot';
import { BookDetailsSchema, type BookFacts } from '@/domain/book';
import { gutenbergIdOf } from '@/domain/same-book';
import type { Db } from '../schema';
import type { Writer } from '../writer';

/** Books from before these were read, and books whose file was added or replaced. Only an EPUB has them. */
export function listUndescribed(db: Db): Promise<{ bookId: string; id: string }[]> {
  return db
    .selectFrom('book')
    .innerJoin('edition', 'edition.id', 'book.editionId')
    .select(['book.id as bookId', 'edition.id'])
    .where('book.deleted', '=', (eb) => eb.lit(0))
    .whereRef('detailsFrom', 'is not', 'editionId')
    .where('format', '=', 'epub')
    .orderBy('addedAt', 'desc')
    .execute();
}

/** Takes what the book's file says. A correction stays, even one that another device has yet to send. */
export async function takeDetails(
  writer: Writer,
  bookId: string,
  facts: BookFacts & { id: string },
): Promise<void> {
  const book = await writer.get('book', bookId);
  if (book?.editionId !== facts.id) return;
  const { series, seriesNumber, titleSort, authorSort, subjects, description } = v.parse(
    BookDetailsSchema,
    facts,
  );
  const hasGeneratedCover =
    book.coverId === facts.id && facts.coverColor === null && gutenbergIdOf(facts.identifiers) !== null;
  await writer.suggest('book', bookId, {
    ...(series && { series, seriesNumber }),
    // A sort name would outrank a title or an author that the reader has corrected.
    ...(book.title === facts.title && { titleSort }),
    ...(book.author === facts.authors.join(', ') && { authorSort }),
    ...(subjects.length > 0 && { subjects }),
    ...(description && { description }),
    ...(hasGeneratedCover && { coverId: null, coverColor: null }),
  });
  await writer.update('book', bookId, { detailsFrom: facts.id });
}
