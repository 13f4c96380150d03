import { File, Paths } from 'expo-file-system';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { device, deviceState } from './device';

const app = deviceState(() => ({ connections: new Set<{ database: DatabaseSync }>() }));

function copyOf(database: DatabaseSync): DatabaseSync {
  const copy = new DatabaseSync(':memory:');
  copy.deserialize(database.serialize());
  return copy;
}

/** A database is in memory, and its file holds its key. So the file can be moved, copied or spoilt like a real one. */
export function databaseNamed(name: string): DatabaseSync {
  const file = new File(Paths.document, 'SQLite', name);
  const key = file.exists ? file.textSync() : null;
  const found = key === null ? undefined : device.databases.get(key);
  if (key !== null && !found) throw new Error('file is not a database');
  if (found && key?.startsWith(`${name} `)) return found;

  const [newKey, database] = [
    `${name} ${device.databases.size}`,
    found ? copyOf(found) : new DatabaseSync(':memory:'),
  ];
  device.databases.set(newKey, database);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.create({ overwrite: true });
  file.writeSync(newKey);
  return database;
}

export const rowsOf = (database: DatabaseSync, sql: string, parameters: unknown = []) =>
  database
    .prepare(sql)
    .all(...(parameters as SQLInputValue[]))
    .map((row) => ({ ...row }));

/** A connection of the running app. */
export function connect(name: string): { database: DatabaseSync } {
  const connection = { database: databaseNamed(name) };
  app.connections.add(connection);
  return connection;
}

/** As at a kill, an open transaction is lost. What is left of the app goes on with a copy that nothing reads. */
export function cutConnections(): void {
  for (const connection of app.connections) {
    const { database } = connection;
    connection.database = copyOf(database);
    if (!database.isTransaction) continue;
    connection.database.exec('BEGIN');
    database.exec('ROLLBACK');
  }
  app.connections.clear();
}
