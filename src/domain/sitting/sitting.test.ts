import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { backOf, beginSitting, latestPosition, memoryOf, nextSitting, NO_MEMORY } from '.';

const SECOND = 1000;
const PAGES = 200;
const SCREEN_PAGES = 0.6;

/** A book, and the clock and the positions that its devices share. */
function world({ mainEndPage = PAGES, notesFrom = Infinity } = {}) {
  const edition = { mainEndPage, sectionLengths: [PAGES * 1500] };
  const shared = { now: new Date(2027, 0, 6, 6).getTime(), stamps: 0 };

  function screenAt(offset) {
    const pagesBefore = Math.round(100 * Math.max(0, Math.min(PAGES - SCREEN_PAGES, offset))) / 100;
    const pagesThrough = Math.round(100 * (pagesBefore + SCREEN_PAGES)) / 100;
    return {
      ...{ editionId: 'book', locator: String(pagesBefore), pageLabel: null, chapter: '', lastLines: '' },
      ...{ before: '', text: '', after: '', pagesBefore, pagesThrough, endsChapter: false },
      page: Math.floor(pagesBefore) + 1,
      lastPage: Math.ceil(pagesThrough),
      atEnd: pagesThrough >= PAGES,
      inNotes: pagesBefore >= notesFrom - 1,
    };
  }

  /** A device that stores what the app stores. */
  function device(name) {
    const self = { positions: new Map(), memory: NO_MEMORY, sessions: [], finishes: 0, sitting: undefined };
    const counted = () => [
      ...self.sessions,
      ...(self.sitting ? [...self.sitting.tally.ended, self.sitting.tally.session] : []),
    ];
    function apply(event) {
      const before = self.sitting;
      self.sitting = nextSitting(before, { now: shared.now, ...event });
      const { moves, position, seen, ending } = self.sitting;
      const stamp = `${String(++shared.stamps).padStart(12, '0')}-0000-${name}`;
      if (moves > before.moves) self.positions.set(name, { ...position, seen, stamp });
      if (ending !== before.ending && ['lastScreen', 'passed'].includes(ending)) self.finishes++;
      self.memory = memoryOf(self.sitting);
    }
    const go = (cause, offset) => apply({ type: 'moved', cause, to: screenAt(offset) });
    const by = (pages) => self.sitting.screen.pagesBefore + pages;
    return Object.assign(self, {
      /** As after a kill. With a page, the book opens at a look. */
      open(look) {
        self.sessions = counted();
        const positions = [...self.positions.values()];
        const countedBefore = {};
        for (const [day, pages] of self.sessions.flatMap(({ pagesByDay }) => Object.entries(pagesByDay)))
          countedBefore[day] = [...(countedBefore[day] ?? []), ...pages];
        const screen = screenAt(look ? look - 1 : (latestPosition(positions)?.pagesBefore ?? 0));
        const { memory } = self;
        self.sitting = beginSitting({
          deviceId: name,
          edition,
          screen,
          looking: Boolean(look),
          positions,
          memory,
          countedBefore,
          now: shared.now,
        });
        self.memory = memoryOf(self.sitting);
        return self;
      },
      wait: (ms) => ((shared.now += ms), self),
      turn(times = 1, ms = 30 * SECOND) {
        for (let turn = 0; turn < times; turn++) {
          self.wait(ms);
          if (self.sitting.screen.atEnd) apply({ type: 'reachedEnd' });
          else go('forward', by(SCREEN_PAGES));
        }
        return self;
      },
      nudge: (pages) => (self.wait(600), go(pages > 0 ? 'forward' : 'backward', by(pages)), self),
      turnBack: () => (go('backward', by(-SCREEN_PAGES)), self),
      resize: (pages) => (go('layout', by(pages)), self),
      jump: (page) => (go('jump', page - 1), self),
      look: (page) => (go('look', page - 1), self),
      goBack: () => (backOf(self.sitting) && go('return', backOf(self.sitting).pagesBefore), self),
      decline: () => (apply({ type: 'offerAnswered' }), self),
      hear(other) {
        if (other.positions.has(other.name)) self.positions.set(other.name, other.positions.get(other.name));
        apply({ type: 'synced', positions: [...self.positions.values()] });
        return self;
      },
      name,
      allSessions: counted,
    }).open();
  }
  return { device, shared };
}

