import type { ReactNode } from 'react';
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
import { useFormat, useTranslation } from '@/i18n';
import {
  Card,
  Chip,
  radius,
  pressedProps,
  Segmented,
  space,
  SwitchRow,
  Text,
  Touchable,
  usePalette,
} from '@/ui';
import { Range } from './Range';

interface ControlsProps {
  appearance: Appearance;
  onChange(changes: Partial<Appearance>): void;
}

export function Themes({ appearance, onChange }: ControlsProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="group" aria-label={t('reader.appearance.theme')} style={styles.choice}>
      <Text variant="label">{t('reader.appearance.theme')}</Text>
      <View style={styles.themes}>
        {THEMES.map((theme) => {
          const { background, text } = pageColours(theme);
          const chosen = theme === appearance.theme;
          return (
            <Touchable
              key={theme}
              feedback="fade"
              {...pressedProps(chosen)}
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
    </View>
  );
}

const RANGES = {
  size: { ...TEXT_SIZE, step: 1 },
  lineHeight: { ...LINE_HEIGHT, step: 0.1 },
  contrast: { ...CONTRAST, step: 0.05 },
};

/** The page is laid out anew when the drag ends, and not at every step of it. */
function FieldRange({
  field,
  appearance,
  onChange,
}: ControlsProps & { field: keyof typeof RANGES }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Range
      label={t(`reader.appearance.${field}`)}
      value={appearance[field]}
      describe={field === 'contrast' ? format.percent : format.number}
      onCommit={(value) => onChange({ [field]: value })}
      {...RANGES[field]}
    />
  );
}

type SwitchField = 'justify' | 'hyphenate' | 'spread' | 'textView' | 'cropMargins' | 'originalColours';

export function Switches({
  fields,
  appearance,
  onChange,
}: ControlsProps & { fields: SwitchField[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {fields.map((field) => (
        <SwitchRow
          key={field}
          label={t(`reader.appearance.${field}`)}
          on={appearance[field]}
          {...(field === 'textView' && pressedProps(appearance[field]))}
          onChange={(on) => onChange({ [field]: on })}
        />
      ))}
    </Card>
  );
}

export function TypefaceControls(props: ControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FieldRange field="size" {...props} />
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

/** What "Only for this book" governs. Type and spacing are offered only for text that reflows. */
export function PageControls({ reflows, ...props }: ControlsProps & { reflows: boolean }): ReactNode {
  const { t } = useTranslation();
  const { appearance, onChange } = props;
  return (
    <>
      {reflows && <TypefaceControls {...props} />}
      <View style={styles.choice}>
        <Text variant="label">{t('reader.appearance.turn')}</Text>
        <Segmented
          buttons
          label={t('reader.appearance.turn')}
          value={appearance.flow === 'scroll' ? 'scroll' : appearance.turn}
          onChange={(turn) => onChange(turn === 'scroll' ? { flow: 'scroll' } : { flow: 'pages', turn })}
          options={(['none', 'slide', 'curl', 'scroll'] as const).map((value) => ({
            value,
            label: t(`reader.appearance.turns.${value}`),
          }))}
        />
      </View>
      {reflows && (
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
      {reflows && <FieldRange field="lineHeight" {...props} />}
      <FieldRange field="contrast" {...props} />
      <Switches fields={reflows ? ['justify', 'hyphenate', 'spread'] : ['spread']} {...props} />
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
  typefaces: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, marginTop: -space.s },
  choice: { gap: space.s },
});
