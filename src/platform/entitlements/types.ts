import type { Entitlement } from '@/domain/entitlement';

/** Each call rejects when the store can't be reached. */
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
}