const pageOf = (device) => latestPosition([...device.positions.values()])?.page;
const backPage = (device) => backOf(device.sitting)?.page;

describe('the way back', () => {
  it('leads from a look to the position, whatever jump came before a restart', () => {
    const reader = world().device('a').jump(120).turn(2).open();
    expect(backPage(reader)).toBe(1);
    expect(backPage(reader.look(40))).toBe(121);
    expect(backPage(reader.look(60).turnBack())).toBe(121);
    expect([pageOf(reader.goBack()), backPage(reader)]).toEqual([121, undefined]);
    expect(backPage(reader.open(40))).toBe(121);
  });

  it('leads from a look in an unread book to its start', () => {
    const reader = world().device('a').open(40);
    expect([backPage(reader), pageOf(reader.goBack())]).toEqual([1, undefined]);
  });

  it('leads from a run of jumps to where it began, for five turns', () => {
    const reader = world().device('a').turn(4).jump(50).jump(80).turn(5);
    expect(backPage(reader)).toBe(3);
    expect(backPage(reader.turn(2))).toBeUndefined();
    expect(reader.sitting.way.recent.map(({ page }) => page)).toEqual([50, 3]);
    expect(backPage(reader.jump(1).turn(7).jump(90).jump(5.2))).toBeUndefined();
  });
});

describe('a look', () => {
  it('stays one through six nudges, even over the end of a page', () => {
    const reader = world()
      .device('a')
      .jump(20)
      .look(90.9)
      .wait(10 * SECOND);
    for (let nudge = 0; nudge < 6; nudge++) reader.nudge(0.08);
    expect([pageOf(reader), backPage(reader)]).toEqual([20, 20]);
  });

  it('stays one through flipping, and becomes the position once a page is read', () => {
    const reader = world().device('a').jump(20).look(90).turn(5, 300);
    expect(pageOf(reader)).toBe(20);
    expect([pageOf(reader.turn(2)), backPage(reader)]).toEqual([94, 20]);
  });
});

describe('two devices', () => {
  function apart() {
    const { device } = world();
    const [a, b] = [device('a').jump(10), device('b')];
    b.hear(a).open();
    a.jump(90);
    b.turn(2);
    return [a.hear(b), b.hear(a)];
  }

  it('offer the further place that was overtaken by a later turn, on both and after a restart', () => {
    const [a, b] = apart();
    expect(b.sitting.offer.page).toBe(90);
    for (const device of [a, b])
      expect(device.open().sitting).toMatchObject({ position: { page: 11 }, offer: { page: 90 } });
    expect(a.turn().open().sitting.offer.page).toBe(90);
  });

  it('offer it no more once it was declined, and keep it among the recent places', () => {
    const [a, b] = apart();
    b.decline().turn().open();
    expect(b.sitting).toMatchObject({ offer: null, way: { recent: [{ page: 90 }] } });
    expect(a.hear(b).open().sitting.offer).toBeNull();
  });

  it('offer no place that is older than the one opened at, and lies before it', () => {
    const { device } = world();
    const [a, b] = [device('a').jump(2), device('b').wait(SECOND).jump(9)];
    expect(device('c').hear(b).open().hear(a).sitting).toMatchObject({ position: { page: 9 }, offer: null });
  });

  it('offer nothing when the reader went back on purpose', () => {
    const { device } = world();
    const [a, b] = [device('a').jump(90), device('b')];
    b.hear(a).open().jump(10);
    expect(a.hear(b).sitting.offer.page).toBe(10);
    expect(a.open().sitting).toMatchObject({ position: { page: 10 }, offer: null });
  });
});

