import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { searchable, type Searchable } from '../reading/text-search';

type Content = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** WebKit can't iterate a stream, which `getTextContent` does. */
export async function readContent(page: PDFPageProxy): Promise<Content> {
  const content: Content = { items: [], styles: {}, lang: null };
  const reader = (page.streamTextContent() as ReadableStream<Content>).getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    content.lang ??= chunk.value.lang;
    content.items.push(...chunk.value.items);
    Object.assign(content.styles, chunk.value.styles);
  }
  return content;
}

/** The runs of text, each with what stands before it: a line break, or nothing. `index` counts the empty runs too. */
export function runsOf({ items }: Content): { index: number; text: string; separator: string }[] {
  const runs: ReturnType<typeof runsOf> = [];
  let broken = false;
  items.forEach((item, index) => {
    if (!('str' in item)) return;
    if (item.str !== '')
      runs.push({ index, text: item.str, separator: broken && runs.length > 0 ? '\n' : '' });
    broken = item.hasEOL || (broken && item.str === '');
  });
  return runs;
}

export const textOf = (content: Content): string =>
  runsOf(content)
    .map(({ text, separator }) => separator + text)
    .join('');

/** The text of every page, read when it is first searched or spoken. */
export function pageTexts(pdf: PDFDocumentProxy): (page: number) => Promise<Searchable> {
  const texts = new Map<number, Promise<Searchable>>();
  return (page) => {
    const text =
      texts.get(page) ??
      pdf
        .getPage(page)
        .then(readContent)
        .then(textOf, () => '')
        .then(searchable);
    texts.set(page, text);
    return text;
  };
}
