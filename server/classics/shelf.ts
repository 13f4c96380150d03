import type { Stats } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';
import { editionNames, fetchFromMirror, MAX_ILLUSTRATED_BYTES } from './mirror';

const statOf = (path: string): Promise<Stats | null> => stat(path).catch(() => null);

/** The files of the classics. Fetched ones lie in a folder of their own, so that the cap never removes the host's own. */
export class ClassicsShelf {
  private readonly cache: string;
  private readonly finding = new Map<number, Promise<string>>();

  constructor(private readonly settings: Pick<Settings, 'classicsDir' | 'cacheBytes' | 'mirror'>) {
    this.cache = join(settings.classicsDir, 'fetched');
  }

  /** The path of a book. However many ask at once, it is fetched once. */
  find(id: number): Promise<string> {
    const finding = this.finding.get(id) ?? this.locate(id).finally(() => this.finding.delete(id));
    this.finding.set(id, finding);
    return finding;
  }

  private async locate(id: number): Promise<string> {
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
    const cached = await statOf(path);
    // The ETag comes from the time of the last change, so that is given back to the millisecond.
    if (cached) return utimes(path, new Date(), cached.mtime).then(() => path);
    if (!mirror) throw new Error('This server has no copy of it, and no mirror');

    await mkdir(this.cache, { recursive: true });
    const draft = `${path}.part`;
    try {
      await fetchFromMirror(mirror, id, draft);
      await rename(draft, path);
    } finally {
      await rm(draft, { force: true });
    }
    await this.trim();
    return path;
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
    const inUse = ({ name }: { name: string }) => Number(this.finding.has(parseInt(name)));
    for (const file of found.sort(
      (a, b) => inUse(b) - inUse(a) || (b.stats?.atimeMs ?? 0) - (a.stats?.atimeMs ?? 0),
    )) {
      total += file.stats?.size ?? 0;
      if (!inUse(file) && (total > this.settings.cacheBytes || file.name.endsWith('.part')))
        await rm(join(this.cache, file.name), { force: true });
    }
  }
}
