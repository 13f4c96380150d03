import { wrap } from 'comlink';
import { DatabaseUnavailableError, type OpenDamaged, type OpenDatabase, type OpenOptions } from './types';
import type { DatabaseWorker } from './worker.web';

const LOCK = 'database';
/** A reloaded page can ask before its former self has let go, so it asks again for about a second. */
const LOCK_ATTEMPTS = 20;
const RETRY_MS = 50;

/** Resolves to the way to let go of the lock, or to null if another page has it. */
function tryLock({ takeOver, onTakenOver }: OpenOptions): Promise<(() => void) | null> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, takeOver ? { steal: true } : { ifAvailable: true }, (lock) =>
        lock ? new Promise<void>((release) => resolve(release)) : resolve(null),
      )
      .catch((error: Error) =>
        error.name === 'AbortError' ? onTakenOver() : reject(new DatabaseUnavailableError('noStorage')),
      );
  });
}

/** Only one tab can have the database open. It counts refusals and not time, since a busy device is slow to answer. */
async function holdLock(options: OpenOptions): Promise<() => void> {
  for (let attempt = 0; attempt < LOCK_ATTEMPTS; attempt++) {
    const release = await tryLock(options);
    if (release) return release;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
  throw new DatabaseUnavailableError('otherTab');
}

const startWorker = (): Worker => new Worker('/sqlite/worker.js', { type: 'module' });

export const openDatabase: OpenDatabase = async (options) => {
  if (!isSecureContext) throw new DatabaseUnavailableError('insecure');
  // SQLite loads while the lock is asked for. It touches no file before `open`.
  const worker = startWorker();
  let release: (() => void) | undefined;
  const database = wrap<DatabaseWorker>(worker);
  const end = () => {
    worker.terminate();
    release?.();
  };

  try {
    release = await holdLock(options);
    const refusal = await database.open(options.setAside);
    if (refusal) throw new DatabaseUnavailableError(refusal);
  } catch (error) {
    end();
    throw error;
  }
  return {
    execute: (sql, parameters = []) => database.execute(sql, parameters),
    executeAll: (statements) => database.executeAll(statements),
    close: () => database.close().finally(end),
    abandon: async () => end(),
  };
};

export const openDamaged: OpenDamaged = async (time) => {
  const worker = startWorker();
  const database = wrap<DatabaseWorker>(worker);
  const close = () =>
    database
      .close()
      .finally(() => database.removeScratchPool())
      .finally(() => worker.terminate());
  try {
    await database.openDamaged(time);
  } catch (error) {
    // Closing what did not open fails too, and the first failure is the one to report.
    await close().catch(() => {});
    throw error;
  }
  return { execute: (sql, parameters = []) => database.execute(sql, parameters), close };
};
