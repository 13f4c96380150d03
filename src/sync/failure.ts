import { messageOf } from '@/domain/error-message';
import { isStorageFull } from '@/platform/files/storage-full';
import { SyncPausedError } from '@/platform/remote/types';

/** Any error as a reason that the reader can be told. */
export function asPause(error: unknown): SyncPausedError {
  if (error instanceof SyncPausedError) return error;
  return new SyncPausedError(isStorageFull(error) ? 'deviceFull' : 'unexpected', {
    detail: messageOf(error),
  });
}
