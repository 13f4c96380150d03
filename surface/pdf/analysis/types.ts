/** What goes into the analysis of a page, and what comes out. */
import type { Rect } from '@protocol';
import type { Span } from '../../reading/text-map';
import type { Box } from './box';

export interface Font {
  name: string;
  italic: boolean;
  bold: boolean;
  mono: boolean;
  math: boolean;
  smallCaps: boolean;
}

/** A block of a tagged PDF's structure. */
export interface Tag {
  /** Its place in the order of reading. */
  order: number;
  role: string;
}

/** Its position is in the direction in which it is read: see `turned`. */
export interface Glyph {
  text: string;
  /** Its number in its font. */
  code?: number;
  x: number;
  baseline: number;
  width: number;
  size: number;
  /** Quarter turns clockwise. Vertical writing has one. */
  turn: number;
  font: Font;
  /** An artifact is what a tagged PDF says is no part of its text. */
  tag?: Tag | 'artifact';
}

export interface Drawing extends Box {
  /** A `stencil` is an image in one colour. A `panel` is a filled rectangle, and a `shape` any other path. */
  kind: 'image' | 'stencil' | 'rule' | 'panel' | 'shape';
  tag?: Tag | 'artifact';
}

export interface PageContent {
  number: number;
  width: number;
  height: number;
  /** In the order in which the file draws them. */
  glyphs: Glyph[];
  drawings: Drawing[];
  /** Whether something was drawn over it afterwards, which `drawings` leaves out. */
  annotated?: boolean;
}

/** Stands for a glyph whose character the file does not name, and for a small picture within a line. */
export const UNKNOWN = '\ufffd';

export type Style = 'em' | 'strong' | 'code' | 'sup' | 'sub' | 'smallCaps';

/** One UTF-16 unit of a page's text. */
export interface Letter {
  /** In shares of the page. What stands between two lines has none. */
  box: Rect | null;
  /** Counts up through the page's lines. */
  line: number;
  turn: number;
  styles: Style[];
}

export type BlockKind =
  'paragraph' | 'heading' | 'item' | 'code' | 'caption' | 'aside' | 'formula' | 'figure';

export interface Block extends Span {
  kind: BlockKind;
  /** In shares of the page. A formula or a figure is shown as this part of it. */
  box: Rect;
  /** Of a heading, from 1. Of an item or a paragraph, how far it is set in, from 0. */
  level: number;
  centred: boolean;
  /** The mark of the footnote that it is a part of. It is empty for one that began on an earlier page. */
  note: string | null;
}

/** A line at which a paragraph may have been cut by the end of a column. Lengths are in points. */
export interface Edge {
  text: string;
  kind: BlockKind;
  size: number;
  /** From the column's start to the line's. */
  indent: number;
  /** From the line's end to the column's. */
  room: number;
  width: number;
  firstWordWidth: number;
  justified: boolean;
  /** Whether it is its block's first line. */
  opens: boolean;
}

/** How the pages around a page are set. */
export interface Setting {
  size: number;
  font: Font | undefined;
  /** From one baseline to the next. */
  leading: number;
  /** Of a paragraph's first line. Zero where paragraphs are told apart by space alone. */
  indent: number;
  /** Whether a hyphen between these two halves of a word, at a line's end, belongs to the word. */
  keepsHyphen(before: string, hyphen: string, after: string): boolean;
}

/** The one text of a page: the main text in reading order, then the footnotes. */
export interface PageText {
  number: number;
  width: number;
  height: number;
  text: string;
  letters: Letter[];
  blocks: Block[];
  /** Where the footnotes begin. */
  mainEnd: number;
  /** Where the marks of footnotes stood, which are no part of the text. */
  marks: { offset: number; label: string }[];
  /** In reading order, in shares of the page. */
  columns: Rect[];
  rightToLeft: boolean;
  setting: Setting;
  /** The first and the last line of running text, in the main text and in the footnotes. */
  edges: Record<'main' | 'notes', { first: Edge; last: Edge } | null>;
}
