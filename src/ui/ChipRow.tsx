import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { hasMouse } from './has-mouse';
import { useWide } from './theme';
import { space } from './tokens';

/** Chips in one line that a finger scrolls, or on several where there is room or a mouse, which can't scroll sideways. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  if (useWide() || hasMouse()) return <View style={[styles.chips, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: space.s - 2 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
