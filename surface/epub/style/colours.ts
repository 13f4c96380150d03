/** A book's colours, made to suit the reader's theme. */
import { colord, extend, type Colord } from 'colord';
import a11y from 'colord/plugins/a11y';
import names from 'colord/plugins/names';
import type { PageColours } from '@/domain/appearance';

extend([a11y, names]);

/** Above 4.5, to leave room for a tinted box or a highlight behind the text. */
const MIN_CONTRAST = 6;

export const isGrey = ({ r, g, b }: { r: number; g: number; b: number }): boolean =>
  Math.max(r, g, b) - Math.min(r, g, b) < 40;

const inkOf = (colour: Colord): string =>
  isGrey(colour.rgba) ? 'var(--reader-ink)' : `var(--reader-ink-${colour.alpha(1).toHex().slice(1)})`;

export function textColour(value: string): string {
  const colour = colord(value);
  return colour.isValid() ? inkOf(colour) : 'inherit';
}

export function lineColour(value: string): string {
  const colour = colord(value);
  if (!colour.isValid() || colour.alpha() === 0 || !isGrey(colour.rgba)) return value;
  return colour.brightness() > 0.97 ? 'transparent' : colour.brightness() < 0.3 ? inkOf(colour) : '#8888';
}

/** A faint tint, on which the theme's ink stays legible. */
export function groundColour(value: string): string {
  const colour = colord(value);
  if (!colour.isValid() || colour.brightness() > 0.97 || colour.alpha() === 0) return 'transparent';
  return isGrey(colour.rgba) ? '#8882' : colour.alpha(0.12).toHex();
}

/** Defines the coloured inks that some adapted CSS uses, each just dark or light enough to read on this page. */
export function inkVariables(source: string, { background }: PageColours): string {
  const towardsLegible = colord(background).isDark() ? 0.03 : -0.03;
  return [...new Set(source.match(/--reader-ink-[\da-f]{6}/g))]
    .map((name) => {
      let ink = colord(`#${name.slice(-6)}`);
      while (ink.contrast(background) < MIN_CONTRAST) ink = ink.lighten(towardsLegible);
      return `${name}: ${ink.toHex()};`;
    })
    .join('');
}
