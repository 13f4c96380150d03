/** An invisible copy of a page's text that lies over its picture, to be selected and read by screen readers. */
import { TextMap } from '../../reading/text-map';
import { turned, type Box } from '../analysis/box';
import { RIGHT_TO_LEFT } from '../analysis/scripts';
import type { PageText } from '../analysis/types';
import { boxAround, linesOf } from '../geometry';
import { contextOf } from '../paint';

const FAMILIES = ['serif', 'sans-serif', 'monospace'];
/** Text is set this large and then scaled, since a browser may have a smallest size of type. */
const FONT_PIXELS = 40;
/** How far a word may lie from its picture, in the heights of its line, before the line is cut in two. */
const MAX_DRIFT = 0.25;

const letterWidths = new Map(FAMILIES.map((family) => [family, new Map<string, number>()]));
let ruler: CanvasRenderingContext2D | undefined;

function measure(family: string, text: string): number {
  const widths = letterWidths.get(family);
  const known = widths?.get(text);
  if (known !== undefined) return known;
  ruler ??= contextOf(document.createElement('canvas'));
  const { width } = Object.assign(ruler, { font: `${FONT_PIXELS}px ${family}` }).measureText(text);
  if (text.length === 1) widths?.set(text, width);
  return width;
}

interface Piece {
  start: number;
  end: number;
  /** In points, as it is read. */
  box: Box;
  turn: number;
  family: string;
  stretch: number;
  wordSpacing: number;
}

/** Sets some letters of a line in the typeface that matches them best. What no typeface matches is set in halves. */
function fit(page: PageText, offsets: number[]): Piece[] {
  const [start = 0, end] = [offsets[0], (offsets.at(-1) ?? 0) + 1];
  const turn = page.letters[start]?.turn ?? 0;
  const boxOf = (some: number[]) => {
    const { x, y, width, height } = boxAround(page, some);
    return turned(
      {
        left: x * page.width,
        top: y * page.height,
        right: (x + width) * page.width,
        bottom: (y + height) * page.height,
      },
      turn,
    );
  };
  const box = boxOf(offsets);
  const text = page.text.slice(start, end);
  const whole = { start, end, box, turn, wordSpacing: 0 };
  if (RIGHT_TO_LEFT.test(text))
    return [{ ...whole, family: 'serif', stretch: (box.right - box.left) / measure('serif', text) }];

  const words: number[][] = [];
  offsets.forEach((offset, index) =>
    offsets[index - 1] === offset - 1 ? words.at(-1)?.push(offset) : words.push([offset]),
  );
  const boxes = words.map(boxOf);
  const inked = boxes.reduce((sum, { left, right }) => sum + right - left, 0);
  const spaces = text.length - offsets.length;
  const space = (box.right - box.left - inked) / Math.max(1, spaces);
  const fits = FAMILIES.map((family) => {
    const set = words.map((word) =>
      word.reduce((sum, offset) => sum + measure(family, page.text.charAt(offset)), 0),
    );
    const stretch =
      inked /
      Math.max(
        1,
        set.reduce((sum, width) => sum + width, 0),
      );
    let [x, drift] = [box.left, 0];
    words.forEach((word, index) => {
      drift = Math.max(drift, Math.abs(x - (boxes[index]?.left ?? 0)));
      x += (set[index] ?? 0) * stretch + space * ((words[index + 1]?.[0] ?? 0) - (word.at(-1) ?? 0) - 1);
    });
    return { family, stretch, drift, wordSpacing: space / stretch - measure(family, ' ') };
  });
  const [best] = fits.sort((a, b) => a.drift - b.drift) as [(typeof fits)[number]];
  if (best.drift < MAX_DRIFT * (box.bottom - box.top) || words.length < 2) return [{ ...whole, ...best }];
  const half = words.length >> 1;
  return [words.slice(0, half), words.slice(half)].flatMap((some) => fit(page, some.flat()));
}

function elementOf({ box, turn, family, stretch, wordSpacing }: Piece, text: string): HTMLElement {
  const element = Object.assign(document.createElement('span'), { textContent: text });
  const corner = turned({ ...box, right: box.left, bottom: box.top }, -turn);
  const scale = `${stretch.toFixed(4)}, ${((box.bottom - box.top) / FONT_PIXELS / 1.1).toFixed(4)}`;
  element.style.cssText = `left: ${corner.left}px; top: ${corner.top}px; font: ${FONT_PIXELS}px/1.1 ${family}; font-kerning: inherit; font-variant-ligatures: inherit; word-spacing: ${wordSpacing || 0}px; transform: rotate(${90 * turn}deg) scale(${scale})`;
  if (RIGHT_TO_LEFT.test(text)) element.dir = 'auto';
  return element;
}

/** The map's offsets are those of the page's text. */
export function createTextLayer(page: PageText): { element: HTMLElement; map: TextMap } {
  const element = Object.assign(document.createElement('div'), { className: 'pdf-text' });
  const map = new TextMap();
  for (const block of page.blocks) {
    const pieces = linesOf(page, block).flatMap((offsets) => fit(page, offsets));
    const holder = element.appendChild(
      document.createElement(block.kind === 'heading' ? `h${block.level}` : 'div'),
    );
    for (const piece of pieces) {
      const spaced = page.text[piece.end] === ' ' && !RIGHT_TO_LEFT.test(page.text.charAt(piece.start));
      const span = holder.appendChild(
        elementOf(piece, page.text.slice(piece.start, piece.end + Number(spaced))),
      );
      map.text += page.text.slice(map.text.length, piece.start);
      map.add(span.firstChild as Text);
    }
  }
  return { element, map };
}
