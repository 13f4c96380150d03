import { BLOCK_BREAK, TextMap, type Span } from '../reading/text-map';
import { offsetInBook, offsetOnScreen } from './style/hyphenation';
import { walkText } from './visible-text';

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

export function mapText(body: Element): TextMap {
  const map = new BookTextMap();
  walkText<Element, Text>(body, {
    text: (node, startsBlock) => map.add(node, startsBlock ? BLOCK_BREAK : ''),
  });
  return map;
}
