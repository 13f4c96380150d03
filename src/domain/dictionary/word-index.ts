/**
 * An added dictionary's headwords, arranged so that a look-up reads a few kilobytes: a table of where each section
 * starts, and then the sections. A line has a key, an article's offset and size, the word, and the article's headword.
 */
import { strFromU8, strToU8 } from 'fflate';
import { keyOf, linesUnder, placeOf } from './article';
import type { Readable } from './dictzip';
import { viewOf } from './unpack';

const SECTIONS = 2048;
const OFFSET_BYTES = 4;

export interface Pointer {
  word: string;
  /** Differs from the word where that is a synonym or an inflected form. */
  headword: string;
  offset: number;
  size: number;
}

export class WordIndexWriter {
  count = 0;
  private readonly sections = Array.from({ length: SECTIONS }, (): string[] => []);

  add({ word, headword, offset, size }: Pointer): void {
    const key = keyOf(word);
    if (!key || /[\t\n]/.test(word + headword)) return;
    const line = `${key}\t${offset}\t${size}\t${word === key ? '' : word}\t${headword === word ? '' : headword}`;
    this.sections[placeOf(key, SECTIONS)]?.push(line);
    this.count++;
  }

  finish(): Uint8Array<ArrayBuffer> {
    const sections = this.sections.map((lines) => strToU8(`\n${lines.join('\n')}\n`));
    let offset = (SECTIONS + 1) * OFFSET_BYTES;
    const file = new Uint8Array(sections.reduce((size, { length }) => size + length, offset));
    const table = viewOf(file);
    table.setUint32(0, offset);
    sections.forEach((section, index) => {
      file.set(section, offset);
      table.setUint32((index + 1) * OFFSET_BYTES, (offset += section.length));
    });
    return file;
  }
}

/** The entries that equal a word but for case, accents and punctuation. */
export async function pointersFor(word: string, index: Readable): Promise<Pointer[]> {
  const key = keyOf(word);
  const table = viewOf(await index.read(placeOf(key, SECTIONS) * OFFSET_BYTES, 2 * OFFSET_BYTES));
  const [start, end] = [table.getUint32(0), table.getUint32(OFFSET_BYTES)];
  return linesUnder(key, strFromU8(await index.read(start, end - start))).map((line) => {
    const [offset, size, written, headword] = line.split('\t');
    return {
      word: written || key,
      headword: headword || written || key,
      offset: Number(offset),
      size: Number(size),
    };
  });
}
