/** A PDF names a small capital as the lower-case letter that it stands for, so its glyph has to give it away. */
import { commonest, shareOf } from '../analysis/tally';
import type { Font, Glyph } from '../analysis/types';

/** In ems. */
const MAX_GAP_IN_WORD = 0.15;
/** A rare letter may be on the page only as a small capital, and then looks like a usual one. */
const MIN_SECOND_SHAPE_SHARE = 0.6;

const isLowerCase = ({ text }: Glyph): boolean => text.length === 1 && text !== text.toUpperCase();

function mapUnder<Outer, Key, Value>(maps: Map<Outer, Map<Key, Value>>, key: Outer): Map<Key, Value> {
  if (!maps.has(key)) maps.set(key, new Map());
  return maps.get(key) as Map<Key, Value>;
}

/** The runs of lower-case letters. */
function wordsOf(glyphs: Glyph[]): Glyph[][] {
  const words: Glyph[][] = [];
  glyphs.forEach((glyph, index) => {
    if (!isLowerCase(glyph)) return;
    const last = glyphs[index - 1];
    const follows =
      last !== undefined &&
      isLowerCase(last) &&
      Math.abs(glyph.x - last.x - last.width) < MAX_GAP_IN_WORD * glyph.size;
    if (follows) words.at(-1)?.push(glyph);
    else words.push([glyph]);
  });
  return words;
}

/** A word is in small capitals if its font has a commoner glyph for most of its letters. Marks all such glyphs. */
export function markSmallCaps(glyphs: Glyph[]): void {
  const shapes = new Map<Font, Map<string, Map<number | undefined, number>>>();
  for (const { font, text, code } of glyphs) {
    const counts = mapUnder(mapUnder(shapes, font), text);
    counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  const fonts = [...shapes].filter(([, letters]) => [...letters.values()].some(({ size }) => size > 1));
  for (const [font, letters] of fonts) {
    const usual = new Map([...letters].map(([text, counts]) => [text, commonest(counts)]));
    const isSecondShape = ({ text, code }: Glyph) => code !== usual.get(text);
    const own = glyphs.filter((glyph) => glyph.font === font);
    const words = wordsOf(own).filter(
      (word) => word.length > 1 && shareOf(word, isSecondShape) > MIN_SECOND_SHAPE_SHARE,
    );
    const inWords = new Set(words.flat());
    const elsewhere = new Set(own.filter((glyph) => !inWords.has(glyph)).map(({ code }) => code));
    // Such a word may end in a usual letter, as a plural does.
    const codes = new Set(
      words
        .flat()
        .filter((glyph) => isSecondShape(glyph) || !elsewhere.has(glyph.code))
        .map(({ code }) => code),
    );
    const smallCaps = { ...font, smallCaps: true };
    for (const glyph of own) if (codes.has(glyph.code)) glyph.font = smallCaps;
  }
}
