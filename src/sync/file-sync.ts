/**
 * Keeps the books and covers in the cloud in step with the records. It remembers nothing between runs of the app: a
 * file counts as sent only while the cloud lists it at its size, so one that goes missing is sent again.
 */
import type { Store } from '@/data/store';
import {
  fileIdOf,
  listDeletedFiles,
  listLibraryFiles,
  type LibraryFile,
  type ListedFile,
} from '@/data/sync/library-files';
import { backoffMs } from '@/domain/backoff';
import { BOOKS_FOLDER, COVERS_FOLDER } from '@/domain/book-files';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/duration';
import { SyncPausedError, type PauseReason, type RemoteFolder } from '@/platform/remote/types';
import { asPause } from './failure';
import { isSound, receive, type LocalFiles } from './receive';

/** A browser opens six connections to a server, and the records need some of them. */
const PARALLEL_TRANSFERS = 3;
const KEEP_DELETED_MS = 30 * DAY_MS;
/** The cloud is listed again after this long, or after a second for each file, since a listing grows with the library. */
const MIN_RECHECK_MS = 2 * MINUTE_MS;
const MAX_RETRY_MS = 5 * MINUTE_MS;
/** Trying again soon would not help with these. */
const LASTING: PauseReason[] = ['tooLarge', 'damagedHere'];
const LASTING_RETRY_MS = 30 * MINUTE_MS;

/** A device that finds a file damaged in the cloud leaves this beside it, so that one with a sound copy sends that. */
const damageNote = (path: string): string => `${path}.damaged`;

export interface PendingFile extends ListedFile {
  direction: 'up' | 'down';
  /** Why the last try failed. Null before the first. */
  failure: SyncPausedError | null;
}

interface FileSyncHost {
  store: Store;
  local: LocalFiles;
  remote: RemoteFolder;
  /** Asked before each file. */
  mayGoOn(): boolean;
  onChange(): void;
  /** Some transfers have ended, and a pass has to check them. */
  onTransferred(): void;
}

interface PassOptions {
  /** Lists the cloud, and tries every failed file afresh. */
  force: boolean;
  /** Also looks for damage in the files on this device. */
  thorough: boolean;
  /** False while some records could not be read, since one of them may bring a deleted book back. */
  mayRemove: boolean;
}

export class FileSync {
  /** Every file that is waiting, under way or has failed, by its path. */
  private readonly queue = new Map<string, PendingFile>();
  private waiting: PendingFile[] = [];
  private readonly underWay = new Map<string, Promise<void>>();
  /** The files that were transferred since the last pass began. */
  private readonly transferred = new Map<string, PendingFile>();
  private readonly retries = new Map<string, { failure: SyncPausedError; count: number; at: number }>();
  private readonly damagedHere = new Set<string>();
  private readonly fetching = new Map<string, Promise<void>>();
  private readonly watchers = new Map<string, (bytes: number) => void>();
  /** The sizes of the cloud's files, by their paths, as last listed. */
  private listed = new Map<string, number | null>();
  private listedAt = -Infinity;
  private recheckMs = MIN_RECHECK_MS;

  constructor(private readonly host: FileSyncHost) {}

  get pending(): PendingFile[] {
    return [...this.queue.values()];
  }

  /** Whether some file was transferred that no pass has checked since. */
  get isUnchecked(): boolean {
    return this.transferred.size > 0;
  }

  /** Resolves when no transfer of a pass is under way. */
  async idle(): Promise<void> {
    while (this.underWay.size > 0) await Promise.all(this.underWay.values());
  }

  /** Fetches a file, also over a damaged one. Rejects with the cause if no sound copy came. */
  fetch(file: LibraryFile, onProgress?: (bytes: number) => void): Promise<void> {
    const { path } = file;
    if (onProgress) this.watchers.set(path, onProgress);
    const fetching =
      this.fetching.get(path) ??
      this.download(file).finally(() => [this.fetching, this.watchers].forEach((map) => map.delete(path)));
    this.fetching.set(path, fetching);
    return fetching;
  }

  /** Finds what has to be transferred and sets it going, without waiting for it. Gives the time until the next pass is due. */
  async pass({ force, thorough, mayRemove }: PassOptions): Promise<number> {
    const toCheck = [...this.transferred.values()];
    const [files, here] = await Promise.all([listLibraryFiles(this.host.store.db), this.listLocal()]);
    if (thorough) await this.findDamaged(files.filter(({ path }) => here.has(path)));
    if (force)
      for (const path of this.retries.keys()) if (!this.underWay.has(path)) this.retries.delete(path);
    this.recheckMs = Math.max(MIN_RECHECK_MS, files.length * SECOND_MS);
    const lists =
      force ||
      Math.abs(Date.now() - this.listedAt) >= this.recheckMs ||
      toCheck.some(({ direction }) => direction === 'up') ||
      (this.waiting.length === 0 && this.plan(files, here).some((file) => this.isDue(file)));
    if (lists) await this.listRemote();

    for (const file of toCheck) {
      this.transferred.delete(file.path);
      if (file.direction === 'up' && !this.isInCloud(file)) this.fail(file, new SyncPausedError('notKept'));
    }
    this.queue.clear();
    for (const file of this.plan(files, here))
      if (!this.transferred.has(file.path)) this.queue.set(file.path, file);
    for (const path of this.retries.keys())
      if (!this.queue.has(path) && !this.transferred.has(path)) this.retries.delete(path);
    const due = this.pending.filter((file) => this.isDue(file));
    this.waiting = [...due.filter(({ failure }) => !failure), ...due.filter(({ failure }) => failure)];
    this.startTransfers();
    if (lists && mayRemove) await this.removeExpired();

    const waits = [...this.retries.values()].map(({ at }) => at - Date.now()).filter((ms) => ms > 0);
    // A retry that fell due during this pass is found by the next.
    const overdue = this.pending.some((file) => this.isDue(file)) && this.waiting.length === 0;
    return waits.reduce((a, b) => Math.min(a, b), overdue ? SECOND_MS : this.recheckMs);
  }

