const KINDS = ['noun', 'verb', 'adjective', 'adverb'] as const;
export type Kind = (typeof KINDS)[number];

export const isKind = (label: string): label is Kind => KINDS.some((kind) => kind === label);

/** An ending, and what stood in its place. Those in -eth and -est are the old forms of verbs. */
const ENDINGS: [Kind, string][] = [
  ['noun', 's: ses:s xes:x zes:z ches:ch shes:sh oes:o men:man ies:y'],
  ['verb', 's: ies:y es: ied:y ed:e ed: ing:e ing: eth:e eth: est:e est: ieth:y'],
  ['adjective', 'er:e er: est:e est: ier:y iest:y'],
];
const MIN_STEM_LETTERS = 3;
const SHORT_VERBS = /^(be(?=ing$)|[dg]o(?=(es|ing|eth|est)$))/;

/** The words of which a key may be a regular form. Most of them don't exist. */
export function englishStems(key: string): { stem: string; kind: Kind }[] {
  const shortVerb = SHORT_VERBS.exec(key)?.[0];
  if (shortVerb) return [{ stem: shortVerb, kind: 'verb' }];
  return ENDINGS.flatMap(([kind, rules]) =>
    rules.split(' ').flatMap((rule) => {
      const [ending = '', replacement = ''] = rule.split(':');
      if (!key.endsWith(ending) || (ending === 's' && key.endsWith('ss'))) return [];
      const stem = key.slice(0, -ending.length) + replacement;
      const undoubled = ending !== 's' && /([^aeiou])\1$/.test(stem) ? [stem.slice(0, -1)] : [];
      return [stem, ...undoubled]
        .filter(({ length }) => length >= MIN_STEM_LETTERS)
        .map((one) => ({ stem: one, kind }));
    }),
  );
}

/** Spells out what an apostrophe hides: "Ahab's" is "Ahab", and "belov'd" is "beloved". */
export const withoutApostrophe = (word: string): string =>
  word
    .replace(/['’](s|ll|ve|re)$/i, '')
    .replace(/n['’]t$/i, ' not')
    .replace(/([^aeiou])['’]d$/i, '$1ed');
