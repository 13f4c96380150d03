/** How titles and authors are sorted. */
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
export const BRACKETED = /\s*[([][^()[\]]*[)\]]/g;
const MARKS = /[\s!-/:-@[-`{-~\u00a1\u00ab\u00bb\u00bf\u2010-\u2027\u3001\u3002\u300c-\u300f]+/;
const NUMBER_DIGITS = 8;
/** Sorts after every name. */
const LAST = '\ufffd';

export const wordsOf = (text: string): string[] => fold(text).replace(/'/g, '').split(MARKS).filter(Boolean);

/** Compares byte by byte as a reader would sort: without case, accents or marks, and with 2 before 10. */
const sortKey = (text: string): string =>
  wordsOf(text)
    .join(' ')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_DIGITS, '0'));

export function withoutArticle(title: string, language: string | null): string {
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
  // Initials before a name make that part a whole name.
  const inverted =
    !/(^|\s).\./.test(name) &&
    !/^.\..*\s[^\s.]{4,}$/.test(next) &&
    (fullWords(name).length < 2 || fullWords(next).length < 2);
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
  const first = firstAuthor(name);
  const isOneName = first.includes(',') && first === name.replace(BRACKETED, '').trim();
  return isOneName ? first.split(', ').reverse().join(' ') : name;
}

/** From "2", "2.5", "2,5" or "Book 2". */
export function numberInSeries(text: string): number | null {
  const [digits] = /\d{1,9}([.,]\d+)?/.exec(text) ?? [];
  return digits ? Number(digits.replace(',', '.')) : null;
}

export interface Named {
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
