import type { Step } from '@protocol';
import type { Span } from '../reading/text-map';
import type { Zoom } from '../reading/zoom';
import type { Frame } from './frame';

/** A text offset in a frame, or an element that holds no text. */
export type Spot = number | Element;

/**
 * What one screen element holds: a part of a section in columns or in a scroll, or one or two fixed pages.
 * A position is how far its content has moved on, in pixels.
 */
export interface Leaf {
  /** In reading order. */
  readonly frames: [Frame, ...Frame[]];
  readonly scrolls: boolean;
  readonly zoom?: Zoom;
  readonly position: number;
  readonly lastPosition: number;
  readonly screenCount: number;
  /** Null where the leaf has no more in that direction. */
  after(step: Step): number | null;
  show(position: number): void;
  /** Takes up a movement that the browser made. Null when there was none. */
  settle(): Step | null;
  /** The text in view, in the offsets of the last frame. */
  span(): Span;
  /** The first thing in view. */
  firstSpot(): Spot;
  positionOf(spot: Spot): number;
  shows(spot: Spot): boolean;
  screensUntil(position: number): number;
}
