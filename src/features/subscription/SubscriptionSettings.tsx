import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { dayOf } from '@/domain/calendar';
import { useFormat, useTranslation } from '@/i18n';
import { entitlementStore } from '@/platform/entitlements';
import { Row, Section } from '@/ui';
import { navigation } from '../routes';
import { useEntitlement } from './entitlement';
import { LegalRows } from './LegalLinks';

function SubscriptionRows(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const entitlement = useEntitlement();
  const manageUrl = entitlementStore?.manageUrl;
  return (
    <Section title={t('subscription.title')}>
      {entitlement ? (
        <Row
          glyph={BadgeCheck}
          label={
            entitlement.expiresAt
              ? t('subscription.active', { date: format.date(dayOf(entitlement.expiresAt), 'dayYear') })
              : t('subscription.thanks')
          }
        />
      ) : (
        <Row
          glyph={Quote}
          label={t('subscription.inactive')}
          detail={t('subscription.perks.cards')}
          opens
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {entitlement && manageUrl && (
        <Row
          glyph={ExternalLink}
          label={t('subscription.manage')}
          onPress={() => Linking.openURL(manageUrl)}
        />
      )}
    </Section>
  );
}

export const SubscriptionSettings = (): ReactNode => (
  <>
    <SubscriptionRows />
    <LegalRows />
  </>
);
