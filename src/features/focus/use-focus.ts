import { useEffect, useState } from 'react';
import type { Place } from '@protocol';
import { endFocus, getFocusState } from '@/data/focus/state';
import type { Book } from '@/data/library/books';
import { getMsPerPage } from '@/data/stats/sessions';
import { SECOND_MS } from '@/domain/duration';
import { clockFace, clockMinutes, type Focus } from '@/domain/focus';
import { outlookFrom, type Outlook } from '@/domain/focus-forecast';
import { layoutOf } from '@/domain/pages';
import { useFormat } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { useLive, useSave } from '../live';
import { clockSetting } from './preferences';

export interface InBook {
  book: Book;
  place: Place;
}

export function useRunningFocus(): Focus | null {
  const state = useLive(getFocusState);
  return state?.status === 'running' ? state : null;
}

export const useFocusRunning = (): boolean => useRunningFocus() !== null;

export function useStopFocus(): () => void {
  const save = useSave();
  return () => void save((writer) => endFocus(writer, Date.now()));
}

/** The time, renewed each second of the Focus, and its clock as the reader likes it: "9:41" or "10 min". */
export function useClock(focus: Focus): { now: number; face: string } {
  const format = useFormat();
  const withSeconds = useDeviceSetting(clockSetting) === 'seconds';
  const { startedAt } = focus;
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => {
      timer = setTimeout(tick, SECOND_MS - (Math.abs(Date.now() - startedAt) % SECOND_MS));
    };
    const tick = () => {
      setNow(Date.now());
      wait();
    };
    wait();
    return () => clearTimeout(timer);
  }, [startedAt]);
  return { now, face: withSeconds ? clockFace(focus, now) : format.duration(clockMinutes(focus, now)) };
}

/** Undefined while the reader's speed loads. */
export function useOutlook(book: Book, page: number, chapterEndPage: number | null): Outlook | undefined {
  const pageMs = useLive(getMsPerPage, layoutOf(book.edition));
  return pageMs === undefined ? undefined : outlookFrom(book, page, chapterEndPage, pageMs);
}
