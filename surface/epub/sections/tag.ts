/** A section's tree, for the worker, which has no DOM. Its names are the DOM's. */
import { escapeUTF8 } from 'entities';
import { EPUB } from '../markup';

/** The only prefixes that an attribute keeps, whichever the book chose for these namespaces. */
export const PREFIXES: Record<string, string> = {
  epub: EPUB,
  xlink: 'http://www.w3.org/1999/xlink',
  xml: 'http://www.w3.org/XML/1998/namespace',
};

export interface Words {
  data: string;
  nextSibling: Child | null;
}

type Child = Tag | Words;

export class Tag {
  parentElement: Tag | null = null;
  previousSibling: Child | null = null;
  nextSibling: Child | null = null;
  firstChild: Child | null = null;
  lastChild: Child | null = null;

  constructor(
    public localName: string,
    public namespace: string,
    public attributes = new Map<string, string>(),
  ) {}

  get children(): Tag[] {
    const found: Tag[] = [];
    for (let node = this.firstChild; node; node = node.nextSibling) if (node instanceof Tag) found.push(node);
    return found;
  }

  getAttribute(name: string): string | null {
    return this.attributes.get(name) ?? null;
  }

  hasAttribute(name: string): boolean {
    return this.attributes.has(name);
  }

  append(child: Tag): Tag {
    child.parentElement = this;
    child.previousSibling = this.lastChild;
    this.link(child);
    return child;
  }

  appendText(data: string): void {
    if (this.lastChild && !(this.lastChild instanceof Tag)) this.lastChild.data += data;
    else if (data) this.link({ data, nextSibling: null });
  }

  /** This element and all within it, in the order of the document. */
  all(found: Tag[] = []): Tag[] {
    found.push(this);
    for (let node = this.firstChild; node; node = node.nextSibling) if (node instanceof Tag) node.all(found);
    return found;
  }

  private link(child: Child): void {
    if (this.lastChild) this.lastChild.nextSibling = child;
    else this.firstChild = child;
    this.lastChild = child;
  }
}

export function textOf(node: Child | null | undefined): string {
  if (!(node instanceof Tag)) return node?.data ?? '';
  let text = '';
  for (let child = node.firstChild; child; child = child.nextSibling) text += textOf(child);
  return text;
}

function startTag({ localName, namespace, attributes }: Tag, parent: Tag | undefined): string {
  let markup = `<${localName}`;
  if (namespace !== parent?.namespace) markup += ` xmlns="${escapeUTF8(namespace)}"`;
  if (!parent) markup += ` xmlns:epub="${PREFIXES.epub}" xmlns:xlink="${PREFIXES.xlink}"`;
  for (const [name, value] of attributes) markup += ` ${name}="${escapeUTF8(value)}"`;
  return `${markup}>`;
}

/** A sanitised body as XHTML. Each of `cuts` begins a new part, inside copies of the elements around it. */
export function markupOf(body: Tag, cuts: Set<Tag>): string[] {
  const parts: string[] = [];
  let markup = '';

  function write(tag: Tag, parent: Tag | undefined, opened: string, toClose: string): void {
    if (cuts.has(tag)) {
      parts.push(markup + toClose);
      markup = opened;
    }
    const [start, end] = [startTag(tag, parent), `</${tag.localName}>`];
    markup += start;
    for (let node = tag.firstChild; node; node = node.nextSibling) {
      if (node instanceof Tag) write(node, tag, opened + start, end + toClose);
      else markup += escapeUTF8(node.data);
    }
    markup += end;
  }

  write(body, undefined, '', '');
  return [...parts, markup];
}
