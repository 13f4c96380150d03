import type { Unit } from './frame';
import { elementNamed } from './locators';
import { kindOf, LINK, parseBody } from './markup';
import type { Publication } from './publication';
import { force, HEADINGS } from './style/reader-css';

const NOTE_MARK = /^[[({]?(\d{1,4}|[a-z]|[*†‡§]+)[\])}]?$/i;
const OPENS_WITH_MARK = /^\s*([[({]\w{1,4}[\])}]|\d{1,4}[.)]?\s|[*†‡§])/;
const NOTE_BOX = 'aside, li, dd, div.footnote, [role~="doc-footnote"], [role~="doc-endnote"]';
/** A note without a box of its own is no longer than this. More is a chapter. */
const MAX_NOTE_CHARS = 6000;
const MAX_NOTE_BLOCKS = 12;

/** Whether a link says that it leads to a note, or looks like a note's mark within the text. */
export function leadsToNote(link: Element): boolean {
  const kind = kindOf(link);
  if (kind.includes('noteref')) return true;
  const mark = link.textContent.trim();
  const opensBlock = link.closest('p, li, div, td')?.textContent.trim().startsWith(mark);
  const raised = link.closest('sup') ?? link.querySelector('sup') ?? /^\W/.test(mark);
  return NOTE_MARK.test(mark) && Boolean(raised) && !opensBlock && !kind.includes('backlink');
}

/** Whether a block is a heading, a rule or the start of another note. */
function endsNote(block: Element, first: Element): boolean {
  const isTarget = block.matches('[id], a[name]') || block.querySelector('a[id], a[name]') !== null;
  return (
    block.matches(`${HEADINGS}, hr, section, ${first.localName === 'dt' ? 'dt' : NOTE_BOX}`) ||
    (isTarget &&
      (block.className === first.className ||
        !block.textContent.trim() ||
        OPENS_WITH_MARK.test(block.textContent)))
  );
}

/** The blocks of the note that a link leads to. None where it leads to no note. */
function blocksOfNote(body: Element, fragment: string): Element[] {
  const target = elementNamed(body, fragment);
  const box =
    target && /(foot|end|rear)note\b/.test(kindOf(target)) && !target.matches('a, span')
      ? target
      : target?.closest(NOTE_BOX);
  const named = box === target || (box?.querySelectorAll('p[id], p > a[id]:first-child').length ?? 0) <= 1;
  if (box && named) return [box];
  const paragraph = target?.closest('p, dt, tr');
  const standsAlone = target?.matches('a, span') && !target.textContent.trim();
  const first = paragraph ?? (standsAlone ? target?.nextElementSibling : target?.closest('div, section'));
  if (!first || first.matches(HEADINGS) || first.textContent.length > MAX_NOTE_CHARS) return [];

  const blocks = [first];
  for (let next = first.nextElementSibling; next && !endsNote(next, first); next = next.nextElementSibling) {
    // A note between the paragraphs of the text goes on only in paragraphs that are styled as notes.
    if (/footnote/i.test(first.className) && !/note/i.test(next.className)) break;
    if (blocks.push(next) > MAX_NOTE_BLOCKS) return [first];
  }
  return blocks;
}

/** Cuts a body down to these blocks, which follow each other, and shows them whatever the book says. */
export function excerptOf(body: Element, blocks: Element[]): Element {
  for (let element: Element | null | undefined = blocks[0]; element; element = element.parentElement) {
    element.removeAttribute('hidden');
    if (element !== body && !element.matches('table, tbody, tr, td'))
      force(element, {
        display: 'block',
        visibility: 'visible',
        position: 'static',
        transform: 'none',
        float: 'none',
      });
    if (element !== body)
      force(element, { margin: 0, padding: 0, border: 0, 'text-indent': 0, 'inline-size': 'auto' });
  }
  for (
    let [first, last] = [blocks[0], blocks.at(-1)];
    first?.parentElement && last;
    first = last = first.parentElement
  ) {
    while (first.previousSibling) first.previousSibling.remove();
    while (last.nextSibling) last.nextSibling.remove();
  }
  for (const link of body.querySelectorAll(`[${LINK}]`)) if (/^\s*↩/.test(link.textContent)) link.remove();
  return body;
}

export interface Note {
  unit: Unit;
  /** Where it begins in its section’s text. Null if it is hidden there. */
  offset: number | null;
  excerpt(body: Element): Element;
}

export async function findNote(book: Publication, section: number, fragment: string): Promise<Note | null> {
  const { anchors, parts } = await book.section(section);
  const anchor = anchors.get(fragment);
  // What lies inside a hidden element has no anchor.
  for (const part of anchor ? [anchor.part] : parts.keys()) {
    const blocks = blocksOfNote(parseBody(await book.markup(section, part)), fragment);
    if (blocks.some((block) => block.textContent.trim() || block.querySelector('img, svg')))
      return {
        unit: { section, part },
        offset: anchor && !blocks[0]?.closest('[hidden]') ? anchor.offset : null,
        excerpt: (body) => excerptOf(body, blocksOfNote(body, fragment)),
      };
  }
  return null;
}
