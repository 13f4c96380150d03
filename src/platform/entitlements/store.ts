import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { DAY_MS } from '@/domain/duration';
import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { buildSettings } from '../build-settings';
import { StoreRefusedError, type EntitlementStore } from './types';

/** Play names no expiry, so each answer from it renews a lease of this long. */
const LEASE_DAYS = 14;
const { productId } = buildSettings;
const isApple = Platform.OS === 'ios';

/** In whole days, so that each return to the app does not give sync something new to send. */
const leaseEnd = (): number => (Math.ceil(Date.now() / DAY_MS) + LEASE_DAYS) * DAY_MS;

function expiryOf(purchase: iap.Purchase): number {
  const { expirationDateIOS: expiry, renewalInfoIOS: renewal } = purchase as iap.PurchaseIOS;
  return expiry ? Math.max(expiry, renewal?.gracePeriodExpirationDate ?? 0) : leaseEnd();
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

/** An iPhone on which purchases are restricted answers false. */
async function connect(): Promise<void> {
  if (!(await iap.initConnection())) throw new StoreRefusedError('This device may not make purchases');
}

async function product(): Promise<iap.ProductSubscription> {
  await connect();
  const [found] = (await iap.fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  // Play answers for a product that it can't sell too, with an empty price.
  if (!found?.displayPrice) throw new Error(`The store has no product ${productId}`);
  return found as iap.ProductSubscription;
}

async function getEntitlement(): Promise<Entitlement> {
  await connect();
  if (!isApple) return accept(await iap.getAvailablePurchases());
  // `getAvailablePurchases` leaves out a subscription whose expiry has passed, and so one in its grace period.
  const current = await iap.currentEntitlementIOS(productId);
  return accept(current ? [current] : []);
}

/**
 * On iOS the call itself gives the outcome. Its events would mislead: a transaction that was seen before sends none, and
 * any other call's failure sends an error. Play's outcome comes by an event.
 */
async function request(offerToken: string | null | undefined): Promise<iap.Purchase[]> {
  const google = {
    skus: [productId],
    subscriptionOffers: offerToken ? [{ sku: productId, offerToken }] : [],
  };
  const ask = () => iap.requestPurchase({ type: 'subs', request: { apple: { sku: productId }, google } });
  if (isApple) return [(await ask()) ?? []].flat();

  const listeners: { remove(): void }[] = [];
  return new Promise<iap.Purchase[]>((resolve, reject) => {
    listeners.push(
      iap.purchaseUpdatedListener((purchase) => resolve([purchase])),
      iap.purchaseErrorListener(reject),
    );
    ask().catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function purchase(): ReturnType<EntitlementStore['purchase']> {
  const offerToken = (await product()).subscriptionOffers?.[0]?.offerTokenAndroid;
  try {
    const bought = await request(offerToken);
    return bought.some(({ purchaseState }) => purchaseState === 'pending') ? 'pending' : await accept(bought);
  } catch (error) {
    switch ((error as { code?: iap.ErrorCode }).code) {
      case iap.ErrorCode.UserCancelled:
        return 'cancelled';
      case iap.ErrorCode.DeferredPayment:
      case iap.ErrorCode.Pending:
        return 'pending';
      case iap.ErrorCode.AlreadyOwned:
        return await getEntitlement();
      // Play looks the product up again before it sells, and so fails with this code when offline.
      case iap.ErrorCode.QueryProduct:
      case iap.ErrorCode.NotPrepared:
      case iap.ErrorCode.NetworkError:
      case iap.ErrorCode.ServiceDisconnected:
      case iap.ErrorCode.ServiceError:
      case iap.ErrorCode.ServiceTimeout:
        throw error;
      default:
        throw new StoreRefusedError('The store did not complete the purchase', { cause: error });
    }
  }
}

export const entitlementStore: EntitlementStore | null = {
  name: isApple ? 'appStore' : 'play',
  manageUrl: isApple
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions',
  price: async () => (await product()).displayPrice,
  getEntitlement,
  purchase,
  async restore() {
    await connect();
    // On iOS this asks the reader to sign in, and a Cancel rejects with no code to tell it from a failure. What the
    // phone already knows is then the answer, unless it is nothing.
    const synced = await iap.restorePurchases().then(
      () => true,
      () => false,
    );
    const entitlement = await getEntitlement();
    if (!synced && !entitlement.active) throw new Error('The store did not restore');
    return entitlement;
  },
  onChange(listener) {
    const subscription = iap.purchaseUpdatedListener(listener);
    return () => subscription.remove();
  },
};
