import ISO6391 from 'iso-639-1';

/** The three-letter codes that FreeDict's names and some books use. */
const LONG_CODES =
  'afr:af ara:ar bre:br bul:bg cat:ca ces:cs cze:cs cym:cy dan:da deu:de ger:de ell:el gre:el eng:en epo:eo fin:fi fra:fr fre:fr gla:gd gle:ga heb:he hin:hi hrv:hr hun:hu ind:id isl:is ita:it jpn:ja kat:ka geo:ka kor:ko kur:ku lat:la lit:lt mkd:mk nld:nl dut:nl nno:nn nob:nb nor:no oci:oc pol:pl por:pt ron:ro rus:ru san:sa slk:sk slv:sl spa:es srp:sr swe:sv swh:sw tur:tr ukr:uk zho:zh chi:zh';

/** The two-letter code of a tag such as "de-AT" or "ger", or of a language's name. Null when it is not known. */
export function languageOf(tag: string | null | undefined): string | null {
  const [first = ''] = (tag ?? '')
    .trim()
    .toLowerCase()
    .split(/[^a-z\u00c0-\uffff]/);
  if (first.length === 2) return ISO6391.validate(first) ? first : null;
  const long = LONG_CODES.split(' ').find((pair) => pair.startsWith(`${first}:`));
  return long?.slice(-2) ?? (ISO6391.getCode(first) || null);
}

/** The language of a dictionary's headwords, from names such as "freedict-deu-eng" or "German - English". */
export function languageNamedIn(...names: string[]): string | null {
  for (const name of names) {
    const words = name.split(/[^A-Za-z\u00c0-\uffff]+/);
    const languages = words.map(languageOf);
    // A short code counts only as one of a pair, since many ordinary words look like one.
    const found = languages.find(
      (language, at) => language && ((words[at]?.length ?? 0) > 3 || languages[at + 1]),
    );
    if (found) return found;
  }
  return null;
}

/** A language in its own words, which its readers know whatever the app's language is. */
export const languageName = (code: string): string => ISO6391.getNativeName(code) || code;

/** The languages that have dictionaries to be had, by their own names. */
export const LANGUAGES: string[] = [...new Set(LONG_CODES.split(' ').map((pair) => pair.slice(-2)))].sort(
  (a, b) => (languageName(a).toLowerCase() < languageName(b).toLowerCase() ? -1 : 1),
);
