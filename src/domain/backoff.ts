import { SECOND_MS } from './duration';

/** How long to wait after this many failures in a row. */
export const backoffMs = (failures: number, maxMs: number): number =>
  Math.min(maxMs, SECOND_MS * 2 ** (failures - 1));
