import { pageColours, type Appearance } from '@/domain/appearance';
import { fontStack } from '../../reading/typefaces';
import { LINE_END } from '../markup';

const SHARED = `
  html { -webkit-text-size-adjust: none; -webkit-tap-highlight-color: transparent; }
  [hidden], case { display: none !important; }
  ::selection { background: #e08a4e55; }`;

/** Set on the root where drags and the wheel have to reach the scroller around the frame. */
export const PANS = 'data-reader-pans';

const PANNING = `
  html { overflow: hidden !important; overscroll-behavior: none; touch-action: none; }
  html[${PANS}] { overscroll-behavior: auto; touch-action: pan-x pan-y; }`;

export const FIXED_CSS = `${SHARED}${PANNING}
  :where(html) { background: #fff; }
  :where(body) { margin: 0; }`;

/** Set on the root where the book's own font is that of its main text, and so has to give way to the reader's. */
export const OWN_FONT_YIELDS = 'data-reader-typeface';

/** Set on the root where the language is only the package's, which must not change how the text reads. */
export const LANGUAGE_GUESSED = 'data-reader-language';

/** Set on the root of a section that asks to begin on the second page of a spread. */
export const STARTS_OPPOSITE = 'data-reader-opposite';

/** Set on an element that shows a picture as its background. */
export const BACKGROUND_PICTURE = 'data-reader-picture';

/** Set on a block whose turn to be laid out has not come. */
export const WAITING = 'data-reader-waiting';

export const HEADINGS = 'h1, h2, h3, h4, h5, h6';
export const NEVER_HYPHENATED = `${HEADINGS}, table, pre, code, kbd, samp, ruby`;

const TEXT_BLOCKS = 'p, div, li, dd, dt, blockquote, aside, section, article, figcaption';
const BOXES = `${TEXT_BLOCKS}, ${HEADINGS}, figure, header, footer, main, nav, pre, ul, ol, dl, table, tr, td`;

/** A picture leaves room for the descent of the line that it stands on. */
export const PICTURE_LIMITS = {
  'max-inline-size': 'min(100%, var(--reader-line))',
  'max-block-size': 'calc(var(--reader-depth) - 1.2em)',
};

/** Sets properties that no rule of the book can beat. A number is in pixels. */
export function force(element: Element, properties: Record<string, string | number>): void {
  const { style } = element as HTMLElement;
  for (const [name, value] of Object.entries(properties))
    style.setProperty(name, typeof value === 'number' ? `${value}px` : value, 'important');
}

/** Rules in `:where` are defaults that the book may change. */
export function flowCss(appearance: Appearance, inks: string): string {
  const colours = pageColours(appearance.theme, appearance.contrast);
  const typeface = appearance.family === 'publisher' ? '' : fontStack(appearance.family);
  const hyphens = appearance.hyphenate ? 'auto' : 'manual';
  return `${SHARED}${PANNING}
    html {
      --reader-ink: ${colours.text}; --reader-link: ${colours.link}; ${inks}
      ${typeface && `--reader-typeface: ${typeface};`}
      ${appearance.justify ? '--reader-align: justify;' : ''}
      color: var(--reader-ink) !important; background: none !important; box-sizing: border-box !important; margin: 0 !important; padding: 0 !important;
      min-height: 0 !important; max-height: none !important; max-width: none !important; position: static !important; display: block !important; border: 0 !important;
      scrollbar-width: thin; scrollbar-color: #8886 transparent; -webkit-user-select: none; user-select: none;
    }
    body {
      ${typeface && `font-family: ${typeface} !important;`}
      color: var(--reader-ink) !important; background-color: transparent !important; margin: 0 !important; padding: 0 !important; display: block !important;
      width: auto !important; height: auto !important; min-height: 0 !important; max-height: none !important; max-width: none !important;
      orphans: 2; widows: 2; -webkit-user-select: text; user-select: text;
      -webkit-hyphens: ${hyphens}; hyphens: ${hyphens}; hyphenate-limit-chars: 7 3 3;
    }
    ${NEVER_HYPHENATED} { -webkit-hyphens: manual; hyphens: manual; }
    :where([${LANGUAGE_GUESSED}]) { quotes: '“' '”' '‘' '’'; }
    :where([${LANGUAGE_GUESSED}] [*|lang]) { quotes: auto; }
    [${STARTS_OPPOSITE}]::before { content: ''; display: block; height: 100%; }
    :where(body) { text-align: var(--reader-align, start); }
    [${OWN_FONT_YIELDS}] body :not(h1, h2, h3, pre, code, kbd, samp, svg *, math, math *) { font-family: inherit !important; }
    body, ${TEXT_BLOCKS} { line-height: ${appearance.lineHeight} !important; }
    ${HEADINGS} { line-height: 1.25 !important; }
    :where(${HEADINGS}) { break-after: avoid; break-inside: avoid; }
    :where(tr) { break-inside: avoid; }
    :where(td, th) { padding-inline: 0.25em; }
    :where(sup, sub) { line-height: 0; }
    :where(blockquote, figure) { margin-inline: min(40px, 6%); }
    a[href], a[href] * { color: var(--reader-link) !important; }
    :where(a[href]) { text-decoration: none; }
    :where(body :not(math, math *, svg *)) { max-inline-size: -webkit-fill-available; }
    :is(${BOXES}):not(:empty, [${BACKGROUND_PICTURE}]) { block-size: auto !important; min-block-size: 0 !important; max-block-size: none !important; }
    :is(${BOXES}):empty:not([${BACKGROUND_PICTURE}]) { max-block-size: 4em; }
    img, svg, video {
      max-inline-size: ${PICTURE_LIMITS['max-inline-size']} !important; max-block-size: ${PICTURE_LIMITS['max-block-size']} !important;
      box-sizing: border-box !important; object-fit: contain !important; break-inside: avoid;
    }
    :where(img[width][height]) { height: auto; }
    [${WAITING}] { display: none !important; }
    [${LINE_END}] { all: unset !important; display: block !important; }`;
}
