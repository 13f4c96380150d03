/** EPUB canonical fragment identifiers: https://www.w3.org/TR/epubcfi/ */
import { collapse, parse } from 'foliate-js/epubcfi.js';
import { offsetInBook, offsetOnScreen } from './style/hyphenation';

/** Steps down from a section's body: even for an element, odd for text. Text is followed by an offset. */
export type Path = number[];

export interface Cfi {
  /** The section's step in the spine. */
  step: number;
  start: Path;
  end: Path;
}

const SPINE_STEP = 6;

export function comparePaths(a: Path, b: Path): number {
  const index = a.findIndex((step, at) => step !== b[at]);
  return index < 0 ? a.length - b.length : (a[index] ?? 0) - (b[index] ?? -1);
}

function spell(path: Path): string {
  return path.map((step, index) => ((path[index - 1] ?? 0) % 2 === 1 ? `:${step}` : `/${step}`)).join('');
}

export function formatCfi({ step, start, end }: Cfi, bodyStep: number): string {
  const section = `/${SPINE_STEP}/${step}!/${bodyStep}`;
  if (comparePaths(start, end) === 0) return `epubcfi(${section}${spell(start)})`;
  const shared = start.findIndex((each, index) => each !== end[index] || each % 2 === 1);
  return `epubcfi(${section}${spell(start.slice(0, shared))},${spell(start.slice(shared))},${spell(end.slice(shared))})`;
}

export function parseCfi(locator: string): Cfi | null {
  if (!locator.startsWith('epubcfi(')) return null;
  const parsed = parse(locator);
  const [[spine, start], [, end]] = [collapse(parsed), collapse(parsed, true)];
  const pathOf = (steps: typeof start = []) =>
    steps.slice(1).flatMap(({ index, offset }) => (index % 2 === 1 ? [index, offset ?? 0] : [index]));
  return { step: spine?.[1]?.index ?? 0, start: pathOf(start), end: pathOf(end) };
}

const elementsBefore = (node: Node): number => {
  let count = 0;
  for (
    let sibling = (node as Element).previousElementSibling;
    sibling;
    sibling = sibling.previousElementSibling
  )
    count++;
  return count;
};

/** Paths in a body that holds only a part of its section: the part that begins at `origin`. */
export class Paths {
  /** By how much the steps in each element that was cut open have moved. */
  private readonly shifts = new Map<Node, number>();

  constructor(
    private readonly body: Element,
    origin: Path = [],
  ) {
    let element: Element | null = body;
    for (const step of origin) {
      if (element) this.shifts.set(element, step - 2);
      element = element?.firstElementChild ?? null;
    }
  }

  of(node: Node, offset = 0): Path {
    const isText = node.nodeType === Node.TEXT_NODE;
    const path = isText ? [offsetInBook(node, offset)] : [];
    for (let child = node; child !== this.body && child.parentNode; child = child.parentNode) {
      path.unshift(
        2 * elementsBefore(child) +
          (child === node && isText ? 1 : 2) +
          (this.shifts.get(child.parentNode) ?? 0),
      );
    }
    return path;
  }

  /** As far as the path leads. */
  find(path: Path): { node: Node; offset: number } {
    let element = this.body;
    for (const [index, written] of path.entries()) {
      const step = written - (this.shifts.get(element) ?? 0);
      if (step % 2 === 1) {
        const text = step === 1 ? element.firstChild : element.children[(step - 3) / 2]?.nextSibling;
        if (text?.nodeType === Node.TEXT_NODE)
          return {
            node: text,
            offset: Math.min(offsetOnScreen(text, path[index + 1] ?? 0, true), (text as Text).length),
          };
      }
      const child = element.children[Math.ceil(step / 2) - 1];
      if (!child) return { node: element, offset: step > 2 ? element.childNodes.length : 0 };
      element = child;
    }
    return { node: element, offset: 0 };
  }
}
