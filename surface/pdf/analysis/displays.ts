/** Finds the lines of a column that only make sense as they stand: tables without a grid, and display formulas. */
import { around, gapAcross, gapDown, isNear, liesIn, widthOf, type Box } from './box';
import { freeWithin } from './columns';
import { CAPTION } from './figures';
import { codeShare, isRaised, monoShare, wordCount, type Line } from './lines';
import { MARKER } from './paragraphs';
import { shareOf } from './tally';
import type { Drawing, Setting, Tag } from './types';

export interface Picture extends Box {
  kind: 'figure' | 'formula';
  lines: Line[];
  tag?: Tag | 'artifact';
}

const MATH = /[=<>±×÷\u2190-\u22ff\u239b-\u23ae\u27e6-\u27ef\u{1d400}-\u{1d7ff}]/u;
const MIN_COLUMN_GAP = 0.7;
const MAX_ROW_GAP = 2.2;
const FIGURE_PADDING = 0.25;
const FORMULA_PADDING = 0.6;

/** An entry in a list of contents ends in its page number, after leaders or far from its title. */
export function isContentsEntry({ text, cells, size }: Line): boolean {
  const [title, number] = cells.slice(-2);
  const isFar =
    title &&
    number &&
    cells.length <= 3 &&
    widthOf(number) < 2.5 * size &&
    number.right - (cells[0] as Box).left > 20 * size;
  return /\S ([.·…] )+[\divxlc]+$/.test(text) || (Boolean(isFar) && /\p{L}{2}\W* (\d+|[ivxl]+)$/u.test(text));
}

/** A listing's lines may be numbered in small figures. */
export function isNumberedCode(line: Line): boolean {
  const [first] = line.glyphs;
  const isSmall = first !== undefined && first.size < 0.85 * line.size && !isRaised(first, line);
  return isSmall && /^\d+ /.test(line.text) && (monoShare(line) > 0.3 || /^\d+ ⟨/.test(line.text));
}

/** The label of a list's item, or the number of a heading or a line of code, is no cell. */
function cellsOf(line: Line): Box[] {
  const [first, second, ...others] = line.cells;
  const labelled =
    first && widthOf(first) < 3 * line.size && (MARKER.test(line.text) || /^[\d.]+ \D/.test(line.text));
  if (/ (…|\.) \w+$/.test(line.text) || isNumberedCode(line) || codeShare(line) > 0.8) return [line];
  return labelled && second && others.length === 0 ? [line] : line.cells;
}

/** The rows from `start` on whose cells leave the same columns of space. */
function tableFrom(lines: Line[], start: number, rules: Drawing[], { size, leading }: Setting): Line[] {
  const first = lines[start] as Line;
  let gaps = freeWithin(first, cellsOf(first), MIN_COLUMN_GAP * size);
  let end = start;
  const straddles = (row: Line) =>
    cellsOf(row).length > 1 && gaps.some((gap) => row.left < gap.left && row.right > gap.right);
  for (let at = start + 1, line; gaps.length > 0 && (line = lines[at]); at++) {
    if (gapDown(lines[at - 1] as Line, line) > MAX_ROW_GAP * size || CAPTION.test(line.text)) break;
    const cells = cellsOf(line);
    const left = gaps.flatMap((gap) => freeWithin(gap, cells, MIN_COLUMN_GAP * size));
    if (left.length < gaps.length / 2) break;
    gaps = left;
    const wraps =
      end === at - 1 &&
      line.left > first.left + size &&
      line.baseline - (lines[end] as Line).baseline < 1.1 * leading;
    if (straddles(line) || (wraps && end > start)) end = at;
  }
  const rows = lines.slice(start, end + 1);
  const full = rows.filter(straddles);
  const box = around(rows);
  const ruled = rules.some((rule) => isNear(rule, box, size) && widthOf(rule) > 0.8 * widthOf(box));
  const listsPages = !ruled && full.every(isContentsEntry);
  // Justified lines of few words have wide gaps too, but all of one width within a line.
  const stretched = full.every(({ cells }) => {
    const widths = cells.slice(1).map((cell, index) => cell.left - (cells[index] as Box).right);
    return Math.max(...widths) < 3 * size && !ruled && gaps.length < 2;
  });
  return full.length >= (ruled || gaps.length > 1 ? 2 : 3) && !listsPages && !stretched ? rows : [];
}

function findTables(lines: Line[], rules: Drawing[], setting: Setting): Picture[] {
  const tables: Picture[] = [];
  for (let start = 0; start < lines.length; start++) {
    const rows = tableFrom(lines, start, rules, setting);
    if (rows.length === 0) continue;
    start += rows.length - 1;
    let box = around(rows);
    const spans = rules.filter((rule) => gapAcross(rule, box) < -0.8 * widthOf(box));
    // Its rules may take in a heading row that has fewer cells.
    const near = spans.filter((rule) => gapDown(rule, box) < setting.size);
    const matching = spans.filter(
      (rule) =>
        near.some((other) => Math.abs(other.left - rule.left) + Math.abs(other.right - rule.right) < 2) &&
        gapDown(rule, box) < 3 * setting.leading &&
        !lines.some((line) => CAPTION.test(line.text) && liesIn(line, around([rule, box]))),
    );
    box = around([box, ...near, ...matching]);
    tables.push({ ...box, kind: 'figure', lines: [], tag: rows[0]?.tag });
  }
  return tables;
}

