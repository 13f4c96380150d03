/** Between the text of a section and that of the pages. */
import type { Span } from '../../reading/text-map';
import type { PageText } from '../analysis/types';
import type { PageSpan } from '../geometry';

/** A stretch of a page's text, and where it stands in the section's. */
export interface Run extends PageSpan {
  at: number;
  length: number;
  /** A picture's text, or a footnote's, has one place in the section as a whole. */
  kind: 'text' | 'picture' | 'note';
}

const overlaps = (run: Run, { page, start, end }: PageSpan): boolean =>
  run.page.number === page.number && run.start < Math.max(end, start + 1) && run.end > start;

/** The spans of a section that show some of a page's text. */
export function inSection(runs: Run[], span: PageSpan): Span[] {
  const found: Span[] = [];
  let joins = false;
  for (const run of runs) {
    if (!overlaps(run, span)) {
      joins &&= run.kind === 'note';
      continue;
    }
    const within = (offset: number) => run.at + Math.min(run.length, Math.max(0, offset - run.start));
    const next =
      run.kind === 'text'
        ? { start: within(span.start), end: within(span.end) }
        : { start: run.at, end: run.at + run.length };
    const last = found.at(-1);
    if (joins && last) last.end = next.end;
    else found.push(next);
    joins = true;
  }
  return found;
}

/** Where a section has an offset of a page, or the first text after it. Null if it has nothing from there on. */
export function offsetInSection(runs: Run[], page: PageText, offset: number): number | null {
  const [exact] = inSection(runs, { page, start: offset, end: offset });
  const later = runs.find(
    (run) => run.kind !== 'note' && (run.page.number - page.number || run.start - offset) > 0,
  );
  return exact?.start ?? later?.at ?? null;
}

/** The pages' text in a span of a section, with one span for each page. */
export function onPages(runs: Run[], { start, end }: Span): PageSpan[] {
  const spans = new Map<number, PageSpan>();
  for (const run of runs) {
    if (run.kind === 'note' || run.at >= end || run.at + run.length <= start) continue;
    const within = (offset: number) => run.start + Math.min(run.length, Math.max(0, offset - run.at));
    const next = run.kind === 'text' ? { start: within(start), end: within(end) } : run;
    const known = spans.get(run.page.number) ?? next;
    spans.set(run.page.number, {
      page: run.page,
      start: Math.min(known.start, next.start),
      end: Math.max(known.end, next.end),
    });
  }
  return [...spans.values()].sort((a, b) => a.page.number - b.page.number);
}
