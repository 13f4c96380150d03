import { Directory, File, Paths } from 'expo-file-system';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import { newId } from '../ids';
import type { OutsideFile } from './types';

/** For "Open in", iOS puts a copy in the app's Inbox, which is the app's to remove. */
function fromDisk(url: string): OutsideFile {
  const file = new File(url);
  const release = () => void (file.parentDirectory.name === 'Inbox' && file.exists && file.delete());
  return { url, name: file.name, size: file.size, release };
}

/**
 * A content URI ends in an id such as `msf:1000012`. The name that its provider gives the file comes to light only
 * when expo-file-system copies it into a folder. Unlike some providers' files, the copy can be read from any offset.
 */
async function fromProvider(url: string): Promise<OutsideFile> {
  const source = new File(url);
  const folder = new Directory(Paths.cache, `opened-${newId()}`);
  const release = () => void (folder.exists && folder.delete());
  try {
    const { size } = source;
    if (size > MAX_BOOK_BYTES) return { url, name: source.name, size };
    folder.create();
    await source.copy(folder);
    const [copy = source] = folder.list();
    return { url: copy.uri, name: copy.name, size, release };
  } catch {
    // The import reads it again, and tells the reader if that fails too.
    release();
    return { url, name: source.name };
  }
}

/** A file that another app has handed over, by its file or content URL. */
export const openedFile = async (url: string): Promise<OutsideFile> =>
  url.startsWith('content:') ? fromProvider(url) : fromDisk(url);
