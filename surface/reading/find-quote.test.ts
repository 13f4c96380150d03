import { expect, it } from 'vitest';
import { quoteFinder } from './find-quote';
import { searchable } from './text-search';

const PIECES = [
  'A new preface stands here, and says that the lamp was lit by somebody else.',
  '',
  '“We’re all mad here,” said the Cat—and the lamp was lit. Die Straße war an diesem Abend völlig menschenleer.\u2029Nobody in the old house had anywhere else to be that evening, or on any evening of the winter.',
  '山路を登りながら、こう考えた。კარგი წიგნი მეგობარია.',
];
const find = quoteFinder(PIECES.map(searchable));

function wordsFor(text, { before = '', after = '', progression = 0 } = {}) {
  const { found, index, span } = find({ before, text, after, progression });
  return found ? [index, PIECES[index].slice(span.start, span.end)] : null;
}

it.each([
  ['"We\'re all mad here," said the Cat -- and', 2, '“We’re all mad here,” said the Cat—and'],
  [
    'die STRASSE war an diesem\nAbend vollig menschenleer.',
    2,
    'Die Straße war an diesem Abend völlig menschenleer.',
  ],
  ['こう考えた。', 3, 'こう考えた。'],
  ['კარგი წიგნი', 3, 'კარგი წიგნი'],
])('finds %j whatever its case, marks and spacing', (quote, index, words) => {
  expect(wordsFor(quote)).toEqual([index, words]);
});

it('tells words that stand twice apart by their context, and else by where they were', () => {
  expect(wordsFor('the lamp was lit', { before: 'said the Cat, and' })[0]).toBe(2);
  expect(wordsFor('the lamp was lit', { progression: 0.1 })[0]).toBe(0);
  expect(wordsFor('the lamp was lit', { progression: 0.5 })[0]).toBe(2);
});

it('finds words that were corrected', () => {
  const sentence =
    'Nobody in the old house had anywhere else to be that evening, or on any evening of the winter.';
  expect(wordsFor(sentence.replace('else to be', 'elze too bee'))).toEqual([2, sentence]);
  expect(wordsFor('haus', { before: 'Nobody in the old', after: 'had anywhere else' })).toEqual([2, 'house']);
});

it('takes no other word of the same spelling for one that is gone, and gives the place by progression', () => {
  const quote = { before: 'she blew out the', text: 'lamp', after: 'and went upstairs', progression: 0.99 };
  expect(find(quote)).toMatchObject({ found: false, index: 3 });
  expect(quoteFinder(['', '', '', ''].map(searchable))({ ...quote, progression: 0.5 })).toMatchObject({
    found: false,
    index: 2,
  });
});
