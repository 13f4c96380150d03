import { afterEach, expect, it, vi } from 'vitest';
import { searchBook } from './book-search';
import { excerpt } from './passages';
import { searchable } from './text-search';

afterEach(() => vi.restoreAllMocks());

/** A book of 500 pages, each of which takes 10 ms to read by the clock that the search sees. */
function slowBook() {
  const textOf = (index) => `${'Plain words. '.repeat(40)}${index % 100 === 20 ? 'A needle.' : ''}`;
  const book = {
    read: 0,
    count: 500,
    piece: async (index) => (book.read++, searchable(textOf(index))),
    passage: async (index, span) => ({ ...excerpt(textOf(index), span), page: index + 1 }),
  };
  vi.spyOn(performance, 'now').mockImplementation(() => book.read * 10);
  return book;
}

it('tells its first hit and its progress long before it has counted them all', async () => {
  const reports = [];
  const report = ({ hits }, share) => reports.push({ hits: hits.length, share });
  const found = await searchBook(slowBook(), { query: 'NEEDLE', limit: 3, report, isWanted: () => true });

  expect(reports[0].hits).toBe(0);
  expect(reports.find(({ hits }) => hits > 0).share).toBe(21 / 500);
  expect(found.total).toBe(5);
  expect(found.hits.map(({ page }) => page)).toEqual([21, 121, 221]);
  expect(found.hits[0].before.length).toBeLessThanOrEqual(60);
});

it('stops reading the book once another search has begun', async () => {
  const book = slowBook();
  await searchBook(book, { query: 'needle', limit: 3, report() {}, isWanted: () => book.read < 50 });
  expect(book.read).toBeLessThan(60);
});
