import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import type { Report } from '@/data/stats/totals';
import type { Day } from '@/domain/calendar';
import { daysOf, monthsOf, WEEK_DAYS } from '@/domain/period';
import { daysInUse, pagesByDay, totalsIn } from '@/domain/totals';
import { useFormat, useTranslation } from '@/i18n';
import { IconButton, useWide } from '@/ui';
import { Bars, type Bar } from './Bars';
import { ChartCard } from './ChartCard';
import { PagesLine } from './PagesLine';

export function PagesCard({ report, today }: { report: Report; today: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const [asLine, setAsLine] = useState(false);
  const { period } = report;
  const pagesOn = pagesByDay(report.days);
  const days = daysOf(period).map((day) => ({ day, pages: pagesOn(day) }));
  const elapsed = days.filter(({ day, pages }) => day <= today || pages > 0);
  const daysUsed = daysInUse(report.days, period, report.firstDay, today).length;
  const monthly = period.unit === 'year' && !asLine;

  const columns = monthly
    ? monthsOf(period).map((month, index) => ({
        value: totalsIn(report.days, month).pages,
        label: format.date(month.first, 'month'),
        tick: wide || index % 2 === 0 ? format.date(month.first, 'monthShort') : undefined,
      }))
    : days.map(({ day, pages }, index) => ({
        value: pages,
        label: format.date(day, 'weekdayDay'),
        tick:
          period.unit === 'week'
            ? format.date(day, 'weekday')
            : wide || index % WEEK_DAYS === 0
              ? String(index + 1)
              : undefined,
      }));
  const most = Math.max(...columns.map(({ value }) => value));
  const tallest = columns.findIndex(({ value }) => value === most);
  const roomy = wide || period.unit === 'week';
  const bars: Bar[] = columns.map(({ value, tick }, index) => ({
    value,
    tick,
    caption: value > 0 && (roomy || index === tallest) ? format.number(value) : undefined,
  }));

  return (
    <ChartCard
      title={t(monthly ? 'stats.pages.perMonth' : 'stats.pages.perDay')}
      summary={t('stats.pages.average', {
        pages: format.number(totalsIn(report.days, period).pages / Math.max(1, daysUsed)),
      })}
      values={columns
        .filter(({ value }) => value > 0)
        .map(({ label, value }) => ({ label, value: t('common.pages', { count: value }) }))}
      action={
        <IconButton
          glyph={asLine ? ChartColumn : ChartLine}
          tone="quiet"
          label={t(asLine ? 'stats.pages.asBars' : 'stats.pages.asLine')}
          onPress={() => setAsLine(!asLine)}
        />
      }
    >
      {asLine ? (
        <PagesLine key={period.first + period.unit} days={elapsed.length > 1 ? elapsed : days} />
      ) : (
        <Bars bars={bars} />
      )}
    </ChartCard>
  );
}
