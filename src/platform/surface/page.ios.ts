import { Directory, File, Paths } from 'expo-file-system';
import { folderAt } from '../files/location';
import type { SurfacePage } from './page';

const STAMP = 'version.txt';
let installing: Promise<void> | undefined;

/** A WKWebView may read one folder, so the surface is copied from the app's bundle to beside the books. */
async function install(): Promise<void> {
  const bundled = new Directory(Paths.bundle, 'surface');
  const installed = folderAt('surface');
  const [wanted, present] = [new File(bundled, STAMP), new File(installed, `installed-${STAMP}`)];
  if (present.exists && present.textSync() === wanted.textSync()) return;
  if (installed.exists) installed.delete();
  installed.parentDirectory.create({ intermediates: true, idempotent: true });
  await bundled.copy(installed.parentDirectory);
  // Written last, so that a copy that was cut short is made again.
  await wanted.copy(present);
}

export async function surfacePage(): Promise<SurfacePage> {
  await (installing ??= install().finally(() => (installing = undefined)));
  const folder = folderAt('surface');
  return { uri: new File(folder, 'index.html').uri, readable: folder.parentDirectory.uri };
}
