import * as v from 'valibot';
import { BookFactsSchema } from '@/domain/book';
import { MAX_SHELF_NAME_CHARS } from '@/domain/limits';
import type { Entity } from '../entity';

const { authors: _authors, ...facts } = BookFactsSchema.entries;
const time = v.number();

export const libraryEntities = {
  /** Its id is the SHA-256 of its file. It has a cover exactly when it has a `coverColor`. */
  book: {
    fields: {
      ...facts,
      author: v.string(),
      gutenbergId: v.nullable(v.number()),
      status: v.picklist(['none', 'want', 'reading', 'finished']),
      addedAt: time,
      /** The book opened last is the current one. */
      openedAt: v.nullable(time),
      /** When this reading of it began. */
      startedAt: v.nullable(time),
      finishedAt: v.nullable(time),
      /** The highlights that were known when it was last deleted. Any other brings the book back. */
      deletedWith: v.array(v.string()),
    },
  },
  /** One for each time that a book was finished, so that a reread keeps the earlier dates. */
  finish: { fields: { bookId: v.string(), startedAt: v.nullable(time), finishedAt: time, day: v.string() } },
  shelf: {
    fields: {
      name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_SHELF_NAME_CHARS)),
      sortKey: v.string(),
    },
  },
  /** Its id is `shelfId:bookId`. */
  shelfBook: { fields: { shelfId: v.string(), bookId: v.string(), sortKey: v.string() } },
} satisfies Record<string, Entity>;
