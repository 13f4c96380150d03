import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import type { SliderProps } from './slider-props';
import { usePalette } from './theme';
import { TARGET } from './tokens';

export function Slider({ label, valueText, min, max, onChange, onCommit, ...props }: SliderProps): ReactNode {
  const palette = usePalette();
  // The phones' sliders count in floats, so 0.6 would arrive as 0.60000002.
  const exact = (value: number) => Number(value.toFixed(3));
  return (
    <NativeSlider
      {...props}
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={min}
      maximumValue={max}
      onValueChange={(value) => onChange(exact(value))}
      onSlidingComplete={(value) => onCommit?.(exact(value))}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.line}
      thumbTintColor={palette.accent}
      tapToSeek
      style={{ height: TARGET }}
    />
  );
}
