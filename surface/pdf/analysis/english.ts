import type { Dictionary } from './hyphens';

/** What WordNet, which has only nouns, verbs, adjectives and adverbs, leaves out. */
const SMALL_WORDS =
  /^((some|any|every|no)(thing|one|body|where)|(my|your|him|her|it|our|them|one|thy)sel(f|ves)|(where|there|here)(as|at|by|in|of|on|to|with|upon|fore|after|abouts?)|(what|when|who|whom|which|how|wher)(so)?ever|with(in|out)|(in|on|un)to|upon|cannot|(to|after|back|for)wards?|(un)?til|(al)?though|because|beside|between|among(st)?|against|\w+(wo)?men|\w*(took|taken|came|went|gone|stood|held|drew|drawn|grew|grown|threw|thrown|gave|given|got|gotten|saw|seen|told|heard))$/;
const ENDINGS: [RegExp, string[]][] = [
  [/i(es|ed|er|est|ly|ness)$/, ['y']],
  [/(.)\1(ed|ing|er|est)$/, ['$1']],
  [/(ed|ing|er|est|es)$/, ['', 'e']],
  [/(s|ly|ness|less|ful)$/, ['']],
  [/our/, ['or']],
  [/is(?=e|ing|ation)/, ['iz']],
];
const MAX_ENDINGS = 2;

/** A binary search of the text itself, which spares a launch the making of a set. */
function hasLine(sorted: string, wanted: string): boolean {
  // Both are line breaks, and the line lies between them if it is there.
  let [low, high] = [0, sorted.length - 1];
  while (low < high) {
    const start = sorted.lastIndexOf('\n', (low + high) >> 1);
    const end = sorted.indexOf('\n', start + 1);
    const line = sorted.slice(start + 1, end);
    if (line === wanted) return true;
    if (line < wanted) low = end;
    else high = start;
  }
  return false;
}

/** `words` has each word's plain form, in lower case and in order, with a line break before and after it. */
export function englishDictionary(words: string): Dictionary {
  const knows = (word: string, endings: number): boolean =>
    hasLine(words, word) ||
    (endings > 0 &&
      ENDINGS.some(
        ([ending, plain]) =>
          ending.test(word) && plain.some((form) => knows(word.replace(ending, form), endings - 1)),
      ));
  return (word) => SMALL_WORDS.test(word) || knows(word, MAX_ENDINGS);
}
