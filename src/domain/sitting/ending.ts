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

export function endingOf(from: EndScreen, to: EndScreen, mainEndPage: number): Ending {
  if (from.inNotes) return null;
  const inMainText = from.page <= mainEndPage;
  // Notes usually begin in the middle of the main text's last page.
  const entersNotes = to.inNotes && to.page === mainEndPage;
  if (inMainText && (to.page > mainEndPage || entersNotes)) return 'passed';
  if (to.atEnd && (inMainText || !to.inNotes)) return 'lastScreen';
  const showsEnd = to.lastPage > mainEndPage || (to.lastPage === mainEndPage && to.endsChapter);
  return inMainText && showsEnd ? 'lastWords' : null;
}
