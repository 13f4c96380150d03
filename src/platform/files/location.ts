import { Directory, File, Paths } from 'expo-file-system';

/** The library leaves brackets in a name as they are, and Android then refuses the URL (`URI.create` in JavaFile.kt). */
export function fileIn(folder: Directory, path: string): File {
  const file = new File(
    `${folder.uri.replace(/\/$/, '')}/${path.split('/').map(encodeURIComponent).join('/')}`,
  );
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** For phone libraries that want a file of their own kind. The folder is made if it is missing. */
export const fileAt = (path: string): File => fileIn(new Directory(Paths.document, 'reader'), path);

export const folderAt = (name: string): Directory => new Directory(Paths.document, 'reader', name);
