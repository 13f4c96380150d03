import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { listen } from '@testing/listen';
import { makeCatalogArchive, makeRdf } from '@testing/make-catalog';
import { samplePath } from '@testing/requirements';
import { formatCatalog, parseCatalog } from '@/domain/catalog/entry';
import { CatalogIndex } from '@/domain/catalog/search';
import { onShelf, SHELVES } from '@/domain/catalog/shelves';
import { STARTER_CATALOG } from '@/domain/catalog/starter';
import { DEFAULT_PAGE_MS } from '@/domain/pace';
import { createApp } from '../app';
import { buildCatalog } from './build';
import { describe as describeRecord } from './describe';
import { markEditions } from './editions';
import { readRdf } from './read-rdf';
import { ServedCatalog } from './served';

const folder = mkdtempSync(join(tmpdir(), 'catalog-'));
afterAll(() => rmSync(folder, { recursive: true }));

const entryOf = (book) => describeRecord(readRdf(makeRdf({ id: 1, title: 'A book', ...book }))).entry;

it('reads a book’s length, genres and author', () => {
  expect(
    entryOf({
      pages: 40,
      subjects: ['Ghost stories', 'PR'],
      bookshelves: ['Category: Novels'],
      aliases: ['Lain, M.'],
    }),
  ).toMatchObject({
    pages: 40,
    genres: ['ghost', 'novel'],
    authors: [{ name: 'Lane, Mira', born: 1801, died: 1866, aliases: ['Lain, M.'] }],
  });
});

it('marks indexes and the notes of recordings as minor, but no book that has an index or a recording', () => {
  const books = [
    { title: 'Index of the Project Gutenberg Works of Mira Lane' },
    { pages: 2, audio: true },
    { title: 'Painters: With An Index To Their Works' },
    { pages: 300, audio: true },
  ];
  expect(books.map((book) => entryOf(book).minor)).toEqual([true, true, undefined, undefined]);
});

it.each([
  [
    ['The Orchard; Or, Apples', 'Orchard', 'The Orchard: Illustrated by Ann Roe'],
    [1, 1, 1],
  ],
  [
    ['The Orchard — Volume 2', 'The Orchard, Complete', 'The Orchard, Part 1.'],
    [2, 2, 2],
  ],
  [
    ['Letters — Volume 1', 'Letters — Volume 2', 'Letters, Volume 2'],
    [1, 2, 2],
  ],
  [
    ['Faust: Erster Teil', 'Faust: Zweiter Teil'],
    [1, 2],
  ],
  [
    ['Poems', 'Poems: Second Series'],
    [1, 2],
  ],
  [
    ['Works: The Mill', 'Works: The Pond', 'Works'],
    [1, 2, 3],
  ],
  [
    ['The Adventures of Ann Roe', 'Ann Roe, Detective', 'Ann Roe Abroad'],
    [1, 2, 3],
  ],
])('sorts %j into the works %j', (titles, works) => {
  const entries = titles.map((title, index) => entryOf({ id: index + 1, title }));
  markEditions(entries);
  expect(entries.map(({ id, editionOf }) => editionOf ?? id)).toEqual(works);
});

it('keeps one title apart by author and by language', () => {
  const entries = [{}, { author: 'Roe, Ann' }, { language: 'de' }].map(entryOf);
  markEditions(entries);
  expect(entries.filter(({ editionOf }) => editionOf)).toEqual([]);
});

