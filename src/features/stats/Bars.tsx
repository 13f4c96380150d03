import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, Text } from '@/ui';

export const CHART_HEIGHT = 150;
const LABEL_WIDTH = 64;
const LEAST_HEIGHT = 3;

export interface Bar {
  value: number;
  /** Below the bar. In a dense chart only some have one. */
  tick?: string;
  /** Above the bar. */
  caption?: string;
}

export function Bars({ bars }: { bars: Bar[] }): ReactNode {
  const styles = useStyles();
  const most = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View style={styles.chart}>
      {bars.map(({ value, tick, caption }, index) => (
        <View key={index} style={styles.column}>
          {caption && <Label>{caption}</Label>}
          <View
            style={[
              styles.bar,
              value === 0 && styles.empty,
              { height: LEAST_HEIGHT + (value / most) * (CHART_HEIGHT - space.xl) },
            ]}
          />
          <View style={styles.tick}>{tick && <Label>{tick}</Label>}</View>
        </View>
      ))}
    </View>
  );
}

function Label({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" tone="quiet" centred maxFontSizeMultiplier={1.2} style={{ width: LABEL_WIDTH }}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles((palette) => ({
  chart: { minHeight: CHART_HEIGHT + space.xl, flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '68%', maxWidth: 52, borderRadius: radius.cover, backgroundColor: palette.accent },
  empty: { backgroundColor: palette.sunken },
  tick: { height: space.xl - 2, justifyContent: 'flex-end' },
}));
