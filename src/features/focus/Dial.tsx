import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text, usePalette } from '@/ui';

const SIZE = 188;
const TICKS = 60;

interface DialProps {
  /** How many of the hour's minute marks are lit, from the top. */
  minutes: number;
  figure: string;
  caption: string;
  testID?: string;
}

function point(tick: number, inset: number): [number, number] {
  const angle = (2 * Math.PI * tick) / TICKS;
  const reach = SIZE / 2 - inset;
  return [SIZE / 2 + reach * Math.sin(angle), SIZE / 2 - reach * Math.cos(angle)];
}

/** The face of a kitchen timer. */
export function Dial({ minutes, figure, caption, testID }: DialProps): ReactNode {
  const palette = usePalette();
  const fontSize = figure.length > 5 ? 30 : figure.length > 3 ? 40 : 54;
  return (
    <View style={styles.dial}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} aria-hidden>
        {Array.from({ length: TICKS }, (_, index) => {
          const tick = index + 1;
          const [x1, y1] = point(tick, 2);
          const [x2, y2] = point(tick, tick % 5 === 0 ? 17 : 11);
          const stroke = index < minutes ? palette.accent : palette.line;
          return <Line key={tick} {...{ x1, y1, x2, y2, stroke }} strokeWidth={2.5} strokeLinecap="round" />;
        })}
      </Svg>
      <Text
        variant="display"
        testID={testID}
        allowFontScaling={false}
        style={[styles.figure, { fontSize, lineHeight: fontSize * 1.15 }]}
      >
        {figure}
      </Text>
      <Text variant="small" tone="quiet" centred maxFontSizeMultiplier={1.2} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  figure: { fontVariant: ['tabular-nums', 'lining-nums'] },
  caption: { maxWidth: SIZE * 0.64 },
});
