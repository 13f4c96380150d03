import type { Emit } from '@protocol';
import { endPicking } from './key-selection';
import type { Turner } from './turner';
import { snapToWords } from './whole-words';

const SETTLE_MS = 120;
/** A selection that is drawn out to the last word and held there this long goes on to the next page. */
const CARRY_MS = 700;

/** Tells the app of a selection once it has come to rest, and carries one across a page break. */
export function listenToSelection(target: Document, turner: Turner, emit: Emit): void {
  let mouseDown = false;
  let changes = 0;
  let settling = 0;
  let carrying = 0;
  let reported = false;

  function report(): void {
    const selected = mouseDown ? null : (turner.open?.view.selection() ?? null);
    if (selected || reported)
      emit('selected', selected && { passage: selected.passage, rect: selected.rect });
    reported = selected !== null;
  }

  function carry(): void {
    const view = turner.open?.view;
    if (view?.selection()?.reachesEnd && view.carriesSelection())
      void turner.turn('forward', { keepSelection: true }).then(report);
  }

  target.addEventListener('selectionchange', () => {
    changes = target.getSelection()?.isCollapsed ? 0 : changes + 1;
    clearTimeout(settling);
    clearTimeout(carrying);
    settling = window.setTimeout(report, changes > 0 ? SETTLE_MS : 0);
    // The first change is a word picked by a long press, which is not yet a wish to go on.
    if (changes > 1) carrying = window.setTimeout(carry, CARRY_MS);
  });
  target.addEventListener('pointerdown', (event) => {
    mouseDown = event.pointerType === 'mouse';
    endPicking();
  });
  target.addEventListener('pointerup', () => {
    if (!mouseDown) return;
    mouseDown = false;
    snapToWords(target.getSelection());
    changes = 0;
    clearTimeout(carrying);
    report();
  });
}
