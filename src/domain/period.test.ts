import { expect, it } from 'vitest';
import { periodOf } from './period';

it.each([
  ['week', 0, 0, '2027-01-03', '2027-01-09'],
  ['week', 1, 0, '2027-01-04', '2027-01-10'],
  ['week', 6, -1, '2026-12-26', '2027-01-01'],
  ['month', 0, -1, '2026-12-01', '2026-12-31'],
  ['month', 0, 13, '2028-02-01', '2028-02-29'],
  ['year', 0, -1, '2026-01-01', '2026-12-31'],
])('finds the %s for weeks from day %i, %i steps on', (unit, weekStart, steps, first, last) => {
  expect(periodOf(unit, '2027-01-06', weekStart, steps)).toEqual({ unit, first, last });
});
