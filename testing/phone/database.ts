import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { device, deviceState } from './device';

const app = deviceState(() => ({ connections: new Set<{ database: DatabaseSync }>() }));

export function databaseNamed(name: string): DatabaseSync {
  const database = device.databases.get(name) ?? new DatabaseSync(':memory:');
  device.databases.set(name, database);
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
    connection.database = new DatabaseSync(':memory:');
    connection.database.deserialize(database.serialize());
    if (!database.isTransaction) continue;
    connection.database.exec('BEGIN');
    database.exec('ROLLBACK');
  }
  app.connections.clear();
}
