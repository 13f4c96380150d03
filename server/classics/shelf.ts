import type { Stats } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE_MS } from '@/domain/duration';
import type { Settings } from '../settings';
import { editionNames, fetchFromMirror, MAX_ILLUSTRATED_BYTES } from './mirror';
import { isSoundZip } from './sound-zip';
import type { Transfer } from './transfer';

/** How long the reason for a cut transfer is kept for the reader who asks again. */
const FAILURE_KEPT_MS = MINUTE_MS;

const statOf = (path: string): Promise<Stats | null> =>
  stat(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return null;
    throw error;
  });

const versionOf = ({ size, mtime }: Stats): string => `${size} ${mtime.getTime()}`;

/** The search for one book's file. */
export interface Search {
  path: Promise<string>;
  /** Set once the mirror has begun to answer. */
  transfer?: Transfer;
}

/** The files of the classics. Fetched ones lie in a folder of their own, so that the cap never removes the host's own. */
export class ClassicsShelf {
  private readonly cache: string;
  private readonly searches = new Map<number, Search>();
  /** The size and time at which each cached file was last found sound. */
  private readonly checked = new Map<number, string>();
  private readonly untoldFailures = new Map<number, { error: unknown; at: number }>();

  constructor(private readonly settings: Pick<Settings, 'classicsDir' | 'cacheBytes' | 'mirror'>) {
    this.cache = join(settings.classicsDir, 'fetched');
  }

  /** However many ask for a book at once, it is fetched once. */
  find(id: number): Search {
    const search: Search = this.searches.get(id) ?? {
      path: this.locate(id, (transfer) => (search.transfer = transfer)).finally(() =>
        this.searches.delete(id),
      ),
    };
    this.searches.set(id, search);
    return search;
  }

  private async locate(id: number, onTransfer: (transfer: Transfer) => void): Promise<string> {
    const { classicsDir, mirror } = this.settings;
    const { illustrated, plain } = editionNames(id);
    for (const [name, maxBytes] of [
      [`${id}.epub`, Infinity],
      [illustrated, MAX_ILLUSTRATED_BYTES],
      [plain, Infinity],
      [illustrated, Infinity],
    ] as const) {
      const found = await statOf(join(classicsDir, name));
      if (found && found.size <= maxBytes) return join(classicsDir, name);
    }

    const path = join(this.cache, `${id}.epub`);
    if (await this.hasSoundCopy(id, path)) return path;
    if (!mirror) throw new Error('This server has no copy of it, and no mirror');
    const failure = this.untoldFailures.get(id);
    this.untoldFailures.delete(id);
    if (failure && Date.now() - failure.at < FAILURE_KEPT_MS) throw failure.error;

    await mkdir(this.cache, { recursive: true });
    const draft = `${path}.part`;
    try {
      await fetchFromMirror(mirror, id, draft, onTransfer);
      await rename(draft, path);
    } catch (error) {
      // Those who followed the transfer saw only a cut connection.
      if (this.searches.get(id)?.transfer?.followed) this.untoldFailures.set(id, { error, at: Date.now() });
      throw error;
    } finally {
      await rm(draft, { force: true });
    }
    await this.trim();
    return path;
  }

  /** Drops a cached file that is damaged. */
  private async hasSoundCopy(id: number, path: string): Promise<boolean> {
    const cached = await statOf(path);
    if (!cached) return false;
    if (this.checked.get(id) !== versionOf(cached) && !(await isSoundZip(path))) {
      await rm(path, { force: true });
      return false;
    }
    this.checked.set(id, versionOf(cached));
    // The ETag comes from the time of the last change, so that is given back to the millisecond.
    await utimes(path, new Date(), cached.mtime);
    return true;
  }

  /** Removes the books that were asked for longest ago, and drafts that a killed server left. */
  private async trim(): Promise<void> {
    const found = await Promise.all(
      (await readdir(this.cache)).map(async (name) => ({
        name,
        stats: await statOf(join(this.cache, name)),
      })),
    );
    let total = 0;
    const inUse = ({ name }: { name: string }) => Number(this.searches.has(parseInt(name)));
    for (const file of found.sort(
      (a, b) => inUse(b) - inUse(a) || (b.stats?.atimeMs ?? 0) - (a.stats?.atimeMs ?? 0),
    )) {
      total += file.stats?.size ?? 0;
      if (!inUse(file) && (total > this.settings.cacheBytes || file.name.endsWith('.part')))
        await rm(join(this.cache, file.name), { force: true });
    }
  }
}
