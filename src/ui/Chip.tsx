import type { ReactNode } from 'react';
import { View } from 'react-native';
import { specimenStyle } from './fonts';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes it a filter that is on or off. Left out, the chip is a plain button. */
  on?: boolean;
  /** A small icon or a dot of colour. */
  leading?: ReactNode;
  /** Sets the label in a reading typeface, where the app's own screens have it. */
  typeface?: string;
}

export function Chip({ label, on, leading, typeface, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      feedback="fade"
      style={styles.target}
      {...(on !== undefined && { role: 'checkbox', 'aria-checked': on })}
      {...props}
    >
      <View style={[styles.chip, on && styles.on]}>
        {leading}
        <Text
          variant="label"
          tone={on ? 'accent' : 'ink'}
          numberOfLines={2}
          style={[styles.label, typeface !== undefined && specimenStyle(typeface)]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  target: { minHeight: TARGET, maxWidth: 280, justifyContent: 'center', borderRadius: radius.round },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s - 2,
    paddingHorizontal: space.m + 2,
    paddingVertical: space.s - 1,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
  on: { borderColor: palette.accent, backgroundColor: palette.accentWash },
  label: { flexShrink: 1 },
}));
