/** What counts as a book's text, in the worker's tree of a section and in a frame's document alike. */
const UNSEEN_TAGS = new Set(
  'head title script style template rt rp desc metadata annotation annotation-xml'.split(' '),
);

const BLOCK_TAGS = new Set(
  `address article aside blockquote br caption dd div dl dt figcaption figure footer h1 h2 h3 h4 h5 h6 header hr li
   main nav ol p pre section table td th tr ul`.split(/\s+/),
);

interface Parent {
  localName: string;
  firstChild: unknown;
  hasAttribute(name: string): boolean;
}

interface TextVisitor<Tag, Words> {
  /** `startsBlock` when a block has begun or ended since the text before. */
  text(node: Words, startsBlock: boolean): void;
  enter?(element: Tag): void;
  leave?(element: Tag): void;
}

/** Visits the visible text of a sanitised body, which holds nothing but elements and text. */
export function walkText<Tag extends Parent, Words extends { data: string }>(
  body: Tag,
  visitor: TextVisitor<Tag, Words>,
): void {
  type Child = ((Tag & { data?: never }) | Words) & { nextSibling: Child };
  let startsBlock = true;

  function visit(parent: Tag): void {
    for (let node = parent.firstChild as Child | null; node; node = node.nextSibling) {
      const { data } = node;
      if (data === undefined) {
        const element = node as Tag;
        const isBlock = BLOCK_TAGS.has(element.localName);
        visitor.enter?.(element);
        startsBlock ||= isBlock;
        if (!UNSEEN_TAGS.has(element.localName) && !element.hasAttribute('hidden')) visit(element);
        startsBlock ||= isBlock;
        visitor.leave?.(element);
      } else if (!startsBlock || /\S/.test(data)) {
        // White space between blocks is not text.
        visitor.text(node as Words, startsBlock);
        startsBlock = false;
      }
    }
  }

  visit(body);
}
