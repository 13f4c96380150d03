import { pageColours, type Appearance } from '@/domain/appearance';
import { fontStack } from '../reading/typefaces';

const SHARED = `
  html { -webkit-text-size-adjust: none; -webkit-tap-highlight-color: transparent; overscroll-behavior: none; }
  [hidden], case { display: none !important; }
  ::selection { background: #e08a4e55; }`;

/** Set on the root of a fixed page while drags and the wheel have to reach the screen around it. */
export const ZOOMED = 'data-reader-zoomed';

export const FIXED_CSS = `${SHARED}
  :where(html) { background: #fff; }
  :where(body) { margin: 0; }
  html { overflow: hidden !important; touch-action: none; }
  html[${ZOOMED}] { touch-action: pan-x pan-y; overscroll-behavior: auto; }`;

/** Set on the root where the book's own font is that of its main text, and so has to give way to the reader's. */
export const OWN_FONT_YIELDS = 'data-reader-typeface';

/** Set on the root where the language is only the package's, which must not change how the text reads. */
export const LANGUAGE_GUESSED = 'data-reader-language';

/** Set on the root of a section that asks to begin on the second page of a spread. */
export const STARTS_OPPOSITE = 'data-reader-opposite';

/** Rules in `:where` are defaults that the book may change. */
export function flowCss(appearance: Appearance, inks: string): string {
  const colours = pageColours(appearance.theme, appearance.contrast);
  const typeface = appearance.family === 'publisher' ? '' : fontStack(appearance.family);
  const hyphens = appearance.hyphenate ? 'auto' : 'manual';
  const dark = appearance.theme === 'night';
  return `${SHARED}
    html {
      --ink: ${colours.text}; ${inks}
      ${typeface && `--typeface: ${typeface};`}
      ${appearance.justify ? '--justify: justify;' : ''}
      color: var(--ink) !important; background: none !important; box-sizing: border-box !important; margin: 0 !important;
      min-height: 0 !important; min-width: 0 !important; max-height: none !important; max-width: none !important; position: static !important; display: block !important; border: 0 !important;
      touch-action: ${appearance.flow === 'scroll' ? 'pan-x pan-y' : 'none'};
      scrollbar-width: thin; scrollbar-color: #8886 transparent; -webkit-user-select: none; user-select: none;
    }
    body {
      ${typeface && `font-family: ${typeface} !important;`}
      color: var(--ink) !important; background: none !important; margin: 0 !important; padding: 0 !important; columns: auto !important;
      width: auto !important; height: auto !important; min-height: 0 !important; max-height: none !important; min-width: 0 !important; max-width: none !important;
      overflow-wrap: break-word; orphans: 2; widows: 2; -webkit-user-select: text; user-select: text;
    }
    :where([${LANGUAGE_GUESSED}]) { quotes: '“' '”' '‘' '’'; }
    :where([${LANGUAGE_GUESSED}] [*|lang]) { quotes: auto; }
    [${STARTS_OPPOSITE}]::before { content: ''; display: block; height: 100%; }
    :where(body) { text-align: var(--justify, start); }
    [${OWN_FONT_YIELDS}] body :not(h1, h2, h3, pre, code, kbd, samp, svg *, math, math *) { font-family: inherit !important; }
    body, p, li, dd, blockquote { line-height: ${appearance.lineHeight} !important; }
    p, li, dd, blockquote { -webkit-hyphens: ${hyphens} !important; hyphens: ${hyphens} !important; hyphenate-limit-chars: 7 3 3; }
    :where(h1, h2, h3, h4) { line-height: 1.25; break-after: avoid; break-inside: avoid; }
    :where(sup, sub) { line-height: 0; }
    a[href], a[href] * { color: ${colours.link} !important; }
    :where(a[href]) { text-decoration: none; }
    pre { white-space: pre-wrap !important; }
    table, pre, div, p, blockquote, figure { max-inline-size: 100%; }
    td, th, pre { overflow-wrap: anywhere; }
    img, svg, video { max-width: min(100%, 100vw) !important; max-height: calc(100vh - 1.2em) !important; object-fit: contain; break-inside: avoid; }
    :where(img[width][height]) { height: auto; }
    ${dark ? 'img { filter: brightness(0.85) drop-shadow(0 0 0.6px #fff) drop-shadow(0 0 0.6px #fff); } :where(svg) { fill: var(--ink); }' : ''}`;
}
