import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card, Icon, space, usePalette, type Glyph } from '@/ui';

const SIZE = 60;
const STROKE = 5;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;

interface HabitCardProps {
  glyph: Glyph;
  /** How much of today's ring is closed, from 0 to 1. */
  share: number;
  children: ReactNode;
  action?: ReactNode;
}

export function HabitCard({ glyph, share, children, action }: HabitCardProps): ReactNode {
  const palette = usePalette();
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
  return (
    <Card padded style={styles.card}>
      <View aria-hidden style={styles.badge}>
        <Svg width={SIZE} height={SIZE} style={styles.ring}>
          <Circle {...ring} stroke={palette.sunken} />
          {share > 0 && (
            <Circle
              {...ring}
              stroke={palette.accent}
              strokeLinecap="round"
              strokeDasharray={[share * LENGTH, LENGTH]}
            />
          )}
        </Svg>
        <Icon glyph={glyph} size={26} tone={share > 0 ? 'accent' : 'quiet'} />
      </View>
      <View style={styles.words}>{children}</View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.l },
  badge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  words: { flex: 1, gap: 2 },
});
