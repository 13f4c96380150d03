/**
 * Makes a reflowable book's own styles follow the reader's theme, typeface and size, and fit a page. The browser
 * parses them, so that shorthands arrive as longhands and each value in one spelling.
 */
import { tokenize, TokenType } from '@csstools/css-tokenizer';
import { EPUB } from '../markup';
import { groundColour, lineColour, textColour } from './colours';

const ROOT_PIXELS = 16;
const PIXELS_PER: Record<string, number> = { px: 1, pt: 4 / 3, pc: 16, in: 96, cm: 37.8, mm: 3.78 };
const SIZE_KEYWORDS: Record<string, number> = {
  'xx-small': 0.6,
  'x-small': 0.75,
  small: 0.89,
  medium: 1,
  large: 1.2,
  'x-large': 1.5,
  'xx-large': 2,
};
/** An offset of this many pixels or ems puts something out of sight on purpose. */
const OUT_OF_SIGHT = -500;

/** Replaces each number with a unit for which `change` has an answer. */
function mapLengths(value: string, change: (amount: number, unit: string) => string | undefined): string {
  return tokenize({ css: value })
    .map((token) => (token[0] === TokenType.Dimension && change(token[4].value, token[4].unit)) || token[1])
    .join('');
}

const inRems = (value: string): string =>
  mapLengths(value, (amount, unit) =>
    unit in PIXELS_PER ? `${(amount * (PIXELS_PER[unit] ?? 1)) / ROOT_PIXELS}rem` : undefined,
  );

/** In a scroll a frame is as long as its text, so its own viewport says nothing of the screen. */
const inPageUnits = (value: string): string =>
  mapLengths(value, (amount, unit) => {
    const side = unit.endsWith('vh') ? 'height' : unit.endsWith('vw') ? 'width' : null;
    return side ? `calc(var(--reader-page-${side}) * ${amount / 100})` : undefined;
  });

/** Keywords and zero stay as they are. */
const between = (low: string, high: string) => (value: string) =>
  parseFloat(value) && !value.includes(' ') ? `clamp(${low}, ${value}, ${high})` : value;
const within = (limit: string) => between(`-1 * var(${limit})`, `var(${limit})`);

/** A share of the line becomes a length, which can be read back from the computed style. */
const indent = (value: string): string =>
  /^-?[\d.]+%$/.test(value)
    ? `clamp(-1 * var(--reader-max-indent), var(--reader-line) * ${parseFloat(value) / 100}, var(--reader-max-indent))`
    : within('--reader-max-indent')(value);

/** A line height with a unit is inherited as a length, and then no longer fits larger text. */
function lineHeight(value: string): string {
  if (value.endsWith('%')) return String(parseFloat(value) / 100);
  if (value.endsWith('em')) return String(parseFloat(value));
  return Number.isNaN(Number(value)) ? 'inherit' : value;
}

type Change = (value: string, ownFonts: string[]) => string;

const forEach = (properties: string[], change: Change) => properties.map((name) => [name, change] as const);
const sides = (...names: string[]) => names.flatMap((side) => [`margin-${side}`, `padding-${side}`]);

/** An empty result removes the declaration. */
const CHANGES = new Map<string, Change>([
  ...forEach(['color', '-webkit-text-fill-color'], textColour),
  ['background-color', groundColour],
  ['background-image', (value) => (value.includes('url(') && !value.includes('data:,') ? value : 'none')],
  ...forEach(
    ['top', 'right', 'bottom', 'left'].map((side) => `border-${side}-color`),
    lineColour,
  ),
  ['font-size', (value) => (value in SIZE_KEYWORDS ? `${SIZE_KEYWORDS[value]}rem` : inRems(value))],
  [
    'font-family',
    (value, ownFonts) =>
      ['mono', 'courier', 'inherit', ...ownFonts].some((name) => value.toLowerCase().includes(name))
        ? value
        : `var(--reader-typeface, ${value})`,
  ],
  ['line-height', lineHeight],
  [
    'text-align',
    (value) => ({ justify: 'var(--reader-align, start)', left: 'var(--reader-align, left)' })[value] ?? value,
  ],
  ['text-indent', indent],
  ...forEach(sides('left', 'right'), within('--reader-max-x')),
  ...forEach(sides('top', 'bottom'), between('-0.5em', 'var(--reader-max-y)')),
  ...forEach(['top', 'right', 'bottom', 'left'], between('-0.6em', '0.6em')),
  ['position', (value) => (value === 'relative' ? value : 'static')],
  ['word-break', (value) => (value === 'keep-all' ? value : '')],
  // A box that scrolls or clips can't be split over columns, and would hide its text.
  ...forEach(['overflow-x', 'overflow-y', 'min-width', 'column-count', 'column-width'], () => ''),
  ...forEach(['hyphens', '-webkit-hyphens', 'overflow-wrap'], () => ''),
  ...forEach(['break-before', 'break-after'], (value) =>
    ['page', 'always', 'left', 'right', 'recto', 'verso'].includes(value) ? 'column' : value,
  ),
]);

