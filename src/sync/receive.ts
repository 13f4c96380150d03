/** How a book or a cover from a cloud or a backup gets among the app's files: only once it is known to be the right one. */
import type { LibraryFile } from '@/data/sync/library-files';
import { INCOMING_FOLDER } from '@/domain/book-files';
import type { Files } from '@/platform/files';

export interface LocalFiles extends Files {
  /** The SHA-256 of the file at a URL. */
  hash(url: string): Promise<string>;
}

type Checkable = Pick<LibraryFile, 'path' | 'hash'>;

const drafts = new Set<string>();
let draftCount = 0;

/** Whether a file in the incoming folder is being received right now. */
export const isBeingReceived = (path: string): boolean => drafts.has(path);

const isWholeJpeg = (bytes: Uint8Array): boolean =>
  bytes[0] === 0xff && bytes[1] === 0xd8 && bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;

/** Whether a file is on the device and undamaged. A book has to match its hash, and a cover has to be a whole picture. */
export async function isSound(local: LocalFiles, { path, hash }: Checkable): Promise<boolean> {
  if (!(await local.size(path))) return false;
  if (hash === null) return isWholeJpeg(await local.bytes(path));
  const url = await local.url(path);
  return url !== null && (await local.hash(url)) === hash;
}

/** Has `fill` write a draft, which takes the file's place if it is sound. Gives the draft's size too, or null if none came. */
export async function receive(
  local: LocalFiles,
  file: Checkable,
  fill: (draft: string) => Promise<unknown>,
): Promise<{ sound: boolean; size: number | null }> {
  const draft = `${INCOMING_FOLDER}/${Date.now()}-${++draftCount}.part`;
  drafts.add(draft);
  try {
    await fill(draft);
    const size = await local.size(draft);
    const sound = await isSound(local, { ...file, path: draft });
    if (sound) await local.move(draft, file.path);
    return { sound, size };
  } finally {
    drafts.delete(draft);
    await local.remove(draft);
  }
}
