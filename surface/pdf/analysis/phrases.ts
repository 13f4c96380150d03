/** From glyphs to phrases: words that the file draws one after another, close together on one line. */
import { around, type Box } from './box';
import { UNSPACED } from './scripts';
import { commonest, rounded, tally } from './tally';
import type { Glyph } from './types';

export interface Placed extends Glyph, Box {
  /** Whether a space comes before it. */
  spaced: boolean;
}

export interface Phrase extends Box {
  glyphs: Placed[];
  baseline: number;
  size: number;
  /** Its place in the file's order of drawing. */
  order: number;
}

/** Lengths in this folder's constants are in ems, unless their names say otherwise. */
const ASCENT = 0.82;
const DESCENT = 0.22;
/** Less than the narrowest gutter. */
const MAX_GAP = 0.75;
const MAX_OVERLAP = 0.9;
const MAX_RISE = 0.6;

/** TeX draws an accent as a glyph of its own, over or under its letter. */
const COMBINING: Record<string, string> = {
  '`': '\u0300',
  ˋ: '\u0300',
  '´': '\u0301',
  ˊ: '\u0301',
  ˆ: '\u0302',
  '^': '\u0302',
  '˜': '\u0303',
  '~': '\u0303',
  '¯': '\u0304',
  ˉ: '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
  '˛': '\u0328',
};

export function place(glyph: Glyph, spaced = false): Placed {
  const { text, x, baseline, width, size, turn, font, tag } = glyph;
  const [left, right, top, bottom] = [x, x + width, baseline - ASCENT * size, baseline + DESCENT * size];
  return { text, x, baseline, width, size, turn, font, tag, left, right, top, bottom, spaced };
}

function withAccent(letter: Placed, accent: Placed): Placed | null {
  const mark = COMBINING[accent.text] ?? (/^[\u0300-\u036f]$/.test(accent.text) ? accent.text : '');
  if (!mark || !/^\p{L}$/u.test(letter.text) || letter.text in COMBINING) return null;
  const middle = (accent.left + accent.right) / 2;
  const slack = accent.width === 0 ? letter.size / 10 : 0;
  if (middle <= letter.left - slack || middle >= letter.right + slack) return null;
  if (Math.abs(accent.baseline - letter.baseline) > letter.size * MAX_RISE) return null;
  return { ...letter, text: (letter.text.replace('ı', 'i') + mark).normalize() };
}

/** Without spaces, with accents on their letters, and with what is drawn twice to look bold only once. */
function tidy(glyphs: Glyph[]): Placed[] {
  const tidied: Placed[] = [];
  let spaced = false;
  for (const glyph of glyphs) {
    if (glyph.text.trim() === '') {
      spaced ||= glyph.text !== '';
      continue;
    }
    const next = place(glyph, spaced);
    const last = tidied.at(-1);
    spaced = false;
    const accented = last && (withAccent(last, next) ?? withAccent(next, last));
    const repeated =
      last?.text === next.text &&
      last.size === next.size &&
      Math.hypot(last.x - next.x, last.baseline - next.baseline) < next.width / 5;
    if (accented) tidied[tidied.length - 1] = { ...accented, spaced: last.spaced };
    else if (!repeated) tidied.push(next);
  }
  return tidied;
}

/** The size and the baseline of most of some glyphs. */
export function mainLine(glyphs: Placed[]): { size: number; baseline: number } {
  const sizeOf = (glyph: Placed) => rounded(glyph.size, 0.1);
  // Code and the Latin words in Japanese have sizes of their own, and a mark is smaller than a short word.
  const size =
    commonest(
      tally(
        glyphs,
        sizeOf,
        (glyph) => glyph.size ** 3 * (glyph.font.mono ? 0.05 : UNSPACED.test(glyph.text) ? 10 : 1),
      ),
    ) ?? 1;
  const usual = glyphs.filter((glyph) => sizeOf(glyph) === size);
  return { size, baseline: commonest(tally(usual, (glyph) => glyph.baseline)) ?? 0 };
}

export function phraseOf(glyphs: Placed[], order: number): Phrase {
  const { size, baseline } = mainLine(glyphs);
  const { left, right } = around(glyphs);
  const [top, bottom] = [baseline - ASCENT * size, baseline + DESCENT * size];
  return { glyphs, size, baseline, order, left, right, top, bottom };
}

export function findPhrases(glyphs: Glyph[]): Phrase[] {
  const groups: Placed[][] = [];
  for (const glyph of tidy(glyphs)) {
    const group = groups.at(-1);
    const last = group?.at(-1);
    const [small, large] = [Math.min(glyph.size, last?.size ?? 0), Math.max(glyph.size, last?.size ?? 0)];
    const follows =
      last &&
      large < 1.9 * small &&
      glyph.left - last.right < MAX_GAP * large &&
      last.right - glyph.left < Math.min(MAX_OVERLAP * large, last.width + large / 10) &&
      Math.abs(glyph.baseline - last.baseline) < MAX_RISE * large;
    if (follows) group?.push(glyph);
    else groups.push([glyph]);
  }
  return groups.map(phraseOf);
}
