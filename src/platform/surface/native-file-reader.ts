import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { folderAt } from '../files/location';
import type { FileReader } from './serve-files';

/** The surface shows untrusted books, so it is given only files from the library's folder. */
function libraryFile(url: string): File {
  const file = new File(url);
  const inside = file.uri.startsWith(folderAt('surface').parentDirectory.uri);
  if (!inside || decodeURIComponent(file.uri).includes('/../'))
    throw new Error(`${url} is outside the library`);
  if (!file.exists) throw new Error(`There is no file ${url}`);
  return file;
}

/** Native code hashes and encodes, which in Hermes would take minutes for a large book. */
export const nativeFileReader: FileReader = {
  size: (url) => libraryFile(url).size,
  sha256: (url) => libraryFile(url).digest('SHA-256'),
  // Only the older of the library's two interfaces reads a range as base64.
  base64: (url, position, length) =>
    readAsStringAsync(libraryFile(url).uri, { encoding: 'base64', position, length }),
};
