import type * as Real from 'expo-iap';
import { deviceState } from '../phone/device';
import type { StandIn } from '../phone/stand-in';
import { subscribe } from '../phone/system';

type Purchase = StandIn<Real.Purchase>;

export const shop = deviceState(() => ({
  reachable: true,
  purchases: [] as Purchase[],
  finished: [] as Real.PurchaseInput[],
  /** How the next purchase ends: an error's code, or the purchase's own fields. */
  next: {} as Purchase | `${Real.ErrorCode}`,
  onPurchase: new Set<(purchase: never) => void>(),
  onError: new Set<(error: never) => void>(),
}));

export const ErrorCode: StandIn<typeof Real.ErrorCode> = {
  UserCancelled: 'user-cancelled',
  DeferredPayment: 'deferred-payment',
  Pending: 'pending',
  AlreadyOwned: 'already-owned',
};

export const initConnection: typeof Real.initConnection = async () => {
  if (!shop.reachable) throw new Error('The store is out of reach');
  return true;
};
export const fetchProducts: StandIn<typeof Real.fetchProducts> = async ({ skus }) =>
  skus.map((id) => ({ id, displayPrice: '€19.99' }));
export const getAvailablePurchases: StandIn<typeof Real.getAvailablePurchases> = async () => shop.purchases;
export const restorePurchases: typeof Real.restorePurchases = async () => {};
export const finishTransaction: typeof Real.finishTransaction = async ({ purchase }) =>
  void shop.finished.push(purchase);

export const purchaseUpdatedListener: typeof Real.purchaseUpdatedListener = (listener) =>
  subscribe(shop.onPurchase, listener);
export const purchaseErrorListener: typeof Real.purchaseErrorListener = (listener) =>
  subscribe(shop.onError, listener);

export const requestPurchase: typeof Real.requestPurchase = async ({ request }) => {
  const { next } = shop;
  if (typeof next === 'string') {
    shop.onError.forEach((listener) => listener({ code: next } as never));
    return null;
  }
  const purchase: Purchase = { productId: request.apple?.sku, purchaseState: 'purchased', ...next };
  shop.purchases = [purchase];
  shop.onPurchase.forEach((listener) => listener(purchase as never));
  return null;
};
