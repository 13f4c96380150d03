import type { Notes } from '@/data/sync/notes';
import type { StampedRecord } from '@/domain/record';
import type { RemoteFolder, SyncPausedError } from '@/platform/remote';
import type { Limit } from './limit';

export interface PullOptions {
  /** Also reads back what this device sent lately, to see that it is unharmed. */
  thorough?: boolean;
  /** The reader has agreed to go on without what is damaged on the remote. */
  skipDamaged?: boolean;
}

export interface Pulled {
  /** The remote lacks something that was sent to it. */
  lost: boolean;
  /** Why some of what the remote has could not be read. The rest was handed over. */
  unread?: SyncPausedError;
}

export interface Transport {
  /** Names the remote. When it changes, everything is sent again. */
  identify(): Promise<string>;
  /** Hands over what is new, and remembers it only once `apply` has ended. */
  pull(apply: (records: StampedRecord[]) => Promise<void>, options?: PullOptions): Promise<Pulled>;
  /**
   * Gives back the records that the remote refused because it has a version that was not pulled yet. With `more`, further
   * records are waiting, and the other devices need only hear of these with the last push.
   */
  push(records: StampedRecord[], options?: { more: boolean }): Promise<StampedRecord[]>;
  /** Where books and covers lie. */
  folder: RemoteFolder;
}

export type CreateTransport = (device: { deviceId: string; notes: Notes; limit: Limit }) => Transport;
