import type { Place } from '@protocol';
import { chapterOn } from '../reading/chapters';
import { excerpt, firstWords } from '../reading/passages';
import type { PdfBook } from './book';
import type { Shown } from './mode';
import { lastLinesOf } from './prose';

/** `wanted` is the page that the reader went to, which names the screen even if an earlier page's last lines are on it. */
export function describePlace(
  book: PdfBook,
  shown: Shown,
  wanted: number | null,
): Omit<Place, 'locator' | 'bookmarks'> {
  const { spans, pagesBefore, pagesThrough, smallText } = shown;
  const first = spans.find(({ page }) => page.number === wanted) ?? spans[0];
  const [page, lastPage] = [first.page.number, (spans.at(-1) ?? first).page.number];
  const { chapter, next } = chapterOn(book.starts, page, lastPage + 1);
  const chapterEndPage = (next?.position ?? book.count + 1) - 1;
  return {
    page,
    lastPage,
    pageLabel: book.labelOf(page),
    pagesBefore,
    pagesThrough,
    quote: excerpt(first.page.text, firstWords(first.page.text, first.start)),
    inNotes: false,
    chapter,
    chapterEndPage,
    chapterSpan: {
      from: (book.starts.find(({ id }) => id === chapter?.id)?.position ?? 1) - 1,
      to: chapterEndPage,
    },
    screensLeft: Math.max(
      0,
      Math.ceil((chapterEndPage - pagesThrough) / Math.max(0.1, pagesThrough - pagesBefore)),
    ),
    lastLines: lastLinesOf(spans),
    atEnd: pagesThrough >= book.count,
    smallText,
  };
}
