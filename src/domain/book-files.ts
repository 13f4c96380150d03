import type { BookFormat } from './book';

/** Paths are relative to the app's folder, which moves when iOS updates the app. */
export const BOOKS_FOLDER = 'books';
export const COVERS_FOLDER = 'covers';
/** Files on their way in. Nothing here outlives an import or a download. */
export const INCOMING_FOLDER = 'incoming';

/** An edition's id is the SHA-256 of its file. */
export interface EditionFile {
  id: string;
  format: BookFormat;
}

export const bookPath = (edition: EditionFile): string => `${BOOKS_FOLDER}/${edition.id}.${edition.format}`;

export const coverPath = (coverId: string): string => `${COVERS_FOLDER}/${coverId}.jpg`;

/** The files that a book is shown with. */
export const filesOf = (book: { edition: EditionFile | null; coverId: string | null }): string[] => [
  ...(book.coverId ? [coverPath(book.coverId)] : []),
  ...(book.edition ? [bookPath(book.edition)] : []),
];
