/**
 * The files behind SQLite's pool. Each has a random name, and begins with a header that says which file of the database
 * it holds. The pool empties a file whose header it can't read, so damage has to be found before the pool is opened.
 */
import { folderAt, nullIfMissing, type MovableHandle } from '../files/location.web';
import { DAMAGED_FOLDER } from './types';

export const POOL = 'database';
export const SCRATCH_POOL = 'salvage';
export const DATABASE_PATH = '/library.db';

const HEADER_BYTES = 4096;
const FLAGS_OFFSET = 512;
const PAGE_BYTES = 4096;
/** By how its content begins, and with SQLite's flag for its kind. */
const MAIN = { path: DATABASE_PATH, magic: 'SQL', flags: 0x100 };
const LOG = { path: `${DATABASE_PATH}-wal`, magic: '7\x7f\x06', flags: 0x80000 };

type SyncHandle = { getSize(): number; read(into: Uint8Array, at: { at: number }): number; close(): void };
type PoolFile = MovableHandle & { createSyncAccessHandle(): Promise<SyncHandle> };

const poolFolder = async (pool: string) =>
  (await folderAt(pool)).getDirectoryHandle('.opaque', { create: true });
const filesIn = async (folder: FileSystemDirectoryHandle) =>
  (await Array.fromAsync(folder.values())) as PoolFile[];
const pathIn = (header: Uint8Array): string => new TextDecoder().decode(header).split('\0', 1)[0] ?? '';

/** What a file's header calls it, or null if it holds nothing. Fails while another tab still has the file. */
async function pathOf(file: PoolFile): Promise<string | null> {
  const handle = await file.createSyncAccessHandle();
  try {
    const header = new Uint8Array(FLAGS_OFFSET);
    handle.read(header, { at: 0 });
    return handle.getSize() > HEADER_BYTES ? pathIn(header) : null;
  } finally {
    handle.close();
  }
}

/** Whether a file has lost its header, or the log has lost its database. */
export async function isPoolDamaged(): Promise<boolean> {
  const paths = await Promise.all((await filesIn(await poolFolder(POOL))).map(pathOf));
  return (
    paths.some((path) => path !== null && !path.startsWith(DATABASE_PATH)) ||
    (paths.includes(LOG.path) && !paths.includes(MAIN.path))
  );
}

export async function setPoolAside(time: number): Promise<void> {
  const damaged = await folderAt(DAMAGED_FOLDER);
  for (const file of await filesIn(await poolFolder(POOL))) await file.move(damaged, `${time}-${file.name}`);
}

export async function removeScratchPool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(SCRATCH_POOL, { recursive: true }).catch(nullIfMissing);
}

/** Copies the database and the log that were set aside at some time into the scratch pool, under sound headers. */
export async function fillScratchPool(time: string): Promise<void> {
  await removeScratchPool();
  // SQLite drops the log of an empty database, though the log may hold every page.
  const contents = new Map<typeof MAIN, Blob>([[MAIN, new Blob([new Uint8Array(PAGE_BYTES)])]]);
  for (const handle of await filesIn(await folderAt(DAMAGED_FOLDER))) {
    const file = await handle.getFile();
    if (!handle.name.startsWith(`${time}-`) || file.size <= HEADER_BYTES) continue;
    const content = file.slice(HEADER_BYTES);
    const path = pathIn(new Uint8Array(await file.slice(0, FLAGS_OFFSET).arrayBuffer()));
    const start = await content.slice(0, MAIN.magic.length).text();
    const kind = [MAIN, LOG].find((known) => known.path === path || known.magic === start);
    if (kind) contents.set(kind, content);
  }
  const folder = await poolFolder(SCRATCH_POOL);
  for (const [{ path, flags }, content] of contents) {
    const header = new Uint8Array(HEADER_BYTES);
    new TextEncoder().encodeInto(path, header);
    new DataView(header.buffer).setUint32(FLAGS_OFFSET, flags);
    const copy = await folder.getFileHandle(String(flags), { create: true });
    await new Blob([header, content]).stream().pipeTo(await copy.createWritable());
  }
}
