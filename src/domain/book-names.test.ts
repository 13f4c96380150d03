import { expect, it } from 'vitest';
import { givenNameFirst, sortKeysOf, surnameFirst } from './book-names';
import { matchNames } from './same-work';

const keysOf = (book) =>
  sortKeysOf({ title: '', author: '', titleSort: '', authorSort: '', series: '', language: null, ...book });
const sortedBy = (key, books) => [...books].sort((a, b) => (keysOf(a)[key] < keysOf(b)[key] ? -1 : 1));

it.each([
  ['Jane Austen', 'Austen, Jane'],
  ['Austen, Jane', 'Austen, Jane'],
  ['Ursula K. Le Guin', 'Le Guin, Ursula K.'],
  ['Le Guin, Ursula K.', 'Le Guin, Ursula K.'],
  ['Johann Wolfgang von Goethe', 'Goethe, Johann Wolfgang von'],
  ['García Márquez, Gabriel', 'García Márquez, Gabriel'],
  ['Martin Luther King, Jr.', 'King, Martin Luther'],
  ['Terry Pratchett, Neil Gaiman', 'Pratchett, Terry'],
  ['Charles Dickens, J. R. R. Tolkien', 'Dickens, Charles'],
  ['Karl Marx & Friedrich Engels', 'Marx, Karl'],
  ['H. G. Wells (Herbert George)', 'Wells, H. G.'],
  ['ილია ჭავჭავაძე', 'ჭავჭავაძე, ილია'],
  ['Homer', 'Homer'],
  ['', ''],
])('sorts "%s" under "%s"', (name, sortName) => {
  expect(surnameFirst(name)).toBe(sortName);
});

it('turns only a name that is surname first', () => {
  expect(['Carroll, Lewis', 'Lewis Carroll', 'Ann Roe, Ben Doe'].map(givenNameFirst)).toEqual([
    'Lewis Carroll',
    'Lewis Carroll',
    'Ann Roe, Ben Doe',
  ]);
});

it('sorts titles without their article, accents or marks, and numbers by their value', () => {
  const books = [
    { title: 'Anna' },
    { title: 'Die Hard', language: 'en' },
    { title: 'L’Étranger', language: 'fr' },
    { title: 'Zorro', titleSort: 'Fox' },
    { title: '“The Hobbit”', language: 'en-GB' },
    { title: 'Part 2' },
    { title: 'A Part 10' },
    { title: 'The' },
    { title: 'Die Verwandlung', language: 'de' },
  ];
  expect(sortedBy('titleKey', [...books].reverse())).toEqual(books);
});

it('gives one author one key, and sorts a book without one last', () => {
  const books = [{ author: 'Zoe Adam' }, { author: 'Amy Adams' }, { author: 'ილია ჭავჭავაძე' }, {}];
  expect(sortedBy('authorKey', [...books].reverse())).toEqual(books);
  for (const authorSort of ['Tolstoy, Leo, graf', 'Tolstoy, Leo (1828-1910)', 'Tolstoy, Leo & Maude, Louise'])
    expect(keysOf({ authorSort }).authorKey).toBe(keysOf({ author: 'Leo Tolstoy' }).authorKey);
});

it.each([
  ['Walden (Illustrated)', 'Walden', 'same'],
  ['Hobbit, The', 'The Hobbit: There and Back Again', 'same'],
  ['alices_adventures', 'Alice’s Adventures', 'same'],
  ['Walden (Illustrated)', 'Walden, and On Civil Disobedience', 'sameMain'],
  ['Saga: Book One', 'Saga: Book Two', 'sameMain'],
  ['Emma - Austen', 'Three Novels with Emma', 'within'],
  ['Emma', 'Emmanuel', 'other'],
])('finds "%s" and "%s" to be %s', (a, b, title) => {
  expect(matchNames({ title: a, author: 'Roe, Ann' }, { title: b, author: 'A. Roe' })).toEqual({
    title,
    author: 'same',
  });
});
