import { hyphenRule, type Dictionary } from './hyphens';
import { monoShare, type Line } from './lines';
import type { Survey } from './survey';
import { commonest, rounded, tally } from './tally';
import type { Setting } from './types';

/** Footnotes and code may fill more of a few pages than the main text does, but are set smaller. */
const MIN_MAIN_SHARE = 0.35;

function mainSize(lines: Line[]): number {
  const long = (line: Line) => line.glyphs.length * (line.glyphs.length > 30 ? 1 : 0.2);
  const sizes = tally(lines, ({ size }) => size, long);
  const most = Math.max(...sizes.values());
  return Math.max(1, ...[...sizes].flatMap(([size, count]) => (count >= MIN_MAIN_SHARE * most ? size : [])));
}

/** How these pages are set. */
export function settingOf(pages: Survey[], dictionary: Dictionary | undefined): Setting {
  const all = pages.flatMap(({ lines }) => lines);
  const prose = all.filter((line) => monoShare(line) < 0.5);
  const letters = (some: Line[]) => some.reduce((sum, { glyphs }) => sum + glyphs.length, 0);
  // Where only running heads are in another face, the text is a typescript.
  const isTypescript =
    letters(prose) < letters(all) / 7 &&
    !prose.some((line) => line.cells.length === 1 && line.glyphs.length > 50);
  const lines = isTypescript ? all : prose;
  const size = mainSize(lines);
  const main = lines.filter((line) => Math.abs(line.size - size) < size / 25);
  const steps = main.slice(1).flatMap((line, index) => {
    const above = main[index] as Line;
    const down = line.baseline - above.baseline;
    return down > 0.8 * size && down < 3 * size ? { above, line, down, before: main[index - 1] } : [];
  });
  // A long line is seldom the last of its paragraph.
  const downs = tally(
    steps,
    ({ down }) => rounded(down, 0.5),
    ({ above }) => above.glyphs.length ** 2,
  );
  const indents = tally(
    steps.filter(({ above, line, before }) => {
      const indent = above.left - line.left;
      const hangs = before && Math.abs(before.left - above.left) < 1 && above.right < line.right - 3 * size;
      return indent > size / 2 && indent < 5 * size && above.right > line.right - 5 * size && !hangs;
    }),
    ({ above, line }) => Math.round(above.left - line.left),
  );
  const indent = commonest(indents) ?? 0;
  return {
    size,
    font: commonest(tally(main, ({ glyphs }) => glyphs[glyphs.length >> 1]?.font)),
    leading: commonest(downs) ?? 1.2 * size,
    indent: (indents.get(indent) ?? 0) >= Math.max(1, steps.length / 100) ? indent : 0,
    keepsHyphen: hyphenRule(
      pages.map(({ words }) => words),
      dictionary,
    ),
  };
}
