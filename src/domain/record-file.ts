import * as v from 'valibot';
import { fromFormat1 } from './format-1';
import { StampedRecordSchema, type StampedRecord } from './record';

/** Raised only for a change that older versions can't simply carry along, as they do new fields and entities. */
export const FORMAT_VERSION = 2;

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

/** A file of records, in a sync log or a backup. */
export const formatRecords = (records: StampedRecord[]): string =>
  JSON.stringify({ format: FORMAT_VERSION, records });

/** The records of a file of any released format, as records of today's. */
export function parseRecords(text: string): StampedRecord[] {
  const file = v.parse(v.looseObject({ format: v.number() }), JSON.parse(text));
  if (file.format > FORMAT_VERSION) throw new NewerFormatError();
  const records = v.parse(v.array(StampedRecordSchema), file.records);
  return file.format === 1 ? records.flatMap(fromFormat1) : records;
}
