/**
 * Takes from a section whatever could run, load or navigate. An element is replaced and never removed, so that
 * CFIs still count right. The frame's policy forbids the same things a second time.
 */
import { anchorCss } from './style/css-links';
import { EPUB, XHTML } from './parse';
import { resolveLink } from './paths';
import { localName } from './visible-text';

/** Holds the path of the book's file that an element shows. */
export const FILE = 'data-book-file';
/** Holds where a link leads, as the book wrote it. */
export const LINK = 'data-book-link';

const EMPTIED = new Set(
  'script style link meta base template iframe frame embed input select textarea portal fencedframe track set animate handler'.split(
    ' ',
  ),
);
const UNWRAPPED: Record<string, string> = {
  form: 'div',
  noscript: 'div',
  frameset: 'div',
  dialog: 'div',
  marquee: 'div',
  object: 'span',
  applet: 'span',
  button: 'span',
};
const DROPPED =
  /^(on.*|srcset|srcdoc|poster|data|action|formaction|ping|background|bgcolor|color|face|text|target|download|autofocus|autoplay|contenteditable|popover|is|base|manifest|loading|xmlns(:.*)?|data-(book|reader)-.*)$/;
const SAFE_NAME = /^[a-z_][\w.-]*$/i;
const PICTURE = /\.(jpe?g|png|gif|webp|avif|svg)$/i;

function replace(element: Element, name: string, keepContent: boolean): Element {
  const standIn = element.ownerDocument.createElementNS(XHTML, name);
  for (const kept of ['id', 'class'])
    if (element.hasAttribute(kept)) standIn.setAttribute(kept, element.getAttribute(kept) ?? '');
  if (keepContent) standIn.append(...element.childNodes);
  else if (name !== 'img') standIn.setAttribute('hidden', '');
  element.replaceWith(standIn);
  return standIn;
}

function disarmReference(element: Element, attribute: Attr, base: string): void {
  const { value } = attribute;
  const isLink = ['a', 'area'].includes(element.localName);
  if (!isLink && /^(#|data:(image|audio|video)\/)/i.test(value)) return;
  element.removeAttributeNode(attribute);
  if (isLink) {
    element.setAttribute(LINK, value.trim());
    element.setAttribute('href', '#');
  } else {
    const path = resolveLink(value, base)?.path;
    if (path) element.setAttribute(FILE, path);
  }
}

function cleanAttributes(element: Element, base: string, restyle: (css: string) => string): void {
  for (const attribute of [...element.attributes]) {
    const name = localName(attribute.name);
    if (name === 'href' || name === 'src') disarmReference(element, attribute, base);
    else if (name === 'style') attribute.value = restyle(anchorCss(attribute.value, base).css);
    else if (DROPPED.test(name) || DROPPED.test(attribute.name)) element.removeAttributeNode(attribute);
    else if (!SAFE_NAME.test(attribute.localName)) {
      // The HTML parser knows no namespaces.
      element.removeAttributeNode(attribute);
      if (attribute.name === 'epub:type') element.setAttributeNS(EPUB, attribute.name, attribute.value);
    }
  }
}

export function sanitise(root: Element, base: string, restyle: (css: string) => string): void {
  const leftovers = root.ownerDocument.createTreeWalker(
    root,
    NodeFilter.SHOW_COMMENT | NodeFilter.SHOW_PROCESSING_INSTRUCTION | NodeFilter.SHOW_CDATA_SECTION,
  );
  const found: CharacterData[] = [];
  while (leftovers.nextNode()) found.push(leftovers.currentNode as CharacterData);
  for (const node of found) node.replaceWith(node.nodeType === Node.CDATA_SECTION_NODE ? node.data : '');
  if (found.length > 0) root.normalize();

  for (let element of [root, ...root.querySelectorAll('*')]) {
    const name = element.localName.toLowerCase();
    const shown =
      name === 'object' || name === 'embed'
        ? (element.getAttribute('data') ?? element.getAttribute('src') ?? '')
        : '';
    if (PICTURE.test(shown)) (element = replace(element, 'img', false)).setAttribute('src', shown);
    else if (EMPTIED.has(name)) element = replace(element, 'span', false);
    else if (Object.hasOwn(UNWRAPPED, name) || !SAFE_NAME.test(name))
      element = replace(element, UNWRAPPED[name] ?? 'span', true);
    else if (name === 'audio' || name === 'video') element.setAttribute('controls', '');
    if (element.hasAttributes()) cleanAttributes(element, base, restyle);
  }
}
