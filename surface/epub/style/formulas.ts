/** Makes MathML fit the page, and draws what MathML Core left out of the version that EPUB uses. */

/** A formula that would have to be smaller than this scrolls. */
const MIN_SCALE = 0.55;
const ROUND = 'M8 1C1 25 1 75 8 99';
/** Each opening fence and its mirror image, as a path in a box of 10 by 100. */
const FENCES = [
  ['(', ')', ROUND],
  ['[', ']', 'M9 1H3V99H9'],
  ['{', '}', 'M9 1C2 1 8 50 1 50C8 50 2 99 9 99'],
  ['\u27e8\u2329\u3008', '\u27e9\u232a\u3009', 'M8 1L2 50L8 99'],
  ['⌊', '⌋', 'M3 1V99H9'],
  ['⌈', '⌉', 'M9 1H3V99'],
  ['|', '|', 'M5 1V99'],
  ['‖', '‖', 'M3 1V99M7 1V99'],
] as const;

/** `mfenced` is drawn as a background, since elements for its brackets would change the book's CFIs. */
function fenceCss(side: 'open' | 'close', ink: string): string {
  return FENCES.map(([open, close, path]) => {
    const mirror = side === 'close' ? 'transform="matrix(-1 0 0 1 10 0)"' : '';
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 10 100" preserveAspectRatio="none"><path d="${path}" ${mirror} fill="none" stroke="${ink}" vector-effect="non-scaling-stroke"/></svg>`;
    const named = Array.from({ open, close }[side], (fence) => `[${side}='${fence}']`);
    const selectors = path === ROUND ? [...named, `:not([${side}])`] : named;
    return `mfenced:is(${selectors}) { --${side}: url("data:image/svg+xml,${encodeURIComponent(svg)}"); }`;
  }).join('');
}

/** WebKit, which has no `display: math`, draws fences itself. */
export const formulaCss = (ink: string): string => `
  :where(mtext) { white-space: nowrap; }
  @supports (display: math) {
    mfenced {
      --open: none; --close: none; padding: 0.15em 0.4em;
      background: var(--open) left / 0.4em 100% no-repeat, var(--close) right / 0.4em 100% no-repeat;
    }
    mfenced:is(:not([separators]), [separators=',']) > :not(:last-child)::after { content: ',\u2009'; }
    ${fenceCss('open', ink)}${fenceCss('close', ink)}
  }`;

/** Shrinks each formula that is wider than a line, or that makes its table so. */
export function fitFormulas(formulas: MathMLElement[], line: number): void {
  const measured = formulas.map((formula) => {
    const width = formula.scrollWidth;
    return { formula, width, room: width + line - (formula.closest('table') ?? formula).scrollWidth };
  });
  for (const { formula, width, room } of measured) {
    if (room >= width || room <= 0) continue;
    formula.style.fontSize = `${Math.max(MIN_SCALE, room / width)}em`;
    if (room / width < MIN_SCALE)
      Object.assign(formula.style, { maxWidth: `${room}px`, overflow: 'auto hidden' });
  }
}
