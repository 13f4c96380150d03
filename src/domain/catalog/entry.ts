import * as v from 'valibot';

export const CatalogEntrySchema = v.object({
  id: v.number(),
  title: v.string(),
  /** As a library writes them: "Austen, Jane". */
  authors: v.array(v.object({ name: v.string() })),
  languages: v.array(v.string()),
  epubFile: v.string(),
  popularity: v.number(),
});
export type CatalogEntry = v.InferOutput<typeof CatalogEntrySchema>;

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
