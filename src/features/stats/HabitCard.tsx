import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Ring, space, usePalette, type Glyph } from '@/ui';

interface HabitCardProps {
  glyph: Glyph;
  /** How much of its ring is closed, from 0 to 1. */
  share: number;
  children: ReactNode;
  action?: ReactNode;
}

export function HabitCard({ glyph, share, children, action }: HabitCardProps): ReactNode {
  const palette = usePalette();
  return (
    <Card padded style={styles.card}>
      <Ring share={share} size={60} color={palette.accent} trackColor={palette.sunken}>
        <Icon glyph={glyph} size={26} tone={share > 0 ? 'accent' : 'quiet'} />
      </Ring>
      <View style={styles.words}>{children}</View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.l },
  words: { flex: 1, gap: 2 },
});
