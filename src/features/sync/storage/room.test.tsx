import { addBookToPhone } from '@testing/phone/book';
import { getList } from '@/data/library/lists';
import { files } from '@/platform/files';
import { deleteBooks, finishDeletions } from './room';

async function deleteWhileNoWriteFits() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const store = await addBookToPhone();
  const [{ id }] = await getList(store.db, 'all', 1);
  const [name] = await files.list('books');
  const full = { ...store, write: () => Promise.reject(new Error('database or disk is full')) };
  expect(await deleteBooks(full, [id])).toBe(false);
  expect(await files.list('books')).toEqual([]);
  return { store, path: `books/${name}` };
}

it('completes a deletion whose file had to go before there was room for its tombstone', async () => {
  const { store } = await deleteWhileNoWriteFits();
  await finishDeletions(store);
  expect(await getList(store.db, 'all', 1)).toEqual([]);
});

it('keeps such a book for good if the reader has brought its file back', async () => {
  const { store, path } = await deleteWhileNoWriteFits();
  await files.write(path, new Uint8Array(1));
  await finishDeletions(store);
  await files.remove(path);
  await finishDeletions(store);
  expect(await getList(store.db, 'all', 1)).toHaveLength(1);
});
