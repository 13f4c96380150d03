/**
 * Hybrid logical clock stamps: `milliseconds-counter-device`, in fixed-width hex so that they sort as text.
 * A new stamp is later than every stamp that the device has seen, whatever its wall clock says.
 */
export type Stamp = string;

const TIME_DIGITS = 12;
const COUNTER_DIGITS = 4;
const MAX_COUNTER = 16 ** COUNTER_DIGITS - 1;
const MAX_TIME = 16 ** TIME_DIGITS - 1;

function format(time: number, counter: number, deviceId: string): Stamp {
  const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');
  return `${hex(time, TIME_DIGITS)}-${hex(counter, COUNTER_DIGITS)}-${deviceId}`;
}

/** The lowest stamp of a device. */
export const defaultStamp = (deviceId: string): Stamp => format(0, 0, deviceId);

/** The stamp of a field that its record did not have yet. Any other stamp beats it. */
export const ABSENT_STAMP: Stamp = defaultStamp('0');

/** As a time in milliseconds this is in 1972, before any real edit. */
const SEED_CEILING = 2 ** 36;

/**
 * The stamp of a value that nobody chose, such as a title read from a file or the start of a reading. Every edit beats
 * it. It counts down as time goes on, so that where two devices made the same record, the first one's values stay.
 */
export const seedStamp = (now: number, deviceId: string): Stamp =>
  format(Math.max(1, SEED_CEILING - Math.floor(now / 1000)), 0, deviceId);

export const timeOf = (stamp: Stamp): number => parseInt(stamp.slice(0, TIME_DIGITS), 16);

export const STAMP_PATTERN = /^[\da-f]{12}-[\da-f]{4}-[\w-]+$/;

export const deviceOf = (stamp: Stamp): string => stamp.slice(TIME_DIGITS + COUNTER_DIGITS + 2);

/** Whether somebody chose the value that has this stamp. */
export const isEdit = (stamp: Stamp): boolean =>
  timeOf(stamp) > SEED_CEILING || stamp.split('-')[1] !== '0000';

/** Beats this stamp of a value that nobody chose, and still loses to every edit. */
export const seedAfter = (stamp: Stamp, deviceId: string): Stamp => format(timeOf(stamp) + 1, 0, deviceId);

export function nextStamp(latest: Stamp, now: number, deviceId: string): Stamp {
  const [time = 0, counter = 0] = latest.split('-', 2).map((part) => parseInt(part, 16));
  const wallTime = Math.min(Math.floor(now), MAX_TIME);
  if (wallTime > time) return format(wallTime, 0, deviceId);
  return counter < MAX_COUNTER ? format(time, counter + 1, deviceId) : format(time + 1, 0, deviceId);
}

/** The latest stamp of each device, which stands for all of its earlier ones. */
export const latestOfEachDevice = (stamps: Stamp[]): Stamp[] => [
  ...new Map([...stamps].sort().map((stamp) => [deviceOf(stamp), stamp])).values(),
];

/** Whether some stamps include this one, or a later one of its device. */
export const covers = (stamps: Stamp[], stamp: Stamp): boolean =>
  stamps.some((other) => deviceOf(other) === deviceOf(stamp) && other >= stamp);
