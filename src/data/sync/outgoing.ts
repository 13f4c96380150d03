import { sql } from 'kysely';
import type { StampedRecord } from '@/domain/record';
import { toStampedRecord } from '../codec';
import type { Db, EntityName, Row } from '../schema';
import { RECORD_TABLES, RESEND } from './tables';

type Table = (typeof RECORD_TABLES)[number];
export type AnyRow = Row<EntityName> & { json: string };

const PAGE_RECORDS = 1000;

export interface Unsent {
  table: Table;
  rowId: string;
  mark: string | null;
  record: StampedRecord;
}

export const recordIn = (table: Table, row: AnyRow): StampedRecord =>
  table === 'foreignRecord' ? JSON.parse(row.json) : toStampedRecord(table, row);

/** Books come first, so that what belongs to them seldom arrives without them. */
export async function getUnsent(db: Db, limit: number): Promise<Unsent[]> {
  const found: Unsent[] = [];
  for (const table of RECORD_TABLES) {
    const { rows } =
      await sql<AnyRow>`SELECT * FROM ${sql.table(table)} WHERE unsent IS NOT NULL LIMIT ${limit - found.length}`.execute(
        db,
      );
    found.push(
      ...rows.map((row) => ({ table, rowId: row.id, mark: row.unsent, record: recordIn(table, row) })),
    );
  }
  return found;
}

/** A record that has changed again since it was read stays unsent. */
export async function markSent(db: Db, sent: Unsent[]): Promise<void> {
  for (const table of new Set(sent.map((entry) => entry.table))) {
    const marks = JSON.stringify(
      sent.filter((entry) => entry.table === table).map(({ rowId, mark }) => [rowId, mark]),
    );
    await sql`UPDATE ${sql.table(table)} SET unsent = NULL WHERE (id, unsent) IN (SELECT value ->> 0, value ->> 1 FROM json_each(${marks}))`.execute(
      db,
    );
  }
}

/** For a remote that is new, or has lost what it had. */
export async function resendEverything(db: Db): Promise<void> {
  for (const table of RECORD_TABLES)
    await sql`UPDATE ${sql.table(table)} SET unsent = ${RESEND} WHERE unsent IS NULL`.execute(db);
  await db.deleteFrom('syncNote').execute();
}

/** Every record, tombstones too, a page at a time. */
export async function forAllRecords(
  db: Db,
  visit: (records: StampedRecord[]) => Promise<void> | void,
): Promise<void> {
  for (const table of RECORD_TABLES) {
    for (let after: string | undefined = ''; after !== undefined;) {
      const { rows }: { rows: AnyRow[] } =
        await sql<AnyRow>`SELECT * FROM ${sql.table(table)} WHERE id > ${after} ORDER BY id LIMIT ${PAGE_RECORDS}`.execute(
          db,
        );
      if (rows.length > 0) await visit(rows.map((row) => recordIn(table, row)));
      after = rows.at(-1)?.id;
    }
  }
}
