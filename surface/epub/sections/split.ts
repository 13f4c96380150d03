/** A long section is laid out in parts, so that opening it never waits for all of it. */
import { LINE_END, XHTML } from '../markup';
import { textOf, type Tag } from './tag';
import type { Placed } from './text';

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

const WRAPPERS = new Set(
  'body div section article main header hgroup blockquote p pre span font center dl ul table tbody'.split(
    ' ',
  ),
);
const STARTERS = new Set('p div section blockquote table tr pre ul ol li dt h4 h5 h6'.split(' '));
const HEADING = /^h[123]$/;

function byParent<Item>(items: Item[], tagOf: (item: Item) => Tag): Item[][] {
  const groups = new Map<Tag | null, Item[]>();
  for (const item of items) {
    const parent = tagOf(item).parentElement;
    if (!groups.get(parent)?.push(item)) groups.set(parent, [item]);
  }
  return [...groups.values()];
}

/** An empty block ends a line as a `br` does. It takes the place of one, so CFIs count the same. */
export function partLongRunsOfLines(tags: Tag[]): void {
  const breaks = tags.filter(({ localName }) => localName === 'br');
  for (const siblings of byParent(breaks, (br) => br)) {
    let lines = 0;
    for (const br of siblings.length > 4 * LINES_A_BLOCK ? siblings : []) {
      if (++lines < LINES_A_BLOCK || br.getAttribute('id') || !textOf(br.previousSibling).trim()) continue;
      Object.assign(br, { localName: 'div', namespace: XHTML, attributes: new Map([[LINE_END, '']]) });
      lines = 0;
    }
  }
}

function standsFree({ localName, parentElement: parent }: Tag): boolean {
  return localName === 'body' || (parent !== null && WRAPPERS.has(parent.localName) && standsFree(parent));
}

/** A heading takes along the wrappers that it opens. */
function outermost(element: Tag): Tag {
  const parent = element.parentElement;
  const opens =
    parent &&
    parent.localName !== 'body' &&
    parent.children[0] === element &&
    !textOf(element.previousSibling).trim();
  return opens ? outermost(parent) : element;
}

function cutsInTables(candidates: Placed[]): Placed[] {
  const rows = candidates.filter(({ element }) => element.localName === 'tr');
  return byParent(rows, ({ element }) => element).flatMap((siblings) => {
    const cuts: Placed[] = [];
    let [last, spannedTo] = [0, 0];
    for (const [index, row] of siblings.length > 2 * TABLE_PART_ROWS ? siblings.entries() : []) {
      const fits =
        index - last >= TABLE_PART_ROWS &&
        index >= spannedTo &&
        siblings.length - index >= TABLE_PART_ROWS / 2;
      if (fits && standsFree(row.element)) {
        cuts.push(row);
        last = index;
      }
      for (const cell of row.element.children)
        spannedTo = Math.max(spannedTo, index + (Number(cell.getAttribute('rowspan')) || 1));
    }
    return cuts;
  });
}

function cutsInText(candidates: Placed[], rows: Placed[], length: number): Placed[] {
  const spaced = (from: number, to: number, gap: number, fits: (tag: Tag) => boolean) => {
    let last = from;
    return candidates.filter(({ element, start }) => {
      const chosen = start - last >= gap && to - start >= gap / 2 && fits(element) && standsFree(element);
      if (chosen) last = start;
      return chosen;
    });
  };

  const headings = spaced(0, length, MIN_PART_CHARS, ({ localName }) => HEADING.test(localName));
  const bounds = [0, ...[...headings, ...rows].map(({ start }) => start), length].sort((a, b) => a - b);
  const prose = bounds.slice(1).flatMap((to, index) => {
    const from = bounds[index] ?? 0;
    return to - from > MAX_PROSE_CHARS ? spaced(from, to, PROSE_PART_CHARS, () => true) : [];
  });
  return [...headings, ...prose];
}

/** Those of a section's elements that begin a new part, in their order. */
export function chooseCuts(elements: Placed[], length: number): Placed[] {
  const candidates = elements.filter(
    ({ element: { localName } }) => STARTERS.has(localName) || HEADING.test(localName),
  );
  const rows = cutsInTables(candidates);
  const cuts = length > LONG_CHARS ? [...rows, ...cutsInText(candidates, rows, length)] : rows;
  const chosen = new Set(cuts.map(({ element }) => outermost(element)));
  return elements.filter(({ element }) => chosen.has(element));
}
