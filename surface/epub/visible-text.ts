/** What counts as a book's text, for the count at import and for the page on screen alike. */
import { PAGE_CHARS, pagesIn } from '@/domain/pages';

const PARAGRAPH_SEPARATOR = 0x2029;

export const UNSEEN_TAGS = new Set(
  'head title script style template rt rp desc metadata annotation annotation-xml'.split(' '),
);

export const BLOCK_TAGS = new Set(
  `address article aside blockquote br caption dd div dl dt figcaption figure footer h1 h2 h3 h4 h5 h6 header hr li
   main nav ol p pre section table td th tr ul`.split(/\s+/),
);

/** Counts visible characters: a run of white space, or the gap between two blocks, is one. */
export class VisibleCount {
  length = 0;
  private gap = false;

  endBlock(): void {
    this.gap = true;
  }

  /** `onPage` hears where in the text each further page begins. */
  add(text: string, onPage?: (index: number) => void): void {
    let pageEnd = pagesIn(this.length) * PAGE_CHARS;
    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index);
      if (code <= 32 || code === PARAGRAPH_SEPARATOR) this.gap = true;
      else {
        this.length += this.gap && this.length > 0 ? 2 : 1;
        this.gap = false;
        if (this.length > pageEnd) {
          onPage?.(index);
          pageEnd += PAGE_CHARS;
        }
      }
    }
  }
}

/** The element that holds Project Gutenberg's licence. */
export const LICENCE_ID = 'pg-footer';

/** Whether an element's `epub:type` or role says that it is a collection of notes. */
export const holdsNotes = (kinds: string): boolean => /\b(end|rear|foot)notes\b/.test(kinds);

export const localName = (name: string): string => name.slice(name.lastIndexOf(':') + 1).toLowerCase();
