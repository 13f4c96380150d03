import { painted } from '../../load';
import type { TextBlock } from './blocks';
import { hyphenate } from './hyphenation';
import { WAITING } from './reader-css';

/** A slow phone lays this much out within a frame or two. */
const SLICE_CHARS = 3000;

/**
 * Hyphenates and lays out a part a few paragraphs a frame, while there is time. Outside columns and tables a browser keeps what it has
 * laid out, so the work is no more than doing it at once.
 */
export async function layOutInSlices(
  blocks: TextBlock[],
  prose: Text[],
  hasTime: () => boolean,
): Promise<void> {
  const unhyphenated = new Set(prose);
  const waiting = blocks.filter(({ element }) => !element.closest('table') && element.localName !== 'body');
  for (const { element } of waiting) element.setAttribute(WAITING, '');
  let chars = Infinity;
  for (const { element, nodes } of waiting) {
    if (chars > SLICE_CHARS && hasTime()) {
      element.getBoundingClientRect();
      await painted();
      chars = 0;
    }
    await hyphenate(nodes.filter((node) => unhyphenated.delete(node)));
    element.removeAttribute(WAITING);
    chars += nodes.reduce((sum, node) => sum + node.length, 0);
  }
  await hyphenate([...unhyphenated]);
}
