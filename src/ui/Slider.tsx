import NativeSlider from '@react-native-community/slider';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SliderProps } from './slider-props';
import { usePalette } from './theme';
import { TARGET } from './tokens';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader's swipes cross the whole range in at most about this many. */
const MAX_SWIPES = 50;

/** The phones' sliders count in floats, so 0.6 would arrive as 0.60000002. */
const exact = (value: number): number => Number(value.toFixed(3));

/** The library completes a change only when a finger lifts, so keys and screen readers are served here. */
export function Slider({ label, valueText, min, max, onChange, onCommit, ...props }: SliderProps): ReactNode {
  const palette = usePalette();
  const dragging = useRef(false);
  const { value, step, disabled } = props;

  function change(next: number): void {
    onChange(exact(next));
    if (!dragging.current) onCommit?.(exact(next));
  }

  function swipe(direction: 1 | -1): void {
    const stride = step * Math.ceil((max - min) / step / MAX_SWIPES);
    if (!disabled) change(Math.min(max, Math.max(min, value + direction * stride)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={disabled}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => swipe(nativeEvent.actionName === 'increment' ? 1 : -1)}
    >
      <NativeSlider
        {...props}
        importantForAccessibility="no"
        minimumValue={min}
        maximumValue={max}
        onSlidingStart={() => (dragging.current = true)}
        onValueChange={change}
        onSlidingComplete={(next) => {
          dragging.current = false;
          onCommit?.(exact(next));
        }}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.line}
        thumbTintColor={palette.accent}
        tapToSeek
        style={{ height: TARGET }}
      />
    </View>
  );
}
