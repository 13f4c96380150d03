import type { Presentation, Rect } from '@protocol';
import { pageColours } from '@/domain/appearance';
import type { PdfBook } from '../book';
import { locatorOf, parseLocator } from '../locators';
import { contextOf } from '../paint';
import { recent } from '../recent';
import { paintThemed } from '../themed';

const PIXELS_PER_POINT = 4;
const MAX_PICTURE_PIXELS = 2000;
const KEPT_PICTURES = 60;
/** A larger picture is a scan or a photograph, which is slow and large as a PNG. */
const MAX_LOSSLESS_PIXELS = 1_500_000;

const WIDTH = 900;
const FONT_PIXELS = 44;
const LINE_LETTERS = 32;

/** Stands in for a picture of this shape that could not be drawn. */
function failureNotice(
  width: number,
  height: number,
  { appearance, labels }: Presentation,
): HTMLCanvasElement {
  const lines = labels?.pageNotDrawn.match(new RegExp(`\\S.{0,${LINE_LETTERS}}(?=\\s|$)|\\S+`, 'g')) ?? [];
  const canvas = Object.assign(document.createElement('canvas'), {
    width: WIDTH,
    height: Math.max((WIDTH * height) / width, (lines.length + 1) * 1.4 * FONT_PIXELS),
  });
  const context = Object.assign(contextOf(canvas), {
    font: `${FONT_PIXELS}px system-ui, sans-serif`,
    fillStyle: pageColours(appearance.theme).quiet,
    textAlign: 'center',
  });
  lines.forEach((line, index) =>
    context.fillText(
      line,
      WIDTH / 2,
      canvas.height / 2 + (index + 0.75 - lines.length / 2) * 1.4 * FONT_PIXELS,
      WIDTH,
    ),
  );
  return canvas;
}

/** A picture's path is the locator of its part of the page. */
export const picturePath = (page: number, box: Rect): string =>
  `/picture/${encodeURIComponent(locatorOf({ page, rects: [box] }))}.png`;

async function draw(book: PdfBook, path: string, presentation: Presentation): Promise<Blob | null> {
  const [at] = parseLocator(decodeURIComponent(path).replace(/^.*\/|\.png$/g, ''));
  const [box] = at?.rects ?? [];
  if (!at || !box) return null;
  const page = await book.texts.content(at.page);
  const [width, height] = [box.width * page.width, box.height * page.height];
  const scale = Math.min(PIXELS_PER_POINT, MAX_PICTURE_PIXELS / Math.max(width, height));
  const appearance = { ...presentation.appearance, originalColours: false };
  // A picture that can't be drawn says so, in its place.
  const painted = await paintThemed(book, at.page, box, scale * height, appearance).catch(() => null);
  const canvas = painted?.complete ? painted.canvas : failureNotice(width, height, presentation);
  const type =
    painted?.complete && canvas.width * canvas.height > MAX_LOSSLESS_PIXELS ? 'image/jpeg' : 'image/png';
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, type));
  canvas.width = 0;
  if (painted) (await book.pdf.getPage(at.page)).cleanup();
  return blob;
}

/** Cuts pictures from pages in a theme's colours, one at a time, since a section of scans would not fit in memory. */
export function pictureCutter(
  book: PdfBook,
  presentation: Presentation,
): (path: string) => Promise<Blob | null> {
  let queue: Promise<unknown> = Promise.resolve();
  return recent(KEPT_PICTURES, (path: string) => {
    const picture = queue.then(() => draw(book, path, presentation));
    // Whoever asked for the picture hears of its failure.
    queue = picture.catch(() => {});
    return picture;
  });
}
