import { announceFileChange } from './changes';
import { folderAt } from './location.web';
import type { Files } from './types';

const urls = new Map<string, string>();

async function locate(path: string): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const [folder = '', name = ''] = path.split('/');
  return { folder: await folderAt(folder), name };
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** A file stays empty until its first write is whole, so an empty one counts as missing. */
async function existing(path: string): Promise<File | null> {
  const { folder, name } = await locate(path);
  const file = await folder
    .getFileHandle(name)
    .then((handle) => handle.getFile())
    .catch(nullIfMissing);
  return file?.size ? file : null;
}

function changed(path: string): void {
  const url = urls.get(path);
  if (url) URL.revokeObjectURL(url);
  urls.delete(path);
  announceFileChange(path);
}

async function replace(path: string, content: Blob | Parameters<Files['write']>[1]): Promise<void> {
  const { folder, name } = await locate(path);
  try {
    const draft = await (await folder.getFileHandle(name, { create: true })).createWritable();
    if (content instanceof ReadableStream) await content.pipeTo(draft);
    else await draft.write(content).then(() => draft.close());
  } catch (error) {
    if (!(await existing(path))) await folder.removeEntry(name).catch(nullIfMissing);
    throw error;
  }
  changed(path);
  // Otherwise the browser may clear the library when the disk runs low.
  void navigator.storage.persist();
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
  async read(path) {
    const file = await existing(path);
    if (!file) throw new Error(`There is no file ${path}`);
    return file.stream();
  },
  write: replace,
  copyIn: async (url, path) => replace(path, await (await fetch(url)).blob()),
  async remove(path) {
    const { folder, name } = await locate(path);
    await folder.removeEntry(name).catch(nullIfMissing);
    changed(path);
  },
  list: async (folder) => Array.fromAsync((await folderAt(folder)).keys()),
};
