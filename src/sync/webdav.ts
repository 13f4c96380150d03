/**
 * Servers disagree about conditional writes, so none are used: a file goes up as a draft, is measured there, and is
 * then moved into place. A status of 200 proves nothing, since a hotel's login page answers everything with it.
 */
import { base64 } from '@scure/base';
import { parseXML } from 'webdav';
import { HOUR_MS, SECOND_MS } from '@/domain/duration';
import { SYNC_FOLDER } from '@/domain/sync-address';
import { isStorageFull } from '@/platform/files/storage-full';
import {
  SyncPausedError,
  type PauseReason,
  type RemoteFolder,
  type Transfer,
  type Watch,
} from '@/platform/remote/types';

const MOVED = [201, 204];
const NOT_FOUND = 404;
const ALREADY_THERE = 405;
const REASONS: Record<number, PauseReason> = {
  401: 'credentials',
  403: 'forbidden',
  413: 'tooLarge',
  423: 'busy',
  429: 'busy',
  507: 'quota',
  511: 'foreignPage',
};
const READ_ATTEMPTS = 3;
/** Not `.part`, which Nextcloud and ownCloud refuse: https://github.com/nextcloud/server/issues/49916 */
const DRAFT = '.upload';

export interface WebDavAccount {
  url: string;
  user: string;
  password: string;
}

interface Answer {
  status: number;
  body: Uint8Array;
}

/** Throws for a status that is neither a success nor among the expected ones. */
function check(status: number, expected: number[] = [], retryAfter: string | null = null): number {
  if (status < 300 || expected.includes(status)) return status;
  throw new SyncPausedError(REASONS[status] ?? (status >= 500 ? 'down' : 'server'), {
    detail: `HTTP ${status}`,
    retryAfterMs: Math.min(HOUR_MS, (Number(retryAfter) || 0) * SECOND_MS),
  });
}

function asUnreachable(error: unknown): never {
  throw isStorageFull(error) ? error : new SyncPausedError('unreachable');
}

/** Reading changes nothing, so a passing fault is simply tried again. */
async function retrying<Result>(read: () => Promise<Result>, watch?: Watch): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await read();
    } catch (error) {
      const passing =
        error instanceof SyncPausedError &&
        ['unreachable', 'down'].includes(error.reason) &&
        !error.retryAfterMs;
      if (!passing || attempt === READ_ATTEMPTS || watch?.signal.aborted) throw error;
    }
  }
}

async function sizesIn(body: Uint8Array): Promise<Map<string, number>> {
  try {
    const { multistatus } = await parseXML(new TextDecoder().decode(body));
    return new Map(
      multistatus.response.flatMap(({ href, propstat }) => {
        const name = href.split('/').pop();
        const size = parseInt(String(propstat?.prop.getcontentlength), 10);
        return name && size >= 0 ? [[decodeURIComponent(name), size] as const] : [];
      }),
    );
  } catch {
    throw new SyncPausedError('foreignPage');
  }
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
  const at = (path: string) => `${root}/${path.split('/').map(encodeURIComponent).join('/')}`;
  const draftsInUse = new Set<string>();

  async function send(
    path: string,
    init: RequestInit,
    watch?: Watch,
    ...expected: number[]
  ): Promise<Answer> {
    const response = await fetch(at(path), {
      ...transfer.fresh,
      ...init,
      headers: { ...headers, ...transfer.fresh.headers, ...init.headers },
      signal: watch?.signal,
    }).catch(asUnreachable);
    watch?.onProgress(0);
    const body = new Uint8Array(await response.arrayBuffer().catch(asUnreachable));
    return { status: check(response.status, expected, response.headers.get('Retry-After')), body };
  }

  /** The sizes of a folder's files, or of one file. Null when there is none such. */
  async function find(path: string, depth: '0' | '1', watch?: Watch): Promise<Map<string, number> | null> {
    const ask = () => send(path, { method: 'PROPFIND', headers: { Depth: depth } }, watch, NOT_FOUND);
    const { status, body } = await retrying(ask, watch);
    return status === NOT_FOUND ? null : sizesIn(body);
  }

  async function expectSize(path: string, size: number, watch?: Watch): Promise<void> {
    const [found] = (await find(path, '0', watch))?.values() ?? [];
    if (found !== size) throw new SyncPausedError('notKept');
  }

  async function put(
    path: string,
    size: number,
    fill: (draft: string) => Promise<unknown>,
    watch?: Watch,
  ): Promise<void> {
    const draft = `${path}.${deviceId}${DRAFT}`;
    draftsInUse.add(draft);
    try {
      await fill(draft);
      await expectSize(draft, size, watch);
      const move = { method: 'MOVE', headers: { Destination: at(path), Overwrite: 'T' } };
      if (!MOVED.includes((await send(draft, move, watch)).status)) await expectSize(path, size, watch);
    } finally {
      draftsInUse.delete(draft);
    }
  }

  const remove = async (path: string, watch?: Watch) =>
    void (await send(path, { method: 'DELETE' }, watch, NOT_FOUND));

  return {
    // Sync lists a folder before it writes there, so this is where a missing one is made.
    async list(folder, watch) {
      const sizes = await find(`${folder}/`, '1', watch);
      for (const path of sizes ? [] : ['', `${folder}/`])
        await send(path, { method: 'MKCOL' }, watch, ALREADY_THERE);
      const found = [...(sizes ?? [])];
      for (const [file] of found)
        if (file.endsWith(deviceId + DRAFT) && !draftsInUse.has(`${folder}/${file}`))
          // What a failed upload left is only litter, and the next listing tries again.
          await remove(`${folder}/${file}`, watch).catch(() => {});
      return new Map(found.filter(([file]) => !file.endsWith(DRAFT)));
    },
    async read(path, watch) {
      const { status, body } = await retrying(() => send(path, { method: 'GET' }, watch, NOT_FOUND), watch);
      return status === NOT_FOUND ? null : body;
    },
    write(path, text, watch) {
      const size = new TextEncoder().encode(text).length;
      const init = { method: 'PUT', body: text, headers: { 'Content-Type': 'application/octet-stream' } };
      return put(path, size, (draft) => send(draft, init, watch), watch);
    },
    remove,
    upload(path, size, watch) {
      const fill = async (draft: string) =>
        check(await transfer.upload(at(draft), headers, path, watch).catch(asUnreachable));
      return put(path, size, fill, watch);
    },
    async download(path, to, watch) {
      const status = await transfer.download(at(path), headers, to, watch).catch(asUnreachable);
      return check(status, [NOT_FOUND]) !== NOT_FOUND;
    },
  };
}
