/** What a glyph means, where the file says so badly or not at all. */
import { normalizeUnicode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { commonest, tally } from '../analysis/tally';
import { UNKNOWN, type Font, type Glyph } from '../analysis/types';

/** What Word's symbol fonts have for bullets. */
const SYMBOL_BULLETS = /^[\uf0b7\uf0a7\uf0d8\uf076\uf0fc]$/;
/** Radicals that look like Han characters, and the shapes that Arabic letters and vertical punctuation take. */
const PRINTED_FORMS = /[\u2f00-\u2fd5\ufb50-\ufdff\ufe10-\ufe19\ufe30-\ufe48\ufe70-\ufefc]/g;
const NO_CHARACTER = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\p{Co}]/u;

export function characterOf(unicode: string): string {
  if (unicode.length === 1 && unicode >= ' ' && unicode <= '~') return unicode;
  if (SYMBOL_BULLETS.test(unicode)) return '•';
  if (NO_CHARACTER.test(unicode)) return UNKNOWN;
  return (normalizeUnicode(unicode) as string).replace(PRINTED_FORMS, (form) => form.normalize('NFKC'));
}

const TEX_SYMBOLS = /^CMB?SY|^(r|n|new)?[tp]xb?sy/i;
const TEX_LARGE_SYMBOLS = /^CMEX|^(r|n|new)?[tp]xex/i;
/** The commonest of TeX's symbols, by their codes in its OMS encoding. */
const SYMBOLS_BY_CODE = new Map([
  ...Array.from(
    '−·×∗÷⋄±∓⊕⊖⊗⊘⊙○∘•≍≡⊆⊇≤≥⪯⪰∼≈⊂⊃≪≫≺≻←→↑↓↔↗↘≃⇐⇒⇑⇓⇔↖↙∝′∞∈∋',
    (symbol, code) => [code, symbol] as const,
  ),
  ...Array.from('⌊⌋⌈⌉{}⟨⟩|∥↕⇕\\≀√', (symbol, index) => [98 + index, symbol] as const),
]);

/**
 * TeX's symbol fonts often don't say what their glyphs mean, and pdf.js then gives each the character of its code.
 * Their roots and large signs hang down from the baseline, which `hangs` tells.
 */
export function texSymbol(
  { name }: Font,
  code: number,
  unicode: string,
): { text: string; hangs: boolean } | null {
  const large = TEX_LARGE_SYMBOLS.test(name);
  if (!large && !TEX_SYMBOLS.test(name)) return null;
  const text =
    unicode === String.fromCharCode(code) ? (!large && SYMBOLS_BY_CODE.get(code)) || UNKNOWN : unicode;
  return { text, hangs: large || text === '√' };
}

/** Ligatures, quotation marks and dashes in TeX's text encodings, OT1 and T1, which its bitmap fonts do not name. */
const TEX_TEXT_BY_CODE = new Map([
  ...['ff', 'fi', 'fl', 'ffi', 'ffl'].flatMap((letters, index) => [
    [11 + index, letters] as const,
    [27 + index, letters] as const,
  ]),
  ...Array.from('“”„«»–—', (sign, index) => [16 + index, sign] as const),
]);

/** Names those of a page's main font. In a font of symbols, the same codes mean other things. */
export function nameTexGlyphs(unnamed: Glyph[], all: Glyph[]): void {
  const textFont = unnamed.length > 0 && commonest(tally(all, ({ font }) => font));
  for (const glyph of unnamed)
    if (glyph.font === textFont) glyph.text = TEX_TEXT_BY_CODE.get(glyph.code ?? 0) ?? UNKNOWN;
}

/** Where the numbers of a large font's ornaments and alternative letters lie. As characters, they are foreign letters. */
const GLYPH_NUMBERS = { from: 0x100, to: 0x2000 };

/**
 * pdf.js gives a glyph that the file does not name the character of its number. That is right only in a font that
 * numbers all its glyphs so.
 */
export function unnameGlyphNumbers(glyphs: Glyph[]): void {
  const isItsNumber = ({ text, code }: Glyph) => text.length === 1 && text.charCodeAt(0) === code;
  const doubtful = glyphs.filter(
    (glyph) =>
      isItsNumber(glyph) && (glyph.code ?? 0) >= GLYPH_NUMBERS.from && (glyph.code ?? 0) < GLYPH_NUMBERS.to,
  );
  for (const font of new Set(doubtful.map((glyph) => glyph.font))) {
    const own = glyphs.filter((glyph) => glyph.font === font);
    if (own.filter(isItsNumber).length > Math.max(1, own.length / 2)) continue;
    for (const glyph of doubtful) if (glyph.font === font) glyph.text = UNKNOWN;
  }
}
