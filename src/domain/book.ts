import * as v from 'valibot';

export const BookFormatSchema = v.picklist(['epub', 'pdf']);
export type BookFormat = v.InferOutput<typeof BookFormatSchema>;

const DirectionSchema = v.nullable(v.picklist(['ltr', 'rtl']));

/** What a book's file says of itself. It is the same on every device. */
export const BookFactsSchema = v.object({
  format: BookFormatSchema,
  /** The file's name where the book has no title. */
  title: v.string(),
  authors: v.array(v.string()),
  /** The base direction of the title and of the authors, where the book states one. */
  titleDirection: DirectionSchema,
  authorDirection: DirectionSchema,
  language: v.nullable(v.string()),
  /** Such as an ISBN, a UUID or a URL. Editions of one book often share one. */
  identifiers: v.array(v.string()),
  /** The dominant colour of the cover. Null when the book has no cover. */
  coverColor: v.nullable(v.pipe(v.string(), v.hexColor())),
  fileBytes: v.number(),
  totalPages: v.number(),
  /** The last page of the main text, before any notes or licence. Otherwise `totalPages`. */
  mainEndPage: v.number(),
  /** Characters of visible text in each section of an EPUB. Empty for a PDF. */
  sectionLengths: v.array(v.number()),
});
export type BookFacts = v.InferOutput<typeof BookFactsSchema>;
