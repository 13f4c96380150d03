/** A first look at a page, which needs no other page, and which the analysis of its neighbours shares. */
import { bandsOf, heightOf, turned, widthOf, type Box } from './box';
import { countWords, type WordCounts } from './hyphens';
import { lineOf, linesAsDrawn, type Line } from './lines';
import { findPhrases, phraseOf, place, type Phrase } from './phrases';
import { UNSPACED } from './scripts';
import { commonest, tally } from './tally';
import { UNKNOWN, type Drawing, type Glyph, type PageContent } from './types';

/** All of it is turned so that its main text runs from left to right. */
export interface Survey {
  content: PageContent;
  turn: number;
  page: Box;
  phrases: Phrase[];
  /** Text that runs in another direction. The lines keep their own, and `box` is where they lie on the page. */
  strays: { line: Line; box: Box }[];
  drawings: Drawing[];
  lines: Line[];
  /** The first and the last few rows of text, from the page's edges inwards. */
  rows: Record<'top' | 'bottom', Row[]>;
  words: WordCounts;
}

export interface Row {
  line: Line;
  phrases: Phrase[];
}

const EDGE_ROWS = 4;
/** A page with more is a map or a chart, in which no symbol belongs to a line of text. */
const MAX_SYMBOLS = 200;

/** A bullet that is drawn as a path, or a small image within a line, becomes a glyph of the phrase after or before it. */
function asPhrase(drawing: Drawing, phrases: Phrase[]): Phrase | null {
  const [width, height] = [widthOf(drawing), heightOf(drawing)];
  const middle = drawing.top + height / 2;
  const beside = phrases.filter(({ top, bottom }) => middle > top && middle < bottom);
  const isImage = drawing.kind === 'image' || drawing.kind === 'stencil';
  const neighbour = beside.find(({ left, right, size }) =>
    isImage
      ? height < 1.6 * size && drawing.right > left - size && drawing.left < right + size
      : Math.max(width, height) < size / 2 &&
        Math.abs(width - height) < width / 4 &&
        left > drawing.right &&
        left - drawing.right < 1.5 * size &&
        !beside.some((other) => other.left < drawing.left && other.right > drawing.left - size),
  );
  const [model] = neighbour?.glyphs ?? [];
  if (!neighbour || !model) return null;
  const glyph = { ...model, text: isImage ? UNKNOWN : '•', x: drawing.left, width };
  return phraseOf([place(glyph)], neighbour.order);
}

/** Makes a large initial that stands beside several lines the first letter of the first of them. */
function joinInitials(phrases: Phrase[]): Phrase[] {
  const initials = phrases.filter((initial) => {
    const [glyph] = initial.glyphs.slice(-1);
    if (!glyph || initial.glyphs.length > 2 || !/\p{Lu}/u.test(glyph.text)) return false;
    const beside = phrases
      .filter(
        ({ size, left, baseline, glyphs }) =>
          glyphs.length > 3 &&
          size < initial.size / 1.8 &&
          Math.abs(left - initial.right) < 1.5 * size &&
          baseline > initial.top &&
          baseline < initial.bottom + size / 2,
      )
      .sort((a, b) => a.baseline - b.baseline);
    const [first] = beside;
    if (!first) return false;
    const { size, baseline } = first;
    const width = (first.left - initial.left) / initial.glyphs.length;
    first.glyphs.unshift(
      ...initial.glyphs.map((each, index) =>
        place({ ...each, size, baseline, width, x: initial.left + index * width }),
      ),
    );
    for (const phrase of beside) phrase.left = initial.left;
    return true;
  });
  return phrases.filter((phrase) => !initials.includes(phrase));
}

/** Some programs set vertical writing by placing each upright character under the last. */
function withVerticalWriting(glyphs: Glyph[]): Glyph[] {
  const isUpright = ({ turn, text }: Glyph) => turn === 0 && text >= '\u3000' && UNSPACED.test(text);
  const upright = glyphs.filter(isUpright);
  const isUnderLast = (glyph: Glyph, index: number) => {
    const last = upright[index - 1];
    return (
      last !== undefined &&
      Math.abs(glyph.x - last.x) < glyph.size / 3 &&
      glyph.baseline - last.baseline > glyph.size / 2
    );
  };
  if (upright.filter(isUnderLast).length <= 0.6 * upright.length) return glyphs;
  return glyphs.map((glyph) => {
    const { x, baseline, width, size } = glyph;
    return isUpright(glyph)
      ? { ...glyph, turn: 1, x: baseline - 0.88 * size, baseline: 0.3 * size - x - width / 2, width: size }
      : glyph;
  });
}

export function survey(content: PageContent): Survey {
  const glyphs = withVerticalWriting(content.glyphs);
  const turns = tally(glyphs, ({ turn }) => turn);
  const turn = commonest(turns) ?? 0;
  const phrasesOf = (wanted: number) => findPhrases(glyphs.filter((glyph) => glyph.turn === wanted));
  const phrases = joinInitials(phrasesOf(turn));
  const all = content.drawings.map((drawing) => ({ ...drawing, ...turned(drawing, turn) }));
  const drawings = all.filter((drawing) => {
    const symbol = all.length <= MAX_SYMBOLS && asPhrase(drawing, phrases);
    if (symbol) phrases.push(symbol);
    return !symbol;
  });
  phrases.sort((a, b) => a.order - b.order);

  const bands = bandsOf(phrases);
  const rowsOf = (some: Phrase[][]) => some.map((band) => ({ line: lineOf(band), phrases: band }));
  const lines = linesAsDrawn(phrases);
  return {
    content,
    turn,
    page: turned({ left: 0, top: 0, right: content.width, bottom: content.height }, turn),
    phrases,
    strays: [...turns.keys()]
      .filter((other) => other !== turn)
      .flatMap((other) =>
        linesAsDrawn(phrasesOf(other)).map((line) => ({ line, box: turned(line, turn - other) })),
      ),
    drawings,
    lines,
    rows: { top: rowsOf(bands.slice(0, EDGE_ROWS)), bottom: rowsOf(bands.slice(-EDGE_ROWS).reverse()) },
    words: countWords(lines.map(({ text }) => text)),
  };
}
