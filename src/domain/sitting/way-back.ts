/** The places that the reader has left, so that no tap loses one. */
import * as v from 'valibot';
import { SpotSchema, type Spot } from './positions';

/** After this many turns the reader has settled where they jumped to, and "Back to page n" is put away. */
const SETTLED_TURNS = 5;
const RECENT_PLACES = 10;

export const WayBackSchema = v.object({
  /** Where the last run of jumps began. */
  origin: v.nullable(SpotSchema),
  /** Screens that were read since that run. A nudge in Scroll is a part of one. */
  turns: v.number(),
  /** The newest first. */
  recent: v.array(SpotSchema),
});
export type WayBack = v.InferOutput<typeof WayBackSchema>;

export const NO_WAY_BACK: WayBack = { origin: null, turns: 0, recent: [] };

export const keepPlace = (way: WayBack, spot: Spot): WayBack => ({
  ...way,
  recent: [spot, ...way.recent.filter(({ page }) => page !== spot.page)].slice(0, RECENT_PLACES),
});

/** A run of jumps with no reading between them leads back to where it began. */
export const jumpFrom = (way: WayBack, spot: Spot): WayBack => ({
  ...keepPlace(way, spot),
  origin: way.origin && way.turns === 0 ? way.origin : spot,
  turns: 0,
});

export function turn(way: WayBack, screens: number): WayBack {
  const turns = way.turns + screens;
  return way.origin ? { ...way, turns, origin: turns > SETTLED_TURNS ? null : way.origin } : way;
}
