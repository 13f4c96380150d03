import { expect, it } from 'vitest';
import { de } from './de';
import { en } from './en';
import { ka } from './ka';

const flatten = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

/** A singular may spell its number out. */
const placeholders = (strings) =>
  Object.fromEntries(
    flatten(strings)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]),
  );

it.each([
  ['German', de],
  ['Georgian', ka],
])('fills in the same values in %s as in English', (_, strings) => {
  expect(placeholders(strings)).toEqual(placeholders(en));
});
