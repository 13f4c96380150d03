import type { ReactNode } from 'react';
import { endFocus, getFocusState } from '@/data/focus/state';
import { MINUTE_MS } from '@/domain/duration';
import { clockFace, type Focus } from '@/domain/focus';
import { useFormat, useTranslation } from '@/i18n';
import { Button, Sheet, Text } from '@/ui';
import { useLive, useSave } from '../live';
import { Dial } from './Dial';
import { PlanSheet } from './PlanSheet';
import { useFocusNow, type InBook } from './use-focus';

/** Plans a Focus, or shows the one that is running. */
export function FocusSheet(props: InBook & { onClose(): void }): ReactNode {
  const state = useLive(getFocusState);
  if (!state) return null;
  return state.status === 'running' ? (
    <RunningSheet focus={state} onClose={props.onClose} />
  ) : (
    <PlanSheet {...props} />
  );
}

function RunningSheet({ focus, onClose }: { focus: Focus; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSave();
  const now = useFocusNow(focus);
  const open = focus.plannedMinutes === null;
  const end = new Date(focus.endsAt);

  function stop(): void {
    onClose();
    void save((writer) => endFocus(writer, Date.now()));
  }

  return (
    <Sheet
      title={t(focus.deep ? 'focus.deep.title' : 'focus.title')}
      onClose={onClose}
      footer={
        <>
          <Button kind="primary" label={t('focus.keepReading')} onPress={onClose} />
          <Button label={t('focus.stop')} onPress={stop} />
        </>
      }
    >
      <Dial
        minutes={open ? ((now - focus.startedAt) / MINUTE_MS) % 60 : (focus.endsAt - now) / MINUTE_MS}
        figure={clockFace(focus, now)}
        caption={t(open ? 'focus.soFar' : 'focus.left')}
      />
      <Text variant="aside" tone="quiet" centred>
        {open
          ? t('focus.openHelp')
          : t('focus.until', { time: format.time(end.getHours(), end.getMinutes()) })}
      </Text>
    </Sheet>
  );
}
