import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PERIOD_UNITS, type CalendarPeriod, type PeriodUnit } from '@/domain/period';
import { useFormat, useTranslation } from '@/i18n';
import { IconButton, Segmented, Text } from '@/ui';
import { Columns } from './Columns';

interface PeriodPickerProps {
  unit: PeriodUnit;
  period: CalendarPeriod;
  hasEarlier: boolean;
  hasLater: boolean;
  onUnit(unit: PeriodUnit): void;
  onStep(step: 1 | -1): void;
}

export function PeriodPicker({
  unit,
  period,
  hasEarlier,
  hasLater,
  onUnit,
  onStep,
}: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const title =
    period.unit === 'week'
      ? `${format.date(period.first)} – ${format.date(period.last, 'dayYear')}`
      : format.date(period.first, period.unit);

  return (
    <Columns>
      <Segmented
        label={t('stats.period')}
        value={unit}
        onChange={onUnit}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`stats.units.${value}`) }))}
      />
      <View style={styles.stepper}>
        <IconButton
          glyph={ChevronLeft}
          label={t('stats.earlier')}
          disabled={!hasEarlier}
          onPress={() => onStep(-1)}
        />
        <Text variant="heading" level={2} centred aria-live="polite" style={styles.title}>
          {title}
        </Text>
        <IconButton
          glyph={ChevronRight}
          label={t('stats.later')}
          disabled={!hasLater}
          onPress={() => onStep(1)}
        />
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
