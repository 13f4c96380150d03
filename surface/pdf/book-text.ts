import type { ContentsEntry, Passage } from '@protocol';
import type { BookText } from '../reading/book-view';
import { chapterOn, type ChapterStart } from '../reading/chapters';
import { excerpt } from '../reading/passages';
import type { Span } from '../reading/text-map';
import type { Searchable } from '../reading/text-search';
import { spanLocator } from './locators';

/** A word that the page hyphenates at the end of a line is one word. */
export const unhyphenated = (text: string): string =>
  text.replace(/(?<=\p{Ll})-\n(?=\p{Ll})/gu, '\u00ad\u00ad');

export const chapterStarts = (outline: ContentsEntry[]): ChapterStart[] =>
  outline.flatMap(({ id, title, page }) => (page === null ? [] : { id, title, position: page }));

export function describePassage(starts: ChapterStart[], page: number, text: string, span: Span): Passage {
  return {
    locator: spanLocator(page, span),
    ...excerpt(unhyphenated(text), span),
    page,
    pagesBefore: page - 1 + span.start / (text.length + 1),
    chapter: chapterOn(starts, page, page + 1).chapter?.title ?? '',
  };
}

export const bookText = (
  count: number,
  starts: ChapterStart[],
  textOf: (page: number) => Promise<Searchable>,
): BookText => ({
  count,
  piece: (index) => textOf(index + 1),
  passage: async (index, span) => describePassage(starts, index + 1, (await textOf(index + 1)).text, span),
});
