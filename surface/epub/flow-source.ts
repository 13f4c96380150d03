/** Text that is not an EPUB, shown through the EPUB's paginator. Its locators are `text:section:start:end`. */
import type { Opening } from '@protocol';
import type { BookView, ViewHost } from '../reading/book-view';
import type { Pointer } from '../reading/mark-layer';

export interface FlowSource {
  id: string;
  language: string | null;
  direction: 'ltr' | 'rtl';
  /** Only the sections near the place are ever asked for. Each starts a new screen. */
  sectionCount: number;
  /** A whole XHTML document. A link with a scheme of its own is reported as `outsideLinkTapped`. */
  section(number: number): Promise<string>;
  /** A picture, by the path in its `src`. */
  file(path: string): Promise<Blob | null>;
}

/** The offset counts a section's text nodes in order, with `BLOCK_BREAK` between blocks and without hidden ones. */
export interface TextPoint {
  section: number;
  offset: number;
}

export interface FlowView extends BookView {
  shown(): { from: TextPoint; to: TextPoint };
  /** Marks the spoken sentence, or flashes some words, without moving. */
  point(pointer: Pointer | null): void;
  /** Asks the source for its sections again, and keeps the place. */
  reload(): Promise<void>;
}

export type OpenFlow = (
  source: FlowSource,
  opening: Pick<Opening, 'title' | 'presentation' | 'marks' | 'at'>,
  host: ViewHost,
) => Promise<FlowView>;
