import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { dayOf } from '@/domain/calendar';
import type { Entitlement } from '@/domain/entitlement';
import { useFormat, useTranslation } from '@/i18n';
import { entitlementStore } from '@/platform/entitlements';
import { Row, Section } from '@/ui';
import { navigation } from '../routes';
import { useEntitlement } from './entitlement';
import { LegalRows } from './LegalLinks';

export function SubscribedRows({ entitlement: { expiresAt } }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const manageUrl = entitlementStore?.manageUrl;
  return (
    <>
      <Row
        glyph={BadgeCheck}
        label={
          expiresAt
            ? t('subscription.active', { date: format.date(dayOf(expiresAt), 'dayYear') })
            : t('subscription.thanks')
        }
      />
      {manageUrl && (
        <Row
          glyph={ExternalLink}
          label={t('subscription.manage')}
          onPress={() => Linking.openURL(manageUrl)}
        />
      )}
    </>
  );
}

export function SubscriptionSettings(): ReactNode {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  return (
    <>
      <Section title={t('subscription.title')}>
        {entitlement ? (
          <SubscribedRows entitlement={entitlement} />
        ) : (
          <Row
            glyph={Quote}
            label={t('subscription.inactive')}
            detail={t('subscription.perks.cards')}
            opens
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </Section>
      <LegalRows />
    </>
  );
}
