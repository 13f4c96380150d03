/** A forgiving reading of the package's XML: prefixes, letter case and bare ampersands don't matter. */
import { isTag, type AnyNode, type Element, type ParentNode } from 'domhandler';
import { findAll, textContent } from 'domutils';
import { decodeHTMLStrict } from 'entities';
import { parseDocument } from 'htmlparser2';
import { localName } from '../markup';

export const parseXml = (text: string): ParentNode =>
  parseDocument(text, { xmlMode: true, decodeEntities: false, lowerCaseAttributeNames: true });

export const named = (parent: ParentNode | undefined, ...names: string[]): Element[] =>
  findAll((element) => names.includes(localName(element.name)), parent?.children ?? []);

export const childrenOf = (parent: ParentNode | undefined): Element[] => parent?.children.filter(isTag) ?? [];

export function attribute(element: Element | undefined, name: string): string {
  const key = Object.keys(element?.attribs ?? {}).find((known) => localName(known) === name);
  return key ? decodeHTMLStrict(element?.attribs[key] ?? '').trim() : '';
}

export const tokens = (element: Element | undefined, name: string): string[] =>
  attribute(element, name).split(/\s+/);

export const textOf = (node: AnyNode | undefined): string =>
  node
    ? decodeHTMLStrict(textContent(node))
        .replace(/[\t\n\r ]+/g, ' ')
        .trim()
    : '';

const DECLARED = /^(?:<\?xml[^>]*encoding|@charset|[^]*?<meta[^>]*charset)\s*=?\s*["']?([\w-]+)/i;
const BYTE_ORDER_MARKS: Record<string, string> = {
  '255,254': 'utf-16le',
  '254,255': 'utf-16be',
  '239,187': 'utf-8',
};

/** A file's text, in the encoding that the file declares. */
export function decodeText(bytes: Uint8Array): string {
  const declared = DECLARED.exec(String.fromCharCode(...bytes.subarray(0, 1024)))?.[1];
  // A declaration that could be read byte by byte is not in UTF-16, whatever it says.
  const known = /^(windows|iso|shift|euc|gb|big5|koi8|latin)/i.test(declared ?? '') ? declared : 'utf-8';
  return new TextDecoder(BYTE_ORDER_MARKS[bytes.subarray(0, 2).join()] ?? known).decode(bytes);
}
