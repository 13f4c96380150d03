import { expect, it } from 'vitest';
import { fold } from './fold';

it.each([
  ['Brontë', 'bronte'],
  ['GRÜSSE, Grüße', 'grusse, grusse'],
  ['ﬁrst', 'first'],
  ['don’t', "don't"],
  ['ᲬᲘᲒᲜᲘ წიგნი', 'წიგნი წიგნი'],
  ['草枕がぎ', '草枕がぎ'],
  ['Ver\u00adwand\u00adlung', 'verwandlung'],
])('folds %s to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});
