import { expect, it } from 'vitest';
import { startTally } from '@testing/tally';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const on = (page, lastPage = page) => ({ page, lastPage });

function reading(first = on(1), past = {}) {
  let now = new Date(2027, 0, 6, 12).getTime();
  const tally = startTally(first, now, past);
  return {
    tally,
    after: (ms) => (now += ms),
    ms: () => tally.sessions.flatMap(({ slices }) => slices).reduce((sum, slice) => sum + slice.ms, 0),
  };
}

it('counts a page when the reader moves past its end after two seconds', () => {
  const { tally, after } = reading();
  tally.advance(on(2), after(1999));
  expect(tally.session.pagesRead).toBe(0);
  tally.advance(on(3), after(2000));
  expect(tally.session.pagesRead).toBe(1);
});

it('asks two seconds for each page on the screen, and counts only those that were passed', () => {
  const { tally, after } = reading(on(1, 3));
  tally.advance(on(3, 5), after(5 * SECOND));
  tally.advance(on(5, 7), after(6 * SECOND));
  expect(tally.session.pagesRead).toBe(2);
});

it('counts a page once, however often it is read', () => {
  const { tally, after } = reading();
  tally.advance(on(2), after(MINUTE));
  tally.moveTo(on(1), after(SECOND));
  tally.advance(on(2), after(MINUTE));
  expect(tally.session).toMatchObject({ pagesRead: 1, pacedPages: 1, pacedMs: 2 * MINUTE });
});

it('counts no pages for a jump', () => {
  const { tally, after } = reading();
  tally.moveTo(on(50), after(MINUTE));
  expect(tally.session.pagesRead).toBe(0);
});

it('counts a page that took many small scrolls', () => {
  const { tally, after } = reading();
  for (let scroll = 0; scroll < 30; scroll++) tally.advance(on(1), after(SECOND));
  tally.advance(on(2), after(SECOND));
  expect(tally.session).toMatchObject({ pagesRead: 1, pacedMs: 31 * SECOND });
});

it('counts four minutes at most for a page, and keeps an idle page out of the speed', () => {
  const { tally, after, ms } = reading();
  tally.advance(on(2), after(90 * MINUTE));
  expect(ms()).toBe(4 * MINUTE);
  expect(tally.session).toMatchObject({ pagesRead: 1, pacedPages: 0, pacedMs: 0 });
});

it('stops the time while the reader is away, and starts a new session after five minutes', () => {
  const { tally, after, ms } = reading();
  tally.setAway(true, after(10 * SECOND));
  tally.setAway(false, after(5 * MINUTE - 1));
  tally.advance(on(2), after(10 * SECOND));
  expect([tally.sessions.length, ms()]).toEqual([1, 20 * SECOND]);

  tally.setAway(true, after(0));
  tally.setAway(false, after(5 * MINUTE));
  expect(tally.sessions).toMatchObject([{ pagesRead: 1 }, { pagesRead: 0, slices: [] }]);
});

it('keeps all of the time when the reader looks back a screen before each turn', () => {
  const { tally, after } = reading(on(2));
  for (let page = 2; page <= 6; page++) {
    tally.moveTo(on(page - 1), after(70 * SECOND));
    tally.advance(on(page), after(page === 2 ? 0 : 3 * SECOND));
    tally.advance(on(page + 1), after(4.4 * SECOND));
  }
  expect(tally.session).toMatchObject({ pagesRead: 5, pacedPages: 5, pacedMs: 384 * SECOND });
});

it('counts a page that was read in one sitting and turned at the start of the next', () => {
  const first = reading();
  first.tally.setAway(true, first.after(2 * MINUTE));
  const { tally, after } = reading(on(1), { pageTimes: first.tally.pageTimes });
  tally.advance(on(2), after(300));
  expect(tally.session).toMatchObject({ pagesRead: 1, pacedMs: 2 * MINUTE + 300 });
});

it('counts a page once a day, and leaves one that was only glanced at out of the speed', () => {
  const { tally, after } = reading(on(1), { countedBefore: { '2027-01-06': [1], '2027-01-05': [2] } });
  tally.advance(on(2), after(MINUTE));
  tally.advance(on(3), after(9 * SECOND));
  expect(tally.session).toMatchObject({ pagesRead: 1, pagesByDay: { '2027-01-06': [2] }, pacedPages: 0 });
});

it('never adds up flips to a page that was read', () => {
  const { tally, after } = reading();
  for (let round = 0; round < 30; round++) {
    for (const page of [2, 3]) tally.advance(on(page), after(400));
    tally.moveTo(on(1), after(400));
  }
  expect(tally.session.pagesRead).toBe(0);
});

it('counts no negative time when the clock is set back', () => {
  const { tally, after, ms } = reading();
  tally.advance(on(2), after(-60 * MINUTE));
  tally.advance(on(3), after(MINUTE));
  expect(ms()).toBe(MINUTE);
});
