import { deviceState } from '../phone/device';

/** `next` is how the next purchase ends: an error's code, or the purchase's own fields. */
export const shop = deviceState(() => ({
  reachable: true,
  purchases: [],
  finished: [],
  next: {},
  listeners: {},
}));

export const ErrorCode = {
  UserCancelled: 'user-cancelled',
  DeferredPayment: 'deferred-payment',
  Pending: 'pending',
  AlreadyOwned: 'already-owned',
};

export async function initConnection() {
  if (!shop.reachable) throw new Error('The store is out of reach');
}
export const fetchProducts = async ({ skus }) => skus.map((id) => ({ id, displayPrice: '€19.99' }));
export const getAvailablePurchases = async () => shop.purchases;
export const restorePurchases = async () => {};
export const finishTransaction = async ({ purchase }) => void shop.finished.push(purchase);

const listenerFor = (name) => (listener) => {
  shop.listeners[name] = listener;
  return { remove: () => delete shop.listeners[name] };
};
export const purchaseUpdatedListener = listenerFor('updated');
export const purchaseErrorListener = listenerFor('error');

export async function requestPurchase({ request }) {
  if (typeof shop.next === 'string') return shop.listeners.error({ code: shop.next });
  shop.purchases = [{ productId: request.apple.sku, purchaseState: 'purchased', ...shop.next }];
  shop.listeners.updated(shop.purchases[0]);
}
