import type { ReactNode } from 'react';
import { dismissOutcome, getFocusState } from '@/data/focus/state';
import { FOCUS_MINUTES, minutesToNearEnd, type Outcome } from '@/domain/focus';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui';
import { useLive, useSave } from '../live';
import { OutcomeBanner } from './OutcomeBanner';
import { useOutlook, useStartFocus, type InBook } from './use-focus';

/** Lies over the page once a Focus has ended, until it is dismissed. */
export function FocusSummary(props: InBook): ReactNode {
  const state = useLive(getFocusState);
  return state?.status === 'ended' && <Summary outcome={state} {...props} />;
}

function Summary({ outcome, book, place }: InBook & { outcome: Outcome }): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const start = useStartFocus(book.id);
  const outlook = useOutlook({ book, place });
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
            onPress={() => start(count)}
          />
          <Button kind="plain" label={t('focus.keepReading')} onPress={() => save(dismissOutcome)} />
        </>
      )}
    </OutcomeBanner>
  );
}
