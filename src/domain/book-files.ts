import type { BookFormat } from './book';

/** Paths are relative to the app's folder, which moves when iOS updates the app. */
export const BOOKS_FOLDER = 'books';
export const COVERS_FOLDER = 'covers';
/** Files on their way in. Nothing here outlives an import or a download. */
export const INCOMING_FOLDER = 'incoming';

export const bookPath = (book: { id: string; format: BookFormat }): string =>
  `${BOOKS_FOLDER}/${book.id}.${book.format}`;

export const coverPath = (bookId: string): string => `${COVERS_FOLDER}/${bookId}.jpg`;

export const filesOf = (book: { id: string; format: BookFormat; coverColor: string | null }): string[] => [
  ...(book.coverColor ? [coverPath(book.id)] : []),
  bookPath(book),
];
