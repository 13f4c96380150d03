/** StarDict's files, as its `doc/StarDictFileFormat` describes them. */
import { strFromU8 } from 'fflate';
import { textOfMarkup } from './article-text';
import { viewOf } from './unpack';
import type { Pointer } from './word-index';

const TEXT_FIELDS = 'mlywn';
const MARKUP_FIELDS = 'hgxk';

export function readIfo(bytes: Uint8Array): Partial<Record<string, string>> {
  const [magic, ...lines] = strFromU8(bytes).split(/\r?\n|\r/);
  if (!magic?.includes("StarDict's dict ifo file")) throw new Error('This is not an ifo file');
  return Object.fromEntries(lines.map((line) => line.split(/\s*=\s*(.*)/, 2)));
}

/** Each record is a word, a zero and so many bytes more, whose offset is given. */
function* records(bytes: Uint8Array, fixedBytes: number): Generator<{ word: string; at: number }> {
  for (let start = 0; start < bytes.length;) {
    const end = bytes.indexOf(0, start);
    if (end < 0) throw new Error('The last word is cut short');
    yield { word: strFromU8(bytes.subarray(start, end)), at: end + 1 };
    start = end + 1 + fixedBytes;
  }
}

export function* stardictPointers(
  idx: Uint8Array,
  syn: Uint8Array | undefined,
  offsetBits: number,
): Generator<Pointer> {
  const view = viewOf(idx);
  // No dictionary within the limit on size uses the upper half of a long offset.
  const skipped = offsetBits === 64 ? 4 : 0;
  const pointers: Pointer[] = [];
  for (const { word, at } of records(idx, skipped + 8)) {
    const pointer = {
      word,
      headword: word,
      offset: view.getUint32(at + skipped),
      size: view.getUint32(at + skipped + 4),
    };
    pointers.push(pointer);
    yield pointer;
  }
  if (!syn) return;
  const synonyms = viewOf(syn);
  for (const { word, at } of records(syn, 4)) {
    const target = pointers[synonyms.getUint32(at)];
    if (target) yield { ...target, word };
  }
}

/**
 * An article is a row of fields. Their types are given for the whole dictionary, or else before each field.
 * Pronunciations, sounds and pictures are left out.
 */
export function stardictText(bytes: Uint8Array, types: string): string {
  const texts: string[] = [];
  for (let at = 0, field = 0; at < bytes.length && (!types || field < types.length); field++) {
    const type = types[field] ?? String.fromCharCode(bytes[at++] ?? 0);
    const isSized = type < 'a';
    let end = isSized ? -1 : bytes.indexOf(0, at);
    if (isSized && at + 4 <= bytes.length) end = at + 3 + viewOf(bytes).getUint32(at);
    if (end < 0 || field === types.length - 1) end = bytes.length;
    if (TEXT_FIELDS.includes(type)) texts.push(strFromU8(bytes.subarray(at, end)));
    if (MARKUP_FIELDS.includes(type))
      texts.push(textOfMarkup(strFromU8(bytes.subarray(at, end)), type !== 'h'));
    at = end + 1;
  }
  return texts.join('\n');
}
