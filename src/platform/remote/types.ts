export type PauseReason =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'down'
  | 'busy'
  | 'foreignPage'
  | 'credentials'
  | 'forbidden'
  | 'quota'
  | 'deviceFull'
  | 'permission'
  | 'account'
  | 'accountChanged'
  | 'removed'
  | 'newerFormat'
  | 'damagedLog'
  | 'tooLarge'
  | 'notKept'
  | 'notThere'
  | 'damagedThere'
  | 'damagedHere'
  | 'server'
  | 'unexpected';

/** Sync, or the transfer of one file, can't go on for now. Nothing leaves the queue. */
export class SyncPausedError extends Error {
  override name = 'SyncPausedError';
  /** Shown with the reason: a status code, a file's name, or another error's words. */
  readonly detail: string;
  readonly retryAfterMs: number;

  constructor(
    readonly reason: PauseReason,
    { detail = '', retryAfterMs = 0 } = {},
  ) {
    super(reason);
    this.detail = detail;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Lets the caller stop a request, and see that it is still moving. */
export interface Watch {
  signal: AbortSignal;
  onProgress(bytes: number): void;
}

/** A folder in the reader's cloud. A path is `folder/name`, and a file is there whole or not at all. */
export interface RemoteFolder {
  /** How long a call may show no progress, for a folder that can't report any. */
  readonly patienceMs?: number;
  /** The files' sizes by their names. A size is null where the file has not been fetched to this device. */
  list(folder: string, watch?: Watch): Promise<Map<string, number | null>>;
  /** Null when there is no such file. */
  read(path: string, watch?: Watch): Promise<Uint8Array | null>;
  write(path: string, text: string, watch?: Watch): Promise<void>;
  remove(path: string, watch?: Watch): Promise<void>;
  /** Sends the app's own file of the same path, which has this many bytes. */
  upload(path: string, size: number, watch?: Watch): Promise<void>;
  /** Fetches a file to a path among the app's own. False when there is no such file. */
  download(path: string, to: string, watch?: Partial<Watch>): Promise<boolean>;
}

/** Moves large files over HTTP without holding them in memory. Each gives the response's status. */
type Move = (
  url: string,
  headers: Record<string, string>,
  path: string,
  watch?: Partial<Watch>,
) => Promise<number>;

export interface Transfer {
  upload: Move;
  download: Move;
  /** What `fetch` needs here so that no answer comes from a cache, or by another account's cookie. */
  fresh: RequestInit & { headers?: Record<string, string> };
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
