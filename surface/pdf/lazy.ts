import type { OpenFlow } from '../epub/flow-source';
import type { Format } from '../reading/book-view';
import { oneLine } from '../reading/passages';
import { PdfBook } from './book';
import { explainFailure, openDocument } from './document';
import { selecting } from './page-view/page';
import css from './page-view/pages.css';
import { paint, WHOLE_PAGE } from './paint';
import { PdfView } from './view';

const COVER_HEIGHT = 600;
/** What programs write when they were given no title. */
const NO_TITLE = /^(untitled|unknown|unbenannt)$|^Microsoft Word - |\.(docx?|dvi|indd|qxd|tex|rtf)$/i;

document.head.append(Object.assign(document.createElement('style'), { textContent: css }));
document.addEventListener('selectionchange', () =>
  document.documentElement.classList.toggle('selecting', selecting()),
);

/** The paginator is handed in, since this folder is bundled apart and must not bring a second one. */
export const pdfFormat = (openFlow: OpenFlow, worker: Worker): Format => ({
  async inspect(file, password) {
    const opened = await openDocument(worker, file, password);
    return {
      async facts() {
        const { info, metadata } = await opened.getMetadata();
        const field = (key: string, xmp: string) => {
          const stated: unknown = (info as Record<string, unknown>)[key] || metadata?.get(xmp);
          return [stated]
            .flat()
            .flatMap(
              (value) => (typeof value === 'string' && oneLine(value.replaceAll('\0', '')).trim()) || [],
            );
        };
        const [title = ''] = field('Title', 'dc:title');
        // A file whose first page can't be found is no book.
        await opened.getPage(1).catch((cause: unknown) => {
          throw explainFailure(cause);
        });
        return {
          title: NO_TITLE.test(title) ? '' : title,
          authors: field('Author', 'dc:creator'),
          language: field('Language', 'dc:language')[0] ?? null,
          identifiers: [],
          titleDirection: null,
          authorDirection: null,
          totalPages: opened.numPages,
          mainEndPage: opened.numPages,
          sectionLengths: [],
        };
      },
      async cover() {
        // A cover is stored and synced in the open, so it would give away what the password protects.
        if (password) return null;
        // A first page that can't be drawn gets the typographic cover, and says so when it is read.
        const painted = await opened
          .getPage(1)
          .then((page) => paint(page, WHOLE_PAGE, COVER_HEIGHT, 'print'))
          .catch(() => null);
        return painted && new Promise((resolve) => painted.canvas.toBlob(resolve));
      },
      close: () => void opened.loadingTask.destroy(),
    };
  },

  async withText(file, { password }, work) {
    const book = await PdfBook.of(async (options) => openDocument(worker, await file(), password, options));
    return work(book).finally(() => book.close());
  },

  async open(file, opening, host) {
    const book = await PdfBook.of(async (options) =>
      openDocument(worker, await file(), opening.password, options),
    );
    return PdfView.open(book, opening, host, openFlow).catch((cause: unknown) => {
      book.close();
      throw explainFailure(cause);
    });
  },
});
