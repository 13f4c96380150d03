import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface RingProps {
  /** How much of it is closed, from 0 to 1. */
  share: number;
  size: number;
  color: string;
  trackColor: string;
  /** Stands in its middle. */
  children?: ReactNode;
}

/** Decoration only: the words beside it say what it shows. */
export function Ring({ share, size, color, trackColor, children }: RingProps): ReactNode {
  const strokeWidth = Math.round(size / 12);
  const radius = (size - strokeWidth) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View aria-hidden style={[styles.middle, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={trackColor} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[share * length, length]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
