import { expect, it } from 'vitest';
import { placeOf } from './caption';

const PLACED = { editionId: 'a', bookEditionId: 'a', locator: 'x', page: 20, pageLabel: null };
const FROM_PAPER = { editionId: null, bookEditionId: null, locator: '' };

it.each([
  [{}, 'page 20'],
  [{ pageLabel: 'xiv' }, 'page xiv'],
  [{ locator: '' }, 'unplaced'],
  [{ bookEditionId: 'b' }, 'unplaced'],
  [{ ...FROM_PAPER, pageLabel: '41' }, 'page 41'],
  [FROM_PAPER, ''],
])('says of %j: %s', (changes, expected) => {
  const t = (key, values) => [key.replace('highlights.', ''), values?.page].join(' ').trim();
  expect(placeOf({ ...PLACED, ...changes }, t)).toBe(expected);
});
