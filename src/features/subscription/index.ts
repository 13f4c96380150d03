import type { Feature } from '../feature';
import { EntitlementRefresh } from './entitlement';
import { PaywallScreen } from './PaywallScreen';
import { SubscriptionSettings } from './SubscriptionSettings';

export { useEntitlement } from './entitlement';
export { Upsell } from './Upsell';

export const subscription: Feature = {
  screens: { Paywall: { path: 'subscription', component: () => PaywallScreen } },
  layer: () => EntitlementRefresh,
  settings: () => SubscriptionSettings,
};
