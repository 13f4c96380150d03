/** One part of a book in a scroll: a frame that is as long as what it holds. */
import type { Presentation } from '@protocol';
import { fitPages, pageArea, type Size } from '../reading/area';
import { fillFixed } from './fixed-leaf';
import type { Frame, Unit } from './frame';
import { pageShape } from './page-shape';
import type { Publication } from './publication';
import { Ruler, type Axis } from './ruler';
import { PANS } from './style/reader-css';
import { typeset, type PageShape } from './typeset';

/** Between two sections, in ems of the text, and between two fixed pages, in pixels. */
const SECTION_GAP = 3;
const FIXED_GAP = 8;
const MAX_FIXED_WIDTH = 900;

export const HORIZONTAL = 'horizontal-tb';

/** Lines follow each other across the way that they are written. */
export const axisOf = (writingMode: string): Axis => ({
  alongX: writingMode !== HORIZONTAL,
  sign: writingMode === 'vertical-rl' ? -1 : 1,
});

export interface Piece {
  frame: Frame;
  /** Null for a fixed page, or a screenful that is written across the scroll. */
  ruler: Ruler | null;
  /** Of the frame along the scroll, and of the gap before it. */
  length: number;
  gap: number;
}

/** A screenful, placed in its piece of the scroll. */
function scrollShape(presentation: Presentation, vertical: boolean): PageShape {
  const { box, ...line } = pageShape(presentation, vertical);
  const area = pageArea(presentation);
  return {
    ...line,
    box: vertical
      ? { ...box, x: 0, y: box.y - area.y }
      : { x: 0, y: 0, width: Math.floor(area.width), height: box.height },
    columns: false,
  };
}

async function layOutFixedPiece(
  frame: Frame,
  book: Publication,
  section: number,
  area: Size,
  { alongX }: Axis,
): Promise<Piece> {
  const size = await fillFixed(frame, book, section, area);
  const room = alongX ? area : { width: Math.min(area.width, MAX_FIXED_WIDTH), height: Infinity };
  const [{ width, height } = size] = fitPages([size], { x: 0, y: 0, ...room });
  const centred = alongX ? { x: 0, y: (area.height - height) / 2 } : { x: (area.width - width) / 2, y: 0 };
  frame.setBox({ ...centred, ...size }, width / size.width);
  await frame.ownFontsLoaded();
  return { frame, ruler: null, length: Math.ceil(alongX ? width : height), gap: section > 0 ? FIXED_GAP : 0 };
}

/**
 * `writingMode` is that of the scroll. A part that is written across it keeps its own way if it fits one screen, as a
 * cover does. Where it is longer, `chooseMode` is told its way and answers with the one that the scroll has then.
 */
export async function layOutPiece(
  frame: Frame,
  book: Publication,
  unit: Unit,
  presentation: Presentation,
  scroll: { writingMode: string; chooseMode(wanted: string): string },
  hasTime?: () => boolean,
): Promise<Piece> {
  const area = pageArea(presentation);
  const root = frame.document.documentElement;
  if (book.item(unit.section).fixed) {
    const piece = await layOutFixedPiece(frame, book, unit.section, area, axisOf(scroll.writingMode));
    root.toggleAttribute(PANS, true);
    return piece;
  }
  const shape = (vertical: boolean) => scrollShape(presentation, vertical);
  const lengthOf = (vertical: boolean) =>
    Math.ceil(root.getBoundingClientRect()[vertical ? 'width' : 'height']);
  let writing = await typeset(frame, book, unit, presentation, { shape, hasTime });
  const screenful = shape(writing.vertical).box[writing.vertical ? 'width' : 'height'];
  if (writing.mode !== scroll.writingMode && lengthOf(writing.vertical) > screenful) {
    const writingMode = scroll.chooseMode(writing.mode);
    if (writingMode !== writing.mode)
      writing = await typeset(frame, book, unit, presentation, { shape, writingMode });
  }
  root.toggleAttribute(PANS, true);

  const axis = axisOf(scroll.writingMode);
  const { box } = shape(writing.vertical);
  const along = axis.alongX ? 'width' : 'height';
  const follows = writing.vertical === axis.alongX;
  const length = follows ? lengthOf(writing.vertical) : box[along];
  frame.setBox({
    ...box,
    ...(!follows && { x: writing.vertical ? (area.width - box.width) / 2 : 0, y: 0 }),
    [along]: length,
  });
  const opensSection = unit.part === 0 && unit.section > 0 && !book.generated;
  const gap = opensSection ? Math.round(SECTION_GAP * presentation.appearance.size) : 0;
  return { frame, ruler: follows ? new Ruler(frame, axis) : null, length, gap };
}
