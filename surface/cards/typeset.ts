export interface Line {
  text: string;
  /** How far along the line each of its words ends. */
  wordEnds: number[];
}

const MIN_SIZE = 20;
const MAX_SIZE = 104;
export const LINE_HEIGHT = 1.42;
const OPENER = /[\p{Ps}\p{Pi}¿¡"]$/u;

/** The pieces between which a line may break. Punctuation stays with its word. */
function wordsOf(text: string): string[] {
  const words: string[] = [];
  for (const { segment, isWordLike } of new Intl.Segmenter(undefined, { granularity: 'word' }).segment(
    text,
  )) {
    const last = words.at(-1);
    const opens = isWordLike || OPENER.test(segment);
    const unspaced = /[\u0e00-\u0eff\u3000-\u9fff]/.test(segment) && !OPENER.test(last ?? '');
    if (last === undefined || (opens && (/[\s—]$/.test(last) || unspaced))) words.push(segment);
    else words[words.length - 1] += segment;
  }
  return words;
}

function wrap(paragraphs: string[][], width: number, measure: (text: string) => number): Line[] {
  return paragraphs.flatMap((words) => {
    const lines: Line[] = [];
    for (const word of words) {
      let line = lines.at(-1);
      if (!line || measure((line.text + word).trimEnd()) > width)
        lines.push((line = { text: '', wordEnds: [] }));
      line.text += word;
      line.wordEnds.push(measure(line.text.trimEnd()));
    }
    return lines;
  });
}

/** Sets a quote in the largest size at which it fits the box. */
export function typeset(
  context: CanvasRenderingContext2D,
  text: string,
  family: string,
  box: { width: number; height: number },
): { size: number; lines: Line[] } {
  const measure = (piece: string) => context.measureText(piece).width;
  for (const separator of [/\n+/, /$^/]) {
    const paragraphs = text
      .trim()
      .split(separator)
      .map((paragraph) => wordsOf(paragraph.replace(/\s+/g, ' ')));
    for (let size = MAX_SIZE; size >= MIN_SIZE; size -= 2) {
      context.font = `${size}px ${family}`;
      // A word wider than the card is broken only once smaller type has not helped.
      const pieces =
        size > 2 * MIN_SIZE
          ? paragraphs
          : paragraphs.map((words) =>
              words.flatMap((word) => (measure(word) > box.width ? [...word] : word)),
            );
      const lines = wrap(pieces, box.width, measure);
      const fits =
        lines.length * size * LINE_HEIGHT <= box.height &&
        lines.every((line) => (line.wordEnds.at(-1) ?? 0) <= box.width);
      if (fits || (size === MIN_SIZE && paragraphs.length === 1)) return { size, lines };
    }
  }
  return { size: MIN_SIZE, lines: [] };
}
