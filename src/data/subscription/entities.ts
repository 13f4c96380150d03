import * as v from 'valibot';
import type { Entity } from '../entity';

export const subscriptionEntities = {
  /** What a store has granted, for the reader's other devices. Its id names the store. */
  entitlement: {
    atomic: true,
    fields: { active: v.boolean(), expiresAt: v.nullable(v.number()), productId: v.string() },
  },
} satisfies Record<string, Entity>;
