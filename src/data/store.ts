import { defaultStamp, nextStamp, seedStamp } from '@/domain/stamp';
import type { SqlConnection } from '@/platform/database/types';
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
  /** Lets the writes under way finish first. */
  close(): Promise<void>;
}

/** It can be used at once: reads and writes wait until it is `ready`. */
export function createStore(
  connecting: SqlConnection | Promise<SqlConnection>,
  deviceId: string,
  now: () => number = () => Date.now(),
): Store {
  const listeners = new Set<(change: Change) => void>();
  let latest = defaultStamp(deviceId);
  const opening = Promise.resolve(connecting).then(async (connection) => {
    try {
      const db = createKysely(Promise.resolve(connection));
      const readClock = async () => clock.witness((await getMeta(db, CLOCK_KEY)) ?? latest);
      await migrate(connection, async () => {
        await readClock();
        await takeUpKept(new Writer(db, clock));
        await setMeta(db, CLOCK_KEY, latest);
      });
      await readClock();
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  });
  let closing: Promise<void> | undefined;
  let db: Db | undefined;
  // Kysely takes a while to load, and the first screen may be drawn without it.
  const getDb = () => (db ??= createKysely(opening));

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
    get db() {
      return getDb();
    },
    async write(work) {
      const { result, writer } = await getDb()
        .transaction()
        .execute(async (transaction) => {
          const writer = new Writer(transaction, clock);
          const result = await work(writer);
          if (writer.touched.size > 0) await setMeta(transaction, CLOCK_KEY, latest);
          return { result, writer };
        });
      const change = { tables: writer.touched, hasUnsent: writer.hasUnsent, remote: writer.remote };
      if (change.tables.size > 0) listeners.forEach((listener) => listener(change));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () =>
      (closing ??= opening.then(
        (connection) =>
          getDb()
            .connection()
            .execute(() => connection.close()),
        () => {},
      )),
  };
}
