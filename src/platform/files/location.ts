import { Directory, File, Paths } from 'expo-file-system';

/** For phone libraries that want a file of their own kind. The folder is made if it is missing. */
export function fileAt(path: string): File {
  const file = new File(Paths.document, 'reader', path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const folderAt = (name: string): Directory => new Directory(Paths.document, 'reader', name);
