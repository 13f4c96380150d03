import { expect, it } from 'vitest';
import { labelOf, lastLabel, pageNamed } from './page-labels';

const LABELS = ['i', 'ii', '', '1', '2', '3'];

it('shows the printed number, and the count where there is none', () => {
  expect([2, 3, 4].map((page) => labelOf(LABELS, page))).toEqual(['ii', '3', '1']);
  expect(labelOf(null, 4)).toBe('4');
});

it('counts up to the last printed number, unless the numbering starts anew or ends in letters', () => {
  expect(lastLabel(LABELS, 6)).toBe('3');
  expect(lastLabel([...LABELS, '1'], 7)).toBe('7');
  expect(lastLabel([...LABELS, 'A-1'], 7)).toBe('7');
});

it('finds a page by its printed number first', () => {
  const typed = [' II ', '1', '5', '7', '0', '', 'x', '1.5'];
  expect(typed.map((text) => pageNamed(LABELS, text, 6))).toEqual([2, 4, 5, null, null, null, null, null]);
});
