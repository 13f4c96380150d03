import { expect, it } from 'vitest';
import { growthOver, suggestedMinutes } from './attention-growth';
import { MINUTE_MS } from './duration';
import { periodOf } from './period';

const focus = (minutes, timesLeft = 0, day = '2027-03-09', longest = minutes) => ({
  day,
  ms: minutes * MINUTE_MS,
  plannedMinutes: minutes,
  timesLeft,
  longestMs: longest * MINUTE_MS,
});

it.each([
  ['nothing after two', [focus(10), focus(10)], 10, null],
  ['five more after three unbroken', [focus(10), focus(10), focus(10)], 10, 15],
  ['nothing until the new length was tried as often', [focus(15), focus(10), focus(10)], 15, null],
  ['one step at a time', [focus(40), focus(45), focus(50)], 10, 15],
  ['nothing past an hour', [focus(60), focus(60), focus(60)], 60, null],
  ['nothing after one broken', [focus(20, 1), focus(20), focus(20)], 20, null],
  ['five less after two broken', [focus(20, 1), focus(20), focus(20, 3)], 20, 15],
  ['nothing while the shorter length is new', [focus(15), focus(20, 1), focus(20, 1)], 15, null],
  ['nothing under ten minutes', [focus(10, 1), focus(10, 1), focus(10, 1)], 10, null],
])('suggests %s', (_, lastFew, usual, expected) => {
  expect(suggestedMinutes(lastFew, usual)).toBe(expected);
});

it('gives each week the median of its longest stretches, once there are three Focuses', () => {
  const weeks = [-2, -1, 0].map((steps) => periodOf('week', '2027-03-09', 1, steps));
  const past = [focus(20, 2, '2027-02-23', 6), focus(20, 1, '2027-03-08', 12), focus(10, 0, '2027-02-01')];
  expect(growthOver(weeks, past)).toBeNull();
  const growth = growthOver(weeks, [...past, focus(20), focus(30)]);
  expect(growth.weeks.map(({ typicalMs }) => typicalMs && typicalMs / MINUTE_MS)).toEqual([6, null, 20]);
  expect(growth).toMatchObject({ focuses: 4, unbroken: 2 });
});
