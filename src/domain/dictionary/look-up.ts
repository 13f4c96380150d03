import { strFromU8 } from 'fflate';
import type { AddedDictionary } from './added-dictionary';
import { keyOf, type Article } from './article';
import { readArticle } from './article-text';
import type { Readable } from './dictzip';
import { englishStems, withoutApostrophe } from './english';
import { compoundEnds, germanStems, withObjects } from './german';
import { stardictText } from './stardict';
import { pointersFor, type Pointer } from './word-index';

const MAX_ARTICLES = 40;
const MAX_ARTICLE_BYTES = 64 * 1024;

export interface OpenDictionary extends Pick<AddedDictionary, 'fieldTypes'> {
  index: Readable;
  articles: Readable;
}

/** What to try for a word, in rounds. A later round is a wilder guess. */
function formsOf(term: string, language: string | null): string[][] {
  const bare = withoutApostrophe(term);
  if (language === 'de') {
    const stems = germanStems(bare);
    const verbs = [bare, ...stems].filter((stem) => /^\S+n$/.test(stem)).flatMap(withObjects);
    return [[term, bare, ...stems], verbs, compoundEnds(bare)];
  }
  if (language === 'en') return [[term, bare, ...englishStems(keyOf(bare)).map(({ stem }) => stem)]];
  // An elided article, and the plurals and feminines that many languages share.
  const word = term.replace(/^\w{1,4}['’](?=..)/, '');
  return [[term], [word, ...[/[sx]$/, /es?$/].map((ending) => word.replace(ending, ''))]];
}

const isCapitalised = (word: string): boolean => word.charAt(0) !== word.charAt(0).toLowerCase();
const spelling = (word: string): string => word.toLowerCase().replace(/['’./…-]/g, '');

/** Joins the articles of one word and kind. General senses with many examples go first, as the likely common ones. */
async function readArticles(
  { articles, fieldTypes }: OpenDictionary,
  pointers: Pointer[],
): Promise<Article[]> {
  const read: ReturnType<typeof readArticle>[] = [];
  const distinct = new Map(pointers.map((pointer) => [pointer.offset, pointer]));
  for (const { offset, size, headword } of [...distinct.values()].slice(0, MAX_ARTICLES)) {
    const bytes = await articles.read(offset, Math.min(size, MAX_ARTICLE_BYTES));
    read.push(
      readArticle(fieldTypes === null ? strFromU8(bytes) : stardictText(bytes, fieldTypes), headword),
    );
  }
  const isSpecial = ({ headword, senses }: Article) =>
    2 * Number(headword.endsWith('…')) + Number(senses[0]?.meaning.startsWith('[') ?? true);
  const joined = new Map<string, Article>();
  for (const { headword, kind, senses } of read.sort(
    (a, b) => isSpecial(a) - isSpecial(b) || b.examples - a.examples,
  )) {
    const key = `${headword} ${kind}`;
    if (senses.length > 0)
      joined.set(key, { headword, kind, senses: [...(joined.get(key)?.senses ?? []), ...senses] });
  }
  return [...joined.values()];
}

/** The articles of a word, or of the nearest word that it may be a form of in this language. */
export async function lookUpIn(
  dictionary: OpenDictionary,
  term: string,
  language: string | null,
): Promise<Article[]> {
  // German tells "Essen" from "essen". A capital may also just begin a sentence, so the other case stays in the list.
  const fits = ({ headword }: Article) => isCapitalised(headword) === isCapitalised(term);
  for (const forms of formsOf(term, language)) {
    let loose: Pointer[] = [];
    let otherCase: Article[] = [];
    for (const form of new Set(forms)) {
      const pointers = await pointersFor(form, dictionary.index);
      if (loose.length === 0) loose = pointers;
      const found = await readArticles(
        dictionary,
        pointers.filter(({ word }) => spelling(word) === spelling(form)),
      );
      if (found.length > 0 && (language !== 'de' || found.some(fits))) {
        const best = [...found.filter(fits), ...found.filter((article) => !fits(article))];
        return isCapitalised(term) ? [...otherCase, ...best] : [...best, ...otherCase];
      }
      if (otherCase.length === 0) otherCase = found;
    }
    if (otherCase.length > 0) return otherCase;
    // "Schön" is not "schon", so accents are passed over only when no form is there with them.
    if (loose.length > 0) return readArticles(dictionary, loose);
  }
  return [];
}
