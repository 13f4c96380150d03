/** Where a book's main text ends. */
import { firstPages } from '@/domain/pages';
import { countUpTo } from '../../reading/text-map';
import { LICENCE_ID } from '../markup';
import type { SpineItem } from '../outline';
import type { Link } from '../paths';
import type { Section } from '../section';
import type { ReadSection } from './read';

/** A mark that would leave the main text less than this share of the book is taken for one at its front. */
const MIN_MAIN_SHARE = 1 / 3;
const LICENCE_LINE = /\*\*\* ?END OF TH(E|IS) PROJECT GUTENBERG|^[ \t]*End of (the )?Project Gutenberg/m;

/** What an import keeps of each section while it reads the others. */
export interface Measure extends Pick<Section, 'pageStarts' | 'anchors' | 'notes'> {
  characters: number;
  licenceAt?: number;
  backMatterAt?: number;
}

/** A fixed page counts as one page, whatever it holds. */
export const FIXED_PAGE: Measure = { characters: 0, pageStarts: [0], anchors: new Map(), notes: [] };

export function measure({ section, text, characters, backMatterAt }: ReadSection): Measure {
  const { pageStarts, anchors, notes } = section;
  const line = /gutenberg/i.test(text) ? LICENCE_LINE.exec(text)?.index : undefined;
  const licenceAt = Math.min(anchors.get(LICENCE_ID)?.offset ?? Infinity, line ?? Infinity);
  return { characters, pageStarts, anchors, notes, backMatterAt, ...(licenceAt < Infinity && { licenceAt }) };
}

/** The last page before the licence, the back matter, the closing notes, or what stands outside the reading order. */
export function findMainEnd(spine: SpineItem[], measures: Measure[], backMatter: Link[]): number {
  const starts = firstPages(measures.map(({ characters }) => characters));
  const total = (starts.at(-1) ?? 1) - 1;
  const pageBefore = (section: number, offset: number) =>
    (starts[section] ?? 1) - 1 + countUpTo(measures[section]?.pageStarts ?? [], offset - 1);
  const pagesBefore = (mark: 'licenceAt' | 'backMatterAt') =>
    measures.flatMap(({ [mark]: offset }, section) =>
      offset === undefined ? [] : pageBefore(section, offset),
    );

  const marked = backMatter.flatMap(({ path, fragment }) => {
    const section = spine.findIndex((item) => item.path === path);
    const offset = fragment ? measures[section]?.anchors.get(fragment)?.offset : 0;
    return section < 0 || offset === undefined ? [] : pageBefore(section, offset);
  });
  const linear = pageBefore(spine.findLastIndex((item) => item.linear) + 1, 0);
  const ends = [...marked, ...pagesBefore('backMatterAt'), linear].filter(
    (page) => page > total * MIN_MAIN_SHARE,
  );
  let end = Math.min(total, pagesBefore('licenceAt').at(-1) || total, ...ends);
  // Notes end the main text only if nothing of it follows them.
  for (const [section, { notes }] of [...measures.entries()].reverse())
    for (const span of [...notes].reverse())
      if (pageBefore(section, span.end) >= end) end = Math.min(end, pageBefore(section, span.start) || end);
  return end;
}
