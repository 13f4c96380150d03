import type { Emit, Step } from '@protocol';
import type { BookView, Point } from './book-view';
import type { HeldTurn, Turner } from './turner';

const TAP_SLOP = 10;
const MAX_TAP_MS = 450;
const SWIPE_DISTANCE = 40;
const OVERSCROLL_DISTANCE = 70;
/** The share of the width at either side in which a tap turns, and the most that it gets for a mouse. */
const EDGE_SHARE = 0.27;
const MAX_MOUSE_EDGE = 150;
/** On a page that zooms, a tap waits this long for a second one, except in this share of the width at either side. */
const DOUBLE_TAP_MS = 250;
const DOUBLE_TAP_SLOP = 40;
const OUTER_SHARE = 0.12;

interface Press extends Point {
  time: number;
  hadSelection: boolean;
  /** Where a scrolling view could go no further when the finger came down. */
  limits: Step[];
  /** The sides towards which a zoomed page could still be moved then. */
  room: number[];
  held?: { turn: HeldTurn; way: number; furthest: number };
}

/** The step towards the right (1) or the left (-1) of the screen. */
export const stepTowards = (side: number, view: BookView): Step =>
  side > 0 === (view.direction === 'ltr') ? 'forward' : 'backward';

function edgeAt(x: number, mouse: boolean): number {
  const edge = Math.min(innerWidth * EDGE_SHARE, mouse ? MAX_MOUSE_EDGE : Infinity);
  return x < edge ? -1 : Number(x > innerWidth - edge);
}

/** The middle of a column lies where a tap turns the page, so there too a finger may mean to zoom. */
function mayBeDoubled(view: BookView, { x }: Point, side: number, mouse: boolean): boolean {
  if (!view.zoom || !view.zoomAt) return false;
  const outermost = Math.min(x, innerWidth - x) < innerWidth * OUTER_SHARE;
  return side === 0 || !(mouse || outermost || view.zoom.level > 1);
}

/** Taps, swipes and pinches. `toSurface` turns the target's coordinates into the surface's. */
export function listenToPointer(
  target: HTMLElement | Document,
  toSurface: (x: number, y: number) => Point,
  turner: Turner,
  emit: Emit,
): void {
  const on = <Name extends keyof HTMLElementEventMap>(
    name: Name,
    act: (event: HTMLElementEventMap[Name], view: BookView) => void,
  ) =>
    target.addEventListener(
      name,
      (event) => turner.open && act(event as HTMLElementEventMap[Name], turner.open.view),
      { passive: false },
    );
  let press: Press | null = null;
  let pinch = 0;

  /** A tap that waits to see whether it is the first of two. */
  let firstTap: { point: Point; timer: number; act(): void } | null = null;

  function dropFirstTap(): void {
    clearTimeout(firstTap?.timer);
    firstTap = null;
  }

  function tap(view: BookView, element: EventTarget | null, point: Point, side: number, waits = false): void {
    const earlier = firstTap;
    dropFirstTap();
    if (earlier && Math.hypot(point.x - earlier.point.x, point.y - earlier.point.y) < DOUBLE_TAP_SLOP)
      return view.zoomAt?.(point);
    earlier?.act();
    if (view.tap({ ...point, target: element as Element, atEdge: side !== 0 })) return;
    const act = () => {
      firstTap = null;
      if (side === 0) emit('centreTapped', null);
      else void turner.turn(stepTowards(side, view));
    };
    if (waits) firstTap = { point, act, timer: window.setTimeout(act, DOUBLE_TAP_MS) };
    else act();
  }

  function letGo(complete: boolean): void {
    press?.held?.turn.release(complete);
    press = null;
  }

  on('pointerdown', (event, view) => {
    letGo(false);
    if (!event.isPrimary || event.button !== 0) return;
    const limits = (['forward', 'backward'] as const).filter((step) => view.pans && view.atLimit(step));
    // Screen coordinates stay put while the frame moves under the finger.
    press = {
      x: event.screenX,
      y: event.screenY,
      time: event.timeStamp,
      hadSelection: view.selection() !== null,
      limits,
      room: [-1, 1].filter((side) => view.zoom?.hasRoom(side)),
    };
  });

  on('pointerup', (event, view) => {
    if (!press || press.held || Math.hypot(event.screenX - press.x, event.screenY - press.y) > TAP_SLOP)
      return;
    const mouse = event.pointerType === 'mouse';
    const { hadSelection, time } = press;
    press = null;
    if (event.shiftKey || (!mouse && event.timeStamp - time > MAX_TAP_MS)) return;
    if (hadSelection) return view.clearSelection();
    const point = toSurface(event.clientX, event.clientY);
    const side = edgeAt(point.x, mouse);
    // The second click of a double click on a word selects it.
    if (view.selection()) dropFirstTap();
    else tap(view, event.target, point, side, mayBeDoubled(view, point, side, mouse));
  });

  // Quick clicks at the edge turn pages, and should not select a word as well.
  on(
    'mousedown',
    (event) =>
      event.detail > 1 &&
      edgeAt(toSurface(event.clientX, event.clientY).x, true) !== 0 &&
      event.preventDefault(),
  );

  for (const name of ['click', 'auxclick', 'dragstart'] as const) {
    on(name, (event, view) => {
      const link = (event.target as Element).closest('a');
      if (link || name === 'dragstart') event.preventDefault();
      // A click without a pointer comes from the keyboard or a screen reader.
      if (link && name === 'click' && event.detail === 0) tap(view, link, { x: 0, y: 0 }, 0);
    });
  }

  on('touchmove', (event, view) => {
    const [first, second] = event.touches;
    if (first && second && view.zoom) {
      event.preventDefault();
      const distance = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
      if (pinch)
        view.zoom.by(
          distance / pinch,
          toSurface((first.clientX + second.clientX) / 2, (first.clientY + second.clientY) / 2),
        );
      pinch = distance;
    }
    if (!first || !press || view.pans || press.hadSelection) return;
    const across = first.screenX - press.x;
    if (
      !press.held &&
      Math.abs(across) > TAP_SLOP &&
      Math.abs(across) > Math.abs(first.screenY - press.y) &&
      !view.selection()
    ) {
      const way = Math.sign(across);
      press.held = { turn: turner.hold(stepTowards(-way, view)), way, furthest: 0 };
    }
    if (!press.held) return;
    press.held.furthest = Math.max(press.held.furthest, across * press.held.way);
    press.held.turn.follow(across * press.held.way, press.y - first.screenY);
  });

  on('touchend', ({ changedTouches: [touch] }, view) => {
    pinch = 0;
    if (!press || !touch) return;
    const [across, down] = [touch.screenX - press.x, touch.screenY - press.y];
    const { held, limits, room } = press;
    const distance = across * (held?.way ?? 0);
    // A finger that came well back has changed its mind.
    letGo(distance > SWIPE_DISTANCE && distance > (held?.furthest ?? 0) - SWIPE_DISTANCE);
    const sideways = Math.abs(across) > Math.abs(down);
    if (sideways && room.includes(-Math.sign(across))) return;
    const step = sideways ? stepTowards(-across, view) : down < 0 ? 'forward' : 'backward';
    if (limits.includes(step) && Math.hypot(across, down) > OVERSCROLL_DISTANCE && !view.selection())
      void turner.turn(step);
  });

  on('touchcancel', () => letGo(false));
}
