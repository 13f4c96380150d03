/** Converts between a table's rows and the records that the app and sync work with. */
import type { StampedRecord } from '@/domain/record';
import type { Stamp } from '@/domain/stamp';
import type { SqlRow, SqlValue } from '@/platform/database/types';
import type { Entity } from './entity';
import { entities, type EntityName, type Row, type Stored } from './schema';

const OTHER_FIELDS = '*';

type Schema = { type: string; wrapped?: Schema };
type Kind = 'boolean' | 'json' | 'plain';

function kindOf({ type, wrapped }: Schema): Kind {
  if (wrapped) return kindOf(wrapped);
  if (type === 'boolean') return 'boolean';
  return ['array', 'object', 'record'].includes(type) ? 'json' : 'plain';
}

const columns = Object.fromEntries(
  Object.entries<Entity>(entities).map(([name, { fields }]) => [
    name,
    Object.entries(fields).map(([field, schema]) => [field, kindOf(schema)]),
  ]),
) as Record<EntityName, [field: string, kind: Kind][]>;

function toColumn(value: unknown, kind: Kind): SqlValue {
  if (value === null || value === undefined) return null;
  if (kind === 'boolean') return Number(value);
  return kind === 'json' ? JSON.stringify(value) : (value as SqlValue);
}

function fromColumn(value: SqlValue | undefined, kind: Kind): unknown {
  if (value === null || value === undefined) return null;
  if (kind === 'boolean') return value === 1;
  return kind === 'json' ? JSON.parse(String(value)) : value;
}

function fieldsOf(entity: EntityName, row: SqlRow): Record<string, unknown> {
  const fields: Record<string, unknown> = {};
  for (const [field, kind] of columns[entity]) fields[field] = fromColumn(row[field], kind);
  return fields;
}

/** The record in a row of `selectAll`. */
export function decode<Name extends EntityName>(entity: Name, row: Row<Name>): Stored<Name> {
  return { id: row.id, ...fieldsOf(entity, row as SqlRow) } as Stored<Name>;
}

export function toStampedRecord<Name extends EntityName>(entity: Name, row: Row<Name>): StampedRecord {
  const extra: object = row.extra ? JSON.parse(row.extra) : {};
  const fields = { ...extra, ...fieldsOf(entity, row as SqlRow), deleted: row.deleted === 1 };
  const packed: Record<string, Stamp> = JSON.parse(row.stamps);
  const stamps = Object.fromEntries(
    Object.keys(fields).map((field) => [field, packed[field] ?? packed[OTHER_FIELDS] ?? '']),
  );
  return { entity, id: row.id, fields, stamps };
}

/** SQL for the stamp of a field in a table's row. */
export const stampOf = (table: string, field: string): string =>
  `coalesce(${table}.stamps ->> '${field}', ${table}.stamps ->> '$."${OTHER_FIELDS}"')`;

/** Most fields of a record share one stamp, so it is written once. */
function packStamps(stamps: Record<string, Stamp>): Record<string, Stamp> {
  const sorted = Object.values(stamps).sort();
  const common = sorted[sorted.length >> 1] ?? '';
  return {
    [OTHER_FIELDS]: common,
    ...Object.fromEntries(Object.entries(stamps).filter(([, stamp]) => stamp !== common)),
  };
}

export function toRow(entity: EntityName, record: StampedRecord, unsent: Stamp | null): SqlRow {
  const { deleted, ...extra } = record.fields;
  const row: SqlRow = { id: record.id, deleted: Number(deleted === true), unsent };
  for (const [field, kind] of columns[entity]) {
    row[field] = toColumn(extra[field], kind);
    delete extra[field];
  }
  row.extra = Object.keys(extra).length > 0 ? JSON.stringify(extra) : null;
  row.stamps = JSON.stringify(packStamps(record.stamps));
  return row;
}
