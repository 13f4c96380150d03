/**
 * The rules of a sitting with a book, as a pure function from an event to the next state. They guarantee that only the
 * reader's own movement changes the position, that a look never does until a page is read there, that every place which
 * was left can be reached again, and that only reading forward finishes a book.
 */
import * as v from 'valibot';
import type { Day } from '../calendar';
import { charsOnPage, layoutOf, PAGE_CHARS } from '../pages';
import { covers, deviceOf, type Stamp } from '../stamp';
import { endingOf, type Ending, type EndScreen } from './ending';
import {
  DevicePositionSchema,
  furthestUnseen,
  latestPosition,
  seenWith,
  SpotSchema,
  type DevicePosition,
  type Spot,
} from './positions';
import { advance, beginTally, moveTo, PageTimeSchema, reflow, setAway, type Tally } from './tally';
import { jumpFrom, keepPlace, NO_WAY_BACK, turn, WayBackSchema, type WayBack } from './way-back';

/** A look turns into reading only once nearly all of its first screen has gone by, however the text was nudged. */
const LOOK_SCREENS = 0.9;

export interface Screen extends Spot, EndScreen {
  pagesBefore: number;
  /** As `pagesBefore`, for the end of the screen. */
  pagesThrough: number;
}

/** What a device keeps from one sitting with a book to the next, besides its position. */
export const MemorySchema = v.object({
  way: WayBackSchema,
  offer: v.nullable(DevicePositionSchema),
  seen: v.array(v.string()),
  pageTimes: v.array(PageTimeSchema),
});
export type Memory = v.InferOutput<typeof MemorySchema>;

export const NO_MEMORY: Memory = { way: NO_WAY_BACK, offer: null, seen: [], pageTimes: [] };

export interface Sitting {
  deviceId: string;
  edition: { mainEndPage: number; sectionLengths: number[] };
  screen: Screen;
  position: Spot;
  /** Counts the changes of `position`. It is written only when this has grown. */
  moves: number;
  /** While the reader is only looking at another place: the screen that the look began on. */
  look: Screen | null;
  way: WayBack;
  /** A position from another device that the reader may want. */
  offer: DevicePosition | null;
  seen: Stamp[];
  tally: Tally;
  ending: Ending;
}

/** `layout` is no movement. `jump` moves the position, `look` does not, and `return` follows "Back to page n". */
export type Cause = 'forward' | 'backward' | 'layout' | 'jump' | 'look' | 'return';

export type SittingEvent =
  | { type: 'moved'; cause: Cause; to: Screen; now: number }
  /** The reader tried to go on from the last screen. */
  | { type: 'reachedEnd'; now: number }
  | { type: 'attended'; attended: boolean; now: number }
  /** Sync changed the book's positions. */
  | { type: 'synced'; positions: DevicePosition[] }
  | { type: 'offerAnswered' };

export interface Opening {
  deviceId: string;
  edition: Sitting['edition'];
  screen: Screen;
  /** Whether the book opened at a highlight or the like, and not at its position. */
  looking: boolean;
  positions: DevicePosition[];
  memory: Memory;
  countedBefore: Record<Day, number[]>;
  now: number;
}

const spotOf = (screen: Spot): Spot => v.parse(SpotSchema, screen);

const shows = (screen: Screen, spot: Spot): boolean =>
  screen.locator === spot.locator ||
  (spot.pagesBefore !== null &&
    screen.pagesBefore <= spot.pagesBefore &&
    spot.pagesBefore < screen.pagesThrough);

const screensBetween = (from: Screen, to: Screen): number =>
  (to.pagesBefore - from.pagesBefore) / Math.max(from.pagesThrough - from.pagesBefore, Number.EPSILON);

/** The position in a book that has none yet. An empty locator leads to the start. */
const startOf = ({ editionId }: Screen): Spot =>
  spotOf({
    editionId,
    locator: '',
    page: 1,
    pageLabel: null,
    pagesBefore: 0,
    chapter: '',
    before: '',
    text: '',
    after: '',
    lastLines: '',
  });

/**
 * An offer of this device's own place outlives that place's record, which the next turn here writes over. It stands
 * until it is answered here, or another device has seen it.
 */
function ownOffer({ deviceId, memory: { offer }, positions }: Opening, here: Spot): DevicePosition | null {
  if (!offer || deviceOf(offer.stamp) !== deviceId || offer.page <= here.page) return null;
  const others = positions.filter(({ stamp }) => deviceOf(stamp) !== deviceId);
  return covers(
    others.flatMap(({ seen }) => seen),
    offer.stamp,
  )
    ? null
    : offer;
}

/** An offer that gives way to another without an answer is kept among the recent places. */
function withOffer(sitting: Sitting, offer: DevicePosition | null): Sitting {
  const { offer: before, way, position } = sitting;
  const lost = before && before.page > Math.max(position.page, offer?.page ?? 0);
  return { ...sitting, offer, way: lost ? keepPlace(way, spotOf(before)) : way };
}

export function beginSitting(opening: Opening): Sitting {
  const { deviceId, edition, screen, looking, positions, memory, countedBefore, now } = opening;
  const latest = latestPosition(positions);
  const position = latest ? spotOf(latest) : looking ? startOf(screen) : spotOf(screen);
  const seen = latest ? seenWith(memory.seen, latest) : memory.seen;
  const sitting: Sitting = {
    deviceId,
    edition,
    screen,
    position,
    moves: 0,
    look: looking && !shows(screen, position) ? screen : null,
    way: memory.way,
    offer: memory.offer,
    seen,
    tally: beginTally(screen, now, { pageTimes: memory.pageTimes, countedBefore }),
    ending: null,
  };
  return withOffer(sitting, furthestUnseen(positions, seen, position) ?? ownOffer(opening, position));
}

