/** A long section is laid out in parts, so that opening it never waits for all of it. */
import { XHTML } from './parse';

/** A section up to this long stays whole. */
const LONG_CHARS = 30_000;
/** A part holds at least this much before a heading starts the next. */
const MIN_PART_CHARS = 3000;
/** Prose without headings is split only past this, since each split shows as a short page. */
const MAX_PROSE_CHARS = 150_000;
const PROSE_PART_CHARS = 60_000;
/** A browser's work on a table in columns grows much faster than the table, so a long one is split at its rows. */
const TABLE_PART_ROWS = 120;
/** The same goes for one block of many lines, which is parted after this many without anything showing. */
const LINES_A_BLOCK = 12;
/** Set on the empty block that stands for a `br`. */
const LINE_END = 'data-book-line-end';

const WRAPPERS = new Set(
  'body div section article main header hgroup blockquote p pre span font center dl ul table tbody'.split(
    ' ',
  ),
);
const STARTERS = new Set('p div section blockquote table tr pre ul ol li dt h4 h5 h6'.split(' '));
const HEADING = /^h[123]$/;

export interface Cut {
  element: Element;
  offset: number;
}

export const mayStartPart = ({ localName }: Element): boolean =>
  STARTERS.has(localName) || HEADING.test(localName);

/** An empty block ends a line as a `br` does. It takes the place of one, so CFIs count the same. */
export function partLongRunsOfLines(body: Element): void {
  const breaks = new Map<Element | null, Element[]>();
  for (const br of body.querySelectorAll('br')) {
    const siblings = breaks.get(br.parentElement) ?? [];
    breaks.set(br.parentElement, siblings);
    siblings.push(br);
  }
  for (const siblings of breaks.values()) {
    let lines = 0;
    for (const br of siblings.length > 4 * LINES_A_BLOCK ? siblings : []) {
      if (++lines < LINES_A_BLOCK || br.id || !br.previousSibling?.textContent?.trim()) continue;
      const end = body.ownerDocument.createElementNS(XHTML, 'div');
      end.setAttribute(LINE_END, '');
      br.replaceWith(end);
      lines = 0;
    }
  }
}

export const LINE_END_CSS = `[${LINE_END}] { all: unset !important; display: block !important; }`;

function standsFree(element: Element): boolean {
  const parent = element.parentElement;
  return (
    element.localName === 'body' || (parent !== null && WRAPPERS.has(parent.localName) && standsFree(parent))
  );
}

/** A heading takes along the wrappers that it opens. */
function outermost(element: Element): Element {
  const parent = element.parentElement;
  const opens =
    parent &&
    parent.localName !== 'body' &&
    parent.firstElementChild === element &&
    !element.previousSibling?.textContent?.trim();
  return opens ? outermost(parent) : element;
}

function cutsInTables(candidates: Cut[]): Cut[] {
  const rows = new Map<Element | null, Cut[]>();
  for (const cut of candidates.filter(({ element }) => element.localName === 'tr')) {
    const siblings = rows.get(cut.element.parentElement) ?? [];
    rows.set(cut.element.parentElement, siblings);
    siblings.push(cut);
  }
  return [...rows].flatMap(([group, siblings]) => {
    const hasSpans = group?.querySelector('[rowspan]');
    const cuts: Cut[] = [];
    let [last, spannedTo] = [0, 0];
    for (const [index, cut] of siblings.length > 2 * TABLE_PART_ROWS ? siblings.entries() : []) {
      const fits =
        index - last >= TABLE_PART_ROWS &&
        index >= spannedTo &&
        siblings.length - index >= TABLE_PART_ROWS / 2;
      if (fits && standsFree(cut.element)) {
        cuts.push(cut);
        last = index;
      }
      for (const cell of hasSpans ? cut.element.querySelectorAll('[rowspan]') : [])
        spannedTo = Math.max(spannedTo, index + (Number(cell.getAttribute('rowspan')) || 1));
    }
    return cuts;
  });
}

export function chooseCuts(candidates: Cut[], length: number): Cut[] {
  const rows = cutsInTables(candidates);
  if (length <= LONG_CHARS) return rows;
  const spaced = (from: number, to: number, gap: number, fits: (cut: Cut) => boolean) => {
    let last = from;
    return candidates.filter((cut) => {
      const chosen =
        cut.offset - last >= gap && to - cut.offset >= gap / 2 && fits(cut) && standsFree(cut.element);
      if (chosen) last = cut.offset;
      return chosen;
    });
  };

  const headings = spaced(0, length, MIN_PART_CHARS, ({ element }) => HEADING.test(element.localName));
  const bounds = [0, ...[...headings, ...rows].map((cut) => cut.offset), length].sort((a, b) => a - b);
  const prose = bounds.slice(1).flatMap((to, index) => {
    const from = bounds[index] ?? 0;
    return to - from > MAX_PROSE_CHARS ? spaced(from, to, PROSE_PART_CHARS, () => true) : [];
  });
  return [...headings, ...rows, ...prose]
    .sort((a, b) => a.offset - b.offset)
    .map((cut) => ({ ...cut, element: outermost(cut.element) }));
}

/** Moves an element and all that follows it out of the body, into a copy of the body and of the wrappers between. */
export function splitOff(body: Element, from: Element): Element {
  let [moved, next]: [Node | null, Node | null] = [null, from];
  for (let wrapper = from.parentElement ?? body; ; wrapper = wrapper.parentElement ?? body) {
    const copy = wrapper.cloneNode() as Element;
    if (moved) copy.append(moved);
    for (let node = next; node; node = next) {
      next = node.nextSibling;
      copy.appendChild(node);
    }
    if (wrapper === body) return copy;
    [moved, next] = [copy, wrapper.nextSibling];
  }
}
