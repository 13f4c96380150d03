/** Whether a file looks like another edition of a book. The reader is asked: a likeness never joins books by itself. */
import { fold } from './fold';

export interface Likeness {
  title: string;
  author: string;
  identifiers: string[];
  gutenbergId: number | null;
}

/** Shorter identifiers are placeholders such as "1" or "BookId", which unrelated books share. */
const MIN_IDENTIFIER_CHARS = 8;
const PLACEHOLDER = /^(0+|unknown|identifier|(book|unique|pub)id(entifier)?|123456789\d*)$/;

const wordsOf = (text: string): string[] =>
  fold(text)
    .split(/[\s!-/:-@[-`{-~\u2010-\u2027]+/)
    .filter(Boolean);

const plainIdentifier = (identifier: string): string =>
  wordsOf(identifier.replace(/^(urn:)?(isbn|uuid):?|^(url:)?https?:\/\/(www\.)?/i, '')).join('');

/** The book's number at Project Gutenberg, whose own files carry their address as an identifier. */
export function gutenbergIdOf(identifiers: string[]): number | null {
  const [, id] = /gutenberg\.org\/(?:ebooks\/)?(\d+)\b/.exec(identifiers.join(' ')) ?? [];
  return id ? Number(id) : null;
}

/** "Austen, Jane" and "Jane Austen" are one author. */
const authorKey = (author: string): string => wordsOf(author).sort().join(' ');

/** The words of a file's title and its telling identifiers, both without case or marks. */
export const cluesOf = (file: Likeness): { titleWords: string[]; identifiers: string[] } => ({
  titleWords: wordsOf(file.title),
  identifiers: file.identifiers
    .map(plainIdentifier)
    .filter((id) => id.length >= MIN_IDENTIFIER_CHARS && !PLACEHOLDER.test(id)),
});

/** Gives the test of whether a book shares an identifier, or title and author, with a file. */
export function likenessTest(file: Likeness): (book: Likeness) => boolean {
  const { titleWords, identifiers } = cluesOf(file);
  const [title, author] = [titleWords.join(' '), authorKey(file.author)];
  return (book) =>
    (file.gutenbergId !== null && file.gutenbergId === book.gutenbergId) ||
    (identifiers.length > 0 && book.identifiers.some((id) => identifiers.includes(plainIdentifier(id)))) ||
    (wordsOf(book.title).join(' ') === title && authorKey(book.author) === author);
}
