import * as v from 'valibot';

export const BookFormatSchema = v.picklist(['epub', 'pdf']);
export type BookFormat = v.InferOutput<typeof BookFormatSchema>;

const DirectionSchema = v.nullable(v.picklist(['ltr', 'rtl']));

/** What a catalogue says of a book beside its title and author. Empty where that is not known. */
export const BookDetailsSchema = v.object({
  series: v.optional(v.string(), ''),
  seriesNumber: v.optional(v.nullable(v.pipe(v.number(), v.finite())), null),
  /** Such as "Hobbit, The" and "Tolkien, J. R. R.". Where these are empty, they follow from title and author. */
  titleSort: v.optional(v.string(), ''),
  authorSort: v.optional(v.string(), ''),
  subjects: v.optional(v.array(v.string()), []),
  /** Plain text, with an empty line between paragraphs. */
  description: v.optional(v.string(), ''),
});
export type BookDetails = v.InferOutput<typeof BookDetailsSchema>;

export const MAX_DESCRIPTION_CHARS = 8000;
export const MAX_PAPER_PAGES = 20_000;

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
  ...v.partial(BookDetailsSchema).entries,
});
export type BookFacts = v.InferOutput<typeof BookFactsSchema>;

/** A book with neither a file nor a length only holds highlights that came from elsewhere. */
export const kindOf = (book: {
  editionId: string | null;
  paperPages: number | null;
}): 'file' | 'paper' | 'none' => (book.editionId ? 'file' : book.paperPages ? 'paper' : 'none');
