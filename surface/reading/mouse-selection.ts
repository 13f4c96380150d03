import type { Turner } from './turner';

/** The very edge belongs to the column beyond it too. */
const within = (value: number, extent: number): number => Math.min(extent - 1, Math.max(1, value));

/** Selects by mouse in a book's frame. Left to the browser, a drag that leaves the frame takes in pages out of view. */
export function selectInView(owner: Document, turner: Turner): void {
  const root = owner.documentElement;
  let dragging = false;

  function drawTo({ clientX, clientY }: MouseEvent): void {
    const point = [within(clientX, root.clientWidth), within(clientY, root.clientHeight)] as const;
    const caret = owner.elementFromPoint(...point) === root ? null : owner.caretRangeFromPoint(...point);
    const selection = owner.getSelection();
    if (caret)
      selection?.[selection.rangeCount > 0 ? 'extend' : 'collapse'](caret.startContainer, caret.startOffset);
  }

  owner.addEventListener('mousedown', (event) => {
    const plain = event.button === 0 && event.detail === 1 && !event.shiftKey && !event.ctrlKey;
    dragging = plain && !turner.open?.view.pans && !(event.target as Element).closest('audio, video');
    if (!dragging) return;
    event.preventDefault();
    owner.defaultView?.focus();
    owner.getSelection()?.removeAllRanges();
    drawTo(event);
  });
  owner.addEventListener('mousemove', (event) => dragging && event.buttons === 1 && drawTo(event));
  owner.addEventListener('mouseup', () => (dragging = false));
}
