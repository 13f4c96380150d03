import type { createDownloadTask } from '@kesha-antonov/react-native-background-downloader';
import { isAttended, watchAttention } from '../attention';
import { RefusedDownloadError, STALL_MS, type Progress } from './types';

type Task = ReturnType<typeof createDownloadTask>;
type State = 'running' | 'paused' | 'done' | 'failed';

const STATES: Partial<Record<Task['state'], State>> = { PAUSED: 'paused', DONE: 'done' };

/**
 * One of the system's downloads. Each time that the library lists its tasks it replaces their objects, and only the
 * handlers carry over. So those are set once, and the state is kept here.
 */
export class SystemDownload {
  state: State;
  bytes: number;
  private error?: Error;
  private onChange?: (progress?: Progress) => void;

  constructor(private readonly task: Task) {
    this.state = STATES[task.state] ?? 'running';
    this.bytes = task.bytesDownloaded;
    task
      .progress(({ bytesDownloaded, bytesTotal }) => {
        this.bytes = bytesDownloaded;
        this.onChange?.({ bytes: bytesDownloaded, total: Math.max(0, bytesTotal) });
      })
      .done(() => this.end('done'))
      .error(({ error, errorCode }) => {
        const refused = errorCode >= 400 && errorCode < 600;
        this.error = refused ? new RefusedDownloadError(errorCode) : new Error(error);
        this.end('failed');
      });
    if (task.state === 'PENDING') task.start();
  }

  private end(state: State): void {
    this.state = state;
    this.onChange?.();
  }

  /** Goes on until the file is there, or no byte has come for a while. Rejects on a failure and on an abort. */
  run(onProgress: (progress: Progress) => void, signal: AbortSignal): Promise<'done' | 'stalled'> {
    let stall: ReturnType<typeof setTimeout> | undefined;
    let abort = () => {};
    // In the background the system carries it on and tells of no progress, so the wait starts anew on coming back.
    const stopAttention = watchAttention(() => this.onChange?.());
    return new Promise<'done' | 'stalled'>((resolve, reject) => {
      const watch = () => {
        clearTimeout(stall);
        stall = setTimeout(() => isAttended() && resolve('stalled'), STALL_MS);
      };
      abort = () => reject(new Error('The download was cancelled'));
      signal.addEventListener('abort', abort);
      this.onChange = (progress) => {
        if (this.state === 'done') return resolve('done');
        if (this.state === 'failed') return reject(this.error);
        watch();
        if (progress) onProgress(progress);
      };
      if (signal.aborted) return abort();
      if (this.state === 'paused') {
        this.state = 'running';
        this.task.resume().catch(reject);
      }
      this.onChange();
    }).finally(() => {
      clearTimeout(stall);
      stopAttention();
      signal.removeEventListener('abort', abort);
      this.onChange = undefined;
    });
  }

  async pause(): Promise<void> {
    if (this.state !== 'running') return;
    this.state = 'paused';
    await this.task.pause();
  }

  stop(): Promise<void> {
    return this.task.stop();
  }
}
