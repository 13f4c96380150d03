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
import { ImagelessCopy } from './imageless-copy';
import { locatorOf } from './locators';
import { readOutline } from './outline';
import { PageTexts } from './page-texts';
import { pieceOf, spansOfPiece } from './pieces';

type Open = (options: { withoutImages: boolean }) => Promise<PDFDocumentProxy>;

/** One or two are a book's covers. */
const SCANS_OF_A_SCANNED_BOOK = 3;

/** How many pages lie before an offset, with the part of its own page. */
export const pagesBefore = ({ number, mainEnd }: PageText, offset: number): number =>
  number - 1 + Math.min(1, offset / Math.max(1, mainEnd));

/** Spans that follow each other, with what joins them where one page's end cut a paragraph or a word. */
export function partsOf(spans: PageSpan[]): Part[] {
  const parts = spans.map((span) => ({ ...span, glue: '' }));
  parts.forEach((part, index) => {
    const before = parts[index - 1];
    if (!before) return;
    const seam = seamOf(before.page, part.page, part.start > part.page.mainEnd ? 'notes' : 'main');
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
  /** The pieces that were read from the copy, whose offsets hold only there. */
  private readonly fromCopy = new Set<number>();
  private readonly copy: ImagelessCopy;

  private constructor(
    open: Open,
    readonly pdf: PDFDocumentProxy,
    readonly outline: ContentsEntry[],
    /** The numbers that are printed on its pages, unless they are just those of their order. */
    readonly labels: string[] | null,
  ) {
    this.count = pdf.numPages;
    this.texts = new PageTexts(pdf);
    this.copy = new ImagelessCopy(() => open({ withoutImages: true }));
    this.starts = outline.flatMap(({ id, title, page }) =>
      page === null ? [] : { id, title, position: page },
    );
  }

  static async of(open: Open): Promise<PdfBook> {
    const pdf = await open({ withoutImages: false });
    // Damaged labels leave the pages with the numbers of their order.
    const [outline, stated] = await Promise.all([readOutline(pdf), pdf.getPageLabels().catch(() => null)]);
    const labels = stated?.map((label, index) => label.trim() || String(index + 1));
    return new PdfBook(
      open,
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
    if (!this.searchables.has(index) && this.texts.scans.size >= SCANS_OF_A_SCANNED_BOOK)
      this.fromCopy.add(index);
    const piece =
      this.searchables.get(index) ?? this.partsOfPiece(index).then((parts) => searchable(wordsOf(parts)));
    this.searchables.set(index, piece);
    return piece;
  }

  async passage(index: number, span: Span): Promise<Passage> {
    const [first, ...others] = spansOfPiece(await this.partsOfPiece(index), span);
    return this.passageOf([first ?? { page: await this.texts.of(index + 1), start: 0, end: 0 }, ...others]);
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
    this.copy.close();
  }

  private partsOfPiece(index: number): Promise<Part[]> {
    const read = async ({ of }: PageTexts) =>
      pieceOf(
        ...(await Promise.all([
          index > 0 ? of(index) : null,
          of(index + 1),
          index + 1 < this.count ? of(index + 2) : null,
        ])),
      );
    return this.fromCopy.has(index) ? this.copy.read(read) : read(this.texts);
  }
}
