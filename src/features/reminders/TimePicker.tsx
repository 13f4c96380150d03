import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TimeOfDay } from '@/domain/reminders';
import { useFormat, useTranslation } from '@/i18n';
import { Slider, Text } from '@/ui';

const PARTS = [
  { part: 'hour', max: 23, step: 1 },
  { part: 'minute', max: 55, step: 5 },
] as const;

interface TimePickerProps {
  time: TimeOfDay;
  onChange(time: TimeOfDay): void;
}

export function TimePicker({ time: { hour, minute }, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const shown = useFormat().time(hour, minute);
  const time = { hour, minute };
  return (
    <>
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
            onChange={(value) => onChange({ ...time, [part]: value })}
          />
        </View>
      ))}
    </>
  );
}
