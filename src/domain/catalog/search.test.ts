import { expect, it } from 'vitest';
import { formatCatalog, parseCatalog, plainName } from './entry';
import { CatalogIndex } from './search';
import { ofLength } from './shelves';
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

function small(...books) {
  const catalog = new CatalogIndex();
  catalog.add(
    books.map(([title, name, popularity, more], at) => ({
      ...{ id: at + 1, title, authors: [{ name }], languages: ['en'], epubFile: '', popularity },
      ...more,
    })),
  );
  return (query, filter) => catalog.search(query, [], 1, filter).items.map(({ id }) => id);
}

it('puts an author’s own books before those about them, one result for a work, and an index last', () => {
  const find = small(
    ['Index of the Works of Mira Lane', 'Lane, Mira', 9000, { minor: true }],
    ['The Orchard', 'Lane, Mira', 5000],
    ['The Orchard: Illustrated', 'Lane, Mira', 4000, { editionOf: 2 }],
    ['Mira Lane', 'Roe, Ann', 900],
    ['The Mill', 'Lane, Mira', 10],
  );
  expect([find('mira lane'), find(''), find('illustrated')]).toEqual([[2, 5, 4, 1], [2, 4, 5, 1], [2]]);
});

it('forgives slips, but not into unrelated books', () => {
  expect(
    [
      'frankenstien',
      'rfankenstein',
      'wutherng hights',
      'melvile',
      'e.m.forster',
      'EM Forster',
      'Tragoedie',
    ].map((query) => ids(query)[0]),
  ).toEqual([84, 84, 768, 2701, 2641, 2641, 2229]);
  expect([ids('zzqqx'), ids('dracula austen'), ids('?!')]).toEqual([[], [], []]);
});

it('filters by the time that a book takes at the reader’s own speed', () => {
  const find = small(
    ['Short', 'A', 3, { pages: 30 }],
    ['Long', 'A', 2, { roughPages: 100 }],
    ['Unknown', 'A', 1],
  );
  const fitting = (pageSeconds) => find('', ofLength('sitting', pageSeconds * 1000));
  expect([fitting(30), fitting(90), fitting(200)]).toEqual([[1, 2], [1], []]);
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
