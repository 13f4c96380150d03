/** SQLite on the origin's private file system, whose fast file access exists only in a worker. */
import initSqlite, { type Database, type PreparedStatement, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import {
  DATABASE_PATH,
  fillScratchPool,
  isPoolDamaged,
  POOL,
  removeScratchPool,
  SCRATCH_POOL,
  setPoolAside,
} from './pool-files.web';
import type { SqlRow, SqlValue, Statement } from './types';

const RETRY_MS = 50;
const MAX_ATTEMPTS = 200;
const POOL_FILES = 4;
const MAX_STATEMENTS = 100;

const sqlite = initSqlite();
let pool: SAHPoolUtil;
let database: Database;
/** Preparing a statement, with its triggers, costs more than running it. The one used last comes last. */
const statements = new Map<string, PreparedStatement>();

function prepared(sql: string): PreparedStatement {
  const statement = statements.get(sql) ?? database.prepare(sql);
  statements.delete(sql);
  statements.set(sql, statement);
  for (const [oldSql, old] of statements) {
    if (statements.size <= MAX_STATEMENTS) break;
    statements.delete(oldSql);
    old.finalize();
  }
  return statement;
}

/** A tab that has just closed, or handed the database over, can hold its files a moment longer. */
async function whenFree<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || (error as Error).name === 'QuotaExceededError') throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

async function openPool(directory: string): Promise<void> {
  const options = {
    directory,
    initialCapacity: POOL_FILES,
    // By default, a pool that fails to open one of its files deletes them all.
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  const library = await sqlite;
  pool = await whenFree(() => library.installOpfsSAHPoolVfs(options));
  await pool.reserveMinimumCapacity(POOL_FILES);
  database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
  // Without shared memory, the write-ahead log needs the exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
}

const worker = {
  /** Gives the reason if it can't. Some private windows give the site no storage. */
  async open(setAside: boolean): Promise<'noStorage' | 'damaged' | null> {
    if (!(await navigator.storage.getDirectory().catch(() => null))) return 'noStorage';
    const time = Date.now();
    if (setAside) await whenFree(() => setPoolAside(time));
    else if (await whenFree(isPoolDamaged)) return 'damaged';
    await openPool(POOL);
    database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY');
    return null;
  },

  async openDamaged(time: string): Promise<void> {
    await fillScratchPool(time);
    await openPool(SCRATCH_POOL);
  },

  execute(sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    const statement = prepared(sql);
    const rows: SqlRow[] = [];
    try {
      if (parameters.length > 0) statement.bind(parameters);
      while (statement.step()) rows.push(statement.get({}) as SqlRow);
    } catch (error) {
      // Resetting it would only raise the error again.
      statements.delete(sql);
      statement.finalize();
      throw error;
    }
    statement.reset(true);
    return rows;
  },

  executeAll(statements: Statement[]): SqlRow[] {
    return statements.reduce<SqlRow[]>((_, [sql, parameters = []]) => worker.execute(sql, parameters), []);
  },

  close(): void {
    // This finalises the statements too.
    database.close();
    statements.clear();
    pool.pauseVfs();
  },

  removeScratchPool,
};

export type DatabaseWorker = typeof worker;

expose(worker);
