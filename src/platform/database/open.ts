import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { fileAt } from '../files/location';
import {
  DAMAGED_FOLDER,
  type OpenDamaged,
  type OpenDatabase,
  type SqlConnection,
  type SqlRow,
  type SqlValue,
} from './types';

const NAME = 'library.db';
const SCRATCH_NAME = 'salvage.db';
const PARTS = ['', '-wal', '-shm'];

/** Where expo-sqlite keeps its files, on both systems. */
const databaseFile = (name: string): File => new File(new Directory(Paths.document, 'SQLite'), name);
const damagedFile = (time: string, part: string): File => fileAt(`${DAMAGED_FOLDER}/${time}-${NAME}${part}`);

/** iOS would store a text only up to its first NUL. */
const storable = (value: SqlValue): SqlValue =>
  typeof value === 'string' ? value.replaceAll('\0', '\ufffd') : value;

async function connect(name: string, setUp?: string): Promise<SqlConnection> {
  // Closing would otherwise finalise FTS5's own statements a second time.
  const database = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false });
  try {
    if (setUp) await database.execAsync(setUp);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return {
    execute: (sql, parameters = []) => database.getAllAsync<SqlRow>(sql, parameters.map(storable)),
    close: () => database.closeAsync(),
  };
}

export const openDatabase: OpenDatabase = async ({ setAside }) => {
  const time = String(Date.now());
  for (const part of setAside ? PARTS : []) {
    const file = databaseFile(NAME + part);
    if (file.exists) await file.move(damagedFile(time, part));
  }
  // Apple's plain fsync lets the drive reorder writes, which a power cut during a checkpoint would turn into damage.
  return connect(
    NAME,
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA checkpoint_fullfsync = ON',
  );
};

function removeScratch(): void {
  for (const file of PARTS.map((part) => databaseFile(SCRATCH_NAME + part))) if (file.exists) file.delete();
}

export const openDamaged: OpenDamaged = async (time) => {
  removeScratch();
  for (const part of PARTS) {
    const file = damagedFile(time, part);
    if (file.exists) await file.copy(databaseFile(SCRATCH_NAME + part));
  }
  const connection = await connect(SCRATCH_NAME).catch((error: unknown) => {
    removeScratch();
    throw error;
  });
  return { ...connection, close: () => connection.close().finally(removeScratch) };
};
