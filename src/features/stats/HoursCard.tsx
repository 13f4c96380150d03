import type { ReactNode } from 'react';
import { MINUTE_MS } from '@/domain/duration';
import { favouritePartOfDay } from '@/domain/totals';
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
      values={hours.flatMap((ms, hour) =>
        ms > 0 ? { label: format.time(hour), value: format.duration(Math.ceil(ms / MINUTE_MS)) } : [],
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
