import type * as Real from '@kesha-antonov/react-native-background-downloader';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceState } from '../../phone/device';
import type { StandIn } from '../../phone/stand-in';

type Task = StandIn<ReturnType<typeof Real.createDownloadTask>>;

interface Handlers {
  progress?: Real.ProgressHandler;
  done?: Real.DoneHandler;
  error?: Real.ErrorHandler;
}

/** The system's side of a download, which tests move on. */
class Transfer {
  state: Task['state'] = 'PENDING';
  bytes = 0;
  /** Those of the task object that the library made last. */
  handlers: Handlers = {};

  constructor(
    readonly id: string,
    readonly url: string,
    private readonly destination: string,
  ) {}

  private write = (content: string | Uint8Array) => new File(`file://${this.destination}`).write(content);

  /** Android writes to the destination from the first byte on. */
  async receive(content: string) {
    this.bytes = content.length;
    if (Platform.OS === 'android') await this.write(content);
    this.handlers.progress?.({ bytesDownloaded: this.bytes, bytesTotal: -1 });
  }

  async finish(content: string | Uint8Array) {
    await this.write(content);
    this.state = 'DONE';
    const bytes = content.length;
    this.handlers.done?.({ location: this.destination, bytesDownloaded: bytes, bytesTotal: bytes });
  }

  fail(error: string, errorCode = -1) {
    this.state = 'FAILED';
    this.handlers.error?.({ error, errorCode });
  }
}

export const downloader = deviceState(() => ({
  tasks: [] as Transfer[],
  completed: [] as string[],
  config: {} as Real.Config,
}));

/** A new object takes over the handlers of the last one, which then hears nothing more. */
function taskOf(transfer: Transfer): Task {
  const handlers = (transfer.handlers = { ...transfer.handlers });
  const task: Task = {
    id: transfer.id,
    state: transfer.state,
    bytesDownloaded: transfer.bytes,
    progress: (handler) => ((handlers.progress = handler), task),
    done: (handler) => ((handlers.done = handler), task),
    error: (handler) => ((handlers.error = handler), task),
    start: () => void (task.state = transfer.state = 'DOWNLOADING'),
    pause: async () => void (task.state = transfer.state = 'PAUSED'),
    stop: async () => void (task.state = transfer.state = 'STOPPED'),
    async resume() {
      task.state = 'DOWNLOADING';
      // iOS pauses by cancelling, and has nothing to resume from before the first byte.
      if (Platform.OS === 'android' || transfer.bytes > 0) transfer.state = 'DOWNLOADING';
    },
  };
  return task;
}

export const getExistingDownloadTasks: StandIn<typeof Real.getExistingDownloadTasks> = async () =>
  downloader.tasks.filter(({ state }) => state === 'DOWNLOADING' || state === 'PAUSED').map(taskOf);

export const createDownloadTask: StandIn<typeof Real.createDownloadTask> = ({ id, url, destination }) => {
  const transfer = new Transfer(id, url, destination);
  downloader.tasks.push(transfer);
  return taskOf(transfer);
};

export const completeHandler: typeof Real.completeHandler = (id) => void downloader.completed.push(id);
export const setConfig: typeof Real.setConfig = (config) => void (downloader.config = config);
