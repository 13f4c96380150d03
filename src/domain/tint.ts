import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

export interface Tint {
  ground: string;
  ink: string;
  quiet: string;
}

const INK = '#fffaf0';
const QUIET = '#e9e1d3';
const MIN_CONTRAST = 5.5;
const MAX_SATURATION = 52;
/** So that a cover of one colour still stands out from its card. */
const DEEPER = 8;
const MIN_LIGHTNESS = 14;

/** A card in a cover's colour, calmed and deepened until light text reads on it. */
export function tintOf(coverColor: string): Tint {
  const { h, s, l } = colord(coverColor).toHsl();
  let ground = colord({ h, s: Math.min(s, MAX_SATURATION), l: Math.max(l - DEEPER, MIN_LIGHTNESS) });
  while (ground.contrast(QUIET) < MIN_CONTRAST) ground = ground.darken(0.02);
  return { ground: ground.toHex(), ink: INK, quiet: QUIET };
}
