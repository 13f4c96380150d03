import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontStyle } from './fonts';
import { usePalette } from './theme';
import { TEXT_STYLES, type TextVariant } from './tokens';

export type Tone = 'ink' | 'quiet' | 'accent' | 'onAccent' | 'danger';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  /** The base direction of a book's own text. Without one, its first letters decide. */
  direction?: 'ltr' | 'rtl' | null;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  centred,
  level,
  direction,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const { face, ...metrics } = TEXT_STYLES[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...(direction && { dir: direction })}
      {...props}
      style={[
        metrics,
        fontStyle(face, String(props.children)),
        { color: palette[tone] },
        centred && { textAlign: 'center' },
        direction && { writingDirection: direction },
        style,
      ]}
    />
  );
}
