import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { CheckRow, Section, Segmented } from '@/ui';
import { languageSetting, schemeSetting } from './preferences';

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation();
  const language = useDeviceSetting(languageSetting);
  const scheme = useDeviceSetting(schemeSetting);
  return (
    <>
      <Section title={t('settings.scheme')} padded>
        <Segmented
          label={t('settings.scheme')}
          value={scheme}
          onChange={schemeSetting.set}
          options={(['system', 'light', 'dark'] as const).map((value) => ({
            value,
            label: t(`settings.schemes.${value}`),
          }))}
        />
      </Section>
      <Section title={t('settings.language')}>
        <View role="radiogroup" aria-label={t('settings.language')}>
          {(['system', ...LANGUAGES] as const).map((choice) => (
            <CheckRow
              key={choice}
              role="radio"
              label={choice === 'system' ? t('settings.deviceLanguage') : LANGUAGE_NAMES[choice]}
              on={choice === language}
              onChange={() => languageSetting.set(choice)}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
