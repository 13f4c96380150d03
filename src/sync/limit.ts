/** Every call to a remote passes through here, so that none can hang for ever and all end when sync is turned off. */
import { SECOND_MS } from '@/domain/duration';
import { SyncPausedError, type RemoteFolder, type Watch } from '@/platform/remote/types';

/** How long a call may go without any progress. */
const PATIENCE_MS = 20 * SECOND_MS;
const MAX_DOUBLINGS = 3;

interface LimitOptions {
  patienceMs?: number;
  /** Names a call that may be slow rather than dead. Each time that it runs out of time, it gets twice as long. */
  key?: string;
}

export type Limit = <Result>(
  work: (watch: Watch) => Promise<Result>,
  options?: LimitOptions,
) => Promise<Result>;

export function createLimit(stop: AbortSignal, usualPatienceMs = PATIENCE_MS): Limit {
  const timeouts = new Map<string | undefined, number>();

  return async (work, { key, patienceMs = usualPatienceMs } = {}) => {
    stop.throwIfAborted();
    const doublings = timeouts.get(key) ?? 0;
    const request = new AbortController();
    const { signal } = request;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let ended = false;

    function onTimeout(): void {
      if (key) timeouts.set(key, Math.min(doublings + 1, MAX_DOUBLINGS));
      request.abort(new SyncPausedError('timeout'));
    }
    function onProgress(): void {
      clearTimeout(timer);
      if (!ended) timer = setTimeout(onTimeout, patienceMs * 2 ** doublings);
    }
    const onStop = () => request.abort(stop.reason);

    stop.addEventListener('abort', onStop);
    onProgress();
    try {
      // A call into the system can't be aborted, so it is left behind.
      const aborted = new Promise<never>((_, reject) =>
        signal.addEventListener('abort', () => reject(signal.reason)),
      );
      return await Promise.race([aborted, work({ signal, onProgress })]);
    } finally {
      ended = true;
      clearTimeout(timer);
      stop.removeEventListener('abort', onStop);
    }
  };
}

export function limitedFolder(folder: RemoteFolder, limit: Limit): RemoteFolder {
  const call = <Result>(key: string | undefined, work: (watch: Watch) => Promise<Result>) =>
    limit(work, { key, patienceMs: folder.patienceMs });
  return {
    // The log's listing is always short, and it is how a round finds out that the server is back.
    list: (name) => call(name === 'log' ? undefined : name, (watch) => folder.list(name, watch)),
    read: (path) => call(path, (watch) => folder.read(path, watch)),
    write: (path, text) => call('write', (watch) => folder.write(path, text, watch)),
    remove: (path) => call(undefined, (watch) => folder.remove(path, watch)),
    upload: (path, size) => call(path, (watch) => folder.upload(path, size, watch)),
    download: (path, to, { onProgress } = {}) =>
      call(path, (watch) =>
        folder.download(path, to, {
          signal: watch.signal,
          onProgress(bytes) {
            watch.onProgress(bytes);
            onProgress?.(bytes);
          },
        }),
      ),
  };
}
