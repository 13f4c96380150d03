import { expect, it } from 'vitest';
import { openTestStore } from '@testing/store';
import { getShelves, moveShelf } from './shelves';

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
