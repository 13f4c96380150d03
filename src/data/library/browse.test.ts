import { expect, it } from 'vitest';
import { openTestStore, putBook, putPosition } from '@testing/store';
import { endReading } from '../reading/readings';
import { addBookWithoutFile } from './adding';
import { indexBooks } from './book-index';
import { markOpened } from './books';
import { arrangeBooks } from './browse';
import { getBookToRead, getNextBooks } from './next';

const BOOKS = {
  tenth: { title: 'An Ending', author: 'Zoe Adams', series: 'The Saga', seriesNumber: 10 },
  first: { title: 'The Middle Way', author: 'Zoe Adams', series: 'The Saga', seriesNumber: 1, openedAt: 1 },
  second: { title: 'Zenith', author: 'Zoe Adams', series: 'saga', seriesNumber: 2 },
  wanted: { title: 'Ägypten', author: 'Amy Young', subjects: ['Reisen'], wanted: true },
  unread: { title: 'The Boat', author: 'Ben Moor' },
};

async function open() {
  const store = await openTestStore();
  await store.write(async (writer) => {
    for (const [addedAt, [id, book]] of Object.entries(BOOKS).entries())
      await putBook(writer, id, { ...book, addedAt });
    await addBookWithoutFile(writer, 'clipped', { title: 'Notes', author: '' }, 9);
    await indexBooks(writer);
  });
  return store;
}
const ids = (books) => books.map(({ id }) => id).join(' ');
const arrange = (store, changes) =>
  arrangeBooks(
    store.db,
    { list: 'all', words: '', status: null, order: 'latest', grouping: 'none', ...changes },
    10,
  );

it.each([
  [{}, 'clipped unread wanted second first tenth'],
  [{ order: 'title' }, 'wanted unread tenth first clipped second'],
  [{ order: 'author' }, 'first second tenth unread wanted clipped'],
  [{ grouping: 'author' }, 'first second tenth unread wanted clipped'],
  [{ grouping: 'series', order: 'title' }, 'first second tenth wanted unread clipped'],
  [{ words: 'SAGA zen' }, 'second'],
  [{ words: 'reisen agyp' }, 'wanted'],
  [{ words: "%' --" }, ''],
  [{ status: 'reading' }, 'first'],
  [{ list: 'want' }, 'wanted'],
])('arranges %j', async (changes, expected) => {
  expect(ids(await arrange(await open(), changes))).toBe(expected);
});

it('lists a book that is set aside apart, and a corrected one in its new place', async () => {
  const store = await open();
  await store.write(async (writer) => {
    await endReading(writer, 'first', 'setAside', 5);
    await writer.update('book', 'second', { titleSort: 'Aardvark' });
    await indexBooks(writer);
  });
  expect([
    ids(await arrange(store, { status: 'setAside' })),
    ids(await arrange(store, { status: 'reading' })),
  ]).toEqual(['first', '']);
  expect((await arrange(store, { order: 'title' }))[0].id).toBe('second');
});

it('offers the rest of the series, then Want to read, then unread books, and only what can be read', async () => {
  const store = await open();
  await store.write((writer) => endReading(writer, 'first', 'finished', 5));
  expect(ids(await getNextBooks(store.db, 'first', 10))).toBe('second tenth wanted unread');
  expect(ids(await getNextBooks(store.db, 'tenth', 2))).toBe('wanted unread');
});

it('gives the card of a book that has ended to the next', async () => {
  const store = await open();
  const cardAfter = async (work) => (await store.write(work), (await getBookToRead(store.db))?.id);
  const read = (id, outcome) => async (writer) => {
    await markOpened(writer, id, 10);
    await putPosition(writer, id, { page: 5 });
    if (outcome) await endReading(writer, id, outcome, 20);
  };
  expect(await cardAfter(read('unread'))).toBe('unread');
  expect(await cardAfter(read('first', 'finished'))).toBe('second');
  expect(await cardAfter(read('second', 'setAside'))).toBe('unread');
  expect(await cardAfter(read('unread', 'finished'))).toBe('wanted');
  expect(await cardAfter(read('wanted', 'finished'))).toBe('tenth');
  expect(await cardAfter(read('tenth', 'finished'))).toBeUndefined();
  expect(await cardAfter((writer) => markOpened(writer, 'second', 30))).toBe('second');
});
