import { EntitlementSchema } from '@/domain/entitlement';
import type { Entity } from '../entity';

export const subscriptionEntities = {
  /** What a store has granted, for the reader's other devices. Its id names the store. */
  entitlement: { atomic: true, fields: EntitlementSchema.entries },
} satisfies Record<string, Entity>;
