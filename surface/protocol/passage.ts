import * as v from 'valibot';
import { QuoteSchema } from '@/domain/anchor';

/** Some of a book's words, and where they stand. */
export const PassageSchema = v.object({
  ...QuoteSchema.entries,
  /** The app stores it, so it has to lead to the same words in every later version. */
  locator: v.string(),
  page: v.number(),
  /** The number that is printed on the page, where the book has its own. */
  pageLabel: v.optional(v.nullable(v.string())),
  /** How many pages lie before its first word, with the part of a page. It gives the order of reading. */
  pagesBefore: v.number(),
  chapter: v.string(),
});
export type Passage = v.InferOutput<typeof PassageSchema>;
