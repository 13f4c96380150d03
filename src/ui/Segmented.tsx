import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { pressedProps, Touchable } from './Touchable';

interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Its choices are buttons that stay pressed, and not radio buttons. */
  buttons?: boolean;
  onChange(value: NoInfer<Value>): void;
}

/** Four choices that need two lines stand two and two. */
const inPairs = <Option,>(options: readonly Option[]) =>
  options.length === 4 ? [options.slice(0, 2), options.slice(2)] : [options];

/** One of a few choices, side by side. They wrap where the words are long. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  buttons,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role={buttons ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {inPairs(options).map((pair, index) => (
        <View key={index} style={[styles.group, { flexGrow: pair.length, flexShrink: 1 }]}>
          {pair.map((option) => {
            const chosen = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="radio"
                aria-checked={chosen}
                {...(buttons && pressedProps(chosen))}
                feedback="fade"
                onPress={() => onChange(option.value)}
                style={[styles.segment, chosen && styles.chosen]}
              >
                <Text variant="label" tone={chosen ? 'ink' : 'quiet'} centred>
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: palette.sunken,
  },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.control,
    borderWidth: 3,
    borderColor: palette.sunken,
  },
  chosen: { backgroundColor: palette.dark ? palette.paper : palette.raised },
}));
