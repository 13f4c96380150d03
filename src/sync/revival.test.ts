import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { addHighlight, getHighlight } from '@/data/highlights/highlights';
import { setNote } from '@/data/highlights/notes';
import { addBook } from '@/data/library/adding';
import { getBook } from '@/data/library/books';
import { deleteBook } from '@/data/library/deletion';
import { getShelfBooks } from '@/data/library/lists';
import { createShelf, getShelves, setShelved } from '@/data/library/shelves';
import { getPosition } from '@/data/reading/positions';
import { getRevivedBooks } from '@/data/sync/revival';
import { bookFields, putBook, putPosition } from '@testing/store';
import { logTransport } from './log-transport';
import { memoryFolder, openDevice, passage, recordsOf } from './testing/stand-ins';

let remote, time, a, b, c;
const join = (id) =>
  openDevice(
    id,
    (local) => logTransport('folder', memoryFolder(remote, local), randomUUID),
    () => time++,
  );
const syncAll = async (...devices) => {
  for (const device of devices) await device.sync();
};
const mark = (device, id) =>
  device.write((writer) => addHighlight(writer, id, 'book', passage(id), 'yellow', 1));
const countMarks = async ({ store }) =>
  (await store.db.selectFrom('highlight').select('id').where('deleted', '=', 0).execute()).length;
const shelved = async ({ store }, shelf) =>
  (await getShelfBooks(store.db, shelf, -1)).map(({ id }) => id).sort();

/** Also checks that a device which joins afterwards, and reads the whole history, changes nothing. */
async function converge() {
  await syncAll(a, b, c, a, b, c, a, b);
  const settled = await recordsOf(a.store);
  const late = await join('late');
  await syncAll(late, a, b, c);
  for (const { store } of [a, b, c, late]) expect(await recordsOf(store)).toEqual(settled);
}

beforeEach(async () => {
  [remote, time] = [new Map(), 1e12];
  [a, b, c] = [await join('a'), await join('b'), await join('c')];
  await a.write(async (writer) => {
    await putBook(writer, 'book', { title: 'Emma', openedAt: 1 });
    await putPosition(writer, 'book', { page: 7 });
    await createShelf(writer, 'summer', 'Summer');
    await setShelved(writer, 'summer', ['book'], true);
    await addHighlight(writer, 'old', 'book', passage('old'), 'yellow', 1);
    await setNote(writer, 'old', 'An older note', '');
  });
  await syncAll(a, b, c);
});

describe('a deleted book that an offline device has highlighted', () => {
  it.each([
    ['the deletion', () => syncAll(a, c, b)],
    ['the highlight', () => syncAll(b, c, a)],
  ])('comes back whole everywhere, with word of why, when %s is sent first', async (_, send) => {
    // More than fit in one batch, or in one segment.
    await a.write(async (writer) => {
      for (let index = 0; index < 450; index++)
        await addHighlight(writer, `h${index}`, 'book', passage(`h${index}`), 'yellow', 1);
    });
    await mark(b, 'late');
    await b.write((writer) => putPosition(writer, 'book', { page: 9 }));
    await a.write((writer) => deleteBook(writer, 'book'));
    await send();
    await converge();

    expect(await countMarks(c)).toBe(452);
    expect(await getHighlight(c.store.db, 'old')).toMatchObject({ note: 'An older note' });
    expect(await shelved(c, 'summer')).toEqual(['book']);
    expect(await getPosition(c.store.db, 'book')).toMatchObject({ page: 9 });
    expect(await getRevivedBooks(a.store.db)).toEqual([{ id: 'book', title: 'Emma', byHighlight: 1 }]);
  });

  it('keeps the place that the offline device had read to', async () => {
    await b.write((writer) => putPosition(writer, 'book', { page: 8 }));
    await syncAll(b, a);
    await b.write((writer) => putPosition(writer, 'book', { page: 30 }));
    await mark(b, 'late');
    await a.write((writer) => deleteBook(writer, 'book'));
    await converge();
    expect(await getPosition(a.store.db, 'book')).toMatchObject({ page: 30 });
  });

  it('stays deleted once it is deleted knowingly', async () => {
    await mark(b, 'late');
    await a.write((writer) => deleteBook(writer, 'book'));
    await syncAll(a, b, a);
    await a.write((writer) => deleteBook(writer, 'book'));
    await converge();
    expect([await getBook(c.store.db, 'book'), await countMarks(c)]).toEqual([null, 0]);
  });

  it('stays fresh if it was imported again first, and takes the new highlight', async () => {
    await mark(b, 'late');
    await a.write((writer) => deleteBook(writer, 'book'));
    await syncAll(a, c);
    await a.write((writer) => addBook(writer, { ...bookFields(), id: 'book', authors: [] }, 5));
    await converge();
    expect(await getBook(c.store.db, 'book')).toMatchObject({ status: 'unread' });
    expect([await countMarks(c), await shelved(c, 'summer'), await getRevivedBooks(c.store.db)]).toEqual([
      1,
      [],
      [],
    ]);
  });
});

it('makes one shelf of two that have one name, with the books of both and of a device that was offline', async () => {
  for (const [device, shelf, name] of [
    [a, 'club-a', 'Club'],
    [b, 'club-b', ' club'],
  ])
    await device.write(async (writer) => {
      await putBook(writer, `in-${shelf}`);
      await createShelf(writer, shelf, name);
      await setShelved(writer, shelf, [`in-${shelf}`], true);
    });
  await syncAll(b, c, a, b);
  await c.write((writer) => setShelved(writer, 'club-b', ['book'], true));
  await converge();
  expect((await getShelves(c.store.db)).map(({ name }) => name).sort()).toEqual(['Club', 'Summer']);
  expect(await shelved(c, 'club-a')).toEqual(['book', 'in-club-a', 'in-club-b']);
});
