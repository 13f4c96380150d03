import * as v from 'valibot';

const AuthorSchema = v.object({
  /** As a library writes it: "Austen, Jane". */
  name: v.string(),
  born: v.optional(v.number()),
  died: v.optional(v.number()),
  /** Other names and spellings. Only the author's first entry has them. */
  aliases: v.optional(v.array(v.string())),
});
export type Author = v.InferOutput<typeof AuthorSchema>;

export const CatalogEntrySchema = v.object({
  id: v.number(),
  title: v.string(),
  authors: v.array(AuthorSchema),
  languages: v.array(v.string()),
  epubFile: v.string(),
  popularity: v.number(),
  /** From the size of the plain text. */
  pages: v.optional(v.number()),
  /** From the size of the EPUB, where that of the text is not known. */
  roughPages: v.optional(v.number()),
  /** Left out where nothing is known, and empty for a book that belongs on no shelf. */
  genres: v.optional(v.array(v.string())),
  /** Only the most popular books have them here. The server has them for all. */
  subjects: v.optional(v.array(v.string())),
  /** The id of the edition that stands for the work, in the work's other editions. */
  editionOf: v.optional(v.number()),
  /** An index, or the note that comes with a recording. Every list has these last. */
  minor: v.optional(v.boolean()),
});
export type CatalogEntry = v.InferOutput<typeof CatalogEntrySchema>;

/** What a preview asks of the server. */
export const DetailsSchema = v.object({ summary: v.string(), subjects: v.array(v.string()) });
export type Details = v.InferOutput<typeof DetailsSchema>;

export const pagesOf = (entry: CatalogEntry): number | undefined => entry.pages ?? entry.roughPages;

export const isUnnamed = ({ name }: Author): boolean => /^(Various|Anonymous|Unknown)$/.test(name);

/** The year tells namesakes apart, such as the two Alexandre Dumas. */
export const authorKey = ({ name, born }: Author): string => `${name} ${born ?? ''}`;

/** What the server says of its catalogue. The version changes when a new one has been built. */
export const CatalogStatusSchema = v.object({ version: v.string(), building: v.boolean() });
export type CatalogStatus = v.InferOutput<typeof CatalogStatusSchema>;

const SUFFIX = /^(Jr|Sr|[IVX]+)\.?$/;

/** "Forster, E. M. (Edward Morgan)" as people write it: "E. M. Forster". */
export function plainName(name: string): string {
  const [family = '', given, ...rest] = name.replace(/\s*\([^)]*\)/g, '').split(/,\s*/);
  if (!given || /\d/.test(given)) return family;
  // "Marcus Aurelius, Emperor of Rome" is a name and a title.
  if (/^(Saint|Pope|Emperor|Empress|King|Queen|of)\b/.test(given)) return family;
  const first = given.replace(/\b(graf|Sir|Baron|Freiherr)\s+/g, '');
  return [
    SUFFIX.test(first) ? `${family} ${first}` : `${first} ${family}`,
    ...rest.filter((part) => SUFFIX.test(part)),
  ].join(' ');
}

/** A title without its subtitle. */
export const mainTitle = (title: string): string => title.split(': ')[0]?.split('; ')[0]?.trim() || title;

export const authorsOf = (entry: CatalogEntry): string =>
  entry.authors.map(({ name }) => plainName(name)).join(', ');

/** An array with one entry on each line, so that it can be read a few lines at a time. */
export const formatCatalog = (entries: CatalogEntry[]): string =>
  `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]\n`;

const CHUNK_CHARS = 60_000;
const EntriesSchema = v.array(CatalogEntrySchema);

/** Gives the checked entries in small batches, between which a screen can be drawn. */
export function* parseCatalog(text: string): Generator<CatalogEntry[]> {
  const end = text.lastIndexOf(']');
  if (!text.startsWith('[') || end < 0) throw new Error('This is not a catalogue');
  for (let start = 1; start < end;) {
    const found = text.indexOf('},\n{', start + CHUNK_CHARS);
    const stop = found < 0 ? end : found + 1;
    yield v.parse(EntriesSchema, JSON.parse(`[${text.slice(start, stop)}]`));
    start = stop + 1;
  }
}
