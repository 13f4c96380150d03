import type { Feature } from '../feature';
import { SyncLayer } from './SyncLayer';
import { SyncSettings } from './SyncSettings';

export { damageWatch, rebuildLibrary } from './storage/recovery';
export { deleteBooks, releaseReserve } from './storage/room';
export { useBookFile } from './use-book-file';

export const sync: Feature = { layer: () => SyncLayer, settings: () => SyncSettings };
