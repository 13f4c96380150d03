import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/ui';

const COLUMN_WIDTH = 300;

/** Cards side by side where there is room for that. */
export function Columns({ children, stacked }: { children: ReactNode; stacked?: boolean }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.column, stacked && styles.whole]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.l },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: COLUMN_WIDTH },
  whole: { flexBasis: '100%' },
});
