import { Directory, File, Paths } from 'expo-file-system';

export function writeFile(folder, path, content) {
  const file = new File(folder, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

/** Leaves the files of a fresh install: only the surface, in the app's bundle. */
export function resetFiles() {
  for (const folder of [Paths.document, Paths.cache])
    new Directory(folder).list().forEach((entry) => entry.delete());
  writeFile(Paths.bundle, 'surface/version.txt', '1');
  writeFile(Paths.bundle, 'surface/index.html', '');
}
