import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { Place } from '@protocol';
import { endFocus } from '@/data/focus/state';
import { endsBetween, type Focus } from '@/domain/focus';
import { bookSurface } from '@/platform/surface';
import { useCelebrated } from '../finishing';
import { useSave } from '../live';
import { ParkSheet } from './ParkSheet';
import { usePage } from './presence';
import { markSentence, useSentence } from './sentence';
import { useRunningFocus, type InBook } from './use-focus';

function useChapterEnd(focus: Focus | null, place: Place): void {
  const save = useSave();
  const end = useEffectEvent(() => void save((writer) => endFocus(writer, Date.now(), 'chapterEnd')));
  const hearTurn = useEffectEvent((to: Place) => {
    if (focus && endsBetween(focus, place.chapter?.id ?? null, to.chapter?.id ?? null)) end();
  });
  const listens = Boolean(focus?.chapter);
  useEffect(() => {
    if (!listens) return;
    const stops = [
      bookSurface.on('moved', (move) => move.cause === 'forward' && hearTurn(move.place)),
      bookSurface.on('reachedEnd', () => end()),
      // A book's last chapter may run on into its licence or its notes.
      useCelebrated.subscribe(({ finish }) => finish && end()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [listens]);
}

/** Ties a Focus to the open book. `aloud` says that the voice is speaking, and `asleep` that its timer ran out. */
export function FocusOnPage({
  book,
  place,
  aloud,
  asleep,
}: InBook & { aloud: boolean; asleep: boolean }): ReactNode {
  const focus = useRunningFocus();
  const parking = usePage((page) => page.parking);
  useSentence(focus, book.id, place);
  useChapterEnd(focus, place);
  useEffect(() => usePage.setState({ aloud, asleep }), [aloud, asleep]);
  useEffect(() => () => usePage.setState({ aloud: false, asleep: false, parking: false }), []);
  // A sheet that is open when the time runs out stays, with what was typed.
  const refuseOutsideFocus = useEffectEvent(() => focus || usePage.setState({ parking: false }));
  useEffect(
    () => usePage.subscribe((page, before) => page.parking && !before.parking && refuseOutsideFocus()),
    [],
  );

  function returnToLine(): void {
    usePage.setState({ parking: false });
    markSentence();
    // The sheet has to be gone before the page can take the keyboard. If it can't, keys still reach the reader.
    setTimeout(() => bookSurface.call('focus', null).catch(console.warn));
  }

  return parking && <ParkSheet onClose={returnToLine} />;
}
