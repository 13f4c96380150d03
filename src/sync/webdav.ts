/** Servers disagree about conditional writes, so none are used: a file goes up under a passing name and is then moved. */
import { base64 } from '@scure/base';
import { AuthType, createClient } from 'webdav';
import { MINUTE_MS } from '@/domain/duration';
import { SYNC_FOLDER } from '@/domain/sync-address';
import { SyncPausedError, type PauseReason, type RemoteFolder, type Transfer } from '@/platform/remote/types';

const NOT_FOUND = 404;
const ALREADY_THERE = 405;
const REASONS: Record<number, PauseReason> = {
  401: 'credentials',
  403: 'credentials',
  413: 'quota',
  507: 'quota',
  429: 'busy',
  503: 'busy',
};
const DRAFT = '.part';

export interface WebDavAccount {
  url: string;
  user: string;
  password: string;
}

/** Gives null for the statuses that are expected, and names the cause of any other failure. */
async function request<Result>(
  send: (options: { signal: AbortSignal }) => Promise<Result>,
  ...expected: number[]
): Promise<Result | null> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), 2 * MINUTE_MS);
  try {
    return await send({ signal: timeout.signal });
  } catch (error) {
    const { status, name } = error as Error & { status?: number };
    if (status !== undefined && expected.includes(status)) return null;
    if (name === 'QuotaExceededError') throw error;
    throw new SyncPausedError(status === undefined ? 'unreachable' : (REASONS[status] ?? 'server'));
  } finally {
    clearTimeout(timer);
  }
}

function succeed(status: number): true {
  if (status >= 300) throw Object.assign(new Error(`HTTP ${status}`), { status });
  return true;
}

export function webDavFolder(
  { url, user, password }: WebDavAccount,
  transfer: Transfer,
  deviceId: string,
): RemoteFolder {
  const headers: Record<string, string> = user
    ? { Authorization: `Basic ${base64.encode(new TextEncoder().encode(`${user}:${password}`))}` }
    : {};
  const name = encodeURIComponent(SYNC_FOLDER);
  const root = url.endsWith(`/${name}`) ? url : `${url}/${name}`;
  const client = createClient(root.slice(0, -name.length - 1), { headers, authType: AuthType.None });
  const at = (path: string) => `/${SYNC_FOLDER}/${path}`;

  /** A device has one draft in each folder, so that a killed upload leaves no growing litter. */
  async function put(
    path: string,
    send: (draft: string, options: { signal: AbortSignal }) => Promise<unknown>,
  ): Promise<void> {
    const draft = path.replace(/[^/]*$/, deviceId + DRAFT);
    await request((options) => send(draft, options));
    await request((options) => client.moveFile(at(draft), at(path), options));
  }

  return {
    // Sync lists a folder before it writes there, so this is where a missing one is made.
    async list(folder) {
      const entries = await request((options) => client.getDirectoryContents(at(folder), options), NOT_FOUND);
      for (const path of entries ? [] : ['', folder])
        await request((options) => client.createDirectory(at(path), options), ALREADY_THERE);
      return new Map(
        (entries ?? [])
          .filter(({ type, basename }) => type === 'file' && !basename.endsWith(DRAFT))
          .map(({ basename, size }) => [basename, size]),
      );
    },
    read: (path) =>
      request(
        (options) => client.getFileContents(at(path), { ...options, format: 'text' }) as Promise<string>,
        NOT_FOUND,
      ),
    write: (path, text) => put(path, (draft, options) => client.putFileContents(at(draft), text, options)),
    remove: async (path) =>
      void (await request((options) => client.deleteFile(at(path), options), NOT_FOUND)),
    upload: (path) => put(path, (draft) => transfer.upload(`${root}/${draft}`, headers, path).then(succeed)),
    download: async (path, to, onProgress) =>
      (await request(
        () => transfer.download(`${root}/${path}`, headers, to, onProgress).then(succeed),
        NOT_FOUND,
      )) ?? false,
  };
}