describe('finishing', () => {
  const withNotes = () => world({ mainEndPage: 190, notesFrom: 190.5 }).device('a');

  it('comes from reading past the main text, or to the last page', () => {
    expect(withNotes().jump(189).turn(2).finishes).toBe(0);
    expect(withNotes().jump(189).turn(4).finishes).toBe(1);
    expect(world().device('a').jump(199).turn(3, 100).finishes).toBe(1);
  });

  it('never comes from a jump, or from paging through the notes', () => {
    expect(world().device('a').jump(200.9).turn(1, 100).finishes).toBe(0);
    expect(withNotes().look(197).turn(12).finishes).toBe(0);
    expect(withNotes().jump(190.2).turn(30).finishes).toBe(0);
    expect(pageOf(withNotes().jump(5).look(195).turn(6))).toBe(5);
    expect(withNotes().jump(191).turn(30).finishes).toBe(0);
  });
});

it('keeps its promises over random runs of turns, nudges, looks, jumps, restarts and a second device', () => {
  const page = fc.integer({ min: 1, max: PAGES });
  const action = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.tuple(
        fc.constant('turn'),
        fc.integer({ min: 1, max: 3 }),
        fc.constantFrom(200, 3000, 40_000, 900_000),
      ),
    },
    fc.tuple(fc.constant('nudge'), fc.constantFrom(-0.1, 0.05, 0.1)),
    fc.tuple(fc.constant('resize'), fc.constantFrom(-0.3, -0.1)),
    fc.tuple(fc.constantFrom('jump', 'look', 'open'), page),
    fc.tuple(fc.constantFrom('open', 'turnBack', 'goBack', 'decline', 'hear', 'hear')),
  );
  const property = fc.property(
    fc.array(fc.tuple(fc.nat(1), action), { minLength: 30, maxLength: 80 }),
    (steps) => {
      const { device, shared } = world({ mainEndPage: 190, notesFrom: 191 });
      const [devices, start] = [[device('a'), device('b')], shared.now];
      for (const [number, [name, ...values]] of steps) {
        const [self, other] = [devices[number], devices[1 - number]];
        const pagesRead = () => self.allSessions().reduce((sum, session) => sum + session.pagesRead, 0);
        const [before, own, finishes, pages] = [
          self.sitting,
          self.positions.get(self.name),
          self.finishes,
          pagesRead(),
        ];
        self[name](...(name === 'hear' ? [other] : values));
        const { position, look, way, offer, screen, seen } = self.sitting;
        const forward = name === 'turn' || (name === 'nudge' && values[0] > 0);

        if (['look', 'open', 'resize', 'hear', 'decline'].includes(name))
          expect(self.positions.get(self.name)).toBe(own);
        if (!forward) expect([self.finishes, pagesRead()]).toEqual([finishes, pages]);
        if (look) expect(backOf(self.sitting)).toBe(position);
        if (name === 'jump') expect([position.locator, look]).toEqual([screen.locator, null]);
        if (name === 'goBack' && before.look) expect([position, look]).toEqual([before.position, null]);
        // A place that was left by anything but turning can be reached again.
        if (name !== 'open' && Math.abs(position.page - before.position.page) > 3)
          expect(way.recent.map((spot) => spot.page)).toContain(before.position.page);
        // No position further on is passed over unless someone has seen it.
        const settled = [...seen, ...[...self.positions.values()].flatMap((each) => each.seen)];
        const theirs = self.positions.get(other.name);
        const unseen =
          theirs && !settled.some((stamp) => stamp.endsWith(other.name) && stamp >= theirs.stamp);
        if (['hear', 'open'].includes(name) && unseen && theirs.page > position.page)
          expect(offer?.page).toBeGreaterThanOrEqual(theirs.page);
      }
      for (const self of devices) {
        const sessions = self.allSessions();
        const counted = sessions.flatMap(({ pagesByDay }) =>
          Object.entries(pagesByDay).flatMap(([day, pages]) => pages.map((each) => `${day} ${each}`)),
        );
        const slices = sessions.flatMap((session) => session.slices);
        const sum = (list, field) => list.reduce((total, each) => total + each[field], 0);
        expect([new Set(counted).size, sum(slices, 'pages'), sum(sessions, 'pagesRead')]).toEqual(
          Array(3).fill(counted.length),
        );
        expect(sum(slices, 'ms')).toBeLessThanOrEqual(shared.now - start);
        expect(sum(sessions, 'pacedMs')).toBeLessThanOrEqual(sum(slices, 'ms') + counted.length);
      }
    },
  );
  fc.assert(property, { seed: 13, numRuns: 150 });
});
