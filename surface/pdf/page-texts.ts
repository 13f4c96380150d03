import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { loadBlob, once } from '../load';
import { analyse, NEIGHBOUR_PAGES } from './analysis/analyse';
import { englishDictionary } from './analysis/english';
import { survey, type Survey } from './analysis/survey';
import type { PageContent, PageText } from './analysis/types';
import { readContent } from './content/read-content';

const KEPT_SURVEYS = 24;
const KEPT_TEXTS = 24;
/** A4, in points. */
export const USUAL_PAGE = { width: 595, height: 842 };

const dictionary = once(async () => englishDictionary(await (await loadBlob('pdf/english.txt')).text()));

/** Keeps the values of the few keys that were asked for last. */
export function recent<Value>(limit: number, create: (key: number) => Value): (key: number) => Value {
  const kept = new Map<number, Value>();
  return (key) => {
    const value = kept.get(key) ?? create(key);
    kept.delete(key);
    kept.set(key, value);
    for (const oldest of [...kept.keys()].slice(0, -limit)) kept.delete(oldest);
    return value;
  };
}

/** Each page's one text, worked out from the page and its neighbours when it is first needed. */
export class PageTexts {
  private readonly survey = recent(KEPT_SURVEYS, async (number): Promise<Survey> =>
    survey(await this.read(number)),
  );

  constructor(private readonly pdf: PDFDocumentProxy) {}

  readonly of = recent(KEPT_TEXTS, async (number): Promise<PageText> => {
    const near = Array.from(
      { length: 2 * NEIGHBOUR_PAGES + 1 },
      (_, index) => number - NEIGHBOUR_PAGES + index,
    );
    const [page, others, words] = await Promise.all([
      this.survey(number),
      Promise.all(
        near.filter((other) => other !== number && other >= 1 && other <= this.pdf.numPages).map(this.survey),
      ),
      // Without the word list, a few more compounds lose their hyphen.
      dictionary().catch(() => undefined),
    ]);
    return analyse(page, others, words);
  });

  async content(number: number): Promise<PageContent> {
    return (await this.survey(number)).content;
  }

  private async read(number: number): Promise<PageContent> {
    try {
      const page = await this.pdf.getPage(number);
      return await readContent(page).finally(() => page.cleanup());
    } catch {
      // It becomes one picture. Either view then fails to draw that, and says so in its place.
      const whole = {
        kind: 'image',
        left: 0,
        top: 0,
        right: USUAL_PAGE.width,
        bottom: USUAL_PAGE.height,
      } as const;
      return { number, ...USUAL_PAGE, glyphs: [], drawings: [whole] };
    }
  }
}
