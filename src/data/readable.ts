import * as v from 'valibot';
import type { StampedRecord } from '@/domain/record';
import { ABSENT_STAMP } from '@/domain/stamp';
import type { Entity } from './entity';
import { entities, type EntityName } from './schema';

/** These ids become the names of files. */
const FILE_ID = /^[\w-]+$/;

const SCHEMAS = new Map(
  Object.entries<Entity>(entities).map(([name, { fields }]) => [
    name,
    v.looseObject({ ...fields, deleted: v.boolean() }),
  ]),
);

export type ReadableRecord = StampedRecord & { entity: EntityName };

/** A record from elsewhere, with the default of each field that it lacks. Null if this version can't read it. */
export function asReadable(record: StampedRecord): ReadableRecord | null {
  const { entity, id, fields, stamps } = record;
  const schema = SCHEMAS.get(entity);
  if (!schema || !Object.keys(fields).every((field) => field in stamps)) return null;
  if (entity === 'edition' && !FILE_ID.test(id)) return null;
  const parsed = v.safeParse(schema, fields);
  if (!parsed.success) return null;
  const absent = Object.keys(parsed.output).filter((field) => !(field in fields));
  return {
    entity: entity as EntityName,
    id,
    fields: { ...parsed.output, ...fields },
    stamps: { ...stamps, ...Object.fromEntries(absent.map((field) => [field, ABSENT_STAMP])) },
  };
}
