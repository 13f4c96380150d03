import { expect, it } from 'vitest';
import { finishDay, minutesFor, msPerPage, pagesLeft, pagesPerDay, progress } from './pace';

const at = (seconds) => ({ pacedPages: 10, pacedMs: seconds * 10_000 });
const read = (day, pages) => ({ day, hour: 9, pages, ms: 1 });

it('assumes 90 seconds a page until there are three sessions, and then takes their median', () => {
  expect(msPerPage([at(30), at(40)])).toBe(90_000);
  expect(msPerPage([at(30), at(200), at(40)])).toBe(40_000);
  expect(msPerPage([at(30), at(200), at(40), at(50)])).toBe(45_000);
});

it('runs progress and time left to the end of the main text', () => {
  expect([progress(1, 100), progress(51, 100), progress(2, 2), progress(1, 0)]).toEqual([0, 0.5, 0.5, 0]);
  // Neither the last page nor the notes after it are a finish.
  expect([progress(1000, 1000), progress(110, 100)]).toEqual([0.99, 0.99]);
  expect([1, 100, 110].map((page) => minutesFor(pagesLeft(page, 100), 90_000))).toEqual([150, 2, 0]);
});

it('takes the pace over the days since the start, and at most fourteen', () => {
  const slices = [read('2027-01-01', 100), read('2027-01-19', 16), read('2027-01-20', 12)];
  expect(pagesPerDay(slices.slice(1), '2027-01-19', '2027-01-20')).toBe(14);
  expect(pagesPerDay(slices, '2027-01-01', '2027-01-20')).toBe(2);
});

it('projects a finish only from a pace', () => {
  expect(finishDay(25, 10, '2027-01-30')).toBe('2027-02-02');
  expect(
    finishDay(25, pagesPerDay([read('2026-01-01', 9)], '2026-01-01', '2027-01-30'), '2027-01-30'),
  ).toBeNull();
});
