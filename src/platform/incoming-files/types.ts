import type { OutsideFile } from '../file-picker';

export interface IncomingListener {
  /** Resolves once it has no more use for the files. */
  receive(files: OutsideFile[]): Promise<void>;
  /** Files are being dragged over the window, or no longer. */
  hover(over: boolean): void;
  /** The installed app's shortcut to a Focus was used while its window was open. */
  startFocus(): void;
}

/** Hears of files that are shared with the app, opened in it, or dropped on it. Returns the way to stop. */
export type WatchIncomingFiles = (listener: IncomingListener) => () => void;
