import { expect, it } from 'vitest';
import { bookFields, openTestStore } from '@testing/store';
import { mergeRecords } from '../sync/incoming';
import { addBook } from './adding';
import { getBook } from './books';
import { listUndescribed, takeDetails } from './details';

const FILE = bookFields({ id: 'f', authors: ['Ann Roe'], identifiers: ['http://www.gutenberg.org/1'] });
const DETAILS = {
  series: 'Saga',
  seriesNumber: 2,
  authorSort: 'Roe, Ann',
  subjects: ['Sea'],
  description: 'A tale.',
};

/** A book as it was stored before its details were read, with a generated cover. */
async function deviceWithOldBook(deviceId) {
  const store = await openTestStore({ deviceId });
  await store.write(async (writer) => {
    await addBook(writer, { ...FILE, coverColor: '#ff00ff' }, 0);
    await writer.suggest('book', 'f', { detailsFrom: null });
  });
  return store;
}

it('reads a book’s details once, and drops Gutenberg’s generated cover', async () => {
  const store = await deviceWithOldBook('a');
  expect(await listUndescribed(store.db)).toEqual([{ bookId: 'f', id: 'f' }]);
  await store.write((writer) => takeDetails(writer, 'f', { ...FILE, ...DETAILS }));
  expect(await getBook(store.db, 'f')).toMatchObject({ ...DETAILS, coverId: null, coverColor: null });
  expect(await listUndescribed(store.db)).toEqual([]);
});

it('beats no correction, whether that was made here or earlier on a device that had not synced', async () => {
  const [here, other] = [await deviceWithOldBook('a'), await deviceWithOldBook('b')];
  await other.write((writer) => writer.update('book', 'f', { series: 'My series' }));
  await here.write(async (writer) => {
    await writer.update('book', 'f', { author: 'Ben Doe', description: 'Mine.', coverId: 'chosen' });
    await takeDetails(writer, 'f', { ...FILE, ...DETAILS });
  });
  await mergeRecords(here, [await other.write((writer) => writer.stamped('book', 'f'))]);
  expect(await getBook(here.db, 'f')).toMatchObject({
    series: 'My series',
    authorSort: '',
    description: 'Mine.',
    coverId: 'chosen',
    subjects: ['Sea'],
  });
});
