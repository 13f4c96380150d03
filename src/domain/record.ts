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

/** Raised only for a change that older versions can't simply carry along, as they do new fields and entities. */
export const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

/** A file of records, in a sync log or a backup. */
export const formatRecords = (records: StampedRecord[]): string =>
  JSON.stringify({ format: FORMAT_VERSION, records });

export function parseRecords(text: string): StampedRecord[] {
  const file = v.parse(v.looseObject({ format: v.number() }), JSON.parse(text));
  if (file.format > FORMAT_VERSION) throw new NewerFormatError();
  return v.parse(v.array(StampedRecordSchema), file.records);
}