  private isDue({ path }: LibraryFile): boolean {
    return !this.underWay.has(path) && (this.retries.get(path)?.at ?? 0) <= Date.now();
  }

  private startTransfers(): void {
    while (this.underWay.size < PARALLEL_TRANSFERS && this.host.mayGoOn()) {
      const file = this.waiting.shift();
      if (!file) return;
      const ended = this.transfer(file).then(
        () => void (this.queue.delete(file.path), this.transferred.set(file.path, file)),
        (error: unknown) => this.fail(file, asPause(error)),
      );
      const next = () => {
        this.underWay.delete(file.path);
        const wasLast = this.waiting.length === 0;
        this.startTransfers();
        this.host.onChange();
        if (wasLast) this.host.onTransferred();
      };
      this.underWay.set(file.path, ended.then(next));
    }
  }

  private plan(files: ListedFile[], here: Set<string>): PendingFile[] {
    return files.flatMap((file) => {
      const repairs = this.damagedHere.has(file.path) && this.isInCloud(file);
      const isHere = here.has(file.path) && !repairs;
      if (!repairs && this.isInCloud(file) && (isHere || !file.prefetched)) return [];
      const failure = this.retries.get(file.path)?.failure ?? null;
      return { ...file, direction: isHere ? 'up' : 'down', failure };
    });
  }

  /** A book is only measured, since hashing a whole library would take minutes. */
  private async findDamaged(files: LibraryFile[]): Promise<void> {
    const { local } = this.host;
    this.damagedHere.clear();
    for (const file of files) {
      const sound = file.hash ? (await local.size(file.path)) === file.bytes : await isSound(local, file);
      if (!sound) this.damagedHere.add(file.path);
    }
  }

  private isInCloud({ path, bytes }: LibraryFile): boolean {
    const size = this.listed.get(path);
    if (size === undefined || this.listed.has(damageNote(path))) return false;
    return size === null || (bytes === null ? size > 0 : size === bytes);
  }

  private async transfer(file: PendingFile): Promise<void> {
    const { path, direction } = file;
    if (direction === 'down') {
      if (this.isInCloud(file)) return this.fetch(file);
      throw new SyncPausedError(this.listed.has(path) ? 'damagedThere' : 'notThere');
    }
    const size = await this.host.local.size(path);
    if (size === null || !(await isSound(this.host.local, file))) throw new SyncPausedError('damagedHere');
    await this.host.remote.upload(path, size);
    if (this.listed.has(damageNote(path))) await this.host.remote.remove(damageNote(path));
  }

  private async download(file: LibraryFile): Promise<void> {
    const { path } = file;
    const onProgress = (bytes: number) => this.watchers.get(path)?.(bytes);
    const { sound, size } = await receive(this.host.local, file, (draft) =>
      this.host.remote.download(path, draft, { onProgress }),
    );
    if (sound) return void this.damagedHere.delete(path);
    if (size === null) throw new SyncPausedError('notThere');
    // With another size than the listed one, what came is not the file.
    if (size !== (this.listed.get(path) ?? file.bytes)) throw new SyncPausedError('foreignPage');
    await this.host.remote.write(damageNote(path), '\n');
    throw new SyncPausedError('damagedThere');
  }

  private fail(file: PendingFile, failure: SyncPausedError): void {
    const count = (this.retries.get(file.path)?.count ?? 0) + 1;
    // Looking whether another device has sent a file costs only a listing.
    const maxMs = failure.reason === 'notThere' ? this.recheckMs / 8 : MAX_RETRY_MS;
    const waitMs = LASTING.includes(failure.reason) ? LASTING_RETRY_MS : backoffMs(count, maxMs);
    this.retries.set(file.path, { failure, count, at: Date.now() + Math.max(waitMs, failure.retryAfterMs) });
    this.queue.set(file.path, { ...file, failure });
  }

  private async listLocal(): Promise<Set<string>> {
    const paths = new Set<string>();
    for (const folder of [BOOKS_FOLDER, COVERS_FOLDER])
      for (const name of await this.host.local.list(folder)) paths.add(`${folder}/${name}`);
    return paths;
  }

  private async listRemote(): Promise<void> {
    const listed = new Map<string, number | null>();
    for (const folder of [BOOKS_FOLDER, COVERS_FOLDER])
      for (const [name, size] of await this.host.remote.list(folder)) listed.set(`${folder}/${name}`, size);
    [this.listed, this.listedAt] = [listed, Date.now()];
  }

  private async removeExpired(): Promise<void> {
    const deletedAt = await listDeletedFiles(this.host.store.db);
    for (const path of this.listed.keys()) {
      if (Date.now() - (deletedAt.get(fileIdOf(path)) ?? Infinity) < KEEP_DELETED_MS) continue;
      // A file that stays only takes up room, and the next listing finds it again.
      await this.host.remote.remove(path).catch(() => {});
      this.listed.delete(path);
    }
  }
}
