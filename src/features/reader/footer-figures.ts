import type { Place } from '@protocol';
import { minutesFor, pagesLeft } from '@/domain/pace';
import { labelOf, lastLabel } from '@/domain/page-labels';
import type { ReadingState } from './reading';

/** The page of the screen's first word, and a range only where two pages stand side by side. */
export function pageText(
  { page, lastPage }: Place,
  { abilities, pageLabels }: Pick<ReadingState, 'abilities' | 'pageLabels'>,
  totalPages: number,
): string {
  const pages = abilities.showsTwoPages && lastPage > page ? [page, lastPage] : [page];
  return `${pages.map((each) => labelOf(pageLabels, each)).join('–')} / ${lastLabel(pageLabels, totalPages)}`;
}

/** How much of the chapter is read at the end of this screen, from 0 to 1. */
export function chapterShare({ pagesThrough, chapterSpan, chapterEndPage }: Place): number {
  const { from, to } = chapterSpan ?? { from: 0, to: chapterEndPage };
  return to > from ? Math.min(1, Math.max(0, (pagesThrough - from) / (to - from))) : 1;
}

/** Reckoned from where the reader last moved to, so that a new text size changes neither. Null until that is known. */
export function minutesLeft(
  { movedTo, chapterEnd }: Pick<ReadingState, 'movedTo' | 'chapterEnd'>,
  mainEndPage: number,
  pageMs: number | undefined,
): { book: number; chapter: number } | null {
  if (!movedTo || pageMs === undefined) return null;
  const book = minutesFor(pagesLeft(movedTo.page, mainEndPage), pageMs);
  const chapter = Math.max(1, minutesFor(chapterEnd - movedTo.pagesBefore, pageMs));
  // The last chapter may run on into a licence, which is no part of the book's time.
  return { book, chapter: book > 0 ? Math.min(book, chapter) : chapter };
}