export const memoryOf = ({ way, offer, seen, tally }: Sitting): Memory => ({
  way,
  offer,
  seen,
  pageTimes: tally.pageTimes,
});

/** Where "Back to page n" leads. */
export function backOf({ look, position, way: { origin }, screen }: Sitting): Spot | null {
  if (look) return position;
  return origin && !shows(screen, origin) ? origin : null;
}

function answerOffer(sitting: Sitting): Sitting {
  const { offer, way, seen } = sitting;
  if (!offer) return sitting;
  return { ...sitting, offer: null, seen: seenWith(seen, offer), way: keepPlace(way, spotOf(offer)) };
}

function moveHere(sitting: Sitting, way: WayBack): Sitting {
  const { screen, offer, moves } = sitting;
  const moved = { ...sitting, way, look: null, position: spotOf(screen), moves: moves + 1 };
  return offer && shows(screen, offer)
    ? { ...moved, offer: null, seen: seenWith(sitting.seen, offer) }
    : moved;
}

/** A fixed page is taken for a full page of text, unless it shows none. */
function charsOn({ edition, screen }: Sitting, page: number): number {
  if (layoutOf(edition) === 'flowing') return charsOnPage(edition.sectionLengths, page);
  return screen.lastLines ? PAGE_CHARS : 0;
}

function moveForward(sitting: Sitting, to: Screen, now: number): Sitting {
  const { screen: from, look, way, position, edition } = sitting;
  const { tally, readPage } = advance(sitting.tally, to, now, (page) => charsOn(sitting, page));
  const next = { ...sitting, screen: to, tally };
  const leaves = look && !shows(to, position);
  // Reading a note is a part of reading the page that it belongs to.
  if (leaves && (from.inNotes || !readPage || screensBetween(look, to) < LOOK_SCREENS)) return next;
  const jumped = from === look || (way.origin !== null && way.turns === 0);
  const wayNow = turn(
    leaves ? jumpFrom({ ...way, origin: null }, position) : way,
    Math.min(1, screensBetween(from, to)),
  );
  return { ...moveHere(next, wayNow), ending: endingOf(from, to, edition.mainEndPage, jumped) };
}

function move(sitting: Sitting, cause: Cause, to: Screen, now: number): Sitting {
  const { screen: from, look, way, position } = sitting;
  if (cause === 'forward') return moveForward(sitting, to, now);
  if (cause === 'layout') return { ...sitting, screen: to, tally: reflow(sitting.tally, to, now) };

  const next = { ...sitting, screen: to, tally: moveTo(sitting.tally, to, now), ending: null };
  const atPosition = shows(to, position);
  switch (cause) {
    case 'backward':
      if (look) return { ...next, look: atPosition ? null : look };
      return moveHere(next, turn(way, Math.min(1, screensBetween(to, from))));
    case 'look':
      return { ...next, look: atPosition ? null : to };
    case 'jump':
      return moveHere(next, atPosition ? way : jumpFrom(way, position));
    case 'return':
      if (look) return { ...next, look: null, way: { ...keepPlace(way, spotOf(from)), origin: null } };
      return moveHere(next, { ...keepPlace(way, position), origin: null });
  }
}

/** After a jump to the last screen, that screen has to be read before going on from it finishes the book. */
function reachEnd(sitting: Sitting, now: number): Sitting {
  const { screen, look, ending } = sitting;
  const beyond = { page: screen.lastPage + 1, lastPage: screen.lastPage + 1 };
  const { tally, readPage } = advance(sitting.tally, beyond, now, (page) => charsOn(sitting, page));
  const finishes = ending === 'lastScreen' || (readPage && !look && !screen.inNotes);
  if (!readPage && !finishes) return sitting;
  return { ...sitting, tally: moveTo(tally, screen, now), ending: finishes ? 'passed' : ending };
}

/** A position that is later than the one this sitting went on from is offered wherever it lies, and any other if it lies further on. */
function hearOf(sitting: Sitting, positions: DevicePosition[]): Sitting {
  const { deviceId, seen, position, screen } = sitting;
  const own = positions.find(({ stamp }) => deviceOf(stamp) === deviceId);
  const others = positions.filter((other) => other !== own);
  const known = [own?.stamp ?? '', ...seen];
  const later = latestPosition(others.filter(({ stamp }) => known.every((other) => stamp > other)));
  const offer = furthestUnseen(others, seen, position) ?? later ?? sitting.offer;
  if (!offer || !shows(screen, offer)) return withOffer(sitting, offer);
  return { ...withOffer(sitting, null), seen: seenWith(seen, offer) };
}

export function nextSitting(sitting: Sitting, event: SittingEvent): Sitting {
  switch (event.type) {
    case 'moved':
      return move(sitting, event.cause, event.to, event.now);
    case 'reachedEnd':
      return reachEnd(sitting, event.now);
    case 'attended':
      return { ...sitting, tally: setAway(sitting.tally, !event.attended, event.now) };
    case 'synced':
      return hearOf(sitting, event.positions);
    case 'offerAnswered':
      return answerOffer(sitting);
  }
}
