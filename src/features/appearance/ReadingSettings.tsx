import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactNode } from 'react';
import { pageColours, TYPEFACE_NAMES } from '@/domain/appearance';
import { useTranslation } from '@/i18n';
import { Card, Row, Screen, Section, Text } from '@/ui';
import { specimenStyle } from '@/ui/fonts';
import { navigation } from '../routes';
import { AppearanceControls } from './Controls';
import { useAppearance } from './use-appearance';

export function ReadingSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('reader.appearance.settings')}>
      <Row
        glyph={ALargeSmall}
        label={t('reader.appearance.defaults')}
        opens
        onPress={() => navigation.navigate('ReadingSettings')}
      />
    </Section>
  );
}

export function ReadingSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const control = useAppearance(null);
  if (!control) return null;
  const { theme, contrast, size, lineHeight, family } = control.appearance;
  const { background, text } = pageColours(theme, contrast);
  return (
    <Screen title={t('reader.appearance.defaults')}>
      <Card padded style={{ backgroundColor: background }}>
        <Text
          variant="quote"
          style={[
            family !== 'publisher' && specimenStyle(TYPEFACE_NAMES[family]),
            { color: text, fontSize: size, lineHeight: size * lineHeight },
          ]}
        >
          {t('reader.appearance.specimen')}
        </Text>
      </Card>
      <AppearanceControls
        format="epub"
        appearance={control.appearance}
        onChange={(changes) => control.change(changes, false)}
      />
    </Screen>
  );
}
