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

function shareIdentifier(a: Likeness, b: Likeness): boolean {
  if (a.gutenbergId !== null && a.gutenbergId === b.gutenbergId) return true;
  const theirs = b.identifiers.map(plainIdentifier);
  return a.identifiers
    .map(plainIdentifier)
    .some((id) => id.length >= MIN_IDENTIFIER_CHARS && !PLACEHOLDER.test(id) && theirs.includes(id));
}

/** "Austen, Jane" and "Jane Austen" are one author. */
const authorKey = (author: string): string => wordsOf(author).sort().join(' ');

export function looksLikeSameBook(a: Likeness, b: Likeness): boolean {
  const sameTitle = wordsOf(a.title).join(' ') === wordsOf(b.title).join(' ');
  return (sameTitle && authorKey(a.author) === authorKey(b.author)) || shareIdentifier(a, b);
}
