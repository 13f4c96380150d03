import type { Span } from './text-map';

/** No word is longer, so no more than this is looked at on either side. */
const REACH_CHARS = 80;

/** The word that an offset cuts in two. Null at a word's edge and between words. */
function wordCutAt(text: string, offset: number): Span | null {
  const from = Math.max(0, offset - REACH_CHARS);
  const word = new Intl.Segmenter(undefined, { granularity: 'word' })
    .segment(text.slice(from, offset + REACH_CHARS))
    .containing(offset - from);
  if (!word?.isWordLike || from + word.index === offset) return null;
  return { start: from + word.index, end: from + word.index + word.segment.length };
}

/** Widens a span to the edges of its first and last words. */
export const wholeWords = (text: string, { start, end }: Span): Span => ({
  start: wordCutAt(text, start)?.start ?? start,
  end: wordCutAt(text, end)?.end ?? end,
});

/** Widens what is drawn as selected in the same way, keeping the end from which it began. */
export function snapToWords(selection: Selection | null): void {
  if (selection?.type !== 'Range') return;
  const { startContainer, startOffset, endContainer, endOffset } = selection.getRangeAt(0);
  const cut = (node: Node, offset: number) =>
    node.nodeType === Node.TEXT_NODE ? wordCutAt((node as Text).data, offset) : null;
  const start = [startContainer, cut(startContainer, startOffset)?.start ?? startOffset] as const;
  const end = [endContainer, cut(endContainer, endOffset)?.end ?? endOffset] as const;
  if (start[1] === startOffset && end[1] === endOffset) return;
  const backward = selection.anchorNode === endContainer && selection.anchorOffset === endOffset;
  if (backward) selection.setBaseAndExtent(...end, ...start);
  else selection.setBaseAndExtent(...start, ...end);
}
