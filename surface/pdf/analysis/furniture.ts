/** Running heads and page numbers. */
import { gapDown, heightOf, isNear } from './box';
import { isBold, isRaised, wordCount, type Line } from './lines';
import type { Phrase } from './phrases';
import type { Survey } from './survey';
import { shareOf } from './tally';
import type { Drawing, Setting } from './types';

type Side = keyof Survey['rows'];

const ROMAN = '(?=[ivxlc])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})';
const PAGE_NUMBER = new RegExp(
  `^[\\p{Pd}[(|·•\\s]*(?:(?:page|seite|p\\.)\\s*)?(?:\\d{1,4}|${ROMAN})(?:\\s*(?:of|von|/)\\s*\\d+)?[\\p{Pd}\\])|·•\\s]*$`,
  'iu',
);
/** The share of the page's height, from either edge, in which running heads lie. A page number may lie further in. */
const MARGIN_SHARE = 0.2;
const NUMBER_MARGIN_SHARE = 0.3;
const ORNAMENT_MARGIN_SHARE = 0.14;
/** This near to the edge no heading or figure stands, so a running head there may be large, or lie on a band of colour. */
const RIM_SHARE = 0.06;
const MAX_ROWS = 3;
const MAX_ORNAMENT_PARTS = 200;

const wording = ({ text }: Line): string => text.toLowerCase().replace(/[\d\s]+/g, '');
const numbersIn = ({ text }: Line): number[] => text.match(/\d+/g)?.map(Number) ?? [];
const outerNumbers = ({ text }: Line): number[] =>
  [/^\d{1,4}\b/, /\b\d{1,4}$/].flatMap((pattern) => pattern.exec(text)?.map(Number) ?? []);

