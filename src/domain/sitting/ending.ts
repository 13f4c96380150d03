/** When moving forward finishes a book. */

export interface EndScreen {
  page: number;
  lastPage: number;
  /** Whether nothing follows this screen. */
  atEnd: boolean;
  endsChapter: boolean;
  /** Whether its first words are in the book's notes. */
  inNotes: boolean;
}

/**
 * `lastWords`: the last words of the main text are on screen, with notes or a licence to follow.
 * `lastScreen`: the book is finished, and its last screen is still being read.
 * `passed`: the book is finished, and the reader has gone on.
 */
export type Ending = 'lastWords' | 'lastScreen' | 'passed' | null;

/** `jumped` tells that the reader came to `from` by a jump or a look, and has not turned since. */
export function endingOf(from: EndScreen, to: EndScreen, mainEndPage: number, jumped: boolean): Ending {
  if (from.inNotes) return null;
  const inMainText = from.page <= mainEndPage;
  // Notes usually begin in the middle of the main text's last screen, which is also where a jump to them lands.
  const entersNotes = to.inNotes && to.page >= mainEndPage;
  if (inMainText && entersNotes) return jumped ? 'lastWords' : 'passed';
  if (inMainText && to.page > mainEndPage) return 'passed';
  if (to.atEnd && (inMainText || !to.inNotes)) return 'lastScreen';
  const showsEnd = to.lastPage > mainEndPage || (to.lastPage === mainEndPage && to.endsChapter);
  return inMainText && showsEnd ? 'lastWords' : null;
}
