/** Where some minutes of reading lead, at the reader's own speed. */
import { MINUTE_MS } from './duration';
import { minutesFor, pagesLeft } from './pace';

const MAX_CHAPTER_MINUTES = 120;
const NEAR_END_MINUTES = 10;

export interface Outlook {
  page: number;
  /** Null outside any chapter. */
  chapterEndPage: number | null;
  bookEndPage: number;
  pageMs: number;
}

/** Past the main text, the end is that of the whole book. */
export function outlookFrom(
  book: { mainEndPage: number; totalPages: number },
  page: number,
  chapterEndPage: number | null,
  pageMs: number,
): Outlook {
  const bookEndPage = page > book.mainEndPage ? book.totalPages : book.mainEndPage;
  return { page, chapterEndPage, bookEndPage, pageMs };
}

export interface Forecast {
  pages: number;
  toPage: number;
  reach: 'page' | 'chapterEnd' | 'intoChapter' | 'bookEnd';
  /** The title of the chapter that it ends, or leads into. */
  chapter?: string;
}

/** Where some minutes of reading lead. `contents` is in reading order, with each entry's first page. */
export function forecast(
  minutes: number,
  { page, bookEndPage, pageMs }: Outlook,
  contents: { title: string; page: number | null }[],
): Forecast {
  const possible = Math.max(1, Math.round((minutes * MINUTE_MS) / pageMs));
  const toPage = Math.min(bookEndPage, page + possible - 1);
  const reached = { pages: pagesLeft(page, toPage), toPage };
  if (toPage === bookEndPage) return { ...reached, reach: 'bookEnd' };

  const chapterOn = (at: number) => contents.filter((entry) => entry.page !== null && entry.page <= at).pop();
  const chapter = chapterOn(toPage);
  if (!chapter) return { ...reached, reach: 'page' };
  if (chapter !== chapterOn(toPage + 1)) return { ...reached, reach: 'chapterEnd', chapter: chapter.title };
  if (chapter !== chapterOn(page)) return { ...reached, reach: 'intoChapter', chapter: chapter.title };
  return { ...reached, reach: 'page' };
}

function chapterMinutes({ page, chapterEndPage, pageMs }: Outlook, limit: number): number | null {
  if (chapterEndPage === null) return null;
  const minutes = Math.max(1, minutesFor(pagesLeft(page, chapterEndPage), pageMs));
  return minutes <= limit ? minutes : null;
}

/** Null where the chapter is too long for one sitting. */
export const minutesToChapterEnd = (outlook: Outlook): number | null =>
  chapterMinutes(outlook, MAX_CHAPTER_MINUTES);

/** Null unless the chapter's end is near. */
export const minutesToNearEnd = (outlook: Outlook): number | null =>
  chapterMinutes(outlook, NEAR_END_MINUTES);
