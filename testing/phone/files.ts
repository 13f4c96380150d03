import { Directory, File, Paths } from 'expo-file-system';

export function writeFile(folder, path, content) {
  const file = new File(folder, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.create({ overwrite: true });
  file.writeSync(content);
  return file;
}

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry : filesIn(entry)));
const allFiles = () => [Paths.document, Paths.cache].flatMap(filesIn);

/** Returns the way to take back whatever is done to the app's files from now on. */
export function rememberFiles() {
  const saved = allFiles().map((file) => [file.parentDirectory, file.name, file.bytesSync()]);
  return () => {
    allFiles().forEach((file) => file.delete());
    saved.forEach((file) => writeFile(...file));
  };
}

/** Leaves the files of a fresh install: only the surface, in the app's bundle. */
export function resetFiles() {
  for (const folder of [Paths.document, Paths.cache])
    new Directory(folder).list().forEach((entry) => entry.delete());
  writeFile(Paths.bundle, 'surface/version.txt', '1');
  writeFile(Paths.bundle, 'surface/index.html', '');
}
