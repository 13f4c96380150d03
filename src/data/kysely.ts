/**
 * Kysely on SQLite's single connection. In a browser each answer from SQLite has to wait for the busy page, so this asks
 * for as few as it can: reads go out side by side, and a transaction's writes go with its next read or its commit, which
 * then also has their error.
 */
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlRow, SqlValue, Statement } from '@/platform/database/types';
import type { Db } from './schema';

const GIVES_NO_ROWS = /^\s*(INSERT|REPLACE|UPDATE|DELETE)\b(?![^]*\bRETURNING\b)/i;

type Send = (statements: Statement[]) => Promise<SqlRow[]>;

/** Lets any number of reads, or else one transaction, use the connection, in the order that they asked. */
class Turns {
  private lastTransaction: Promise<unknown> = Promise.resolve();
  private readonly reads = new Set<Promise<unknown>>();

  read<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.lastTransaction.then(work);
    const forget = (): boolean => this.reads.delete(ended);
    const ended = result.then(forget, forget);
    this.reads.add(ended);
    return result;
  }

  /** Resolves, once nothing else is under way, to the way to end the turn. */
  async alone(): Promise<() => void> {
    const before = [this.lastTransaction, ...this.reads];
    let end = (): void => {};
    this.lastTransaction = new Promise<void>((resolve) => (end = resolve));
    await Promise.all(before);
    return end;
  }
}

/** One query's or one transaction's use of the connection. */
class Use implements DatabaseConnection {
  /** Null outside a transaction. */
  transaction: { waiting: Statement[]; end(): void } | null = null;

  constructor(
    private readonly turns: Turns,
    private readonly send: Send,
  ) {}

  async run(statement: Statement): Promise<SqlRow[]> {
    if (!this.transaction) return this.turns.read(() => this.send([statement]));
    const { waiting } = this.transaction;
    waiting.push(statement);
    return GIVES_NO_ROWS.test(statement[0]) ? [] : this.send(waiting.splice(0));
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    return { rows: (await this.run([sql, parameters as SqlValue[]])) as Row[] };
  }

  streamQuery(): never {
    throw new Error('Queries are not streamed');
  }
}

/** `Turns` does what Kysely would otherwise do by letting only one query run at a time. */
class Adapter extends SqliteAdapter {
  override get supportsMultipleConnections(): boolean {
    return true;
  }
}

async function executeAll(sql: SqlConnection, statements: Statement[]): Promise<SqlRow[]> {
  if (sql.executeAll) return sql.executeAll(statements);
  let rows: SqlRow[] = [];
  for (const statement of statements) rows = await sql.execute(...statement);
  return rows;
}

/** Each query waits for `connect`. `onError` hears of each one that fails. */
export function createKysely(
  connect: () => Promise<SqlConnection>,
  onError: (error: unknown) => void = () => {},
): Db {
  const turns = new Turns();
  const send: Send = async (statements) =>
    executeAll(await connect(), statements).catch((error: unknown) => {
      onError(error);
      throw error;
    });
  const driver: Driver = {
    init: async () => void (await connect()),
    acquireConnection: async () => new Use(turns, send),
    beginTransaction: async (use: Use) =>
      void (use.transaction = { waiting: [['BEGIN']], end: await turns.alone() }),
    commitTransaction: async (use: Use) => void (await use.run(['COMMIT'])),
    // On a full disk SQLite has rolled back already, and that first error is the one to report.
    rollbackTransaction: async () =>
      void (await connect()
        .then((sql) => sql.execute('ROLLBACK'))
        .catch(() => null)),
    releaseConnection: async (use: Use) => use.transaction?.end(),
    destroy: async () => {},
  };
  return new Kysely({
    dialect: {
      createAdapter: () => new Adapter(),
      createDriver: () => driver,
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
