/** Each device keeps a position of its own in a book. The latest wins, and one that would be lost by that is offered. */
import * as v from 'valibot';
import { AnchorSchema, pagesBefore, type Anchor } from '../anchor';
import { covers, latestOfEachDevice, type Stamp } from '../stamp';

/** A screen that the reader was on. */
export const SpotSchema = v.object({ ...AnchorSchema.entries, lastLines: v.string() });
export type Spot = v.InferOutput<typeof SpotSchema>;

export const DevicePositionSchema = v.object({
  ...SpotSchema.entries,
  stamp: v.string(),
  /** The stamps of the positions that its device had gone on from, or had been offered and declined. */
  seen: v.array(v.string()),
});
export type DevicePosition = v.InferOutput<typeof DevicePositionSchema>;

export const latestPosition = <Position extends { stamp: Stamp }>(positions: Position[]): Position | null =>
  positions.reduce<Position | null>(
    (latest, next) => (latest && latest.stamp > next.stamp ? latest : next),
    null,
  );

/** All that a device has seen once it goes on from a position. */
export const seenWith = (seen: Stamp[], position: DevicePosition): Stamp[] =>
  latestOfEachDevice([...seen, ...position.seen, position.stamp]);

/** The furthest of the positions that lie past a place and that nobody has gone on from or declined. */
export function furthestUnseen(
  positions: DevicePosition[],
  seen: Stamp[],
  here: Anchor,
): DevicePosition | null {
  const settled = [...seen, ...positions.flatMap((position) => position.seen)];
  const [furthest = null] = positions
    .filter((position) => !covers(settled, position.stamp) && position.page > here.page)
    .sort((a, b) => pagesBefore(b) - pagesBefore(a));
  return furthest;
}
