import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLabelNames } from '@/data/highlights/highlights';
import { knownLabel, LABEL_COLOURS, LABEL_IDS, type LabelId } from '@/domain/labels';
import { useTranslation } from '@/i18n';
import { radius, TARGET, Touchable, usePalette } from '@/ui';
import { useLive } from '../live';

/** A label's name, which is its colour's until the reader gives it one. */
export function useLabelName(): (id: string) => string {
  const { t } = useTranslation();
  const names = useLive(getLabelNames);
  return (id) => names?.[id]?.trim() || t(`highlights.colours.${knownLabel(id)}`);
}

export function Dot({ id, size = 12 }: { id: string; size?: number }): ReactNode {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        backgroundColor: LABEL_COLOURS[knownLabel(id)],
      }}
    />
  );
}

export function Swatches({ chosen, onChoose }: { chosen?: string; onChoose(id: LabelId): void }): ReactNode {
  const nameOf = useLabelName();
  const palette = usePalette();
  return (
    <View style={styles.swatches}>
      {LABEL_IDS.map((id) => (
        <Touchable
          key={id}
          aria-label={nameOf(id)}
          {...(chosen && { 'aria-pressed': id === chosen, accessibilityState: { selected: id === chosen } })}
          onPress={() => onChoose(id)}
          style={[styles.swatch, id === chosen && { borderColor: palette.ink }]}
        >
          <Dot id={id} size={28} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
