/** A long section is laid out in parts, so that opening it never waits for all of it. */

/** A section up to this long stays whole. */
const LONG_CHARS = 30_000;
/** A part holds at least this much before a heading starts the next. */
const MIN_PART_CHARS = 3000;
/** Prose without headings is split only past this, since each split shows as a short page. */
const MAX_PROSE_CHARS = 150_000;
const PROSE_PART_CHARS = 60_000;

const WRAPPERS = new Set(['body', 'div', 'section', 'article', 'main', 'header', 'hgroup']);
const STARTERS = new Set(['p', 'div', 'section', 'blockquote', 'table', 'pre', 'ul', 'ol', 'h4', 'h5', 'h6']);
const HEADING = /^h[123]$/;

export interface Cut {
  element: Element;
  offset: number;
}

export const mayStartPart = ({ localName }: Element): boolean =>
  STARTERS.has(localName) || HEADING.test(localName);

function standsFree(element: Element): boolean {
  const parent = element.parentElement;
  return (
    element.localName === 'body' || (parent !== null && WRAPPERS.has(parent.localName) && standsFree(parent))
  );
}

/** A heading takes along the wrappers that it opens. */
function outermost(element: Element): Element {
  const parent = element.parentElement;
  const opens =
    parent &&
    parent.localName !== 'body' &&
    parent.firstElementChild === element &&
    !element.previousSibling?.textContent?.trim();
  return opens ? outermost(parent) : element;
}

export function chooseCuts(candidates: Cut[], length: number): Cut[] {
  if (length <= LONG_CHARS) return [];
  const spaced = (from: number, to: number, gap: number, fits: (cut: Cut) => boolean) => {
    let last = from;
    return candidates.filter((cut) => {
      const chosen =
        cut.offset - last >= gap && to - cut.offset >= gap / 2 && fits(cut) && standsFree(cut.element);
      if (chosen) last = cut.offset;
      return chosen;
    });
  };

  const headings = spaced(0, length, MIN_PART_CHARS, ({ element }) => HEADING.test(element.localName));
  const bounds = [0, ...headings.map((cut) => cut.offset), length];
  const prose = bounds.slice(1).flatMap((to, index) => {
    const from = bounds[index] ?? 0;
    return to - from > MAX_PROSE_CHARS ? spaced(from, to, PROSE_PART_CHARS, () => true) : [];
  });
  return [...headings, ...prose]
    .sort((a, b) => a.offset - b.offset)
    .map((cut) => ({ ...cut, element: outermost(cut.element) }));
}

/** A copy of the body with only what lies from one cut to the next, inside all its wrappers. */
export function copyPart(body: Element, from: Element | undefined, to: Element | undefined): Element {
  if (!from && !to) return body;
  const range = body.ownerDocument.createRange();
  range.selectNodeContents(body);
  if (from) range.setStartBefore(from);
  if (to) range.setEndBefore(to);

  let content: Node = range.cloneContents();
  for (let wrapper = range.commonAncestorContainer; ; wrapper = wrapper.parentNode ?? body) {
    const copy = wrapper.cloneNode() as Element;
    copy.append(content);
    if (wrapper === body) return copy;
    content = copy;
  }
}
