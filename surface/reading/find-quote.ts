/** Finds quotes from another edition or another app. Only letters and digits are compared, as a search folds them. */
import type { Quote } from '@/domain/anchor';
import { firstWords } from './passages';
import { countUpTo, type Span } from './text-map';
import { searchable, unfolded, type Searchable } from './text-search';

const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const PUNCTUATION = /[^\p{L}\p{N}\p{M}\s]/u;
/** This many letters are unlikely to stand twice in a book by chance. */
const DISTINCT_LETTERS = 24;
/** A shorter quote is only believed where this many letters of its context match too. */
const CONTEXT_LETTERS = 8;
/** How much longer or shorter a quote may have become by corrections. */
const MAX_CHANGE = 0.3;

export interface Finding {
  found: boolean;
  /** The piece of the book's text, and the span in it. */
  index: number;
  span: Span;
}

const lettersOf = (text: string): string => searchable(text.normalize()).folded.match(WORD)?.join('') ?? '';

function allOffsets(haystack: string, needle: string): number[] {
  const offsets: number[] = [];
  for (let at = needle ? haystack.indexOf(needle) : -1; at >= 0; at = haystack.indexOf(needle, at + 1))
    offsets.push(at);
  return offsets;
}

/** How many letters next to a span are those of the quote's context. */
function contextMatch(letters: string, { start, end }: Span, before: string, after: string): number {
  let [left, right] = [0, 0];
  while (left < before.length && letters[start - 1 - left] === before[before.length - 1 - left]) left++;
  while (right < after.length && letters[end + right] === after[right]) right++;
  return left + right;
}

/** The spans that begin after `head` and end before `tail`, and are about so long. */
function spansBetween(letters: string, head: string, tail: string, length: number): Span[] {
  if (Math.min(head.length, tail.length) < CONTEXT_LETTERS) return [];
  const slack = Math.max(CONTEXT_LETTERS, (head.length + length + tail.length) * MAX_CHANGE);
  const ends = allOffsets(letters, tail);
  return allOffsets(letters, head).flatMap((at) => {
    const start = at + head.length;
    const end = ends.find((offset) => offset >= start && Math.abs(offset - start - length) <= slack);
    return end === undefined ? [] : { start, end };
  });
}

/** Where a quote may be: word for word, or else with its middle corrected, or else between its old neighbours. */
function candidatesOf(letters: string, before: string, text: string, after: string): Span[] {
  const needed =
    text.length >= DISTINCT_LETTERS ? 0 : Math.min(CONTEXT_LETTERS, before.length + after.length);
  const exact = allOffsets(letters, text)
    .map((start) => ({ start, end: start + text.length }))
    .filter((span) => contextMatch(letters, span, before, after) >= needed);
  if (exact.length > 0 || text === '') return exact;

  const edge = Math.min(DISTINCT_LETTERS, Math.floor(text.length / 3));
  const corrected = spansBetween(
    letters,
    text.slice(0, edge),
    text.slice(text.length - edge),
    text.length - 2 * edge,
  );
  if (corrected.length > 0)
    return corrected.map(({ start, end }) => ({ start: start - edge, end: end + edge }));
  return spansBetween(
    letters,
    before.slice(-DISTINCT_LETTERS),
    after.slice(0, DISTINCT_LETTERS),
    text.length,
  ).filter(({ start, end }) => end > start);
}

/** Takes in the marks that the quote begins and ends with, such as its full stop. */
function withPunctuation(text: string, { start, end }: Span, quote: string): Span {
  const marked = (source: string, at: number) => PUNCTUATION.test(source.charAt(at));
  for (let at = 0; marked(quote, at) && marked(text, start - 1); at++) start--;
  for (let at = quote.length - 1; marked(quote, at) && marked(text, end); at--) end++;
  return { start, end };
}

export function quoteFinder(pieces: Searchable[]): (quote: Quote & { progression: number }) => Finding {
  // For each word of the book: where it begins among all the letters, and in the folded text of its piece.
  const [letterStarts, foldedStarts, firstWordOfPiece]: [number[], number[], number[]] = [[], [], []];
  let letters = '';
  for (const { folded } of pieces) {
    firstWordOfPiece.push(letterStarts.length);
    for (const { 0: word, index } of folded.matchAll(WORD)) {
      letterStarts.push(letters.length);
      foldedStarts.push(index);
      letters += word;
    }
  }

  /** The piece of a letter, and the offsets in its text before and after the letter. */
  function placeOf(letter: number): { index: number; text: string } & Span {
    const word = countUpTo(letterStarts, letter) - 1;
    const index = countUpTo(firstWordOfPiece, word) - 1;
    const piece = pieces[index] as Searchable;
    const offset = (foldedStarts[word] ?? 0) + letter - (letterStarts[word] ?? 0);
    return { index, text: piece.text, start: unfolded(piece, offset), end: unfolded(piece, offset + 1) };
  }

  function atProgression(progression: number): Finding {
    const within = (count: number) => Math.max(0, Math.min(count - 1, Math.floor(progression * count)));
    // A book of pictures has only its pieces to go by.
    if (letters.length < pieces.length * DISTINCT_LETTERS)
      return { found: false, index: within(pieces.length), span: { start: 0, end: 0 } };
    const { index, text, start } = placeOf(letterStarts[within(letterStarts.length)] ?? 0);
    return { found: false, index, span: firstWords(text, start) };
  }

  return (quote) => {
    const [before, after] = [lettersOf(quote.before), lettersOf(quote.after)];
    const expected = quote.progression * letters.length;
    const [best] = candidatesOf(letters, before, lettersOf(quote.text), after)
      .map((span) => ({ ...span, match: contextMatch(letters, span, before, after) }))
      .sort((a, b) => b.match - a.match || Math.abs(a.start - expected) - Math.abs(b.start - expected));
    if (!best) return atProgression(quote.progression);
    const [first, last] = [placeOf(best.start), placeOf(best.end - 1)];
    const span = {
      start: first.start,
      end: last.index === first.index ? last.end : first.text.trimEnd().length,
    };
    return { found: true, index: first.index, span: withPunctuation(first.text, span, quote.text.trim()) };
  };
}
