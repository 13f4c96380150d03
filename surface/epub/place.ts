import type { Marks, Passage, Place } from '@protocol';
import { PAGE_CHARS } from '@/domain/pages';
import type { BookText } from '../reading/book-view';
import { excerpt, firstWords, lastLines } from '../reading/passages';
import type { Span } from '../reading/text-map';
import type { Contents } from './contents';
import type { Unit } from './frame';
import type { Leaf } from './leaf';
import { isInView, textLocator } from './locators';
import type { Publication } from './publication';

export const isLastPart = (book: Publication, { section, part }: Unit): boolean =>
  part + 1 >= (book.known.get(section)?.parts.length ?? 1);

/** How many pages lie before an offset, with the part of its own page. */
function pagesBefore(book: Publication, section: number, offset: number): number {
  const page = book.pageAt(section, offset);
  const starts = book.known.get(section)?.pageStarts ?? [];
  const index = page - (book.firstPages[section] ?? 1);
  const start = starts[index] ?? 0;
  const length = (starts[index + 1] ?? start + 2 * PAGE_CHARS) - start;
  return page - 1 + Math.min(0.999, (offset - start) / length);
}

export function describePlace(
  book: Publication,
  contents: Contents,
  leaf: Leaf,
  locator: string,
  marks: Marks,
): Place {
  const [first] = leaf.frames;
  const last = leaf.frames.at(-1) ?? first;
  const { section } = last.unit;
  const span = leaf.span();
  const atLeafEnd = leaf.after('forward') === null;
  const atSectionEnd = atLeafEnd && isLastPart(book, last.unit);
  const { chapter, next } = contents.around(section, {
    start: last.start + span.start,
    end: last.start + span.end,
  });

  const page = book.pageAt(first.unit.section, first.start + span.start);
  const lastPage = atSectionEnd
    ? book.lastPageOf(section)
    : Math.max(page, book.pageAt(section, last.start + span.end - 1));
  const endPage = !next
    ? book.lastPageOf(book.outline.spine.length - 1)
    : next.offset > 0
      ? book.pageAt(next.section, next.offset - 1)
      : book.lastPageOf(next.section - 1);
  const chapterEndPage = Math.max(lastPage, endPage);

  // Screens are counted in the part that is laid out, and beyond it reckoned from how much they hold here.
  const endsHere = next?.section === section && next.offset < last.start + last.map.text.length;
  const screensHere = leaf.screensUntil(
    endsHere
      ? leaf.positionOf(last.map.text.slice(0, next.offset - last.start).trimEnd().length - 1)
      : leaf.lastPosition,
  );
  const pagesBeyond = endsHere
    ? 0
    : Math.max(0, chapterEndPage - book.pageAt(section, last.start + last.map.text.length));
  const screenChars = Math.max(span.end - span.start, PAGE_CHARS / 3);
  const pagesPerScreen = book.item(section).fixed
    ? leaf.frames.length
    : (leaf.lastPosition > 0 ? last.map.text.length / (leaf.screenCount - 0.5) : screenChars) / PAGE_CHARS;

  return {
    locator,
    page,
    lastPage,
    pagesBefore: pagesBefore(book, first.unit.section, first.start + span.start),
    pagesThrough: atSectionEnd ? lastPage : pagesBefore(book, section, last.start + span.end),
    quote: excerpt(first.map.text, firstWords(first.map.text, span.start)),
    inNotes: !book.item(first.unit.section).linear,
    chapter,
    chapterEndPage,
    screensLeft: screensHere + Math.ceil(pagesBeyond / Math.max(pagesPerScreen, 0.05)),
    lastLines: lastLines(last.map.text, span),
    bookmarks: marks.bookmarks
      .filter((bookmark) => isInView(book, leaf, bookmark.locator))
      .map(({ id }) => id),
    atEnd: atSectionEnd && section === book.outline.spine.length - 1,
  };
}

/** `text` begins at `base` in its section, and `span` is in `text`. */
export function describePassage(
  book: Publication,
  contents: Contents,
  at: { section: number; base: number; text: string; span: Span; locator: string },
): Passage {
  const offset = at.base + at.span.start;
  return {
    locator: at.locator,
    ...excerpt(at.text, at.span),
    page: book.pageAt(at.section, offset),
    pagesBefore: pagesBefore(book, at.section, offset),
    chapter: contents.around(at.section, { start: offset, end: offset }).chapter?.title ?? '',
  };
}

export const bookText = (book: Publication, contents: Contents): BookText => ({
  count: book.outline.spine.length,
  piece: (section) => book.text(section),
  async passage(section, span) {
    const { text } = await book.text(section);
    return describePassage(book, contents, {
      section,
      base: 0,
      text,
      span,
      locator: textLocator(section, span),
    });
  },
});
