import { PAGE_CHARS } from '@/domain/pages';
import { advance, beginTally, moveTo, reflow, setAway } from '@/domain/sitting/tally';

/** A tally that changes in place, in a book of full pages. */
export function startTally(shown, now, past = {}) {
  let tally = beginTally(shown, now, { pageTimes: [], countedBefore: {}, ...past });
  return {
    advance: (to, time) => void ({ tally } = advance(tally, to, time, () => PAGE_CHARS)),
    moveTo: (to, time) => void (tally = moveTo(tally, to, time)),
    reflow: (to, time) => void (tally = reflow(tally, to, time)),
    setAway: (away, time) => void (tally = setAway(tally, away, time)),
    get session() {
      return tally.session;
    },
    get sessions() {
      return [...tally.ended, tally.session];
    },
    get pageTimes() {
      return tally.pageTimes;
    },
  };
}
