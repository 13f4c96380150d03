import { iCloud } from './icloud';
import { SyncPausedError, type SyncedFolders } from './types';

/** On an iPhone or iPad it is the app's own folder in iCloud Drive. Android has none. */
export const syncedFolders: SyncedFolders = {
  available: iCloud !== null,
  choose: async () => 'iCloud Drive',
  allow: async () => {},
  open() {
    if (!iCloud) throw new SyncPausedError('permission');
    return iCloud.folder;
  },
};
