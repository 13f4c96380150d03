import type { Change, Store } from '@/data/store';
import { backoffMs } from '@/domain/backoff';
import { SECOND_MS } from '@/domain/duration';
import type { SyncPausedError } from '@/platform/remote/types';
import { connect, syncRecords } from './engine';
import { asPause } from './failure';
import { FileSync, type PendingFile } from './file-sync';
import { createLimit } from './limit';
import type { LocalFiles } from './receive';
import { Repeater } from './repeater';
import type { CreateTransport, PullOptions, Transport } from './transport';

/** Changes are gathered this long, so that a run of page turns is one request. */
const GATHER_MS = 2 * SECOND_MS;
/** Hundreds of files can end within this time, and are reported together. */
const REPORT_MS = 100;
const POLL_MS = 30 * SECOND_MS;
/** After this many failed rounds in a row, a change no longer starts one of its own. */
const OUTAGE_ROUNDS = 3;

export interface SyncStatus {
  /** `current` means that every record and file is in the cloud and was checked there. `partial` lacks only files. */
  state: 'syncing' | 'current' | 'partial' | 'paused';
  /** Why it is paused. */
  problem: SyncPausedError | null;
  files: PendingFile[];
}

interface RunnerOptions {
  store: Store;
  transport: CreateTransport;
  local: LocalFiles;
  report(status: SyncStatus): void;
  /** How long a request may go without progress. */
  patienceMs?: number;
}

/** Counts how often some work was called for, and up to which count it has been done. */
const newDemand = () => ({ made: 1, met: 0, failures: 0, problem: null as SyncPausedError | null });

/**
 * Decides when to sync: soon after a change, now and then for other devices' changes, and after a failure with backoff.
 * Records and files each have a loop of their own, so that records never wait behind a book.
 */
export class SyncRunner {
  readonly files: FileSync;
  private readonly stopping = new AbortController();
  private readonly transport: Transport;
  private readonly recordLoop = new Repeater(() => this.runRecords());
  private readonly fileLoop = new Repeater(() => this.runFiles());
  private readonly recordWork = newDemand();
  private readonly fileWork = newDemand();
  private readonly unsubscribe: () => void;
  /** What the reader has asked of the next round. */
  private asked: PullOptions | null = null;
  private answering = false;
  /** What is called for in the next pass over the files. */
  private nextPass = { force: false, thorough: false };
  /** Whether the last round of records got through. Files wait for that, since it also finds a change of account. */
  private connected = false;
  /** The server may ask to be left alone until then. */
  private notBefore = 0;
  private reportTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RunnerOptions) {
    const { store, transport, local, patienceMs } = options;
    this.transport = connect(store, transport, createLimit(this.stopping.signal, patienceMs));
    this.files = new FileSync({
      store,
      local,
      remote: this.transport.folder,
      mayGoOn: () => this.connected && !this.stopping.signal.aborted,
      onChange: () => this.reportSoon(),
      onTransferred: () => this.fileLoop.runWithin(0),
    });
    this.unsubscribe = store.subscribe((change) => this.onChange(change));
    this.recordLoop.runWithin(0);
    this.report();
  }

  /** For when the app comes or goes, or the network returns. */
  wake(): void {
    // A network that has just returned often fails once more, and that must not cost a long wait.
    this.recordWork.failures = 0;
    this.recordLoop.runWithin(0);
  }

  /** The reader asks: everything is checked in the cloud, and whatever failed is tried again. */
  syncNow({ skipDamaged = false } = {}): void {
    if (Date.now() < this.notBefore) return;
    this.asked = { thorough: true, skipDamaged };
    this.wake();
    this.report();
  }

  /** Cuts off every request, and resolves when nothing is under way any more. */
  async stop(): Promise<void> {
    this.unsubscribe();
    this.stopping.abort();
    await Promise.all([this.recordLoop.stop(), this.fileLoop.stop(), this.files.idle()]);
  }

  private onChange({ tables, hasUnsent }: Change): void {
    if (tables.has('book') || tables.has('edition')) {
      this.fileWork.made++;
      if (hasUnsent) this.fileLoop.runWithin(GATHER_MS);
    }
    if (hasUnsent) {
      this.recordWork.made++;
      if (this.connected || this.recordWork.failures < OUTAGE_ROUNDS) this.recordLoop.runWithin(GATHER_MS);
    }
    this.report();
  }

  private async runRecords(): Promise<number> {
    if (Date.now() < this.notBefore) return this.notBefore - Date.now();
    const { recordWork: work, asked, connected: wasConnected } = this;
    const { made } = work;
    [this.asked, this.answering] = [null, asked !== null];
    try {
      const { lost, unread } = await syncRecords(this.options.store, this.transport, asked ?? {});
      [work.met, work.problem, this.connected] = [made, unread ?? null, true];
      if (asked || lost || !wasConnected) {
        this.nextPass = { force: true, thorough: this.nextPass.thorough || asked !== null };
        this.fileWork.made++;
      }
      if (this.fileWork.met < this.fileWork.made) this.fileLoop.runWithin(0);
    } catch (error) {
      [work.problem, this.connected] = [asPause(error), false];
      this.notBefore = Date.now() + work.problem.retryAfterMs;
    }
    this.answering = false;
    work.failures = work.problem ? work.failures + 1 : 0;
    this.report();
    return work.problem ? backoffMs(work.failures, POLL_MS) : POLL_MS;
  }

  private async runFiles(): Promise<number> {
    // The round of records that gets through starts this loop again.
    if (!this.connected) return Infinity;
    const { fileWork: work, nextPass } = this;
    const { made } = work;
    let delayMs: number;
    this.nextPass = { force: false, thorough: false };
    try {
      delayMs = await this.files.pass({
        ...nextPass,
        mayRemove: this.recordWork.problem === null,
      });
      [work.met, work.problem, work.failures] = [made, null, 0];
    } catch (error) {
      work.problem = asPause(error);
      if (!this.nextPass.force) this.nextPass = nextPass;
      delayMs = backoffMs(++work.failures, POLL_MS);
    }
    this.report();
    return delayMs;
  }

  private reportSoon(): void {
    this.reportTimer ??= setTimeout(() => this.report(), REPORT_MS);
  }

  private report(): void {
    clearTimeout(this.reportTimer);
    this.reportTimer = undefined;
    if (this.stopping.signal.aborted) return;
    const { recordWork, fileWork } = this;
    const files = this.files.pending;
    const answering = this.asked !== null || this.answering;
    const problem = answering ? null : (recordWork.problem ?? fileWork.problem);
    const working =
      answering ||
      [recordWork, fileWork].some(({ made, met }) => met < made) ||
      this.files.isUnchecked ||
      files.some(({ failure }) => !failure);
    const state = problem ? 'paused' : working ? 'syncing' : files.length > 0 ? 'partial' : 'current';
    this.options.report({ state, problem, files });
  }
}
