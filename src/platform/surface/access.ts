import { INCOMING_FOLDER } from '@/domain/book-files';
import { files } from '../files';
import { fileAt } from '../files/location';
import { newId } from '../ids';

/** Lends a URL of the file that the surface may read, which on a phone means one inside the app's folder. */
export async function withSurfaceAccess<Result>(
  url: string,
  read: (url: string) => Promise<Result>,
): Promise<Result> {
  const path = `${INCOMING_FOLDER}/${newId()}`;
  await files.copyIn(url, path);
  try {
    return await read(fileAt(path).uri);
  } finally {
    await files.remove(path);
  }
}
