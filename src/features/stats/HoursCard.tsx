import type { ReactNode } from 'react';
import { favouritePartOfDay, minutesThatAddUp } from '@/domain/totals';
import { useFormat, useTranslation } from '@/i18n';
import { Bars } from './Bars';
import { ChartCard } from './ChartCard';

const TICK_HOURS = [3, 9, 15, 21];

export function HoursCard({ hours }: { hours: number[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ChartCard
      title={t('stats.hours.title')}
      summary={t(`stats.hours.${favouritePartOfDay(hours) ?? 'none'}`)}
      values={minutesThatAddUp(hours).flatMap((minutes, hour) =>
        minutes > 0 ? { label: format.time(hour), value: format.duration(minutes) } : [],
      )}
    >
      <Bars
        bars={hours.map((value, hour) => ({
          value,
          tick: TICK_HOURS.includes(hour) ? format.time(hour) : undefined,
        }))}
      />
    </ChartCard>
  );
}
