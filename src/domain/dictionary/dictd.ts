/** A dictd index has a line for each article: its word, and its offset and size in base 64. */
import { strFromU8 } from 'fflate';
import type { Pointer } from './word-index';

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const NEWLINE = 10;
const BATCH_BYTES = 64 * 1024;

/** The word under which a dictd file has its own name. */
export const NAME_WORD = '00-database-short';

function numberOf(digits: string): number {
  let number = digits ? 0 : NaN;
  for (let at = 0; at < digits.length; at++) {
    const digit = DIGITS.indexOf(digits.charAt(at));
    number = digit < 0 ? NaN : number * 64 + digit;
  }
  return number;
}

export function* dictdPointers(index: Uint8Array): Generator<Pointer> {
  for (let start = 0; start < index.length;) {
    const end = index.indexOf(NEWLINE, start + BATCH_BYTES) + 1 || index.length;
    for (const line of strFromU8(index.subarray(start, end)).split('\n')) {
      const [word = '', offset = '', size = '', headword = word] = line.trimEnd().split('\t');
      if (line.trim()) yield { word, headword, offset: numberOf(offset), size: numberOf(size) };
    }
    start = end;
  }
}
