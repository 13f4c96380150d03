/** From phrases to lines of words. */
import { around, gapAcross, widthOf, type Box } from './box';
import { mainLine, type Phrase, type Placed } from './phrases';
import { RIGHT_TO_LEFT, UNSPACED } from './scripts';
import { commonest, median, shareOf, tally } from './tally';
import type { Tag } from './types';

export interface Line extends Box {
  /** In the order in which they are read. */
  glyphs: Placed[];
  text: string;
  baseline: number;
  size: number;
  order: number;
  tag: Tag | 'artifact' | undefined;
  /** Its parts, from left to right, where they stand further apart than its words do. */
  cells: Box[];
}

const MIN_SPACE = 0.125;
const MIN_CELL_GAP = 0.9;
const MAX_RISE = 0.62;
/** Type that is larger than this beside other type, as a chapter's number may be, gives their line no more reach. */
const MAX_SIZE_RATIO = 2.5;
const MIN_LEADER_DOTS = 4;

const BRACKETS = ['()', '[]'];
const LEFT_TO_RIGHT = /[\p{L}\p{N}]/u;

function isSpace(before: Placed, after: Placed, tracking: number): boolean {
  const gap = (after.left - before.right) / Math.max(before.size, after.size);
  // Japanese sets a little room around Latin words and punctuation, and spreads its letters to fill a line.
  if (gap > 0.1 && !after.spaced && UNSPACED.test(before.text + after.text)) return gap > 0.7;
  // A space that takes up no room stands for a soft hyphen.
  return after.spaced ? gap > MIN_SPACE / 4 : gap > MIN_SPACE + tracking;
}

/** A page draws from left to right, so Arabic and Hebrew are turned round, but for the numbers and Latin words in them. */
function inReadingOrder(glyphs: Placed[]): Placed[] {
  const isRtl = ({ text }: Placed) => RIGHT_TO_LEFT.test(text) && !/\p{N}/u.test(text);
  const isLtr = (glyph: Placed) => !isRtl(glyph) && LEFT_TO_RIGHT.test(glyph.text);
  const mostlyRtl = shareOf(glyphs, isRtl) > shareOf(glyphs, isLtr);
  const [isBase, isOther] = mostlyRtl ? [isRtl, isLtr] : [isLtr, isRtl];
  const order = glyphs.map((_, index) => (mostlyRtl ? glyphs.length - 1 - index : index));
  const at = (index: number) => glyphs[order[index] ?? 0] as Placed;
  for (let start = 0; start < order.length; start++) {
    if (!isOther(at(start))) continue;
    let end = start;
    for (let next = start; next < order.length && !isBase(at(next)); next++)
      if (isOther(at(next))) end = next;
    order.splice(start, end + 1 - start, ...order.slice(start, end + 1).reverse());
    start = end;
  }
  const read = order.map((index, step) => {
    const before = order[step - 1];
    const spaced =
      before !== undefined &&
      (Math.abs(index - before) > 1 || (glyphs[Math.max(index, before)]?.spaced ?? false));
    return { ...(glyphs[index] as Placed), spaced };
  });
  // Some files name a bracket by its shape, which is mirrored here. The spaces around it tell which it is.
  return read.map((glyph, index) => {
    const pair = BRACKETS.find((brackets) => brackets.includes(glyph.text));
    const opens = (glyph.spaced || index === 0) && read[index + 1]?.spaced === false;
    return pair && mostlyRtl ? { ...glyph, text: pair.charAt(opens ? 0 : 1) } : glyph;
  });
}

function findCells(glyphs: Placed[], size: number): Box[] {
  const gaps = glyphs.map((glyph, index) => glyph.left - (glyphs[index - 1]?.right ?? glyph.left));
  const spaces = gaps.filter((gap) => gap > MIN_SPACE * size);
  const least = Math.max(MIN_CELL_GAP * size, Math.min(1.8 * size, 2.2 * Math.min(...spaces)));
  const cells: Placed[][] = [];
  glyphs.forEach((glyph, index) => {
    if (index === 0 || (gaps[index] ?? 0) > least) cells.push([]);
    cells.at(-1)?.push(glyph);
  });
  return cells.map(around);
}

export const textOf = (glyphs: Placed[]): string =>
  glyphs.reduce((text, glyph, index) => text + (glyph.spaced && index > 0 ? ' ' : '') + glyph.text, '');

/** The row of dots that leads to a page number becomes one ellipsis. */
function withoutLeaders(glyphs: Placed[]): Placed[] {
  const isDot = ({ text }: Placed) => text === '.' || text === '·';
  const last = glyphs.findLastIndex(isDot);
  const first = glyphs.findLastIndex((glyph, index) => index < last && !isDot(glyph)) + 1;
  const leads = last - first >= MIN_LEADER_DOTS && /^[\divxlc]+$/.test(textOf(glyphs.slice(last + 1)));
  const [dot, number] = [glyphs[first] as Placed, glyphs[last + 1] as Placed];
  if (!leads) return glyphs;
  return [
    ...glyphs.slice(0, first),
    { ...dot, text: '…', right: number.left, spaced: true },
    { ...number, spaced: true },
    ...glyphs.slice(last + 2),
  ];
}

