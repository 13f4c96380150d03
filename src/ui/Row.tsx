import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text, type Tone } from './Text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A quiet second line. */
  detail?: string;
  /** Quiet text at the end. */
  value?: string;
  glyph?: Glyph;
  tone?: Tone;
  /** Shows a chevron: the row opens something. */
  opens?: boolean;
  trailing?: ReactNode;
}

/** A line in a `Card` or `Section`. With `onPress` it is a button. */
export function Row({
  label,
  detail,
  value,
  glyph,
  tone,
  opens,
  trailing,
  style,
  ...props
}: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {glyph && <Icon glyph={glyph} size={20} tone={tone ?? 'quiet'} />}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {detail && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {value && (
        <Text tone="quiet" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {opens && <Icon glyph={ChevronRight} size={18} tone="quiet" />}
    </>
  );
  return props.onPress ? (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} testID={props.testID}>
      {content}
    </View>
  );
}

type ToggleProps = Omit<RowProps, 'onPress' | 'trailing'> & {
  on: boolean;
  onChange(on: boolean): void;
};

export function SwitchRow({ on, onChange, ...props }: ToggleProps): ReactNode {
  const styles = useStyles();
  const trailing = (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.knob, on && styles.knobOn]} />
    </View>
  );
  return <Row role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={trailing} {...props} />;
}

/** A row with a tick: a checkbox, or with the role `radio` one of several. */
export function CheckRow({ on, onChange, ...props }: ToggleProps): ReactNode {
  const trailing = on && <Icon glyph={Check} size={20} tone="accent" />;
  return (
    <Row role="checkbox" aria-checked={on} onPress={() => onChange(!on)} trailing={trailing} {...props} />
  );
}

const useStyles = makeStyles((palette) => ({
  // The card clips the first row's line.
  row: {
    minHeight: TARGET + space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s + 2,
    marginTop: -1,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    outlineOffset: -3,
  },
  words: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
  value: { flexShrink: 1, textAlign: 'right' },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: palette.quiet,
    backgroundColor: palette.sunken,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  knob: { width: 18, height: 18, borderRadius: radius.round, backgroundColor: palette.quiet },
  knobOn: { width: 20, height: 20, backgroundColor: palette.onAccent },
}));
