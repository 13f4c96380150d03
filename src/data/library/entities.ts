import * as v from 'valibot';
import { BookDetailsSchema, BookFactsSchema } from '@/domain/book';
import { MAX_SHELF_NAME_CHARS } from '@/domain/limits';
import type { Entity } from '../entity';

declare module '../schema' {
  interface LocalTables {
    /** What books are sorted and searched by. Triggers mark a row as stale, and `indexBooks` renews it. */
    bookIndex: {
      bookId: string;
      titleKey: string;
      authorKey: string;
      seriesKey: string;
      folded: string;
      stale: number;
    };
  }
}

const facts = BookFactsSchema.entries;
const time = v.number();
/** It becomes the name of a file. */
const FileId = v.pipe(v.string(), v.regex(/^[\w-]+$/));

export const libraryEntities = {
  /** Its id is the SHA-256 of its first file, or random for a book that began without one. */
  book: {
    fields: {
      title: facts.title,
      author: v.string(),
      titleDirection: facts.titleDirection,
      authorDirection: facts.authorDirection,
      language: facts.language,
      ...BookDetailsSchema.entries,
      /** The edition that the details were last read from. */
      detailsFrom: v.optional(v.nullable(FileId), null),
      /** Names the cover's file, which never changes. Null with `coverColor` when the book has no cover. */
      coverId: v.nullable(FileId),
      coverColor: facts.coverColor,
      /** The edition that is read. Null when the book has no file. */
      editionId: v.nullable(FileId),
      /** The length of a book that is read on paper. */
      paperPages: v.optional(v.nullable(v.number()), null),
      gutenbergId: v.nullable(v.number()),
      wanted: v.boolean(),
      addedAt: time,
      /** The book whose `openedAt` has the latest stamp is the current one. */
      openedAt: v.nullable(time),
      /** Readings of a lower rank are from before the book was deleted and imported again. They only count in Stats. */
      firstRank: v.optional(v.number(), 0),
      /** The highlights that were known when it was last deleted. Any other brings the book back. */
      deletedWith: v.array(v.string()),
      /** The records that its last deletion removed, as `entity:id`. They come back with it. */
      removedWith: v.optional(v.array(v.string()), []),
      /** The book that this one turned out to be, and the `firstRank` that that book had then. */
      joinedTo: v.optional(v.nullable(v.string()), null),
      joinedAtRank: v.optional(v.number(), 0),
    },
  },
  /** One file of a book. Its id is the file's SHA-256. */
  edition: {
    fields: {
      bookId: v.string(),
      format: facts.format,
      identifiers: v.optional(facts.identifiers, []),
      fileBytes: facts.fileBytes,
      totalPages: facts.totalPages,
      mainEndPage: facts.mainEndPage,
      sectionLengths: facts.sectionLengths,
    },
  },
  shelf: {
    fields: {
      name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_SHELF_NAME_CHARS)),
      sortKey: v.string(),
    },
  },
  /** Its id is `shelfId:bookId`. */
  shelfBook: { fields: { shelfId: v.string(), bookId: v.string(), sortKey: v.string() } },
} satisfies Record<string, Entity>;
