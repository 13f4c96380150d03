import type { Book } from '@/data/library/books';
import { getMsPerPage } from '@/data/stats/sessions';
import { minutesFor, pagesLeft } from '@/domain/pace';
import { layoutOf } from '@/domain/pages';
import { useLive } from '../live';

/** From a page to the end of the main text, at the reader's own speed. Undefined while that loads. */
export function useMinutesLeft(
  book: Pick<Book, 'edition' | 'mainEndPage'>,
  page: number,
): number | undefined {
  const pageMs = useLive(getMsPerPage, layoutOf(book.edition));
  return pageMs === undefined ? undefined : minutesFor(pagesLeft(page, book.mainEndPage), pageMs);
}
