/** In a reflowable book a page is this much visible text, so that pages are the same at every text size. */
export const PAGE_CHARS = 1500;

/** Each section starts a new page, and has at least one. */
export const pagesIn = (length: number): number => Math.max(1, Math.ceil(length / PAGE_CHARS));

/** The first page of each section, and last the page after the book's end. */
export function firstPages(sectionLengths: number[]): number[] {
  let page = 1;
  return [page, ...sectionLengths.map((length) => (page += pagesIn(length)))];
}
