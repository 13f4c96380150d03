import { sql } from 'kysely';
import { DatabaseUnavailableError } from '@/platform/database/types';
import { migrations } from './migrations';
import type { Db } from './schema';

/** SQLite's `user_version` counts the migrations applied. The missing ones apply together or not at all. */
export async function migrate(db: Db): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  const applied = rows[0]?.user_version ?? 0;
  if (applied > migrations.length) throw new DatabaseUnavailableError('newerVersion');
  if (applied === migrations.length) return;

  await db.transaction().execute(async (transaction) => {
    for (const statement of [
      ...migrations.slice(applied).flat(),
      `PRAGMA user_version = ${migrations.length}`,
    ]) {
      await sql.raw(statement).execute(transaction);
    }
  });
}
