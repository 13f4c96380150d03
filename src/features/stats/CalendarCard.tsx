import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Report } from '@/data/stats/totals';
import type { Day } from '@/domain/calendar';
import { daysOf, monthsOf } from '@/domain/period';
import { pagesByDay, totalsIn } from '@/domain/totals';
import { useFormat, useTranslation } from '@/i18n';
import { space, Text, useWide } from '@/ui';
import { ChartCard } from './ChartCard';
import { DayGrid } from './DayGrid';

/** The days of the period, each shaded by its pages. */
export function CalendarCard({ report, today }: { report: Report; today: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const { period } = report;
  const isYear = period.unit === 'year';
  const pagesOn = pagesByDay(report.days);
  const readDays = daysOf(period).filter((day) => pagesOn(day) > 0);
  const grid = { today, pagesOn, mostPages: Math.max(1, ...readDays.map(pagesOn)) };
  const values = isYear
    ? monthsOf(period).map((month) => ({
        label: format.date(month.first, 'month'),
        value: t('stats.calendar.days', { count: totalsIn(report.days, month).readingDays }),
      }))
    : readDays.map((day) => ({
        label: format.date(day, 'weekdayDay'),
        value: t('common.pages', { count: pagesOn(day) }),
      }));

  return (
    <ChartCard
      title={t('stats.calendar.title')}
      summary={t('stats.calendar.days', { count: readDays.length })}
      values={values}
    >
      {isYear ? (
        <View style={styles.months}>
          {monthsOf(period).map((month) => (
            <View key={month.first} style={[styles.month, { width: wide ? '16.66%' : '33.33%' }]}>
              <Text variant="caption" tone="quiet">
                {format.date(month.first, 'monthShort')}
              </Text>
              <DayGrid small period={month} {...grid} />
            </View>
          ))}
        </View>
      ) : (
        <DayGrid period={period} {...grid} />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.s },
  month: { padding: space.s, gap: 2 },
});
