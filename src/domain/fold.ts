const NON_ASCII = /[^\0-\x7f]/;
/** Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel signs, and invisible joiners. */
const IGNORED = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\u00ad\u200b\u2060\ufeff]/g;
const SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const RESPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

/**
 * The form in which every search compares text: without case, accents or ß. It only ever lowers the
 * case, since upper-casing Georgian changes its script. The result may differ in length from the text.
 */
export function fold(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(RESPELLED, (letter) => SPELLINGS[letter] ?? letter)
    .normalize('NFC');
}
