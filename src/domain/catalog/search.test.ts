import { expect, it } from 'vitest';
import { formatCatalog, parseCatalog, plainName } from './entry';
import { CatalogIndex } from './search';
import { STARTER_CATALOG } from './starter';

const filler = Array.from({ length: 2000 }, (_, index) => ({
  id: 100_000 + index,
  title: `Emma's notes ${index}`,
  authors: [],
  languages: ['en'],
  epubFile: '',
  popularity: 0,
}));
const last = [
  { ...filler[0], id: 1, title: 'Emma' },
  { ...filler[0], id: 2, title: '紅樓夢', languages: ['zh'] },
];
const index = new CatalogIndex();
for (const batch of parseCatalog(formatCatalog([...STARTER_CATALOG, ...filler, ...last]))) index.add(batch);
const ids = (query, languages = [], page = 1) =>
  index.search(query, languages, page).items.map(({ id }) => id);

it('finds words in any order, without accents, as they are typed', () => {
  expect([ids('bronte jane'), ids('VERWANDL'), ids('alices'), ids('樓夢'), ids('tragodie', ['en'])]).toEqual([
    [1260],
    [22367],
    [11],
    [2],
    [],
  ]);
});

it('puts an exact title first, however unpopular it is', () => {
  expect(ids('emma')[0]).toBe(1);
});

it('pages through every match once', () => {
  const found = [];
  for (let page = 1, more = true; more; page++) {
    found.push(...ids('emma', [], page));
    more = index.search('emma', [], page).hasNext;
  }
  expect([found.length, new Set(found).size]).toEqual([2001, 2001]);
  expect(ids('', ['de', 'es'])).toEqual([22367, 2229, 2000]);
});

it.each([
  ['Forster, E. M. (Edward Morgan)', 'E. M. Forster'],
  ['Tolstoy, Leo, graf', 'Leo Tolstoy'],
  ['Marcus Aurelius, Emperor of Rome', 'Marcus Aurelius'],
  ['Alger, Horatio, Jr.', 'Horatio Alger Jr.'],
  ['Voltaire', 'Voltaire'],
])('writes %s as %s', (name, plain) => {
  expect(plainName(name)).toBe(plain);
});
