import { pageColours } from '@/domain/appearance';

export interface Palette {
  dark: boolean;
  /** The ground of a screen. */
  paper: string;
  /** Cards, sheets and fields, which lie on the paper. */
  raised: string;
  /** Tracks, wells, and whatever is pressed or hovered. */
  sunken: string;
  line: string;
  ink: string;
  quiet: string;
  accent: string;
  onAccent: string;
  accentWash: string;
  danger: string;
  scrim: string;
}

const light: Palette = {
  dark: false,
  paper: '#f7f2e8',
  raised: '#fffcf6',
  sunken: '#ece5d6',
  line: '#ddd4c2',
  ink: '#221d17',
  quiet: '#675e51',
  accent: '#a23e1b',
  onAccent: '#fffcf6',
  accentWash: '#f4e1d3',
  danger: '#b0231b',
  scrim: 'rgba(34, 24, 12, 0.38)',
};

export const PALETTES = {
  light,
  /** For the reader's controls over a Sepia page. */
  sepia: {
    ...light,
    paper: pageColours('sepia').background,
    raised: '#f9efdb',
    sunken: '#e9dabb',
    line: '#d9c8a4',
    ink: '#33240f',
    quiet: '#66543a',
    accent: '#963814',
    accentWash: '#f0d7b9',
  },
  dark: {
    dark: true,
    paper: pageColours('night').background,
    raised: '#221f1a',
    sunken: '#302b25',
    line: '#3b352d',
    ink: '#eee7d9',
    quiet: '#aba292',
    accent: '#e9966b',
    onAccent: '#21120a',
    accentWash: '#3b2619',
    danger: '#f4978e',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
} satisfies Record<string, Palette>;
export type Scheme = keyof typeof PALETTES;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 } as const;
export const radius = { cover: 3, control: 10, card: 14, sheet: 20, round: 999 } as const;
export const shadow = {
  cover: '0 1px 2px rgba(30, 18, 6, 0.25), 0 6px 14px rgba(30, 18, 6, 0.18)',
  floating: '0 2px 6px rgba(30, 18, 6, 0.12), 0 12px 36px rgba(30, 18, 6, 0.22)',
} as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;
/** The margin at the sides of a screen or sheet on a phone. */
export const GUTTER = 20;
export const MOTION_MS = 200;
/** From this window width on there is a sidebar, and sheets become dialogs. */
export const WIDE_WINDOW = 820;
/** How wide a screen's content grows: a column for forms and text, or a page for grids. */
export const CONTENT_WIDTH = { column: 680, page: 1120 } as const;

export type Face = 'serif' | 'serifItalic' | 'serifBold' | 'sans' | 'sansBold';

export const TEXT_STYLES = {
  display: { face: 'serifBold', fontSize: 32, lineHeight: 42 },
  title: { face: 'serifBold', fontSize: 22, lineHeight: 29 },
  heading: { face: 'serifBold', fontSize: 18, lineHeight: 24 },
  quote: { face: 'serif', fontSize: 17, lineHeight: 26 },
  aside: { face: 'serifItalic', fontSize: 16, lineHeight: 24 },
  body: { face: 'sans', fontSize: 17, lineHeight: 23 },
  strong: { face: 'sansBold', fontSize: 17, lineHeight: 23 },
  small: { face: 'sans', fontSize: 15, lineHeight: 20 },
  label: { face: 'sansBold', fontSize: 15, lineHeight: 20 },
  caption: { face: 'sans', fontSize: 13, lineHeight: 17 },
} as const satisfies Record<string, { face: Face; fontSize: number; lineHeight: number }>;
export type TextVariant = keyof typeof TEXT_STYLES;
