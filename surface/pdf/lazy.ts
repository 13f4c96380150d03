import type { Format } from '../reading/book-view';
import { oneLine } from '../reading/passages';
import { bookText, chapterStarts } from './book-text';
import { openDocument } from './document';
import { readOutline } from './outline';
import { selecting } from './page';
import css from './pages.css';
import { paint, WHOLE_PAGE } from './paint';
import { pageTexts } from './text';
import { PdfView } from './view';

const COVER_HEIGHT = 600;
/** What programs write when they were given no title. */
const NO_TITLE = /^(untitled|unknown|unbenannt)$|^Microsoft Word - |\.(docx?|dvi|indd|qxd|tex|rtf)$/i;

document.head.append(Object.assign(document.createElement('style'), { textContent: css }));
document.addEventListener('selectionchange', () =>
  document.documentElement.classList.toggle('selecting', selecting()),
);

export const pdf: Format = {
  async inspect(file, password) {
    const opened = await openDocument(file, password);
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
        await opened.getPage(1);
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
        const canvas = await paint(await opened.getPage(1), WHOLE_PAGE, COVER_HEIGHT, 'print').catch(
          () => null,
        );
        return canvas && new Promise((resolve) => canvas.toBlob(resolve));
      },
      close: () => void opened.loadingTask.destroy(),
    };
  },

  async withText(file, { password }, work) {
    const opened = await openDocument(await file(), password);
    try {
      return await work(
        bookText(opened.numPages, chapterStarts(await readOutline(opened)), pageTexts(opened)),
      );
    } finally {
      void opened.loadingTask.destroy();
    }
  },

  async open(file, opening, host) {
    const opened = await openDocument(await file(), opening.password);
    const view = new PdfView(opened, await readOutline(opened), opening, host);
    await view.goTo(opening.at).catch((error: unknown) => {
      view.close();
      throw error;
    });
    return view;
  },
};
