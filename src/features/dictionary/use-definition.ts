import { useQuery } from '@tanstack/react-query';
import { getBook } from '@/data/library/books';
import { dictionariesFor, type AddedDictionary } from '@/domain/dictionary/added-dictionary';
import type { Article } from '@/domain/dictionary/article';
import { WordNet } from '@/domain/dictionary/wordnet';
import { languageOf } from '@/domain/languages';
import { useDeviceSetting } from '@/platform/device-settings';
import { readPiece } from '@/platform/dictionary';
import { useLive } from '../live';
import { addedDictionaries } from './added';

const wordNet = new WordNet(readPiece);

/** What one dictionary says. Its name is null for the built-in one, and its articles when it could not be read. */
export interface Answer {
  name: string | null;
  articles: Article[] | null;
}

export interface Definition {
  /** The book's. Null when it names none. */
  language: string | null;
  /** One for each dictionary that serves the language. */
  answers: Answer[];
}

async function lookUp(term: string, language: string | null, added: AddedDictionary[]): Promise<Answer[]> {
  const answer = (name: string | null, articles: Promise<Article[]>): Promise<Answer> =>
    articles.then(
      (found) => ({ name, articles: found }),
      // The sheet names the dictionary that failed, and shows the others.
      (error: unknown) => (console.warn(error), { name, articles: null }),
    );
  const chosen = dictionariesFor(language, added);
  const answers = chosen.map((one) =>
    answer(
      one.name,
      import('./added-files').then(({ lookUpAdded }) => lookUpAdded(one, term, language)),
    ),
  );
  // English stands behind the dictionaries that were added for this very language, and before the others.
  const before = chosen.filter((one) => language && one.language === language).length;
  if (!language || language === 'en') answers.splice(before, 0, answer(null, wordNet.lookUp(term)));
  return Promise.all(answers);
}

/** Undefined while it loads. */
export function useDefinition(term: string, bookId: string): Definition | undefined {
  const book = useLive(getBook, bookId);
  const added = useDeviceSetting(addedDictionaries);
  const language = languageOf(book?.language);
  const answers = useQuery({
    queryKey: ['definition', term, language, added],
    queryFn: () => lookUp(term, language, added),
    enabled: book !== undefined && term !== '',
    networkMode: 'always',
    staleTime: ({ state }) => (state.data?.every(({ articles }) => articles) ? Infinity : 0),
  }).data;
  return answers && { language, answers };
}

export const firstArticle = (definition: Definition | undefined): Article | undefined =>
  definition?.answers.flatMap(({ articles }) => articles ?? [])[0];
