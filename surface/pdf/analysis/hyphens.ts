/** Tells a hyphen that only breaks a word at a line's end from one that belongs to it. */
import { UNSPACED } from './scripts';
import type { Setting } from './types';

/** Whether an English word, in lower case, exists. */
export type Dictionary = (word: string) => boolean;

export interface WordCounts {
  /** In lower case, with each two neighbouring parts of a compound too. Words that a line's end cuts are left out. */
  words: Set<string>;
  lines: number;
  /** The hyphens at the ends of lines, and those within lines. */
  atEnds: string;
  within: string;
}

export const SOFT_HYPHEN = '\u00ad';
const WORD = /[\p{L}\p{M}]+(?:[-‐\u00ad][\p{L}\p{M}]+)*/gu;
const BROKEN = /[\p{L}\p{M}]([-‐\u00ad])$/u;
/** A typesetter that hyphenates does so in more of its lines than this. */
const MIN_HYPHENATED_SHARE = 0.025;
const ENOUGH_LINES = 60;
/** English words that nearly always take a hyphen when another word follows them. */
const COMPOUND_START =
  /^(well|ill|self|half|quasi|pseudo|semi|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|two|three|five)$/;
const SUFFIX =
  /^(ness|ish|ing|less|ly|ed|er|est|ful|ment|able|ship|hood|ism|ist|ity|ies|some|ward|age|ance)(ly|ness|s|es)?$/;
const PREFIX = /^(con|com|dis|mis|pre|pro|per|sub|out|over|under|inter|super|trans|counter|fore)$/;
/** As in "pre- and post-war", or "Ein- und Ausgang". */
const CONJUNCTION = /^(and|or|und|oder|bzw|sowie)$/;

export function countWords(lines: string[]): WordCounts {
  const counts = { words: new Set<string>(), lines: 0, atEnds: '', within: '' };
  let cut = false;
  for (const line of lines) {
    const hyphen = BROKEN.exec(line)?.[1] ?? '';
    for (const word of line
      .toLowerCase()
      .match(WORD)
      ?.slice(Number(cut), hyphen ? -1 : undefined) ?? []) {
      counts.within += word.match(/[-‐\u00ad]/)?.[0] ?? '';
      word.split(/[-‐\u00ad]/).forEach((part, index, parts) => {
        counts.words.add(part);
        if (index > 0) counts.words.add(`${parts[index - 1]}-${part}`);
      });
    }
    counts.atEnds += hyphen;
    counts.lines += Number(line.length > 30);
    cut = hyphen !== '';
  }
  return counts;
}

/** The best evidence comes first: the hyphen's own character, then the word's spelling nearby, then a dictionary. */
export function hyphenRule(pages: WordCounts[], dictionary: Dictionary | undefined): Setting['keepsHyphen'] {
  const seen = (word: string) => pages.some(({ words }) => words.has(word));
  const atEnds = pages.map((page) => page.atEnds).join('');
  const within = pages.map((page) => page.within).join('');
  const lines = pages.reduce((sum, page) => sum + page.lines, 0);
  // Some typesetters break words with a character that they use for nothing else.
  const breaker = [SOFT_HYPHEN, '‐'].find((hyphen) => atEnds.includes(hyphen) && !within.includes(hyphen));
  const hyphenates = lines < ENOUGH_LINES || atEnds.length > MIN_HYPHENATED_SHARE * lines;
  const isWord = seen('the') ? dictionary : undefined;

  return (before, hyphen, after) => {
    if (hyphen === breaker) return false;
    if (breaker && (within !== '' || breaker === SOFT_HYPHEN)) return true;
    const [head = '', tail = ''] = [/[\p{L}\p{M}]+$/u.exec(before)?.[0], /^[\p{L}\p{M}]+/u.exec(after)?.[0]];
    if (head.length < 2 || tail.length < 2) return true;
    const [first, second] = [head.toLowerCase(), tail.toLowerCase()];
    const [compound, word] = [`${first}-${second}`, first + second];
    if (seen(compound) !== seen(word)) return seen(compound);
    if (/^\p{Lu}/u.test(tail) && /\p{Ll}$/u.test(head)) return true;
    const inCompound = /-/.test(before + after.slice(0, -1));
    const stands = (half: string) =>
      (inCompound || half.length > 2) && (seen(half) || Boolean(isWord?.(half)));
    if (isWord?.(word)) return !hyphenates && stands(first) && stands(second);
    if (isWord?.(compound) || !hyphenates) return true;
    if (SUFFIX.test(second)) return false;
    if (COMPOUND_START.test(first)) return true;
    // Two words that make no known word together are a compound, but the halves of a name may be words by chance.
    const isName = /^\p{Lu}/u.test(head) && !seen(first);
    return (
      stands(first) &&
      stands(second) &&
      (inCompound || (isWord !== undefined && !isName && !PREFIX.test(first)))
    );
  };
}

/** How two lines of one paragraph join: whether the first loses its last character, and what stands between them. */
export function joinOf(above: string, below: string, setting: Setting): { cut: boolean; glue: '' | ' ' } {
  const [before = '', after = ''] = [/\S*$/.exec(above)?.[0], /^\S*/.exec(below)?.[0]];
  const hyphen = BROKEN.exec(before)?.[1];
  if (hyphen) {
    const suspended =
      hyphen !== SOFT_HYPHEN && CONJUNCTION.test(after) && (after !== 'or' || before.length < 6);
    if (suspended) return { cut: false, glue: ' ' };
    return { cut: !setting.keepsHyphen(before.slice(0, -1), hyphen, after), glue: '' };
  }
  const unspaced = UNSPACED.test(before.slice(-1) + after.charAt(0));
  // A dash without spaces joins its words, and an address breaks after a slash.
  const tight = /[^\s\p{Pd}]\p{Pd}+$|\w\/$/u.test(before) || /^—[\p{L}“‘]/u.test(after);
  return { cut: false, glue: unspaced || tight ? '' : ' ' };
}
