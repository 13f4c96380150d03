import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PageContent } from '../analysis/types';
import type { PdfFont } from './fonts';
import { Recorder } from './recorder';
import { readTags } from './tags';

/** A font that pdf.js could not load is drawn in another, and all that is lost here is its name. */
const loadFont = (page: PDFPageProxy, name: string): Promise<PdfFont> =>
  new Promise((resolve) =>
    page.commonObjs.get(
      name,
      (font: unknown) => resolve(typeof font === 'object' && font ? font : {}),
      () => resolve({}),
    ),
  );

/** What a page draws, and where. */
export async function readContent(page: PDFPageProxy): Promise<PageContent> {
  const { fnArray: codes, argsArray: values } = await page.getOperatorList();
  const valuesOf = (code: number) => values.filter((_, index) => codes[index] === code) as unknown[][];
  const names = new Set([
    ...valuesOf(OPS.setFont).map(([name]) => name as string),
    ...valuesOf(OPS.setGState).flatMap(([entries]) =>
      (entries as [string, [string]][]).flatMap(([key, value]) => (key === 'Font' ? value[0] : [])),
    ),
  ]);
  const isTagged = valuesOf(OPS.beginMarkedContentProps).some(([, id]) => typeof id === 'number');
  const [fonts, tags] = await Promise.all([
    Promise.all([...names].map(async (name) => [name, await loadFont(page, name)] as const)),
    // Without its structure, a page is still understood from its layout.
    isTagged ? readTags(page).catch(() => new Map()) : new Map(),
  ]);
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const bounds = { left: 0, top: 0, right: width, bottom: height };
  const { glyphs, drawings, inAnnotation } = new Recorder(
    transform as never,
    bounds,
    new Map(fonts),
    tags,
  ).run(codes, values);
  return { number: page.pageNumber, width, height, glyphs, drawings, annotated: inAnnotation };
}
