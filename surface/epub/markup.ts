/** The names in a section's sanitised markup, which the worker writes and a frame reads. */
export const XHTML = 'http://www.w3.org/1999/xhtml';
export const EPUB = 'http://www.idpf.org/2007/ops';

/** Holds the path of the book's file that an element shows. */
export const FILE = 'data-book-file';
/** Holds where a link leads, as the book wrote it. */
export const LINK = 'data-book-link';
/** Set on an empty block that stands for a `br`. */
export const LINE_END = 'data-book-line-end';

/** The id of the element that holds Project Gutenberg's licence. */
export const LICENCE_ID = 'pg-footer';

/** An element's `epub:type` and role. */
export const kindOf = (element: { getAttribute(name: string): string | null }): string =>
  `${element.getAttribute('epub:type')} ${element.getAttribute('role')}`;

/** The body of a part, from its sanitised markup. */
export const parseBody = (markup: string): Element =>
  new DOMParser().parseFromString(markup, 'application/xhtml+xml').documentElement;

export const localName = (name: string): string => name.slice(name.lastIndexOf(':') + 1).toLowerCase();
