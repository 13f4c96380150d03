import { useEffect, useState, type ReactNode } from 'react';
import type { ContentsEntry } from '@protocol';
import { getFocusState } from '@/data/focus/state';
import type { Focus } from '@/domain/focus';
import { useTranslation } from '@/i18n';
import { bookSurface } from '@/platform/surface';
import { Button, Sheet } from '@/ui';
import { useLive } from '../live';
import { RunningDial } from './Clock';
import { ClockChoice } from './FocusSettings';
import { Planner, usePlan } from './Planner';
import { useOutlook, useStopFocus, type InBook } from './use-focus';

interface Closable {
  onClose(): void;
}

/** Plans a Focus, or shows the one that is running. It closes when that changes, so no button moves under a finger. */
export function FocusSheet({ onClose, ...inBook }: InBook & Closable): ReactNode {
  const state = useLive(getFocusState);
  const running = state && state.status === 'running';
  const [wasRunning, setWasRunning] = useState(running);
  if (wasRunning === undefined && running !== undefined) setWasRunning(running);
  const outdated = wasRunning !== undefined && running !== wasRunning;
  useEffect(() => void (outdated && onClose()), [outdated, onClose]);
  if (!state || outdated) return null;
  return state.status === 'running' ? (
    <RunningSheet focus={state} onClose={onClose} />
  ) : (
    <PlanSheet {...inBook} onClose={onClose} />
  );
}

function PlanSheet({ book, place, onClose }: InBook & Closable): ReactNode {
  const { t } = useTranslation();
  const [contents, setContents] = useState<ContentsEntry[]>([]);
  // Without the contents, the forecast names a page and no chapter.
  useEffect(() => void bookSurface.call('contents', null).then(setContents, console.warn), []);
  const outlook = useOutlook(book, place.page, place.chapter && place.chapterEndPage);
  const plan = usePlan(book, place.chapter);
  const start = async () => (await plan.start()) && onClose();
  return (
    <Sheet
      title={t('focus.title')}
      onClose={onClose}
      testID="focus-sheet"
      footer={
        <Button
          kind="primary"
          label={t(plan.mode === 'off' ? 'focus.withoutTimer' : 'focus.start')}
          singleTap
          onPress={start}
        />
      }
    >
      <Planner plan={plan} outlook={outlook} contents={contents} />
    </Sheet>
  );
}

function RunningSheet({ focus, onClose }: { focus: Focus } & Closable): ReactNode {
  const { t } = useTranslation();
  const stop = useStopFocus();
  return (
    <Sheet
      title={t(focus.deep ? 'focus.deep.title' : 'focus.title')}
      onClose={onClose}
      footer={
        <>
          <Button kind="primary" label={t('focus.keepReading')} onPress={onClose} />
          <Button label={t('focus.stop')} singleTap onPress={stop} />
        </>
      }
    >
      <RunningDial focus={focus} />
      <ClockChoice />
    </Sheet>
  );
}
