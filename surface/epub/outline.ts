import type { Link } from './paths';

export interface SpineItem {
  path: string;
  kind: 'document' | 'image';
  /** Its step in a CFI. */
  step: number;
  linear: boolean;
  fixed: boolean;
  side: 'left' | 'right' | 'center' | null;
  /** Whether, as a fixed page, it may stand beside another. */
  spreads: boolean;
}

export interface NavEntry {
  title: string;
  depth: number;
  link: Link | null;
}

/** What the package and the contents say about reading a book. */
export interface Outline {
  spine: SpineItem[];
  contents: NavEntry[];
  /** Where the landmarks or the guide say that the text begins. */
  textStart?: Link;
  /** Where they, or the contents, put the notes at the book's end. */
  notes?: Link[];
  direction: 'ltr' | 'rtl' | null;
  language: string | null;
}