const opensNote = (line: Line): boolean =>
  /^(\d{1,3}|[*†‡])[\p{L}“‘]/u.test(line.text) ||
  line.glyphs.slice(0, 1).some((glyph) => isRaised(glyph, line)) ||
  (/^[[(]?(\d{1,3}|[*†‡])/.test(line.text) && line.cells.length < 3 && wordCount(line) > 7);

const depthOf = ({ page }: Survey, side: Side, line: Line): number =>
  side === 'top' ? line.baseline - page.top : page.bottom - line.baseline;

/** Whether more room than lies between two lines of text follows a row, towards the page's middle. */
function isSetOff({ rows }: Survey, side: Side, index: number, { leading, size }: Setting): boolean {
  const [row, next] = [rows[side][index], rows[side][index + 1]];
  return !row || !next || gapDown(row.line, next.line) > leading - size + 0.35 * size;
}

/** The rows that stand at the same height on the other pages. */
function peersOf(
  page: Survey,
  others: Survey[],
  side: Side,
  line: Line,
): { other: Survey; peer: Line; index: number }[] {
  const depth = depthOf(page, side, line);
  return others.flatMap((other) =>
    other.rows[side].flatMap(({ line: peer }, index) =>
      Math.abs(depthOf(other, side, peer) - depth) < line.size / 3 && Math.abs(peer.size - line.size) < 1
        ? { other, peer, index }
        : [],
    ),
  );
}

/** Whether a row begins or ends with a number that goes up from page to page. */
const countsPages = (page: Survey, others: Survey[], side: Side, line: Line): boolean =>
  peersOf(page, others, side, line).some(({ other, peer }) =>
    outerNumbers(line).some((number) =>
      outerNumbers(peer).includes(number + other.content.number - page.content.number),
    ),
  );

/** Whether another page has its running text as near to the edge, where a running head would be in its way. */
function isAmongText(others: Survey[], side: Side, depth: number, own: string, setting: Setting): boolean {
  return others.some((other) =>
    other.rows[side]
      .slice(0, -1)
      .some(
        ({ line }, index) =>
          depthOf(other, side, line) < depth + line.size / 2 &&
          Math.abs(line.size - setting.size) < 0.3 &&
          wordCount(line) > 5 &&
          line.cells.length < 3 &&
          wording(line) !== own &&
          !isSetOff(other, side, index, setting),
      ),
  );
}

function isFurniture(page: Survey, others: Survey[], side: Side, index: number, setting: Setting): boolean {
  const line = page.rows[side][index]?.line;
  if (!line) return false;
  const share = depthOf(page, side, line) / heightOf(page.page);
  if (share > NUMBER_MARGIN_SHARE) return false;
  if (line.tag === 'artifact') return true;

  const counts = countsPages(page, others, side, line);
  const setOff = isSetOff(page, side, index, setting);
  const atRim = share < RIM_SHARE;
  const large = !atRim && line.size > 1.2 * setting.size;
  if (!counts && isAmongText(others, side, depthOf(page, side, line), wording(line), setting)) return false;
  if (PAGE_NUMBER.test(line.text)) {
    // A page has one number. Another is a chapter's, or a part of a figure.
    const opposite = side === 'top' ? 'bottom' : 'top';
    const [far] = page.rows[opposite];
    const isSecond =
      far &&
      (countsPages(page, others, opposite, far.line) || (side === 'top' && PAGE_NUMBER.test(far.line.text)));
    return counts || (setOff && !large && index === 0 && !isSecond);
  }
  const isInFigure = page.drawings.some(
    (drawing) =>
      drawing.kind !== 'rule' &&
      isNear(drawing, line, 0) &&
      !atRim &&
      heightOf(drawing) > 3 * line.size &&
      heightOf(drawing) < heightOf(page.page) / 2,
  );
  if (large || share > MARGIN_SHARE || (isInFigure && !counts)) return false;

  // Footnotes count up too, and may read alike.
  if (side === 'bottom' && opensNote(line)) return false;
  if (!setOff && !isFurnitureBlock(page, others, side, index, setting)) return false;
  const peers = peersOf(page, others, side, line);
  const isHeading = !atRim && line.cells.length === 1 && (isBold(line) || line.size > 1.05 * setting.size);
  const repeats = peers.some(({ other, peer }) => {
    const steps = numbersIn(peer).map((number, at) => number - (numbersIn(line)[at] ?? 0));
    // Short chapters have headings that count up as pages do.
    const apart = isHeading ? 0 : other.content.number - page.content.number;
    return wording(peer) === wording(line) && steps.every((step) => step === 0 || step === apart);
  });
  if (repeats || (counts && line.cells.length > 1)) return true;
  // A head that names each page's own section stands where the other pages have theirs, and none has its text.
  const alike =
    index === 0 &&
    side === 'top' &&
    peers.length > 1 &&
    peers.every((peer) => isSetOff(peer.other, side, peer.index, setting));
  return (
    alike && !isHeading && (counts || (line.size < 0.97 * setting.size && !/[.!?:,;”"]$/.test(line.text)))
  );
}

/** A head or foot of several lines is set off only after its last. */
const isFurnitureBlock = (
  page: Survey,
  others: Survey[],
  side: Side,
  index: number,
  setting: Setting,
): boolean => index + 1 < MAX_ROWS && isFurniture(page, others, side, index + 1, setting);

/** A page's only text is never taken for furniture, unless it is a number. */
export function findFurniture(page: Survey, others: Survey[], setting: Setting): Set<Phrase> {
  const rows = (['top', 'bottom'] as const).flatMap((side) => {
    const found = [];
    while (found.length < MAX_ROWS && isFurniture(page, others, side, found.length, setting))
      found.push(page.rows[side][found.length]);
    return found.flatMap((row) => row ?? []);
  });
  const all = new Set(rows.flatMap(({ phrases }) => phrases));
  const bare = all.size === page.phrases.length && page.drawings.every(({ kind }) => kind === 'rule');
  return bare
    ? new Set(rows.flatMap(({ line, phrases }) => (PAGE_NUMBER.test(line.text) ? phrases : [])))
    : all;
}

/** A page's drawings, without a logo or an ornament that the other pages have at the same place in their margin. */
export function withoutOrnaments(page: Survey, others: Survey[]): Drawing[] {
  const margin = ORNAMENT_MARGIN_SHARE * heightOf(page.page);
  const isSame = (a: Drawing, b: Drawing) =>
    a.kind === b.kind &&
    Math.abs(a.left - b.left) + Math.abs(a.top - b.top) + Math.abs(a.right - b.right) < 1;
  const inMargin = ({ drawings, page: { top, bottom } }: Survey) =>
    drawings
      .filter((drawing) => drawing.bottom < top + margin || drawing.top > bottom - margin)
      .slice(0, MAX_ORNAMENT_PARTS);
  const elsewhere = others.map(inMargin);
  const ornaments = new Set(
    inMargin(page).filter(
      (drawing) =>
        drawing.kind !== 'rule' &&
        shareOf(elsewhere, (drawings) => drawings.some((other) => isSame(other, drawing))) > 0.7,
    ),
  );
  return page.drawings.filter((drawing) => !ornaments.has(drawing));
}

/** A watermark, or a head or number that runs in another direction than the text, as in vertical Japanese. */
export function isStamp({ line, box }: Survey['strays'][number], others: Survey[]): boolean {
  const repeats = ({ strays }: Survey) =>
    strays.some((other) => wording(other.line) === wording(line) && isNear(other.box, box, 0));
  return line.tag === 'artifact' || (others.length > 0 && shareOf(others, repeats) >= 0.5);
}
