/** Picks a sentence that can be quoted by itself from the top of a screen, which may begin in the middle of one. */

const CANDIDATES = 4;
const MIN_TELLING_CHARS = 24;
const ENDS_SENTENCE = /[.!?…。！？؟।]["'“”‘’«»›‹」』)\]\s]*$/;
/** "Mr." and "J." end no sentence. Nor, to be safe, does a short name. */
const ENDS_IN_ABBREVIATION = /\b[A-Z][a-z]{0,3}\.\s*$/;
/** As "said she." does after a question. Georgian has no capitals, so the scripts are named. */
const BEGINS_IN_LOWER_CASE = /^\s*[a-zà-ÿа-я]/;

/** `before` is the text that leads up to the screen. Without any, as on a PDF's page, the first may be a tail too. */
export function firstWholeSentence<Sentence extends { text: string }>(
  before: string,
  sentences: Sentence[],
): Sentence | undefined {
  const beginsOne = ENDS_SENTENCE.test(before) && !ENDS_IN_ABBREVIATION.test(before);
  const whole = sentences
    .slice(beginsOne ? 0 : 1, CANDIDATES)
    .filter(({ text }) => ENDS_SENTENCE.test(text) && !BEGINS_IN_LOWER_CASE.test(text));
  return whole.find(({ text }) => text.length >= MIN_TELLING_CHARS) ?? whole[0];
}
