import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { englishWords } from '../../../scripts/build/english-words';
import { analyse, NEIGHBOUR_PAGES } from '../analysis/analyse';
import { englishDictionary } from '../analysis/english';
import { joinPages, wordsOf } from '../analysis/flow';
import { survey, type Survey } from '../analysis/survey';
import type { Block, PageText } from '../analysis/types';
import { readContent } from '../content/read-content';

const ASSETS = 'node_modules/pdfjs-dist';
const dictionary = englishDictionary(englishWords());

type Read = Block & { page: number; text: string };

/** Analyses a run of a PDF's pages as the surface does, without a browser. */
export async function readPdf(
  bytes: Uint8Array,
  { from = 1, to = Infinity } = {},
): Promise<{ pages: PageText[]; blocks: Read[]; notes: Read[] }> {
  const task = getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
    fontExtraProperties: true,
    cMapUrl: `${ASSETS}/cmaps/`,
    standardFontDataUrl: `${ASSETS}/standard_fonts/`,
    wasmUrl: `${ASSETS}/wasm/`,
  });
  const pdf = await task.promise;
  const surveys: Survey[] = [];
  for (
    let number = Math.max(1, from - NEIGHBOUR_PAGES);
    number <= Math.min(pdf.numPages, to + NEIGHBOUR_PAGES);
    number++
  )
    surveys.push(survey(await readContent(await pdf.getPage(number))));
  await task.destroy();
  const pages = surveys.flatMap((page, index) => {
    const near = surveys.slice(Math.max(0, index - NEIGHBOUR_PAGES), index + NEIGHBOUR_PAGES + 1);
    const { number } = page.content;
    return number >= from && number <= to
      ? analyse(
          page,
          near.filter((other) => other !== page),
          dictionary,
        )
      : [];
  });
  const blocksOf = (which: 'main' | 'notes') =>
    joinPages(pages, which).map(({ block, parts }) => ({
      ...block,
      page: parts[0].page.number,
      text: wordsOf(parts),
    }));
  return { pages, blocks: blocksOf('main'), notes: blocksOf('notes') };
}

/** White space and kinds of quotation mark do not count. */
export const comparable = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[“”„«»‘’‚‹›"']/g, "'");

/** The paragraphs of a source that did not come out as one block, whole and exact. */
export function missedParagraphs(paragraphs: string[], blocks: Read[]): string[] {
  const found = new Set(blocks.map(({ text }) => comparable(text)));
  return paragraphs.filter((paragraph) => !found.has(comparable(paragraph)));
}
