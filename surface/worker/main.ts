/** Hashing, unpacking and parsing run here, so that they never hold up a page. */
import { expose, proxy } from 'comlink';
import { createSHA256 } from 'hash-wasm';
import { RangedFile, shareRangedFiles, type BookFile } from '../book-file';
import type { SpineItem } from '../epub/outline';
import { sectionsFrom } from '../epub/sections/read';
import { openContainer } from '../epub/unpack/container';

const HASH_CHUNK_BYTES = 8 * 1024 * 1024;

const jobs = {
  async hash(file: BookFile): Promise<string> {
    if (file instanceof RangedFile) return file.source.sha256();
    const hasher = await createSHA256();
    for (let start = 0; start < file.size; start += HASH_CHUNK_BYTES) {
      hasher.update(new Uint8Array(await file.slice(start, start + HASH_CHUNK_BYTES).arrayBuffer()));
    }
    return hasher.digest();
  },
  openEpub: async (file: BookFile) => proxy(await openContainer(file)),
  /** These two are for a section that comes from no file. */
  markupOf: (item: SpineItem, source: string) => sectionsFrom(async () => source).markup(item),
  textOf: (item: SpineItem, source: string) => sectionsFrom(async () => source).text(item),
};

export type Jobs = typeof jobs;

shareRangedFiles();
expose(jobs);