/** What a box that was placed by coordinates becomes, besides joining the flow of the text. */
function inPlaceOfPosition(style: CSSStyleDeclaration): Record<string, string> {
  if (!['absolute', 'fixed'].includes(style.position)) return {};
  const forScreenReaders =
    Math.min(parseFloat(style.left) || 0, parseFloat(style.top) || 0) <= OUT_OF_SIGHT ||
    style.getPropertyValue('clip').startsWith('rect') ||
    parseFloat(style.width) <= 1;
  if (forScreenReaders) return { position: 'absolute', inset: 'auto', transform: 'scale(0)' };
  const inRightMargin = !style.top && (style.left.endsWith('%') ? parseFloat(style.left) >= 75 : style.right);
  return { transform: 'none', ...(inRightMargin && { float: 'right' }) };
}

/** A drop cap keeps the proportion of its line to its size. */
function dropCapLineHeight({
  float,
  lineHeight: line,
  fontSize,
}: CSSStyleDeclaration): Record<string, string> {
  const [height, size] = [line, fontSize].map((value) =>
    /p[xt]$/.test(value) ? parseFloat(inRems(value)) : 0,
  );
  return float && height && size ? { 'line-height': String(height / size) } : {};
}

function adapt(style: CSSStyleDeclaration, ownFonts: string[]): void {
  const added = { ...inPlaceOfPosition(style), ...dropCapLineHeight(style) };
  for (const property of Array.from(style)) {
    const written = style.getPropertyValue(property);
    const changed = CHANGES.get(property)?.(written, ownFonts) ?? written;
    const value = /\d[sld]?v[hw]/.test(changed) ? inPageUnits(changed) : changed;
    // A longhand has no value of its own where its shorthand holds a variable.
    if (written && value !== written) style.setProperty(property, value, style.getPropertyPriority(property));
  }
  for (const [property, value] of Object.entries(added)) style.setProperty(property, value);
}

function adaptRules(group: CSSStyleSheet | CSSGroupingRule, ownFonts: string[]): void {
  for (let index = group.cssRules.length - 1; index >= 0; index--) {
    const rule = group.cssRules[index];
    // These answer to the device, and the theme is the reader's own choice.
    if (rule instanceof CSSMediaRule && rule.media.mediaText.includes('prefers-color-scheme: dark'))
      group.deleteRule(index);
    else if (rule && 'cssRules' in rule && !(rule instanceof CSSKeyframesRule))
      adaptRules(rule as CSSGroupingRule, ownFonts);
    if (rule instanceof CSSStyleRule) adapt(rule.style, ownFonts);
  }
}

/** Books use the `epub` prefix whether or not they declare it. */
export const withEpubPrefix = (css: string): string => `@namespace epub "${EPUB}";\n${css}`;

/** The sheets of one section, which may use each other's fonts. */
export function adaptSheets(sources: string[]): string[] {
  const sheets = sources.map((css) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(withEpubPrefix(css));
    return sheet;
  });
  const ownFonts = sheets
    .flatMap((sheet) => Array.from(sheet.cssRules))
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .map(({ style }) => style.getPropertyValue('font-family').replaceAll('"', '').toLowerCase())
    .filter(Boolean);
  return sheets.map((sheet) => {
    adaptRules(sheet, ownFonts);
    return Array.from(sheet.cssRules, ({ cssText }) => cssText).join('\n');
  });
}

/** The same for the `style` attributes of a body. Gives each different result once. */
export function adaptStyleAttributes(body: Element): string[] {
  const adapted = new Map<string, string>();
  const { style } = document.createElement('div');
  for (const element of [body, ...body.querySelectorAll('[style]')]) {
    const css = element.getAttribute('style');
    if (css === null) continue;
    if (!adapted.has(css)) {
      style.cssText = css;
      adapt(style, []);
      adapted.set(css, style.cssText);
    }
    element.setAttribute('style', adapted.get(css) ?? '');
  }
  return [...adapted.values()];
}
