import { File } from 'expo-file-system';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import type { OutsideFile } from '../file-picker';
import { openedFile } from './opened-file';
import type { WatchIncomingFiles } from './types';

const IS_FILE = /^(file|content):/;

async function sharedFiles(): Promise<OutsideFile[]> {
  const shared = await getResolvedSharedPayloadsAsync().then(
    (payloads) =>
      payloads.map(({ contentUri, originalName, contentSize }) => ({
        url: contentUri ?? '',
        name: originalName,
        size: contentSize ?? undefined,
      })),
    // One bad file fails them all. Handed on as they came, each is imported or refused by itself.
    () => getSharedPayloads().map(({ value }) => ({ url: value, name: null })),
  );
  return shared
    .filter(({ url }) => IS_FILE.test(url))
    .map((file) => ({ ...file, name: file.name ?? new File(file.url).name }));
}

export const watchIncomingFiles: WatchIncomingFiles = ({ receive }) => {
  let queue = Promise.resolve();
  // `receive` tells the reader of each file that fails. What is left to fail here is tidying up.
  const inTurn = (work: () => Promise<void>) => void (queue = queue.then(work).catch(console.error));

  async function takeShared(): Promise<void> {
    if (getSharedPayloads().length === 0) return;
    await receive(await sharedFiles());
    // This deletes the files, so it comes last.
    clearSharedPayloads();
  }

  const takeOpened = async (url: string | null | undefined) =>
    url && IS_FILE.test(url) ? receive([await openedFile(url)]) : takeShared();

  inTurn(async () => takeOpened(await Linking.getInitialURL()));
  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => inTurn(() => takeOpened(url))),
    AppState.addEventListener('change', (state) => state === 'active' && inTurn(takeShared)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
