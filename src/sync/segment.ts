import type { StampedRecord } from '@/domain/record';
import { NewerFormatError, parseRecords } from '@/domain/record-file';
import { SyncPausedError, type RemoteFolder } from '@/platform/remote/types';
import { asPause } from './failure';

type Segment =
  | { state: 'read'; records: StampedRecord[]; size: number }
  | { state: 'gone' }
  /** The file itself is not a segment. */
  | { state: 'damaged' }
  /** It could not be fetched this time. */
  | { state: 'failed'; cause: SyncPausedError };

/** Systems leave hidden files of their own beside others, such as `._name.json`. */
export const isSegment = (path: string): boolean => /\/[^.][^/]*\.json$/.test(path);

/** Reads one file of the log. Only a newer format, which pauses all of sync, is thrown. */
export async function readSegment(
  folder: RemoteFolder,
  path: string,
  listedSize: number | null,
): Promise<Segment> {
  let bytes: Uint8Array | null;
  try {
    bytes = await folder.read(path);
  } catch (error) {
    return { state: 'failed', cause: asPause(error) };
  }
  if (!bytes) return { state: 'gone' };
  try {
    return { state: 'read', records: parseRecords(new TextDecoder().decode(bytes)), size: bytes.length };
  } catch (error) {
    if (error instanceof NewerFormatError) throw new SyncPausedError('newerFormat');
    // With another size than the listed one, what came is not the file.
    return (listedSize ?? bytes.length) === bytes.length
      ? { state: 'damaged' }
      : { state: 'failed', cause: new SyncPausedError('foreignPage') };
  }
}
