/** In a reflowable book a page is this much visible text, so that pages are the same at every text size. */
export const PAGE_CHARS = 1500;
/** A book whose sections hold no more text than this on average is one of pictures or fixed pages. */
const FIXED_SECTION_CHARS = 50;

/** Each section starts a new page, and has at least one. */
export const pagesIn = (length: number): number => Math.max(1, Math.ceil(length / PAGE_CHARS));

/** The first page of each section, and last the page after the book's end. */
export function firstPages(sectionLengths: number[]): number[] {
  let page = 1;
  return [page, ...sectionLengths.map((length) => (page += pagesIn(length)))];
}

/** Each kind of page has a reading speed of its own. */
export const LAYOUTS = ['flowing', 'fixed', 'paper'] as const;
export type Layout = (typeof LAYOUTS)[number];

/** A PDF has no sections, and a fixed-layout section counts no characters. A book without a file is read on paper. */
export function layoutOf(edition: { sectionLengths: number[] } | null): Layout {
  if (!edition) return 'paper';
  const lengths = edition.sectionLengths;
  return lengths.reduce((sum, length) => sum + length, 0) > lengths.length * FIXED_SECTION_CHARS
    ? 'flowing'
    : 'fixed';
}

/** The characters on a page of flowing text. Only the last page of a section has fewer than a full page's. */
export function charsOnPage(sectionLengths: number[], page: number): number {
  let pagesToSkip = page - 1;
  for (const length of sectionLengths) {
    if (pagesToSkip < pagesIn(length)) return Math.min(PAGE_CHARS, length - pagesToSkip * PAGE_CHARS);
    pagesToSkip -= pagesIn(length);
  }
  return PAGE_CHARS;
}
