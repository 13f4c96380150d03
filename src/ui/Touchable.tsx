import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { guardLastTap, useSecondTapGuard } from './SecondTapGuard';
import { webInput } from './web-input';
import { usePalette } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof View>>;
  onPress?(): void;
  /** A long press, a right-click or the menu key. */
  onMenu?(): void;
  /** Something else takes its spot a moment after a tap, so a second tap there is ignored. */
  singleTap?: boolean;
  /** How it shows hover and press: by a darker ground, or by fading where it has a colour of its own. */
  feedback?: 'ground' | 'fade';
}

/** Props for a button that stays pressed. A browser and a phone each have their own word for that. */
export const pressedProps = (on: boolean): object => ({
  role: 'button',
  'aria-checked': undefined,
  'aria-pressed': on,
  accessibilityState: { selected: on },
});

const isApple = Platform.OS === 'ios';

/** Props for the view that holds tabs. iOS has no role for either, and knows a tab as a button in a tab bar. */
export const TAB_LIST: ViewProps = isApple
  ? { accessibilityRole: 'tabbar', collapsable: false }
  : { role: 'tablist' };

/** The base of everything that can be pressed. It is a button unless given another role. */
export function Touchable({
  style,
  onPress,
  onMenu,
  singleTap,
  feedback = 'ground',
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const palette = usePalette();
  const notePress = useSecondTapGuard();
  return (
    <Pressable
      role={isApple && role === 'tab' ? 'button' : role}
      onPress={
        onPress &&
        ((event) => {
          notePress(event);
          if (singleTap) guardLastTap();
          onPress();
        })
      }
      onLongPress={onMenu && (() => onMenu())}
      {...webInput({ role, onPress: props.disabled ? undefined : onPress, onMenu })}
      {...props}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) && feedback === 'ground' && { backgroundColor: palette.sunken },
        (pressed || hovered) && { opacity: pressed ? 0.7 : feedback === 'fade' ? 0.92 : 1 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
