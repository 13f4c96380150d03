import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider, space, Text } from '@/ui';

interface RangeProps {
  label: string;
  value: number;
  describe(value: number): string;
  min: number;
  max: number;
  step: number;
  /** At every step of a drag, for what is cheap to show. */
  onDrag?(value: number): void;
  onCommit(value: number): void;
}

/** A slider under its name and value. */
export function Range({ label, value, describe, onDrag, ...slider }: RangeProps): ReactNode {
  const [drag, setDrag] = useState<{ from: number; value: number }>();
  const shown = drag?.from === value ? drag.value : value;
  return (
    <View>
      <View aria-hidden style={styles.caption}>
        <Text variant="label">{label}</Text>
        <Text variant="small" tone="quiet">
          {describe(shown)}
        </Text>
      </View>
      <Slider
        label={label}
        value={shown}
        valueText={describe(shown)}
        onChange={onDrag ?? ((next) => setDrag({ from: value, value: next }))}
        {...slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', justifyContent: 'space-between', gap: space.s, marginBottom: -space.xs },
});
