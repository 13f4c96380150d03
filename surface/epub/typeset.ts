/** Sets a part of a reflowable section in a frame, in columns or as one run of lines. */
import type { Presentation, Rect } from '@protocol';
import { pageColours, type Appearance } from '@/domain/appearance';
import { loadTypeface } from '../reading/typefaces';
import type { Filling, Frame, Unit } from './frame';
import type { Publication } from './publication';
import {
  directBlocks,
  isRightToLeft,
  keepLinesApart,
  letTextFlow,
  proseOf,
  stylesOf,
  textBlocksOf,
} from './style/blocks';
import { inkVariables } from './style/colours';
import { fitToPage } from './style/fit';
import { formulaCss } from './style/formulas';
import { gutenbergCss, setParagraphs } from './style/gutenberg';
import { hyphenate, hyphenatorFor } from './style/hyphenation';
import { showBackgrounds, suitDarkPage } from './style/pictures';
import { flowCss, force, LANGUAGE_GUESSED, OWN_FONT_YIELDS } from './style/reader-css';
import { layOutInSlices } from './style/slices';
import { TABLE_CSS } from './style/tables';

const PROSE_CHARS = 80;
const VERSE_CHARS = 20;
const MIN_VERSE_LINES = 10;
const PROSE_SAMPLES = 5;
/** Less text than this is a title page or a specimen, whose own font is the point. */
const MAIN_TEXT_CHARS = 2000;
/** The most that a book's margins, padding and indents may take, as a share of the line and of the page. */
const MAX_INSET_SHARE = 0.22;

/** The room that a part is set in. */
export interface PageShape {
  box: Rect;
  /** The length of a line, and of the margins on both its sides together. */
  line: number;
  margins: number;
  /** Without columns the text runs on past the box. */
  columns: boolean;
}

export interface Writing {
  mode: string;
  vertical: boolean;
  rightToLeft: boolean;
}

export interface Setting extends Pick<Filling, 'excerpt'> {
  shape(vertical: boolean): PageShape;
  /** In place of the book's own. */
  writingMode?: string;
  /** Given for a part that nobody waits for yet. While it holds, the work is spread over frames. */
  hasTime?(): boolean;
}

/** Makes the part's main text come out in the reader's size and typeface, whatever the book gave it. */
function fitMainText({ document, window, map }: Frame, { size, family }: Appearance): void {
  const runsOf = (length: number) =>
    map.nodes.filter(
      (node) => node.length >= length && !node.parentElement?.closest('h1, h2, h3, #pg-header, #pg-footer'),
    );
  let prose = runsOf(PROSE_CHARS);
  if (prose.length === 0) {
    const lines = runsOf(VERSE_CHARS).filter(({ data }) => /\S/.test(data));
    if (lines.length >= MIN_VERSE_LINES) prose = lines;
  }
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
    force(document.documentElement, { 'font-size': size * scale });
  if (ownFont && map.text.length > MAIN_TEXT_CHARS)
    document.documentElement.setAttribute(OWN_FONT_YIELDS, '');
}

async function fill(
  frame: Frame,
  book: Publication,
  unit: Unit,
  appearance: Appearance,
  { excerpt }: Setting,
) {
  const { family, theme } = appearance;
  const colours = pageColours(theme);
  // Text that waited in the frame for its hyphens would be laid out twice.
  const hyphenator = appearance.hyphenate && hyphenatorFor(book.outline.language ?? '');
  const [bookCss, { fromGutenberg }] = await Promise.all([
    book.css(unit.section),
    book.section(unit.section),
  ]);
  await frame.fill(book, unit, {
    bookCss,
    excerpt,
    readerCss: (body, ownStyles) =>
      flowCss(appearance, inkVariables([...bookCss.map(({ css }) => css), ...ownStyles].join(), colours)) +
      TABLE_CSS +
      (body.querySelector('math') ? formulaCss(colours.text) : '') +
      (fromGutenberg ? gutenbergCss(family !== 'publisher') : ''),
    prepare: (text) =>
      Promise.all([hyphenator, family === 'publisher' || loadTypeface(frame.document, family, text)]),
  });
  const root = frame.document.documentElement;
  // Hyphenation and the forms of Han characters need a language.
  if (root.toggleAttribute(LANGUAGE_GUESSED, !root.lang)) root.lang = book.outline.language ?? '';
  force(root, { 'font-size': appearance.size });
}

