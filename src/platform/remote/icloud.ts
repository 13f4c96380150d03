import type { CloudKit, RemoteFolder } from './types';

export interface ICloud {
  cloudKit: CloudKit;
  /** The app's folder in iCloud Drive. */
  folder: RemoteFolder;
  /** Returns the way to stop. */
  onAccountChange(listener: () => void): () => void;
}

/** Only Apple's devices have it. */
export const iCloud: ICloud | null = null;
