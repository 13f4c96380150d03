import { expect, it } from 'vitest';
import { lastLines } from './passages';
import { search, searchable } from './text-search';

const upTo = (text, end = text.length) => lastLines(text, { start: 0, end });

it('gives the last whole sentences of a screen', () => {
  const text = 'It rained.\nMr. Gray stayed in. Then the door flew open';
  expect(upTo(text, text.indexOf(' flew'))).toBe('It rained. Mr. Gray stayed in.');
  expect(upTo(`${'A sentence of some length. '.repeat(30)}The end.`)).toMatch(
    /^A sentence.{230,270}The end\.$/,
  );
});

it('cuts a sentence that is too long at a character boundary', () => {
  expect(upTo('👨‍👩‍👧'.repeat(60))).toBe(`…${'👨‍👩‍👧'.repeat(34)}`);
});

it.each([
  ['Die  große\nStraße, ja', 'GROSSE STRASSE', 'große\nStraße'],
  ['a ﬁne cafe\u0301 here', 'fine café', 'ﬁne cafe\u0301'],
  ['an exam-\nple', 'example', 'exam-\nple'],
])('finds in %j the words that were written', (text, query, written) => {
  expect(search([searchable(text)], query, 5).hits.map(({ start, end }) => text.slice(start, end))).toEqual([
    written,
  ]);
});
