import { beforeEach, expect, it } from 'vitest';
import { openTestStore } from '@testing/store';
import { startTally } from '@testing/tally';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/duration';
import { periodOf } from '@/domain/period';
import { decode } from '../codec';
import { saveSession } from '../stats/sessions';
import { mergeRecords } from '../sync/incoming';
import { setMeta } from '../meta';
import { getReport } from '../stats/totals';
import { getLastFewFocuses } from './attention';
import {
  endFocus,
  endFocusIfOver,
  getFocusState,
  noteAppWasClosed,
  notePresence,
  noteStillThere,
  startFocus,
} from './state';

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
  expect(await getFocusState(store.db)).toMatchObject({
    status: 'ended',
    minutes: 25,
    pages: 0,
    stopped: false,
  });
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

it('makes one record of a Start that was tapped twice', async () => {
  const tap = (id, ms) =>
    store.write((writer) =>
      startFocus(writer, { id, bookId: 'book', plannedMinutes: 10, deep: false }, START + ms),
    );
  await Promise.all([tap('first', 0), tap('second', 150)]);
  await returnAfter(HOUR_MS);
  expect(await records()).toMatchObject([{ id: 'first', start: START, end: START + 10 * MINUTE_MS }]);
});

async function beAway(...spans) {
  for (const [index, seconds] of spans.flat().entries())
    await store.write((writer) => notePresence(writer, index % 2 === 1, START + seconds * SECOND_MS));
}

it.each([
  ['never leaving', [], 10, 0, 600],
  ['a look away of ten seconds', [[60, 70]], 10, 0, 600],
  ['eleven seconds away', [[60, 71]], 10, 1, 529],
  ['seven minutes away', [[80, 500]], 3, 1, 100],
  [
    'leaving twice',
    [
      [60, 120],
      [300, 360],
    ],
    8,
    2,
    240,
  ],
  ['coming back long after the end', [[240, 9000]], 4, 1, 240],
  ['leaving five seconds before the end', [[595, 9000]], 10, 0, 600],
])('records the time with the book after %s', async (_, spans, minutes, timesLeft, longest) => {
  await start(10);
  await beAway(...spans);
  await returnAfter(3 * HOUR_MS);
  expect(await getFocusState(store.db)).toMatchObject({ minutes: 10, attention: { minutes, timesLeft } });
  expect(await getLastFewFocuses(store.db)).toMatchObject([{ timesLeft, longestMs: longest * SECOND_MS }]);
});

it('counts the time that the app was dead as away, but not a quick restart', async () => {
  await start(10);
  await store.write((writer) => noteStillThere(writer, START + 55 * SECOND_MS));
  await store.write((writer) => noteAppWasClosed(writer, START + 66 * SECOND_MS));
  await store.write((writer) => notePresence(writer, true, START + 67 * SECOND_MS));
  await store.write((writer) => noteStillThere(writer, START + 4 * MINUTE_MS));
  await store.write((writer) => noteAppWasClosed(writer, START + HOUR_MS));
  await returnAfter(HOUR_MS);
  expect(await getFocusState(store.db)).toMatchObject({
    attention: { minutes: 4, timesLeft: 1 },
    endedWhileReading: false,
  });
});

it('gives each period the time with the book that fell in it, on another device too', async () => {
  const sunday = new Date(2027, 2, 7, 23, 50).getTime();
  const record = await store.write(async (writer) => {
    await startFocus(writer, { id: 'one', bookId: 'book', plannedMinutes: 30, deep: false }, sunday);
    await notePresence(writer, false, sunday + 4 * MINUTE_MS);
    await notePresence(writer, true, sunday + 15 * MINUTE_MS);
    await endFocus(writer, sunday + HOUR_MS);
    return writer.stamped('focusSession', 'one');
  });
  const tablet = await openTestStore({ deviceId: 'tablet' });
  await mergeRecords(tablet, [record]);
  const inWeekOf = async (day) => (await getReport(tablet.db, periodOf('week', day, 1), 1)).withBook;
  expect([await inWeekOf('2027-03-07'), await inWeekOf('2027-03-08'), await inWeekOf('2027-03-15')]).toEqual([
    { ms: 4 * MINUTE_MS, ofMs: 10 * MINUTE_MS },
    { ms: 15 * MINUTE_MS, ofMs: 20 * MINUTE_MS },
    null,
  ]);
});

it('runs a Focus that was stored without absences to its end, and claims nothing about its attention', async () => {
  const stored = {
    status: 'running',
    id: 'old',
    bookId: 'book',
    startedAt: START,
    endsAt: START + 20 * MINUTE_MS,
    plannedMinutes: 20,
    deep: true,
    pagesBefore: 0,
  };
  await store.write((writer) => setMeta(writer.db, 'focus', JSON.stringify(stored)));
  await store.write((writer) => noteAppWasClosed(writer, START + MINUTE_MS));
  expect(await getFocusState(store.db)).toMatchObject(stored);
  await returnAfter(HOUR_MS);
  expect(await getFocusState(store.db)).toMatchObject({ status: 'ended', minutes: 20, attention: null });
  expect([await minutesCredited(), await getLastFewFocuses(store.db)]).toEqual([[20], []]);
});
