import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { loadBlob, once } from '../load';
import type { Size } from '../reading/area';
import { analyse, NEIGHBOUR_PAGES } from './analysis/analyse';
import { areaOf } from './analysis/box';
import { englishDictionary } from './analysis/english';
import { survey, type Survey } from './analysis/survey';
import type { PageContent, PageText } from './analysis/types';
import { readContent } from './content/read-content';
import { recent } from './recent';

const KEPT_SURVEYS = 24;
const KEPT_TEXTS = 24;
const MIN_SCAN_SHARE = 0.7;
/** A4, in points. */
export const USUAL_PAGE = { width: 595, height: 842 };

const dictionary = once(async () => englishDictionary(await (await loadBlob('pdf/english.txt')).text()));

const asPicture = (number: number, { width, height }: Size): PageContent => ({
  number,
  width,
  height,
  glyphs: [],
  drawings: [{ kind: 'image', left: 0, top: 0, right: width, bottom: height }],
});

const isScan = ({ drawings, width, height }: PageContent): boolean =>
  drawings.some(
    (drawing) =>
      (drawing.kind === 'image' || drawing.kind === 'stencil') &&
      areaOf(drawing) > MIN_SCAN_SHARE * width * height,
  );

/** Each page's one text, worked out from the page and its neighbours when it is first needed. */
export class PageTexts {
  /** The pages read so far that are one large image. */
  readonly scans = new Set<number>();
  private readonly survey = recent(KEPT_SURVEYS, async (number: number): Promise<Survey> =>
    survey(await this.read(number)),
  );

  constructor(readonly pdf: PDFDocumentProxy) {}

  readonly of = recent(KEPT_TEXTS, async (number: number): Promise<PageText> => {
    // Without the word list, a few more compounds lose their hyphen.
    const words = dictionary().catch(() => undefined);
    const page = await this.survey(number);
    const near = Array.from(
      { length: 2 * NEIGHBOUR_PAGES + 1 },
      (_, index) => number - NEIGHBOUR_PAGES + index,
    ).filter((other) => other !== number && other >= 1 && other <= this.pdf.numPages);
    // They have nothing to tell about a page without text, and each scan takes long to read.
    const others = page.phrases.length > 0 ? await Promise.all(near.map(this.survey)) : [];
    try {
      return analyse(page, others, await words);
    } catch (error) {
      // A fault in the analysis must not close the book: the page is still shown, as a picture.
      console.error(error);
      return analyse(survey(asPicture(number, page.content)), []);
    }
  });

  async content(number: number): Promise<PageContent> {
    return (await this.survey(number)).content;
  }

  private async read(number: number): Promise<PageContent> {
    try {
      const page = await this.pdf.getPage(number);
      const content = await readContent(page).finally(() => page.cleanup());
      if (isScan(content)) this.scans.add(number);
      return content;
    } catch {
      // It becomes one picture. Either view then fails to draw that, and says so in its place.
      return asPicture(number, USUAL_PAGE);
    }
  }
}
