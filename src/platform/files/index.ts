export { onFileChange } from './changes';
export { digest } from './digest';
export { files } from './files';
export { isStorageFull } from './storage-full';
export type { Files } from './types';
