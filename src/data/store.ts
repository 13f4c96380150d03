import { defaultStamp, nextStamp, seedStamp, type Stamp } from '@/domain/stamp';
import { DatabaseUnavailableError, isDamage, type SqlConnection } from '@/platform/database/types';
import { createKysely } from './kysely';
import { getMeta, setMeta } from './meta';
import { migrate } from './migrate';
import type { Db, TableName } from './schema';
import { takeUpKept } from './take-up';
import { Writer, type Clock } from './writer';

const CLOCK_KEY = 'clock';

export interface Change {
  tables: ReadonlySet<TableName>;
  /** Whether there is something new for sync to send. */
  hasUnsent: boolean;
  /** Whether it brought records from another device. */
  remote: boolean;
}

export interface Store {
  readonly deviceId: string;
  /** Rejects with the cause if the database can't be opened. */
  readonly ready: Promise<void>;
  /** For reading. Inside `write`, read through the writer: this one waits for the transaction to end. */
  readonly db: Db;
  /** Runs one transaction. It is on disk when the promise resolves. */
  write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result>;
  subscribe(listener: (change: Change) => void): () => void;
  /** For damage that SQLite did not raise as an error. */
  reportDamage(): void;
  /** Lets the writes under way finish first. */
  close(): Promise<void>;
}

/** How a store's owner learns of damage. A database that has lost its latest pages is still valid to SQLite. */
export interface DamageWatch {
  /** The clock that `onSaved` last gave. A database whose clock is behind it has lost changes. */
  savedClock: Stamp | null;
  onSaved(clock: Stamp): void;
  /** For damage that shows once the store is open. Before that, `ready` rejects. */
  onDamage(): void;
}

async function hasLostChanges(connection: SqlConnection, savedClock: Stamp): Promise<boolean> {
  const [version] = await connection.execute('PRAGMA user_version');
  if (!version?.user_version) return true;
  const [clock] = await connection.execute('SELECT value FROM meta WHERE key = ?', [CLOCK_KEY]);
  return String(clock?.value ?? '') < savedClock;
}

/** It can be used at once: reads and writes wait until it is `ready`. */
export function createStore(
  connecting: SqlConnection | Promise<SqlConnection>,
  deviceId: string,
  now: () => number = () => Date.now(),
  watch?: DamageWatch,
): Store {
  const listeners = new Set<(change: Change) => void>();
  let latest = defaultStamp(deviceId);
  let damaged = false;
  const end = (connection: SqlConnection) =>
    damaged && connection.abandon ? connection.abandon() : connection.close();

  function reportDamage(): void {
    if (damaged) return;
    damaged = true;
    watch?.onDamage();
  }

  const opening = Promise.resolve(connecting).then(async (connection): Promise<SqlConnection> => {
    try {
      // Asked before migrating, which would write over what is left.
      if (watch?.savedClock && (await hasLostChanges(connection, watch.savedClock)))
        throw new DatabaseUnavailableError('damaged');
      const early = createKysely(async () => connection);
      const readClock = async () => clock.witness((await getMeta(early, CLOCK_KEY)) ?? latest);
      await migrate(connection, async () => {
        await readClock();
        await takeUpKept(new Writer(early, clock));
        await setMeta(early, CLOCK_KEY, latest);
      });
      await readClock();
    } catch (error) {
      damaged = isDamage(error);
      await end(connection);
      throw error;
    }
    return connection;
  });
  let closing: Promise<void> | undefined;
  let isClosed = false;
  // A browser's closed connection would never answer, and whoever asked would wait for ever.
  const connect = () => (isClosed ? Promise.reject(new Error('The library is closed')) : opening);
  const db = createKysely(connect, (error) => isDamage(error) && reportDamage());

  const clock: Clock = {
    deviceId,
    seed: () => seedStamp(now(), deviceId),
    next: () => (latest = nextStamp(latest, now(), deviceId)),
    witness(stamp) {
      if (stamp > latest) latest = stamp;
    },
  };

  return {
    deviceId,
    ready: opening.then(() => {}),
    db,
    async write(work) {
      const { result, writer, saved } = await db.transaction().execute(async (transaction) => {
        const writer = new Writer(transaction, clock);
        const result = await work(writer);
        const saved = writer.touched.size > 0 ? latest : null;
        if (saved) await setMeta(transaction, CLOCK_KEY, saved);
        return { result, writer, saved };
      });
      if (saved) watch?.onSaved(saved);
      const change = { tables: writer.touched, hasUnsent: writer.hasUnsent, remote: writer.remote };
      if (change.tables.size > 0) listeners.forEach((listener) => listener(change));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    reportDamage,
    close: () =>
      (closing ??= opening.then(
        async (connection) => {
          // An empty transaction waits behind all that was asked before. If even that fails, there is nothing to wait for.
          await db
            .transaction()
            .execute(async () => {})
            .catch(() => {});
          isClosed = true;
          await end(connection);
        },
        // One that did not open is closed already, and `ready` has given the cause.
        () => {},
      )),
  };
}
