import { wrap } from 'comlink';
import { DatabaseUnavailableError, type OpenDatabase, type OpenOptions } from './types';
import type { DatabaseWorker } from './worker.web';

declare global {
  /** Started by index.html, so that SQLite loads while the app's own script does. */
  var earlyDatabaseWorker: Worker | undefined;
}

const LOCK = 'database';
/** A reloaded page can ask before its former self has let go. */
const RELOAD_GRACE_MS = 1000;

/** Only one tab can have the database open. Resolves to the way to let go of it. */
function holdLock({ takeOver, onTakenOver }: OpenOptions): Promise<() => void> {
  return new Promise((resolve, reject) => {
    let held = false;
    const options = takeOver ? { steal: true } : { signal: AbortSignal.timeout(RELOAD_GRACE_MS) };
    navigator.locks
      .request(LOCK, options, () => {
        held = true;
        return new Promise<void>((release) => resolve(release));
      })
      .catch(() => (held ? onTakenOver() : reject(new DatabaseUnavailableError('otherTab'))));
  });
}

export const openDatabase: OpenDatabase = async (options) => {
  if (!isSecureContext) throw new DatabaseUnavailableError('insecure');
  const release = await holdLock(options);
  const worker = globalThis.earlyDatabaseWorker ?? new Worker('/sqlite/worker.js', { type: 'module' });
  globalThis.earlyDatabaseWorker = undefined;
  const database = wrap<DatabaseWorker>(worker);
  const end = () => {
    worker.terminate();
    release();
  };

  try {
    if (!(await database.open())) throw new DatabaseUnavailableError('noStorage');
  } catch (error) {
    end();
    throw error;
  }
  return {
    execute: (sql, parameters = []) => database.execute(sql, parameters),
    close: () => database.close().finally(end),
  };
};
