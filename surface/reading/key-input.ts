import type { Emit, Step } from '@protocol';
import { commandOf, keyPressOf, pageActionOf, type KeyPress } from '@/domain/reading-keys';
import type { BookView, Point } from './book-view';
import { selectByKey } from './key-selection';
import { stepTowards } from './pointer-input';
import type { Turner } from './turner';

const ZOOM_STEP = 1.25;
/** A held key's event that waited longer than this may have been released since. */
const MAX_REPEAT_AGE_MS = 150;
/** A wheel or a trackpad keeps sending events. Only one that follows a pause turns the page. */
const WHEEL_PAUSE_MS = 160;
const MIN_WHEEL_DELTA = 2;
const WHEEL_ZOOM_RATE = 0.008;

/** While a picture or a note lies over the page, keys and the wheel are its own. */
const activeView = (turner: Turner): BookView | undefined =>
  document.querySelector('dialog') ? undefined : turner.open?.view;

export function zoomOneStep(view: BookView, way: 'in' | 'out'): void {
  view.zoom?.by(way === 'in' ? ZOOM_STEP : 1 / ZOOM_STEP, { x: innerWidth / 2, y: innerHeight / 2 });
}

/** Does to the page what a key asks for. False when the key is left to the browser, to scroll with. */
export function pressKey(turner: Turner, press: KeyPress): boolean {
  const view = activeView(turner);
  const action = pageActionOf(press);
  if (!view || !action) return false;
  const turn = (step: Step) => (press.repeat ? turner.turnAgain(step) : void turner.turn(step));

  if (selectByKey(view, action)) return true;
  if (action === 'zoomIn' || action === 'zoomOut') zoomOneStep(view, action === 'zoomIn' ? 'in' : 'out');
  else if (action === 'forward' || action === 'backward') turn(action);
  else if (action === 'left' || action === 'right') turn(stepTowards(action === 'right' ? 1 : -1, view));
  else if (action === 'up' || action === 'down') {
    const step = action === 'down' ? 'forward' : 'backward';
    if (view.pans && !view.atLimit(step)) return false;
    turn(step);
  }
  return true;
}

export function listenToKeys(target: Document, turner: Turner, emit: Emit): void {
  target.addEventListener('keydown', (event) => {
    const press = keyPressOf(event);
    if (!press || !activeView(turner)) return;
    const age = (target.defaultView ?? window).performance.now() - event.timeStamp;
    if ((press.repeat && age > MAX_REPEAT_AGE_MS) || pressKey(turner, press)) return event.preventDefault();
    const command = commandOf(press);
    if (!command || (command === 'selectionMenu' && !turner.open?.view.selection())) return;
    // The browser's own search would look only at the pages that happen to be laid out.
    if (press.command) event.preventDefault();
    emit('keyPressed', press);
  });
}

export function listenToWheel(
  target: Document,
  toSurface: (x: number, y: number) => Point,
  turner: Turner,
): void {
  let lastWheel = -Infinity;
  target.addEventListener(
    'wheel',
    (event) => {
      const view = activeView(turner);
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
