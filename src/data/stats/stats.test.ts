import * as fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { minutesFor } from '@/domain/pace';
import { periodOf } from '@/domain/period';
import { openTestStore } from '@testing/store';
import { startTally } from '@testing/tally';
import { getMsPerPage, getPagesReadOn, saveSession } from './sessions';
import { getStreaks } from './streak';
import { getReport } from './totals';

const SECOND = 1000;
const DAY = 86_400_000;
const BOOK = { id: 'book', layout: 'flowing' };
const ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
/** Just before daylight saving starts or ends in one of the zones, and before a new year. */
const STARTS = [
  '2027-03-28T00:50Z',
  '2027-10-31T00:50Z',
  '2027-11-07T08:50Z',
  '2027-04-03T14:50Z',
  '2027-06-30T21:50Z',
];

const homeZone = process.env.TZ;
afterAll(() => (homeZone ? (process.env.TZ = homeZone) : delete process.env.TZ));

let ids = 0;
const newId = () => `session ${ids++}`;
const page = (number) => ({ page: number, lastPage: number });

const save = (store, id, { sessions }) =>
  store.write(async (writer) => {
    for (const [index, session] of sessions.entries())
      await saveSession(writer, `${id}-${index}`, BOOK, session);
  });

/** The independent count: second by second, with Intl telling the local time. */
function tallyByHand() {
  const formats = Object.fromEntries(
    ZONES.map((timeZone) => [
      timeZone,
      new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
    ]),
  );
  const days = {};
  const hours = Array(24).fill(0);
  const add = (zone, time, field, amount) => {
    const [day, hour] = formats[zone].format(time).split(/[ :]/);
    (days[day] ??= { day, pages: 0, readingMs: 0, focusMs: 0 })[field] += amount;
    if (field === 'readingMs') hours[Number(hour)] += amount;
  };
  return { days, hours, add };
}

function runsOf(days) {
  const runs = [];
  for (const day of days.toSorted()) {
    if (Date.parse(day) - Date.parse(runs.at(-1)?.at(-1)) === DAY) runs.at(-1).push(day);
    else runs.push([day]);
  }
  return runs;
}

it('matches an independent count across midnight, daylight saving and changes of time zone', async () => {
  const sitting = fc.record({
    zone: fc.constantFrom(...ZONES),
    gapHours: fc.constantFrom(0, 1, 9, 22, 24, 50),
    seconds: fc.array(fc.constantFrom(1, 2, 45, 170, 239, 900), { minLength: 1, maxLength: 10 }),
  });
  const property = fc.asyncProperty(
    fc.constantFrom(...STARTS),
    fc.array(sitting, { minLength: 1, maxLength: 5 }),
    async (start, sittings) => {
      const store = await openTestStore();
      const expected = tallyByHand();
      let now = Date.parse(start);
      for (const { zone, gapHours, seconds } of sittings) {
        process.env.TZ = zone;
        now += gapHours * 3600 * SECOND;
        const id = newId();
        const tally = startTally(page(1), now);
        for (const [index, dwell] of seconds.entries()) {
          for (let second = 0; second < Math.min(dwell, 240); second++)
            expected.add(zone, now + second * SECOND, 'readingMs', SECOND);
          now += dwell * SECOND;
          if (dwell >= 2) expected.add(zone, now, 'pages', 1);
          tally.advance(page(index + 2), now);
          await save(store, id, tally);
        }
      }

      // History is looked at from yet another zone.
      process.env.TZ = 'America/Sao_Paulo';
      const report = await getReport(store.db, periodOf('year', '2027-06-01', 1), 1);
      expect(Object.fromEntries(report.days.map((entry) => [entry.day, entry]))).toEqual(expected.days);
      expect(report.hours).toEqual(expected.hours);

      const runs = runsOf(Object.keys(expected.days).filter((day) => expected.days[day].pages > 0));
      const last = runs.at(-1) ?? [];
      const daysAfter = (count) =>
        new Date(Date.parse(last.at(-1) ?? start) + count * DAY).toISOString().slice(0, 10);
      const longest = Math.max(0, ...runs.map((run) => run.length));
      expect(await getStreaks(store.db, daysAfter(0))).toMatchObject({ days: last.length, longest });
      expect(await getStreaks(store.db, daysAfter(1))).toMatchObject({ days: last.length, longest });
      expect(await getStreaks(store.db, daysAfter(2))).toMatchObject({ days: 0, longest });
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 60 });
});

/** Reads ten pages at a minute each in each of three sittings, with a habit for each page. */
async function readWith(habits) {
  const store = await openTestStore();
  let now = Date.parse('2027-01-06T10:00Z');
  for (let sitting = 0; sitting < 3; sitting++) {
    const tally = startTally(page(1), now);
    for (const [index, { screens, flips, idles }] of habits.entries()) {
      const number = index + 1;
      for (let flip = 1; flip <= flips; flip++) tally.advance(page(number + flip), (now += 400));
      if (flips > 0) tally.moveTo(page(number), (now += 400));
      if (idles && index > 2) tally.moveTo(page(number), (now += 3600 * SECOND));
      // A larger text size spreads the page over more screens.
      tally.reflow(page(number), now);
      for (let screen = 1; screen <= screens; screen++) {
        tally.advance(page(screen === screens ? number + 1 : number), (now += (60 * SECOND) / screens));
      }
    }
    await save(store, newId(), tally);
    now += DAY;
  }
  return {
    pages: await getPagesReadOn(store.db, store.deviceId),
    minutesLeft: minutesFor(100, await getMsPerPage(store.db, 'flowing')),
  };
}

it('gives the same pages and time left whatever the flipping, idling and text size', async () => {
  const habit = fc.record({
    screens: fc.integer({ min: 1, max: 6 }),
    flips: fc.nat(12),
    idles: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(habit, { minLength: 10, maxLength: 10 }), async (habits) => {
      expect(await readWith(habits)).toEqual({ pages: 30, minutesLeft: 100 });
    }),
    { seed: 5, numRuns: 40 },
  );
});

it('keeps the speeds of flowing and fixed pages apart, skips sessions of less than two pages, and looks at the last ten', async () => {
  const store = await openTestStore();
  const sessions = [
    ...Array(10).fill([5, 500]),
    ...Array(10).fill([5, 20]),
    ...Array(10).fill([0, 0]),
    ...Array(10).fill([1, 11]),
  ];
  for (const [start, [pacedPages, seconds]] of sessions.entries()) {
    const slices = [{ day: '2027-01-06', hour: 9, pages: pacedPages, ms: 1 }];
    const tally = {
      start,
      end: start,
      pagesRead: pacedPages,
      pacedPages,
      pacedMs: pacedPages * seconds * SECOND,
      slices,
    };
    await store.write((writer) => saveSession(writer, newId(), BOOK, tally));
  }
  expect([await getMsPerPage(store.db, 'flowing'), await getMsPerPage(store.db, 'fixed')]).toEqual([
    20_000, 90_000,
  ]);
});
