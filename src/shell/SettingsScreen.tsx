import { createElement, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Screen } from '@/ui';
import { SETTINGS_ORDER } from './features';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.settings')}>
      {SETTINGS_ORDER.map((feature, key) => feature.settings && createElement(feature.settings(), { key }))}
    </Screen>
  );
}
