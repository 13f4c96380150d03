import type { Step } from '@protocol';
import type { Span } from '../reading/text-map';
import type { Zoom } from '../reading/zoom';
import type { Frame } from './frame';
import type { Spot } from './ruler';

/**
 * What one screen element holds while the book is paged: a part of a section in columns, or one or two fixed pages.
 * A position is how far its content has moved on, in pixels.
 */
export interface Leaf {
  /** In reading order. */
  readonly frames: [Frame, ...Frame[]];
  readonly zoom?: Zoom;
  readonly position: number;
  readonly screenCount: number;
  /** The first screen that is not blank, for a reader who comes by this step. Null if all are blank. */
  entry(step: Step): number | null;
  /** The next screen that is not blank. Null where the leaf has no more in that direction. */
  after(step: Step): number | null;
  show(position: number): void;
  /** Takes up a movement that the browser made. Null when there was none. */
  settle(): Step | null;
  /** The text of a frame that is in view. */
  span(frame: Frame): Span;
  /** The first thing in view. */
  firstSpot(): Spot;
  /** The screen of a spot, or the nearest one that is not blank. */
  positionOf(spot: Spot): number;
  /** The first screen that begins within some text, if one does. */
  positionWithin?(span: Span): number | null;
}
