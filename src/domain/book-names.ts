/** How titles and authors are sorted, and when two spellings may name one work. */
import type { BookDetails } from './book';
import { fold } from './fold';

const ARTICLES: Record<string, string> = {
  en: 'the|a|an',
  de: 'der|die|das|ein|eine',
  fr: "le|la|les|l'|un|une",
  es: 'el|la|los|las|un|una',
  it: "il|lo|la|i|gli|le|l'|un|uno|una|un'",
  pt: 'o|a|os|as|um|uma',
  nl: 'de|het|een',
};
/** For a PDF or a paper book, whose language is seldom known. */
const LIKELY_ARTICLES = "der|die|das|ein|eine|le|la|les|l'|el|il";
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|ph\.?d|m\.?d|esq)\.?$/i;
/** With a capital these begin the surname, as in "Le Guin". Without one they don't, as in "von Goethe". */
const SURNAME_PREFIX = /^(Le|La|De|Del|Di|Du|Van|Von|Mac|St\.?)$/;
const AUTHOR_SEPARATOR = /\s*[;&]\s*|\s+(?:and|und)\s+/;
const BRACKETED = /\s*[([][^()[\]]*[)\]]/g;
const MARKS = /[\s!-/:-@[-`{-~\u00a1\u00ab\u00bb\u00bf\u2010-\u2027\u3001\u3002\u300c-\u300f]+/;
const NUMBER_DIGITS = 8;
/** Sorts after every name. */
const LAST = '\ufffd';

const wordsOf = (text: string): string[] => fold(text).split(MARKS).filter(Boolean);

/** Compares byte by byte as a reader would sort: without case, accents or marks, and with 2 before 10. */
const sortKey = (text: string): string =>
  wordsOf(text.replace(/['’]/g, ''))
    .join(' ')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_DIGITS, '0'));

function withoutArticle(title: string, language: string | null): string {
  const own = language ? (ARTICLES[language.slice(0, 2).toLowerCase()] ?? '') : LIKELY_ARTICLES;
  const [, first = '', rest] = /^["'„«\s]*([a-z]+'|[a-z]+ )\s*(\S.*)$/s.exec(fold(title)) ?? [];
  return rest && `${ARTICLES.en}|${own}`.split('|').includes(first.trim()) ? rest : title;
}

/** The first of a book's authors, as it is written. "Austen, Jane" is one name, and "Jane Austen, Ann Radcliffe" two. */
export function firstAuthor(authors: string): string {
  const [first = ''] = authors.replace(BRACKETED, '').trim().split(AUTHOR_SEPARATOR);
  const [name = '', next = ''] = first.split(/\s*,\s*/);
  const fullWords = (part: string) =>
    part
      .split(/\s+/)
      .filter((word) => !/^(.\.|(de|du|la|van|von|der|zu)$)/.test(word) && !SURNAME_PREFIX.test(word));
  const inverted = !/(^|\s).\./.test(name) && (fullWords(name).length < 2 || fullWords(next).length < 2);
  return next && inverted && !NAME_SUFFIX.test(next) ? `${name}, ${next}` : name;
}

/** "Le Guin, Ursula K." for "Ursula K. Le Guin". */
export function surnameFirst(authors: string): string {
  const name = firstAuthor(authors);
  const words = name.split(/\s+/).filter((word, index) => index === 0 || !NAME_SUFFIX.test(word));
  if (name.includes(',') || words.length < 2) return name;
  let start = words.length - 1;
  while (start > 1 && SURNAME_PREFIX.test(words[start - 1] ?? '')) start--;
  return `${words.slice(start).join(' ')}, ${words.slice(0, start).join(' ')}`;
}

/** "Lewis Carroll" for "Carroll, Lewis". */
export function givenNameFirst(name: string): string {
  return firstAuthor(name) === name ? name.split(', ').reverse().join(' ') : name;
}

/** From "2", "2.5", "2,5" or "Book 2". */
export function numberInSeries(text: string): number | null {
  const [digits] = /\d{1,9}([.,]\d+)?/.exec(text) ?? [];
  return digits ? Number(digits.replace(',', '.')) : null;
}

interface Named {
  title: string;
  author: string;
}

/** A book with no author or no series sorts after those that have one. */
export function sortKeysOf(
  book: Named & Pick<BookDetails, 'titleSort' | 'authorSort' | 'series'> & { language: string | null },
): { titleKey: string; authorKey: string; seriesKey: string } {
  // A sort name may go on with dates, a rank or more authors, and those would part one author's books.
  const [firstName = ''] = (book.authorSort || surnameFirst(book.author))
    .replace(BRACKETED, '')
    .split(/[;&]/);
  return {
    titleKey: sortKey(book.titleSort || withoutArticle(book.title, book.language)),
    authorKey: firstName.split(',').slice(0, 2).map(sortKey).join('  ').trim() || LAST,
    seriesKey: book.series ? sortKey(withoutArticle(book.series, null)) || book.series : LAST,
  };
}

/** The words of a title before its subtitle, without what shops add in brackets. */
function mainTitle(title: string): string {
  const [main = ''] = (title.replace(BRACKETED, '') || title).split(/[:;]| [-–—] |, (?:and|or|oder) /i);
  const plain = main.replace(/_/g, ' ').replace(/, (the|an?|der|die|das)$/i, '');
  return wordsOf(withoutArticle(plain, null).replace(/['’]/g, '')).join(' ');
}

interface Likeness {
  /** `within` where one stands in the other, as in a file's name or the title of a collection. */
  title: 'same' | 'within' | 'other';
  author: 'same' | 'unknown' | 'other';
}

const spaced = (text: string): string => ` ${wordsOf(text.replace(/['’]/g, '')).join(' ')} `;

/** A book is compared with every other in an import, so its forms are worked out once. */
const forms = new WeakMap<Named, Record<'main' | 'title' | 'surname' | 'names', string>>();

function formsOf(book: Named): Record<'main' | 'title' | 'surname' | 'names', string> {
  const known = forms.get(book) ?? {
    main: ` ${mainTitle(book.title) || book.title} `,
    title: spaced(book.title),
    surname: ` ${spaced(surnameFirst(book.author).split(',')[0] ?? '')
      .trim()
      .split(' ')
      .at(-1)} `,
    names: spaced(book.author),
  };
  forms.set(book, known);
  return known;
}

/** How alike two books' names are, apart from case, marks, articles, subtitles and the order of an author's names. */
export function likeness(one: Named, other: Named): Likeness {
  const [a, b] = [formsOf(one), formsOf(other)];
  const within = a.title.includes(b.main) || b.title.includes(a.main);
  const sameAuthor = a.names.includes(b.surname) || b.names.includes(a.surname);
  return {
    title: a.main === b.main ? 'same' : within ? 'within' : 'other',
    author: !one.author || !other.author ? 'unknown' : sameAuthor ? 'same' : 'other',
  };
}

/** The same main title, and no authors that contradict each other. */
export const mayBeSameWork = ({ title, author }: Likeness): boolean => title === 'same' && author !== 'other';

/** SQLite limits the depth of an expression, and a pasted page is no search. */
const MAX_SEARCH_WORDS = 40;

/** What was typed into a search, as the folded words that all have to be found. */
export const searchWords = (typed: string): string[] =>
  fold(typed)
    .split(/[\s\0]+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS);
