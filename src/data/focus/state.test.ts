import { beforeEach, expect, it } from 'vitest';
import { openTestStore } from '@testing/store';
import { startTally } from '@testing/tally';
import { HOUR_MS, MINUTE_MS } from '@/domain/duration';
import { decode } from '../codec';
import { saveSession } from '../stats/sessions';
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
const readUntil = (device, ms) => {
  const tally = startTally({ page: 1, lastPage: 1 }, START + ms - MINUTE_MS);
  tally.advance({ page: 2, lastPage: 2 }, START + ms);
  return device.write(async (writer) => {
    await saveSession(writer, `until ${ms}`, { id: 'book', layout: 'flowing' }, tally.session);
    return writer.stamped('session', `until ${ms}`);
  });
};
const turnAfter = (ms) => readUntil(store, ms);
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

it('credits one that was left running with nothing that another device read later', async () => {
  await start(null);
  await turnAfter(20 * MINUTE_MS);
  await mergeRecords(store, [await readUntil(await openTestStore({ deviceId: 'tablet' }), 7 * HOUR_MS)]);
  await returnAfter(9 * HOUR_MS);
  expect(await minutesCredited()).toEqual([20]);
});

it('credits one that the computer slept through, though a page is turned on waking', async () => {
  await start(null);
  const tally = startTally({ page: 1, lastPage: 1 }, START);
  for (const [index, ms] of [3 * MINUTE_MS, 20 * MINUTE_MS, 9 * HOUR_MS].entries())
    tally.advance({ page: index + 2, lastPage: index + 2 }, START + ms);
  for (const [index, session] of tally.sessions.entries())
    await store.write((writer) =>
      saveSession(writer, `s${index}`, { id: 'book', layout: 'flowing' }, session),
    );
  await returnAfter(9 * HOUR_MS);
  expect(await minutesCredited()).toEqual([20]);
});

it('tells the pages read here during it, without those that sync brought meanwhile', async () => {
  const read = (device, id, pages) =>
    device.write(async (writer) => {
      const slices = [{ day: '2027-03-09', hour: 23, pages, ms: MINUTE_MS }];
      const times = { start: START, end: START + MINUTE_MS, pacedPages: 0, pacedMs: 0 };
      await saveSession(
        writer,
        id,
        { id: 'book', layout: 'flowing' },
        { pagesRead: pages, slices, ...times },
      );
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
