import { expect, it } from 'vitest';
import { ReadingTracker } from './tracker';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const on = (page, lastPage = page) => ({ page, lastPage });

function reading(first = on(1)) {
  let now = new Date(2027, 0, 6, 12).getTime();
  let ids = 0;
  const tracker = new ReadingTracker(first, now, () => `session ${++ids}`);
  return {
    tracker,
    after: (ms) => (now += ms),
    ms: () => tracker.tally.slices.reduce((sum, slice) => sum + slice.ms, 0),
  };
}

it('counts a page when the reader moves past its end after two seconds', () => {
  const { tracker, after } = reading();
  tracker.advance(on(2), after(1999));
  expect(tracker.tally.pagesRead).toBe(0);
  tracker.advance(on(3), after(2000));
  expect(tracker.tally.pagesRead).toBe(1);
});

it('asks two seconds for each page on the screen, and counts only those that were passed', () => {
  const { tracker, after } = reading(on(1, 3));
  tracker.advance(on(3, 5), after(5 * SECOND));
  tracker.advance(on(5, 7), after(6 * SECOND));
  expect(tracker.tally.pagesRead).toBe(2);
});

it('counts a page once in a session', () => {
  const { tracker, after } = reading();
  tracker.advance(on(2), after(MINUTE));
  tracker.jump(on(1), after(SECOND));
  tracker.advance(on(2), after(MINUTE));
  expect(tracker.tally).toMatchObject({ pagesRead: 1, pacedPages: 1, pacedMs: MINUTE });
});

it('counts no pages for a jump', () => {
  const { tracker, after } = reading();
  tracker.jump(on(50), after(MINUTE));
  expect(tracker.tally.pagesRead).toBe(0);
});

it('counts a page that took many small scrolls', () => {
  const { tracker, after } = reading();
  for (let scroll = 0; scroll < 30; scroll++) tracker.advance(on(1), after(SECOND), true);
  tracker.advance(on(2), after(SECOND), true);
  expect(tracker.tally).toMatchObject({ pagesRead: 1, pacedMs: 31 * SECOND });
});

it('counts the last page when the reader goes on from it', () => {
  const { tracker, after } = reading(on(9, 10));
  tracker.passEnd(after(MINUTE));
  expect(tracker.tally.pagesRead).toBe(2);
});

it('counts four minutes at most for a page, and keeps an idle page out of the speed', () => {
  const { tracker, after, ms } = reading();
  tracker.advance(on(2), after(90 * MINUTE));
  expect(ms()).toBe(4 * MINUTE);
  expect(tracker.tally).toMatchObject({ pagesRead: 1, pacedPages: 0, pacedMs: 0 });
});

it('stops the time while the reader is away, and starts a new session after five minutes', () => {
  const { tracker, after, ms } = reading();
  tracker.leave(after(10 * SECOND));
  tracker.comeBack(after(5 * MINUTE - 1));
  tracker.advance(on(2), after(10 * SECOND));
  expect([tracker.tally.id, ms()]).toEqual(['session 1', 20 * SECOND]);

  tracker.leave(after(0));
  tracker.comeBack(after(5 * MINUTE));
  expect(tracker.tally).toMatchObject({ id: 'session 2', pagesRead: 0, slices: [] });
});

it('counts no negative time when the clock is set back', () => {
  const { tracker, after, ms } = reading();
  tracker.advance(on(2), after(-60 * MINUTE));
  tracker.advance(on(3), after(MINUTE));
  expect(ms()).toBe(MINUTE);
});
