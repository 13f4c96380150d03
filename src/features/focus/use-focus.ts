import { useEffect, useState } from 'react';
import type { Place } from '@protocol';
import { getFocusState, startFocus } from '@/data/focus/state';
import type { Book } from '@/data/library/books';
import { getMsPerPage } from '@/data/stats/sessions';
import { SECOND_MS } from '@/domain/duration';
import type { Focus, Outlook } from '@/domain/focus';
import { blocking } from '@/platform/blocking';
import { newId } from '@/platform/ids';
import { layoutOf } from '@/domain/pages';
import { useLive, useSave } from '../live';
import { askForNotices } from './notice-access';
import { deepSetting } from './preferences';

export interface InBook {
  book: Book;
  place: Place;
}

export const useFocusRunning = (): boolean => useLive(getFocusState)?.status === 'running';

/** The time, renewed whenever the Focus's clock face changes. */
export function useFocusNow({ startedAt }: Focus): number {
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
  return now;
}

/** Undefined while the reader's speed loads. */
export function useOutlook({ book, place }: InBook): Outlook | undefined {
  const pageMs = useLive(getMsPerPage, layoutOf(book.edition));
  if (pageMs === undefined) return undefined;
  return {
    page: place.page,
    chapterEndPage: place.chapter && place.chapterEndPage,
    bookEndPage: place.page > book.mainEndPage ? book.totalPages : book.mainEndPage,
    pageMs,
  };
}

/** Null minutes are open-ended. Resolves to whether the Focus was saved. */
export function useStartFocus(bookId: string): (plannedMinutes: number | null) => Promise<boolean> {
  const save = useSave();
  return (plannedMinutes) => {
    // A browser asks only straight after a click.
    void askForNotices();
    // Access can read as unasked just after a launch, so only a refusal rules the block out.
    const deep = deepSetting.get() && blocking.access() !== 'denied';
    return save((writer) => startFocus(writer, { id: newId(), bookId, plannedMinutes, deep }, Date.now()));
  };
}
