import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { SqlConnection, SqlValue } from '@/platform/database/types';
import type { Db } from './schema';

/** Kysely lets one query or transaction at a time use SQLite's single connection, once that is open. */
export function createKysely(opening: Promise<SqlConnection>): Db {
  let sql: SqlConnection;
  const connection: DatabaseConnection = {
    executeQuery: async (query) => ({
      rows: (await sql.execute(query.sql, query.parameters as SqlValue[])) as never[],
    }),
    streamQuery() {
      throw new Error('Queries are not streamed');
    },
  };
  const driver: Driver = {
    init: async () => void (sql = await opening),
    acquireConnection: async () => connection,
    beginTransaction: async () => void (await sql.execute('BEGIN')),
    commitTransaction: async () => void (await sql.execute('COMMIT')),
    // On a full disk SQLite has rolled back already, and that first error is the one to report.
    rollbackTransaction: async () => void (await sql.execute('ROLLBACK').catch(() => null)),
    releaseConnection: async () => {},
    destroy: () => sql.close(),
  };
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driver,
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
