export { iCloud } from './icloud';
export { secret } from './secret';
export { syncedFolders } from './synced-folders';
export { transfer } from './transfer';
export * from './types';
