/** Whether the reader is with a book: it is on screen in an app that has their attention, or is being read aloud. */
import { create } from 'zustand';
import type { Sentence } from '@protocol';
import { isAttended, watchAttention } from '@/platform/attention';
import { navigation } from '../routes';

interface OpenPage {
  aloud: boolean;
  /** Where the reader would take up the screen again. It outlasts the page, for the call back to it. */
  sentence: (Sentence & { bookId: string }) | null;
  /** The Focus's time is up, and its summary waits until the screen has been read. */
  summaryWaits: boolean;
  parking: boolean;
}

/** What the open page and the rest of this feature tell each other. */
export const usePage = create<OpenPage>(() => ({
  aloud: false,
  sentence: null,
  summaryWaits: false,
  parking: false,
}));

export const isBookOpen = (): boolean =>
  navigation.isReady() && ['Reader', 'Paper'].includes(navigation.getCurrentRoute()?.name ?? '');

export const isWithBook = (): boolean => usePage.getState().aloud || (isBookOpen() && isAttended());

/** Reports each change. Returns the way to stop. */
export function watchPresence(report: (withBook: boolean) => void): () => void {
  let last = isWithBook();
  const check = () => {
    if (isWithBook() !== last) report((last = !last));
  };
  const stops = [watchAttention(check), navigation.addListener('state', check), usePage.subscribe(check)];
  return () => stops.forEach((stop) => stop());
}
