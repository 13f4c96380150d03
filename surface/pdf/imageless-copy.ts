import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PageTexts } from './page-texts';

/** It holds all that it has read of the file, so it is closed once it has been left alone this long. */
const IDLE_MS = 3000;

/** A scanned book opened a second time for a search, since pdf.js decodes every image of a page that it reads. */
export class ImagelessCopy {
  private texts: Promise<PageTexts> | undefined;
  private readers = 0;
  private closing = 0;

  constructor(private readonly open: () => Promise<PDFDocumentProxy>) {}

  async read<Result>(work: (texts: PageTexts) => Promise<Result>): Promise<Result> {
    clearTimeout(this.closing);
    this.readers++;
    try {
      return await work(await (this.texts ??= this.open().then((pdf) => new PageTexts(pdf))));
    } finally {
      if (--this.readers === 0) this.closing = window.setTimeout(() => this.close(), IDLE_MS);
    }
  }

  close(): void {
    // One that failed to open has failed its search, and holds nothing.
    this.texts?.then(
      ({ pdf }) => pdf.loadingTask.destroy(),
      () => {},
    );
    this.texts = undefined;
  }
}
