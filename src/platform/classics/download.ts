import {
  completeHandler,
  createDownloadTask,
  getExistingDownloadTasks,
  setConfig,
} from '@kesha-antonov/react-native-background-downloader';
import { AppState } from 'react-native';
import { fileAt } from '../files/location';
import { RefusedDownloadError, STALL_MS, type CreateDownload } from './types';

type Task = ReturnType<typeof createDownloadTask>;

export const createDownload: CreateDownload = (id, url) => {
  const file = () => fileAt(`downloads/${id}`);
  let task: Task | undefined;
  // Otherwise progress comes only with each hundredth of the file, and a slow download looks stalled.
  setConfig({ progressMinBytes: 1 });

  return {
    async attempt(onProgress, signal) {
      // A task from before a relaunch can be running, done or gone, and only the disk knows which.
      task ??= (await getExistingDownloadTasks()).find((existing) => existing.id === id);
      const finished = { url: file().uri, name: id };
      if (file().exists && (!task || task.state === 'DONE')) {
        completeHandler(id);
        return finished;
      }
      const resumed = task && ['PAUSED', 'DOWNLOADING'].includes(task.state) ? task : undefined;
      const running = (task =
        resumed ??
        createDownloadTask({ id, url, destination: decodeURI(file().uri.replace('file://', '')) }));

      let stall: ReturnType<typeof setTimeout> | undefined;
      let pause = () => {};
      await new Promise<void>((resolve, reject) => {
        pause = () => void running.pause().finally(() => reject(new Error('The download was paused')));
        // In the background the system carries it on, and tells of no progress.
        const watch = () => {
          clearTimeout(stall);
          stall = setTimeout(() => (AppState.currentState === 'active' ? pause() : watch()), STALL_MS);
        };
        signal.addEventListener('abort', pause);
        running
          .progress(({ bytesDownloaded, bytesTotal }) => {
            watch();
            onProgress({ bytes: bytesDownloaded, total: Math.max(0, bytesTotal) });
          })
          .done(() => resolve())
          .error(({ error, errorCode }) => {
            task = undefined;
            reject(
              errorCode >= 400 && errorCode < 600 ? new RefusedDownloadError(errorCode) : new Error(error),
            );
          });
        watch();
        if (!resumed) running.start();
        else if (resumed.state === 'PAUSED') resumed.resume().catch(reject);
      }).finally(() => {
        clearTimeout(stall);
        signal.removeEventListener('abort', pause);
      });
      completeHandler(id);
      return finished;
    },
    async discard() {
      if (task && task.state !== 'DONE') await task.stop();
      task = undefined;
      if (file().exists) file().delete();
    },
  };
};
