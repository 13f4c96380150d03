import * as v from 'valibot';
import { DAY_MS } from './duration';

export const EntitlementSchema = v.object({
  active: v.boolean(),
  expiresAt: v.nullable(v.number()),
  productId: v.string(),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { active: false, expiresAt: null, productId: '' };
const UPSELL_GAP_MS = 7 * DAY_MS;

export const entitles = ({ active, expiresAt }: Entitlement, now: number): boolean =>
  active && (expiresAt === null || now < expiresAt);

/** `since` is when the last upsell was shown, or else when the app was first used. */
export const upsellIsDue = (since: number, now: number): boolean => now - since >= UPSELL_GAP_MS;
