import type { Font } from '../analysis/types';

/** What pdf.js knows of a font. */
export interface PdfFont {
  name?: string;
  fontMatrix?: number[];
  bbox?: number[];
  vertical?: boolean;
  isType3Font?: boolean;
  isMonospace?: boolean;
  italic?: boolean;
  bold?: boolean;
}

/** A PDF seldom says what a font looks like, but its name does, in the ways of foundries and of TeX. */
const ITALIC =
  /[Ii]tal|[Oo]bli|[Kk]ursiv|[Ss]lant|It(MT)?$|[a-z][OT]?[BZ]?I$|^(CM|SF|EC)(TI|SL|BXTI|BI|SI|SSI|MI|ITT)|^r?[tp]xmi/;
const BOLD =
  /[Bb]old|Black|Heavy|Demi|-Medi(Ital)?$|[a-z][OT]?[BZ]I?$|^(CM|SF|EC)(BX|B\d|BI|SSBX|SX)|Gothic(BBB)?-Medium/;
const MONO = /mono(?!type)|courier|consol|menlo|typewriter|code|^(CM|SF|EC)(SL|I)?TT|NimbusMon|^t1?xtt/i;
const MATH =
  /^CM(MI|SY|EX|BSY)|^MS[AB]M|math|^(r|n|new)?[tp]x(b?sy|b?mi|ex)|^symbol|StandardSym|^MT(MI|SY|EX)|^eu[fsr]m/i;
const SMALL_CAPS = /Small?Caps|Caps\d*(-|$)|[a-z-]SC(-|$)|^CMCSC|^(SF|EC)[CX]C\d/;
/** Noto's and Apple's fonts for Simplified Chinese end in SC too. */
const CHINESE = /Noto|Source ?Han|PingFang|(Hei|Song|Kai)ti/i;
/** How many letters of one width show that a font has no other. */
const ENOUGH_LETTERS = 9;

export function describeFont({ name: full = '', italic, bold }: PdfFont): Font {
  const name = full.replace(/^[A-Z]{6}\+|-Identity-[HV]$/g, '');
  return {
    name,
    italic: Boolean(italic) || ITALIC.test(name),
    bold: Boolean(bold) || BOLD.test(name),
    mono: MONO.test(name),
    math: MATH.test(name),
    smallCaps: SMALL_CAPS.test(name) && !CHINESE.test(name),
  };
}

/** `widths` are those of the Latin letters that a page uses. Japanese fonts are of one width, and are no code. */
export function isOfOneWidth(widths: Map<string, number>): boolean {
  return widths.size >= ENOUGH_LETTERS && new Set(widths.values()).size === 1 && !widths.has('');
}
