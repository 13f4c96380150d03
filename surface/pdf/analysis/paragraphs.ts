/** Where one paragraph ends and the next begins, within a column and from one column to the next. */
import { around, widthOf, type Box } from './box';
import { monoShare, type Line } from './lines';
import { UNSPACED } from './scripts';
import { shareOf } from './tally';
import type { BlockKind, Edge, Setting } from './types';

export const BULLET = /^[•◦▪▫‣⁃●○■□◆◇∙·➢✓]/;
export const MARKER = new RegExp(
  `${BULLET.source}|^([-–*]|\\(?(\\d{1,3}|[a-z]|[ivx]{1,4})[.)]|\\[\\d{1,3}\\]) `,
);
const ENDS_SENTENCE = /[.!?:…。！？：؟—][\p{Pe}\p{Pf}\p{Pi}"'\d*†]*$/u;
const ENDS_SPEECH = /[”»«"」][\d*†]*$/;
const OPENS_SPEECH = /^[“„»«"「]/;
const LOWER_CASE = /^[\p{Ps}\p{Pi}]?\p{Ll}/u;
/** Less than this is no indent, but punctuation that hangs into the margin. */
const MIN_INDENT = 0.55;
const SPACE = 0.3;

/** Where a column's lines begin and end. */
export interface Measure extends Box {
  justified: boolean;
  rightToLeft: boolean;
}

export function measureOf(all: Line[], { size }: Setting, rightToLeft: boolean): Measure {
  // Code keeps to no margin.
  const prose = all.filter((line) => monoShare(line) < 0.5);
  const lines = prose.length > 2 ? prose : all;
  const box = around(lines);
  const long = lines.filter((line) => widthOf(line) > 0.75 * widthOf(box));
  const side = rightToLeft ? 'left' : 'right';
  const meeting = (at: number) => long.filter((line) => Math.abs(line[side] - at) < size / 4).length;
  const margin = long.map((line) => line[side]).sort((a, b) => meeting(b) - meeting(a))[0] ?? box[side];
  const justified =
    meeting(margin) >= Math.max(3, 0.6 * long.length) &&
    shareOf(long, (line) => Math.abs(line[side] - margin) < size / 2) > 0.7;
  // A line that juts out does not move the margin of all the others.
  const start = rightToLeft ? 'right' : 'left';
  const starts = lines.map((line) => line[start]).sort((a, b) => (rightToLeft ? b - a : a - b));
  const shared = starts.find(
    (at) => starts.filter((other) => Math.abs(other - at) < 1).length > lines.length / 8,
  );
  return {
    ...box,
    [start]: shared ?? box[start],
    [side]: justified ? margin : box[side],
    justified,
    rightToLeft,
  };
}

export function edgeOf(line: Line, measure: Measure, kind: BlockKind, opens: boolean): Edge {
  const { glyphs, text, size } = line;
  const [before, after] = [line.left - measure.left, measure.right - line.right];
  // A line may also break after a dash or a hyphen, and between any two characters of Chinese or Japanese.
  const wordEnd = glyphs.findIndex(
    (glyph, index) =>
      index > 0 &&
      (glyph.spaced ||
        /\p{Pd}/u.test(glyphs[index - 1]?.text ?? '') ||
        (index > 1 && UNSPACED.test(glyph.text))),
  );
  return {
    text,
    kind,
    size,
    opens,
    indent: measure.rightToLeft ? after : before,
    room: measure.rightToLeft ? before : after,
    width: widthOf(line),
    firstWordWidth: widthOf(around(glyphs.slice(0, wordEnd < 0 ? undefined : wordEnd))),
    justified: measure.justified,
  };
}

export const endsSentence = ({ text }: { text: string }): boolean => ENDS_SENTENCE.test(text);
export const differInSize = (a: { size: number }, b: { size: number }): boolean =>
  Math.abs(a.size - b.size) > 0.07 * Math.max(a.size, b.size);

/** Whether the sentence plainly goes on from a line that is not short. */
export function runsOn(above: Edge, below: Edge): boolean {
  if (above.room > 0.6 * above.width) return false;
  if (/\p{L}[-‐\u00ad]$/u.test(above.text)) return true;
  // Chinese and Japanese have no capitals to go by.
  const unspaced = above.room < above.width / 4 && UNSPACED.test(above.text.slice(-1) + below.text.charAt(0));
  return !endsSentence(above) && !MARKER.test(below.text) && (unspaced || LOWER_CASE.test(below.text));
}

/** Whether a line stops although the next word had room on it. */
export function stopsShort(above: Edge, below: Edge): boolean {
  const fits = above.room > below.firstWordWidth + SPACE * above.size;
  if (!endsSentence(above)) return fits && above.room > (above.justified ? 2 * above.size : above.width / 3);
  return above.justified ? above.room > above.size / 2 : fits;
}

const isParagraphIndent = (step: number, { indent, size }: Setting): boolean =>
  indent > 0 && Math.abs(step - indent) < size / 2;

/** Whether the indents of two lines, one after the other, say that the second begins a paragraph. */
export function indentBreaks(above: Edge, below: Edge, setting: Setting): boolean {
  const step = below.indent - above.indent;
  const least = MIN_INDENT * below.size;
  if (step > least) {
    const hangs =
      above.opens &&
      (above.kind === 'item' ||
        !endsSentence(above) ||
        (!isParagraphIndent(step, setting) && setting.indent > 0));
    return !hangs;
  }
  if (step < -least)
    return above.kind === 'item' || (!above.opens && (endsSentence(above) || step > -5 * below.size));
  // Two indented lines are two paragraphs, as in dialogue, unless they begin a quotation that is set in.
  return (
    above.opens &&
    isParagraphIndent(above.indent, setting) &&
    (endsSentence(above) || OPENS_SPEECH.test(below.text))
  );
}

const FLOWING = new Set<BlockKind>(['paragraph', 'item', 'caption', 'aside']);

/** Whether the paragraph that ends one column or page goes on at the top of the next. */
export function continues(above: Edge, below: Edge, setting: Setting): boolean {
  if (above.kind === 'code' || below.kind === 'code') return above.kind === below.kind;
  if (!FLOWING.has(above.kind) || below.kind !== (above.kind === 'aside' ? 'aside' : 'paragraph'))
    return false;
  if (differInSize(above, below)) return false;
  if (runsOn(above, below)) return true;
  if (stopsShort(above, below) || indentBreaks(above, below, setting)) return false;
  if (setting.indent > 0 || !endsSentence(above)) return true;
  // Nothing in the layout tells, but speeches mostly have paragraphs of their own.
  const signs = Number(ENDS_SPEECH.test(above.text)) + Number(OPENS_SPEECH.test(below.text));
  return signs < (above.justified ? 2 : 1);
}
