/** After a migration, the records and fields that an older version kept without knowing them take their places. */
import { sql } from 'kysely';
import { fromFormat1 } from '@/domain/format-1';
import { mergeFields } from '@/domain/merge';
import type { StampedRecord } from '@/domain/record';
import { toStampedRecord } from './codec';
import { asReadable } from './readable';
import type { EntityName, Row } from './schema';
import { ENTITY_NAMES } from './sync/tables';
import type { Writer } from './writer';

async function takeUpFields(writer: Writer, entity: EntityName): Promise<void> {
  const { rows } = await sql<
    Row<EntityName>
  >`SELECT * FROM ${sql.table(entity)} WHERE extra IS NOT NULL`.execute(writer.db);
  for (const row of rows) {
    const stored = toStampedRecord(entity, row);
    const record = asReadable({ ...stored, fields: { ...stored.fields, ...JSON.parse(row.extra ?? '{}') } });
    if (record) await writer.adopt(entity, record, { unsent: row.unsent !== null });
  }
}

async function takeUpRecords(writer: Writer): Promise<void> {
  for (const { id, json, unsent } of await writer.db.selectFrom('foreignRecord').selectAll().execute()) {
    const records = fromFormat1(JSON.parse(json) as StampedRecord).map(asReadable);
    if (!records.every((record) => record !== null)) continue;
    for (const record of records) {
      const known = await writer.stamped(record.entity, record.id);
      const merged = known ? mergeFields(known, record) : record;
      await writer.adopt(record.entity, merged, { unsent: unsent !== null || known !== null });
    }
    await writer.db.deleteFrom('foreignRecord').where('id', '=', id).execute();
  }
}

export async function takeUpKept(writer: Writer): Promise<void> {
  for (const entity of ENTITY_NAMES) await takeUpFields(writer, entity);
  await takeUpRecords(writer);
}
