import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Quote from 'lucide-react-native/icons/quote';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { entitles } from '@/domain/entitlement';
import { useTranslation } from '@/i18n';
import { entitlementStore, StoreRefusedError, type EntitlementStore } from '@/platform/entitlements';
import { Button, Card, Row, Screen, space, Text, toast } from '@/ui';
import { reportFailedSave, useStore } from '../live';
import { navigation } from '../routes';
import { acceptEntitlement, useEntitlement } from './entitlement';
import { LegalLinks } from './LegalLinks';
import { SubscribedRows } from './SubscriptionSettings';

const failureOf = (error: unknown): 'refused' | 'unreachable' =>
  error instanceof StoreRefusedError ? 'refused' : 'unreachable';

function Offer({ shop }: { shop: EntitlementStore }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const price = useQuery({
    queryKey: ['price'],
    queryFn: () => shop.price(),
    networkMode: 'always',
    retry: false,
  });
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<'pending' | 'nothing' | 'refused' | 'unreachable' | null>(null);
  const said = outcome ?? (price.isError ? failureOf(price.error) : null);

  async function ask(call: 'purchase' | 'restore'): Promise<void> {
    setBusy(true);
    const answer = await shop[call]().catch(failureOf);
    setBusy(false);
    if (typeof answer === 'string') return setOutcome(answer === 'cancelled' ? null : answer);
    await acceptEntitlement(store, answer).catch(reportFailedSave);
    if (!entitles(answer, Date.now())) return setOutcome('nothing');
    toast(t('subscription.thanks'));
    if (navigation.canGoBack()) navigation.goBack();
  }

  return (
    <>
      {price.data && (
        <Text variant="title" centred>
          {t('subscription.price', { price: price.data })}
        </Text>
      )}
      <Button
        kind="primary"
        label={t('subscription.subscribe')}
        busy={busy || price.isLoading}
        // Nobody is asked to buy at a price that they have not seen.
        disabled={!price.isSuccess}
        onPress={() => ask('purchase')}
      />
      {said && (
        <Text role="alert" tone={said === 'pending' ? 'ink' : 'danger'} centred>
          {t(`subscription.outcomes.${said}`)}
        </Text>
      )}
      {price.isError && <Button label={t('subscription.retryPrice')} onPress={() => price.refetch()} />}
      <Text variant="small" tone="quiet" centred>
        {t(shop.name ? 'subscription.terms' : 'subscription.free')}
      </Text>
      <Button kind="plain" label={t('subscription.restore')} disabled={busy} onPress={() => ask('restore')} />
    </>
  );
}

function OfferOrStatus(): ReactNode {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  if (entitlement === undefined) return null;
  if (entitlement)
    return (
      <Card>
        <SubscribedRows entitlement={entitlement} />
      </Card>
    );
  return entitlementStore ? (
    <Offer shop={entitlementStore} />
  ) : (
    <Text centred>{t('subscription.elsewhere')}</Text>
  );
}

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('subscription.title')}>
      <View testID="paywall" style={styles.paywall}>
        <Text variant="display" level={2} centred>
          {t('subscription.headline')}
        </Text>
        <Card style={styles.perks}>
          <Row glyph={Quote} label={t('subscription.perks.cards')} />
          <Row glyph={BellOff} label={t('subscription.perks.quiet')} />
          {entitlementStore?.name !== null && (
            <Row glyph={MonitorSmartphone} label={t('subscription.perks.devices')} />
          )}
        </Card>
        <OfferOrStatus />
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paywall: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.m,
  },
  perks: { marginVertical: space.l },
});
