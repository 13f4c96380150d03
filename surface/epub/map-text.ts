import { BLOCK_BREAK, TextMap } from '../reading/text-map';
import { BLOCK_TAGS, UNSEEN_TAGS } from './visible-text';

/** Maps a body's visible text. `onElement` hears of each element, and of how many text nodes come before it. */
export function mapText(body: Element, onElement?: (element: Element, nodesBefore: number) => void): TextMap {
  const map = new TextMap();
  let broken = false;

  function visit(parent: Element): void {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (node.nodeType === Node.TEXT_NODE) {
        // White space between blocks is not text.
        if (broken && !/\S/.test((node as Text).data)) continue;
        map.add(node as Text, broken ? BLOCK_BREAK : '');
        broken = false;
      } else if (node.nodeType === Node.ELEMENT_NODE) {
        const element = node as Element;
        const name = element.localName;
        const block = BLOCK_TAGS.has(name);
        onElement?.(element, map.nodes.length);
        broken ||= block;
        if (!UNSEEN_TAGS.has(name) && !element.hasAttribute('hidden')) visit(element);
        broken ||= block;
      }
    }
  }

  broken = true;
  visit(body);
  return map;
}
