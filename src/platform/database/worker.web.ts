/** SQLite on the origin's private file system, whose fast file access exists only in a worker. */
import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from './types';

const RETRY_MS = 50;
const MAX_ATTEMPTS = 200;

const sqlite = initSqlite();
let pool: SAHPoolUtil;
let database: Database;

/** A tab that has just closed, or handed the database over, can hold its files a moment longer. */
async function openPool(): Promise<SAHPoolUtil> {
  const options = {
    directory: 'database',
    initialCapacity: 4,
    // By default, a pool that fails to open one of its files deletes them all.
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  const library = await sqlite;
  for (let attempt = 1; ; attempt++) {
    try {
      return await library.installOpfsSAHPoolVfs(options);
    } catch (error) {
      if (attempt === MAX_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

const worker = {
  /** False where the browser gives the site no storage, as in some private windows. */
  async open(): Promise<boolean> {
    if (!(await navigator.storage.getDirectory().catch(() => null))) return false;
    pool = await openPool();
    database = new pool.OpfsSAHPoolDb('/library.db');
    // Without shared memory, the write-ahead log needs the exclusive lock.
    database.exec(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
      PRAGMA temp_store = MEMORY`);
    return true;
  },

  execute(sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as SqlRow[];
  },

  close(): void {
    database.close();
    pool.pauseVfs();
  },
};

export type DatabaseWorker = typeof worker;

expose(worker);
