import type { Emit, Step } from '@protocol';
import type { BookView, Point } from './book-view';
import { stepTowards } from './pointer-input';
import type { Turner } from './turner';

const ZOOM_KEYS: Record<string, number> = { '+': 1.25, '=': 1.25, '-': 0.8 };
/** A wheel or a trackpad keeps sending events. Only one that follows a pause turns the page. */
const WHEEL_PAUSE_MS = 160;
const MIN_WHEEL_DELTA = 2;
const WHEEL_ZOOM_RATE = 0.008;

function stepOf({ key, shiftKey }: KeyboardEvent, view: BookView): Step | null {
  if (key === ' ') return shiftKey ? 'backward' : 'forward';
  // With Shift the arrows extend a selection.
  if (shiftKey) return null;
  if (key === 'ArrowLeft' || key === 'ArrowRight') return stepTowards(key === 'ArrowRight' ? 1 : -1, view);
  const step = /^(Page|Arrow)Down$/.test(key) ? 'forward' : /^(Page|Arrow)Up$/.test(key) ? 'backward' : null;
  return step && key.startsWith('Arrow') && view.pans && !view.atLimit(step) ? null : step;
}

/** Keys and the wheel. */
export function listenToKeys(
  target: Document,
  toSurface: (x: number, y: number) => Point,
  turner: Turner,
  emit: Emit,
): void {
  const activeView = () => (document.querySelector('dialog') ? undefined : turner.open?.view);

  target.addEventListener('keydown', (event) => {
    const view = activeView();
    if (!view || event.altKey) return;
    const command = event.ctrlKey || event.metaKey;
    const step = command ? null : stepOf(event, view);
    const factor = command ? undefined : ZOOM_KEYS[event.key];
    if (step || (command && event.key === 'f')) event.preventDefault();
    if (step) void turner.turn(step);
    else if (factor && view.zoom) view.zoom.by(factor, { x: innerWidth / 2, y: innerHeight / 2 });
    else if (!/^(Arrow|Page)/.test(event.key)) emit('keyPressed', { key: event.key, command });
  });

  let lastWheel = -Infinity;
  target.addEventListener(
    'wheel',
    (event) => {
      const view = activeView();
      const { deltaX, deltaY, ctrlKey, timeStamp } = event;
      if (!view || (ctrlKey && !view.zoom)) return;
      if (ctrlKey || !view.pans) event.preventDefault();
      if (ctrlKey)
        return view.zoom?.by(
          Math.exp(-Math.max(-40, Math.min(40, deltaY)) * WHEEL_ZOOM_RATE),
          toSurface(event.clientX, event.clientY),
        );
      if (Math.hypot(deltaX, deltaY) < MIN_WHEEL_DELTA) return;
      const fresh = timeStamp - lastWheel > WHEEL_PAUSE_MS;
      lastWheel = timeStamp;
      const sideways = Math.abs(deltaX) > Math.abs(deltaY);
      if (sideways && view.zoom?.hasRoom(deltaX)) return;
      const step = sideways ? stepTowards(deltaX, view) : deltaY > 0 ? 'forward' : 'backward';
      if (fresh && (!view.pans || view.atLimit(step))) void turner.turn(step);
    },
    { passive: false },
  );
}
