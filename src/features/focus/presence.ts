/** Whether the reader is with a book: it is on screen in an app that has their attention, or is being read aloud. */
import { create } from 'zustand';
import { isAttended, watchAttention } from '@/platform/attention';
import { navigation } from '../routes';

interface OpenPage {
  aloud: boolean;
  /** The sleep timer has stopped the voice. */
  asleep: boolean;
  /**
   * Where the reader would take up the screen again. It outlasts the page, for the call back to it, and has a text only
   * if it is a whole sentence.
   */
  sentence: { bookId: string; locator: string; text?: string } | null;
  /** The Focus's time is up, and its summary waits until the screen has been read. */
  summaryWaits: boolean;
  parking: boolean;
}

/** What the open page and the rest of this feature tell each other. */
export const usePage = create<OpenPage>(() => ({
  aloud: false,
  asleep: false,
  sentence: null,
  summaryWaits: false,
  parking: false,
}));

export const isBookOpen = (): boolean =>
  navigation.isReady() && ['Reader', 'Paper'].includes(navigation.getCurrentRoute()?.name ?? '');

export const isWithBook = (): boolean => usePage.getState().aloud || (isBookOpen() && isAttended());

/** No alert may sound over the voice, or wake a listener whom it has read to sleep. */
export const wantsQuiet = ({ aloud, asleep }: OpenPage): boolean => aloud || asleep;

/** Reports each change. Returns the way to stop. */
export function watchPresence(report: (withBook: boolean) => void): () => void {
  let last = isWithBook();
  const check = () => {
    if (isWithBook() !== last) report((last = !last));
  };
  const stops = [watchAttention(check), navigation.addListener('state', check), usePage.subscribe(check)];
  return () => stops.forEach((stop) => stop());
}
