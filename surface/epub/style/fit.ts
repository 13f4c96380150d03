/** After the first layout: brings back what reaches out of the page. Most parts need nothing, and are laid out once. */
import type { Styles, TextBlock } from './blocks';
import { fitFormulas } from './formulas';
import { hyphenate } from './hyphenation';
import { force, HEADINGS, PICTURE_LIMITS } from './reader-css';
import { fitTables } from './tables';

/** Text may hang this far into the margin, in pixels. */
const OVERHANG = 8;
const MAX_TITLE_CHARS = 300;
/** A title shrinks to no less than this share of the text's size. */
const MIN_TITLE_SHARE = 0.85;

export interface Measure {
  vertical: boolean;
  /** The length of a line. */
  line: number;
  /** From the start of one column to that of the next, margins included. */
  pitch: number;
  /** How far a page reaches across its lines. */
  depth: number;
  textSize: number;
}

const lengthOf = (element: Element, vertical: boolean): number =>
  vertical ? element.scrollHeight : element.scrollWidth;

function roomIn(element: Element, vertical: boolean): number {
  const style = styleOf(element);
  const size = vertical ? element.clientHeight : element.clientWidth;
  if (size === 0 && element.parentElement) return roomIn(element.parentElement, vertical);
  return size - parseFloat(style.paddingInlineStart) - parseFloat(style.paddingInlineEnd);
}

const isPicture = ({ localName }: Element): boolean => ['img', 'svg', 'video'].includes(localName);

/** Whether a block's box, or its first line, lies outside its column. */
function strays({ element, style }: Omit<TextBlock, 'nodes'>, { vertical, line, pitch }: Measure): boolean {
  const [box] = element.getClientRects();
  if (!box || box.width === 0) return false;
  const margin = Math.max(0, (pitch - line) / 2 - OVERHANG);
  const start = (((vertical ? box.top : box.left) % pitch) + pitch) % pitch;
  const hang = isPicture(element)
    ? 0
    : Math.min(0, parseFloat(style.textIndent) + parseFloat(style.paddingInlineStart));
  const [before, after] = style.direction === 'rtl' ? [0, hang] : [hang, 0];
  const end = start + (vertical ? element.clientHeight : element.clientWidth);
  return element.localName !== 'body' && (start + before < margin - 1 || end - after > pitch - margin + 1);
}

/** Gives a block the whole line. */
function widen(block: HTMLElement): void {
  force(block, { 'text-indent': 0 });
  for (
    let element = block;
    element.parentElement && element.localName !== 'body';
    element = element.parentElement
  ) {
    const { display, float } = styleOf(element);
    force(element, { 'margin-inline': 0, 'inline-size': 'auto', 'max-inline-size': '100%', float: 'none' });
    force(
      element,
      element.matches('ul, ol')
        ? { 'padding-inline': '3% 0', 'list-style-position': 'inside' }
        : { 'padding-inline': 0 },
    );
    if (/flex|grid/.test(display) || (float !== 'none' && display === 'block'))
      force(element, { display: 'block' });
  }
}

const styleOf = (element: Element): CSSStyleDeclaration =>
  (element.ownerDocument.defaultView as Window).getComputedStyle(element);

/** How much of a block's longest line fits its box.  A slanted letter may reach a little past it. */
function shareThatFits({ element }: TextBlock, { vertical }: Measure): number {
  const box = vertical ? element.clientHeight : element.clientWidth;
  const length = lengthOf(element, vertical);
  return length <= box + OVERHANG / 2 ? 1 : box / length;
}

/** The smaller sizes for a title, and for each thing in it. None for ordinary text. */
function shrunk(block: TextBlock, measure: Measure): [Element, number][] {
  const { element } = block;
  const sizes = [element, ...element.querySelectorAll('*')].map(
    (each) => [each, parseFloat(styleOf(each).fontSize)] as const,
  );
  const largest = sizes.reduce((most, [, size]) => Math.max(most, size), 0);
  const isTitle =
    element.closest(HEADINGS) ||
    (largest > 1.05 * measure.textSize && element.textContent.length < MAX_TITLE_CHARS);
  const share = Math.max(
    0.97 * shareThatFits(block, measure),
    (MIN_TITLE_SHARE * measure.textSize) / largest,
  );
  return isTitle && share < 1 ? sizes.map(([each, size]) => [each, size * share]) : [];
}

