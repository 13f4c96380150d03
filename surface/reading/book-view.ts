/** The one interface behind which EPUB and PDF sit. The stage owns input and motion; a view owns the pages. */
import type {
  ContentsEntry,
  Emit,
  Marks,
  Opening,
  Passage,
  Place,
  Presentation,
  Rect,
  Refusal,
  Sentence,
  Step,
  Target,
} from '@protocol';
import type { BookFacts } from '@/domain/book';

/** Thrown where a file can't be opened for a cause that the reader should be told. */
export class RefusedError extends Error {
  override name = 'RefusedError';

  constructor(
    readonly refusal: Refusal,
    options?: ErrorOptions,
  ) {
    super(refusal, options);
  }
}

/** What a view may ask of the stage that it stands on. */
export interface ViewHost {
  /** Fills the surface. A view puts its screens in here. */
  element: HTMLElement;
  /** For what only the view can see: `moved` by scrolling, links or screen reader, notes and outside links. */
  emit: Emit;
  /** Makes taps, swipes, keys and selections in a book's frame reach the stage, until the signal aborts. */
  listenTo(frame: HTMLIFrameElement, signal: AbortSignal): void;
  enlargePicture(url: string, description: string): void;
}

/** Two live, opaque screens that each fill the surface. The stage moves and clips them, then ends the turn. */
export interface Turn {
  from: HTMLElement;
  to: HTMLElement;
  commit(): Place;
  cancel(): void;
}

/** A point in surface coordinates, and the element under it in whichever document holds it. */
export interface Tap {
  x: number;
  y: number;
  target: Element;
}

export interface BookView {
  /** The direction in which pages advance. */
  readonly direction: 'ltr' | 'rtl';
  /** Whether the view is scrolling or zoomed in, so that drags and the wheel are its own. */
  readonly pans: boolean;
  place(): Place;
  contents(): Promise<ContentsEntry[]>;
  goTo(target: Target): Promise<Place>;
  /** Shows the next screen at once. Null at either end of the book. A selection is carried along. */
  turn(step: Step): Promise<Place | null>;
  /** Readies the next screen for an animated turn. Null at either end of the book. */
  beginTurn(step: Step): Promise<Turn | null>;
  /** Lays out again, also after the surface changed size, keeping the same words on screen. */
  present(presentation: Presentation): Promise<Place>;
  mark(marks: Marks): void;
  /** Acts on a link, highlight, picture or control under a tap. False when there is none. */
  tap(tap: Tap): boolean;
  selection(): { passage: Passage; rect: Rect } | null;
  clearSelection(): void;
  search(query: string, limit: number): Promise<{ hits: Passage[]; total: number }>;
  sentences(after: string | null): Promise<Sentence[]>;
  /** Marks the spoken sentence. Returns the new place if it had to move there. */
  follow(locator: string | null): Promise<Place | null>;
  focus(): void;
  close(): void;
}

/** What a format finds in a file. The import job adds the rest. An empty title means that there is none. */
export interface Findings extends Omit<BookFacts, 'format' | 'coverColor' | 'fileBytes'> {
  /** A picture in any format that the browser draws. */
  cover: Blob | null;
}

export interface Format {
  inspect(file: Blob, password?: string): Promise<Findings>;
  /** `file` is read only when called, so that an indexed book opens without it. */
  open(file: () => Promise<Blob>, opening: Opening, host: ViewHost): Promise<BookView>;
}
