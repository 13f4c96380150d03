/** What counts as a book's text, for the count at import and for the page on screen alike. */

export const UNSEEN_TAGS = new Set(
  'head title script style template rt rp desc metadata annotation annotation-xml'.split(' '),
);

export const BLOCK_TAGS = new Set(
  `address article aside blockquote br caption dd div dl dt figcaption figure footer h1 h2 h3 h4 h5 h6 header hr li
   main nav ol p pre section table td th tr ul`.split(/\s+/),
);

export const localName = (name: string): string => name.slice(name.lastIndexOf(':') + 1).toLowerCase();
