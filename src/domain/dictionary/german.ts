/** Shortest first, so that the nearest word is found before a stem that only looks like it. */
const ENDINGS =
  'e n s t m r en em er es et st te nd ern ens est ten tet ete end ste ere nen test eten ende sten ster stes eren erer eres enden endem ender endes esten'.split(
    ' ',
  );
/** A participle or an infinitive with "zu", also after a prefix that separates. */
const INFIX =
  /^(ab|an|auf|aus|bei|durch|ein|fest|fort|her\w{0,5}?|hin\w{0,5}?|los|mit|nach|nieder|um|vor|weg|zu|zurück|zusammen)?(?:ge|zu)(.{4,})$/;
const MIN_STEM_LETTERS = 3;
const MIN_COMPOUND_PART = 4;

/** FreeDict lists many verbs only with an object. */
export const withObjects = (verb: string): string[] =>
  ['etw.', 'sich', 'jdn.', 'jdn./etw.', 'jdm.'].map((object) => `${object} ${verb}`);

/** It lists a past tense under its pronouns. */
const pastForms = (word: string): string[] =>
  [word, word.replace(/(e?n|st)$/, ''), word.replace(/(n|st)$/, '')].map((form) => `ich/er/sie ${form}`);

function withoutEndings(word: string, isNoun: boolean): string[] {
  const stems = ENDINGS.filter((ending) => word.endsWith(ending))
    .map((ending) => word.slice(0, -ending.length))
    .filter(({ length }) => length >= MIN_STEM_LETTERS);
  const verbsOf = (stem: string) => [`${stem}en`, ...(/e[lr]$/.test(stem) ? [`${stem}n`] : [])];
  // "dunkle" is a form of "dunkel".
  const widened = stems.map((stem) => stem.replace(/([^aeiouäöü])([lr])$/, '$1e$2'));
  return isNoun
    ? [...stems, ...stems.map((stem) => `${stem}e`)]
    : [...stems.flatMap((stem) => [stem, ...verbsOf(stem)]), ...verbsOf(word), ...widened];
}

/** The words of which a German word may be a form, the likeliest first. Umlauts are left to the dictionary. */
export function germanStems(word: string): string[] {
  const lower = word.toLowerCase();
  // The spelling before 1901: "Thür", "seyn".
  const modern = lower.replace(/th/g, 't').replace(/ey/g, 'ei');
  const [, prefix = '', rest] = INFIX.exec(modern) ?? [];
  const isCapitalised = lower !== word;
  return [
    ...new Set([
      ...(isCapitalised ? [] : pastForms(lower)),
      ...withoutEndings(lower, isCapitalised),
      modern,
      ...withoutEndings(modern, isCapitalised),
      ...withoutEndings(modern, false),
      ...(rest ? [prefix + rest, ...withoutEndings(prefix + rest, false)] : []),
    ]),
  ];
}

/** The words in which a compound noun may end, the longest first. */
export function compoundEnds(word: string): string[] {
  if (word === word.toLowerCase()) return [];
  const ends: string[] = [];
  for (let at = MIN_COMPOUND_PART; at <= word.length - MIN_COMPOUND_PART; at++) ends.push(word.slice(at));
  return ends
    .flatMap((end) => [end, ...withoutEndings(end, true)])
    .filter(({ length }) => length >= MIN_COMPOUND_PART);
}
