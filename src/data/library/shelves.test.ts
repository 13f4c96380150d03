import { expect, it } from 'vitest';
import { bookFields, openTestStore } from '@testing/store';
import { getBook, markOpened } from './books';
import { getShelves, moveShelf } from './shelves';
import { finishBook, getFinishes, readAgain, undoFinish } from './status';

it('moves a shelf between two that were given the same key on different devices', async () => {
  const store = await openTestStore();
  await store.write(async (writer) => {
    for (const [id, sortKey] of [
      ['a', 'a0'],
      ['b', 'a0'],
      ['c', 'a1'],
    ])
      await writer.put('shelf', id, { name: id, sortKey });
    await moveShelf(writer, 'c', -1);
  });
  expect((await getShelves(store.db)).map(({ id }) => id)).toEqual(['a', 'c', 'b']);
});

it('keeps the earlier dates through a reread, and undoes only the last finish', async () => {
  const store = await openTestStore();
  const dates = async () =>
    (await getFinishes(store.db, 'b')).map(({ startedAt, finishedAt }) => [startedAt, finishedAt]);
  await store.write(async (writer) => {
    await writer.seed('book', 'b', bookFields());
    await markOpened(writer, 'b', 1);
    await finishBook(writer, 'b', 2);
    await readAgain(writer, 'b', 3);
    await finishBook(writer, 'b', 4);
  });
  expect(await dates()).toEqual([
    [3, 4],
    [1, 2],
  ]);
  await store.write((writer) => undoFinish(writer, 'b'));
  expect([await dates(), (await getBook(store.db, 'b')).status]).toEqual([[[1, 2]], 'reading']);
});
