import { authorKey, mainTitle, type Author, type CatalogEntry } from './entry';
import { matches, rate, wordsOfAuthor, type Searchable, type Wanted } from './searchable';
import type { Filter } from './shelves';
import { Vocabulary } from './vocabulary';
import { plainWords, umlautWords, withoutArticle } from './words';

export const PAGE_SIZE = 30;
/** The most popular matches are ranked by how well they fit. The rest follow by popularity. */
const RANKED_MATCHES = 200;
/** "Jane Austin" is an author too. Another spelling is offered when its best book is this many times as popular. */
const BETTER_KNOWN = 4;
/** A match that scores this share of the most popular book's downloads was no slip. */
const FAMOUS_SHARE = 1 / 8;
const SHOWN_FIRST = 3;
const TWO_SLIPS_LETTERS = 7;
const UNFINISHED_LETTERS = 6;
/** People add these to a title or name, as in "Dracula by Bram Stoker". */
const SMALL_WORD = /^(the|an?|by|of|and|der|die|das|von|und|l[ae]s?|de|et|mrs?|dr)$/;

export interface ClassicsCatalog {
  /** Pages count from 1. No languages means all of them. A work is one result, however many editions it has. */
  search(
    query: string,
    languages: string[],
    page: number,
    filter?: Filter,
  ): { items: CatalogEntry[]; hasNext: boolean };
}

function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  if (!lists.get(key)?.push(value)) lists.set(key, [value]);
}

const minorLast = (works: CatalogEntry[]): CatalogEntry[] => [
  ...works.filter(({ minor }) => !minor),
  ...works.filter(({ minor }) => minor),
];

interface Ranking {
  works: CatalogEntry[];
  /** That of the best match. */
  score: number;
  namesAuthor: boolean;
}

/** Adds what a slip may have hidden to what was found as typed, but only where that is better known. */
function combine(literal: Ranking, forgiving: Ranking, wordCount: number): CatalogEntry[] {
  const typed = new Set(literal.works);
  const others = forgiving.works.filter((work) => !typed.has(work));
  // One word lies a slip from many others, so there only an author's name counts.
  const isPlausible = wordCount > 1 || forgiving.namesAuthor;
  if (!isPlausible || forgiving.score <= BETTER_KNOWN * literal.score) return literal.works;
  const first = wordCount === 1 && literal.namesAuthor ? literal.works.slice(0, SHOWN_FIRST) : [];
  return [...new Set([...first, ...others.slice(0, SHOWN_FIRST), ...literal.works, ...others])];
}

/** Entries are added in order of popularity. */
export class CatalogIndex implements ClassicsCatalog {
  readonly entries: CatalogEntry[] = [];
  readonly byLanguage = new Map<string, CatalogEntry[]>();
  private readonly byId = new Map<number, CatalogEntry>();
  private readonly byTitle = new Map<string, Searchable[]>();
  private readonly otherEditions = new Map<number, CatalogEntry[]>();
  private readonly authors = new Map<string, { names: string; surnames: string; entries: CatalogEntry[] }>();
  private readonly books: Searchable[] = [];
  private readonly vocabulary = new Vocabulary();

  add(entries: CatalogEntry[]): void {
    for (const entry of entries) {
      const main = mainTitle(entry.title);
      const title = plainWords(main);
      const words = [title, plainWords(entry.title.slice(main.length)), umlautWords(entry.title)];
      const titleLength = words.join(' ').length + 2;
      // A subject with a comma is a person, so "Sherlock Holmes" finds A Study in Scarlet.
      for (const subject of entry.subjects ?? []) if (subject.includes(',')) words.push(plainWords(subject));
      let surnames = '';
      for (const author of entry.authors) {
        const key = authorKey(author);
        const known = this.authors.get(key) ?? { ...wordsOfAuthor(author), entries: [] };
        if (known.entries.push(entry) === 1) this.authors.set(key, known);
        words.push(known.names);
        surnames += known.surnames;
      }
      const book = { entry, text: ['', ...words, ''].join(' '), titleLength, surnames };
      this.vocabulary.add(book.text.split(' '), this.books.push(book) - 1);

      this.entries.push(entry);
      this.byId.set(entry.id, entry);
      append(this.byTitle, withoutArticle(title), book);
      for (const language of entry.languages) append(this.byLanguage, language, entry);
      if (entry.editionOf) append(this.otherEditions, entry.editionOf, entry);
    }
  }

  get(id: number): CatalogEntry | undefined {
    return this.byId.get(id);
  }

  /** All editions of an entry's work, beginning with the one that stands for it. */
  editionsOf(entry: CatalogEntry): CatalogEntry[] {
    const work = this.workOf(entry);
    return [work, ...(this.otherEditions.get(work.id) ?? [])];
  }

  worksBy(author: Author): CatalogEntry[] {
    return minorLast(
      this.authors.get(authorKey(author))?.entries.filter(({ editionOf }) => !editionOf) ?? [],
    );
  }

