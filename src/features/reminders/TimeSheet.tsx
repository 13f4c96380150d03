import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useTranslation } from '@/i18n';
import { Button, Sheet, Slider, Text } from '@/ui';
import { timeSetting } from './preferences';

const PARTS = [
  { part: 'hour', max: 23, step: 1 },
  { part: 'minute', max: 55, step: 5 },
] as const;

export function TimeSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [time, setTime] = useState(timeSetting.get);
  const shown = format.time(time.hour, time.minute);

  function close(): void {
    timeSetting.set(time);
    onClose();
  }

  return (
    <Sheet
      title={t('reminders.title')}
      onClose={close}
      footer={<Button kind="primary" label={t('common.done')} onPress={close} />}
    >
      <Text variant="display" centred>
        {shown}
      </Text>
      {PARTS.map(({ part, ...range }) => (
        <View key={part}>
          <Text variant="label" tone="quiet">
            {t(`reminders.${part}`)}
          </Text>
          <Slider
            {...range}
            min={0}
            label={t(`reminders.${part}`)}
            value={time[part]}
            valueText={shown}
            onChange={(value) => setTime({ ...time, [part]: value })}
          />
        </View>
      ))}
    </Sheet>
  );
}
