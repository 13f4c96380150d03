import { expect, it } from 'vitest';
import { makeClippings } from '@testing/make-clippings';
import { parseClippings } from '.';

const BOOK = 'The Lamp (A Novel) (Roe, Ann;Doe, Ben)';
const clippingsIn = (entries) =>
  parseClippings(makeClippings(entries.map((entry) => [BOOK, ...entry]))).books[0].clippings;
const wordsIn = (entries) => clippingsIn(entries).map(({ text, note }) => [text, note]);

it.each([
  ['Your Highlight on page 41 | Location 120-121', 'Added on Monday, March 3, 2025 9:14:00 PM', '41', 21],
  ['Your Highlight on page xii | location 120-121', 'Added on Monday, 3 March 2025 21:14:00', 'xii', 21],
  ['Highlight Loc. 120-1 ', 'Added on Monday, March 03, 2025, 12:14 AM', null, 0],
  ['Your Highlight on page 10-10', 'Added on Monday, March 3, 2025 12:14:00 PM', '10', 12],
  [
    'Ihre Markierung auf Seite 41 | bei Position 120-121',
    'Hinzugefügt am Montag, 3. März 2025 12:14:00',
    '41',
    12,
  ],
  ['Deine Markierung bei Position 120-121', 'Hinzugefügt am Montag, 3. März 2025 um 21:14:00', null, 21],
  [
    'Votre surlignement sur la page 41 | emplacement 120-121',
    'Ajouté le lundi 3 mars 2025 21:14:00',
    '41',
    21,
  ],
  [
    'Tu subrayado en la página 41 | posición 120-121',
    'Añadido el lunes, 3 de marzo de 2025 21:14:00',
    '41',
    21,
  ],
  ['41ページ|位置No. 120-121のハイライト', '作成日: 2025年3月3日月曜日 21:14:00', '41', 21],
])('reads "%s | %s"', (what, when, pageLabel, hour) => {
  expect(clippingsIn([[what, 'The lamp was lit', when]])).toMatchObject([
    { text: 'The lamp was lit', pageLabel, pagesBefore: 10, time: new Date(2025, 2, 3, hour, 14).getTime() },
  ]);
});

it('takes the last brackets for the authors', () => {
  const headings = [BOOK, 'notes.pdf', 'Scan (Unknown)', 'Time (Wells, H. G. (Herbert George))'];
  const { books } = parseClippings(
    makeClippings(headings.map((heading) => [heading, 'Highlight Loc. 1', 'Words'])),
  );
  expect(books.map(({ title, author }) => [title, author])).toEqual([
    ['The Lamp (A Novel)', 'Ann Roe, Ben Doe'],
    ['notes.pdf', ''],
    ['Scan', ''],
    ['Time', 'H. G. Wells'],
  ]);
});

it('keeps the longest version of a highlight, and different words at one location apart', () => {
  expect(
    wordsIn([
      ['Your Highlight at location 21-21', 'the kettle was on'],
      ['Your Highlight at location 20-22', 'The lamp was lit, the kettle was on, and nobody'],
      ['Your Highlight at location 20-20', 'The lamp was lit'],
      ['Your Highlight at location 22-22', 'anywhere'],
      ['Your Highlight at location 90-90', 'The lamp was lit'],
    ]).map(([text]) => text),
  ).toEqual(['The lamp was lit, the kettle was on, and nobody', 'anywhere', 'The lamp was lit']);
});

it('gives a note to the highlight that ends at its location, and keeps one that has none', () => {
  expect(
    wordsIn([
      ['Highlight Loc. 101-2', 'First'],
      ['Your Highlight at location 102-104', 'Second'],
      ['Your Note at location 102', 'A thou'],
      ['Your Note at location 102', 'A thought\nin two lines'],
      ['Ihre Notiz bei Position 201', 'Written before its highlight'],
      ['Ihre Markierung bei Position 200-201', 'Third'],
      ['Your Note at location 300', '<On its own, at the limit>'],
    ]),
  ).toEqual([
    ['First', 'A thought\nin two lines'],
    ['Second', ''],
    ['Third', 'Written before its highlight'],
    ['', '<On its own, at the limit>'],
  ]);
});

it('counts what it leaves out', () => {
  const file = makeClippings([
    [BOOK, 'Your Bookmark at location 5', ''],
    [BOOK, 'Ihr Lesezeichen bei Position 6', ''],
    [BOOK, 'Your Highlight at location 7-8', ' <You have reached the clipping limit for this item>'],
    [BOOK, 'Ihre Markierung bei Position 9-9', '<Sie haben die maximale Anzahl an Markierungen erreicht>'],
    [BOOK, 'Your Highlight at location 10-10', ''],
  ]);
  expect(parseClippings(`${file}The La`)).toEqual({ books: [], bookmarks: 2, limited: 2, unreadable: 2 });
  expect(parseClippings('A shopping list\n- milk | eggs\n')).toBeNull();
});

it.each([
  ['Unix line ends', (file) => file.replaceAll('\r', '')],
  ['old Mac line ends', (file) => file.replaceAll('\n', '')],
  ['spaces at the ends of lines', (file) => file.replaceAll('\r', '  \r')],
  ['a title above, and no last separator', (file) => `My notes\r\n\r\n${file.replace(/=+\s*$/, '')}`],
  ['decomposed accents', (file) => file.normalize('NFD')],
  ['a second copy after it', (file) => file + file],
])('reads the same with %s', (_, resave) => {
  const file = makeClippings([
    ['Café (Roe, Ann)', 'Your Highlight at location 1-2', 'Crème ========== brûlée'],
    ['Café (Roe, Ann)', 'Your Note at location 2', 'One\n\n- two | three'],
  ]);
  expect(parseClippings(file).books[0].clippings).toHaveLength(1);
  expect(parseClippings(resave(file))).toEqual(parseClippings(file));
});
