/** Parses a section into the tree that a browser would make of it, so that CFIs mean the same here as elsewhere. */
import { parseXml, XmlElement, XmlProcessingInstruction, XmlText } from '@rgrove/parse-xml';
import { decodeHTMLStrict } from 'entities';
import { parse as parseHtml, type DefaultTreeAdapterTypes as Html } from 'parse5';
import { XHTML } from '../markup';
import { PREFIXES, Tag } from './tag';

const VOID_TAGS = /^(area|base|br|col|embed|hr|img|input|link|meta|param|source|track|wbr)$/i;
const FORBIDDEN_IN_XML = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;
/** Its value is short and is not expanded further, so that a small file can't grow into a huge text. */
const DECLARED_ENTITY = /<!ENTITY\s+([\w.-]+)\s+(["'])(.{0,200}?)\2/g;
/** Browsers nest no deeper. What a book nests deeper stands side by side. */
const MAX_DEPTH = 512;

const PREFIX_OF = new Map(Object.entries(PREFIXES).map(([prefix, namespace]) => [namespace, prefix]));

export interface Parsed {
  root: Tag;
  /** Null for a drawing. */
  body: Tag | null;
  /** What its `xml-stylesheet` instructions say. */
  stylesheets: string[];
}

/** A character reference can bring a carriage return, which the frame's parser would read as a line feed. */
const withLineFeeds = (text: string): string => (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text);

const bodyOf = (root: Tag): Tag | null =>
  root.children.find((tag) => tag.namespace === XHTML && ['body', 'frameset'].includes(tag.localName)) ??
  null;

function fromXml({ name, attributes, children }: XmlElement, outer: Map<string, string>, depth: number): Tag {
  if (depth > MAX_DEPTH) throw new Error('The section is nested too deeply for XML');
  const written = Object.entries(attributes);
  const declared = written.filter(([key]) => key === 'xmlns' || key.startsWith('xmlns:'));
  const scope =
    declared.length === 0
      ? outer
      : new Map([...outer, ...declared.map(([key, value]) => [key.slice('xmlns:'.length), value] as const)]);
  function resolve(qualified: string): [namespace: string, localName: string] {
    const colon = qualified.indexOf(':');
    const namespace = scope.get(qualified.slice(0, Math.max(0, colon)));
    if (namespace === undefined) throw new Error(`The prefix of ${qualified} is not declared`);
    return [namespace, qualified.slice(colon + 1)];
  }

  const [namespace, localName] = resolve(name);
  const tag = new Tag(localName, namespace);
  for (const [key, value] of written) {
    if (!key.includes(':')) tag.attributes.set(key, value);
    else if (!key.startsWith('xmlns:')) {
      const [own, local] = resolve(key);
      tag.attributes.set(`${PREFIX_OF.get(own) ?? 'other'}:${local}`, value);
    }
  }
  for (const child of children) {
    if (child instanceof XmlElement) tag.append(fromXml(child, scope, depth + 1));
    else if (child instanceof XmlText) tag.appendText(withLineFeeds(child.text));
  }
  return tag;
}

function asXml(markup: string): Parsed | null {
  const declared = new Map(
    Array.from(markup.matchAll(DECLARED_ENTITY), ([, name, , value = '']) => [`&${name};`, value]),
  );
  // Books use HTML's entities whether or not they declare them.
  const resolveUndefinedEntity = (entity: string) =>
    decodeHTMLStrict(entity) !== entity
      ? decodeHTMLStrict(entity)
      : declared.has(entity)
        ? decodeHTMLStrict(declared.get(entity) ?? '').replace(FORBIDDEN_IN_XML, '')
        : null;
  try {
    const document = parseXml(markup, { resolveUndefinedEntity });
    const known = new Map([
      ['', ''],
      ['xml', PREFIXES.xml ?? ''],
    ]);
    const root = fromXml(document.root as XmlElement, known, 1);
    const body = root.localName === 'html' && root.namespace === XHTML ? bodyOf(root) : null;
    const stylesheets = document.children.flatMap((node) =>
      node instanceof XmlProcessingInstruction && node.name === 'xml-stylesheet' ? node.content : [],
    );
    return body || root.localName === 'svg' ? { root, body, stylesheets } : null;
  } catch {
    // What is not well-formed is read as HTML.
    return null;
  }
}

function asHtml(markup: string): Parsed {
  // To HTML, `<title/>` or `<a/>` would stay open and swallow what follows.
  const html = markup
    .replace(/<([a-z][\w:-]*)(\s[^<>]*)?\/>/gi, (tag, name: string, attributes = '') =>
      VOID_TAGS.test(name) ? tag : `<${name}${attributes}></${name}>`,
    )
    .replace(/<!\[CDATA\[|\]\]>/g, '');
  const allowed = (text: string) => withLineFeeds(text.replace(FORBIDDEN_IN_XML, ''));
  const document = new Tag('', '');
  const waiting: [node: Html.ChildNode, parent: Tag, depth: number][] = [];
  const addChildren = ({ childNodes }: Html.ParentNode, parent: Tag, depth: number) => {
    for (const node of [...childNodes].reverse()) waiting.push([node, parent, depth]);
  };

  addChildren(parseHtml(html, { scriptingEnabled: false }), document, 1);
  for (let next; (next = waiting.pop());) {
    const [node, parent, depth] = next;
    if ('value' in node) parent.appendText(allowed(node.value));
    if (!('tagName' in node)) continue;
    const tag = parent.append(new Tag(node.tagName, node.namespaceURI));
    for (const { prefix, name, value } of node.attrs)
      tag.attributes.set(prefix ? `${prefix}:${name}` : name, allowed(value));
    const holdsOnlyText = node.childNodes.every((child) => 'value' in child);
    addChildren(node, depth < MAX_DEPTH || holdsOnlyText ? tag : parent, depth + 1);
  }
  const root = document.firstChild as Tag;
  return { root, body: bodyOf(root), stylesheets: [] };
}

/** As XML where that works, and otherwise as HTML, which forgives everything. */
export function parseSection(source: string): Parsed {
  const markup = source.replace(FORBIDDEN_IN_XML, '').trimStart();
  return asXml(markup) ?? asHtml(markup);
}