  search(
    query: string,
    languages: string[],
    page: number,
    filter: Filter = () => true,
  ): ReturnType<ClassicsCatalog['search']> {
    const end = page * PAGE_SIZE;
    const accepts: Filter = (work) =>
      (languages.length === 0 || work.languages.some((one) => languages.includes(one))) && filter(work);
    const words = plainWords(query);
    const works = words
      ? this.find(words.split(' '), accepts, end + 1)
      : query.trim()
        ? []
        : this.list(languages, accepts, end + 1);
    return { items: minorLast(works).slice(end - PAGE_SIZE, end), hasNext: works.length > end };
  }

  private workOf(entry: CatalogEntry): CatalogEntry {
    return (entry.editionOf && this.byId.get(entry.editionOf)) || entry;
  }

  /** Minor works don't count towards a limit, since they go after all the others. */
  private list(languages: string[], accepts: Filter, limit: number): CatalogEntry[] {
    const entries = languages.length === 1 ? (this.byLanguage.get(languages[0] ?? '') ?? []) : this.entries;
    const works: CatalogEntry[] = [];
    for (let at = 0, count = 0; at < entries.length && count < limit; at++) {
      const entry = entries[at] as CatalogEntry;
      if (entry.editionOf || !accepts(entry)) continue;
      works.push(entry);
      if (!entry.minor) count++;
    }
    return works;
  }

  /** Takes the words as typed. Where that finds little, it allows for slips, then for missing spaces and extra words. */
  private find(words: string[], accepts: Filter, limit: number): CatalogEntry[] {
    const query = words.map((word) => ({ word, terms: this.vocabulary.startingWith(word), near: [] }));
    const literal = this.rank(query, accepts, limit);
    const isFamous = literal.score > FAMOUS_SHARE * (this.entries[0]?.popularity ?? 0);
    if (isFamous || literal.works.length >= RANKED_MATCHES) return literal.works;

    const forgiving = this.rank(
      query.map((wanted, at) => ({
        ...wanted,
        near: this.near(wanted, words.length, at === words.length - 1),
      })),
      accepts,
      limit,
    );
    if (literal.works.length > 0) return combine(literal, forgiving, words.length);
    if (forgiving.works.length > 0) return forgiving.works;
    const separated = query.flatMap(({ word, terms }) =>
      terms.length ? word : this.vocabulary.separate(word),
    );
    if (separated.length > words.length) return this.find(separated, accepts, limit);
    const telling = words.filter((word) => !SMALL_WORD.test(word));
    return telling.length > 0 && telling.length < words.length ? this.find(telling, accepts, limit) : [];
  }

  private near({ word, terms }: Wanted, wordCount: number, isLast: boolean): Wanted['near'] {
    // Too many words lie one slip from a short one, unless another word narrows them down.
    if (word.length < (wordCount > 1 ? 3 : 4) || /\d/.test(word) || SMALL_WORD.test(word)) return [];
    const unknown = terms.length === 0;
    return this.vocabulary.near(
      word,
      unknown && word.length >= TWO_SLIPS_LETTERS ? 2 : 1,
      unknown && isLast && word.length >= UNFINISHED_LETTERS,
    );
  }

  /** Marks the positions of the books that have the query's rarest word. */
  private candidates(query: Wanted[]): Uint8Array {
    const [rarest] = query
      .map(({ terms, near }) => terms.concat(near.map(({ term }) => term)))
      .map((terms) => ({ terms, count: terms.reduce((sum, { books }) => sum + books.length, 0) }))
      .sort((a, b) => a.count - b.count);
    const marks = new Uint8Array(this.books.length);
    for (const { books } of rarest?.terms ?? [])
      for (let at = 0; at < books.length; at++) marks[books[at] as number] = 1;
    return marks;
  }

  private rank(query: Wanted[], accepts: Filter, limit: number): Ranking {
    const phrase = query.map(({ word }) => word).join(' ');
    const titled = this.byTitle.get(withoutArticle(phrase)) ?? [];
    const ranked = titled.filter(({ entry }) => accepts(this.workOf(entry)));
    const rest = new Set<CatalogEntry>();
    const marks = this.candidates(query);
    const most = Math.max(limit, RANKED_MATCHES);
    for (let at = marks.indexOf(1), count = 0; at >= 0 && count < most; at = marks.indexOf(1, at + 1)) {
      const book = this.books[at] as Searchable;
      const work = this.workOf(book.entry);
      if (!accepts(work) || !matches(book, query)) continue;
      if (count < RANKED_MATCHES) ranked.push(book);
      if (!work.minor && !rest.has(work)) count++;
      rest.add(work);
    }

    const rated = ranked
      .map((book) => ({ work: this.workOf(book.entry), ...rate(book, query, phrase, titled.includes(book)) }))
      .sort((a, b) => b.score - a.score);
    // If the best match is by an author whom the query names, books about that author come after the author's own.
    const { score = 0, ownBook: namesAuthor = false } = rated.find(({ work }) => !work.minor) ?? {};
    const own = namesAuthor ? rated.filter(({ ownBook }) => ownBook) : [];
    return {
      works: [...new Set([...[...own, ...rated].map(({ work }) => work), ...rest])],
      score,
      namesAuthor,
    };
  }
}
