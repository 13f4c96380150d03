import { openDatabaseAsync } from 'expo-sqlite';
import type { OpenDatabase, SqlRow } from './types';

export const openDatabase: OpenDatabase = async () => {
  // Closing would otherwise finalise FTS5's own statements a second time.
  const database = await openDatabaseAsync('library.db', { finalizeUnusedStatementsBeforeClosing: false });
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return {
    execute: (sql, parameters = []) => database.getAllAsync<SqlRow>(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
};
