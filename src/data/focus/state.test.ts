import { beforeEach, expect, it } from 'vitest';
import { openTestStore } from '@testing/store';
import { HOUR_MS, MINUTE_MS } from '@/domain/duration';
import { decode } from '../codec';
import { mergeRecords } from '../sync/incoming';
import { endFocus, endFocusIfOver, getFocusState, startFocus } from './state';

const START = new Date(2027, 2, 9, 23, 50).getTime();
let store;
beforeEach(async () => void (store = await openTestStore()));

const start = (plannedMinutes) =>
  store.write((writer) =>
    startFocus(writer, { id: 'one', bookId: 'book', plannedMinutes, deep: false }, START),
  );
const returnAfter = (ms) => store.write((writer) => endFocusIfOver(writer, START + ms));
const stopAfter = (ms) => store.write((writer) => endFocus(writer, START + ms));
const turnAfter = (ms) =>
  store.write((writer) =>
    writer.put('position', 'book', {
      locator: '',
      page: 2,
      chapter: '',
      lastLines: '',
      updatedAt: START + ms,
    }),
  );
const records = async () =>
  (await store.db.selectFrom('focusSession').selectAll().execute()).map((row) => decode('focusSession', row));
const minutesCredited = async () => (await records()).map(({ start, end }) => (end - start) / MINUTE_MS);

it('ends at its end however late the app returns, once, split at midnight and apart from reading time', async () => {
  await start(25);
  await returnAfter(25 * MINUTE_MS - 1);
  expect(await getFocusState(store.db)).toMatchObject({ status: 'running' });
  await Promise.all([returnAfter(72 * HOUR_MS), stopAfter(72 * HOUR_MS)]);
  expect(
    await store.db.selectFrom('hourTotal').select(['day', 'focusMs', 'readingMs']).orderBy('day').execute(),
  ).toEqual([
    { day: '2027-03-09', focusMs: 10 * MINUTE_MS, readingMs: 0 },
    { day: '2027-03-10', focusMs: 15 * MINUTE_MS, readingMs: 0 },
  ]);
  expect(await getFocusState(store.db)).toEqual({ status: 'ended', minutes: 25, pages: 0, stopped: false });
});

it.each([25, null])('counts the actual minutes when it is stopped (planned: %s)', async (planned) => {
  await start(planned);
  await stopAfter(7 * MINUTE_MS);
  expect(await minutesCredited()).toEqual([7]);
});

it.each([
  ['up to the last page read', 42, 42],
  ['with nothing when no page was read during it', -5, 0],
])('credits one that was left running %s', async (_, lastTurn, credited) => {
  await turnAfter(lastTurn * MINUTE_MS);
  await start(null);
  await returnAfter(8 * HOUR_MS - 1);
  expect(await records()).toEqual([]);
  await returnAfter(8 * HOUR_MS);
  expect(await minutesCredited()).toEqual([credited]);
});

it('tells the pages read here during it, without those that sync brought meanwhile', async () => {
  const read = (device, id, pages) =>
    device.write(async (writer) => {
      const slices = [{ day: '2027-03-09', hour: 23, pages, ms: MINUTE_MS }];
      const times = { start: START, end: START + MINUTE_MS, pacedPages: 0, pacedMs: 0 };
      await writer.put('session', id, { bookId: 'book', format: 'epub', pagesRead: pages, slices, ...times });
      return writer.stamped('session', id);
    });
  await read(store, 'here', 2);
  await start(25);
  await read(store, 'here', 7);
  await mergeRecords(store, [await read(await openTestStore({ deviceId: 'tablet' }), 'there', 40)]);
  await returnAfter(25 * MINUTE_MS);
  expect(await getFocusState(store.db)).toMatchObject({ status: 'ended', pages: 5 });
});

it('ends when the clock is set back to well before its start, but not for a small correction', async () => {
  await start(10);
  await returnAfter(-20_000);
  expect(await records()).toEqual([]);
  await returnAfter(-48 * HOUR_MS);
  expect(await minutesCredited()).toEqual([0]);
});
