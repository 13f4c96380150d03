import { useEffect, useState, type ReactNode } from 'react';
import { dismissOutcome, getFocusState } from '@/data/focus/state';
import { MINUTE_MS } from '@/domain/duration';
import { FOCUS_MINUTES, type FocusState, type Outcome } from '@/domain/focus';
import { minutesToNearEnd } from '@/domain/focus-forecast';
import { useTranslation } from '@/i18n';
import { bookSurface } from '@/platform/surface';
import { Button } from '@/ui';
import { useLive, useSave, useStore } from '../live';
import { OutcomeBanner } from './OutcomeBanner';
import { usePage, watchPresence } from './presence';
import { start } from './start';
import { useOutlook, type InBook } from './use-focus';

/** By then the screen has been read, or the reader has put the book down. */
const MAX_WAIT_MS = 2 * MINUTE_MS;

/** Whether a Focus ran out on this screen, and the reader has yet to turn, look away or open the controls. */
function useWaitForScreen(state: FocusState | undefined, controlsShown: boolean): boolean {
  const [{ status, waits }, setSeen] = useState({ status: state?.status, waits: false });
  if (state?.status !== status || (waits && controlsShown)) {
    const ranOutHere = status === 'running' && state?.status === 'ended' && state.endedWhileReading;
    setSeen({ status: state?.status, waits: ranOutHere });
  }
  useEffect(() => {
    if (!waits) return;
    const show = () => setSeen({ status: 'ended', waits: false });
    const timer = setTimeout(show, MAX_WAIT_MS);
    const stops = [
      bookSurface.on('moved', ({ cause }) => cause !== 'layout' && show()),
      bookSurface.on('reachedEnd', show),
      watchPresence(show),
    ];
    usePage.setState({ summaryWaits: true });
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      usePage.setState({ summaryWaits: false });
    };
  }, [waits]);
  return waits;
}

/** Stands under the page once a Focus has ended, until it is dismissed. */
export function FocusSummary({
  controlsShown = false,
  ...inBook
}: InBook & { controlsShown?: boolean }): ReactNode {
  const state = useLive(getFocusState);
  const waits = useWaitForScreen(state, controlsShown);
  return state?.status === 'ended' && !waits && <Summary outcome={state} {...inBook} />;
}

function Summary({ outcome, book, place }: InBook & { outcome: Outcome }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const save = useSave();
  const { chapter } = place;
  const outlook = useOutlook(book, place.page, chapter && place.chapterEndPage);
  if (!outlook) return null;
  const toFinish = minutesToNearEnd(outlook);
  const count = toFinish ?? FOCUS_MINUTES.min;
  return (
    <OutcomeBanner outcome={outcome}>
      {!outcome.stopped && !place.atEnd && (
        <>
          <Button
            kind="primary"
            label={t(toFinish ? 'focus.finishChapter' : 'focus.more', { count })}
            onPress={() =>
              start(store, book, toFinish ? { plannedMinutes: null, chapter } : { plannedMinutes: count })
            }
          />
          <Button kind="plain" label={t('focus.keepReading')} onPress={() => save(dismissOutcome)} />
        </>
      )}
    </OutcomeBanner>
  );
}
