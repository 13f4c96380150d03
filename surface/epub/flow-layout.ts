import type { Presentation } from '@protocol';
import { pageColours, type Appearance } from '@/domain/appearance';
import { pageArea, showsTwoPages } from '../reading/area';
import { loadTypeface } from '../reading/typefaces';
import { FlowLeaf } from './flow-leaf';
import { fitFormulas, formulaCss } from './formulas';
import type { Frame, Unit } from './frame';
import type { Publication } from './publication';
import { adaptCss, inkVariables } from './publisher-css';
import { flowCss, LANGUAGE_GUESSED, OWN_FONT_YIELDS, STARTS_OPPOSITE } from './reader-css';

/** The least margin in pixels, and the longest line in ems, which holds 60 to 75 characters. */
const MARGINS: Record<Appearance['margins'], { side: number; line: number }> = {
  narrow: { side: 14, line: 35 },
  normal: { side: 26, line: 33 },
  wide: { side: 44, line: 30 },
};
const SPREAD_GAP = 80;
const VERTICAL_GAP = 16;
const PROSE_CHARS = 80;
const PROSE_SAMPLES = 5;
/** Less text than this is a title page or a specimen, whose own font is the point. */
const MAIN_TEXT_CHARS = 2000;

function setAll(element: HTMLElement, properties: Record<string, string | number>): void {
  for (const [name, value] of Object.entries(properties)) {
    element.style.setProperty(name, typeof value === 'number' ? `${value}px` : value, 'important');
  }
}

/** Makes the part's main text come out in the reader's size and typeface, whatever the book gave it. */
function fitMainText({ document, window, map }: Frame, { size, family }: Appearance): void {
  const prose = map.nodes.filter((node) => node.length >= PROSE_CHARS);
  const styles = prose
    .filter((_, index) => index % Math.ceil(prose.length / PROSE_SAMPLES) === 0)
    .map((node) => window.getComputedStyle(node.parentElement ?? document.body))
    .sort((a, b) => parseFloat(a.fontSize) - parseFloat(b.fontSize));
  const usual = styles[styles.length >> 1];
  const scale = size / parseFloat(usual?.fontSize ?? `${size}`);
  const ownFont =
    family !== 'publisher' &&
    usual &&
    !usual.fontFamily.includes(family) &&
    !/mono|courier/i.test(usual.fontFamily);
  if (Number.isFinite(scale) && Math.abs(scale - 1) > 0.01)
    setAll(document.documentElement, { 'font-size': size * scale });
  if (ownFont && map.text.length > MAIN_TEXT_CHARS)
    document.documentElement.setAttribute(OWN_FONT_YIELDS, '');
}

export async function layOutFlow(
  frame: Frame,
  book: Publication,
  unit: Unit,
  presentation: Presentation,
): Promise<FlowLeaf> {
  const { appearance } = presentation;
  const [css, markup] = await Promise.all([
    book.css(unit.section).then(adaptCss),
    book.markup(unit.section, unit.part),
  ]);
  const colours = pageColours(appearance.theme);
  const readerCss =
    flowCss(appearance, inkVariables(css + markup, colours)) +
    (markup.includes('MathML') ? formulaCss(colours.text) : '');
  const { family } = appearance;
  await frame.fill(book, unit, css, readerCss, async (text) =>
    family === 'publisher' ? undefined : loadTypeface(frame.document, family, text),
  );

  const root = frame.document.documentElement;
  // Hyphenation and the forms of Han characters need a language.
  if (root.toggleAttribute(LANGUAGE_GUESSED, !root.lang)) root.lang = book.outline.language ?? '';
  setAll(root, { 'font-size': appearance.size });
  const area = pageArea(presentation);
  const margin = MARGINS[appearance.margins];
  const longest = margin.line * appearance.size;
  const scrolls = appearance.flow === 'scroll';
  const columns = showsTwoPages(presentation) ? 2 : 1;
  const gap = columns === 2 ? Math.max(SPREAD_GAP, 2 * margin.side) : 2 * margin.side;
  const line = Math.floor(Math.min(longest, area.width / columns - gap));
  const centred = (width: number, height: number) => ({
    x: Math.round(area.x + (area.width - width) / 2),
    y: Math.round(area.y + (area.height - height) / 2),
    width,
    height,
  });

  // Most books run horizontally, so that layout comes first, and the styles are computed only once.
  const height = Math.floor(area.height);
  frame.setBox(centred(scrolls ? Math.floor(area.width) : columns * (line + gap), height));
  fitMainText(frame, appearance);
  const { writingMode, direction } = frame.window.getComputedStyle(frame.document.body);
  const vertical = writingMode.startsWith('vertical');
  const tall = Math.floor(Math.min(height, longest * 1.25));
  if (vertical) frame.setBox(centred(Math.floor(area.width - gap), tall));

  const across = vertical
    ? { extent: tall, gap: VERTICAL_GAP, line: tall - VERTICAL_GAP }
    : { extent: scrolls ? Math.floor(area.width) : columns * (line + gap), gap, line };
  setAll(root, {
    'writing-mode': writingMode,
    direction,
    'padding-inline': 0,
    'padding-block': scrolls ? '0 3em' : 0,
    'inline-size': scrolls ? 'auto' : across.extent,
    'block-size': scrolls ? 'auto' : vertical ? '100vw' : '100vh',
    overflow: scrolls ? (vertical ? 'auto hidden' : 'hidden auto') : 'hidden',
    'column-width': scrolls ? 'auto' : across.line + across.gap,
    'column-count': 'auto',
    'column-gap': 0,
    'column-fill': 'auto',
  });
  // The margins are the body's, since Chromium takes a selection outside it for one on the first screen.
  setAll(frame.document.body, {
    'padding-inline': `max(${across.gap / 2}px, calc(50% - ${across.line / 2}px))`,
  });
  // A cover or a plate stands in the middle of its page.
  if (!scrolls && !frame.map.text.trim())
    setAll(frame.document.body, { 'min-block-size': '100%', display: 'grid', 'align-content': 'center' });
  const opposite = book.item(unit.section).side === (direction === 'rtl' ? 'left' : 'right');
  root.toggleAttribute(
    STARTS_OPPOSITE,
    opposite && unit.part === 0 && columns === 2 && !scrolls && !vertical,
  );
  await frame.ownFontsLoaded();
  if (!vertical) fitFormulas([...frame.document.querySelectorAll('math')], line);

  // Columns follow each other along the line; a scroll runs across the lines.
  const alongX = vertical === scrolls;
  const backwards = alongX && (vertical ? writingMode === 'vertical-rl' : direction === 'rtl');
  return new FlowLeaf(frame, {
    alongX,
    sign: backwards ? -1 : 1,
    scrolls,
    overlap: scrolls ? 2 * appearance.size * appearance.lineHeight : 0,
  });
}
