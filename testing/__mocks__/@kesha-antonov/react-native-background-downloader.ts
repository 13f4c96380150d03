import type * as Real from '@kesha-antonov/react-native-background-downloader';
import { File } from 'expo-file-system';
import { deviceState } from '../../phone/device';
import type { StandIn } from '../../phone/stand-in';

type Task = StandIn<ReturnType<typeof Real.createDownloadTask>> & {
  url: string;
  /** For tests: the system finishes it. */
  finish(content: string | Uint8Array): Promise<void>;
};

export const downloader = deviceState(() => ({
  tasks: [] as Task[],
  completed: [] as string[],
  config: {} as Real.Config,
}));

export const getExistingDownloadTasks: StandIn<typeof Real.getExistingDownloadTasks> = async () =>
  downloader.tasks.filter((task) => task.state !== 'STOPPED');
export const completeHandler: typeof Real.completeHandler = (id) => void downloader.completed.push(id);

export const createDownloadTask: StandIn<typeof Real.createDownloadTask> = ({ id, url, destination }) => {
  let onDone: Real.DoneHandler | undefined;
  const task: Task = {
    id,
    url,
    state: 'PENDING',
    progress: () => task,
    error: () => task,
    done: (handler) => ((onDone = handler), task),
    start: () => void (task.state = 'DOWNLOADING'),
    resume: async () => void (task.state = 'DOWNLOADING'),
    pause: async () => void (task.state = 'PAUSED'),
    stop: async () => void (task.state = 'STOPPED'),
    async finish(content) {
      await new File(`file://${destination}`).write(content);
      task.state = 'DONE';
      onDone?.({ location: destination, bytesDownloaded: content.length, bytesTotal: content.length });
    },
  };
  downloader.tasks.push(task);
  return task;
};

export const setConfig: typeof Real.setConfig = (config) => void (downloader.config = config);
