import * as v from 'valibot';
import { STAMP_PATTERN } from './stamp';

/** A synced record as it travels and merges. A deletion is the field `deleted`, stamped like any other. */
export const StampedRecordSchema = v.object({
  entity: v.string(),
  id: v.string(),
  fields: v.record(v.string(), v.unknown()),
  stamps: v.record(v.string(), v.pipe(v.string(), v.regex(STAMP_PATTERN))),
});
export type StampedRecord = v.InferOutput<typeof StampedRecordSchema>;

export const keyOf = ({ entity, id }: StampedRecord): string => `${entity}:${id}`;
