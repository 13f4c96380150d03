/** More words than this are no entry of a dictionary. */
const MAX_WORDS = 3;
const MAX_LETTERS = 80;
const AROUND = /^[\s!-/:-@[-`{-¿\u2010-\u206f\u3000-\u303f]+|[\s!-/:-@[-`{-¿\u2010-\u206f\u3000-\u303f]+$/g;
/** The end of a sentence, but not the full stop of a title or an initial. */
const SENTENCE_END =
  /(?:(?<!\b(?:Mrs?|Ms|Dr|St|Mme|Mlle|Prof|Hr|[A-HJ-Z]))\.|[!?…])["'”’»«“)]*\s+(?![a-zäöü])|[。！？]|\n/g;

/** The selected word or words without the punctuation around them. Empty when they can't be looked up. */
export function termOf(selected: string): string {
  if (selected.length > MAX_LETTERS) return '';
  const term = selected
    .normalize('NFC')
    .replace(/[\u00ad\u200b]/g, '')
    .replace(AROUND, '')
    .replace(/\s+/g, ' ');
  return term.split(' ').length <= MAX_WORDS ? term : '';
}

export interface Quote {
  before: string;
  text: string;
  after: string;
}

/** Cuts the text around a word down to the word's own sentence. */
export function sentenceOf({ before, text, after }: Quote): Quote {
  const ends = [...(before + text + after).matchAll(SENTENCE_END)].map((end) => end.index + end[0].length);
  const wordEnd = before.length + text.length;
  const start = ends.filter((end) => end <= before.length).pop() ?? 0;
  const end = ends.find((one) => one >= wordEnd) ?? Infinity;
  return { before: before.slice(start).trimStart(), text, after: after.slice(0, end - wordEnd).trimEnd() };
}
