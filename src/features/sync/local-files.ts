import { digest, files } from '@/platform/files';
import type { LocalFiles } from '@/sync/receive';

export const localFiles: LocalFiles = { ...files, hash: (url) => digest(url) };
