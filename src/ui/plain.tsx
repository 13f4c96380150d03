/** A box and a text that are only shown: no touches, no measuring, no ref. A browser draws these far more cheaply. */
import type { ComponentType } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';

export type BoxProps = Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'aria-hidden' | `aria-value${'min' | 'max' | 'now'}`
>;

export interface PlainTextProps extends Pick<
  TextProps,
  | 'children'
  | 'style'
  | 'numberOfLines'
  | 'selectable'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
  | 'testID'
  | 'role'
  | 'aria-hidden'
> {
  'aria-level'?: 1 | 2 | 3;
  'aria-live'?: 'polite';
  dir?: 'ltr' | 'rtl';
}

export const Box: ComponentType<BoxProps> = View;
export const PlainText: ComponentType<PlainTextProps> = Text;
