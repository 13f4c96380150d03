import { get, set } from 'idb-keyval';
import { MINUTE_MS } from '@/domain/duration';
import { SYNC_FOLDER } from '@/domain/sync-address';
import { files } from '../files';
import { nullIfMissing } from '../files/location.web';
import { watched } from './transfer.web';
import { SyncPausedError, type RemoteFolder, type SyncedFolders, type Watch } from './types';

const KEY = 'syncFolder';
const ACCESS = { mode: 'readwrite' };

type Handle = FileSystemDirectoryHandle &
  Record<'queryPermission' | 'requestPermission', (access: object) => Promise<string>>;

declare global {
  var showDirectoryPicker: ((access: object) => Promise<Handle>) | undefined;
}

async function folderOf(path: string): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const chosen = await get<Handle>(KEY);
  if (!chosen || (await chosen.queryPermission(ACCESS)) !== 'granted')
    throw new SyncPausedError('permission');
  const [folder = '', name = ''] = path.split('/');
  // The reader may have chosen the app's folder itself, or the one above it.
  const root =
    chosen.name === SYNC_FOLDER ? chosen : await chosen.getDirectoryHandle(SYNC_FOLDER, { create: true });
  return { folder: await root.getDirectoryHandle(folder, { create: true }), name };
}

/** A file stays empty until its first write is whole, so an empty one counts as missing. */
async function fileAt(path: string): Promise<File | null> {
  const { folder, name } = await folderOf(path);
  const file = await folder
    .getFileHandle(name)
    .then((handle) => handle.getFile())
    .catch(nullIfMissing);
  return file?.size ? file : null;
}

async function writeTo(path: string, content: ReadableStream, watch?: Watch): Promise<void> {
  const { folder, name } = await folderOf(path);
  const handle = await folder.getFileHandle(name, { create: true });
  await watched(content, watch).pipeTo(await handle.createWritable());
}

const remote: RemoteFolder = {
  // The program that keeps the folder in step may first have to fetch a file.
  patienceMs: 2 * MINUTE_MS,
  async list(path) {
    const handles = await Array.fromAsync((await folderOf(path)).folder.values());
    const found = await Promise.all(
      handles.map((handle) => (handle.kind === 'file' ? handle.getFile().catch(nullIfMissing) : null)),
    );
    return new Map(found.flatMap((file) => (file?.size ? [[file.name, file.size] as const] : [])));
  },
  async read(path) {
    const file = await fileAt(path);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  write: (path, text, watch) => writeTo(path, new Blob([text]).stream(), watch),
  async remove(path) {
    const { folder, name } = await folderOf(path);
    await folder.removeEntry(name).catch(nullIfMissing);
  },
  upload: async (path, _size, watch) => writeTo(path, await files.read(path), watch),
  async download(path, to, watch) {
    const file = await fileAt(path);
    if (file) await files.write(to, watched(file.stream(), watch));
    return file !== null;
  },
};

export const syncedFolders: SyncedFolders = {
  available: 'showDirectoryPicker' in globalThis,
  async choose() {
    const handle = await globalThis.showDirectoryPicker?.(ACCESS).catch((error: Error) => {
      // This is how the picker says that it was cancelled.
      if (error.name !== 'AbortError') throw error;
    });
    if (handle) await set(KEY, handle);
    return handle?.name ?? null;
  },
  allow: async () => void (await (await get<Handle>(KEY))?.requestPermission(ACCESS)),
  open: () => remote,
};
