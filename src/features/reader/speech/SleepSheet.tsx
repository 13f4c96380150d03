import { useState, type ReactNode } from 'react';
import { useStore as useStateOf } from 'zustand';
import { MINUTE_MS } from '@/domain/duration';
import { useFormat, useTranslation } from '@/i18n';
import { Card, CheckRow, Sheet } from '@/ui';
import { useFocusRunning } from '../../focus';
import type { Narrator, Sleep } from './narrator';

const MINUTES = [5, 10, 15, 30, 45, 60];

export function SleepSheet({ narrator, onClose }: { narrator: Narrator; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const sleep = useStateOf(narrator.state, (state) => state.sleep);
  const inFocus = useFocusRunning();
  const [openedAt] = useState(() => Date.now());

  const row = (label: string, on: boolean, choose: () => Sleep | null) => (
    <CheckRow
      key={label}
      role="radio"
      label={label}
      value={
        on && sleep?.after === 'minutes'
          ? t('common.timeLeft', {
              time: format.duration(Math.max(1, (sleep.endsAt - openedAt) / MINUTE_MS)),
            })
          : undefined
      }
      on={on}
      onChange={() => {
        narrator.setSleep(choose());
        onClose();
      }}
    />
  );
  return (
    <Sheet title={t('reader.speech.sleep.title')} onClose={onClose}>
      <Card role="radiogroup" aria-label={t('reader.speech.sleep.title')}>
        {row(t('reader.speech.sleep.off'), !sleep, () => null)}
        {row(t('reader.speech.sleep.chapter'), sleep?.after === 'chapter', () => ({ after: 'chapter' }))}
        {inFocus && row(t('reader.speech.sleep.focus'), sleep?.after === 'focus', () => ({ after: 'focus' }))}
        {MINUTES.map((minutes) =>
          row(
            t('common.minutes', { minutes }),
            sleep?.after === 'minutes' && sleep.minutes === minutes,
            () => ({
              after: 'minutes',
              minutes,
              endsAt: Date.now() + minutes * MINUTE_MS,
            }),
          ),
        )}
      </Card>
    </Sheet>
  );
}
