import { unzipSync, zipSync } from 'fflate';
import { beforeEach, expect, it } from 'vitest';
import { addHighlight, getHighlight } from '@/data/highlights/highlights';
import { setNote } from '@/data/highlights/notes';
import { addBook } from '@/data/library/adding';
import { getBook } from '@/data/library/books';
import { deleteBook } from '@/data/library/deletion';
import { getShelfBooks } from '@/data/library/lists';
import { createShelf, deleteShelf, setShelved } from '@/data/library/shelves';
import { getPosition } from '@/data/reading/positions';
import { SyncPausedError } from '@/platform/remote/types';
import { bookFields, openTestStore, putPosition } from '@testing/store';
import { gatherFiles, writeBackup } from './backup';
import { NotABackupError, restoreBackup } from './restore';
import { addBookWithFiles, memoryFiles, passage, readable } from './testing/stand-ins';

const openDevice = async () => ({ store: await openTestStore(), local: memoryFiles() });
const restore = ({ store, local }, zip) => restoreBackup(store, local, readable(zip), () => {});
const WHOLE = { missing: [], deleted: [], damagedRecords: [] };

async function backUp({ store, local }, fetch = null) {
  const { paths, leftOut } = await gatherFiles(store, local, { fetch, onProgress() {} });
  return { leftOut, zip: Buffer.from(await new Response(writeBackup(store, local, paths)).arrayBuffer()) };
}

let device, emma, walden;
beforeEach(async () => {
  device = await openDevice();
  emma = await addBookWithFiles(device, 'Emma', { openedAt: 1 });
  walden = await addBookWithFiles(device, 'Walden');
  await device.store.write(async (writer) => {
    await putPosition(writer, emma.id, { page: 7 });
    await createShelf(writer, 'club', 'Club');
    await setShelved(writer, 'club', [emma.id, walden.id], true);
    for (const [id, book] of [
      ['e', emma],
      ['w1', walden],
      ['w2', walden],
    ]) {
      await addHighlight(writer, id, book.id, passage(`Words ${id}`), 'yellow', 1);
      await setNote(writer, id, `Note ${id}`, '');
    }
  });
});

it('fetches the files that the device lacks or has damaged, and names those that it can’t', async () => {
  await device.local.write(emma.path, 'damaged');
  await device.local.remove(walden.path);
  const { zip, leftOut } = await backUp(device, async ({ path }) => {
    if (path !== emma.path) throw new SyncPausedError('notThere');
    await device.local.write(path, emma.bytes);
  });
  expect(leftOut).toMatchObject([{ title: 'Walden', failure: { reason: 'notThere' } }]);

  const other = await openDevice();
  expect(await restore(other, zip)).toMatchObject({ missing: [{ title: 'Walden', cause: 'absent' }] });
  expect(other.local.stored.get(emma.path)).toEqual(emma.bytes);
});

it('repairs a damaged file on the device, and names what is damaged in the backup', async () => {
  const { zip } = await backUp(device);
  await device.local.write(emma.path, 'damaged');
  expect(await restore(device, zip)).toMatchObject(WHOLE);
  expect(device.local.stored.get(emma.path)).toEqual(emma.bytes);

  for (const text of ['Walden Walden', 'Note w1']) zip.write('??', zip.indexOf(text));
  const other = await openDevice();
  expect(await restore(other, zip)).toMatchObject({
    missing: [{ title: 'Walden', cause: 'damaged' }],
    damagedRecords: [expect.stringMatching(/^records/)],
  });
  expect(other.local.stored.has(walden.path)).toBe(false);
});

it('takes a backup that was unpacked and zipped again in a folder, even with a spoiled entry', async () => {
  const entries = Object.entries(unzipSync((await backUp(device)).zip));
  const zip = Buffer.from(
    zipSync(Object.fromEntries(entries.map(([name, bytes]) => [`Backup/${name}`, bytes]))),
  );
  const content = zip.indexOf(walden.path) + walden.path.length;
  zip.fill(0xff, content, content + 8);
  expect(await restore(await openDevice(), zip)).toMatchObject({
    ...WHOLE,
    missing: [{ title: 'Walden', cause: 'damaged' }],
  });
});

it('lists what was deleted since, and brings back only what is asked for', async () => {
  const { zip } = await backUp(device);
  await device.store.write(async (writer) => {
    await deleteBook(writer, emma.id);
    await writer.remove('highlight', 'w1');
    await setNote(writer, 'w2', '', 'Note w2');
    await deleteShelf(writer, 'club');
  });
  await device.local.remove(emma.path);
  const restored = await restore(device, zip);
  expect(restored.deleted.map(({ kind, text }) => [kind, text])).toEqual([
    ['book', 'Emma'],
    ['shelf', 'Club'],
    ['highlight', 'Note w1 · Words w1'],
    ['note', 'Note w2 · Words w2'],
  ]);

  const rest = await restored.bringBack(restored.deleted.slice(0, 1));
  const { db } = device.store;
  expect(device.local.stored.get(emma.path)).toEqual(emma.bytes);
  expect(await getPosition(db, emma.id)).toMatchObject({ page: 7 });
  expect(await getHighlight(db, 'w1')).toBeNull();

  expect(await rest.bringBack(rest.deleted)).toMatchObject(WHOLE);
  for (const id of ['e', 'w1', 'w2'])
    expect(await getHighlight(db, id)).toMatchObject({ note: `Note ${id}` });
  expect(await getShelfBooks(db, 'club', -1)).toHaveLength(2);
});

it('brings back whole a book that was deleted and imported again', async () => {
  const { zip } = await backUp(device);
  await device.store.write(async (writer) => {
    await deleteBook(writer, emma.id);
    await addBook(writer, { ...bookFields({ title: 'Emma' }), id: emma.id, authors: [] }, 5);
  });
  const restored = await restore(device, zip);
  expect(await restored.bringBack(restored.deleted)).toMatchObject(WHOLE);
  const { db } = device.store;
  expect(await getBook(db, emma.id)).toMatchObject({ status: 'reading' });
  expect(await getPosition(db, emma.id)).toMatchObject({ page: 7 });
  expect(await getHighlight(db, 'e')).toMatchObject({ note: 'Note e' });
});

it('calls only a file that is not a backup "not a backup"', async () => {
  const { zip } = await backUp(device);
  const other = await openDevice();
  await expect(restore(other, Buffer.from('Some text'))).rejects.toThrow(NotABackupError);
  const unreadable = { size: zip.length, read: () => Promise.reject(new Error('The drive was removed')) };
  await expect(restoreBackup(other.store, other.local, unreadable, () => {})).rejects.toThrow(
    'The drive was removed',
  );
  other.local.write = () => Promise.reject(new Error('ENOSPC'));
  await expect(restore(other, zip)).rejects.toThrow('ENOSPC');
});
