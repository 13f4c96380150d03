import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import * as v from 'valibot';
import { TYPEFACES } from './appearance';

extend([a11y]);

const MIN_CONTRAST = 4.5;
export const MAX_QUOTE_CHARS = 600;
export const CARD_WIDTH = 1080;
export const CARD_HEIGHTS = { square: 1080, portrait: 1350, story: 1920 } as const;
export const SHAPES = ['square', 'portrait', 'story'] as const;
export const HIGHLIGHTERS = ['none', 'marker', 'underline'] as const;
export const BACKGROUNDS = ['plain', 'dawn', 'glow', 'paper', 'cover'] as const;

const colour = v.pipe(v.string(), v.hexColor());

export const CardDesignSchema = v.object({
  family: v.picklist(TYPEFACES),
  fg: colour,
  bg: colour,
  highlighter: v.picklist(HIGHLIGHTERS),
  background: v.picklist(BACKGROUNDS),
  shape: v.picklist(SHAPES),
});
export type CardDesign = v.InferOutput<typeof CardDesignSchema>;

/** `color` is that of the cloth which stands in for a missing picture. */
const CardCoverSchema = v.object({ title: v.string(), url: v.nullable(v.string()), color: colour });
export type CardCover = v.InferOutput<typeof CardCoverSchema>;

export const CardSchema = v.object({
  design: CardDesignSchema,
  text: v.string(),
  title: v.string(),
  author: v.string(),
  coverUrl: v.nullable(v.string()),
  /** With these it is the picture of a year, under `text` as its heading and `title` as its caption. */
  covers: v.optional(v.nullable(v.array(CardCoverSchema))),
});
export type Card = v.InferOutput<typeof CardSchema>;

export const CARD_COLOURS = {
  cream: '#f7f0e1',
  blush: '#f8dcd6',
  gold: '#f0c869',
  rust: '#8f3216',
  plum: '#4a1f33',
  green: '#1f4238',
  navy: '#16233f',
  ink: '#151310',
} as const;

const { cream, blush, rust, plum, green, navy, ink } = CARD_COLOURS;

export const PRESETS = {
  page: { family: 'literata', fg: ink, bg: cream, highlighter: 'marker', background: 'paper' },
  midnight: { family: 'eb-garamond', fg: cream, bg: navy, highlighter: 'none', background: 'glow' },
  ember: { family: 'source-serif-4', fg: cream, bg: rust, highlighter: 'none', background: 'dawn' },
  forest: { family: 'literata', fg: cream, bg: green, highlighter: 'underline', background: 'plain' },
  blush: { family: 'eb-garamond', fg: plum, bg: blush, highlighter: 'none', background: 'dawn' },
  jacket: { family: 'source-sans-3', fg: cream, bg: ink, highlighter: 'none', background: 'cover' },
} as const satisfies Record<string, Omit<CardDesign, 'shape'>>;

/** Sets the colour of the text or of the ground. Where the text could no longer be read, the other colour gives way. */
export function withColour<Design extends Pick<CardDesign, 'fg' | 'bg'>>(
  design: Design,
  field: 'fg' | 'bg',
  chosen: string,
): Design {
  const other = field === 'fg' ? 'bg' : 'fg';
  const readable = [design[other], design[field], cream].find(
    (each) => colord(each).contrast(chosen) >= MIN_CONTRAST,
  );
  return { ...design, [field]: chosen, [other]: readable ?? ink };
}
