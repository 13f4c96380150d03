/** Soft hyphens, for languages that the browser has no dictionary for. Offsets and locators leave them out. */
import createHyphenator from 'hyphen';
import { loadBlob } from '../../load';
import { HYPHENATED_LANGUAGES } from './languages';

export const SOFT_HYPHEN = '\u00ad';
/** The least number of letters on either side of a break. */
const MIN_LETTERS = 3;
/** In Latin or Georgian letters. Naming them is several times quicker than `\p{L}`. */
const LONG_WORD = /[A-Za-zÀ-ÖØ-öø-ɏა-ჿ]{7,}/g;

type Hyphenate = (word: string) => string;

const hyphenators = new Map<string, Promise<Hyphenate | null>>();
/** Every soft hyphen in these is ours. */
const hyphenated = new WeakSet<Node>();

function browserBreaks(language: string, word: string): boolean {
  const probe = Object.assign(document.createElement('div'), { lang: language, textContent: word });
  probe.style.cssText =
    'position: fixed; width: 0; font: 10px/10px serif; -webkit-hyphens: auto; hyphens: auto';
  document.body.append(probe);
  const breaks = probe.offsetHeight > 15;
  probe.remove();
  return breaks;
}

async function loadHyphenator(language: string): Promise<Hyphenate | null> {
  const known = Object.hasOwn(HYPHENATED_LANGUAGES, language) ? HYPHENATED_LANGUAGES[language] : undefined;
  if (!known || browserBreaks(language, known.longWord)) return null;
  const patterns: unknown = JSON.parse(await (await loadBlob(`hyphenation/${language}.json`)).text());
  const hyphenate = createHyphenator(patterns, { html: false });
  const words = new Map<string, string>();
  return (word) => {
    let broken = words.get(word);
    if (broken === undefined) {
      let letters = 0;
      broken = hyphenate(word)
        .split(SOFT_HYPHEN)
        .reduce((before, syllable) => {
          const breaks = letters >= MIN_LETTERS && word.length - letters >= MIN_LETTERS;
          letters += syllable.length;
          return before + (breaks ? SOFT_HYPHEN : '') + syllable;
        }, '');
      words.set(word, broken);
    }
    return broken;
  };
}

/** Null where there is nothing for us to do. */
export function hyphenatorFor(tag: string): Promise<Hyphenate | null> {
  const [language = ''] = tag.toLowerCase().split(/[-_]/);
  const loading =
    hyphenators.get(language) ??
    // Without its patterns a page is only more ragged, and the next one tries again.
    loadHyphenator(language).catch(() => (hyphenators.delete(language), null));
  hyphenators.set(language, loading);
  return loading;
}

function languageOf(element: Element | null): string {
  if (!element) return '';
  return (
    element.getAttribute('xml:lang') ?? element.getAttribute('lang') ?? languageOf(element.parentElement)
  );
}

/** Text that has soft hyphens of its own is left alone. */
export async function hyphenate(nodes: Text[]): Promise<void> {
  const languages = nodes.map((node) => languageOf(node.parentElement));
  for (const language of new Set(languages)) {
    const breakWord = await hyphenatorFor(language);
    for (const [index, node] of breakWord ? nodes.entries() : []) {
      if (!breakWord || languages[index] !== language || node.data.includes(SOFT_HYPHEN)) continue;
      const text = node.data.replace(LONG_WORD, breakWord);
      if (text.length === node.length) continue;
      node.data = text;
      hyphenated.add(node);
    }
  }
}

/** From an offset in a node as it is on screen to the same in the book's own text. */
export function offsetInBook(node: Node, offset: number): number {
  return hyphenated.has(node)
    ? (node as Text).data.slice(0, offset).replaceAll(SOFT_HYPHEN, '').length
    : offset;
}

/** The other way. An offset between two syllables comes to lie before the hyphen, or with `after` behind it. */
export function offsetOnScreen(node: Node, offset: number, after: boolean): number {
  if (!hyphenated.has(node)) return offset;
  const { data } = node as Text;
  let shifted = offset;
  for (let at = -1; (at = data.indexOf(SOFT_HYPHEN, at + 1)) >= 0 && at < shifted + Number(after);) shifted++;
  return Math.min(shifted, data.length);
}

/** Keeps soft hyphens off the clipboard. */
export function copyWithoutHyphens(owner: Document): void {
  owner.addEventListener('copy', (event) => {
    const text = owner.getSelection()?.toString() ?? '';
    if (!text.includes(SOFT_HYPHEN) || !event.clipboardData) return;
    event.clipboardData.setData('text/plain', text.replaceAll(SOFT_HYPHEN, ''));
    event.preventDefault();
  });
}
