/** Cuts a page at its gutters, and puts the pieces in reading order. */
import { around, bandsOf, widthOf, type Box } from './box';
import type { Figure } from './figures';
import { wordCount } from './lines';
import type { Phrase } from './phrases';
import { shareOf } from './tally';

export type Piece = Phrase | Figure;

export interface Column {
  pieces: Piece[];
  /** A narrow one beside the main text, as for notes in the margin. */
  aside: boolean;
}

interface Gutter {
  left: number;
  right: number;
}

interface Cut {
  above: Piece[];
  left: Piece[];
  right: Piece[];
  below: Piece[];
}

const MIN_GUTTER = 0.8;
const MIN_COLUMN_WIDTH = 4.5;
const MIN_PROSE_WIDTH = 9;
const MIN_PROSE_ROWS = 6;
const MAX_ASIDE_SHARE = 0.42;

export const isPhrase = (piece: Piece): piece is Phrase => 'glyphs' in piece;
const phrasesOf = (pieces: Piece[]): Phrase[] => pieces.filter(isPhrase);

/** The stretches within a gutter that some boxes leave free. */
export function freeWithin(within: Gutter, boxes: Box[], least: number): Gutter[] {
  const free: Gutter[] = [];
  let { left } = within;
  for (const box of [...boxes].sort((a, b) => a.left - b.left)) {
    free.push({ left, right: Math.min(box.left, within.right) });
    left = Math.max(left, box.right);
  }
  return [...free, { left, right: within.right }].filter((gap) => gap.right - gap.left >= least);
}

/** Follows a gutter up and down from a band, for as far as nothing crosses it. */
function cutAlong(
  bands: Piece[][],
  start: number,
  gap: Gutter,
  least: number,
): Cut & { last: number; gutter: Gutter } {
  let gutter = gap;
  const reach = (step: number) => {
    let at = start;
    for (let band; (band = bands[at + step]); at += step) {
      const free = freeWithin(gutter, band, least);
      const widest = free.sort((a, b) => b.right - b.left - (a.right - a.left))[0];
      if (!widest) break;
      gutter = widest;
    }
    return at;
  };
  const [last, first] = [reach(1), reach(-1)];
  const beside = bands.slice(first, last + 1).flat();
  return {
    above: bands.slice(0, first).flat(),
    left: beside.filter((piece) => piece.left < gutter.left),
    right: beside.filter((piece) => piece.left >= gutter.left),
    below: bands.slice(last + 1).flat(),
    last,
    gutter,
  };
}

/**
 * A short heading across the columns does not reach their gutter. It is known by being drawn after both columns and
 * lying under both, and it begins the next part of the page.
 */
function trimmed(cut: Cut, rightToLeft: boolean): Cut {
  const [first, second] = rightToLeft ? [cut.right, cut.left] : [cut.left, cut.right];
  const drawn = phrasesOf([...first, ...second]).sort((a, b) => a.order - b.order);
  // In a file that draws row by row, the order says nothing.
  if (changesSide(cut) > 4 + bandsOf(drawn).length / 4) return cut;
  const isFirst = new Set(first);
  const returns = drawn.filter((phrase, index) => {
    const before = drawn[index - 1];
    return (
      before &&
      isFirst.has(phrase) &&
      !isFirst.has(before) &&
      phrase.top > around(drawn.slice(0, index)).bottom - 1
    );
  });
  // What is drawn before the first column and lies above it, such as a date, ends the part before.
  const opensLate =
    !isFirst.has(drawn[0] as Phrase) && returns[0] === drawn.find((phrase) => isFirst.has(phrase));
  const [top = -Infinity, bottom = Infinity] = [
    opensLate ? returns[0]?.top : undefined,
    returns[Number(opensLate)]?.top,
  ];
  const isAbove = (piece: Piece) => piece.bottom <= top + 1;
  const isBelow = (piece: Piece) => piece.top >= bottom - 1;
  const stays = (piece: Piece) => !isAbove(piece) && !isBelow(piece);
  const beside = [...first, ...second];
  return {
    above: [...cut.above, ...beside.filter(isAbove)],
    left: cut.left.filter(stays),
    right: cut.right.filter(stays),
    below: [...beside.filter(isBelow), ...cut.below],
  };
}

