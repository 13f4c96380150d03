import { colord, extend } from 'colord';
import mix from 'colord/plugins/mix';
import * as v from 'valibot';

extend([mix]);

export const THEMES = ['paper', 'sepia', 'night'] as const;
export type Theme = (typeof THEMES)[number];

/** The bundled typefaces, by the name of their font package. */
export const TYPEFACE_NAMES = {
  literata: 'Literata',
  'source-serif-4': 'Source Serif 4',
  'eb-garamond': 'EB Garamond',
  'source-sans-3': 'Source Sans 3',
  'atkinson-hyperlegible': 'Atkinson Hyperlegible',
  opendyslexic: 'OpenDyslexic',
} as const;
export type Typeface = keyof typeof TYPEFACE_NAMES;
export const TYPEFACES = Object.keys(TYPEFACE_NAMES) as Typeface[];

export const TEXT_SIZE = { min: 12, max: 32 } as const;
export const CONTRAST = { min: 0.6, max: 1 } as const;
export const LINE_HEIGHT = { min: 1.2, max: 2 } as const;

const within = ({ min, max }: { min: number; max: number }) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const AppearanceSchema = v.object({
  theme: v.picklist(THEMES),
  contrast: within(CONTRAST),
  family: v.picklist([...TYPEFACES, 'publisher']),
  /** In CSS pixels, which are points on a phone. */
  size: within(TEXT_SIZE),
  lineHeight: within(LINE_HEIGHT),
  margins: v.picklist(['narrow', 'normal', 'wide']),
  justify: v.boolean(),
  hyphenate: v.boolean(),
  turn: v.picklist(['none', 'slide', 'curl']),
  flow: v.picklist(['pages', 'scroll']),
  /** Two pages side by side where the screen is wide and in landscape. */
  spread: v.boolean(),
  /** PDF only: leave the page's colours alone, whatever the theme. */
  originalColours: v.boolean(),
  /** PDF only: cut the empty margins off each page. */
  cropMargins: v.boolean(),
  /** PDF only: set the pages' text as flowing text. */
  textView: v.boolean(),
});
export type Appearance = v.InferOutput<typeof AppearanceSchema>;

export const DEFAULT_APPEARANCE: Appearance = {
  theme: 'paper',
  contrast: 1,
  family: 'literata',
  size: 18,
  lineHeight: 1.5,
  margins: 'normal',
  justify: false,
  hyphenate: true,
  turn: 'none',
  flow: 'pages',
  spread: true,
  originalColours: false,
  cropMargins: false,
  textView: false,
};

export interface PageColours {
  background: string;
  text: string;
  /** Chapter title and page number around the page. */
  quiet: string;
  link: string;
}

const THEME_COLOURS: Record<Theme, PageColours> = {
  paper: { background: '#fbf8f1', text: '#1f1b16', quiet: '#6b6358', link: '#9c3d1b' },
  sepia: { background: '#f2e5cb', text: '#33240f', quiet: '#6d5b3f', link: '#8f3716' },
  night: { background: '#151310', text: '#e8e1d3', quiet: '#9a9284', link: '#e8a07a' },
};

/** How far text fades into the page at the lowest contrast setting. It keeps 4.5:1 in every theme. */
const MAX_FADE = 0.28;

export function pageColours(theme: Theme, contrast: number = CONTRAST.max): PageColours {
  const colours = THEME_COLOURS[theme];
  const fade = (MAX_FADE * (CONTRAST.max - contrast)) / (CONTRAST.max - CONTRAST.min);
  return { ...colours, text: colord(colours.text).mix(colours.background, fade).toHex() };
}
