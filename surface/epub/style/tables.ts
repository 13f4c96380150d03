/** A table that is wider than the line is set smaller, with its words whole. One that ends up small can be enlarged. */
import { force } from './reader-css';

const COMPACT = 'data-reader-compact';
/** Set on a table that a tap enlarges. It holds the words that say so. */
export const ENLARGES = 'data-reader-enlarges';

/** Below this share of the reader's text size a table offers to be enlarged. */
const MIN_COMFORTABLE_SHARE = 0.75;
const MIN_FONT_PIXELS = 4;
const MAX_TRIES = 5;

export const TABLE_CSS = `
  [${COMPACT}] { margin-inline: 0 !important; inline-size: auto !important; table-layout: auto !important; border-spacing: 0.1em !important; float: none !important; }
  [${COMPACT}] :is(table, col, colgroup, thead, tbody, tr, td, th, p, div, span) { font-size: inherit !important; inline-size: auto !important; margin-inline: 0 !important; text-indent: 0 !important; white-space: normal !important; }
  [${COMPACT}] :is(td, th) { padding: 0.15em 0.3em !important; }
  [${ENLARGES}] { cursor: zoom-in; }
  [${ENLARGES}]::before { content: attr(${ENLARGES}); display: table-caption; padding-block: 0.4em; font-size: 13px; font-weight: normal; text-align: end; color: var(--reader-link); break-after: avoid; }`;

interface Fit {
  /** How far an element's content reaches along the line. */
  lengthOf(element: Element): number;
  /** How long a line is inside an element. */
  roomIn(element: Element): number;
  textSize: number;
  label: string;
}

export function fitTables(body: HTMLElement, { lengthOf, roomIn, textSize, label }: Fit): void {
  const view = body.ownerDocument.defaultView as Window;
  const overflow = (table: Element) => lengthOf(table) / (roomIn(table.parentElement ?? body) + 1);
  let wide = [...body.querySelectorAll<HTMLElement>('table:not(table table)')].filter(
    (table) => overflow(table) > 1,
  );
  for (const table of wide) table.setAttribute(COMPACT, '');

  for (let tries = 0; wide.length > 0; tries++) {
    const measured = wide
      .map((table) => ({
        table,
        excess: overflow(table),
        size: parseFloat(view.getComputedStyle(table).fontSize),
      }))
      .filter(({ excess }) => excess > 1);
    wide = [];
    for (const { table, excess, size } of measured) {
      const smaller = Math.max(MIN_FONT_PIXELS, (0.98 * size) / excess);
      if (tries === MAX_TRIES) force(table, { 'overflow-wrap': 'anywhere' });
      else wide.push(table);
      force(table, { 'font-size': smaller });
      if (smaller >= MIN_COMFORTABLE_SHARE * textSize) continue;
      table.setAttribute(ENLARGES, label);
      table.tabIndex = 0;
    }
  }
}
