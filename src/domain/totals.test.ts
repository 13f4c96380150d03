import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from './duration';
import { periodOf } from './period';
import { daysInUse, minutesThatAddUp } from './totals';

const sum = (values) => values.reduce((total, value) => total + value, 0);

it('rounds the hours so that they add up to the total, each to a neighbouring minute', () => {
  const property = fc.property(fc.array(fc.nat(HOUR_MS), { minLength: 24, maxLength: 24 }), (hours) => {
    const minutes = minutesThatAddUp(hours);
    expect(sum(minutes)).toBe(Math.round(sum(hours) / MINUTE_MS));
    hours.forEach((ms, hour) => expect(Math.abs(minutes[hour] - ms / MINUTE_MS)).toBeLessThan(1));
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  ['the year of the first use', 'year', '2027-03-09', '2027-03-05', 5],
  ['the week of the first use', 'week', '2027-03-09', '2027-03-09', 1],
  ['a later week', 'week', '2027-03-09', '2026-01-01', 2],
  ['a month that is over', 'month', '2027-02-01', '2027-02-20', 9],
])('averages %s over the days since the first use', (_, unit, day, firstDay, count) => {
  expect(daysInUse([], periodOf(unit, day, 1), firstDay, '2027-03-09')).toHaveLength(count);
});
