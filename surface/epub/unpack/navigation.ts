import type { Element, ParentNode } from 'domhandler';
import type { NavEntry } from '../outline';
import { resolveLink, type Link } from '../paths';
import { localName } from '../markup';
import { attribute, childrenOf, named, textOf, tokens } from './xml';

export const NOTES = ['endnotes', 'rearnotes', 'notes'];
export const BACK_MATTER = ['backmatter', 'index', 'bibliography', 'glossary', 'colophon'];

const NOTES_TITLE =
  /^(((end|foot) ?)?notes( (on|to) .*)?|anmerkungen|fußnoten|endnoten|notas|note|შენიშვნები|примечания)[.:]?$/i;
const AFTER_NOTES_TITLE =
  /licen[sc]e|index|register|bibliograph|glossar|acknowledg|about the|copyright|colophon|transcriber/i;

const navOfType = (document: ParentNode, type: string) =>
  named(document, 'nav').find((nav) =>
    (nav.attribs['epub:type'] ?? attribute(nav, 'type')).split(/\s+/).includes(type),
  );

/** Collects the entries below a node, whatever lists and wrappers lie between them. */
function collect(
  parent: ParentNode | undefined,
  tag: string,
  read: (element: Element) => Omit<NavEntry, 'depth'>,
  depth = 0,
): NavEntry[] {
  return childrenOf(parent).flatMap((element) => {
    if (localName(element.name) !== tag) return collect(element, tag, read, depth);
    const entry = read(element);
    return entry.title
      ? [{ ...entry, depth }, ...collect(element, tag, read, depth + 1)]
      : collect(element, tag, read, depth);
  });
}

const linkOf = (href: string, base: string): Link | null => (href ? resolveLink(href, base) : null);

export function readNav(document: ParentNode, path: string): NavEntry[] {
  return collect(navOfType(document, 'toc') ?? named(document, 'nav')[0], 'li', (item) => {
    const label = childrenOf(item).find((child) => !['ol', 'ul'].includes(localName(child.name)));
    const [picture] = named(label, 'img');
    const anchor = label && localName(label.name) === 'a' ? label : named(label, 'a')[0];
    return {
      title:
        textOf(label) ||
        attribute(label, 'title') ||
        attribute(picture, 'alt') ||
        attribute(picture, 'title'),
      link: linkOf(attribute(anchor, 'href'), path),
    };
  });
}

export function readNcx(document: ParentNode, path: string): NavEntry[] {
  return collect(named(document, 'navmap')[0], 'navpoint', (point) => ({
    title: textOf(named(point, 'navlabel')[0]),
    link: linkOf(attribute(named(point, 'content')[0], 'src'), path),
  }));
}

/** Where the landmarks of a navigation document, or the guide of a package, put any of these kinds of content. */
export function readLandmarks(document: ParentNode, path: string, types: string[]): Link[] {
  return [...named(navOfType(document, 'landmarks'), 'a'), ...named(named(document, 'guide')[0], 'reference')]
    .filter((mark) => tokens(mark, 'type').some((type) => types.includes(type)))
    .flatMap((mark) => linkOf(attribute(mark, 'href'), path) ?? []);
}

/** The entries of the contents that are notes, and that nothing of the main text follows. */
export function closingNotes(contents: NavEntry[]): Link[] {
  const top = Math.min(...contents.filter(({ title }) => NOTES_TITLE.test(title)).map(({ depth }) => depth));
  const outer = contents.filter(({ depth }) => depth <= top);
  const lastOfText = outer.findLastIndex(
    ({ title }) => !NOTES_TITLE.test(title) && !AFTER_NOTES_TITLE.test(title),
  );
  return outer
    .slice(lastOfText + 1)
    .flatMap(({ title, link }) => (link && NOTES_TITLE.test(title) ? link : []));
}
