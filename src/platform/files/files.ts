import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { announceFileChange } from './changes';
import { fileAt, folderAt } from './location';
import type { Files } from './types';

/** Fills a file in the cache, which the system clears, and moves it into place once it is whole. */
async function replace(path: string, fill: (draft: File) => Promise<void>): Promise<void> {
  const draft = new File(Paths.cache, randomUUID());
  try {
    await fill(draft);
    await draft.move(fileAt(path), { overwrite: true });
  } catch (error) {
    if (draft.exists) draft.delete();
    throw error;
  }
  announceFileChange(path);
}

function existing(path: string): File | null {
  const file = fileAt(path);
  return file.exists ? file : null;
}

export const files: Files = {
  url: async (path) => existing(path)?.uri ?? null,
  size: async (path) => existing(path)?.size ?? null,
  read: async (path) => fileAt(path).readableStream(),
  write: (path, content) =>
    replace(path, async (draft) => {
      draft.create();
      await ('pipeTo' in content ? content.pipeTo(draft.writableStream()) : draft.write(content));
    }),
  copyIn: (url, path) => replace(path, (draft) => new File(url).copy(draft)),
  async remove(path) {
    existing(path)?.delete();
    announceFileChange(path);
  },
  async list(name) {
    const folder = folderAt(name);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
};
