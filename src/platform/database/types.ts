export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. A statement's changes are on disk once it, or its COMMIT, has answered. */
export interface SqlConnection {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface OpenOptions {
  /** Takes the database from another tab that has it open. */
  takeOver: boolean;
  /** Another tab has taken the database, and waits for this connection to close. */
  onTakenOver(): void;
}

export type OpenDatabase = (options: OpenOptions) => Promise<SqlConnection>;

export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';

  constructor(readonly reason: 'otherTab' | 'insecure' | 'noStorage' | 'newerVersion') {
    super(reason);
  }
}
