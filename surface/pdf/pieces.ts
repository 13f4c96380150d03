/**
 * A book is searched page by page. So that words are found across a page's end, the sentence that it cuts belongs
 * wholly to the piece of the page on which it begins.
 */
import { BLOCK_BREAK, type Span } from '../reading/text-map';
import { floats } from './analysis/blocks';
import { blocksOf, seamOf, type Part } from './analysis/flow';
import type { PageText } from './analysis/types';
import type { PageSpan } from './geometry';

/** To the first sentence's end, or if that is far off, to the first word's. */
const REST_OF_SENTENCE = /^.{0,500}?([.!?][\p{Pe}\p{Pf}"']*(?= |$)|[。！？]|$)|^\S{0,40}/u;

/** What a page has of a sentence that began on the page before it. */
function carried(
  before: PageText | null,
  page: PageText | null,
  which: 'main' | 'notes',
): (Part & { cut: boolean }) | null {
  const seam = before && page && seamOf(before, page, which);
  const block = page && blocksOf(page, which).find((each) => !floats(each));
  if (!seam || !block || block.kind === 'code') return null;
  const length = REST_OF_SENTENCE.exec(page.text.slice(block.start, block.end))?.[0].length ?? 0;
  return { ...seam, page, start: block.start, end: block.start + length };
}

export function pieceOf(before: PageText | null, page: PageText, after: PageText | null): Part[] {
  return (['main', 'notes'] as const).flatMap((which) => {
    const [given, taken] = [carried(before, page, which), carried(page, after, which)];
    const blocks = blocksOf(page, which);
    const last = blocks.findLast((block) => !floats(block));
    return blocks.flatMap((block): Part[] => {
      const part = {
        page,
        start: given?.start === block.start ? given.end : block.start,
        end: block.end,
        glue: BLOCK_BREAK,
      };
      return block === last && taken
        ? [{ ...part, end: Math.max(part.start, part.end - Number(taken.cut)) }, taken]
        : [part];
    });
  });
}

/** From a span of a piece's text to the pages' text. */
export function spansOfPiece(parts: Part[], { start, end }: Span): PageSpan[] {
  const spans: PageSpan[] = [];
  let at = 0;
  for (const part of parts) {
    at += part.glue.length;
    const [from, to] = [Math.max(0, start - at), Math.min(part.end - part.start, end - at)];
    const last = spans.at(-1);
    if (from < to && last?.page === part.page) last.end = part.start + to;
    else if (from < to) spans.push({ page: part.page, start: part.start + from, end: part.start + to });
    at += part.end - part.start;
  }
  return spans;
}
