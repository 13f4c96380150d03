import { File, Paths } from 'expo-file-system';
import { MINUTE_MS } from '@/domain/duration';
import { native } from '../../../modules/icloud';
import { fileAt } from '../files/location';
import { newId } from '../ids';
import type { ICloud } from './icloud';
import { SyncPausedError, type RemoteFolder } from './types';

async function withDraft<Result>(work: (draft: File) => Promise<Result>): Promise<Result> {
  const draft = new File(Paths.cache, newId());
  try {
    return await work(draft);
  } finally {
    if (draft.exists) draft.delete();
  }
}

function explain(error: { code?: string }): never {
  throw error.code === 'notAuthenticated'
    ? new SyncPausedError('account')
    : error.code === 'networkUnavailable'
      ? new SyncPausedError('offline')
      : error;
}

function folderOf(module: NonNullable<typeof native>): RemoteFolder {
  return {
    // The system fetches a placeholder without telling how far it is.
    patienceMs: 5 * MINUTE_MS,
    list: async (folder) =>
      new Map((await module.listFiles(folder).catch(explain)).map(({ name, size }) => [name, size ?? null])),
    read: (path) =>
      withDraft(async (draft) =>
        (await module.getFile(path, draft.uri).catch(explain)) ? draft.bytes() : null,
      ),
    write: (path, text) =>
      withDraft(async (draft) => {
        await draft.write(text);
        await module.putFile(draft.uri, path).catch(explain);
      }),
    remove: (path) => module.removeFile(path).catch(explain),
    upload: (path) => module.putFile(fileAt(path).uri, path).catch(explain),
    download: (path, to) => module.getFile(path, fileAt(to).uri).catch(explain),
  };
}

export const iCloud: ICloud | null = native && {
  cloudKit: native,
  folder: folderOf(native),
  onAccountChange(listener) {
    const subscription = native?.addListener('onAccountChange', listener);
    return () => subscription?.remove();
  },
};