/** How often the file goes from one side to the other. It draws a table row by row, but a column in one go. */
function changesSide({ left, right }: Pick<Cut, 'left' | 'right'>): number {
  const onLeft = new Set(left);
  const drawn = phrasesOf([...left, ...right]).sort((a, b) => a.order - b.order);
  return drawn.filter(
    (phrase, index) => index > 0 && onLeft.has(phrase) !== onLeft.has(drawn[index - 1] as Phrase),
  ).length;
}

/** How many rows stand beside the gutter. None if the sides are not columns. */
function strengthOf(cut: Cut, size: number): number {
  const sides = [cut.left, cut.right].map((pieces) => {
    const rows = bandsOf(phrasesOf(pieces));
    const width = widthOf(around(pieces));
    const filled = (row: Phrase[]) => row.reduce((sum, phrase) => sum + widthOf(phrase), 0) > 0.7 * width;
    const isProse =
      rows.length >= MIN_PROSE_ROWS && width > MIN_PROSE_WIDTH * size && shareOf(rows, filled) > 0.55;
    return {
      rows: rows.length,
      width,
      isProse,
      words: rows.flat().reduce((sum, phrase) => sum + wordCount(phrase), 0),
    };
  });
  const rows = sides.map((side) => side.rows);
  const [fewer, more] = [Math.min(...rows), Math.max(...rows)];
  if (sides.some(({ width, words }) => !(width > MIN_COLUMN_WIDTH * size) || words < 2)) return 0;
  const changes = changesSide(cut);
  const oneIsProse = sides.some(({ isProse }) => isProse);
  const drawnApart =
    fewer > 1 ? changes <= 1 + fewer / 2 && (more > 3 || changes === 1) : oneIsProse && changes <= 1;
  return drawnApart || sides.every(({ isProse }) => isProse) ? fewer + more : 0;
}

function bestCut(pieces: Piece[], size: number, rightToLeft: boolean): Cut | null {
  const bands = bandsOf(pieces);
  const least = MIN_GUTTER * size;
  const tried: { last: number; gutter: Gutter }[] = [];
  let best: Cut | null = null;
  let most = 0;
  bands.forEach((band, index) => {
    for (const gap of freeWithin(around(band), band, least)) {
      if (
        tried.some(
          ({ last, gutter }) => last >= index && gutter.left >= gap.left && gutter.right <= gap.right,
        )
      )
        continue;
      const found = cutAlong(bands, index, gap, least);
      tried.push(found);
      const cut = trimmed(found, rightToLeft);
      const strength = strengthOf(cut, size);
      if (strength > most) [best, most] = [cut, strength];
    }
  });
  return best;
}

export function findColumns(pieces: Piece[], size: number, rightToLeft: boolean): Column[] {
  const cut = bestCut(pieces, size, rightToLeft);
  if (!cut) return pieces.length > 0 ? [{ pieces, aside: false }] : [];
  const within = (some: Piece[]) => findColumns(some, size, rightToLeft);
  const sides = (rightToLeft ? [cut.right, cut.left] : [cut.left, cut.right]).map(within);
  const widest = (columns: Column[]) => Math.max(...columns.map((column) => widthOf(around(column.pieces))));
  const count = (columns: Column[]) =>
    columns.flatMap((column) => phrasesOf(column.pieces)).reduce((sum, { glyphs }) => sum + glyphs.length, 0);
  const [first = [], second = []] = sides;
  const isAside = (side: Column[], main: Column[]) =>
    widest(side) < MAX_ASIDE_SHARE * widest(main) && count(side) < count(main) / 3;
  const asides = (side: Column[]) => side.map((column) => ({ ...column, aside: true }));
  const middle = isAside(first, second)
    ? [...second, ...asides(first)]
    : [...first, ...(isAside(second, first) ? asides(second) : second)];
  return [...within(cut.above), ...middle, ...within(cut.below)];
}
