import { useEffect } from 'react';
import type { TableName } from '@/data/schema';
import type { Writer } from '@/data/writer';
import { inTurn } from './in-turn';
import { useStore } from './live';

/** After an index has caught up it waits this long, so that an import's many changes are indexed together. */
const PAUSE_MS = 400;

/**
 * Keeps an index in step with some tables, a batch at a time, whether they change here or by sync. `indexBatch` tells
 * whether more is left. A batch that fails waits for the next change.
 */
export function useIndex(
  indexBatch: (writer: Writer) => Promise<boolean>,
  watched: readonly TableName[],
): void {
  const store = useStore();
  useEffect(() => {
    const running = new AbortController();
    const index = inTurn(async () => {
      while (!running.signal.aborted && (await store.write(indexBatch)));
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }, running.signal);
    index();
    const stop = store.subscribe(({ tables }) => watched.some((table) => tables.has(table)) && index());
    return () => {
      running.abort();
      stop();
    };
  }, [store, indexBatch, watched]);
}
