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

interface PassOptions {
  /** Lists the cloud and tries every failed file now. */
  force: boolean;
  /** False while some records could not be read, since one of them may bring a deleted book back. */
  mayRemove: boolean;
  /** Asked before each file. */
  mayGoOn(): boolean;
  onChange(): void;
}

export class FileSync {
  private readonly queue = new Map<string, PendingFile>();
  private readonly retries = new Map<string, { failure: SyncPausedError; count: number; at: number }>();
  private readonly fetching = new Map<string, Promise<void>>();
  private readonly watchers = new Map<string, (bytes: number) => void>();
  /** The sizes of the cloud's files, by their paths, as last listed. */
  private listed = new Map<string, number | null>();
  private readonly sent: PendingFile[] = [];
  private listedAt = -Infinity;
  private recheckMs = MIN_RECHECK_MS;

  constructor(
    private readonly store: Store,
    private readonly local: LocalFiles,
    private readonly remote: RemoteFolder,
    private readonly now: () => number = () => Date.now(),
  ) {}

  get pending(): PendingFile[] {
    return [...this.queue.values()];
  }

  /** Whether some file was sent that no listing has shown since. */
  get isUnchecked(): boolean {
    return this.sent.length > 0;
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

  /** Transfers whatever is due, each file by itself. Gives the time until the next pass is due. */
  async pass({ force, mayRemove, mayGoOn, onChange }: PassOptions): Promise<number> {
    const [files, here] = await Promise.all([listLibraryFiles(this.store.db), this.listLocal()]);
    const isDue = ({ path }: LibraryFile) => force || (this.retries.get(path)?.at ?? 0) <= this.now();
    this.recheckMs = Math.max(MIN_RECHECK_MS, files.length * SECOND_MS);
    const stale = force || Math.abs(this.now() - this.listedAt) >= this.recheckMs;
    const lists = stale || this.plan(files, here).some(isDue);
    if (lists) await this.listRemote();

    const planned = this.plan(files, here);
    this.queue.clear();
    for (const file of planned) this.queue.set(file.path, file);
    for (const path of this.retries.keys()) if (!this.queue.has(path)) this.retries.delete(path);
    onChange();

    const due = planned.filter(isDue);
    const transferInTurn = async () => {
      for (let file = due.shift(); file && mayGoOn(); file = due.shift()) {
        try {
          await this.transfer(file);
          this.queue.delete(file.path);
          if (file.direction === 'up') this.sent.push(file);
        } catch (error) {
          this.fail(file, asPause(error));
        }
        onChange();
      }
    };
    await Promise.all(Array.from({ length: PARALLEL_TRANSFERS }, transferInTurn));

    if (this.isUnchecked) await this.listRemote();
    for (const file of this.sent.splice(0))
      if (!this.isInCloud(file)) this.fail(file, new SyncPausedError('notKept'));
    if (lists && mayRemove) await this.removeExpired();

    const waits = this.pending.map(({ path }) => (this.retries.get(path)?.at ?? 0) - this.now());
    return Math.max(
      0,
      waits.reduce((a, b) => Math.min(a, b), this.recheckMs),
    );
  }

  private plan(files: ListedFile[], here: Set<string>): PendingFile[] {
    return files.flatMap((file) => {
      const isHere = here.has(file.path);
      if (this.isInCloud(file) && (isHere || !file.prefetched)) return [];
      const failure = this.retries.get(file.path)?.failure ?? null;
      return { ...file, direction: isHere ? 'up' : 'down', failure };
    });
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
    const size = await this.local.size(path);
    if (size === null || !(await isSound(this.local, file))) throw new SyncPausedError('damagedHere');
    await this.remote.upload(path, size);
    if (this.listed.has(damageNote(path))) await this.remote.remove(damageNote(path));
  }

  private async download(file: LibraryFile): Promise<void> {
    const { path } = file;
    const onProgress = (bytes: number) => this.watchers.get(path)?.(bytes);
    const { sound, size } = await receive(this.local, file, (draft) =>
      this.remote.download(path, draft, { onProgress }),
    );
    if (sound) return;
    if (size === null) throw new SyncPausedError('notThere');
    // With another size than the listed one, what came is not the file.
    if (size !== (this.listed.get(path) ?? file.bytes)) throw new SyncPausedError('foreignPage');
    await this.remote.write(damageNote(path), '\n');
    throw new SyncPausedError('damagedThere');
  }

  private fail(file: PendingFile, failure: SyncPausedError): void {
    const count = (this.retries.get(file.path)?.count ?? 0) + 1;
    // Looking whether another device has sent a file costs only a listing.
    const maxMs = failure.reason === 'notThere' ? this.recheckMs / 8 : MAX_RETRY_MS;
    const waitMs = LASTING.includes(failure.reason) ? LASTING_RETRY_MS : backoffMs(count, maxMs);
    this.retries.set(file.path, { failure, count, at: this.now() + Math.max(waitMs, failure.retryAfterMs) });
    this.queue.set(file.path, { ...file, failure });
  }

  private async listLocal(): Promise<Set<string>> {
    const paths = new Set<string>();
    for (const folder of [BOOKS_FOLDER, COVERS_FOLDER])
      for (const name of await this.local.list(folder)) paths.add(`${folder}/${name}`);
    return paths;
  }

  private async listRemote(): Promise<void> {
    const listed = new Map<string, number | null>();
    for (const folder of [BOOKS_FOLDER, COVERS_FOLDER])
      for (const [name, size] of await this.remote.list(folder)) listed.set(`${folder}/${name}`, size);
    [this.listed, this.listedAt] = [listed, this.now()];
  }

  private async removeExpired(): Promise<void> {
    const deletedAt = await listDeletedFiles(this.store.db);
    for (const path of this.listed.keys()) {
      if (this.now() - (deletedAt.get(fileIdOf(path)) ?? Infinity) < KEEP_DELETED_MS) continue;
      // A file that stays only takes up room, and the next listing finds it again.
      await this.remote.remove(path).catch(() => {});
      this.listed.delete(path);
    }
  }
}
