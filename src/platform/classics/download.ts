import {
  completeHandler,
  createDownloadTask,
  getExistingDownloadTasks,
  setConfig,
} from '@kesha-antonov/react-native-background-downloader';
import { fileAt } from '../files/location';
import { isOnline } from '../network/watch-online';
import { SystemDownload } from './system-download';
import type { CreateDownload, Download } from './types';

export const createDownload: CreateDownload = (id, url) => {
  const file = () => fileAt(`downloads/${id}`);
  let current: SystemDownload | undefined;
  // Otherwise progress comes only with each hundredth of the file, and a slow download looks stalled.
  setConfig({ progressMinBytes: 1 });

  /** Android writes straight to the file, so a part of it must not be left to pass for the whole. */
  async function discard(): Promise<void> {
    const stopping = current;
    current = undefined;
    await stopping?.stop();
    if (file().exists) file().delete();
  }

  /** Null when the file is there. A task from before a relaunch can be running, done or gone, and only the disk knows. */
  async function findOrStart(): Promise<SystemDownload | null> {
    const earlier = (await getExistingDownloadTasks()).find((task) => task.id === id);
    if (earlier && earlier.state !== 'DONE') return new SystemDownload(earlier);
    if (file().exists) return null;
    const destination = decodeURIComponent(file().uri.replace('file://', ''));
    return new SystemDownload(createDownloadTask({ id, url, destination }));
  }

  async function run(download: SystemDownload, ...watch: Parameters<Download['attempt']>): Promise<void> {
    const bytesBefore = download.bytes;
    const outcome = await download.run(...watch).catch(async (error: unknown) => {
      await discard();
      throw error;
    });
    if (outcome === 'done') return;
    // iOS can't resume before the first byte, and after that not always. Its `resume` then does nothing, and says nothing.
    const mayResume = download.bytes > bytesBefore || (download.bytes > 0 && !(await isOnline()));
    await (mayResume ? download.pause() : discard());
    throw new Error('The download has stalled');
  }

  return {
    async attempt(onProgress, signal) {
      current ??= (await findOrStart()) ?? undefined;
      if (current) await run(current, onProgress, signal);
      completeHandler(id);
      return { url: file().uri, name: id };
    },
    discard,
  };
};
