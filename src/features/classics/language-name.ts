import ISO6391 from 'iso-639-1';

/** A language in its own words, which its readers know whatever the app's language is. */
export const languageName = (code: string): string => ISO6391.getNativeName(code) || code;
