export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;
export type Statement = [sql: string, parameters?: readonly SqlValue[]];

/** One SQLite connection. A statement's changes are on disk once it, or its COMMIT, has answered. */
export interface SqlConnection {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Runs statements in order until one fails, and gives the last one's rows. In a browser that takes one message. */
  executeAll?(statements: Statement[]): Promise<SqlRow[]>;
  close(): Promise<void>;
  /** Closes without the tidying up that would change a damaged database, where the platform can. */
  abandon?(): Promise<void>;
}

export interface OpenOptions {
  /** Takes the database from another tab that has it open. */
  takeOver: boolean;
  /** Another tab has taken the database, and waits for this connection to close. */
  onTakenOver(): void;
  /** Moves the database's files to the damaged folder, and opens a new, empty one. */
  setAside: boolean;
}

export type OpenDatabase = (options: OpenOptions) => Promise<SqlConnection>;

/** Each file there is named `time-name`, by the time at which it was set aside. */
export const DAMAGED_FOLDER = 'damaged';

/** Opens a scratch copy of the database that was set aside at some time. What was set aside stays as it is. */
export type OpenDamaged = (time: string) => Promise<SqlConnection>;

export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';

  constructor(readonly reason: 'otherTab' | 'insecure' | 'noStorage' | 'newerVersion' | 'damaged') {
    super(reason);
  }
}

const DAMAGE =
  /SQLITE_CORRUPT|SQLITE_NOTADB|image is malformed|malformed database schema|is not a database|unsupported file format/;

export const isDamage = (error: unknown): boolean =>
  error instanceof DatabaseUnavailableError ? error.reason === 'damaged' : DAMAGE.test(String(error));
