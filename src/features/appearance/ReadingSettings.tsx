import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactNode } from 'react';
import { pageColours, TYPEFACE_NAMES, type Appearance } from '@/domain/appearance';
import { useTranslation } from '@/i18n';
import { Card, Row, Screen, Text } from '@/ui';
import { specimenStyle } from '@/ui/fonts';
import { navigation } from '../routes';
import { PageControls, Themes } from './Controls';
import { useAppearance } from './use-appearance';

export function ReadingDefaultsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      glyph={ALargeSmall}
      label={t('reader.appearance.defaults')}
      opens
      onPress={() => navigation.navigate('ReadingSettings')}
    />
  );
}

export function ReadingSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const control = useAppearance(null);
  if (!control) return null;
  const { theme, contrast, size, lineHeight, family } = control.appearance;
  const onChange = (changes: Partial<Appearance>) => control.change(changes, false);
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
      <Themes appearance={control.appearance} onChange={onChange} />
      <PageControls reflows appearance={control.appearance} onChange={onChange} />
    </Screen>
  );
}
