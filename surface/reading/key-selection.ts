/** Selects by keyboard: `s` picks the screen's first word, the arrows move it, and with Shift they extend it. */
import type { PageAction } from '@/domain/reading-keys';
import type { BookView } from './book-view';
import { snapToWords } from './whole-words';

type Move = { extend: boolean; way: 'forward' | 'backward'; by: 'word' | 'line' };

const MOVES: Partial<Record<PageAction, Move>> = {
  left: { extend: false, way: 'backward', by: 'word' },
  right: { extend: false, way: 'forward', by: 'word' },
  up: { extend: false, way: 'backward', by: 'line' },
  down: { extend: false, way: 'forward', by: 'line' },
  selectLeft: { extend: true, way: 'backward', by: 'word' },
  selectRight: { extend: true, way: 'forward', by: 'word' },
  selectUp: { extend: true, way: 'backward', by: 'line' },
  selectDown: { extend: true, way: 'forward', by: 'line' },
};
/** How many spaces and signs in a row a step passes over on its way to a word. */
const MAX_SKIPPED = 8;

/** The document whose selection began with `s`. After any other selection the plain arrows still turn the page. */
let picking: Document | null = null;

export function endPicking(): void {
  picking = null;
}

const hasWord = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);

/** Moves the selection's free end until it has passed over a word. */
function extendByWord(selection: Selection, way: Move['way']): void {
  const words = () => selection.toString().replace(/[^\p{L}\p{N}]/gu, '');
  const before = words();
  for (let tries = 0; tries < MAX_SKIPPED && words() === before; tries++)
    selection.modify('extend', way, 'word');
}

/** Selects the next word in one direction, without the spaces and signs before it. */
function pickWord(selection: Selection, way: Move['way']): void {
  if (way === 'forward') selection.collapseToEnd();
  else selection.collapseToStart();
  extendByWord(selection, way);
  if (way === 'forward') {
    selection.collapseToEnd();
    selection.modify('move', 'backward', 'word');
  } else selection.collapseToStart();
  selection.modify('extend', 'forward', 'word');
}

function isOnScreen(selection: Selection, owner: Document): boolean {
  const { left, right, top, bottom } = selection.getRangeAt(0).getBoundingClientRect();
  const { innerWidth: width, innerHeight: height } = owner.defaultView ?? window;
  return right > 0 && left < width && bottom > 0 && top < height;
}

function move(owner: Document, { extend, way, by }: Move, view: BookView): void {
  const selection = owner.getSelection() as Selection;
  const before = selection.getRangeAt(0).cloneRange();
  const rightToLeft = view.direction === 'rtl' && by === 'word';
  const onward = (way === 'forward') !== rightToLeft ? 'forward' : 'backward';
  if (by === 'word') (extend ? extendByWord : pickWord)(selection, onward);
  else if (extend) selection.modify('extend', way, 'line');
  else {
    selection.collapseToStart();
    selection.modify('move', way, 'line');
    pickWord(selection, 'forward');
  }
  if (by === 'line' && extend) snapToWords(selection);
  if (hasWord(selection.toString()) && isOnScreen(selection, owner)) return;
  selection.removeAllRanges();
  selection.addRange(before);
}

function begin(view: BookView): void {
  const first = view.firstCharacter();
  picking = first?.startContainer.ownerDocument ?? null;
  const selection = picking?.getSelection();
  if (!first || !selection) return;
  picking?.defaultView?.focus();
  selection.collapse(first.startContainer, first.startOffset);
  pickWord(selection, 'forward');
}

/** The document that has the keyboard: a book's frame, or the surface's own. */
const focusedDocument = (): Document =>
  (document.activeElement instanceof HTMLIFrameElement && document.activeElement.contentDocument) || document;

/** False when the key has nothing to do with selecting. */
export function selectByKey(view: BookView, action: PageAction): boolean {
  const wanted = MOVES[action];
  if (picking?.getSelection()?.type !== 'Range') endPicking();
  if (action !== 'select' && !wanted?.extend && !(wanted && picking)) return false;
  const owner = picking ?? focusedDocument();
  if (wanted && owner.getSelection()?.type === 'Range') move(owner, wanted, view);
  else begin(view);
  return true;
}
