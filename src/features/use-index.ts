import { useEffect } from 'react';
import type { TableName } from '@/data/schema';
import type { Writer } from '@/data/writer';
import { inTurn } from './in-turn';
import { useStore } from './live';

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
    async function catchUp(): Promise<void> {
      while (!running.signal.aborted && (await store.write(indexBatch)));
    }
    const index = inTurn(catchUp, running.signal, PAUSE_MS);
    index();
    const stop = store.subscribe(({ tables }) => watched.some((table) => tables.has(table)) && index());
    return () => {
      running.abort();
      stop();
    };
  }, [store, indexBatch, watched]);
}
