/** Turns an added dictionary's article into plain senses. Its markup is untrusted, so only its text is ever kept. */
import { Parser } from 'htmlparser2';
import { keyOf, type Article, type Sense } from './article';

const UNSHOWN = /^(script|style|head|title|template|svg|object|iframe|audio|video|rref|k)$/;
const BLOCK = /^(br|p|div|[uod]l|d[dt]|tr|h\d|blockquote|def|ex|table|section)$/;
const SENSE_START = /^(\d{1,2}[.)°]|•)(\s+|$)/;
const EXAMPLE = /^["“„«]/;
const CROSS_REFERENCE = /^(see( also)?|synonyms?|antonyms?|syn|note):/i;
const PRONUNCIATION = /(^|\s)\/[^/]+\/(?=[\s,]|$),?/g;
/** FreeDict's grammar labels, such as "<neut, n, sg>". */
const LABEL =
  /\s*<(p?n|v[ti]?|ad[jv]|sg|pl|masc|fem|neut|prep|conj|pron|art|int|num|trans|intr|refl|acc|dat|gen)\b[^<>]*>/g;
const KINDS: [RegExp, string][] = [
  [/\b(n|noun|pl)\b/, 'noun'],
  [/\b(v|verb|vt|vi)\b/, 'verb'],
  [/\badj(ective)?\b/, 'adjective'],
  [/\badv(erb)?\b/, 'adverb'],
];
const MAX_KIND_CHARS = 40;
const MAX_MEANING_CHARS = 3000;

/** In HTML a line break is only a space. In Pango's and XDXF's markup it is a break. */
export function textOfMarkup(markup: string, keepsBreaks: boolean): string {
  let [text, hidden] = ['', 0];
  new Parser({
    onopentag(name) {
      if (UNSHOWN.test(name)) hidden++;
      text += name === 'li' ? '\n• ' : BLOCK.test(name) ? '\n' : '';
    },
    ontext(piece) {
      if (hidden === 0) text += keepsBreaks ? piece : piece.replace(/\s+/g, ' ');
    },
    onclosetag(name) {
      if (UNSHOWN.test(name)) hidden--;
      if (name === 'li' || BLOCK.test(name)) text += '\n';
    },
  }).end(markup);
  return text;
}

const kindOf = (label: string): string => KINDS.find(([pattern]) => pattern.test(label))?.[1] ?? '';

const tidy = (line: string): string =>
  line.replace(/\s+/g, ' ').replace(LABEL, '').replace(/ ,/g, ',').trim();

/** An article may begin by repeating its word, with its pronunciation and part of speech. This takes those lines off. */
function takeHeading(lines: string[], filedUnder: string): Pick<Article, 'headword' | 'kind'> {
  const bare = () =>
    tidy(lines[0] ?? '')
      .replace(PRONUNCIATION, '')
      .trim();
  const heading = { headword: filedUnder, kind: '' };
  if (lines.length > 1 && keyOf(bare()) === keyOf(filedUnder)) {
    heading.headword = bare();
    heading.kind = kindOf(lines.shift()?.match(LABEL)?.[0] ?? '');
  }
  while (lines.length > 1 && !bare()) lines.shift();
  const standsOverList =
    bare().length < MAX_KIND_CHARS && !SENSE_START.test(bare()) && SENSE_START.test(tidy(lines[1] ?? ''));
  if (lines.length > 1 && (standsOverList || /^(noun|verb|adjective|adverb)$/.test(bare()))) {
    heading.kind = bare();
    lines.shift();
  }
  return heading;
}

/** Also counts the examples, of which a common sense has more than a rare one. */
export function readArticle(text: string, filedUnder: string): Article & { examples: number } {
  const lines = text.split('\n').filter((line) => line.trim());
  const heading = takeHeading(lines, filedUnder);
  const senses: Sense[] = [];
  let examples = 0;
  for (const line of lines.map(tidy)) {
    let sense = senses[senses.length - 1];
    if (sense && CROSS_REFERENCE.test(line)) continue;
    if (sense?.meaning && EXAMPLE.test(line)) {
      sense.example ??= line.replace(/^"(.*)" - /, '$1 — ');
      examples++;
      continue;
    }
    if (!sense || (sense.meaning && SENSE_START.test(line))) senses.push((sense = { meaning: '' }));
    const words = line.replace(SENSE_START, '').replace(/[{}]/g, '');
    sense.meaning = `${sense.meaning}\n${words}`.trim().slice(0, MAX_MEANING_CHARS);
  }
  return { ...heading, senses: senses.filter(({ meaning }) => meaning), examples };
}
