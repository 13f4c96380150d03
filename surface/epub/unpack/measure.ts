import { Parser } from 'htmlparser2';
import { firstPages, pagesIn } from '@/domain/pages';
import type { SpineItem } from '../outline';
import type { Link } from '../paths';
import { BLOCK_TAGS, localName, UNSEEN_TAGS } from '../visible-text';

const LICENCE_ID = 'pg-footer';
const LICENCE_LINE = /\*\*\* ?END OF TH(E|IS) PROJECT GUTENBERG|^\s*End of (the )?Project Gutenberg/;

export interface Measure {
  /** Characters of visible text. A run of white space, or the gap between two blocks, is one. */
  length: number;
  /** How much text comes before each of the ids that were asked for. */
  offsets: Map<string, number>;
  licenceAt: number | null;
}

export function measure(markup: string, ids: string[]): Measure {
  const found: Measure = { length: 0, offsets: new Map(), licenceAt: null };
  let unseenDepth = 0;
  let gap = false;

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const tag = localName(name);
        if (unseenDepth > 0 || UNSEEN_TAGS.has(tag) || 'hidden' in attributes) unseenDepth++;
        gap ||= BLOCK_TAGS.has(tag);
        if (attributes.id === LICENCE_ID) found.licenceAt ??= found.length;
        if (attributes.id && ids.includes(attributes.id)) found.offsets.set(attributes.id, found.length);
      },
      onclosetag(name) {
        if (unseenDepth > 0) unseenDepth--;
        gap ||= BLOCK_TAGS.has(localName(name));
      },
      ontext(text) {
        if (unseenDepth > 0) return;
        if (text.includes('Gutenberg') || text.includes('***'))
          found.licenceAt ??= LICENCE_LINE.test(text) ? found.length : null;
        for (let index = 0; index < text.length; index++) {
          if (text.charCodeAt(index) <= 32) gap = true;
          else {
            found.length += gap && found.length > 0 ? 2 : 1;
            gap = false;
          }
        }
      },
    },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  );
  parser.end(markup);
  return found;
}

/** The last page before the licence, the back matter, or the closing sections that stand outside the reading order. */
export function findMainEnd(spine: SpineItem[], measures: Measure[], backMatter: Link[]): number {
  const starts = firstPages(measures.map(({ length }) => length));
  const total = (starts.at(-1) ?? 1) - 1;
  const pageBefore = (section: number, offset: number) =>
    (starts[section] ?? 1) - 1 + (offset > 0 ? pagesIn(offset) : 0);

  const licence = measures.flatMap(({ licenceAt }, section) =>
    licenceAt === null ? [] : pageBefore(section, licenceAt),
  );
  const marked = backMatter.flatMap(({ path, fragment }) => {
    const section = spine.findIndex((item) => item.path === path);
    const offset = fragment ? measures[section]?.offsets.get(fragment) : 0;
    return section < 0 || offset === undefined ? [] : pageBefore(section, offset);
  });
  const linear = pageBefore(spine.findLastIndex((item) => item.linear) + 1, 0);
  // A colophon or an index can also stand at the front.
  return Math.min(total, licence.at(-1) || total, ...[...marked, linear].filter((page) => page > total / 2));
}
