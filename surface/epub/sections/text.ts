/** A section's text, and the one count of its length and pages. */
import { PAGE_CHARS } from '@/domain/pages';
import { BLOCK_BREAK, type Span } from '../../reading/text-map';
import { walkText } from '../visible-text';
import type { Tag, Words } from './tag';

const BLOCK_BREAK_CODE = BLOCK_BREAK.charCodeAt(0);

/** An element, from its first text to the first text behind it. */
export interface Placed extends Span {
  element: Tag;
}

export interface SectionText {
  text: string;
  /** The elements that lie in no hidden one, in the order of the document. */
  elements: Placed[];
  /** Its visible characters: a run of white space, or the gap between two blocks, is one. */
  characters: number;
  pageStarts: number[];
}

function countPages(text: string): Pick<SectionText, 'characters' | 'pageStarts'> {
  const pageStarts = [0];
  let characters = 0;
  let gap = false;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code <= 32 || code === BLOCK_BREAK_CODE) gap = true;
    else {
      characters += gap && characters > 0 ? 2 : 1;
      gap = false;
      if (characters > pageStarts.length * PAGE_CHARS) pageStarts.push(index);
    }
  }
  return { characters, pageStarts };
}

export function readText(body: Tag): SectionText {
  let text = '';
  const starts: number[] = [];
  // Until all the text is known, these spans count text nodes.
  const elements: Placed[] = [];
  const open: Placed[] = [];
  walkText<Tag, Words>(body, {
    text({ data }, startsBlock) {
      if (startsBlock && starts.length > 0) text += BLOCK_BREAK;
      starts.push(text.length);
      text += data;
    },
    enter(element) {
      const placed = { element, start: starts.length, end: 0 };
      elements.push(placed);
      open.push(placed);
    },
    leave: () => void ((open.pop() as Placed).end = starts.length),
  });
  for (const placed of elements) {
    placed.start = starts[placed.start] ?? text.length;
    placed.end = starts[placed.end] ?? text.length;
  }
  return { text, elements, ...countPages(text) };
}
