/** The languages whose hyphenation patterns are bundled: each one's name in the `hyphen` package, and a word that it breaks. */
export const HYPHENATED_LANGUAGES: Record<string, { patterns: string; longWord: string }> = {
  en: { patterns: 'en-us', longWord: 'international' },
  de: { patterns: 'de-1996', longWord: 'unterhaltungen' },
  fr: { patterns: 'fr', longWord: 'internationale' },
  es: { patterns: 'es', longWord: 'internacional' },
  it: { patterns: 'it', longWord: 'internazionale' },
  pt: { patterns: 'pt', longWord: 'internacional' },
  nl: { patterns: 'nl', longWord: 'internationaal' },
  la: { patterns: 'la', longWord: 'consuetudinem' },
  ka: { patterns: 'ka', longWord: 'საერთაშორისო' },
};
