import type { Stamp } from './stamp';

/** A synced record as it travels and merges. A deletion is the field `deleted`, stamped like any other. */
export interface StampedRecord {
  entity: string;
  id: string;
  fields: Record<string, unknown>;
  stamps: Record<string, Stamp>;
}
