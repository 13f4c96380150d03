import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text, type Tone } from './Text';
import { makeStyles, usePalette } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { primary: 'onAccent', secondary: 'ink', plain: 'accent', danger: 'danger' } satisfies Record<
  string,
  Tone
>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `primary`. */
  kind?: keyof typeof TONES;
  glyph?: Glyph;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'secondary',
  glyph,
  busy,
  style,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-busy={busy}
      feedback={kind === 'primary' ? 'fade' : 'ground'}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        glyph && <Icon glyph={glyph} size={19} tone={tone} />
      )}
      <Text variant="strong" tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** Read out in place of the icon. */
  label: string;
  glyph: Glyph;
  tone?: Tone;
  filled?: boolean;
}

export function IconButton({ label, glyph, tone, filled, style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.icon, style]} {...props}>
      <Icon glyph={glyph} tone={tone} filled={filled} />
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    minHeight: TARGET + space.xs,
    minWidth: TARGET,
    paddingHorizontal: space.l + space.xs,
    paddingVertical: space.s,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.line },
  danger: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.line },
  plain: { minHeight: TARGET, paddingHorizontal: space.m },
  icon: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.round,
    outlineOffset: -3,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
