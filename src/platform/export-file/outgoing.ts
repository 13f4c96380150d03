import { Directory, Paths, type File } from 'expo-file-system';
import { fileIn } from '../files/location';
import { writeFile } from '../files/write-file';
import type { Export } from './types';

/**
 * Writes a file for another app, which may read it later, so it stays until the next one. It is in the cache, which the
 * system may clear and leaves out of the phone's backup.
 */
export async function outgoingFile(name: string, content: Export['content']): Promise<File> {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  const file = fileIn(folder, name);
  try {
    await writeFile(file, content);
  } catch (error) {
    folder.delete();
    throw error;
  }
  return file;
}
