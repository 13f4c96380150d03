import type { Author, CatalogEntry } from './entry';
import type { Term } from './vocabulary';
import { plainWords, umlautWords } from './words';

/** A book's words. In each text, every word has a space before and after it. */
export interface Searchable {
  entry: CatalogEntry;
  /** The title's words, and then the names of its people and authors. */
  text: string;
  titleLength: number;
  surnames: string;
}

/** A word of a query, and the words of the catalogue that it may stand for. */
export interface Wanted {
  word: string;
  /** Those that begin with it. */
  terms: Term[];
  near: { term: Term; slips: number }[];
}

/** How much each quality of a match multiplies a book's popularity. */
const WEIGHTS = {
  wholeTitle: 12,
  ownBook: 3,
  phrase: 2,
  unfinishedWord: 0.1,
  secondSlip: 0.1,
  notInTitle: 0.1,
};
/** Lets the weights order books that nobody has downloaded yet. */
const LEAST_POPULARITY = 50;
const MIN_SURNAME_LETTERS = 3;

/** The words of all of an author's names. Initials and a surname in parts are there run together too: "hg", "dubois". */
export function wordsOfAuthor({ name, aliases = [] }: Author): { names: string; surnames: string } {
  let [names, surnames] = [' ', ' '];
  for (const one of [name, ...aliases]) {
    const [first = '', second = ''] = one.split(',');
    const surname = plainWords(first) + umlautWords(first);
    const given = plainWords(second) + umlautWords(second);
    const parts = surname.split(' ');
    // A name of many words and no comma is that of an institution.
    if (given || parts.length <= 2) surnames += `${surname} ${parts.length > 1 ? parts.join('') : ''} `;
    else names += `${surname} `;
    names += `${given} `;
    if (one === name)
      names += `${plainWords(second.split('(')[0] ?? '')
        .split(' ')
        .map((word) => word[0])
        .join('')} `;
  }
  return { names: [...new Set((names + surnames).split(' '))].join(' '), surnames };
}

const holds = (text: string, { word, near }: Wanted): boolean =>
  text.includes(` ${word}`) || near.some(({ term }) => text.includes(` ${term.word} `));

export const matches = ({ text }: Searchable, query: Wanted[]): boolean =>
  query.every((wanted) => holds(text, wanted));

/** How likely it is that a matching book was meant, and whether the query names its author. */
export function rate(
  { entry, text, titleLength, surnames }: Searchable,
  query: Wanted[],
  phrase: string,
  isWholeTitle: boolean,
): { score: number; ownBook: boolean } {
  const ownBook = query.some(
    (wanted) => wanted.word.length >= MIN_SURNAME_LETTERS && holds(surnames, wanted),
  );
  let score = entry.popularity + LEAST_POPULARITY;
  if (ownBook) score *= WEIGHTS.ownBook;
  else if (isWholeTitle) score *= WEIGHTS.wholeTitle;
  else if (query.length > 1 && text.includes(` ${phrase}`)) score *= WEIGHTS.phrase;
  const title = text.slice(0, titleLength);
  if (!ownBook && !query.some((wanted) => holds(title, wanted))) score *= WEIGHTS.notInTitle;
  for (const { word, near } of query) {
    // "Alice" is a whole word in "Alice's".
    if (text.includes(` ${word} `) || text.includes(` ${word}s `)) continue;
    if (near.some(({ term, slips }) => slips === 1 && text.includes(` ${term.word} `))) continue;
    score *= text.includes(` ${word}`) ? WEIGHTS.unfinishedWord : WEIGHTS.secondSlip;
  }
  return { score, ownBook };
}
