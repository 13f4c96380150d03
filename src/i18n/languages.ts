import { getLocales } from 'expo-localization';

/** Each in its own words. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', ka: 'ქართული' } as const;
export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(locales: { languageCode: string | null }[] = getLocales()): Language {
  const spoken = locales.map((locale) => LANGUAGES.find((language) => language === locale.languageCode));
  return spoken.find(Boolean) ?? 'en';
}
