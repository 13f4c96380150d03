import type { Quote } from '@/domain/anchor';
import { MAX_LAST_LINES_CHARS } from '@/domain/limits';
import { BLOCK_BREAK, type Span } from './text-map';

const CONTEXT_CHARS = 60;
const SENTENCE_CHARS = 300;
const PHRASE = { words: 3, chars: 60 };
const QUOTE_CHARS = 120;
/** How far back a sentence that ends on the screen may have begun. */
const LOOK_BACK_CHARS = 1000;
const SPOKEN_CHARS = 2500;
const ENDS_SENTENCE = /([.!?…。！？؟][\p{Pe}\p{Pf}\p{Pi}"']*\s*|\u2029\s*)$/u;
const TITLE = /\b(Mrs?|Ms|Dr|St|Mme|Mlle|Prof|Hr|[A-Z])\.\s*$/;

export const oneLine = (text: string): string => text.replace(/\u00ad/g, '').replace(/\s+/g, ' ');

const graphemes = (text: string): string[] =>
  Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);

/** The end of a text, and its beginning, cut between words. */
const lastChars = (text: string, count: number): string =>
  (text.length > count ? text.slice(-count).replace(/^\S{0,20}\s|^[\udc00-\udfff]/, '') : text).trimStart();
const firstChars = (text: string, count: number): string =>
  (text.length > count ? text.slice(0, count).replace(/\s\S{0,20}$|[\ud800-\udbff]$/, '') : text).trimEnd();

const withParagraphs = (text: string): string =>
  text
    .split(BLOCK_BREAK)
    .map(oneLine)
    .join('\n')
    .replace(/ ?\n\s*/g, '\n');

/**
 * A span's words, with its paragraphs kept, and some whole words on either side. A word or a short phrase comes with
 * enough of them to hold its sentence, which is shown with a word that was looked up.
 */
export function excerpt(text: string, { start, end }: Span): Quote {
  const words = withParagraphs(text.slice(start, end)).trim();
  const isPhrase = words.length <= PHRASE.chars && words.split(/\s/).length <= PHRASE.words;
  const [count, tidy] = isPhrase ? [SENTENCE_CHARS, withParagraphs] : [CONTEXT_CHARS, oneLine];
  return {
    text: words,
    before: lastChars(tidy(text.slice(Math.max(0, start - 2 * count), start)), count),
    after: firstChars(tidy(text.slice(end, end + 2 * count)), count),
  };
}

/** With only as much on either side as a list of hits shows. */
export const withShortContext = <Found extends Quote>(found: Found): Found => ({
  ...found,
  before: lastChars(oneLine(found.before), CONTEXT_CHARS),
  after: firstChars(oneLine(found.after), CONTEXT_CHARS),
});

/** The words from an offset on, enough of them to be found again. */
export function firstWords(text: string, start: number): Span {
  const end = start + QUOTE_CHARS;
  const cut =
    end < text.length ? (/\s\S{0,20}$|[\ud800-\udbff]$/.exec(text.slice(start, end))?.[0].length ?? 0) : 0;
  return { start, end: Math.min(text.length, end - cut) };
}

function sentencesIn(text: string, { start, end }: Span): Span[] {
  const spans: Span[] = [];
  let joins = false;
  // A line break in the source is only a space.
  const flowing = text.slice(start, end).replace(/[\r\n]/g, ' ');
  for (const { segment, index } of new Intl.Segmenter(undefined, { granularity: 'sentence' }).segment(
    flowing,
  )) {
    const span = {
      start: start + index + segment.length - segment.trimStart().length,
      end: start + index + segment.length,
    };
    const last = spans.at(-1);
    if (last && (joins || !segment.trim())) last.end = span.end;
    else if (segment.trim()) spans.push(span);
    joins = TITLE.test(segment) && !segment.includes(BLOCK_BREAK);
  }
  return spans;
}

/** The last whole sentences of a screen. One that is too long keeps its end. */
export function lastLines(text: string, screen: Span): string {
  if (!text.slice(screen.start, screen.end).trim()) return '';
  const spans = sentencesIn(text, { start: Math.max(0, screen.end - LOOK_BACK_CHARS), end: screen.end });
  const sentences = spans.map((span) => text.slice(span.start, span.end));
  const runsOn = text.slice(screen.end, screen.end + CONTEXT_CHARS).trim() !== '';
  if (sentences.length > 1 && runsOn && !ENDS_SENTENCE.test(sentences.at(-1) ?? '')) sentences.pop();

  let lines = oneLine(sentences.pop() ?? '').trim();
  if (lines.length > MAX_LAST_LINES_CHARS) {
    const kept = graphemes(lines);
    for (let length = lines.length; length >= MAX_LAST_LINES_CHARS;) length -= kept.shift()?.length ?? length;
    return `…${kept.join('').replace(/^\S{0,20} /, '')}`;
  }
  while (sentences.length > 0) {
    const longer = oneLine(`${sentences.pop()} ${lines}`);
    if (longer.length > MAX_LAST_LINES_CHARS) break;
    lines = longer;
  }
  return lines;
}

/** The next few sentences to read aloud. */
export function sentencesFrom(text: string, start: number): (Span & { text: string })[] {
  const end = Math.min(text.length, start + SPOKEN_CHARS);
  const spans = sentencesIn(text, { start, end });
  if (end < text.length && spans.length > 1) spans.pop();
  return spans.map((span) => {
    const words = text.slice(span.start, span.end).trimEnd();
    return { start: span.start, end: span.start + words.length, text: oneLine(words) };
  });
}
