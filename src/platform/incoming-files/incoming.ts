import { File } from 'expo-file-system';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import type { WatchIncomingFiles } from './types';

export const watchIncomingFiles: WatchIncomingFiles = ({ receive }) => {
  let queue = Promise.resolve();
  const inTurn = (work: () => Promise<void>) => void (queue = queue.then(work).catch(console.error));

  async function takeShared(): Promise<void> {
    if (getSharedPayloads().length === 0) return;
    const shared = (await getResolvedSharedPayloadsAsync()).flatMap(
      ({ contentUri, originalName, contentSize }) =>
        contentUri && /^(file|content):/.test(contentUri)
          ? {
              url: contentUri,
              name: originalName ?? new File(contentUri).name,
              size: contentSize ?? undefined,
            }
          : [],
    );
    await receive(shared);
    // This deletes the files, so it comes last.
    clearSharedPayloads();
  }

  /** "Open in" arrives as a link. iOS puts a copy in the app's Inbox, which is the app's to remove. */
  async function takeOpened(url: string | null | undefined): Promise<void> {
    if (!url || !/^(file|content):/.test(url)) return takeShared();
    const file = new File(url);
    await receive([{ url, name: file.name }]);
    if (url.includes('/Inbox/') && file.exists) file.delete();
  }

  inTurn(async () => takeOpened(await Linking.getInitialURL()));
  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => inTurn(() => takeOpened(url))),
    AppState.addEventListener('change', (state) => state === 'active' && inTurn(takeShared)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
