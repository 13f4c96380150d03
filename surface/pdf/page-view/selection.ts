import { wordsOf } from '../analysis/flow';
import { BLOCK_BREAK } from '../../reading/text-map';
import { partsOf } from '../book';
import { caretNear, type PageSpan } from '../geometry';
import type { Layout } from './layout';
import type { Page } from './page';

export const pageNear = (pages: Page[], x: number, y: number): Page | undefined => {
  const distance = ({ element }: Page) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    return Math.hypot(Math.max(left - x, x - right, 0), Math.max(top - y, y - bottom, 0));
  };
  return [...pages].sort((a, b) => distance(a) - distance(b))[0];
};

/** What is selected, page by page. A selection that runs on to the next page passes over the footnotes. */
export function selectedSpans(pages: Page[]): PageSpan[] {
  const selection = getSelection();
  if (selection?.type !== 'Range') return [];
  const spans = pages
    .flatMap(({ text, map }) => (text ? { page: text, ...map.spanOf(selection.getRangeAt(0)) } : []))
    .filter(({ start, end }) => start < end);
  return spans.map((span, index) =>
    index < spans.length - 1 && span.start < span.page.mainEnd ? { ...span, end: span.page.mainEnd } : span,
  );
}

/**
 * Selects by mouse from and to the nearest text, which a browser finds only when the pointer is over some, and makes a
 * copy hold the page's text and not its lines.
 */
export function listenToSelecting(layout: () => Layout, signal: AbortSignal): void {
  let dragging = false;

  function drawTo({ clientX: x, clientY: y }: MouseEvent): void {
    const page = pageNear(layout().shown(), x, y);
    const caret = page?.text && caretNear(page.text, page.fromSurface({ x, y }));
    const range = caret && page.map.range({ start: caret.offset, end: caret.offset });
    const selection = getSelection();
    if (range)
      selection?.[selection.rangeCount > 0 ? 'extend' : 'collapse'](range.startContainer, range.startOffset);
  }

  const on = <Name extends keyof DocumentEventMap>(
    name: Name,
    act: (event: DocumentEventMap[Name]) => unknown,
  ) => document.addEventListener(name, act, { signal });

  on('mousedown', (event) => {
    const { window, screen } = layout().pane();
    const onScrollbar =
      event.target === window &&
      (event.offsetX >= window.clientWidth || event.offsetY >= window.clientHeight);
    dragging =
      event.button === 0 &&
      event.detail === 1 &&
      !event.ctrlKey &&
      !onScrollbar &&
      screen.contains(event.target as Node);
    if (!dragging) return;
    event.preventDefault();
    window.focus({ preventScroll: true });
    if (!event.shiftKey) getSelection()?.removeAllRanges();
    drawTo(event);
  });
  on('mousemove', (event) => dragging && event.buttons === 1 && drawTo(event));
  on('mouseup', () => (dragging = false));
  on('copy', (event) => {
    const words = wordsOf(partsOf(selectedSpans(layout().loaded())));
    if (!words) return;
    event.clipboardData?.setData('text/plain', words.replaceAll(BLOCK_BREAK, '\n'));
    event.preventDefault();
  });
}
