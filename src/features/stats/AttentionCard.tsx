import type { ReactNode } from 'react';
import { getFocusesNear } from '@/data/focus/attention';
import { growthOver } from '@/domain/attention-growth';
import type { Day } from '@/domain/calendar';
import { MINUTE_MS } from '@/domain/duration';
import { periodOf } from '@/domain/period';
import { useFormat, useTranslation } from '@/i18n';
import { useWide } from '@/ui';
import { useLive } from '../live';
import { Bars } from './Bars';
import { ChartCard } from './ChartCard';

const WEEKS = 8;

/** The weeks up to a day. It shows nothing until they hold enough Focuses. */
export function AttentionCard({ until }: { until: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const weekAt = (steps: number) => periodOf('week', until, format.weekStart, steps);
  const weeks = Array.from({ length: WEEKS }, (_, index) => weekAt(index + 1 - WEEKS));
  const past = useLive(getFocusesNear, { first: weekAt(1 - WEEKS).first, last: weekAt(0).last });
  const growth = past && growthOver(weeks, past);
  if (!growth) return null;

  const { focuses: total, unbroken } = growth;
  const columns = growth.weeks.map(({ week, typicalMs }) => ({
    day: format.date(week.first),
    minutes: typicalMs === null ? null : Math.round(typicalMs / MINUTE_MS),
  }));
  const known = columns.flatMap(({ day, minutes }) =>
    minutes === null ? [] : { day, time: format.duration(minutes) },
  );
  return (
    <ChartCard
      testID="stats-attention"
      title={t('stats.attention.title')}
      summary={t('stats.attention.typical', { time: known.at(-1)?.time, day: known.at(-1)?.day })}
      note={t('stats.attention.share', {
        share: format.percent(Math.round((100 * unbroken) / total) / 100),
        unbroken,
        total,
      })}
      values={known.map(({ day, time }) => ({ label: t('stats.attention.week', { day }), value: time }))}
    >
      <Bars
        bars={columns.map(({ day, minutes }, index) => ({
          value: minutes ?? 0,
          caption: minutes === null ? undefined : format.number(minutes),
          tick: wide || index % 2 === 1 ? day : undefined,
        }))}
      />
    </ChartCard>
  );
}
