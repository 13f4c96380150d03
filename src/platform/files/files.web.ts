import { announceFileChange } from './changes';
import { folderAt, nullIfMissing, type MovableHandle } from './location.web';
import type { Files } from './types';

const DRAFTS_FOLDER = 'drafts';
const urls = new Map<string, string>();
let persisting: Promise<boolean> | undefined;
let drafts: Promise<FileSystemDirectoryHandle> | undefined;

async function locate(path: string): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const [folder = '', name = ''] = path.split('/');
  return { folder: await folderAt(folder), name };
}

async function existing(path: string): Promise<File | null> {
  const { folder, name } = await locate(path);
  return folder
    .getFileHandle(name)
    .then((handle) => handle.getFile())
    .catch(nullIfMissing);
}

export async function requiredFile(path: string): Promise<File> {
  const file = await existing(path);
  if (!file) throw new Error(`There is no file ${path}`);
  return file;
}

function changed(path: string): void {
  const url = urls.get(path);
  if (url) URL.revokeObjectURL(url);
  urls.delete(path);
  announceFileChange(path);
}

/** The folder in which a file is filled before it is moved into place. What an earlier run left there is cleared. */
const openDrafts = (): Promise<FileSystemDirectoryHandle> =>
  (drafts ??= navigator.storage
    .getDirectory()
    .then((root) => root.removeEntry(DRAFTS_FOLDER, { recursive: true }).catch(nullIfMissing))
    .then(() => folderAt(DRAFTS_FOLDER))
    .catch((error: unknown) => {
      drafts = undefined;
      throw error;
    }));

async function replace(path: string, content: Blob | Parameters<Files['write']>[1]): Promise<void> {
  const [{ folder, name }, waiting] = await Promise.all([locate(path), openDrafts()]);
  const draftName = crypto.randomUUID();
  try {
    const draft = (await waiting.getFileHandle(draftName, { create: true })) as MovableHandle;
    const writable = await draft.createWritable();
    if (content instanceof Blob) {
      // Room is claimed first, since Chromium may report a copy that runs out of it as an unreadable file.
      await writable.truncate(content.size);
      // Handed over whole, a blob is copied without passing through the page's memory.
      await writable.write(content);
      await writable.close();
    } else await new Response(content).body?.pipeTo(writable);
    await draft.move(folder, name);
  } catch (error) {
    await waiting.removeEntry(draftName).catch(nullIfMissing);
    throw error;
  }
  changed(path);
  // Otherwise the browser may clear the library when the disk runs low.
  persisting ??= navigator.storage.persist();
}

export const files: Files = {
  async url(path) {
    if (!urls.has(path)) {
      const file = await existing(path);
      if (file && !urls.has(path)) urls.set(path, URL.createObjectURL(file));
    }
    return urls.get(path) ?? null;
  },
  size: async (path) => (await existing(path))?.size ?? null,
  read: async (path) => (await requiredFile(path)).stream(),
  bytes: async (path) => new Uint8Array(await (await requiredFile(path)).arrayBuffer()),
  write: replace,
  copyIn: async (url, path) => replace(path, await (await fetch(url)).blob()),
  async move(from, to) {
    const [source, target] = await Promise.all([locate(from), locate(to)]);
    const handle = (await source.folder.getFileHandle(source.name)) as MovableHandle;
    await handle.move(target.folder, target.name);
    [from, to].forEach(changed);
  },
  async remove(path) {
    const { folder, name } = await locate(path);
    await folder.removeEntry(name).catch(nullIfMissing);
    changed(path);
  },
  list: async (folder) => Array.fromAsync((await folderAt(folder)).keys()),
};
