import { decodeHTMLStrict, escapeUTF8 } from 'entities';

export const XHTML = 'http://www.w3.org/1999/xhtml';
export const EPUB = 'http://www.idpf.org/2007/ops';

const VOID_TAGS = /^(area|base|br|col|embed|hr|img|input|link|meta|param|source|track|wbr)$/i;
const FORBIDDEN_IN_XML = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

/** An element's `epub:type` and role. */
export const kindOf = (element: Element): string =>
  `${element.getAttributeNS(EPUB, 'type')} ${element.getAttribute('role')}`;

export const parseXhtml = (markup: string): Document =>
  new DOMParser().parseFromString(markup, 'application/xhtml+xml');

/** As XML where that works, and otherwise as HTML, which forgives everything. */
export function parseSection(source: string): Document {
  const markup = source.replace(FORBIDDEN_IN_XML, '').trimStart();
  // Books use HTML's entities whether or not they declare them.
  const xml = parseXhtml(
    markup.replace(/&(?!amp;|lt;|gt;|quot;)[a-z][a-z\d]+;/gi, (entity) => {
      const character = decodeHTMLStrict(entity);
      return character === entity ? entity : escapeUTF8(character);
    }),
  );
  const root = xml.documentElement;
  const sound =
    !xml.querySelector('parsererror') &&
    (root.localName === 'svg' || (root.namespaceURI === XHTML && xml.body));
  if (sound) return xml;

  // To HTML, `<title/>` or `<a/>` would stay open and swallow what follows.
  const html = markup.replace(/<([a-z][\w:-]*)(\s[^<>]*)?\/>/gi, (tag, name: string, attributes = '') =>
    VOID_TAGS.test(name) ? tag : `<${name}${attributes}></${name}>`,
  );
  return new DOMParser().parseFromString(html.replace(/<!\[CDATA\[|\]\]>/g, ''), 'text/html');
}
