import * as v from 'valibot';

export const AddedDictionarySchema = v.object({
  id: v.string(),
  name: v.string(),
  /** That of its headwords. Null for a dictionary that is tried in every book. */
  language: v.nullable(v.string()),
  words: v.number(),
  /** StarDict's `sametypesequence`, which may be empty. Null for dictd. */
  fieldTypes: v.nullable(v.string()),
});
export type AddedDictionary = v.InferOutput<typeof AddedDictionarySchema>;

/** Those for a book's language go first. A book whose language is not known gets all of them. */
export const dictionariesFor = (language: string | null, added: AddedDictionary[]): AddedDictionary[] => [
  ...added.filter((one) => one.language && (!language || one.language === language)),
  ...added.filter((one) => !one.language),
];
