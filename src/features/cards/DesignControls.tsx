import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TYPEFACE_NAMES, TYPEFACES } from '@/domain/appearance';
import {
  BACKGROUNDS,
  CARD_COLOURS,
  HIGHLIGHTERS,
  PRESETS,
  SHAPES,
  withColour,
  type CardDesign,
} from '@/domain/card';
import { useTranslation } from '@/i18n';
import { Chip, radius, Segmented, space, TARGET, Text, Touchable, usePalette } from '@/ui';

const namesOf = <Table extends object>(table: Table) => Object.keys(table) as (keyof Table & string)[];

function Group({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {children}
      </View>
    </View>
  );
}

export function DesignControls({
  design,
  hasQuote,
  onChange,
}: {
  design: CardDesign;
  /** Only a quote has a highlighter. */
  hasQuote: boolean;
  onChange(changes: Partial<CardDesign>): void;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const ring = (chosen: boolean) => ({
    borderColor: chosen ? palette.accent : palette.line,
    borderWidth: chosen ? 3 : 1,
  });

  return (
    <>
      <Group label={t('cards.preset')}>
        {namesOf(PRESETS).map((name) => {
          const preset = PRESETS[name];
          const chosen = namesOf(preset).every((field) => preset[field] === design[field]);
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={chosen}
              feedback="fade"
              onPress={() => onChange(preset)}
              style={[styles.preset, ring(chosen), { backgroundColor: preset.bg }]}
            >
              <Text variant="quote" centred style={{ color: preset.fg }}>
                {t(`cards.presets.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Group>
      <Segmented
        label={t('cards.shape')}
        value={design.shape}
        onChange={(shape) => onChange({ shape })}
        options={SHAPES.map((value) => ({ value, label: t(`cards.shapes.${value}`) }))}
      />
      <Group label={t('reader.appearance.family')}>
        {TYPEFACES.map((family) => (
          <Chip
            key={family}
            role="radio"
            label={TYPEFACE_NAMES[family]}
            typeface={TYPEFACE_NAMES[family]}
            on={family === design.family}
            onPress={() => onChange({ family })}
          />
        ))}
      </Group>
      {hasQuote && (
        <Group label={t('cards.highlighter')}>
          {HIGHLIGHTERS.map((highlighter) => (
            <Chip
              key={highlighter}
              role="radio"
              label={t(`cards.highlighters.${highlighter}`)}
              on={highlighter === design.highlighter}
              onPress={() => onChange({ highlighter })}
            />
          ))}
        </Group>
      )}
      <Group label={t('cards.background')}>
        {BACKGROUNDS.map((background) => (
          <Chip
            key={background}
            role="radio"
            label={t(`cards.backgrounds.${background}`)}
            on={background === design.background}
            onPress={() => onChange({ background })}
          />
        ))}
      </Group>
      {(['fg', 'bg'] as const).map((field) => (
        <Group key={field} label={t(`cards.${field}`)}>
          {namesOf(CARD_COLOURS).map((name) => {
            const backgroundColor = CARD_COLOURS[name];
            const chosen = backgroundColor === design[field];
            return (
              <Touchable
                key={name}
                role="radio"
                aria-checked={chosen}
                aria-label={t(`cards.colours.${name}`)}
                feedback="fade"
                onPress={() => onChange(withColour(design, field, backgroundColor))}
                style={[styles.swatch, ring(chosen), { backgroundColor }]}
              />
            );
          })}
        </Group>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s - 2 },
  preset: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 96,
    minHeight: TARGET + space.s,
    justifyContent: 'center',
    marginVertical: 3,
    borderRadius: radius.control,
  },
  swatch: { width: TARGET, height: TARGET, marginVertical: 3, borderRadius: radius.round },
});
