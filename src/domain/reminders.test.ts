import { expect, it } from 'vitest';
import { planReminders } from './reminders';

/** The 9th is a Tuesday. */
const at = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute).getTime();
const daily = (hour) => ({ hour, minute: 0, minutes: 15, weekdays: [0, 1, 2, 3, 4, 5, 6] });
const plan = (schedule) =>
  planReminders(at(9, 9), {
    evening: { hour: 20, minute: 0 },
    breaks: [daily(12)],
    streak: { days: 0, lastReadingDay: null },
    goalMetToday: false,
    focusUntil: null,
    ...schedule,
  });
const firstTimes = (planned) => planned.slice(0, 3).map((each) => each.at);

it('plans a break on its own days only', () => {
  const { breaks } = plan({ breaks: [{ ...daily(12), weekdays: [2, 0] }] });
  expect(firstTimes(breaks)).toEqual([at(9, 12), at(14, 12), at(16, 12)]);
});

it('skips the breaks of a day whose goal is met, and not those of a day that was only begun', () => {
  const streak = { days: 1, lastReadingDay: '2027-03-09' };
  expect(plan({ streak }).breaks[0].at).toBe(at(9, 12));
  expect(plan({ streak, goalMetToday: true }).breaks[0].at).toBe(at(10, 12));
});

it('plans nothing during a Focus', () => {
  const { evenings, breaks } = plan({ focusUntil: at(9, 20, 5) });
  expect([evenings[0].at, breaks[0].at]).toEqual([at(10, 20), at(10, 12)]);
});

it('keeps the nearest breaks, and leaves room under iOS’s 64 for a Focus', () => {
  const { evenings, breaks } = plan({ breaks: [daily(17), daily(8), daily(12)] });
  expect([evenings.length, breaks.length]).toEqual([30, 30]);
  expect(firstTimes(breaks)).toEqual([at(9, 12), at(9, 17), at(10, 8)]);
});

it('gives one notification when a break falls on the evening’s minute, with the streak', () => {
  const { evenings, breaks } = plan({
    breaks: [{ ...daily(20), weekdays: [2] }, daily(8), daily(12)],
    streak: { days: 4, lastReadingDay: '2027-03-08' },
  });
  const times = [...evenings, ...breaks].map((each) => each.at);
  expect([times.length, new Set(times).size]).toEqual([60, 60]);
  expect(breaks[1]).toEqual({ at: at(9, 20), minutes: 15, streak: 4 });
  expect(times.filter((time) => new Date(time).getHours() === 20)).toHaveLength(30);
});
