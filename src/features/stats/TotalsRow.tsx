import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TimeWithBook } from '@/data/focus/attention';
import type { Report } from '@/data/stats/totals';
import { MINUTE_MS } from '@/domain/duration';
import { totalsIn } from '@/domain/totals';
import { useFormat, useTranslation } from '@/i18n';
import { Icon, makeStyles, space, Text, useWide } from '@/ui';

/** Where only some of the Focus time recorded it, it names that part. */
function WithBook({ ms, ofMs, focusMs }: TimeWithBook & { focusMs: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [time, part] = [ms, ofMs].map((each) => format.duration(each / MINUTE_MS));
  return (
    <Text variant="small" testID="stats-with-book">
      {ofMs < focusMs ? t('stats.withBookInPart', { time, part }) : t('focus.withBook', { time })}
    </Text>
  );
}

export function TotalsRow({ report }: { report: Report }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const now = totalsIn(report.days, report.period);
  const before = totalsIn(report.days, report.before);
  const wasInUse = report.firstDay !== null && report.firstDay <= report.before.last;
  const count = { write: String, per: 1 };
  const time = { write: format.duration, per: MINUTE_MS };
  const totals = [
    { name: 'pages', testID: 'stats-pages', ...count },
    { name: 'readingDays', testID: 'stats-days', ...count },
    { name: 'readingMs', testID: 'stats-reading', ...time },
    { name: 'focusMs', testID: 'stats-focus', ...time },
  ] as const;

  return (
    <View style={styles.row}>
      {totals.map(({ name, testID, write, per }) => {
        const value = Math.round(now[name] / per);
        const earlier = Math.round(before[name] / per);
        const trend = value === earlier ? Equal : value > earlier ? ArrowUpRight : ArrowDownRight;
        return (
          <View key={name} accessible style={[styles.total, wide && styles.quarter]}>
            <Text variant="label" tone="quiet">
              {t(`stats.totals.${name}`)}
            </Text>
            <Text variant={wide ? 'display' : 'title'} testID={testID}>
              {write(value)}
            </Text>
            {name === 'focusMs' && report.withBook && <WithBook {...report.withBook} focusMs={now.focusMs} />}
            {wasInUse && (
              <View style={styles.trend}>
                <Icon glyph={trend} size={15} tone={value > earlier ? 'accent' : 'quiet'} />
                <Text variant="caption" tone="quiet" style={styles.before}>
                  {t(`stats.before.${report.period.unit}`, { value: write(earlier) })}
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.l },
  total: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    paddingTop: space.m,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  quarter: { flexBasis: 190 },
  trend: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  before: { flexShrink: 1 },
}));
