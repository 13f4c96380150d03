import { SECOND_MS } from '@/domain/duration';
import type { OutsideFile } from '../file-picker';

/** A download is slow when no byte has come for this long. */
export const STALL_MS = 10 * SECOND_MS;

/** The server answered that it can't give the book, so trying again at once won't help. */
export class RefusedDownloadError extends Error {
  override name = 'RefusedDownloadError';

  constructor(readonly status: number) {
    super(`The server answered ${status}`);
  }
}

export interface Progress {
  bytes: number;
  /** 0 where the server did not say. */
  total: number;
}

export interface Download {
  /** Goes on from the byte that the last attempt reached. Rejects when it is cut, stalls or is aborted. */
  attempt(onProgress: (progress: Progress) => void, signal: AbortSignal): Promise<OutsideFile>;
  /** Drops what has arrived. */
  discard(): Promise<void>;
}

export type CreateDownload = (name: string, url: string) => Download;
