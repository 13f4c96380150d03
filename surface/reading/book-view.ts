/** The one interface behind which EPUB and PDF sit. The stage owns input and motion; a view owns the pages. */
import type {
  Abilities,
  ContentsEntry,
  Emit,
  Marks,
  Opening,
  Passage,
  Place,
  Presentation,
  Rect,
  Sentence,
  Source,
  Step,
  Target,
} from '@protocol';
import type { BookFile } from '../book-file';
import type { Span } from './text-map';
import type { Searchable } from './text-search';
import type { Zoom } from './zoom';
import type { BookFacts } from '@/domain/book';

/** What a view may ask of the stage that it stands on. */
export interface ViewHost {
  /** Fills the surface. A view puts its screens in here. */
  element: HTMLElement;
  /** For what only the view can see: `moved` by scrolling, links or screen reader, notes and outside links. */
  emit: Emit;
  /** Makes taps, swipes, keys and selections in a book's frame reach the stage. */
  listenTo(frame: HTMLIFrameElement): void;
  /** Tells the reader that a part of the book could not be read. */
  failed(error: unknown): void;
  enlargePicture(url: string, description: string): void;
  /** Follows a link inside the book, in turn with everything else that moves it. */
  jump(move: () => Promise<void>): Promise<void>;
}

export const isOutsideLink = (url: string): boolean => /^(https?|mailto):/i.test(url);

/** Two live, opaque screens that each fill the surface. The stage moves and clips them. */
export interface Turn {
  /** Readies both for an animation. A turn without one never calls it. */
  screens(): Promise<{ from: HTMLElement; to: HTMLElement }>;
  commit(): void;
  /** A step within a zoomed page, which is never animated. */
  still?: boolean;
}

export interface Point {
  x: number;
  y: number;
}

/** A point in surface coordinates, and the element under it in whichever document holds it. */
export interface Tap extends Point {
  target: Element;
  /** Whether the point is where a tap otherwise turns the page. */
  atEdge: boolean;
}

export interface Selected {
  passage: Passage;
  rect: Rect;
  /** Whether it has been drawn out to the screen's last word. */
  reachesEnd: boolean;
}

/** All of a book's text, in the pieces that its format has: the sections of an EPUB, or the pages of a PDF. */
export interface BookText {
  readonly count: number;
  piece(index: number): Promise<Searchable>;
  /** `span` is in the piece's `text`. */
  passage(index: number, span: Span): Promise<Passage>;
}

export interface BookView {
  /** The direction in which pages advance. */
  readonly direction: 'ltr' | 'rtl';
  /** Whether the view is scrolling or zoomed in, so that drags and the wheel are its own. */
  readonly pans: boolean;
  /** It is asked again after every move and layout. */
  readonly abilities: Omit<Abilities, 'zooms' | 'showsTwoPages'>;
  /** The numbers that are printed on the pages, in order, where the book has its own. */
  readonly pageLabels?: string[] | null;
  place(): Place;
  /** Whether the book's text begins after the screen in view. The first answer may take a while. */
  beforeText?(): Promise<boolean>;
  /** The last sentences of the main text before the screen's first word. Empty where there are none. */
  linesBefore(): Promise<string>;
  contents(): Promise<ContentsEntry[]>;
  goTo(target: Target): Promise<void>;
  /** Null at either end of the book. */
  beginTurn(step: Step): Promise<Turn | null>;
  /** While it pans: whether a drag or the wheel has no further to go, and should turn instead. */
  atLimit(step: Step): boolean;
  /** Whether a selection stays alive through a turn forward. */
  carriesSelection(): boolean;
  /** Lays out again, also after the surface changed size, keeping the same words on screen. */
  present(presentation: Presentation): Promise<void>;
  mark(marks: Marks): void;
  /** Marks some words for a moment, without moving to them. */
  flash(locator: string): void;
  /** Acts on a link, highlight, picture or control under a tap. False when there is none. */
  tap(tap: Tap): boolean;
  /** Only pages of a fixed size have one. */
  readonly zoom: Zoom | undefined;
  /** Zooms to the column under a point, or back out. */
  zoomAt?(point: Point): void;
  /** The screen's first character, where a selection by keyboard begins. Null on a screen without text. */
  firstCharacter(): Range | null;
  selection(): Selected | null;
  clearSelection(): void;
  readonly text: BookText;
  sentences(after: string | null): Promise<Sentence[]>;
  /** Marks the spoken sentence. True if it had to move there. */
  follow(locator: string | null): Promise<boolean>;
  focus(): void;
  close(): void;
}

/** A file that is open for import. */
export interface Inspected {
  /** An empty title means that there is none. */
  facts(): Promise<Omit<BookFacts, 'format' | 'coverColor' | 'fileBytes'>>;
  /** A picture in any format that the browser draws. */
  cover(): Promise<Blob | null>;
  close(): void;
}

export interface Format {
  /** Readies frames and fonts, so that the first book opens at once. */
  prepare?(host: ViewHost, presentation: Presentation): Promise<void>;
  inspect(file: BookFile, password?: string): Promise<Inspected>;
  /** `file` is read only when called, so that an indexed book opens without it. */
  open(file: () => Promise<BookFile>, opening: Opening, host: ViewHost): Promise<BookView>;
  /** Lends a book's text to some work, without showing the book. */
  withText<Result>(
    file: () => Promise<BookFile>,
    source: Source,
    work: (text: BookText) => Promise<Result>,
  ): Promise<Result>;
}
