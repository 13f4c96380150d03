import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from './Text';
import { usePalette } from './theme';

/** Import each from its own file, as `lucide-react-native/icons/book-open`, or all of them get bundled. */
export type Glyph = LucideIcon;

const RIGID = { flexShrink: 0 };

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  /** In place of a tone, on a cover's colour. */
  color?: string;
  filled?: boolean;
}

export function Icon({ glyph: Drawing, size = 22, tone = 'ink', color, filled }: IconProps): ReactNode {
  const palette = usePalette();
  const ink = color ?? palette[tone];
  return (
    <Drawing
      size={size}
      color={ink}
      fill={filled ? ink : 'none'}
      strokeWidth={1.75}
      style={RIGID}
      aria-hidden
    />
  );
}
