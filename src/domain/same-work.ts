/** Whether two spellings of title and author name one work, as a Kindle's and a file's may. */
import { BRACKETED, surnameFirst, withoutArticle, wordsOf, type Named } from './book-names';

const SUBTITLE = /[:;]| [-–—/] |, (?:and|or|oder) /i;

export interface NameMatch {
  /**
   * `same` apart from case, marks, an article, and a subtitle that only one has. `sameMain` where both go on
   * differently, as two volumes may. `within` where one stands in the other, as in a file's name.
   */
  title: 'same' | 'sameMain' | 'within' | 'other';
  author: 'same' | 'unknown' | 'other';
}

/** Words with a space at each end, so that `includes` finds only whole words. */
type Forms = Record<'main' | 'title' | 'surname' | 'names', string>;

const spaced = (words: string[]): string => ` ${words.join(' ')} `;
const titleWords = (title: string): string =>
  spaced(wordsOf(withoutArticle(title.replace(/_/g, ' ').replace(/, (the|an?|der|die|das)$/i, ''), null)));

/** An import compares each book with many, so its forms are worked out once. */
const knownForms = new WeakMap<Named, Forms>();

function formsOf(book: Named): Forms {
  const forms = knownForms.get(book) ?? {
    main: titleWords(book.title.replace(BRACKETED, '').split(SUBTITLE)[0] || book.title),
    title: titleWords(book.title),
    surname: spaced(wordsOf(surnameFirst(book.author).split(',')[0] ?? '').slice(-1)),
    names: spaced(wordsOf(book.author)),
  };
  knownForms.set(book, forms);
  return forms;
}

function matchTitles(a: Forms, b: Forms): NameMatch['title'] {
  if (a.title === b.title || a.title === b.main || a.main === b.title) return 'same';
  if (a.main === b.main) return 'sameMain';
  return a.title.includes(b.main) || b.title.includes(a.main) ? 'within' : 'other';
}

export function matchNames(one: Named, other: Named): NameMatch {
  const [a, b] = [formsOf(one), formsOf(other)];
  const sameAuthor = a.names.includes(b.surname) || b.names.includes(a.surname);
  return {
    title: matchTitles(a, b),
    author: !one.author || !other.author ? 'unknown' : sameAuthor ? 'same' : 'other',
  };
}

export const isSameWork = ({ title, author }: NameMatch): boolean => title === 'same' && author !== 'other';
