import { DatabaseSync } from 'node:sqlite';

export function nodeConnection(path = ':memory:') {
  const database = new DatabaseSync(path);
  return {
    execute: async (sql, parameters = []) =>
      database
        .prepare(sql)
        .all(...parameters)
        .map((row) => ({ ...row })),
    close: async () => database.close(),
  };
}
