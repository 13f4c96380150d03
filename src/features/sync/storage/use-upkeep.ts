import { useEffect } from 'react';
import { create } from 'zustand';
import type { TableName } from '@/data/schema';
import type { Store } from '@/data/store';
import { HOUR_MS, SECOND_MS } from '@/domain/duration';
import { files } from '@/platform/files';
import { renewCopy } from '@/sync/device-copy';
import { Repeater } from '@/sync/repeater';
import { sweepFiles } from '../../importing';
import { useStore } from '../../live';
import { finishDeletions, keepReserve } from './room';

/** Upkeep waits this long after the launch, and after a change. */
const DELAY_MS = 4 * SECOND_MS;
/** What a reader would miss most. Page turns alone wait for the daily copy. */
const PRECIOUS: TableName[] = ['book', 'highlight', 'bookmark', 'shelf', 'shelfBook'];

/** The book files on this device that no record knows. */
export const useStrayFiles = create<{ paths: string[] }>(() => ({ paths: [] }));

export async function findStrayFiles(store: Store): Promise<void> {
  useStrayFiles.setState({ paths: await sweepFiles(store) });
}

/** Renews the copy of the records, keeps some room in reserve, and frees the files of books deleted on other devices. */
export function useUpkeep(): void {
  const store = useStore();
  useEffect(() => {
    let changed = false;
    let sweeps = true;
    const upkeep = new Repeater(async () => {
      const due = { changed, sweeps };
      [changed, sweeps] = [false, false];
      if (due.sweeps) await findStrayFiles(store);
      // On full storage the last copy stays, and the reader hears of that from their next save. Both are tried again.
      await renewCopy(store, files, Date.now(), due.changed).then(keepReserve).catch(console.warn);
      return HOUR_MS;
    });
    upkeep.runWithin(DELAY_MS);
    // If the storage is still too full for that, the next launch tries again.
    finishDeletions(store).catch(console.warn);
    // Before the first import can fill the storage. If it is full already, upkeep tries again.
    keepReserve().catch(console.warn);
    const unsubscribe = store.subscribe(({ tables, remote }) => {
      if (!PRECIOUS.some((table) => tables.has(table))) return;
      changed = true;
      sweeps ||= tables.has('book') && (remote || useStrayFiles.getState().paths.length > 0);
      upkeep.runWithin(DELAY_MS);
    });
    return () => {
      unsubscribe();
      void upkeep.stop();
    };
  }, [store]);
}