function findFormulas(lines: Line[], rules: Drawing[], column: Box, { size, leading }: Setting): Picture[] {
  const isSetIn = (line: Line) => line.left > column.left + 1.2 * size;
  const isSparse = (line: Line) =>
    wordCount(line) <= 2 + line.glyphs.length / 14 && monoShare(line) < 0.5 && !isNumberedCode(line);
  const isFormula = (line: Line, index: number) => {
    if (typeof line.tag === 'object' && line.tag.role === 'Formula') return true;
    const math = shareOf(line.glyphs, ({ font, text }) => (font.math && text !== '•') || MATH.test(text));
    const above = lines[index - 1];
    // The last line of a paragraph may hold nothing but a formula.
    const runsOn =
      above &&
      wordCount(above) > 3 &&
      line.baseline - above.baseline < 1.15 * leading &&
      line.left < above.left + 2 * size;
    return (
      math > 0.08 &&
      isSparse(line) &&
      !runsOn &&
      !/^[•◦▪]/.test(line.text) &&
      (isSetIn(line) || (math > 0.4 && wordCount(line) < 2))
    );
  };
  const formulas: Picture[] = [];
  const taken = new Set<Line>();
  lines.forEach((line, index) => {
    if (taken.has(line) || !isFormula(line, index)) return;
    const parts = [line];
    for (const step of [-1, 1]) {
      for (let at = index + step, next; (next = lines[at]) && !taken.has(next); at += step) {
        const gap = gapDown(around(parts), next);
        const belongs =
          gap < 0
            ? wordCount(next) < 4
            : gap < 0.9 * size &&
              isSparse(next) &&
              (isFormula(next, at) || (isSetIn(next) && wordCount(next) < 2));
        if (!belongs) break;
        parts.push(next);
      }
    }
    parts.forEach((part) => taken.add(part));
    const glyphs = around(parts.flatMap((part) => part.glyphs));
    const bars = rules.filter(
      (rule) => isNear(rule, glyphs, size / 2) && widthOf(rule) < widthOf(glyphs) + size,
    );
    formulas.push({ ...around([glyphs, ...bars]), kind: 'formula', lines: [], tag: line.tag });
  });
  return formulas;
}

/** Accents and large signs reach beyond the boxes that glyphs are given, but not into the lines of text around them. */
function padded(picture: Picture, text: Line[], { size }: Setting): Picture {
  const pad = (picture.kind === 'formula' ? FORMULA_PADDING : FIGURE_PADDING) * size;
  const middle = (picture.top + picture.bottom) / 2;
  const reach = picture.kind === 'formula' ? size : size / 4;
  const inLine = text.filter((line) => gapAcross(line, picture) < 0);
  const above = inLine.filter(({ bottom }) => bottom < Math.min(middle, picture.top + reach));
  const below = inLine.filter(({ top }) => top > Math.max(middle, picture.bottom - reach));
  return {
    ...picture,
    left: picture.left - FIGURE_PADDING * size,
    right: picture.right + FIGURE_PADDING * size,
    top: Math.max(picture.top - pad, ...above.map(({ bottom }) => bottom)),
    bottom: Math.min(picture.bottom + pad, ...below.map(({ top }) => top)),
  };
}

/** A column's pictures, each with the lines in it, and the lines that are left. */
export function findPictures(
  lines: Line[],
  figures: Picture[],
  drawings: Drawing[],
  setting: Setting,
): { pictures: Picture[]; rest: Line[] } {
  const rules = drawings.filter(({ kind }) => kind === 'rule');
  const pictures: Picture[] = [];
  let rest = lines;
  const add = (found: Picture) => {
    const beside = pictures.filter(
      (other) =>
        gapDown(other, found) < 0 &&
        !rest.some(
          (line) => wordCount(line) > 5 && liesIn(line, around([other, found])) && !liesIn(line, found),
        ),
    );
    const box = around([found, ...beside]);
    const inside = rest.filter((line) => liesIn(line, box));
    rest = rest.filter((line) => !inside.includes(line));
    for (const other of beside) pictures.splice(pictures.indexOf(other), 1);
    const all = [...beside.flatMap((other) => other.lines), ...found.lines, ...inside];
    pictures.push({ ...(beside[0] ?? found), ...around([box, ...inside]), lines: all });
  };
  figures.forEach(add);
  findFormulas(rest, rules, around(lines), setting).forEach(add);
  findTables(
    lines.filter((line) => rest.includes(line) || line.cells.length > 1),
    rules,
    setting,
  ).forEach(add);
  return { pictures: pictures.map((picture) => padded(picture, rest, setting)), rest };
}
