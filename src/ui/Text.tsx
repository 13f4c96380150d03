import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontStyle } from './fonts';
import { stylesBy, usePalette } from './theme';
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
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...(direction && { dir: direction })}
      {...props}
      style={[
        sized(variant).text,
        fontStyle(TEXT_STYLES[variant].face, String(props.children)),
        inked(palette[tone]).text,
        centred && styles.centred,
        direction && { writingDirection: direction },
        style,
      ]}
    />
  );
}

const sized = stylesBy((variant: TextVariant) => {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return { text: { fontSize, lineHeight } };
});
const inked = stylesBy((color: string) => ({ text: { color } }));
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
