/** Where the text view's sections begin. Each starts a new screen, so they are long, and begin at headings where they can. */
import { floats } from '../analysis/blocks';
import { blocksOf, seamOf } from '../analysis/flow';
import type { PdfBook } from '../book';
import { blockAt } from '../geometry';

export interface Cut {
  page: number;
  /** Where on the page, or that it is at its first heading. */
  offset: number | 'heading';
}

const FIRST_PAGES = 3;
const MIN_PAGES = 4;
const MAX_PAGES = 12;

/** The start of the paragraph that holds an offset, as far back as the page before. */
export async function paragraphStart({ texts }: PdfBook, number: number, offset: number): Promise<Cut> {
  const page = await texts.of(number);
  const mark = page.marks.find(({ label }) => label === blockAt(page, offset)?.note);
  const main = blocksOf(page, 'main');
  const block = blockAt(page, mark ? mark.offset - 1 : Math.min(offset, page.mainEnd - 1));
  const isFirst = main.every((other) => floats(other) || other.start >= (block?.start ?? 0));
  const before = isFirst && number > 1 ? await texts.of(number - 1) : null;
  const open =
    before && seamOf(before, page) ? blocksOf(before, 'main').findLast((other) => !floats(other)) : null;
  if (open) return { page: number - 1, offset: open.start };
  // A heading stays with its text.
  const above = main.filter((other) => other.start < (block?.start ?? 0)).at(-1);
  return { page: number, offset: above?.kind === 'heading' ? above.start : (block?.start ?? 0) };
}

/** A short section begins at `place`, so that the first screen waits for only a few pages. */
export function chooseCuts(pageCount: number, chapterPages: number[], place: Cut): Cut[] {
  // Near the book's start, nothing is gained by it.
  const fixed: Cut[] = [{ page: 1, offset: 0 }, ...(place.page > 2 ? [place] : [])];
  for (const page of [...chapterPages].sort((a, b) => a - b))
    if (fixed.every((cut) => Math.abs(cut.page - page) >= MIN_PAGES)) fixed.push({ page, offset: 'heading' });
  const soon = place.page + FIRST_PAGES;
  const endsSoon = soon >= pageCount || fixed.some(({ page }) => page > place.page && page <= soon + 1);
  if (!endsSoon) fixed.push({ page: soon, offset: 'heading' });
  return fixed
    .sort((a, b) => a.page - b.page)
    .flatMap((cut, index) => {
      const pages = (fixed[index + 1]?.page ?? pageCount + 1) - cut.page;
      const count = Math.ceil(pages / MAX_PAGES);
      const later = Array.from({ length: count - 1 }, (_, step): Cut => ({
        page: cut.page + Math.round(((step + 1) * pages) / count),
        offset: 'heading',
      }));
      return [cut, ...later];
    });
}
