/** Stands between two blocks in a map's text. */
export const BLOCK_BREAK = '\u2029';

/** How many of the sorted values are at most this one. */
export function countUpTo(sorted: ArrayLike<number>, value: number): number {
  return firstWhere(0, sorted.length, (index) => (sorted[index] ?? 0) > value);
}

/** The first number from `low` on at which a test holds that then keeps holding. `high` if it never does. */
export function firstWhere(low: number, high: number, holds: (index: number) => boolean): number {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export interface Span {
  start: number;
  end: number;
}

/** A document's text as one string, and the way between offsets in it and places in the DOM. */
export class TextMap {
  readonly nodes: Text[] = [];
  readonly starts: number[] = [];
  text = '';

  add(node: Text, separator = ''): void {
    if (this.nodes.length > 0) this.text += separator;
    this.nodes.push(node);
    this.starts.push(this.text.length);
    this.text += node.data;
  }

  /** The index of the node that holds an offset, or that lies before it. */
  indexAt(offset: number): number {
    return Math.max(0, countUpTo(this.starts, offset) - 1);
  }

  /** Null when there is no text at all. */
  range({ start, end }: Span): Range | null {
    const [first, last] = [this.indexAt(start), this.indexAt(Math.max(start, end - 1))];
    const [from, to] = [this.nodes[first], this.nodes[last]];
    if (!from || !to) return null;
    const range = from.ownerDocument.createRange();
    range.setStart(from, Math.min(from.length, Math.max(0, start - (this.starts[first] ?? 0))));
    range.setEnd(to, Math.min(to.length, Math.max(0, end - (this.starts[last] ?? 0))));
    return range;
  }

  /** The offset of a boundary point, or of the first text after it. */
  offsetOf(container: Node, offset: number): number {
    const point = new Range();
    point.setStart(container, offset);
    const index = firstWhere(0, this.nodes.length, (at) => {
      const node = this.nodes[at] as Text;
      return node === container || point.comparePoint(node, 0) >= 0;
    });
    return (this.starts[index] ?? this.text.length) + (this.nodes[index] === container ? offset : 0);
  }

  /** What a range covers, without white space at either end. */
  spanOf(range: Range): Span {
    let start = this.offsetOf(range.startContainer, range.startOffset);
    let end = this.offsetOf(range.endContainer, range.endOffset);
    while (start < end && /\s/.test(this.text.charAt(start))) start++;
    while (end > start && /\s/.test(this.text.charAt(end - 1))) end--;
    return { start, end };
  }

  /** The boxes of the lines of a span. A whole range's would include those of the blocks in it. */
  rects({ start, end }: Span): DOMRect[] {
    const rects: DOMRect[] = [];
    for (let index = this.indexAt(start); (this.starts[index] ?? end) < end; index++) {
      const from = this.starts[index] ?? 0;
      const range = this.range({
        start: Math.max(start, from),
        end: Math.min(end, from + (this.nodes[index]?.length ?? 0)),
      });
      rects.push(...(range?.getClientRects() ?? []));
    }
    return rects.filter((rect) => rect.width > 0 && rect.height > 0);
  }
}
