/** Text that stands in a column's margin, beside its lines: side notes, terms and line numbers. */
import { around, widthOf } from './box';
import { findLines, textOf, type Line } from './lines';
import { MARKER } from './paragraphs';
import type { Phrase } from './phrases';
import type { Setting } from './types';

const MIN_LONG_LINES = 3;
const MIN_LINE_NUMBERS = 5;
const MAX_MARGIN_SHARE = 1 / 3;

/** The numbers of a manuscript's lines are left out, as those of its pages are. */
export function splitMargins(phrases: Phrase[], { size }: Setting): { lines: Line[]; margin: Line[] } {
  const long = phrases.filter((phrase) => widthOf(phrase) > 0.55 * widthOf(around(phrases)));
  const text = around(long);
  const nearby = (phrase: Phrase) =>
    phrases.filter(
      (other) =>
        Math.abs(other.baseline - phrase.baseline) < (phrase.size < 0.95 * size ? 1.3 : 0.3) * size &&
        other.size <= 1.1 * size &&
        other.left >= text.left - 1 &&
        other.right <= text.right + 1,
    );
  const beside = phrases.filter(
    (phrase) =>
      (phrase.right < text.left - size / 2 || phrase.left > text.right + size) &&
      !MARKER.test(`${textOf(phrase.glyphs)} `) &&
      nearby(phrase).length > 0,
  );
  const numbers = beside.map(({ glyphs }) => Number(textOf(glyphs)));
  const countLines =
    numbers.length >= MIN_LINE_NUMBERS &&
    numbers.every((number, index) => number > (numbers[index - 1] ?? 0)) &&
    beside.every((phrase) => phrase.size < 0.9 * size);
  const isMargin =
    long.length >= MIN_LONG_LINES &&
    (countLines ||
      (beside.length < MAX_MARGIN_SHARE * new Set(phrases.map(({ baseline }) => Math.round(baseline))).size &&
        numbers.every(Number.isNaN)));
  if (!isMargin) return { lines: findLines(phrases), margin: [] };
  return {
    lines: findLines(phrases.filter((phrase) => !beside.includes(phrase))),
    margin: countLines ? [] : findLines(beside),
  };
}
