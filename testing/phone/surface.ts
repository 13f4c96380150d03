/** What the stand-in surface answers where a test has set nothing: a book that is shown one page a screen. */
import type { Handlers, Place, Target } from '@protocol';

const PAGES = 20;

export const linesOn = (page: number): string => `So ended page ${page}.`;

export const placeOn = (page: number): Place => ({
  locator: String(page),
  page,
  lastPage: page,
  pagesBefore: page - 1,
  pagesThrough: page,
  quote: { before: '', text: `So began page ${page}.`, after: '' },
  inNotes: false,
  chapter: { id: Math.ceil(page / 7), title: `Chapter ${Math.ceil(page / 7)}` },
  chapterEndPage: Math.ceil(page / 7) * 7,
  screensLeft: 0,
  lastLines: linesOn(page),
  bookmarks: [],
  atEnd: false,
});

/** A locator is a number, whose whole part is the page. */
export const pageOf = (target: Target): number =>
  'page' in target
    ? target.page
    : 'locator' in target
      ? Math.floor(Number(target.locator)) || 1
      : target.chapter * 7 + 1;

/** Every other call that a test's book can meet is answered with null, as in the real surface. */
export const defaultAnswers: Partial<Handlers> = {
  open: ({ at }) => ({ place: placeOn(pageOf(at)), direction: 'ltr' }),
  goTo: (at) => placeOn(pageOf(at)),
  beforeText: () => false,
  linesBefore: () => '',
  search: () => ({ hits: [], total: 0 }),
  sentences: () => [],
  contents: () => [0, 1, 2].map((id) => ({ id, title: `Chapter ${id + 1}`, depth: 0, page: id * 7 + 1 })),
  locate: ({ quotes }) =>
    quotes.map(({ progression, ...quote }) => {
      const { locator, page, pagesBefore, chapter } = placeOn(
        Math.min(PAGES, Math.floor(progression * PAGES) + 1),
      );
      return {
        found: true,
        passage: { ...quote, locator, page, pagesBefore, chapter: chapter?.title ?? '' },
      };
    }),
};
