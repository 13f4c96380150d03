import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { saveClippings } from '@/data/highlights/clippings';
import { addHighlight } from '@/data/highlights/highlights';
import { setNote } from '@/data/highlights/notes';
import { findHighlights } from '@/data/highlights/search';
import { addBook, setEdition } from '@/data/library/adding';
import { getBook, getCurrentBook, markOpened } from '@/data/library/books';
import { deleteBook } from '@/data/library/deletion';
import { getList, getShelfBooks } from '@/data/library/lists';
import { createShelf, setShelved } from '@/data/library/shelves';
import { getPositions } from '@/data/reading/positions';
import { endReading } from '@/data/reading/readings';
import { changeAppearance, getAppearanceChanges } from '@/data/settings/appearance';
import { getBookTotals, saveSession } from '@/data/stats/sessions';
import { listDeletedFiles } from '@/data/sync/library-files';
import { getRevivedBooks } from '@/data/sync/revival';
import { parseClippings } from '@/domain/clippings';
import { furthestUnseen, seenWith } from '@/domain/sitting/positions';
import { makeClippings } from '@testing/make-clippings';
import { bookFields, putPosition } from '@testing/store';
import { logTransport } from './log-transport';
import { memoryFolder, openDevice, passage, recordsOf } from './testing/stand-ins';

let remote, time, a, b;
const join = (id) =>
  openDevice(
    id,
    (local) => logTransport('folder', memoryFolder(remote, local), randomUUID),
    () => (time += 1000),
  );
const syncAll = async (...devices) => {
  for (const device of devices) await device.sync();
};
const file = (id) => ({ ...bookFields(), id, authors: [] });
const importFile = (device, id) => device.write((writer) => addBook(writer, file(id), time));
const replace = (device, bookId, id) =>
  device.write(async (writer) => setEdition(writer, await getBook(writer.db, bookId), file(id)));
const bookIds = async ({ store }) => (await getList(store.db, 'all', -1)).map(({ id }) => id);
const highlights = async ({ store }) =>
  (await findHighlights(store.db, {}, 10)).map(({ bookId, text, note }) => [bookId, text, note]).sort();

/** Also checks that a device which joins afterwards changes nothing. */
async function converge(first = a, second = b) {
  await syncAll(first, second, first, second, first, second);
  const settled = await recordsOf(a.store);
  const late = await join('late');
  await syncAll(late, a, b);
  for (const { store } of [a, b, late]) expect(await recordsOf(store)).toEqual(settled);
}

const read = (device, bookId, page) =>
  device.write(async (writer) => {
    await markOpened(writer, bookId, time);
    await putPosition(writer, bookId, { page });
    await addHighlight(writer, randomUUID(), bookId, passage(`page ${page}`), 'yellow', time);
    const slices = [{ day: '2001-09-09', hour: 1, pages: 2, ms: 1000 }];
    const session = { start: time, end: time, pagesRead: 2, pacedPages: 0, pacedMs: 0, slices };
    await saveSession(writer, randomUUID(), { id: bookId, layout: 'flowing' }, session);
  });

async function expectOneBook(device, { place, offered, marked }) {
  const { db } = device.store;
  expect(await bookIds(device)).toEqual(['old']);
  expect(await getBook(db, 'new')).toMatchObject({ id: 'old', editionId: 'new' });
  expect((await highlights(device)).map(([bookId]) => bookId)).toEqual(Array(marked).fill('old'));
  expect((await getBookTotals(db, 'old')).pages).toBe(marked * 2);
  const positions = await getPositions(db, 'old');
  expect(positions[0].page).toBe(place);
  expect(furthestUnseen(positions, seenWith([], positions[0]), positions[0])?.page).toBe(offered);
  expect([await getRevivedBooks(db), await listDeletedFiles(db)]).toEqual([[], new Map()]);
}

beforeEach(async () => {
  [remote, time] = [new Map(), 1e12];
  [a, b] = [await join('a'), await join('b')];
});

