/** Which files the records call for, and which they have let go of. */
import { sql } from 'kysely';
import { bookPath, coverPath, type EditionFile } from '@/domain/book-files';
import { timeOf } from '@/domain/stamp';
import { listBookFiles, liveFileIds } from '../library/books';
import type { Db } from '../schema';

/** A book's file or its cover. */
export interface LibraryFile {
  path: string;
  /** The SHA-256 and the size of a book's file. Both are null for a cover, which each device draws a little differently. */
  hash: string | null;
  bytes: number | null;
}

export interface ListedFile extends LibraryFile {
  bookId: string;
  title: string;
  /** It is fetched before it is asked for: a cover, the current book, or a book that the reader wants to read. */
  prefetched: boolean;
}

export const fileOfEdition = (edition: EditionFile & { fileBytes: number }): LibraryFile => ({
  path: bookPath(edition),
  hash: edition.id,
  bytes: edition.fileBytes,
});

/** The id that a book's or a cover's file is named by. */
export const fileIdOf = (path: string): string => path.replace(/^.*\/|\..*$/g, '');

/** The files of every book, those of the books opened last first. */
export async function listLibraryFiles(db: Db): Promise<ListedFile[]> {
  return (await listBookFiles(db)).flatMap(({ id, title, coverId, edition, wanted, openedAt }, index) => {
    const book = { bookId: id, title };
    const isCurrent = index === 0 && openedAt !== null;
    return [
      ...(coverId ? [{ ...book, path: coverPath(coverId), hash: null, bytes: null, prefetched: true }] : []),
      ...(edition ? [{ ...book, ...fileOfEdition(edition), prefetched: wanted || isCurrent }] : []),
    ];
  });
}

/** The files that only deleted books have, by their ids, with the time of the last such deletion. No other file is ever removed. */
export async function listDeletedFiles(db: Db): Promise<Map<string, number>> {
  const { rows } = await sql<{ ids: string; stamp: string }>`
    SELECT json_array(editionId, coverId, edition.id) AS ids,
      coalesce(book.stamps ->> 'deleted', book.stamps ->> '$."*"') AS stamp
    FROM book LEFT JOIN edition ON edition.bookId = book.id WHERE book.deleted = 1 ORDER BY stamp`.execute(
    db,
  );
  if (rows.length === 0) return new Map();
  const live = await liveFileIds(db);
  return new Map(
    rows.flatMap(({ ids, stamp }) =>
      (JSON.parse(ids) as (string | null)[]).flatMap((id) =>
        id && !live.has(id) ? [[id, timeOf(stamp)] as const] : [],
      ),
    ),
  );
}
