export type PauseReason =
  | 'offline'
  | 'unreachable'
  | 'credentials'
  | 'quota'
  | 'permission'
  | 'account'
  | 'accountChanged'
  | 'removed'
  | 'busy'
  | 'newerFormat'
  | 'server';

/** Sync can't go on for now. Changes stay in the queue. */
export class SyncPausedError extends Error {
  override name = 'SyncPausedError';

  constructor(
    readonly reason: PauseReason,
    readonly retryAfterMs?: number,
  ) {
    super(reason);
  }
}

/** A folder in the reader's cloud. A path is `folder/name`, and a file is there whole or not at all. */
export interface RemoteFolder {
  /** The files' sizes by their names. A size is null where the file has not been fetched to this device. */
  list(folder: string): Promise<Map<string, number | null>>;
  /** Null when there is no such file. */
  read(path: string): Promise<string | null>;
  write(path: string, text: string): Promise<void>;
  remove(path: string): Promise<void>;
  /** Sends the app's own file of the same path. */
  upload(path: string): Promise<void>;
  /** Fetches a file to a path among the app's own. False when there is no such file. */
  download(path: string, to: string, onProgress: (bytes: number) => void): Promise<boolean>;
}

/** Moves large files over HTTP without holding them in memory. Each gives the response's status. */
export interface Transfer {
  upload(url: string, headers: Record<string, string>, path: string): Promise<number>;
  download(
    url: string,
    headers: Record<string, string>,
    path: string,
    onProgress: (bytes: number) => void,
  ): Promise<number>;
}

/** A folder that the system or another program keeps in step with a cloud. */
export interface SyncedFolders {
  readonly available: boolean;
  /** Asks the reader for one. Gives its name, or null if they cancel. */
  choose(): Promise<string | null>;
  /** Asks again for the right to use it, which a browser takes back. */
  allow(): Promise<void>;
  open(): RemoteFolder;
}

export interface CloudRecord {
  type: string;
  name: string;
  payload: string;
  /** CloudKit's own fields of the record as last seen, which say what a save is based on. */
  system: string | null;
}

/** CloudKit's private database, as the app's native module offers it. A failure has CloudKit's name for it as `code`. */
export interface CloudKit {
  /** Null when nobody is signed in. */
  account(): Promise<string | null>;
  ensureZone(): Promise<void>;
  fetchChanges(token: string | null): Promise<{ records: CloudRecord[]; token: string; more: boolean }>;
  /** `conflicts` are the server's versions of the records that had changed. */
  save(records: CloudRecord[]): Promise<{ saved: CloudRecord[]; conflicts: CloudRecord[] }>;
}