it('serves a catalogue that has no details while it builds a new one, and then gives summaries', async () => {
  const [path, source] = [join(folder, 'old.json'), join(folder, 'archive.zip')];
  writeFileSync(path, formatCatalog(STARTER_CATALOG.slice(0, 2)));
  const books = [
    { id: 7, title: 'Über', summary: 'Äpfel &lt;b&gt; &amp; Birnen.', subjects: ['Apples -- Fiction'] },
    { id: 8, title: 'Second', summary: 'Pears.' },
    { id: 9, title: 'Bare' },
  ];
  writeFileSync(source, makeCatalogArchive(books));
  const catalog = new ServedCatalog();
  await catalog.load([path], source);
  expect([catalog.edition.ids.size, catalog.status.building]).toEqual([2, true]);
  await expect.poll(() => catalog.status.building, { timeout: 20_000 }).toBe(false);

  const server = await listen(createApp({ webDir: folder, host: '127.0.0.1', catalog }));
  const answers = await Promise.all([7, 8, 9, 10].map((id) => fetch(`${server.url}/classics/${id}.json`)));
  expect(await Promise.all(answers.map((answer) => (answer.ok ? answer.json() : answer.status)))).toEqual([
    { summary: 'Äpfel <b> & Birnen.', subjects: ['Apples'] },
    { summary: 'Pears.', subjects: [] },
    { summary: '', subjects: [] },
    404,
  ]);
  server.stop();
});

const archive = samplePath('catalog/rdf-files.tar.zip');

describe.skipIf(!archive)('Project Gutenberg’s archive', () => {
  const path = join(folder, 'catalog.json');
  const index = new CatalogIndex();
  const first = (query) => index.search(query, [], 1).items;

  beforeAll(async () => {
    await buildCatalog(archive, path, () => {});
    for (const batch of parseCatalog(readFileSync(path, 'utf8'))) index.add(batch);
  }, 240_000);

  it('gives 76,881 books, in under 1.5 times the room that titles and names alone take', () => {
    const entries = JSON.parse(readFileSync(path, 'utf8'));
    const ids = entries.map(({ id }) => id);
    expect([entries.length, ids.slice(0, 3), ids.includes(5200)]).toEqual([76_881, [2701, 84, 1513], false]);
    expect([index.byLanguage.size, index.byLanguage.get('de').length]).toEqual([66, 2368]);
    const bare = entries.map(({ id, title, authors, languages, epubFile, popularity }) => ({
      ...{ id, title, languages, epubFile, popularity },
      authors: authors.map(({ name }) => ({ name })),
    }));
    expect(statSync(path).size).toBeLessThan(1.5 * Buffer.byteLength(formatCatalog(bare)));
  });

  it('builds nothing from a part of it', async () => {
    const before = [readdirSync(folder), statSync(path).mtimeMs];
    const cut = await listen((_, response) => response.end(readFileSync(archive).subarray(0, 500_000)));
    await expect(buildCatalog(cut.url, path, () => {})).rejects.toThrow(/unexpected end/i);
    cut.stop();
    expect([readdirSync(folder), statSync(path).mtimeMs]).toEqual(before);
  });

  it('lists Frankenstein once, and fills every English shelf', () => {
    expect(first('').filter(({ title }) => title.includes('Frankenstein'))).toHaveLength(1);
    expect(index.editionsOf(index.get(42324)).map(({ id }) => id)).toEqual([84, 41445, 42324]);
    for (const shelf of SHELVES)
      expect(index.search('', ['en'], 1, onShelf(shelf, DEFAULT_PAGE_MS)).hasNext).toBe(true);
  });

  it.each(
    Object.entries({
      'Jane Austen': 'Pride and Prejudice',
      'jane austin': 'Pride and Prejudice',
      'Mark Twain': 'Huckleberry Finn',
      'Samuel Clemens': 'Huckleberry Finn',
      dostoevsky: 'Crime and Punishment',
      Dostojewski: 'Crime and Punishment',
      'sherlok holmes': 'Adventures of Sherlock Holmes',
      'HG Wells': 'War of the Worlds',
      Buechner: 'Woyzeck',
      'Lewis Carol': 'Alice',
      Turgenjew: 'Fathers and Sons',
      mobydick: 'Moby Dick',
      'Dracula by Bram Stoker': 'Dracula',
      'Jekyl and Hide': 'Jekyll',
      'Die Raeuber': 'Die Räuber',
      Chekhov: 'The Lady with the Dog',
    }),
  )('finds for “%s” first %s', (query, title) => {
    expect(first(query)[0].title).toContain(title);
  });
});
