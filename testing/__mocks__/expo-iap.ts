import type * as Real from 'expo-iap';
import { Platform } from 'react-native';
import { deviceState } from '../phone/device';
import type { StandIn } from '../phone/stand-in';
import { subscribe } from '../phone/system';

type Purchase = StandIn<Real.PurchaseIOS> | StandIn<Real.PurchaseAndroid>;

const ios = Platform.OS === 'ios';

export const shop = deviceState(() => ({
  reachable: true,
  /** The product is on sale in the reader's country. */
  listed: true,
  /** Screen Time or a profile forbids purchases on the iPhone. */
  restricted: false,
  /** The reader cancels the sign-in that a restore asks for on iOS. */
  cancelsSignIn: false,
  purchases: [] as Purchase[],
  finished: [] as Real.PurchaseInput[],
  /** How the next purchase ends: an error's code, or the purchase's own fields. */
  next: {} as Purchase | `${Real.ErrorCode}`,
  /** iOS sends one event for a transaction, however often it turns up. */
  announced: [] as string[],
  onPurchase: new Set<(purchase: never) => void>(),
  onError: new Set<(error: never) => void>(),
}));

export const ErrorCode: StandIn<typeof Real.ErrorCode> = {
  UserCancelled: 'user-cancelled',
  DeferredPayment: 'deferred-payment',
  Pending: 'pending',
  AlreadyOwned: 'already-owned',
  QueryProduct: 'query-product',
  NotPrepared: 'not-prepared',
  NetworkError: 'network-error',
  ServiceDisconnected: 'service-disconnected',
  ServiceError: 'service-error',
  ServiceTimeout: 'service-timeout',
};

/** Also for tests: a purchase goes through, as when a parent approves it. */
export function grant(purchase: Purchase): void {
  shop.purchases = [purchase];
  if (ios && purchase.id && shop.announced.includes(purchase.id)) return;
  shop.announced.push(purchase.id ?? '');
  [...shop.onPurchase].forEach((listener) => listener(purchase as never));
}

function reach(): void {
  if (!shop.reachable) throw new Error('The store is out of reach');
}

/** On iOS this needs no network. */
export const initConnection: typeof Real.initConnection = async () => {
  if (!ios) reach();
  return !(ios && shop.restricted);
};
export const fetchProducts: StandIn<typeof Real.fetchProducts> = async ({ skus }) => {
  reach();
  if (ios && !shop.listed) return [];
  return skus.map((id) => ({ id, displayPrice: shop.listed ? '€19.99' : '' }));
};

/** On iOS it leaves out what has expired, in its grace period or not. */
export const getAvailablePurchases: StandIn<typeof Real.getAvailablePurchases> = async () =>
  shop.purchases.filter(
    (each) => !ios || ((each as Real.PurchaseIOS).expirationDateIOS ?? Infinity) > Date.now(),
  );

export const currentEntitlementIOS: StandIn<typeof Real.currentEntitlementIOS> = async (sku) => {
  if (!ios) throw new Error('currentEntitlementIOS is only available on iOS');
  reach();
  return (shop.purchases.find(({ productId }) => productId === sku) as Real.PurchaseIOS) ?? null;
};

export const restorePurchases: typeof Real.restorePurchases = async () => {
  if (ios && shop.cancelsSignIn) throw new Error('Request Canceled');
};
export const finishTransaction: typeof Real.finishTransaction = async ({ purchase }) => {
  if (!shop.finished.includes(purchase)) shop.finished.push(purchase);
};

export const purchaseUpdatedListener: typeof Real.purchaseUpdatedListener = (listener) =>
  subscribe(shop.onPurchase, listener);
export const purchaseErrorListener: typeof Real.purchaseErrorListener = (listener) =>
  subscribe(shop.onError, listener);

/** iOS has no pending purchase, and tells of one by an error. Only there does an error reject the call. */
export const requestPurchase: StandIn<typeof Real.requestPurchase> = async ({ request }) => {
  const waits = ios && typeof shop.next === 'object' && shop.next.purchaseState === 'pending';
  const next = waits ? 'deferred-payment' : shop.next;
  if (typeof next === 'string') {
    shop.onError.forEach((listener) => listener({ code: next } as never));
    if (ios) throw Object.assign(new Error(next), { code: next });
    return [];
  }
  const purchase: Purchase = { productId: request.apple?.sku, purchaseState: 'purchased', ...next };
  grant(purchase);
  return ios ? purchase : [purchase];
};