/** That of the main text, which may be set on a wrapper inside the body. */
function writingModeOf({ map, window, document }: Frame): string {
  const middle = map.text.length > MAIN_TEXT_CHARS ? map.nodes[map.indexAt(map.text.length >> 1)] : null;
  const holder = middle?.parentElement?.closest('body > *');
  const isMain = holder && holder.textContent.length > 0.8 * map.text.length;
  return window.getComputedStyle(isMain ? holder : document.body).writingMode;
}

function setShape(frame: Frame, { box, line, margins, columns }: PageShape, vertical: boolean): void {
  frame.setBox(box);
  const across = vertical ? box.height : box.width;
  const [width, height] = vertical ? [box.width, line] : [line, box.height];
  force(frame.document.documentElement, {
    '--reader-page-width': width,
    '--reader-page-height': height,
    '--reader-line': line,
    '--reader-depth': vertical ? width : height,
    '--reader-max-x': MAX_INSET_SHARE * width,
    '--reader-max-y': MAX_INSET_SHARE * height,
    '--reader-max-indent': MAX_INSET_SHARE * line,
    width: vertical && !columns ? 'auto' : box.width,
    height: vertical || columns ? box.height : 'auto',
    'column-width': columns ? line + margins : 'auto',
    'column-count': 'auto',
    'column-gap': 0,
    'column-fill': 'auto',
  });
  // The margins are the body's, since Chromium takes a selection outside it for one on the first screen.
  force(frame.document.body, { 'padding-inline': columns ? margins / 2 : (across - line) / 2 });
}

export async function typeset(
  frame: Frame,
  book: Publication,
  unit: Unit,
  { appearance, labels }: Presentation,
  setting: Setting,
): Promise<Writing> {
  await fill(frame, book, unit, appearance, setting);
  const { body, documentElement: root } = frame.document;
  const undirected = !root.dir && !body.dir && isRightToLeft(frame.map.text);
  if (undirected) root.dir = 'rtl';

  // Most books run horizontally, so that shape comes first, and the styles are computed only once.
  setShape(frame, setting.shape(false), false);
  const { direction } = frame.window.getComputedStyle(body);
  const mode = setting.writingMode ?? writingModeOf(frame);
  const vertical = mode.startsWith('vertical');
  const shape = setting.shape(vertical);
  force(root, { 'writing-mode': mode, direction });
  force(body, { 'writing-mode': mode });
  if (vertical) setShape(frame, shape, true);
  fitMainText(frame, appearance);

  const styles = stylesOf(body);
  const blocks = textBlocksOf(frame.map.nodes, styles);
  const prose = appearance.hyphenate ? proseOf(blocks) : [];
  if (!setting.hasTime) await hyphenate(prose);
  if (undirected) directBlocks(blocks);
  letTextFlow(styles, mode);
  keepLinesApart(blocks);
  if (book.known.get(unit.section)?.fromGutenberg) setParagraphs(blocks);
  await showBackgrounds(styles);
  if (setting.hasTime) await layOutInSlices(blocks, prose, setting.hasTime);
  if (appearance.theme === 'night' && !book.generated) suitDarkPage(body);
  // A cover or a plate stands in the middle of its page.
  if (shape.columns && !frame.map.text.trim() && body.querySelectorAll('img, svg').length === 1)
    force(body, {
      'min-block-size': '100%',
      display: 'grid',
      'grid-template-columns': '100%',
      'align-content': 'center',
    });
  await frame.ownFontsLoaded();

  const pitch = shape.columns ? shape.line + shape.margins : vertical ? shape.box.height : shape.box.width;
  await fitToPage(
    styles,
    blocks,
    {
      vertical,
      line: shape.line,
      pitch,
      depth: shape.columns ? shape.box[vertical ? 'width' : 'height'] : Infinity,
      textSize: appearance.size,
    },
    labels?.enlarge ?? '⤢',
  );
  return { mode, vertical, rightToLeft: direction === 'rtl' };
}
