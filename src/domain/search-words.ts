import { fold } from './fold';

/** SQLite limits the depth of an expression, and a pasted page is no search. */
const MAX_SEARCH_WORDS = 40;

/** What was typed into a search, as the folded words that all have to be found. */
export const searchWords = (typed: string): string[] =>
  fold(typed)
    .split(/[\s\0]+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS);
