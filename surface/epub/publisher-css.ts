/** Makes a reflowable book's own styles bend to the reader's theme, typeface and size, and to being paginated. */
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import names from 'colord/plugins/names';
import type { PageColours } from '@/domain/appearance';

extend([a11y, names]);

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
/** Above 4.5, to leave room for a tinted box or a highlight behind the text. */
const MIN_CONTRAST = 6;
const DECLARATION =
  /(?<![\w-])(font(?:-size|-family)?|color|background(?:-color)?|text-align|position|overflow(?:-[xy])?|(?:page-)?break-(?:before|after))\s*:\s*((?:url\("[^"]*"\)|[^;{}!])+?)(?=\s*(?:[;}!]|$))/gi;

function relativeSize(value: string): string {
  const keyword = SIZE_KEYWORDS[value.toLowerCase()];
  if (keyword) return `${keyword}rem`;
  return value.replace(
    /([\d.]+)(px|pt|pc|in|cm|mm)\b/gi,
    (_, amount: string, unit: string) =>
      `${(Number(amount) * (PIXELS_PER[unit.toLowerCase()] ?? 1)) / ROOT_PIXELS}rem`,
  );
}

const isGrey = (colour: ReturnType<typeof colord>): boolean => {
  const { r, g, b } = colour.toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) < 40;
};

function bend(property: string, value: string, ownFonts: string[]): string {
  const colour = /color$|^background$/.test(property) ? colord(value) : null;
  if (property === 'color' && colour?.isValid())
    return isGrey(colour) ? 'var(--ink)' : `var(--ink-${colour.alpha(1).toHex().slice(1)})`;
  if (property === 'color') return 'inherit';
  if (colour?.isValid())
    return colour.brightness() > 0.97 || colour.alpha() === 0
      ? 'transparent'
      : isGrey(colour)
        ? '#8882'
        : colour.alpha(0.12).toHex();
  if (colour) return 'transparent';
  if (property === 'font' || property === 'font-size') return relativeSize(value);
  if (property === 'font-family') {
    const kept =
      /mono|courier|inherit/i.test(value) || ownFonts.some((name) => value.toLowerCase().includes(name));
    return kept ? value : `var(--typeface, ${value})`;
  }
  if (property === 'text-align')
    return value.replace(/^justify$/i, 'var(--justify, start)').replace(/^left$/i, 'var(--justify, left)');
  if (property === 'position') return value.replace(/fixed|sticky/i, 'static');
  // A box that scrolls or clips can't be split over columns, and would hide its text.
  if (property.startsWith('overflow')) return 'visible';
  return /always|page|left|right/i.test(value) ? 'column' : value;
}

export function adaptCss(css: string): string {
  const ownFonts = Array.from(
    css.matchAll(/@font-face[^}]*?font-family\s*:\s*["']?([^"';}]+)/gi),
    ([, name = '']) => name.trim().toLowerCase(),
  );
  return css.replace(DECLARATION, (_, name: string, value: string) => {
    const property = name.toLowerCase().replace('page-', '');
    return `${property}: ${bend(property, value, ownFonts)}`;
  });
}

/** The publisher's coloured inks, each made just dark or light enough to read on this page. */
export function inkVariables(source: string, { background }: PageColours): string {
  const towardsLegible = colord(background).isDark() ? 0.03 : -0.03;
  return [...new Set(source.match(/(?<=--ink-)[\da-f]{6}/g))]
    .map((hex) => {
      let ink = colord(`#${hex}`);
      while (ink.contrast(background) < MIN_CONTRAST) ink = ink.lighten(towardsLegible);
      return `--ink-${hex}: ${ink.toHex()};`;
    })
    .join('');
}