/** Each remedy is tried on what the milder ones have left. All is measured before anything is changed. */
async function fitBlocks(blocks: TextBlock[], measure: Measure): Promise<void> {
  const overflows = (block: TextBlock) => shareThatFits(block, measure) < 1;
  let unfit = blocks.filter((block) => overflows(block) || strays(block, measure));
  const cramped = unfit.filter(
    (block) => strays(block, measure) || roomIn(block.element, measure.vertical) < 0.9 * measure.line,
  );
  for (const { element } of cramped) widen(element);

  unfit = unfit.filter(overflows);
  for (const [element, size] of unfit.flatMap((block) => shrunk(block, measure)))
    force(element, { 'font-size': size });

  // A word that is longer than a line is hyphenated even where no other is.
  unfit = unfit.filter(overflows);
  for (const { element } of unfit) force(element, { '-webkit-hyphens': 'auto', hyphens: 'auto' });
  await hyphenate(unfit.flatMap(({ element, nodes }) => (element.closest('pre') ? [] : nodes)));

  // No-break spaces give way to others of the same width before a word is broken just anywhere.
  unfit = unfit.filter(overflows);
  for (const node of unfit.flatMap(({ nodes }) => nodes))
    node.data = node.data.replaceAll('\u00a0', '\u2005');
  for (const { element } of unfit) force(element, { 'overflow-wrap': 'anywhere' });
}

/** A picture that its margins, an indent or its wrappers push over the page's edge gets a line of its own. */
function fitPictures(body: HTMLElement, measure: Measure): void {
  const { vertical, depth } = measure;
  const unfit = [...body.querySelectorAll<HTMLElement>('img, svg:not(svg svg), video')].filter((element) => {
    const boxes = [...element.getClientRects()];
    const outOfDepth = boxes.some((box) => (vertical ? box.left < -1 : box.bottom > depth + 1));
    const inTable = element.closest('table');
    return (
      (depth < Infinity && (outOfDepth || boxes.length > 1)) ||
      (!inTable && strays({ element, style: styleOf(element) }, measure))
    );
  });
  for (const picture of unfit) {
    if (picture.parentElement && !picture.closest('table')) widen(picture.parentElement);
    force(picture, { ...PICTURE_LIMITS, display: 'block', float: 'none', margin: '0 auto', padding: 0 });
    for (let wrapper = picture.parentElement; wrapper && wrapper !== body; wrapper = wrapper.parentElement)
      force(wrapper, { 'padding-block': 0, 'break-inside': 'auto' });
  }
}

/** Text that is turned, moved or scaled takes no room where it is drawn. What is scaled to nothing is meant to be unseen. */
function undoTransforms(styles: Styles): void {
  const moved = [...styles].filter(
    ([element, { transform }]) =>
      transform !== 'none' && !transform.startsWith('matrix(0, 0,') && element.textContent.length > 3,
  );
  for (const [element] of moved) force(element, { transform: 'none' });
}

/** `label` says that a table can be enlarged. */
export async function fitToPage(
  styles: Styles,
  blocks: TextBlock[],
  measure: Measure,
  label: string,
): Promise<void> {
  const { vertical, line, textSize } = measure;
  const [body] = styles.keys();
  if (!body) return;
  undoTransforms(styles);
  if (!vertical) fitFormulas([...body.querySelectorAll('math')], line);
  fitTables(body, {
    lengthOf: (element) => lengthOf(element, vertical),
    roomIn: (element) => Math.min(line, roomIn(element, vertical)),
    textSize,
    label,
  });
  await fitBlocks(
    blocks.filter(({ element }) => !element.closest('table')),
    measure,
  );
  fitPictures(body, measure);
}
