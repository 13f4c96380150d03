import { files } from '@/platform/files';
import { bookSurface } from '@/platform/surface';
import type { LocalFiles } from '@/sync/book-files';

export const localFiles: LocalFiles = { ...files, hash: (url) => bookSurface.call('hash', { url }) };
