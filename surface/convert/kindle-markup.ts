/** Turns the markup of a Kindle book's section into plain XHTML. */
import { wellFormed } from './epub-writer';

const XHTML = 'http://www.w3.org/1999/xhtml';
const KINDLE_ATTRIBUTES = ['aid', 'filepos', 'recindex', 'hirecindex', 'lorecindex', 'mediarecindex'];
const PLAIN_NAME = /^[a-z][\w-]*$/i;
const BLOCKS = 'p, div, li, dd, blockquote, aside, h1, h2, h3, h4, h5, h6';

export async function parseSection(blob: Blob): Promise<Document> {
  const type = blob.type === 'text/html' ? 'text/html' : 'application/xhtml+xml';
  return new DOMParser().parseFromString(await blob.text(), type);
}

/** MOBI marks a link's target with an empty anchor before it. The block that follows is what the link means. */
export function meantBy(anchor: Element): Element {
  const next = anchor.nextSibling;
  const isMark = anchor.localName === 'a' && !anchor.hasChildNodes();
  return isMark && next instanceof Element && next.matches(BLOCKS) ? next : anchor;
}

/** On a paragraph of MOBI, `width` is the indent and `height` the space above. */
function restyle(element: HTMLElement): void {
  const length = (name: string) => element.getAttribute(name)?.replace(/\d$/, '$&px');
  const styles = [
    length('width') && `text-indent: ${length('width')}`,
    length('height') && `margin-top: ${length('height')}`,
  ];
  const style = [...styles, element.getAttribute('style')].filter(Boolean).join('; ');
  if (style) element.setAttribute('style', style);
  element.removeAttribute('width');
  element.removeAttribute('height');
}

/** A PalmDOC may be plain text, with a line for each paragraph. */
function makeParagraphs(body: HTMLElement): void {
  const lines = body.textContent.split(/\n\s*\n/.test(body.textContent) ? /\n\s*\n/ : '\n');
  body.replaceChildren(
    ...lines.map((textContent) => Object.assign(body.ownerDocument.createElement('p'), { textContent })),
  );
}

/** HTML allows names that XML does not, and MOBI has elements of its own. */
function tidyHtml(document: Document): void {
  for (const element of document.querySelectorAll('metadata, guide')) {
    // The parser may have put the whole book inside one that was never closed.
    if (!element.querySelector(BLOCKS)) element.remove();
  }
  for (const element of document.querySelectorAll<HTMLElement>('*')) {
    if (element.namespaceURI !== XHTML) continue;
    if (!PLAIN_NAME.test(element.localName) || element.matches('metadata, guide, reference')) {
      element.replaceWith(...element.childNodes);
      continue;
    }
    for (const name of element.getAttributeNames())
      if (!PLAIN_NAME.test(name) || name === 'xmlns') element.removeAttribute(name);
    if (element.matches(BLOCKS)) restyle(element);
  }
  if (document.body.childElementCount === 0) makeParagraphs(document.body);
}

export function serialiseSection(document: Document): string {
  if (document.contentType === 'text/html') tidyHtml(document);
  for (const name of KINDLE_ATTRIBUTES)
    for (const element of document.querySelectorAll(`[${name}]`)) element.removeAttribute(name);
  return wellFormed(new XMLSerializer().serializeToString(document.documentElement));
}

export const isBlank = (document: Document): boolean =>
  !document.body?.textContent.trim() && !document.querySelector('img, svg, audio, video');

export const headingOf = (document: Document): string =>
  document.querySelector('h1, h2, h3')?.textContent.trim() ?? '';
