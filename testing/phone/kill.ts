import { cutConnections } from './database';
import { rememberDevice } from './device';
import { rememberFiles } from './files';

/** React can't drop a tree without running its clean-ups, so they run against copies that are thrown away. */
export async function kill(view) {
  const restoreDevice = rememberDevice();
  const restoreFiles = rememberFiles();
  cutConnections();
  await view.unmount();
  await new Promise((resolve) => setImmediate(resolve));
  restoreDevice();
  restoreFiles();
}
