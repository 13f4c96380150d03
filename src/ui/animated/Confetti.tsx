import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { LABEL_COLOURS } from '@/domain/labels';

const PIECES = 48;
const FALL_MS = 3200;
const COLOURS = Object.values(LABEL_COLOURS);

/** Spreads the pieces evenly from 0 to 1, but in no visible order. */
const scatter = (index: number, step: number): number => (index * step) % 1;

export function Confetti(): ReactNode {
  const time = useSharedValue(0);
  useEffect(() => time.set(withTiming(1, { duration: FALL_MS, easing: Easing.in(Easing.sin) })), [time]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.air]}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} time={time} />
      ))}
    </View>
  );
}

function Piece({ index, time }: { index: number; time: SharedValue<number> }): ReactNode {
  const { width, height } = useWindowDimensions();
  const [across, speed, head] = [
    scatter(index, 0.618),
    1.5 + scatter(index, 0.377),
    scatter(index, 0.829) * 0.4,
  ];
  const falling = useAnimatedStyle(() => ({
    transform: [
      { translateX: across * width + 24 * Math.sin(9 * time.get() + index) },
      { translateY: (time.get() * speed - head) * height - 20 },
      { rotate: `${index * 40 + time.get() * 720 * speed}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.piece, { backgroundColor: COLOURS[index % COLOURS.length] }, falling]} />
  );
}

const styles = StyleSheet.create({
  air: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
