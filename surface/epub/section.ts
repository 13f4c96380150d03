import type { Size } from '../reading/area';
import type { Span } from '../reading/text-map';
import type { Path } from './cfi';

/** What is known of a section once it has been read. Offsets are in its text. */
export interface Section {
  heading: string;
  bodyStep: number;
  fromGutenberg: boolean;
  rootAttributes: [name: string, value: string][];
  styles: ({ path: string } | { css: string })[];
  /** Of a fixed page, which may ask for the device's. */
  viewport: Size | 'device' | null;
  parts: { origin: Path; start: number }[];
  length: number;
  /** Where each of its pages begins. */
  pageStarts: number[];
  /** What it marks as a collection of notes. */
  notes: Span[];
  anchors: Map<string, { part: number; offset: number }>;
}
