/**
 * The built-in English dictionary. It is packed in gzipped pieces of text. A line has a key, a tab, and in JSON either
 * an article or the word of which the key is an irregular form.
 */
import { gunzipSync, strFromU8 } from 'fflate';
import { keyOf, linesUnder, placeOf, type Article } from './article';
import { englishStems, withoutApostrophe, type Kind } from './english';

/** `uses` is how often it occurs in the texts that WordNet's makers tagged. Each sense is a meaning and an example. */
export type Line =
  [kind: Kind, headword: string, uses: number, senses: string[][]] | [kind: Kind, stem: string];

export const PIECES = 256;
/** The forms of a word mostly share this many letters, and so lie in one piece. */
const SHARED_LETTERS = 4;
const KEPT_PIECES = 16;
/** How much likelier a word is meant as it stands than as a form of another. */
const AS_WRITTEN_WEIGHT = 3;

export const pieceName = (key: string): string => `en-${placeOf(key.slice(0, SHARED_LETTERS), PIECES)}.bin`;

export class WordNet {
  private readonly pieces = new Map<string, string>();

  constructor(private readonly readPiece: (name: string) => Promise<Uint8Array>) {}

  /** The articles of a word and of the words that it is a form of, the most used first. */
  async lookUp(term: string): Promise<Article[]> {
    const word = withoutApostrophe(term);
    for (const key of new Set([word, word.replace(/-/g, ' '), word.replace(/ /g, '')].map(keyOf))) {
      const articles = await this.find(key, word);
      if (articles.length > 0) return articles;
    }
    // In "gave up" it is the first word that has changed.
    const [first = '', ...rest] = keyOf(word).split(' ');
    const verb = rest.length > 0 && (await this.find(first, first)).find(({ kind }) => kind === 'verb');
    return verb ? this.find([verb.headword, ...rest].join(' '), word) : [];
  }

  private async find(key: string, term: string): Promise<Article[]> {
    const own = await this.linesOf(key);
    const irregular = own.flatMap((line) => (line.length === 2 ? { kind: line[0], stem: line[1] } : []));
    const regular = englishStems(key).filter(({ kind }) => !irregular.some((form) => form.kind === kind));
    const weighted = own.map((line) => ({ line, weight: AS_WRITTEN_WEIGHT }));
    for (const form of [...irregular, ...regular]) {
      // "Owner" is rarely more own, and "seed" is not the past of "see".
      const isDoubtful = own.length > 0 && regular.includes(form) && /(er|est|eth|eed)$/.test(key);
      for (const line of await this.linesOf(form.stem))
        if (line[0] === form.kind) weighted.push({ line, weight: isDoubtful ? 0 : 1 });
    }

    const articles = new Map<string, { article: Article; rank: number }>();
    const letters = (word: string) => word.replace(/[^'’.-]/g, '').replace('’', "'");
    for (const { line, weight } of weighted) {
      if (line.length === 2 || articles.has(line[0] + line[1])) continue;
      const [kind, headword, uses, senses] = line;
      // A name or an abbreviation goes last, unless the selection is written like one.
      const isUnlike =
        /^[A-Z]/.test(headword) && (/^[a-z]/.test(term) || letters(headword) !== letters(term));
      articles.set(kind + headword, {
        article: { headword, kind, senses: senses.map(([meaning = '', example]) => ({ meaning, example })) },
        rank: isUnlike ? -1 : weight * (uses + 1),
      });
    }
    return [...articles.values()].sort((a, b) => b.rank - a.rank).map(({ article }) => article);
  }

  private async linesOf(key: string): Promise<Line[]> {
    const name = pieceName(key);
    const text = this.pieces.get(name) ?? strFromU8(gunzipSync(await this.readPiece(name)));
    if (this.pieces.size >= KEPT_PIECES) this.pieces.clear();
    this.pieces.set(name, text);
    return linesUnder(key, text).map((line) => JSON.parse(line) as Line);
  }
}
