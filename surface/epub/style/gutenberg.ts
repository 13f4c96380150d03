/** Project Gutenberg's books were styled for a wide browser window. This sets them as a printed book is set. */
import { isVerse, type TextBlock } from './blocks';
import { force, HEADINGS } from './reader-css';

/** In ems. A gap this large above a paragraph marks a new scene. */
const SCENE_GAP = 1.9;
const INDENT = '1.3em';

export const gutenbergCss = (ownTypeface: boolean): string => `
  ${ownTypeface ? 'body :not(svg *, math, math *, code) { font-family: inherit !important; }' : ''}
  :is(${HEADINGS}) { text-indent: 0 !important; margin-inline: 0 !important; padding-block: 0 !important; word-spacing: normal !important; }
  h1 { font-size: 1.7rem !important; letter-spacing: 0.02em !important; margin-block: 1.5em 0.8em !important; }
  h2 { font-size: 1.35rem !important; margin-block: 1.5em 1em !important; }
  h3 { font-size: 1.15rem !important; margin-block: 1.4em 0.8em !important; }
  h4, h5, h6 { font-size: 1rem !important; margin-block: 1.3em 0.7em !important; }
  h1, h2, h3 { text-align: center !important; }
  :is(${HEADINGS}) + :is(${HEADINGS}) { break-before: auto !important; margin-top: 0.6em !important; }
  .x-ebookmaker-cover { background: none !important; }
  div.chapter { margin-top: 0 !important; }
  #pg-header, #pg-footer { font-size: 0.85rem; }
  :is(#pg-header, #pg-footer) :is(div, p) { margin-inline: 0 !important; text-indent: 0 !important; font-size: inherit !important; }
  :is(#pg-header, #pg-footer) h2 { font-size: 1.1rem !important; }`;

const startsAtEdge = ({ style }: TextBlock): boolean =>
  ['start', 'left', 'justify'].includes(style.textAlign) && parseFloat(style.textIndent) >= 0;

function isProse(block: TextBlock): boolean {
  const { element, style } = block;
  return (
    startsAtEdge(block) &&
    !isVerse(block) &&
    parseFloat(style.marginLeft) === 0 &&
    !/drama|poem|verse|stanza|line|toc|note/i.test(
      `${element.className} ${element.parentElement?.className}`,
    ) &&
    !element.closest('#pg-header, #pg-footer, td, li')
  );
}

/** Page marks and other empty elements don't part two paragraphs. */
function shownBefore(element: Element): Element | null {
  const before = element.previousElementSibling;
  const empty = before?.matches('a, span') && !before.textContent.trim() && !before.querySelector('img');
  return before && empty ? shownBefore(before) : before;
}

/** Prose gets indents and no gaps, and whatever keeps its gaps loses its indent. */
export function setParagraphs(blocks: TextBlock[]): void {
  const paragraphs = blocks
    .filter(({ element }) => element.localName === 'p')
    .map((block) => ({
      element: block.element,
      prose: isProse(block),
      verse: startsAtEdge(block) && isVerse(block) && !block.element.querySelector('div'),
      indented: parseFloat(block.style.textIndent) > 0,
      opensScene: parseFloat(block.style.marginTop) >= SCENE_GAP * parseFloat(block.style.fontSize),
    }));
  const prose = new Set<Element | null>(paragraphs.flatMap((each) => (each.prose ? each.element : [])));
  for (const { element, indented, verse, opensScene } of paragraphs) {
    const before = shownBefore(element);
    if (!prose.has(element)) {
      if (indented) force(element, { 'text-indent': 0 });
      // Where the browser can, the rest of a line that is too long stands indented.
      if (verse) force(element, { 'text-indent': `${INDENT} hanging each-line` });
    } else if (!prose.has(before) || opensScene) {
      const gap = before && !before.matches(HEADINGS) ? '1em' : 0;
      force(element, { 'text-indent': 0, 'margin-block-start': gap, 'margin-block-end': 0 });
    } else force(element, { 'text-indent': INDENT, 'margin-block': 0 });
  }
}
