import { fold } from '../fold';

const SEPARATORS = /[\0-&(-/:-@[-`{-¿\u2000-\u206f\u3000-\u3003]+/g;
/** In scripts that are written without spaces, each character counts as a word. */
const UNSPACED = /[\u3040-\u9fff]/g;
const PLAIN = /^(?: ?[A-Za-z]+\b)*$/;
const UMLAUT = /[äöü]/i;
const ARTICLE = /^(the|an?|der|die|das|l[ae]s?|el|il) /;

/** Folded words with single spaces between them. */
export function plainWords(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase().trim();
  return fold(text).replace(/'/g, '').replace(UNSPACED, ' $& ').replace(SEPARATORS, ' ').trim();
}

export const withoutArticle = (words: string): string => words.replace(ARTICLE, '');

/** The words that have umlauts, in their other spelling and after a space: " buechner". */
export function umlautWords(text: string): string {
  if (!UMLAUT.test(text)) return '';
  const words = text.split(' ').filter((word) => UMLAUT.test(word));
  return ` ${plainWords(words.join(' ').replace(/[äöü]/gi, '$&e'))}`;
}