export function lineOf(phrases: Phrase[]): Line {
  const sorted = [...phrases].sort((a, b) => a.left - b.left);
  const drawn = sorted.flatMap((phrase, index) => {
    const last = sorted[index - 1];
    const isShadow =
      last?.size === phrase.size &&
      Math.hypot(phrase.left - last.left, phrase.baseline - last.baseline) < phrase.size / 8 &&
      textOf(last.glyphs) === textOf(phrase.glyphs);
    return isShadow ? [] : phrase.glyphs;
  });
  const { size, baseline } = phrases.length === 1 ? (phrases[0] as Phrase) : mainLine(drawn);
  const gaps = drawn.slice(1).map((glyph, index) => (glyph.left - (drawn[index]?.right ?? 0)) / size);
  const spread = gaps.length > 3 && drawn.every(({ font }) => !font.math && !font.mono) ? median(gaps) : 0;
  const tracking = spread > 0.03 && spread < 0.45 && shareOf(drawn, ({ text }) => /\p{L}/u.test(text)) > 0.7;
  const spaced = drawn.map((glyph, index) => {
    const before = drawn[index - 1];
    const space = before !== undefined && isSpace(before, glyph, tracking ? spread : 0);
    return space === glyph.spaced ? glyph : { ...glyph, spaced: space };
  });
  const text = textOf(spaced);
  const glyphs = RIGHT_TO_LEFT.test(text) ? inReadingOrder(spaced) : withoutLeaders(spaced);
  return {
    ...around(phrases),
    glyphs,
    text: glyphs === spaced ? text : textOf(glyphs),
    size,
    baseline,
    order: Math.min(...phrases.map(({ order }) => order)),
    tag: commonest(tally(drawn, ({ tag }) => tag)),
    cells: findCells(spaced, size),
  };
}

/** The lines of some phrases that stand in one column, from the top down. */
export function findLines(phrases: Phrase[]): Line[] {
  const rows: [Phrase, ...Phrase[]][] = [];
  // The longest phrase of a line gives it its baseline, and raised or lowered ones then join the nearest line.
  for (const phrase of [...phrases].sort((a, b) => widthOf(b) - widthOf(a))) {
    let best: Phrase[] | undefined;
    let least = Infinity;
    for (const row of rows) {
      const [small, large] = [Math.min(row[0].size, phrase.size), Math.max(row[0].size, phrase.size)];
      const size = Math.min(large, MAX_SIZE_RATIO * small);
      const rise = Math.abs(row[0].baseline - phrase.baseline) / size;
      if (rise >= Math.min(least, MAX_RISE)) continue;
      if (rise < 0.2 || row.every((other) => gapAcross(other, phrase) > -2 * size))
        [best, least] = [row, rise];
    }
    if (best) best.push(phrase);
    else rows.push([phrase]);
  }
  return rows.map(lineOf).sort((a, b) => a.baseline - b.baseline);
}

/** The lines as the file draws them, which is good enough for counting. */
export function linesAsDrawn(phrases: Phrase[]): Line[] {
  const rows: Phrase[][] = [];
  for (const phrase of phrases) {
    const last = rows.at(-1)?.at(-1);
    if (!last || Math.abs(last.baseline - phrase.baseline) > MAX_RISE * last.size) rows.push([]);
    rows.at(-1)?.push(phrase);
  }
  return rows.map(lineOf);
}

export const monoShare = ({ glyphs }: { glyphs: Placed[] }): number =>
  shareOf(glyphs, ({ font }) => font.mono);

/** How much of a line is in a typewriter's face, without its number and a comment, which are often not. */
export function codeShare({ glyphs }: Line): number {
  const start = Math.max(
    0,
    glyphs.findIndex(({ text, font }) => font.mono || !/\d/.test(text)),
  );
  const comment = glyphs.findIndex(
    ({ text, spaced }, index) =>
      index > start && spaced && /^([;#%]|\/[/*]|--)/.test(text + (glyphs[index + 1]?.text ?? '')),
  );
  return monoShare({ glyphs: glyphs.slice(start, comment < 0 ? undefined : comment) });
}

export const isBold = ({ glyphs }: Line): boolean =>
  shareOf(glyphs, ({ font, text }) => font.bold || font.mono || font.math || !/\p{L}/u.test(text)) > 0.95 &&
  glyphs.some(({ font }) => font.bold);

export const isRaised = (glyph: Placed, line: Line): boolean =>
  line.baseline - glyph.baseline > 0.17 * line.size && glyph.size < 0.95 * line.size;

export const isLowered = (glyph: Placed, line: Line): boolean =>
  glyph.baseline - line.baseline > 0.1 * line.size && glyph.size < 0.95 * line.size;

/** How many words of ordinary text it has. Two characters of Chinese or Japanese count as one. */
export function wordCount({ glyphs }: { glyphs: Placed[] }): number {
  const plain = textOf(glyphs.map((glyph) => (glyph.font.math ? { ...glyph, text: '#' } : glyph)));
  return plain.match(new RegExp(`${UNSPACED.source}{2}|\\p{L}{3,}`, 'gu'))?.length ?? 0;
}
