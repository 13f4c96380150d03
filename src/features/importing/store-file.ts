import { base64 } from '@scure/base';
import type { Inspection } from '@protocol';
import { bookPath, coverPath } from '@/domain/book-files';
import { files } from '@/platform/files';
import { bookSurface } from '@/platform/surface';

async function isSound(path: string, { id, fileBytes }: Inspection): Promise<boolean> {
  const url = (await files.size(path)) === fileBytes && (await files.url(path));
  // A file that can't even be read is as damaged as one with other bytes, and is replaced too.
  return Boolean(url && (await bookSurface.call('hash', { url }).catch(() => null)) === id);
}

/**
 * Puts a book's file and cover in their places, which also repairs damaged ones. Then it runs `record`. If either fails,
 * the files that were not there before are taken away again.
 */
export async function storeFile<Result>(
  url: string,
  found: Inspection,
  record: () => Promise<Result>,
): Promise<Result> {
  const [file, cover] = [bookPath(found), coverPath(found.id)];
  const [fileSize, coverSize] = await Promise.all([files.size(file), files.size(cover)]);
  try {
    if (fileSize === null || !(await isSound(file, found))) await files.copyIn(url, file);
    if (found.cover) await files.write(cover, base64.decode(found.cover) as Uint8Array<ArrayBuffer>);
    return await record();
  } catch (error) {
    if (fileSize === null) await files.remove(file);
    if (coverSize === null) await files.remove(cover);
    throw error;
  }
}
