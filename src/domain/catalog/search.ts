import { fold } from '../fold';
import type { CatalogEntry } from './entry';

export const PAGE_SIZE = 30;
/** The most popular matches are ranked by how well they fit. The rest follow by popularity. */
const RANKED_MATCHES = 240;
/** A language with fewer books than this narrows a search more than any word does. */
const RARE_LANGUAGE_BOOKS = 5000;
const SEPARATORS = /[\0-&(-/:-@[-`{-¿\u2000-\u206f\u3000-\u3003]+/g;
/** Scripts that are written without spaces. */
const UNSPACED = /[\u3040-\u9fff]/;

export interface ClassicsCatalog {
  /** Pages count from 1. No languages means all of them. */
  search(query: string, languages: string[], page: number): { items: CatalogEntry[]; hasNext: boolean };
}

const words = (text: string): string => fold(text).replace(/'/g, '').replace(SEPARATORS, ' ').trim();

/** Entries are added in order of popularity. Each batch is one string, which the engine's own search runs through. */
export class CatalogIndex implements ClassicsCatalog {
  readonly entries: CatalogEntry[] = [];
  readonly languageCounts = new Map<string, number>();
  private readonly batches: { text: string; entries: CatalogEntry[] }[] = [];

  add(entries: CatalogEntry[]): void {
    // A line is its index, the title, the authors and the languages, with every word after a space.
    const lines = entries.map(({ title, authors, languages }, index) => {
      for (const language of languages)
        this.languageCounts.set(language, (this.languageCounts.get(language) ?? 0) + 1);
      return `${index}\t ${words(title)} \t ${words(authors.map(({ name }) => name).join(' '))} \t|${languages.join('|')}|`;
    });
    this.batches.push({ text: `\n${lines.join('\n')}\n`, entries });
    this.entries.push(...entries);
  }

  search(query: string, languages: string[], page: number): ReturnType<ClassicsCatalog['search']> {
    const phrase = words(query);
    const needles = phrase
      .split(' ')
      .filter(Boolean)
      .map((word) => (UNSPACED.test(word) ? word : ` ${word}`));
    const end = page * PAGE_SIZE;
    const matches = this.find(needles, languages, phrase ? Math.max(end + 1, RANKED_MATCHES) : end + 1);
    const fit = ({ line }: { line: string }) =>
      4 * Number(line.includes(`\t ${phrase} \t`)) +
      Number(needles.every((needle) => line.includes(`${needle} `))) +
      Number(line.includes(` ${phrase}`));
    const exact = phrase ? this.find([`\t ${phrase} \t`], languages, PAGE_SIZE) : [];
    const ranked = [...exact, ...matches.slice(0, RANKED_MATCHES)]
      .map((match) => ({ ...match, fit: phrase ? fit(match) : 0 }))
      .sort((a, b) => b.fit - a.fit);
    const items = [...new Set([...ranked, ...matches].map(({ entry }) => entry))];
    return { items: items.slice(end - PAGE_SIZE, end), hasNext: items.length > end };
  }

  private find(
    needles: string[],
    languages: string[],
    limit: number,
  ): { entry: CatalogEntry; line: string }[] {
    const tags = languages.map((language) => `|${language}|`);
    const rare =
      languages.length === 1 && (this.languageCounts.get(languages[0] ?? '') ?? 0) < RARE_LANGUAGE_BOOKS;
    const lead = (rare ? tags[0] : [...needles].sort((a, b) => b.length - a.length)[0]) ?? '\t|';
    const found: { entry: CatalogEntry; line: string }[] = [];
    for (const { text, entries } of this.batches) {
      for (let at = text.indexOf(lead); at >= 0;) {
        const lineEnd = text.indexOf('\n', at);
        const line = text.slice(text.lastIndexOf('\n', at) + 1, lineEnd);
        const entry = entries[parseInt(line)];
        const fits =
          needles.every((needle) => line.includes(needle)) &&
          (tags.length === 0 || tags.some((tag) => line.includes(tag)));
        if (entry && fits && found.push({ entry, line }) === limit) return found;
        at = text.indexOf(lead, lineEnd);
      }
    }
    return found;
  }
}
