import { useEffect } from 'react';
import type { TableName } from '@/data/schema';
import type { Writer } from '@/data/writer';
import { inTurn } from './in-turn';
import { useStore } from './live';

/**
 * Keeps an index in step with some tables, a batch at a time, whether they change here or by sync. The index's own
 * table is among them, so that each batch calls for the next. A batch that fails waits for the next change.
 */
export function useIndex(
  indexBatch: (writer: Writer) => Promise<unknown>,
  watched: readonly TableName[],
): void {
  const store = useStore();
  useEffect(() => {
    const running = new AbortController();
    const index = inTurn(async () => void (await store.write(indexBatch)), running.signal);
    index();
    const stop = store.subscribe(({ tables }) => watched.some((table) => tables.has(table)) && index());
    return () => {
      running.abort();
      stop();
    };
  }, [store, indexBatch, watched]);
}
