import { BLOCK_BREAK, TextMap, type Span } from '../reading/text-map';
import { offsetInBook, offsetOnScreen } from './style/hyphenation';
import { BLOCK_TAGS, UNSEEN_TAGS } from './visible-text';

/** Its offsets stay those of the book's own text when soft hyphens are put into the nodes. */
class BookTextMap extends TextMap {
  override range({ start, end }: Span): Range | null {
    const point = (index: number, offset: number, after: boolean): [Text, number] | null => {
      const node = this.nodes[index];
      const inNode = Math.max(0, offset - (this.starts[index] ?? 0));
      return node ? [node, Math.min(node.length, offsetOnScreen(node, inNode, after))] : null;
    };
    const from = point(this.indexAt(start), start, true);
    const to = point(this.indexAt(Math.max(start, end - 1)), end, end === start);
    if (!from || !to) return null;
    const range = from[0].ownerDocument.createRange();
    range.setStart(...from);
    range.setEnd(...to);
    return range;
  }

  override offsetOf(container: Node, offset: number): number {
    return super.offsetOf(container, offset) - offset + offsetInBook(container, offset);
  }
}

/** Maps a body's visible text. `onElement` hears of each element, and of how many text nodes come before it. */
export function mapText(body: Element, onElement?: (element: Element, nodesBefore: number) => void): TextMap {
  const map = new BookTextMap();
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
