import { expect, it } from 'vitest';
import { wholeWords } from './whole-words';

it.each([
  ['The lamp was lit.', 'mp was l', 'lamp was lit'],
  ['The lamp was lit.', 'lamp', 'lamp'],
  ['It wasn’t “late”, then', 'n’t “la', 'wasn’t “late'],
  ['a ket\u00adtle on', 'tle', 'ket\u00adtle'],
  ['კარგი წიგნი არის', 'იგნ', 'წიგნი'],
])('widens a selection in %j from %j to %j', (text, selected, snapped) => {
  const from = text.indexOf(selected);
  const { start, end } = wholeWords(text, { start: from, end: from + selected.length });
  expect(text.slice(start, end)).toBe(snapped);
});
