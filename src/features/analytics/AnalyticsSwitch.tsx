import { useEffect, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { Section, SwitchRow } from '@/ui';
import { analyticsEnabled } from './consent';

export function AnalyticsSwitch(): ReactNode {
  const { t } = useTranslation();
  const enabled = useDeviceSetting(analyticsEnabled);
  // Left as it was, the switch takes effect when the reader goes on, and so only after their chance to turn it off.
  useEffect(() => () => analyticsEnabled.set(analyticsEnabled.get() ?? true), []);
  return (
    <SwitchRow
      label={t('analytics.switch')}
      detail={t('analytics.help')}
      on={enabled ?? true}
      onChange={analyticsEnabled.set}
    />
  );
}

export function AnalyticsSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('analytics.title')}>
      <AnalyticsSwitch />
    </Section>
  );
}
