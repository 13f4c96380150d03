import { DatabaseUnavailableError, type SqlConnection } from '@/platform/database/types';
import { migrations } from './migrations';

/**
 * SQLite's `user_version` counts the migrations applied. The missing ones apply together or not at all:
 * after a failure, closing the connection rolls them back.
 */
export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.execute('PRAGMA user_version');
  const applied = Number(row?.user_version);
  if (applied > migrations.length) throw new DatabaseUnavailableError('newerVersion');
  if (applied === migrations.length) return;

  const version = `PRAGMA user_version = ${migrations.length}`;
  for (const statement of ['BEGIN', ...migrations.slice(applied).flat(), version, 'COMMIT'])
    await connection.execute(statement);
}
