import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { ContentsEntry, Passage, Place } from '@protocol';
import type { BookText } from '../reading/book-view';
import { chapterOn, type ChapterStart } from '../reading/chapters';
import { excerpt } from '../reading/passages';
import { BLOCK_BREAK, type Span } from '../reading/text-map';
import { searchable, type Searchable } from '../reading/text-search';
import { seamOf, wordsOf, type Part } from './analysis/flow';
import type { PageText } from './analysis/types';
import { rectsOf, type PageSpan } from './geometry';
import { locatorOf } from './locators';
import { readOutline } from './outline';
import { PageTexts } from './page-texts';

/** How many pages lie before an offset, with the part of its own page. */
export const pagesBefore = ({ number, mainEnd }: PageText, offset: number): number =>
  number - 1 + Math.min(1, offset / Math.max(1, mainEnd));

/** Spans that follow each other, with what joins them where one page's end cut a paragraph or a word. */
export function partsOf(spans: PageSpan[]): Part[] {
  const parts = spans.map((span) => ({ ...span, glue: '' }));
  parts.forEach((part, index) => {
    const before = parts[index - 1];
    if (!before) return;
    const seam = seamOf(before.page, part.page);
    part.glue = seam?.glue ?? BLOCK_BREAK;
    if (seam?.cut && before.page.text[before.end - 1] === '-') before.end--;
  });
  return parts;
}

/** What a PDF is, whichever way it is shown. */
export class PdfBook implements BookText {
  readonly count: number;
  readonly texts: PageTexts;
  readonly starts: ChapterStart[];
  private readonly searchables = new Map<number, Promise<Searchable>>();

  private constructor(
    readonly pdf: PDFDocumentProxy,
    readonly outline: ContentsEntry[],
    /** The numbers that are printed on its pages, unless they are just those of their order. */
    readonly labels: string[] | null,
  ) {
    this.count = pdf.numPages;
    this.texts = new PageTexts(pdf);
    this.starts = outline.flatMap(({ id, title, page }) =>
      page === null ? [] : { id, title, position: page },
    );
  }

  static async of(pdf: PDFDocumentProxy): Promise<PdfBook> {
    // Damaged labels leave the pages with the numbers of their order.
    const [outline, stated] = await Promise.all([readOutline(pdf), pdf.getPageLabels().catch(() => null)]);
    const labels = stated?.map((label, index) => label.trim() || String(index + 1));
    return new PdfBook(
      pdf,
      outline,
      labels?.some((label, index) => label !== String(index + 1)) ? labels : null,
    );
  }

  labelOf(page: number): string | null {
    return this.labels?.[page - 1] ?? null;
  }

  chapterAt(page: number): Place['chapter'] {
    return chapterOn(this.starts, page, page + 1).chapter;
  }

  piece(index: number): Promise<Searchable> {
    const piece =
      this.searchables.get(index) ?? this.texts.of(index + 1).then(({ text }) => searchable(text));
    this.searchables.set(index, piece);
    return piece;
  }

  async passage(index: number, span: Span): Promise<Passage> {
    return this.passageOf([{ ...span, page: await this.texts.of(index + 1) }]);
  }

  passageOf(spans: [PageSpan, ...PageSpan[]]): Passage {
    const [first] = spans;
    const last = spans.at(-1) ?? first;
    const { number } = first.page;
    const before = first.page.text.slice(0, first.start);
    const words = wordsOf(partsOf(spans));
    const after = last.page.text.slice(
      last.end,
      last.end <= last.page.mainEnd ? last.page.mainEnd : undefined,
    );
    return {
      ...excerpt(before + words + after, { start: before.length, end: before.length + words.length }),
      locator: locatorOf(
        ...spans.map(({ page, ...span }) => ({ page: page.number, rects: rectsOf(page, span) })),
      ),
      page: number,
      pageLabel: this.labelOf(number),
      pagesBefore: number - 1 + first.start / (first.page.text.length + 1),
      chapter: this.chapterAt(number)?.title ?? '',
    };
  }

  close(): void {
    void this.pdf.loadingTask.destroy();
  }
}
