import { fold } from '../fold';

export interface Sense {
  meaning: string;
  example?: string;
}

/** What a dictionary says of one word as one part of speech. It is plain text throughout. */
export interface Article {
  headword: string;
  /** "noun", "verb", "adjective" or "adverb", or else the dictionary's own label. */
  kind: string;
  senses: Sense[];
}

const PUNCTUATION = /[\0-\x1f!-/:-@[-`{-¿\u2010-\u206f]/g;

/** The form under which a word is filed: folded, and without punctuation. */
export const keyOf = (word: string): string =>
  fold(word).replace(PUNCTUATION, '').replace(/\s+/g, ' ').trim();

/** Spreads keys evenly over a number of places. Stored dictionaries depend on it. */
export function placeOf(key: string, places: number): number {
  let hash = 0;
  for (let at = 0; at < key.length; at++) hash = (hash * 131 + key.charCodeAt(at)) % 1_000_003;
  return hash % places;
}

/** The lines of a text that begin with a key and a tab, without those. The text begins and ends with a line break. */
export function linesUnder(key: string, text: string): string[] {
  const start = `\n${key}\t`;
  const lines: string[] = [];
  for (let at = text.indexOf(start); at >= 0; at = text.indexOf(start, at + 1))
    lines.push(text.slice(at + start.length, text.indexOf('\n', at + 1)));
  return lines;
}
