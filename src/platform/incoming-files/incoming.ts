import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import { openedFile } from '../file-picker/opened-file';
import type { WatchIncomingFiles } from './types';

const IS_FILE = /^(file|content):/;

/** The library's resolved payloads are not used: it would fetch a shared link, and keep silent about a failed copy. */
const sharedUrls = (): string[] => getSharedPayloads().map(({ value }) => value);

export const watchIncomingFiles: WatchIncomingFiles = ({ receive }) => {
  let queue = Promise.resolve();
  // `receive` tells the reader of each file that fails. What is left to fail here is tidying up.
  const inTurn = (work: () => Promise<void>) => void (queue = queue.then(work).catch(console.error));
  const take = async (urls: string[]) => receive(await Promise.all(urls.map(openedFile)));

  async function takeShared(): Promise<void> {
    const urls = sharedUrls();
    if (urls.length === 0) return;
    await take(urls.filter((url) => IS_FILE.test(url)));
    // Clearing deletes the files, also those of a share that has come meanwhile and is next in the queue.
    if (sharedUrls().join() === urls.join()) clearSharedPayloads();
  }

  const takeOpened = (url: string | null | undefined) =>
    url && IS_FILE.test(url) ? take([url]) : takeShared();

  inTurn(async () => takeOpened(await Linking.getInitialURL()));
  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => inTurn(() => takeOpened(url))),
    AppState.addEventListener('change', (state) => state === 'active' && inTurn(takeShared)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
