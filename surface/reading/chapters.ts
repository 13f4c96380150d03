import type { Place } from '@protocol';

/** A contents entry, at a position that sorts as the book reads. */
export interface ChapterStart {
  id: number;
  title: string;
  position: number;
}

/** The chapter of a screen: one that starts on it, or else the one that runs into it. Also the one that follows. */
export function chapterOn(
  starts: ChapterStart[],
  from: number,
  to: number,
): { chapter: Place['chapter']; next: ChapterStart | undefined } {
  let current: ChapterStart | undefined;
  let next: ChapterStart | undefined;
  for (const start of starts) {
    if (start.position < Math.max(to, from + 1))
      current = current && current.position > start.position ? current : start;
    else if (!next || start.position < next.position) next = start;
  }
  return { chapter: current ? { id: current.id, title: current.title } : null, next };
}
