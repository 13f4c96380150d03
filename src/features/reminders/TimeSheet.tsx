import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button, Sheet } from '@/ui';
import { timeSetting } from './preferences';
import { TimePicker } from './TimePicker';

/** Only Done keeps the new time. */
export function TimeSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(timeSetting.get);

  function keep(): void {
    timeSetting.set(time);
    onClose();
  }

  return (
    <Sheet
      title={t('reminders.title')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('common.done')} onPress={keep} />}
    >
      <TimePicker time={time} onChange={setTime} />
    </Sheet>
  );
}
