import type { Marks, Passage, Place } from '@protocol';
import type { BookText } from '../reading/book-view';
import { excerpt, firstWords, lastLines } from '../reading/passages';
import type { Span } from '../reading/text-map';
import type { Contents } from './contents';
import type { TextPoint } from './flow-source';
import { isLastPart, type Layout, type Shown } from './layout';
import { isInView, textLocator } from './locators';
import type { Publication } from './publication';
import { LICENCE_ID } from './markup';

/** A screen that holds less than this much of a page is not typical of its chapter. */
const MIN_SCREEN_PAGES = 0.15;

/** How many pages lie before an offset, with the part of its own page. */
export function pagesBefore(book: Publication, { section, offset }: TextPoint): number {
  const page = book.pageAt(section, offset);
  const { pageStarts = [], length = 0 } = book.known.get(section) ?? {};
  const index = page - (book.firstPages[section] ?? 1);
  const start = pageStarts[index] ?? 0;
  const end = page < book.lastPageOf(section) ? (pageStarts[index + 1] ?? length) : length;
  return page - 1 + Math.min(0.999, (offset - start) / Math.max(1, end - start));
}

function isInNotes(book: Publication, { section, offset }: TextPoint): boolean {
  const { notes = [], anchors } = book.known.get(section) ?? {};
  const marked = (book.outline.notes ?? []).filter((link) => book.sectionOf(link) === section);
  const licence = anchors?.get(LICENCE_ID)?.offset ?? Infinity;
  return (
    !book.item(section).linear ||
    notes.some(({ start, end }) => start <= offset && offset < end) ||
    (offset < licence && marked.some(({ fragment }) => offset >= (anchors?.get(fragment)?.offset ?? 0)))
  );
}

/** How much white space stands at an offset. A screen begins at its first word, where the one before it ends. */
const spaceAt = ({ frame }: Shown, offset: number): number => frame.map.text.slice(offset).search(/\S|$/);

export function pointsOf(shown: [Shown, ...Shown[]]): { from: TextPoint; to: TextPoint } {
  const [first] = shown;
  const last = shown.at(-1) ?? first;
  const space = Math.min(spaceAt(first, first.span.start), first.span.end - first.span.start);
  return {
    from: { section: first.frame.unit.section, offset: first.frame.start + first.span.start + space },
    to: { section: last.frame.unit.section, offset: last.frame.start + last.span.end },
  };
}

const isBefore = (a: TextPoint, b: TextPoint): boolean => (a.section - b.section || a.offset - b.offset) < 0;

/** Exact at the chapter's last screen, and before it reckoned from how much this screen holds. */
function screensLeft(
  book: Publication,
  last: Shown,
  screen: ReturnType<typeof pointsOf>,
  next: TextPoint | null,
): number {
  const end = next ? pagesBefore(book, next) : book.lastPageOf(book.outline.spine.length - 1);
  const finishesSection = last.toEnd && isLastPart(book, last.frame.unit);
  const through = finishesSection ? book.lastPageOf(screen.to.section) : pagesBefore(book, screen.to);
  const textBetween =
    next?.section === screen.to.section
      ? last.frame.map.text.slice(last.span.end, next.offset - last.frame.start)
      : 'any';
  if (through >= end || (!last.toEnd && !textBetween.trim())) return 0;
  return Math.ceil((end - through) / Math.max(MIN_SCREEN_PAGES, through - pagesBefore(book, screen.from)));
}

export function describePlace(
  book: Publication,
  contents: Contents,
  layout: Layout,
  locator: string,
  marks: Marks,
): Place {
  const shown = layout.shown();
  const [first] = shown;
  const last = shown.at(-1) ?? first;
  const { from, to } = pointsOf(shown);
  const atSectionEnd = last.toEnd && isLastPart(book, last.frame.unit);
  const lastSection = book.outline.spine.length - 1;
  const atEnd = atSectionEnd && to.section === lastSection;
  // A chapter that is only coming into a scroll from below is not yet the one being read.
  const { chapter, start, next } = contents.around(from, layout.pans && !atEnd ? from : to);

  const page = book.pageAt(from.section, from.offset);
  const lastPage = atSectionEnd
    ? book.lastPageOf(to.section)
    : Math.max(page, book.pageAt(to.section, to.offset - 1));
  const endPage = !next
    ? book.lastPageOf(lastSection)
    : next.offset > 0
      ? book.pageAt(next.section, next.offset - 1)
      : book.lastPageOf(next.section - 1);
  const withText =
    shown.findLast(({ frame, span }) => frame.map.text.slice(span.start, span.end).trim()) ?? last;

  return {
    locator,
    page,
    lastPage,
    pagesBefore: pagesBefore(book, from),
    pagesThrough: atSectionEnd
      ? lastPage
      : pagesBefore(book, { ...to, offset: to.offset + spaceAt(last, last.span.end) }),
    quote: excerpt(first.frame.map.text, firstWords(first.frame.map.text, first.span.start)),
    inNotes: isInNotes(book, from),
    chapter,
    chapterSpan: {
      from: pagesBefore(book, start),
      to: next ? pagesBefore(book, next) : book.lastPageOf(lastSection),
    },
    chapterEndPage: Math.max(page, endPage),
    screensLeft: next && isBefore(next, to) ? 0 : screensLeft(book, last, { from, to }, next),
    lastLines: lastLines(withText.frame.map.text, withText.span),
    bookmarks: marks.bookmarks
      .filter((bookmark) => isInView(book, layout, bookmark.locator))
      .map(({ id }) => id),
    atEnd,
  };
}

/** `text` begins at `base` in its section, and `span` is in `text`. */
export function describePassage(
  book: Publication,
  contents: Contents,
  at: { section: number; base: number; text: string; span: Span; locator: string },
): Passage {
  const point = { section: at.section, offset: at.base + at.span.start };
  return {
    locator: at.locator,
    ...excerpt(at.text, at.span),
    page: book.pageAt(point.section, point.offset),
    pagesBefore: pagesBefore(book, point),
    chapter: contents.chapterAt(point)?.title ?? '',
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
