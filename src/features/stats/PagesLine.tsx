import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LineChart } from 'react-native-wagmi-charts';
import type { Day } from '@/domain/calendar';
import { useFormat, useTranslation } from '@/i18n';
import { space, Text, usePalette } from '@/ui';
import { CHART_HEIGHT } from './Bars';

/** The library keeps this much of its height free for labels, which are drawn here instead. */
const RESERVED_HEIGHT = 40;

export default function PagesLine({ days }: { days: { day: Day; pages: number }[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(-1);
  const data = useMemo(() => days.map(({ pages }, timestamp) => ({ timestamp, value: pages })), [days]);
  const pointed = days[index];
  const ends = [days[0], days.at(-1)].map((entry) => entry && format.date(entry.day));

  return (
    <GestureHandlerRootView style={styles.root}>
      <View
        testID="stats-line"
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart.Provider
            data={data}
            yRange={{ min: 0, max: Math.max(1, ...days.map(({ pages }) => pages)) }}
            onCurrentIndexChange={setIndex}
          >
            <LineChart width={width} height={CHART_HEIGHT + RESERVED_HEIGHT} yGutter={space.s}>
              <LineChart.Path color={palette.accent} width={2}>
                <LineChart.Gradient />
              </LineChart.Path>
              <LineChart.CursorCrosshair color={palette.accent}>
                <LineChart.HoverTrap />
              </LineChart.CursorCrosshair>
            </LineChart>
          </LineChart.Provider>
        )}
      </View>
      <View style={styles.axis}>
        <Text variant="caption" tone="quiet">
          {ends[0]}
        </Text>
        {pointed && (
          <Text variant="label">{`${format.date(pointed.day)} · ${t('common.pages', { count: pointed.pages })}`}</Text>
        )}
        <Text variant="caption" tone="quiet">
          {ends[1]}
        </Text>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  plot: { height: CHART_HEIGHT },
  axis: {
    minHeight: space.xl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
