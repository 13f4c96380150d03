/** Mends what no stylesheet can, since it depends on what an element holds. It runs before the first layout. */
import { XHTML } from '../markup';
import { force, NEVER_HYPHENATED } from './reader-css';

/** A run up to this long, such as a number with its unit, may stay unbroken. */
const MAX_UNBROKEN_CHARS = 16;
/** An inline box, or one that is written across the page's lines, with more text than this may be longer than a page. */
const MAX_INLINE_BOX_CHARS = 120;
const MAX_UNBROKEN_ROW_CHARS = 400;
const MAX_VERSE_CHARS = 100;
const MAX_LINE_CHARS = 70;
const RIGHT_TO_LEFT_LETTERS = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const BLOCK_FORMS: Record<string, string> = {
  'inline-block': 'block',
  'inline-table': 'table',
  'inline-flex': 'flex',
  'inline-grid': 'grid',
};

/** The nearest box around some text. */
export interface TextBlock {
  element: HTMLElement;
  style: CSSStyleDeclaration;
  nodes: Text[];
}

/** The computed style of a body, and then of each HTML element in it. */
export type Styles = Map<HTMLElement, CSSStyleDeclaration>;

export function stylesOf(body: HTMLElement): Styles {
  const view = body.ownerDocument.defaultView as Window;
  const elements = [body, ...body.querySelectorAll<HTMLElement>(':not(br)')];
  return new Map(
    elements.filter((each) => each.namespaceURI === XHTML).map((each) => [each, view.getComputedStyle(each)]),
  );
}

export function textBlocksOf(nodes: Text[], styles: Styles): TextBlock[] {
  const blocks = new Map<Element | null, TextBlock | null>([[null, null]]);
  const found: TextBlock[] = [];
  function blockOf(element: HTMLElement | null): TextBlock | null {
    let block = blocks.get(element);
    if (block !== undefined || !element) return block ?? null;
    const style = styles.get(element);
    const display = style?.display ?? 'none';
    if (!style || display === 'none') block = null;
    else if (['inline', 'contents', 'ruby'].includes(display)) block = blockOf(element.parentElement);
    else found.push((block = { element, style, nodes: [] }));
    blocks.set(element, block);
    return block;
  }
  for (const node of nodes) if (/\S/.test(node.data)) blockOf(node.parentElement)?.nodes.push(node);
  return found;
}

/** Lets long text wrap and run over pages where the book had it in one piece. */
export function letTextFlow(styles: Styles, mode: string): void {
  const changes: [HTMLElement, Record<string, string>][] = [];
  for (const [element, { display, whiteSpace, writingMode, float }] of styles) {
    if (writingMode !== mode && element.textContent.length > MAX_INLINE_BOX_CHARS)
      changes.push([element, { 'writing-mode': mode }]);
    if (display === 'table-row' && element.textContent.length > MAX_UNBROKEN_ROW_CHARS)
      changes.push([element, { 'break-inside': 'auto' }]);
    // A drop cap's box was measured for another typeface.
    if (float !== 'none' && /^\W?\w$/.test(element.textContent))
      changes.push([element, { 'block-size': 'auto', 'margin-block-end': '0' }]);
    const blockForm = BLOCK_FORMS[display];
    if (blockForm && element.textContent.length > MAX_INLINE_BOX_CHARS) {
      const centred = styles.get(element.parentElement as HTMLElement)?.textAlign === 'center';
      changes.push([
        element,
        { display: blockForm, ...(centred && { 'inline-size': 'fit-content', 'margin-inline': 'auto' }) },
      ]);
    }
    if ((whiteSpace === 'nowrap' || whiteSpace === 'pre') && element.textContent.length > MAX_UNBROKEN_CHARS)
      changes.push([element, { 'white-space': whiteSpace === 'pre' ? 'pre-wrap' : 'normal' }]);
  }
  for (const [element, properties] of changes) force(element, properties);
}

/** Only a drop cap may have lines that are closer than its letters are tall. */
export function keepLinesApart(blocks: TextBlock[]): void {
  const tight = blocks.filter(
    ({ element, style }) =>
      parseFloat(style.lineHeight) < 1.1 * parseFloat(style.fontSize) && element.textContent.length > 3,
  );
  for (const { element } of tight) force(element, { 'line-height': '1.2' });
}

export function isRightToLeft(text: string): boolean {
  const letters = text.match(RIGHT_TO_LEFT_LETTERS)?.length ?? 0;
  return letters > 0 && letters > (text.match(/\p{L}/gu)?.length ?? 0) / 2;
}

/** For a section in a script that runs right to left, which does not say so: each block goes by its own letters. */
export function directBlocks(blocks: TextBlock[]): void {
  for (const { element, nodes } of blocks) {
    const text = nodes.map(({ data }) => data).join('');
    if (/\p{L}/u.test(text) && element.localName !== 'body' && !element.closest('body [dir]'))
      element.dir = isRightToLeft(text) ? 'rtl' : 'ltr';
  }
}

/** Whether a block is short lines between breaks: verse, a list or an address. */
export function isVerse({ element }: TextBlock): boolean {
  const breaks = element.querySelectorAll(':scope > br, :scope > * > br, :scope > div:empty').length;
  return breaks > 0 && element.textContent.length / (breaks + 1) <= MAX_VERSE_CHARS;
}

/** Verse is often marked up with a block for each line. */
const isOneLine = ({ element }: TextBlock): boolean =>
  element.localName !== 'p' && element.textContent.length <= MAX_LINE_CHARS;

/** The text that may be hyphenated. Verse stays whole, and so do centred lines, which are titles and captions. */
export function proseOf(blocks: TextBlock[]): Text[] {
  const whole = new Set(
    blocks.filter((block) => block.style.textAlign.endsWith('center') || isVerse(block) || isOneLine(block)),
  );
  for (const { element } of whole) force(element, { '-webkit-hyphens': 'manual', hyphens: 'manual' });
  return blocks
    .flatMap((block) => (whole.has(block) ? [] : block.nodes))
    .filter((node) => !node.parentElement?.closest(NEVER_HYPHENATED));
}
