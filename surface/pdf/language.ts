/** Few PDFs name their language, and many name the wrong one. Hyphenation and voices need it. */
const SIGNS: Record<string, RegExp> = {
  en: /\b(the|and|of|that|with|was)\b/g,
  de: /\b(und|der|nicht|das|ist|sich)\b/g,
  fr: /\b(les|et|une|est|dans|pas)\b/g,
  es: /\b(el|los|y|por|las|pero)\b/g,
  it: /\b(che|di|della|per|gli|sono)\b/g,
  ja: /[のはをが]/g,
  ka: /[ა-ჰ]{5}/g,
};
const ENOUGH_SIGNS = 4;

export function guessLanguage(text: string): string | null {
  const counts = Object.entries(SIGNS).map(([language, signs]) => ({
    language,
    count: text.match(signs)?.length ?? 0,
  }));
  const [best] = counts.sort((a, b) => b.count - a.count);
  return best && best.count >= ENOUGH_SIGNS ? best.language : null;
}
