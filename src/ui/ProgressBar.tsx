import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from './theme';
import { radius, space } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  /** In place of the accent, on a cover's colour. */
  color?: string;
  trackColor?: string;
}

export function ProgressBar({ label, share, color, trackColor }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.min(100, Math.max(0, share * 100));
  const bar = { height: space.xs, borderRadius: radius.round };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[bar, { backgroundColor: trackColor ?? palette.line }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: color ?? palette.accent }]} />
    </View>
  );
}
