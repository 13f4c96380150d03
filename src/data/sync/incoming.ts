import { sql } from 'kysely';
import { deletesUnseenNote, mergeFields, noteConflict } from '@/domain/merge';
import { keyOf, type StampedRecord } from '@/domain/record';
import { toStampedRecord } from '../codec';
import { asReadable } from '../readable';
import type { EntityName, Row } from '../schema';
import type { Store } from '../store';
import type { Writer } from '../writer';
import { noticeRevival, reviveDeletedBook, reviveForOwnHighlights } from './revival';
import { markUnsettled, settle } from './settle';
import { ENTITY_NAMES, RESEND } from './tables';

/** Few enough that a page turn never waits long behind one transaction. */
const BATCH_RECORDS = 100;

async function keepForeign({ db }: Writer, record: StampedRecord, send: boolean): Promise<void> {
  const id = keyOf(record);
  const known = await db.selectFrom('foreignRecord').selectAll().where('id', '=', id).executeTakeFirst();
  const json = JSON.stringify(known ? mergeFields(JSON.parse(known.json), record) : record);
  await db
    .replaceInto('foreignRecord')
    .values({ id, json, unsent: send ? RESEND : (known?.unsent ?? null) })
    .execute();
}

/** Saves what the later stamp alone would lose of a note. Tells whether that took an edit. */
async function rescueNote(writer: Writer, local: StampedRecord, incoming: StampedRecord): Promise<boolean> {
  const conflict = noteConflict(local, incoming);
  if (conflict) await writer.update('highlight', local.id, conflict);
  if (!deletesUnseenNote(local, incoming)) return conflict !== null;
  await writer.revive('highlight', local.id);
  await reviveDeletedBook(writer, String(local.fields.bookId));
  return true;
}

/** Gives the records that were changed here, and that a deletion from elsewhere has overwritten. */
async function mergeEntity(
  writer: Writer,
  entity: EntityName,
  records: StampedRecord[],
  send: boolean,
): Promise<StampedRecord[]> {
  const overwritten: StampedRecord[] = [];
  const { rows } = await sql<
    Row<EntityName>
  >`SELECT * FROM ${sql.table(entity)} WHERE id IN (${sql.join(records.map(({ id }) => id))})`.execute(
    writer.db,
  );
  const known = new Map(
    rows.map((row) => [row.id, { record: toStampedRecord(entity, row), unsent: row.unsent !== null }]),
  );
  for (const incoming of records) {
    const local = known.get(incoming.id);
    const merged = local ? mergeFields(local.record, incoming) : incoming;
    const unsent = send || Boolean(local?.unsent);
    if (merged !== local?.record) await writer.adopt(entity, merged, { unsent });
    if (local?.unsent && !local.record.fields.deleted && merged.fields.deleted)
      overwritten.push(local.record);
    if (local && entity === 'book') await noticeRevival(writer, local.record, merged);
    const rescued = local && entity === 'highlight' && (await rescueNote(writer, local.record, incoming));
    const edited = rescued && (await writer.stamped(entity, incoming.id));
    known.set(incoming.id, edited ? { record: edited, unsent: true } : { record: merged, unsent });
  }
  return overwritten;
}

interface MergeOptions {
  /** The records also go on to the other devices, as those of a backup do. */
  send?: boolean;
  /** More records follow, and the caller calls `settle` after the last. */
  more?: boolean;
}

/** Merges records from elsewhere into the store. */
export async function mergeRecords(
  store: Store,
  records: StampedRecord[],
  { send = false, more = false }: MergeOptions = {},
): Promise<void> {
  for (let start = 0; start < records.length; start += BATCH_RECORDS) {
    const batch = records.slice(start, start + BATCH_RECORDS);
    const read = batch.map(asReadable);
    const readable = read.filter((record) => record !== null);
    await store.write(async (writer) => {
      for (const [index, record] of batch.entries())
        if (!read[index]) await keepForeign(writer, record, send);
      const overwritten: StampedRecord[] = [];
      for (const entity of ENTITY_NAMES) {
        const own = readable.filter((record) => record.entity === entity);
        if (own.length > 0) overwritten.push(...(await mergeEntity(writer, entity, own, send)));
      }
      await reviveForOwnHighlights(writer, readable, overwritten);
      await markUnsettled(writer);
    });
  }
  if (!more) await settle(store);
}
