import { Parser } from 'htmlparser2';
import { firstPages, pagesIn } from '@/domain/pages';
import type { SpineItem } from '../outline';
import type { Link } from '../paths';
import { BLOCK_TAGS, holdsNotes, LICENCE_ID, localName, UNSEEN_TAGS, VisibleCount } from '../visible-text';

/** A mark that would leave the main text less than this share of the book is taken for one at its front. */
const MIN_MAIN_SHARE = 1 / 3;
const LICENCE_LINE = /\*\*\* ?END OF TH(E|IS) PROJECT GUTENBERG|^\s*End of (the )?Project Gutenberg/;

export interface Measure {
  /** Characters of visible text. */
  length: number;
  /** How much text comes before each of the ids that were asked for. */
  offsets: Map<string, number>;
  licenceAt: number | null;
  backMatterAt: number | null;
  /** The last collection of notes. */
  notes: { start: number; end: number } | null;
}

export function measure(markup: string, ids: string[]): Measure {
  const found: Omit<Measure, 'length'> = {
    offsets: new Map(),
    licenceAt: null,
    backMatterAt: null,
    notes: null,
  };
  const count = new VisibleCount();
  let depth = 0;
  let unseenDepth = 0;
  let notesDepth = 0;

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const tag = localName(name);
        const kinds = tag === 'a' ? undefined : (attributes['epub:type'] ?? attributes.role);
        depth++;
        if (unseenDepth > 0 || UNSEEN_TAGS.has(tag) || 'hidden' in attributes) unseenDepth++;
        if (BLOCK_TAGS.has(tag)) count.endBlock();
        if (attributes.id === LICENCE_ID) found.licenceAt ??= count.length;
        if (attributes.id && ids.includes(attributes.id)) found.offsets.set(attributes.id, count.length);
        if (kinds?.includes('backmatter')) found.backMatterAt ??= count.length;
        if (kinds && notesDepth === 0 && holdsNotes(kinds)) {
          notesDepth = depth;
          found.notes = { start: count.length, end: Infinity };
        }
      },
      onclosetag(name) {
        if (found.notes && notesDepth === depth) [found.notes.end, notesDepth] = [count.length, 0];
        depth--;
        if (unseenDepth > 0) unseenDepth--;
        if (BLOCK_TAGS.has(localName(name))) count.endBlock();
      },
      ontext(text) {
        if (unseenDepth > 0) return;
        if (text.includes('Gutenberg') || text.includes('***'))
          found.licenceAt ??= LICENCE_LINE.test(text) ? count.length : null;
        count.add(text);
      },
    },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  );
  parser.end(markup);
  return { ...found, length: count.length };
}

/** The last page before the licence, the back matter, the closing notes, or what stands outside the reading order. */
export function findMainEnd(spine: SpineItem[], measures: Measure[], backMatter: Link[]): number {
  const starts = firstPages(measures.map(({ length }) => length));
  const total = (starts.at(-1) ?? 1) - 1;
  const pageBefore = (section: number, offset: number) =>
    (starts[section] ?? 1) - 1 + (offset > 0 ? pagesIn(offset) : 0);
  const pagesBefore = (offsetIn: (measure: Measure) => number | null) =>
    measures.flatMap((each, section) =>
      offsetIn(each) === null ? [] : pageBefore(section, offsetIn(each) ?? 0),
    );

  const marked = backMatter.flatMap(({ path, fragment }) => {
    const section = spine.findIndex((item) => item.path === path);
    const offset = fragment ? measures[section]?.offsets.get(fragment) : 0;
    return section < 0 || offset === undefined ? [] : pageBefore(section, offset);
  });
  const linear = pageBefore(spine.findLastIndex((item) => item.linear) + 1, 0);
  const ends = [...marked, ...pagesBefore(({ backMatterAt }) => backMatterAt), linear].filter(
    (page) => page > total * MIN_MAIN_SHARE,
  );
  let end = Math.min(total, pagesBefore(({ licenceAt }) => licenceAt).at(-1) || total, ...ends);
  // Notes end the main text only if nothing of it follows them.
  for (const [section, { notes }] of [...measures.entries()].reverse())
    if (notes && pageBefore(section, notes.end) >= end)
      end = Math.min(end, pageBefore(section, notes.start) || end);
  return end;
}
