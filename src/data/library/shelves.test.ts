import { expect, it } from 'vitest';
import { openTestStore } from '@testing/store';
import { getShelves, moveShelf, nameShelf } from './shelves';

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

it('gives no two shelves one name, by making or by renaming', async () => {
  const store = await openTestStore();
  const name = (id, text) => store.write((writer) => nameShelf(writer, id, text));
  expect([await name('a', 'Book club'), await name('b', 'book  CLUB'), await name('b', 'Summer')]).toEqual([
    true,
    false,
    true,
  ]);
  expect([await name('b', 'Book club'), await name('a', 'Book Club')]).toEqual([false, true]);
  expect((await getShelves(store.db)).map((shelf) => shelf.name)).toEqual(['Book Club', 'Summer']);
});
