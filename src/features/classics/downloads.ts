import { useEffect } from 'react';
import * as v from 'valibot';
import { create } from 'zustand';
import { setWanted } from '@/data/library/books';
import type { Store } from '@/data/store';
import { backoffMs } from '@/domain/backoff';
import { SECOND_MS } from '@/domain/duration';
import { i18n } from '@/i18n';
import {
  createDownload,
  RefusedDownloadError,
  SERVER_URL,
  type Download,
  type Progress,
} from '@/platform/classics';
import { deviceSetting } from '@/platform/device-settings';
import type { OutsideFile } from '@/platform/file-picker';
import { isStorageFull } from '@/platform/files';
import { watchOnline } from '@/platform/network';
import { toast } from '@/ui';
import { importBook } from '../importing';
import { useStore } from '../live';
import { refusalText } from '../refusal-text';
import { setOpensAtText } from '../text-start';
import { isShowing } from './open';

const MAX_BACKOFF_MS = 30 * SECOND_MS;
/** A file that arrives damaged is fetched once more before the reader is told. */
const COPIES = 2;

const OrderSchema = v.object({ id: v.number(), title: v.string(), wanted: v.boolean() });
type Order = v.InferOutput<typeof OrderSchema>;

/** The system forgets its downloads when the app is quit, so the app keeps a list of its own. */
const pending = deviceSetting('classics.pending', v.array(OrderSchema), []);

export type DownloadState =
  (Progress & { waiting: boolean; cancel(): void }) | { failure: string; order: Order };

type Report = (progress: Progress, waiting: boolean) => void;

const NOT_BEGUN: Progress = { bytes: 0, total: 0 };

export const shareOf = ({ bytes, total }: Progress): number => (total ? bytes / total : 0);

export const useDownloads = create<Record<number, DownloadState | undefined>>(() => ({}));

/** Waits out the backoff, or less if the network comes back or the download is cancelled. */
function waitToRetry(failures: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    let wasOffline = false;
    const go = () => {
      clearTimeout(timer);
      stopWatching();
      signal.removeEventListener('abort', go);
      resolve();
    };
    const timer = setTimeout(go, backoffMs(failures, MAX_BACKOFF_MS));
    const stopWatching = watchOnline((online) => (online && wasOffline ? go() : (wasOffline = !online)));
    signal.addEventListener('abort', go);
  });
}

/** Null once it is cancelled. */
async function fetchWhole(
  download: Download,
  signal: AbortSignal,
  report: Report,
): Promise<OutsideFile | null> {
  let [failures, reached] = [0, NOT_BEGUN];
  while (!signal.aborted) {
    try {
      return await download.attempt((progress) => {
        failures = 0;
        report((reached = progress), false);
      }, signal);
    } catch (error) {
      if (error instanceof RefusedDownloadError || isStorageFull(error)) throw error;
      if (signal.aborted) break;
      // Any other failure is the connection's, and the reader sees that the download waits for one.
      report(reached, true);
      await waitToRetry(++failures, signal);
    }
  }
  return null;
}

/** Resolves to the reason that it failed, or null. */
async function fulfil(
  store: Store,
  { id, title, wanted }: Order,
  signal: AbortSignal,
  report: Report,
): Promise<string | null> {
  const download = createDownload(`${id}.epub`, `${SERVER_URL}/classics/${id}.epub`);
  for (let copy = 1; ; copy++) {
    try {
      const file = await fetchWhole(download, signal, report);
      if (!file) return null;
      const result = await importBook(store, file, {
        async alongside(writer, bookId) {
          await writer.update('book', bookId, { gutenbergId: id });
          await setOpensAtText(writer.db, bookId);
          if (wanted) await setWanted(writer, bookId, true);
        },
      });
      file.release?.();
      if ('bookId' in result) return (toast(i18n.t('classics.added', { title })), null);
      if (result.failure === 'declined') return null;
      if (copy === COPIES || result.failure === 'storageFull')
        return refusalText(result.failure === 'unsupported' ? 'damaged' : result.failure);
    } catch (error) {
      if (error instanceof RefusedDownloadError)
        return i18n.t(error.status === 404 ? 'classics.reasons.unknown' : 'classics.reasons.mirror');
      console.error(error);
      return refusalText(isStorageFull(error) ? 'storageFull' : 'unreadable');
    } finally {
      // What can't be removed now is removed with the next download of this book.
      await download.discard().catch(console.warn);
    }
  }
}

/** Downloads a classic into the library, and leaves the current book as it is. */
export async function startDownload(store: Store, order: Order): Promise<void> {
  const { id } = order;
  if ('cancel' in (useDownloads.getState()[id] ?? {})) return;
  const others = () => pending.get().filter((other) => other.id !== id);
  const cancelling = new AbortController();
  const report: Report = (progress, waiting) =>
    useDownloads.setState({ [id]: { ...progress, waiting, cancel: () => cancelling.abort() } });
  pending.set([...others(), order]);
  report(NOT_BEGUN, false);

  const failure = await fulfil(store, order, cancelling.signal, report);
  pending.set(others());
  useDownloads.setState({ [id]: failure === null ? undefined : { failure, order } });
  if (failure !== null && !isShowing('Classic', { id: String(id) }))
    toast(i18n.t('classics.failed'), { message: `${order.title}: ${failure}`, problem: true });
}

/** Takes up the downloads that the last run of the app left unfinished. */
export function PendingDownloads(): null {
  const store = useStore();
  useEffect(() => pending.get().forEach((order) => void startDownload(store, order)), [store]);
  return null;
}
