import type { Notes } from '@/data/sync/notes';
import type { StampedRecord } from '@/domain/record';
import type { RemoteFolder } from '@/platform/remote';

export interface Transport {
  /** Names the remote. When it changes, everything is sent again. */
  identify(): Promise<string>;
  /** Hands over what is new, and remembers it only once `apply` has ended. `lost` means that the remote lacks what was sent to it. */
  pull(apply: (records: StampedRecord[]) => Promise<void>): Promise<{ lost: boolean }>;
  /** Gives back the records that the remote refused because it has a version that was not pulled yet. */
  push(records: StampedRecord[]): Promise<StampedRecord[]>;
  /** Where books and covers lie. */
  folder: RemoteFolder;
}

export type CreateTransport = (device: { deviceId: string; notes: Notes }) => Transport;
