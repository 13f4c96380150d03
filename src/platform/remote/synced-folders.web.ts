import { get, set } from 'idb-keyval';
import { SYNC_FOLDER } from '@/domain/sync-address';
import { files } from '../files';
import { counting } from './transfer.web';
import { SyncPausedError, type RemoteFolder, type SyncedFolders } from './types';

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
  const file = await folder.getFileHandle(name).then(
    (handle) => handle.getFile(),
    () => null,
  );
  return file?.size ? file : null;
}

async function writeTo(path: string, content: ReadableStream): Promise<void> {
  const { folder, name } = await folderOf(path);
  await content.pipeTo(await (await folder.getFileHandle(name, { create: true })).createWritable());
}

const remote: RemoteFolder = {
  async list(path) {
    const handles = await Array.fromAsync((await folderOf(path)).folder.values());
    const found = await Promise.all(
      handles.map((handle) => (handle.kind === 'file' ? handle.getFile().catch(() => null) : null)),
    );
    return new Map(found.flatMap((file) => (file?.size ? [[file.name, file.size] as const] : [])));
  },
  read: async (path) => (await fileAt(path))?.text() ?? null,
  write: (path, text) => writeTo(path, new Blob([text]).stream()),
  async remove(path) {
    const { folder, name } = await folderOf(path);
    await folder.removeEntry(name);
  },
  upload: async (path) => writeTo(path, await files.read(path)),
  async download(path, to, onProgress) {
    const file = await fileAt(path);
    if (file) await files.write(to, file.stream().pipeThrough(counting(onProgress)));
    return file !== null;
  },
};

export const syncedFolders: SyncedFolders = {
  available: 'showDirectoryPicker' in globalThis,
  async choose() {
    const handle = await globalThis.showDirectoryPicker?.(ACCESS).catch(() => undefined);
    if (handle) await set(KEY, handle);
    return handle?.name ?? null;
  },
  allow: async () => void (await (await get<Handle>(KEY))?.requestPermission(ACCESS)),
  open: () => remote,
};
