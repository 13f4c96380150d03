import type { Book } from '@/data/library/books';
import { getMsPerPage } from '@/data/stats/sessions';
import { minutesFor, pagesLeft } from '@/domain/pace';
import { useLive } from '../live';

/** From a page to the end of the main text, at the reader's own speed. Undefined while that loads. */
export function useMinutesLeft(book: Pick<Book, 'format' | 'mainEndPage'>, page: number): number | undefined {
  const pageMs = useLive(getMsPerPage, book.format);
  return pageMs === undefined ? undefined : minutesFor(pagesLeft(page, book.mainEndPage), pageMs);
}
