import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import { announceFileChange } from './changes';
import { fileAt, folderAt } from './location';
import type { Files } from './types';
import { PIECE_BYTES, writeFile } from './write-file';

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

/** The library's own stream asks the system for 1 KiB at a time, and leaves the file open at its end. */
function streamOf(file: File): ReadableStream<Uint8Array<ArrayBuffer>> {
  const handle = file.open(FileMode.ReadOnly);
  return new ReadableStream({
    async pull(controller) {
      try {
        const piece = await handle.readBytes(PIECE_BYTES);
        if (piece.length > 0) return controller.enqueue(piece);
        controller.close();
      } catch (error) {
        controller.error(error);
      }
      handle.close();
    },
    cancel: () => handle.close(),
  });
}

export const files: Files = {
  url: async (path) => existing(path)?.uri ?? null,
  size: async (path) => existing(path)?.size ?? null,
  read: async (path) => streamOf(fileAt(path)),
  bytes: (path) => fileAt(path).bytes(),
  write: (path, content) => replace(path, (draft) => writeFile(draft, content)),
  copyIn: (url, path) => replace(path, (draft) => new File(url).copy(draft)),
  async move(from, to) {
    await fileAt(from).move(fileAt(to), { overwrite: true });
    announceFileChange(to);
  },
  async remove(path) {
    existing(path)?.delete();
    announceFileChange(path);
  },
  async list(name) {
    const folder = folderAt(name);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
};
