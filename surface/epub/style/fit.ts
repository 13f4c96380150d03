/** After the first layout: brings back what reaches out of the page. Most parts need nothing, and are laid out once. */
import type { TextBlock } from './blocks';
import { fitFormulas } from './formulas';
import { force } from './reader-css';
import { fitTables } from './tables';

/** Text may hang this far into the margin, in pixels. */
const OVERHANG = 8;

export interface Measure {
  vertical: boolean;
  /** The length of a line. */
  line: number;
  /** From the start of one column to that of the next, margins included. */
  pitch: number;
  textSize: number;
}

const lengthOf = (element: Element, vertical: boolean): number =>
  vertical ? element.scrollHeight : element.scrollWidth;

function roomIn(element: Element, vertical: boolean): number {
  const style = (element.ownerDocument.defaultView as Window).getComputedStyle(element);
  const size = vertical ? element.clientHeight : element.clientWidth;
  if (size === 0 && element.parentElement) return roomIn(element.parentElement, vertical);
  return size - parseFloat(style.paddingInlineStart) - parseFloat(style.paddingInlineEnd);
}

/** Whether a block's box, or its first line, lies outside its column. */
function strays({ element, style }: TextBlock, { vertical, line, pitch }: Measure): boolean {
  const [box] = element.getClientRects();
  if (!box || box.width === 0) return false;
  const margin = Math.max(0, (pitch - line) / 2 - OVERHANG);
  const start = (((vertical ? box.top : box.left) % pitch) + pitch) % pitch;
  const hang = Math.min(0, parseFloat(style.textIndent) + parseFloat(style.paddingInlineStart));
  const [before, after] = style.direction === 'rtl' ? [0, hang] : [hang, 0];
  const end = start + (vertical ? element.clientHeight : element.clientWidth);
  return element.localName !== 'body' && (start + before < margin - 1 || end - after > pitch - margin + 1);
}

/** Gives a block the whole line. */
function widen(block: HTMLElement): void {
  const view = block.ownerDocument.defaultView as Window;
  force(block, { 'text-indent': 0 });
  for (
    let element = block;
    element.parentElement && element.localName !== 'body';
    element = element.parentElement
  ) {
    const { display } = view.getComputedStyle(element);
    force(element, { 'margin-inline': 0, 'inline-size': 'auto', 'max-inline-size': '100%', float: 'none' });
    if (!element.matches('ul, ol')) force(element, { 'padding-inline': 0 });
    if (/flex|grid/.test(display)) force(element, { display: 'block' });
  }
}

function fitBlocks(blocks: TextBlock[], measure: Measure): void {
  const { vertical, line, textSize } = measure;
  const widened = new Set<Element>();
  let unfit = blocks;
  for (let tries = 0; tries < 4 && unfit.length > 0; tries++) {
    const measured = unfit.flatMap((block) => {
      const { element, style } = block;
      const box = vertical ? element.clientHeight : element.clientWidth;
      const length = lengthOf(element, vertical);
      const outside = !widened.has(element) && strays(block, measure);
      // Hanging punctuation and ruby reach a little past the box.
      if (!outside && length <= box + (vertical ? textSize : OVERHANG / 2)) return [];
      const largest = [style, ...block.nodes.map((node) => styleAround(node))].map(({ fontSize }) =>
        parseFloat(fontSize),
      );
      return {
        block,
        outside,
        share: box / length,
        cramped: roomIn(element, vertical) < 0.9 * line,
        size: parseFloat(style.fontSize),
        largest: Math.max(...largest),
      };
    });
    for (const { block, outside, share, cramped, size, largest } of measured) {
      const { element } = block;
      const isTitle = largest > 1.05 * textSize || element.closest('h1, h2, h3, h4, h5, h6');
      if ((outside || cramped) && !widened.has(element)) {
        widened.add(element);
        widen(element);
      } else if (isTitle && tries < 3 && largest * share > 0.6 * textSize) {
        // Sizes inside it may be in rems, and would not follow.
        const inner = [...element.querySelectorAll('*')].map(
          (each) => [each, parseFloat(styleAround(each).fontSize)] as const,
        );
        for (const [each, own] of [[element, size] as const, ...inner])
          force(each, { 'font-size': own * share * 0.97 });
      } else
        force(element, {
          'overflow-wrap': 'anywhere',
          'white-space': block.style.whiteSpace === 'nowrap' ? 'normal' : block.style.whiteSpace,
        });
    }
    unfit = measured.map(({ block }) => block).filter(({ element }) => !element.style.overflowWrap);
  }
}

function styleAround(node: Node): CSSStyleDeclaration {
  const element = node.nodeType === Node.ELEMENT_NODE ? (node as Element) : node.parentElement;
  return (node.ownerDocument?.defaultView as Window).getComputedStyle(element as Element);
}

/** `label` says that a table can be enlarged. */
export function fitToPage(body: HTMLElement, blocks: TextBlock[], measure: Measure, label: string): void {
  const { vertical, line, textSize } = measure;
  if (!vertical) fitFormulas([...body.querySelectorAll('math')], line);
  fitTables(body, {
    lengthOf: (element) => lengthOf(element, vertical),
    roomIn: (element) => Math.min(line, roomIn(element, vertical)),
    textSize,
    label,
  });
  fitBlocks(
    blocks.filter(({ element }) => !element.closest('table')),
    measure,
  );
}
