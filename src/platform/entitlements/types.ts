import type { Entitlement } from '@/domain/entitlement';

/** The store was reached and said no, as to a declined payment or on a device where purchases are restricted. */
export class StoreRefusedError extends Error {
  override name = 'StoreRefusedError';
}

/** Each call rejects when the store can't be reached, or with a `StoreRefusedError`. */
export interface EntitlementStore {
  /** Names the store's record in sync. Null for the local one, whose entitlement never leaves the device. */
  readonly name: string | null;
  /** Where the reader manages or cancels it. */
  readonly manageUrl: string | null;
  /** The store's own price for a year. Null when no payment is taken. */
  price(): Promise<string | null>;
  getEntitlement(): Promise<Entitlement>;
  purchase(): Promise<Entitlement | 'pending' | 'cancelled'>;
  restore(): Promise<Entitlement>;
  /** Reports a purchase that comes by itself: a renewal, or one that has been approved. Returns the way to stop. */
  onChange?(listener: () => void): () => void;
}
