/** The seam between the two ways of moving through a book: `Paged` and `Scrolled`. */
import type { Presentation, Step } from '@protocol';
import type { Turn } from '../reading/book-view';
import type { Span } from '../reading/text-map';
import type { Zoom } from '../reading/zoom';
import type { Frame, Unit } from './frame';
import type { Publication } from './publication';
import type { Spot } from './ruler';

/** A part, and the way to find a place in it once it is laid out. Without one it is the part's start. */
export interface Destination {
  unit: Unit;
  spot?(frame: Frame): Spot | null | undefined;
  /** For a page, which ends at this offset in its section: the view begins on it if it can, and not before it. */
  pageEnd?: number;
}

/** The text of one frame that is in view. */
export interface Shown {
  frame: Frame;
  span: Span;
  /** Whether nothing of the frame's part is left to come. */
  toEnd: boolean;
}

export interface LayoutHost {
  book: Publication;
  presentation: Presentation;
  /** Called before a frame is seen, to draw its marks. */
  willShow(frame: Frame): void;
  /** The reader has moved: by a turn, or with a step by something that only the layout sees, such as scrolling. */
  moved(step?: Step): void;
  /** A part that the reader has scrolled to could not be read. */
  failed(error: unknown): void;
}

export interface Layout {
  /** Whether drags and the wheel are its own. */
  readonly pans: boolean;
  readonly zoom: Zoom | undefined;
  /** In reading order. */
  shown(): [Shown, ...Shown[]];
  /** The frames that can come into view without `willShow` being called again. */
  frames(): Frame[];
  /** The first thing in view, which lies in the first frame that is shown. */
  firstSpot(): Spot;
  shows(frame: Frame, spot: Spot): boolean;
  go(destination: Destination): Promise<void>;
  beginTurn(step: Step): Promise<Turn | null>;
  /** Whether a drag or the wheel has no further to go. */
  atLimit(step: Step): boolean;
  /** Before another layout takes over: reports any last movement, and leaves the shared screens alone. */
  pause(): void;
  /** Takes it off the screen. */
  destroy(): void;
}

export const isLastPart = (book: Publication, { section, part }: Unit): boolean =>
  part + 1 >= (book.known.get(section)?.parts.length ?? 1);

/** The part before or after one. Null at either end of the book. */
export async function neighbourOf(
  book: Publication,
  { section, part }: Unit,
  step: Step,
): Promise<Unit | null> {
  if (step === 'backward') {
    if (part > 0) return { section, part: part - 1 };
    return section > 0
      ? { section: section - 1, part: (await book.section(section - 1)).parts.length - 1 }
      : null;
  }
  await book.section(section);
  if (!isLastPart(book, { section, part })) return { section, part: part + 1 };
  return section + 1 < book.outline.spine.length ? { section: section + 1, part: 0 } : null;
}
