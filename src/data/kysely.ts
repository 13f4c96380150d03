import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { SqlConnection, SqlRow, SqlValue, Statement } from '@/platform/database/types';
import type { Db } from './schema';

const GIVES_NO_ROWS = /^\s*(INSERT|REPLACE|UPDATE|DELETE)\b(?![^]*\bRETURNING\b)/i;

async function executeAll(sql: SqlConnection, statements: Statement[]): Promise<SqlRow[]> {
  if (sql.executeAll) return sql.executeAll(statements);
  let rows: SqlRow[] = [];
  for (const statement of statements) rows = await sql.execute(...statement);
  return rows;
}

/**
 * Kysely lets one query or transaction at a time use SQLite's single connection, once that is open. Within a transaction,
 * writes wait and go to SQLite with the next read or the commit, which then also has their error. In a browser each
 * answer from SQLite has to wait for the busy page, so a turn is saved sooner with fewer of them.
 */
export function createKysely(
  opening: Promise<SqlConnection>,
  onError: (error: unknown) => void = () => {},
): Db {
  let sql: SqlConnection;
  /** Null outside a transaction. */
  let waiting: Statement[] | null = null;

  async function run(statement: Statement): Promise<SqlRow[]> {
    if (waiting && GIVES_NO_ROWS.test(statement[0])) return (waiting.push(statement), []);
    return executeAll(sql, [...(waiting?.splice(0) ?? []), statement]).catch((error: unknown) => {
      onError(error);
      throw error;
    });
  }

  const connection: DatabaseConnection = {
    executeQuery: async (query) => ({
      rows: (await run([query.sql, query.parameters as SqlValue[]])) as never[],
    }),
    streamQuery() {
      throw new Error('Queries are not streamed');
    },
  };
  const driver: Driver = {
    init: async () => void (sql = await opening),
    acquireConnection: async () => connection,
    beginTransaction: async () => void (waiting = [['BEGIN']]),
    async commitTransaction() {
      await run(['COMMIT']);
      waiting = null;
    },
    async rollbackTransaction() {
      waiting = null;
      // On a full disk SQLite has rolled back already, and that first error is the one to report.
      await sql.execute('ROLLBACK').catch(() => null);
    },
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
