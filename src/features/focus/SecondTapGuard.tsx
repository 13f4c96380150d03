/** Start gives way to the page at once, so the second half of a double tap would turn it. This takes that tap. */
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { TARGET } from '@/ui';

const DOUBLE_TAP_MS = 400;

interface Point {
  x: number;
  y: number;
}

const useGuarded = create<{ point: Point | null }>(() => ({ point: null }));

/** The props of a button that is gone after one tap. */
export function useSingleTap(onPress: () => void): {
  onPressIn(event: GestureResponderEvent): void;
  onPress(): void;
} {
  const point = useRef<Point | null>(null);
  return {
    onPressIn({ nativeEvent: { pageX: x, pageY: y } }) {
      // A key has no place.
      point.current = x && y ? { x, y } : null;
    },
    onPress() {
      useGuarded.setState({ point: point.current });
      onPress();
    },
  };
}

export function SecondTapGuard(): ReactNode {
  const { point } = useGuarded();
  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => useGuarded.setState({ point: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [point]);
  if (!point) return null;
  const around = { left: point.x - TARGET / 2, top: point.y - TARGET / 2, width: TARGET, height: TARGET };
  return <View onStartShouldSetResponder={() => true} style={{ position: 'absolute', ...around }} />;
}
