/** Reads whatever records a damaged database still gives. They carry their stamps, so merging them is always safe. */
import * as v from 'valibot';
import { fromFormat1 } from '@/domain/format-1';
import { StampedRecordSchema, type StampedRecord } from '@/domain/record';
import type { SqlConnection, SqlRow } from '@/platform/database/types';
import { migrate } from '../migrate';
import { recordIn, type AnyRow } from './outgoing';
import { RECORD_TABLES } from './tables';

type Table = (typeof RECORD_TABLES)[number];

const PAGE_ROWS = 256;
/** Rows are stepped over one by one for about a page's worth, then in strides that double, and then the table counts as gone. */
const SINGLE_SKIPS = 40;
const MAX_SKIPS = 60;

function recordsIn(table: Table, row: SqlRow): StampedRecord[] {
  try {
    return fromFormat1(v.parse(StampedRecordSchema, recordIn(table, row as unknown as AnyRow)));
  } catch {
    // The row is garbled.
    return [];
  }
}

async function* rowsOf(connection: SqlConnection, table: Table): AsyncGenerator<SqlRow[]> {
  const sql = `SELECT rowid AS rowNumber, * FROM "${table}" WHERE rowid > ? ORDER BY rowid LIMIT ?`;
  for (let after = 0, limit = PAGE_ROWS, skips = 0; skips < MAX_SKIPS;) {
    // A read that meets a damaged page fails whole, so it is narrowed down, and then the page is stepped over.
    const rows = await connection.execute(sql, [after, limit]).catch(() => null);
    if (rows?.length === 0) return;
    if (rows) {
      yield rows;
      after = Math.max(after + 1, Number(rows.at(-1)?.rowNumber));
      [limit, skips] = [Math.min(PAGE_ROWS, limit * 2), 0];
    } else if (limit > 1) limit >>= 1;
    else after += 2 ** Math.max(0, skips++ - SINGLE_SKIPS);
  }
}

export async function salvageRecords(
  connection: SqlConnection,
  keep: (records: StampedRecord[]) => Promise<void>,
): Promise<void> {
  try {
    // This makes SQLite read a file that is shorter than its header says.
    await connection.execute('PRAGMA writable_schema = ON');
    await migrate(connection, async () => {});
  } catch {
    // Its list of tables is gone, and without that there is nothing to read.
    return;
  }
  for (const table of RECORD_TABLES)
    for await (const rows of rowsOf(connection, table))
      await keep(rows.flatMap((row) => recordsIn(table, row)));
}
