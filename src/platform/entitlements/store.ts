import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { DAY_MS } from '@/domain/duration';
import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { buildSettings } from '../build-settings';
import type { EntitlementStore } from './types';

/** Play names no expiry, so each answer from it renews a lease of this long. */
const LEASE_MS = 14 * DAY_MS;
const { productId } = buildSettings;

function expiryOf(purchase: iap.Purchase): number {
  const { expirationDateIOS: expiry, renewalInfoIOS: renewal } = purchase as iap.PurchaseIOS;
  return expiry ? Math.max(expiry, renewal?.gracePeriodExpirationDate ?? 0) : Date.now() + LEASE_MS;
}

const grants = (purchase: iap.Purchase): boolean =>
  purchase.productId === productId &&
  purchase.purchaseState === 'purchased' &&
  !(purchase as iap.PurchaseAndroid).isSuspendedAndroid;

/** Play refunds a purchase that is never finished, so every one that turns up is. */
async function accept(purchases: iap.Purchase[]): Promise<Entitlement> {
  const good = purchases.filter(grants);
  for (const purchase of good.filter((each) => !(each as iap.PurchaseAndroid).isAcknowledgedAndroid)) {
    // One that fails is still unfinished at the next query, and is tried again then.
    await iap.finishTransaction({ purchase, isConsumable: false }).catch(console.warn);
  }
  return good.length > 0
    ? { active: true, expiresAt: Math.max(...good.map(expiryOf)), productId }
    : NO_ENTITLEMENT;
}

async function product(): Promise<iap.ProductSubscription> {
  await iap.initConnection();
  const [found] = (await iap.fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  if (!found) throw new Error(`The store has no product ${productId}`);
  return found as iap.ProductSubscription;
}

async function getEntitlement(): Promise<Entitlement> {
  await iap.initConnection();
  return accept(await iap.getAvailablePurchases());
}

async function purchase(): ReturnType<EntitlementStore['purchase']> {
  const offerToken = (await product()).subscriptionOffers?.[0]?.offerTokenAndroid;
  const listeners: { remove(): void }[] = [];
  try {
    const bought = await new Promise<iap.Purchase>((resolve, reject) => {
      listeners.push(iap.purchaseUpdatedListener(resolve), iap.purchaseErrorListener(reject));
      const google = {
        skus: [productId],
        subscriptionOffers: offerToken ? [{ sku: productId, offerToken }] : [],
      };
      iap.requestPurchase({ type: 'subs', request: { apple: { sku: productId }, google } }).catch(reject);
    });
    return bought.purchaseState === 'pending' ? 'pending' : await accept([bought]);
  } catch (error) {
    const { code } = error as { code?: iap.ErrorCode };
    if (code === iap.ErrorCode.UserCancelled) return 'cancelled';
    if (code === iap.ErrorCode.DeferredPayment || code === iap.ErrorCode.Pending) return 'pending';
    if (code === iap.ErrorCode.AlreadyOwned) return await getEntitlement();
    throw error;
  } finally {
    listeners.forEach((listener) => listener.remove());
  }
}

export const entitlementStore: EntitlementStore | null = {
  name: Platform.select({ ios: 'appStore', default: 'play' }),
  manageUrl: Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    default: 'https://play.google.com/store/account/subscriptions',
  }),
  price: async () => (await product()).displayPrice,
  getEntitlement,
  purchase,
  async restore() {
    await iap.initConnection();
    await iap.restorePurchases();
    return getEntitlement();
  },
};