describe('a file that replaced an edition on one device and was imported on another', () => {
  beforeEach(async () => {
    await importFile(a, 'old');
    await read(a, 'old', 90);
    await replace(a, 'old', 'new');
    await importFile(b, 'new');
    await read(b, 'new', 10);
  });

  it.each(['a', 'b'])('is one book with all that both had, when %s syncs first', async (first) => {
    await b.write(async (writer) => {
      await createShelf(writer, 'club', 'Club');
      await setShelved(writer, 'club', ['new'], true);
      await writer.update('book', 'new', { title: 'Corrected' });
      await changeAppearance(writer, 'new', { family: 'publisher' });
    });
    await (first === 'a' ? converge(a, b) : converge(b, a));

    const { db } = a.store;
    await expectOneBook(a, { place: 10, offered: 90, marked: 2 });
    expect(await getCurrentBook(db)).toMatchObject({ id: 'old', title: 'Corrected', status: 'reading' });
    expect(await getShelfBooks(db, 'club', -1)).toMatchObject([{ id: 'old' }]);
    expect(await getAppearanceChanges(db, 'old')).toEqual({ family: 'publisher' });
  });

  it('takes what the second device did before it heard of that, and counts its finish once', async () => {
    await syncAll(b, a);
    await read(b, 'new', 100);
    await b.write((writer) => endReading(writer, 'new', 'finished', time));
    await converge(b, a);

    await expectOneBook(a, { place: 100, offered: undefined, marked: 3 });
    const readings = await a.store.db.selectFrom('reading').selectAll().where('deleted', '=', 0).execute();
    expect(readings).toMatchObject([{ bookId: 'old', outcome: 'finished' }]);
  });

  it('stays one book when a third device imports it too', async () => {
    await converge();
    const c = await join('c');
    await importFile(c, 'new');
    await syncAll(c, a, b, c);
    expect([await bookIds(a), await bookIds(c)]).toEqual([['old'], ['old']]);
  });

  it('is a fresh book when it is deleted and imported again, here or by a device that knew nothing', async () => {
    await converge();
    await a.write((writer) => deleteBook(writer, 'old'));
    const c = await join('c');
    await importFile(c, 'new');
    await syncAll(a, c, a);
    expect(await getList(a.store.db, 'all', -1)).toMatchObject([{ id: 'new', editionId: 'new' }]);
    expect([await importFile(a, 'new'), await highlights(a)]).toEqual(['new', []]);
  });
});

describe('a book that is given the file of another', () => {
  beforeEach(async () => {
    for (const [id, page] of [
      ['old', 90],
      ['new', 10],
    ]) {
      await importFile(a, id);
      await read(a, id, page);
    }
    await syncAll(a, b);
  });

  it('takes that book in', async () => {
    await replace(a, 'old', 'new');
    await expectOneBook(a, { place: 10, offered: 90, marked: 2 });
  });

  it('keeps both finishes where both were finished', async () => {
    await a.write((writer) => endReading(writer, 'old', 'finished', 1e11));
    await a.write((writer) => endReading(writer, 'new', 'finished', 1e12));
    await replace(a, 'old', 'new');
    const readings = await a.store.db.selectFrom('reading').selectAll().where('deleted', '=', 0).execute();
    expect(readings.map(({ endedAt }) => endedAt).sort()).toEqual([1e11, 1e12]);
  });

  it('is still there when another device joined them the other way round', async () => {
    await replace(a, 'old', 'new');
    await replace(b, 'new', 'old');
    await converge();
    const [kept, ...others] = await getList(a.store.db, 'all', -1);
    expect([kept.status, kept.page, others]).toEqual(['reading', 10, []]);
    expect(await highlights(a)).toHaveLength(2);
  });
});

describe.each([
  ['a', 'b'],
  ['b', 'a'],
])('a Kindle’s clippings that %s and then %s import before they sync', (...order) => {
  const SHORT = ['Your Highlight at location 21-21', 'the kettle was on'];
  const LONG = ['Your Highlight at location 20-21', 'The lamp was lit, the kettle was on'];
  const OTHER = ['Your Highlight at location 40-41', 'Nobody had anywhere else to be'];
  const note = (text) => ['Your Note at location 21', text];

  async function importOnBoth(files) {
    for (const name of order) {
      const [entries, into = null] = files[name];
      const [book] = parseClippings(
        makeClippings(entries.map((entry) => ['The Lamp (Roe, Ann)', ...entry])),
      ).books;
      await { a, b }[name].write((writer) => saveClippings(writer, book, into, time));
    }
  }

  it('all go to the book that only one of them has', async () => {
    await importFile(a, 'lamp');
    await importOnBoth({ a: [[LONG], 'lamp'], b: [[LONG, note('Cosy'), OTHER]] });
    await converge();
    expect(await bookIds(b)).toEqual(['lamp']);
    expect(await highlights(b)).toEqual([
      ['lamp', OTHER[1], ''],
      ['lamp', LONG[1], 'Cosy'],
    ]);
  });

  it('have the words and the note of the later copy of the file', async () => {
    const earlier = [SHORT, note('Cosy')];
    await importOnBoth({ a: [earlier], b: [[...earlier, LONG, note('Cosy in here')]] });
    await converge();
    expect(await highlights(a)).toEqual([[expect.any(String), LONG[1], 'Cosy in here']]);
  });

  it.each([
    [
      'a note that was added to',
      (writer, id) => setNote(writer, id, 'Cosy, like home', 'Cosy'),
      ['Cosy, like home'],
    ],
    ['a deletion', (writer, id) => writer.remove('highlight', id), []],
  ])('keep %s', async (_, change, notes) => {
    await importOnBoth({ a: [[LONG, note('Cosy')]], b: [[LONG, note('Cosy')]] });
    const [{ id }] = await findHighlights(a.store.db, {}, 1);
    await a.write((writer) => change(writer, id));
    await converge();
    expect((await highlights(b)).map((highlight) => highlight[2])).toEqual(notes);
  });
});
