import * as v from 'valibot';

/** Some of a book's words, with a little of the text on either side. */
export const QuoteSchema = v.object({ before: v.string(), text: v.string(), after: v.string() });
export type Quote = v.InferOutput<typeof QuoteSchema>;

/**
 * A place in a book that can be found again: by its locator in the edition that it was made in, by its quote in any
 * other, and failing that by how far into the book it lies. Positions, highlights and bookmarks each hold one.
 */
export const AnchorSchema = v.object({
  /** Null when it was not made in a file, as a page of a paper book or a Kindle's highlight. */
  editionId: v.nullable(v.string()),
  /** Empty when its words were not found in the edition. */
  locator: v.string(),
  page: v.number(),
  /** The number that is printed on the page, where the book has its own. */
  pageLabel: v.optional(v.nullable(v.string()), null),
  /** How many pages lie before it, with the part of its own page. Null when only the page is known. */
  pagesBefore: v.optional(v.nullable(v.number()), null),
  chapter: v.string(),
  before: v.optional(v.string(), ''),
  text: v.string(),
  after: v.optional(v.string(), ''),
});
export type Anchor = v.InferOutput<typeof AnchorSchema>;

/** Only the anchor of a record that holds one. */
export const anchorOf = (record: v.InferInput<typeof AnchorSchema>): Anchor => v.parse(AnchorSchema, record);

export const pagesBefore = (anchor: Pick<Anchor, 'page' | 'pagesBefore'>): number =>
  anchor.pagesBefore ?? anchor.page - 1;

/** Whether it leads to words in this edition. */
export const isPlacedIn = (
  anchor: Pick<Anchor, 'editionId' | 'locator'>,
  editionId: string | null,
): boolean => anchor.editionId === editionId && anchor.locator !== '';
