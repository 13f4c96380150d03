import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { ContentsEntry } from '@protocol';
import { oneLine } from '../reading/passages';

type Outline = NonNullable<Awaited<ReturnType<PDFDocumentProxy['getOutline']>>>;

/** The page that an outline entry or a link leads to. Null when it leads nowhere. */
export async function pageOf(pdf: PDFDocumentProxy, destination: unknown): Promise<number | null> {
  try {
    const [target] = (
      typeof destination === 'string' ? await pdf.getDestination(destination) : destination
    ) as [never];
    return (Number.isInteger(target) ? target : await pdf.getPageIndex(target)) + 1;
  } catch {
    // The entry or link is then shown, and does nothing.
    return null;
  }
}

export async function readOutline(pdf: PDFDocumentProxy): Promise<ContentsEntry[]> {
  const flatten = (items: Outline, depth: number): { title: string; depth: number; dest: unknown }[] =>
    items.flatMap(({ title, dest, items: children }) => [
      { title: oneLine(title).trim(), depth, dest },
      ...flatten(children as Outline, depth + 1),
    ]);
  // A book whose outline is damaged is read as one that has none.
  const entries = flatten((await pdf.getOutline().catch(() => null)) ?? [], 0);
  return Promise.all(
    entries.map(async ({ title, depth, dest }, id) => ({ id, title, depth, page: await pageOf(pdf, dest) })),
  );
}
