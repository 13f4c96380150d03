import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface Link {
  subtype: string;
  rect: [number, number, number, number];
  url?: string;
  dest?: unknown;
}

/** Lays a page's links over it. */
export async function addLinks(page: PDFPageProxy, parent: HTMLElement): Promise<Map<Element, Link>> {
  const viewport = page.getViewport({ scale: 1 });
  // A page whose annotations are damaged is read without its links.
  const annotations = (await page.getAnnotations().catch(() => [])) as Link[];
  const links = new Map<Element, Link>();
  for (const link of annotations.filter(({ subtype, url, dest }) => subtype === 'Link' && (url ?? dest))) {
    const [x1 = 0, y1 = 0] = viewport.convertToViewportPoint(link.rect[0], link.rect[1]) as number[];
    const [x2 = 0, y2 = 0] = viewport.convertToViewportPoint(link.rect[2], link.rect[3]) as number[];
    const element = Object.assign(document.createElement('a'), {
      href: '#',
      ariaLabel: link.url ?? (typeof link.dest === 'string' ? link.dest : '→'),
    });
    const percent = (length: number, total: number) => `${(100 * length) / total}%`;
    element.style.cssText = `left: ${percent(Math.min(x1, x2), viewport.width)}; top: ${percent(Math.min(y1, y2), viewport.height)}; width: ${percent(Math.abs(x2 - x1), viewport.width)}; height: ${percent(Math.abs(y2 - y1), viewport.height)}`;
    links.set(parent.appendChild(element), link);
  }
  return links;
}
