/** Footnotes, and their marks in the text. */
import { gapAcross, gapDown, heightOf, widthOf, type Box } from './box';
import { isRaised, monoShare, textOf, type Line } from './lines';
import type { Placed } from './phrases';
import type { Drawing, Setting } from './types';

export interface Note {
  /** Empty for the rest of a note that began earlier. */
  label: string;
  lines: Line[];
}

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SIGN = /^[*∗⋆†‡§¶‖]+$/;
const MAX_NOTE_SIZE_SHARE = 0.96;

const plain = (mark: string): string =>
  mark
    .replace(/[⁰¹²³⁴-⁹]/g, (digit) => String(SUPERSCRIPTS.indexOf(digit)))
    .replace(/[∗⋆]/g, '*')
    .replace(/[[\]().\s]/g, '');

/** The glyphs of the mark that a line opens with. `sure` unless it might be a number that a sentence starts with. */
function openingMark(line: Line): { glyphs: Placed[]; sure: boolean } | null {
  const leading = (holds: (glyph: Placed) => boolean) => {
    const end = line.glyphs.findIndex((glyph, index) => !holds(glyph) || (index > 0 && glyph.spaced));
    return line.glyphs.slice(0, Math.max(0, end));
  };
  const raised = leading(
    (glyph) => isRaised(glyph, line) || SUPERSCRIPTS.includes(glyph.text) || SIGN.test(glyph.text),
  );
  if (raised.length > 0 && raised.length < 6 && monoShare({ glyphs: raised }) < 1)
    return { glyphs: raised, sure: true };
  const number = leading(({ text }) => /[\d[\]().]/.test(text));
  if (!/^[[(]?\d{1,3}[\]).]?$/.test(textOf(number)) || monoShare(line) > 0.5) return null;
  const next = line.glyphs[number.length];
  return { glyphs: number, sure: next?.spaced === false && /[\p{Lu}“‘"»„]/u.test(next.text) };
}

/** Where a note's mark stands in a line: raised, or in a font's own small figures straight after a word. */
function markIn(line: Line, label: string, mustBeRaised: boolean): Placed[] | null {
  const { glyphs } = line;
  const isMark = (glyph: Placed) =>
    isRaised(glyph, line) ||
    SUPERSCRIPTS.includes(glyph.text) ||
    (!mustBeRaised && /[\d*∗†‡§[\]]/.test(glyph.text) && !glyph.font.mono);
  for (let start = 1; start < glyphs.length; start++) {
    if (!isMark(glyphs[start] as Placed) || glyphs[start]?.text === ',') continue;
    let end = start + 1;
    for (let next; (next = glyphs[end]) && isMark(next) && !next.spaced && next.text !== ',';) end++;
    const found = glyphs.slice(start, end);
    const before = glyphs.slice(Math.max(0, start - 2), start);
    const isPower =
      before.at(-1)?.font.math ||
      /^\d$|^\W?\p{L}$/u.test(textOf(glyphs.slice(0, start)).split(' ').at(-1) ?? '');
    const follows = mustBeRaised || (!found[0]?.spaced && !/\d[.,:–-]$/.test(textOf(before)));
    if (plain(textOf(found)) === label && follows && !isPower) return found;
    start = end - 1;
  }
  return null;
}

/** The glyphs of each note's mark in the main text, where it can be found. */
export function findMarks(lines: Line[], labels: string[]): Map<Placed, string> {
  const marks = new Map<Placed, string>();
  for (const label of labels) {
    const search = (mustBeRaised: boolean) =>
      lines.map((line) => markIn(line, label, mustBeRaised)).find(Boolean);
    for (const glyph of search(true) ?? search(false) ?? []) marks.set(glyph, label);
  }
  return marks;
}

/**
 * Takes the footnotes off the foot of a column. They are smaller than the text, and begin under a short rule or with a
 * mark. `text` is all that the page has, in which a doubtful mark must have its twin.
 */
export function splitNotes(
  lines: Line[],
  column: Box,
  drawings: Drawing[],
  text: Line[],
  setting: Setting,
): { main: Line[]; notes: Note[] } {
  const labelOf = (line: Line) => {
    const mark = openingMark(line);
    const label = mark && plain(textOf(mark.glyphs));
    const hasTwin = () =>
      text.some(
        (other) => other.size > line.size * 0.99 && other !== line && markIn(other, label ?? '', !mark?.sure),
      );
    return mark && label && (mark.sure || hasTwin()) ? { label, length: mark.glyphs.length, hasTwin } : null;
  };
  const isRuledOff = (line: Line, above: Line | undefined) =>
    drawings.some(
      (rule) =>
        rule.kind === 'rule' &&
        widthOf(rule) > Math.max(2 * line.size, heightOf(rule)) &&
        Math.abs(rule.left - column.left) < 2 * line.size &&
        rule.top < line.baseline - line.size / 2 &&
        gapDown(rule, line) < 2 * line.size &&
        (!above || (rule.top > above.bottom - 1 && gapAcross(rule, above) < widthOf(column))),
    );
  const isSmall = (line: Line) => line.size < MAX_NOTE_SIZE_SHARE * setting.size;
  const lastLarge = lines.findLastIndex((line) => !isSmall(line) && line.glyphs.length > 3);
  const start = lines.findIndex((line, index) => {
    const tagged = typeof line.tag === 'object' && line.tag.role === 'Note';
    if (tagged) return true;
    if (index <= lastLarge)
      return index > 0 && isRuledOff(line, lines[index - 1]) && Boolean(labelOf(line)?.hasTwin());
    if (!isRuledOff(line, lines[index - 1])) return Boolean(labelOf(line)?.hasTwin());
    return (
      labelOf(line) !== null ||
      (index > 0 && monoShare(line) < 0.5) ||
      lines.slice(index).some((later) => labelOf(later)?.hasTwin())
    );
  });
  if (start < 0) return { main: lines, notes: [] };

  const notes: Note[] = [];
  for (const line of lines.slice(start)) {
    const mark = labelOf(line);
    if (mark || notes.length === 0) notes.push({ label: mark?.label ?? '', lines: [] });
    const glyphs = line.glyphs.slice(mark?.length ?? 0);
    notes.at(-1)?.lines.push(mark ? { ...line, glyphs, text: textOf(glyphs) } : line);
  }
  return { main: lines.slice(0, start), notes };
}
