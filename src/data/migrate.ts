import { DatabaseUnavailableError, type SqlConnection } from '@/platform/database/types';
import { migrations } from './migrations';

/**
 * SQLite's `user_version` counts the migrations applied. The missing ones and `afterwards` apply together or not at
 * all: after a failure, closing the connection rolls them back. A new database needs no `afterwards`.
 */
export async function migrate(connection: SqlConnection, afterwards: () => Promise<void>): Promise<void> {
  const [row] = await connection.execute('PRAGMA user_version');
  const applied = Number(row?.user_version);
  if (applied > migrations.length) throw new DatabaseUnavailableError('newerVersion');
  if (applied === migrations.length) return;

  await connection.execute('BEGIN');
  for (const step of migrations.slice(applied).flat())
    await (typeof step === 'string' ? connection.execute(step) : step(connection));
  if (applied > 0) await afterwards();
  await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  await connection.execute('COMMIT');
}
