import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CONTRAST,
  LINE_HEIGHT,
  pageColours,
  TEXT_SIZE,
  THEMES,
  TYPEFACE_NAMES,
  TYPEFACES,
  type Appearance,
} from '@/domain/appearance';
import type { BookFormat } from '@/domain/book';
import { useFormat, useTranslation } from '@/i18n';
import { Card, Chip, radius, Segmented, Slider, space, SwitchRow, Text, Touchable, usePalette } from '@/ui';

interface ControlsProps {
  appearance: Appearance;
  onChange(changes: Partial<Appearance>): void;
}

function Themes({ appearance, onChange }: ControlsProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="group" aria-label={t('reader.appearance.theme')} style={styles.themes}>
      {THEMES.map((theme) => {
        const { background, text } = pageColours(theme);
        const chosen = theme === appearance.theme;
        return (
          <Touchable
            key={theme}
            feedback="fade"
            {...{ 'aria-pressed': chosen }}
            accessibilityState={{ selected: chosen }}
            onPress={() => onChange({ theme })}
            style={[
              styles.theme,
              { backgroundColor: background, borderColor: chosen ? palette.accent : palette.line },
            ]}
          >
            <Text variant="quote" centred style={{ color: text }}>
              {t(`reader.appearance.themes.${theme}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const RANGES = {
  size: { ...TEXT_SIZE, step: 1 },
  lineHeight: { ...LINE_HEIGHT, step: 0.1 },
  contrast: { ...CONTRAST, step: 0.05 },
};

/** The page is laid out anew when the drag ends, and not at every step of it. */
function Range({ field, appearance, onChange }: ControlsProps & { field: keyof typeof RANGES }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [drag, setDrag] = useState<{ from: number; value: number }>();
  const value = drag?.from === appearance[field] ? drag.value : appearance[field];
  const [label, shown] = [
    t(`reader.appearance.${field}`),
    field === 'contrast' ? format.percent(value) : format.number(value),
  ];
  return (
    <View>
      <View aria-hidden style={styles.caption}>
        <Text variant="label">{label}</Text>
        <Text variant="small" tone="quiet">
          {shown}
        </Text>
      </View>
      <Slider
        label={label}
        value={value}
        valueText={shown}
        onChange={(next) => setDrag({ from: appearance[field], value: next })}
        onCommit={(next) => onChange({ [field]: next })}
        {...RANGES[field]}
      />
    </View>
  );
}

export function TypefaceControls(props: ControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Range field="size" {...props} />
      <View role="radiogroup" aria-label={t('reader.appearance.family')} style={styles.typefaces}>
        {([...TYPEFACES, 'publisher'] as const).map((family) => (
          <Chip
            key={family}
            role="radio"
            label={family === 'publisher' ? t('reader.appearance.publisher') : TYPEFACE_NAMES[family]}
            typeface={family === 'publisher' ? undefined : TYPEFACE_NAMES[family]}
            on={family === props.appearance.family}
            onPress={() => props.onChange({ family })}
          />
        ))}
      </View>
    </>
  );
}

/** Those that apply to a format. The defaults are shown as for an EPUB. */
export function AppearanceControls({ format, ...props }: ControlsProps & { format: BookFormat }): ReactNode {
  const { t } = useTranslation();
  const { appearance, onChange } = props;
  const switches =
    format === 'epub'
      ? (['justify', 'hyphenate', 'spread'] as const)
      : (['cropMargins', 'originalColours', 'spread'] as const);
  return (
    <>
      <Themes {...props} />
      {format === 'epub' && <TypefaceControls {...props} />}
      <View style={styles.choice}>
        <Text variant="label">{t('reader.appearance.turn')}</Text>
        <Segmented
          label={t('reader.appearance.turn')}
          value={appearance.flow === 'scroll' ? 'scroll' : appearance.turn}
          onChange={(turn) => onChange(turn === 'scroll' ? { flow: 'scroll' } : { flow: 'pages', turn })}
          options={(['none', 'slide', 'curl', 'scroll'] as const).map((value) => ({
            value,
            label: t(`reader.appearance.turns.${value}`),
          }))}
        />
      </View>
      {format === 'epub' && (
        <View style={styles.choice}>
          <Text variant="label">{t('reader.appearance.margins')}</Text>
          <Segmented
            label={t('reader.appearance.margins')}
            value={appearance.margins}
            onChange={(margins) => onChange({ margins })}
            options={(['narrow', 'normal', 'wide'] as const).map((value) => ({
              value,
              label: t(`reader.appearance.marginSizes.${value}`),
            }))}
          />
        </View>
      )}
      {format === 'epub' && <Range field="lineHeight" {...props} />}
      <Range field="contrast" {...props} />
      <Card>
        {switches.map((field) => (
          <SwitchRow
            key={field}
            label={t(`reader.appearance.${field}`)}
            on={appearance[field]}
            onChange={(on) => onChange({ [field]: on })}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  themes: { flexDirection: 'row', gap: space.s },
  theme: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 2,
    minHeight: 56,
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
  },
  caption: { flexDirection: 'row', justifyContent: 'space-between', gap: space.s, marginBottom: -space.xs },
  typefaces: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, marginTop: -space.s },
  choice: { gap: space.s },
});
