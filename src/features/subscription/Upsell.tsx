import { useFocusEffect } from '@react-navigation/native';
import Quote from 'lucide-react-native/icons/quote';
import { useCallback, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { upsellIsDue } from '@/domain/entitlement';
import { useTranslation } from '@/i18n';
import { deviceSetting } from '@/platform/device-settings';
import { Banner, Button } from '@/ui';
import { useFocusRunning } from '../focus';
import { navigation } from '../routes';
import { useEntitlement } from './entitlement';

const lastUpsell = deviceSetting('lastUpsell', v.nullable(v.number()), null);

/** Shows for one visit to its screen, at most once in seven days, and never in the first seven. */
export function Upsell(): ReactNode {
  const { t } = useTranslation();
  const [entitlement, focusing] = [useEntitlement(), useFocusRunning()];
  const allowed = entitlement === null && !focusing;
  const [shown, setShown] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const [since, now] = [lastUpsell.get(), Date.now()];
      const due = allowed && since !== null && upsellIsDue(since, now);
      if (due || since === null) lastUpsell.set(now);
      setShown(due);
      return () => setShown(false);
    }, [allowed]),
  );

  if (!shown) return null;
  return (
    <Banner
      testID="upsell"
      glyph={Quote}
      title={t('subscription.headline')}
      message={t('subscription.perks.cards')}
      onDismiss={() => setShown(false)}
    >
      <Button label={t('subscription.learn')} onPress={() => navigation.navigate('Paywall')} />
    </Banner>
  );
}
