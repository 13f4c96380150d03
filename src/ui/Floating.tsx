import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from './tokens';

/** Clear of the tab bar, and of the reader's footer. */
const BOTTOM = 68;

/** Holds banners over the bottom of whatever screen is open. */
export function Floating({ children }: { children: ReactNode }): ReactNode {
  const { bottom, left, right } = useSafeAreaInsets();
  const place = { bottom: BOTTOM + bottom, left: left + space.l, right: right + space.l };
  return <View style={[styles.stack, place]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', gap: space.s, pointerEvents: 'box-none' },
});
