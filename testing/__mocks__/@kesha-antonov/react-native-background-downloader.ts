import { File } from 'expo-file-system';
import { deviceState } from '../../phone/device';

export const downloader = deviceState(() => ({ tasks: [], completed: [] }));

export const getExistingDownloadTasks = async () =>
  downloader.tasks.filter((task) => task.state !== 'STOPPED');
export const completeHandler = (id) => void downloader.completed.push(id);

export function createDownloadTask({ id, url, destination }) {
  const handlers = {};
  const task = {
    id,
    url,
    state: 'PENDING',
    ...Object.fromEntries(
      ['progress', 'done', 'error'].map((name) => [name, (handler) => ((handlers[name] = handler), task)]),
    ),
    start: () => void (task.state = 'DOWNLOADING'),
    resume: async () => void (task.state = 'DOWNLOADING'),
    pause: async () => void (task.state = 'PAUSED'),
    stop: async () => void (task.state = 'STOPPED'),
    /** For tests: the system finishes it. */
    async finish(content) {
      await new File(`file://${destination}`).write(content);
      task.state = 'DONE';
      handlers.done();
    },
  };
  downloader.tasks.push(task);
  return task;
}
