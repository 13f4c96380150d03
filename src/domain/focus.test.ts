import { expect, it } from 'vitest';
import { clockFace, clockMinutes, endsBetween } from './focus';
import { forecast, minutesToChapterEnd, minutesToNearEnd } from './focus-forecast';

const outlook = { page: 11, chapterEndPage: 24, bookEndPage: 60, pageMs: 60_000 };
const contents = [
  { title: 'Three', page: 9 },
  { title: 'Part Two', page: null },
  { title: 'Four', page: 25 },
  { title: 'Five', page: 41 },
];

it.each([
  [10, { pages: 10, toPage: 20, reach: 'page' }],
  [14, { pages: 14, toPage: 24, reach: 'chapterEnd', chapter: 'Three' }],
  [20, { pages: 20, toPage: 30, reach: 'intoChapter', chapter: 'Four' }],
  [30, { pages: 30, toPage: 40, reach: 'chapterEnd', chapter: 'Four' }],
  [60, { pages: 50, toPage: 60, reach: 'bookEnd' }],
])('says where %i minutes lead', (minutes, expected) => {
  expect(forecast(minutes, outlook, contents)).toEqual(expected);
});

it('offers the end of the chapter, and to finish it only when that is near', () => {
  expect([minutesToChapterEnd(outlook), minutesToNearEnd(outlook)]).toEqual([14, null]);
  expect(minutesToNearEnd({ ...outlook, page: 22 })).toBe(3);
  expect(minutesToChapterEnd({ ...outlook, chapterEndPage: null })).toBeNull();
});

it('counts down to 0:00 and stays there, or counts up', () => {
  const timed = { startedAt: 1000, endsAt: 601_000, plannedMinutes: 10 };
  expect([0, 1500, 2000, 600_999, 999_999].map((now) => clockFace(timed, now))).toEqual([
    '10:00',
    '10:00',
    '9:59',
    '0:01',
    '0:00',
  ]);
  expect(clockFace({ ...timed, plannedMinutes: null }, 3_726_500)).toBe('1:02:05');
  expect([1000, 60_999, 61_000, 600_999].map((now) => clockMinutes(timed, now))).toEqual([10, 10, 9, 1]);
  expect(clockMinutes({ ...timed, plannedMinutes: null }, 119_000)).toBe(1);
});

it.each([
  ['a turn within its chapter', 3, 3, false],
  ['the turn out of it', 3, 4, true],
  ['coming back into it from the chapter before', 2, 3, false],
  ['a turn within a later chapter, after a jump', 7, 7, false],
  ['the turn out of that one', 7, 8, true],
])('ends a Focus to the end of a chapter, or not, on %s', (_, from, to, ends) => {
  expect(endsBetween({ chapter: { id: 3, title: 'Three' } }, from, to)).toBe(ends);
});
