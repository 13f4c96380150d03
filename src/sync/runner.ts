import type { Store } from '@/data/store';
import { backoffMs } from '@/domain/backoff';
import { MINUTE_MS, SECOND_MS } from '@/domain/duration';
import { isStorageFull } from '@/platform/files/storage-full';
import { SyncPausedError, type PauseReason } from '@/platform/remote/types';
import { BookFiles, type LocalFiles } from './book-files';
import { syncRecords } from './engine';
import type { Transport } from './transport';

/** Changes are gathered this long, so that a run of page turns is one request. */
const GATHER_MS = 2 * SECOND_MS;
const POLL_MS = 30 * SECOND_MS;

export type SyncStatus = { state: 'syncing' | 'current' } | { state: 'paused'; reason: PauseReason };

/** Decides when to sync: soon after a change, now and then for other devices' changes, and after a failure with backoff. */
export class SyncRunner {
  readonly files: BookFiles;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private dueAt = Infinity;
  /** The server may ask to be left alone until then. */
  private notBefore = 0;
  private running: Promise<void> | null = null;
  private stopped = false;
  private again = false;
  private filesDue = true;
  private failures = 0;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly store: Store,
    private readonly transport: Transport,
    local: LocalFiles,
    private readonly report: (status: SyncStatus) => void,
  ) {
    this.files = new BookFiles(store, local, transport.folder);
    this.unsubscribe = store.subscribe(({ tables, hasUnsent }) => {
      this.filesDue ||= tables.has('book');
      if (!hasUnsent || this.failures > 0) return;
      this.report({ state: 'syncing' });
      this.schedule(GATHER_MS);
    });
    this.report({ state: 'syncing' });
    this.schedule(0);
  }

  /** For when the app comes or goes, the network returns, or the reader asks. */
  now(): void {
    this.filesDue = true;
    this.schedule(0);
  }

  /** Resolves when no round is under way any more. */
  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    this.unsubscribe();
    await this.running;
  }

  private schedule(delayMs: number): void {
    const dueAt = Math.max(Date.now() + delayMs, this.notBefore);
    this.again ||= this.running !== null;
    if (this.stopped || this.running || dueAt >= this.dueAt) return;
    clearTimeout(this.timer);
    this.dueAt = dueAt;
    this.timer = setTimeout(() => (this.running = this.run()), dueAt - Date.now());
  }

  private async run(): Promise<void> {
    this.again = false;
    let status: SyncStatus = { state: 'current' };
    try {
      await syncRecords(this.store, this.transport);
      if (this.filesDue) {
        this.filesDue = false;
        if (!(await this.files.sync())) this.filesDue = true;
      }
      this.failures = 0;
    } catch (error) {
      const paused =
        error instanceof SyncPausedError
          ? error
          : new SyncPausedError(isStorageFull(error) ? 'quota' : 'server');
      if (paused !== error) console.error(error);
      this.notBefore = Date.now() + (paused.retryAfterMs ?? 0);
      this.filesDue = true;
      this.failures++;
      status = { state: 'paused', reason: paused.reason };
    }
    this.running = null;
    this.dueAt = Infinity;
    if (!this.stopped && (this.failures > 0 || !this.again)) this.report(status);
    this.schedule(this.failures > 0 ? backoffMs(this.failures, MINUTE_MS) : this.again ? GATHER_MS : POLL_MS);
  }
}
