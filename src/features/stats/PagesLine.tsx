import { Suspense, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@/domain/calendar';
import { useFormat, useTranslation } from '@/i18n';
import { space, Text } from '@/ui';
import { CrosshairLine } from '@/ui/animated';
import { CHART_HEIGHT } from './Bars';

export function PagesLine({ days }: { days: { day: Day; pages: number }[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [index, setIndex] = useState(-1);
  const values = useMemo(() => days.map(({ pages }) => pages), [days]);
  const pointed = days[index];
  const [first, last] = [days[0], days.at(-1)].map((entry) => entry && format.date(entry.day));

  return (
    <>
      <View testID="stats-line" style={styles.plot}>
        <Suspense>
          <CrosshairLine values={values} height={CHART_HEIGHT} onPoint={setIndex} />
        </Suspense>
      </View>
      <View style={styles.axis}>
        <Text variant="caption" tone="quiet">
          {first}
        </Text>
        {pointed && (
          <Text variant="label">{`${format.date(pointed.day)} · ${t('common.pages', { count: pointed.pages })}`}</Text>
        )}
        <Text variant="caption" tone="quiet">
          {last}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  axis: {
    minHeight: space.xl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
