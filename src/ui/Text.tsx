import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Announcement } from './Announcement';
import { fontStyle, scaled } from './fonts';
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
  maxFontSizeMultiplier = TEXT_STYLES[variant].face === 'serifBold' ? MAX_TITLE_SCALE : undefined,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const text = (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...(direction && { dir: direction })}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[
        sized[variant]?.(maxFontSizeMultiplier).text,
        fontStyle(TEXT_STYLES[variant].face, String(props.children)),
        inked(palette[tone]).text,
        centred && styles.centred,
        direction && { writingDirection: direction },
        style,
      ]}
    />
  );
  const isLive = props.role === 'alert' || props.role === 'status' || 'aria-live' in props;
  if (!isLive) return text;
  const words = Children.toArray(props.children).filter((child) => typeof child !== 'object');
  return (
    <>
      {text}
      <Announcement words={props['aria-busy'] ? '' : words.join('')} urgent={props.role === 'alert'} />
    </>
  );
}

/** Large type grows less than small, as it does in the system's own apps. */
const MAX_TITLE_SCALE = 1.5;

const sized = Object.fromEntries(
  Object.entries(TEXT_STYLES).map(([variant, { fontSize, lineHeight }]) => [
    variant,
    stylesBy((maxScale: TextProps['maxFontSizeMultiplier']) => ({
      text: { fontSize: scaled(fontSize, maxScale), lineHeight: scaled(lineHeight, maxScale) },
    })),
  ]),
);
const inked = stylesBy((color: string) => ({ text: { color } }));
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
