import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { analyse } from './analyse';
import { survey } from './survey';

const WORDS = [
  'harbour',
  'Ferry.',
  'dawn-',
  '•',
  'Figure 1:',
  'x = y',
  'the town was asleep as we sailed out',
  '図書館',
  'שלום',
  'Q',
  '7a',
];
const FONTS = [{}, { bold: true }, { mono: true }, { math: true }].map((looks, index) => ({
  name: `font ${index}`,
  ...{ italic: false, bold: false, mono: false, math: false, smallCaps: false },
  ...looks,
}));

const word = fc.record({
  text: fc.constantFrom(...WORDS),
  font: fc.constantFrom(...FONTS),
  size: fc.constantFrom(7, 10, 10, 10, 16, 40),
  turn: fc.constantFrom(0, 0, 0, 0, 0, 0, 1),
  left: fc.integer({ min: 0, max: 12 }),
  row: fc.integer({ min: 0, max: 20 }),
});
const drawing = fc
  .tuple(
    fc.constantFrom('image', 'rule', 'panel', 'shape'),
    fc.nat(400),
    fc.nat(600),
    fc.nat(300),
    fc.nat(200),
  )
  .map(([kind, left, top, width, height]) => ({
    kind,
    left,
    top,
    right: left + width + 9,
    bottom: top + (kind === 'rule' ? 0 : height + 9),
  }));

const lettersOf = (text) => [...text.replace(/\P{L}/gu, '')].sort().join('');

it('loses and repeats no letter of a page, however it is laid out', async () => {
  const page = fc.tuple(
    fc.uniqueArray(word, { maxLength: 40, size: 'max', selector: ({ left, row }) => `${left} ${row}` }),
    fc.array(drawing, { maxLength: 5 }),
  );
  await fc.assert(
    fc.property(page, ([words, drawings]) => {
      const glyphs = words.flatMap(({ text, left, row, ...looks }) =>
        Array.from(text, (letter, at) => ({
          ...looks,
          text: letter,
          x: 30.3 * left + (at * looks.size) / 2,
          baseline: 200 + 12 * row,
          width: looks.size / 2,
        })),
      );
      const { text, letters } = analyse(survey({ number: 1, width: 420, height: 595, glyphs, drawings }), []);
      expect(lettersOf(text)).toBe(lettersOf(words.map((each) => each.text).join('')));
      expect(letters).toHaveLength(text.length);
    }),
    { seed: 17, numRuns: 300 },
  );
});
