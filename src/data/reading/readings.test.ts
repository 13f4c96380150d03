import { describe, expect, it } from 'vitest';
import { fromFormat1 } from '@/domain/format-1';
import { periodOf } from '@/domain/period';
import { bookFields, openTestStore, putPosition } from '@testing/store';
import { addBook } from '../library/adding';
import { getBook, getCurrentBook, markOpened, setWanted } from '../library/books';
import { deleteBook } from '../library/deletion';
import { getList } from '../library/lists';
import { getReport } from '../stats/totals';
import { mergeRecords } from '../sync/incoming';
import { forAllRecords } from '../sync/outgoing';
import { settle } from '../sync/settle';
import { getPosition } from './positions';
import { endReading, getReadings, readAgain, resumeReading } from './readings';

const day = (number) => new Date(2027, 0, number, 12).getTime();

async function device(deviceId) {
  const clock = { now: day(1) };
  const store = await openTestStore({ deviceId, now: () => clock.now });
  const on = (number, work) => ((clock.now = day(number)), store.write((writer) => work(writer, clock.now)));
  return {
    store,
    on,
    add: (number, id = 'book') =>
      on(number, (writer, now) => addBook(writer, { ...bookFields(), id, authors: [] }, now)),
    open: (number, id = 'book') => on(number, (writer, now) => markOpened(writer, id, now)),
    finish: (number) => on(number, (writer, now) => endReading(writer, 'book', 'finished', now)),
    hear: (other) => forAllRecords(other.store.db, (records) => mergeRecords(store, records)),
    book: () => getBook(store.db, 'book'),
    finished: async () =>
      (await getReport(store.db, periodOf('year', '2027-01-01', 1), 1)).finished.map(({ day }) => day),
  };
}

async function started() {
  const a = await device('a');
  await a.add(1);
  await a.open(1);
  return a;
}

describe('a book that was finished on one device', () => {
  async function expectFinishedOnce(...devices) {
    for (const each of devices) {
      expect(await each.finish(20)).toBeNull();
      expect(await each.book()).toMatchObject({
        status: 'finished',
        reading: { startedAt: day(1), endedAt: day(5) },
      });
      expect(await each.finished()).toEqual(['2027-01-05']);
      expect(await getList(each.store.db, 'finished', -1)).toHaveLength(1);
    }
  }

  it.each(['a later id', 'an earlier id'])(
    'stays so when a device with %s only imports and opens it',
    async (kind) => {
      const [a, b] = [await started(), await device(kind === 'a later id' ? 'b' : '1')];
      await a.finish(5);
      await b.add(9);
      await b.open(9);
      await a.hear(b);
      await b.hear(a);
      await expectFinishedOnce(a, b);
    },
  );

  it('stays so when that was in format 1, where another device had opened it meanwhile', async () => {
    const stamped = (entity, id, time, fields) => ({
      entity,
      id,
      fields: { ...fields, deleted: false },
      stamps: Object.fromEntries(
        [...Object.keys(fields), 'deleted'].map((field) => [
          field,
          `${time.toString(16).padStart(12, '0')}-0000-old`,
        ]),
      ),
    });
    const { editionId: _, coverId: __, wanted: ___, ...book } = bookFields();
    const b = await device('b');
    await b.add(9);
    await b.open(9);
    const records = [
      stamped('book', 'book', day(3), { ...book, status: 'reading', startedAt: day(3), finishedAt: null }),
      stamped('finish', `book:${day(1)}`, day(5), {
        bookId: 'book',
        startedAt: day(1),
        finishedAt: day(5),
        day: '2027-01-05',
      }),
    ];
    await mergeRecords(b.store, records.flatMap(fromFormat1));
    await expectFinishedOnce(b);
  });
});

it('keeps the start of a reading through Want to read', async () => {
  const a = await started();
  await a.on(4, (writer) => setWanted(writer, 'book', true));
  await a.open(11);
  await a.finish(11);
  expect(await a.book()).toMatchObject({ wanted: false, reading: { startedAt: day(1), endedAt: day(11) } });
});

it('begins one new reading for "Read again", however often and wherever it is tapped', async () => {
  const [a, b] = [await started(), await device('b')];
  await a.on(2, (writer) => putPosition(writer, 'book', { page: 100 }));
  await a.finish(5);
  await b.hear(a);
  for (const each of [a, a, b]) await each.on(7, (writer, now) => readAgain(writer, 'book', now));
  await a.hear(b);
  expect([(await a.book()).status, await getPosition(a.store.db, 'book')]).toEqual(['reading', null]);
  await a.finish(9);
  expect(await a.finished()).toEqual(['2027-01-09', '2027-01-05']);
  expect(await getReadings(a.store.db, 'book')).toHaveLength(2);
});

it('undoes only what an action did', async () => {
  const a = await device('a');
  await a.add(1);
  await a.on(1, (writer) => setWanted(writer, 'book', true));
  await a.on(3, await a.finish(2));
  expect(await a.book()).toMatchObject({ status: 'unread', wanted: true });
  expect(await a.finished()).toEqual([]);

  await a.finish(4);
  await a.on(9, await a.on(8, (writer) => resumeReading(writer, 'book', 'finished')));
  expect(await a.finished()).toEqual(['2027-01-04']);
});

it('makes a fresh book of one that was deleted and imported again, and keeps its finish in Stats', async () => {
  const a = await started();
  await a.add(2, 'other');
  await a.on(2, (writer) => putPosition(writer, 'book', { page: 100 }));
  await a.finish(5);
  await a.on(6, (writer) => deleteBook(writer, 'book'));
  await a.add(7);
  expect(await getList(a.store.db, 'all', -1)).toMatchObject([
    { id: 'book', status: 'unread', page: null, openedAt: null },
    { id: 'other' },
  ]);
  expect(await getList(a.store.db, 'finished', -1)).toEqual([]);
  await a.open(8);
  await a.finish(9);
  expect((await a.book()).reading.startedAt).toBe(day(8));
  expect(await a.finished()).toEqual(['2027-01-09', '2027-01-05']);
});

it('makes it as fresh on a device that imported it before hearing of the deletion', async () => {
  const [a, b] = [await started(), await device('b')];
  await a.finish(5);
  await a.on(6, (writer) => deleteBook(writer, 'book'));
  await b.add(20);
  await b.open(20);
  await b.on(20, (writer) => putPosition(writer, 'book', { page: 3 }));
  for (const [one, other] of [
    [a, b],
    [b, a],
    [a, b],
  ])
    await one.hear(other).then(() => settle(one.store));
  for (const each of [a, b]) {
    expect(await getList(each.store.db, 'all', -1)).toMatchObject([{ status: 'reading', page: 3 }]);
    expect([(await each.book()).reading.startedAt, await each.finished()]).toEqual([day(20), ['2027-01-05']]);
  }
});

it('makes the book opened later the current one, though the clock was a year ahead for the first', async () => {
  const [a, b] = [await device('a'), await device('b')];
  await a.add(1);
  await a.add(1, 'later');
  await a.open(366);
  await a.open(2, 'later');
  await b.hear(a);
  for (const { store } of [a, b]) {
    expect((await getCurrentBook(store.db)).id).toBe('later');
    expect((await getList(store.db, 'recent', -1)).map(({ id }) => id)).toEqual(['later', 'book']);
  }
});
