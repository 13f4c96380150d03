import type { Query, QueryClient } from '@tanstack/react-query';
import type { TableName } from '@/data/schema';
import type { Store } from '@/data/store';

/** Refreshes that follow each other this closely are a run, once there are more than one action of the reader's causes. */
const RUN_GAP_MS = 120;
const MIN_RUN_LENGTH = 6;
/** After each refresh of a run, the store is left to the writes for this long. */
const PAUSE_MS = 500;

const reading =
  (tables: ReadonlySet<TableName>) =>
  ({ meta }: Query): boolean =>
    (meta?.tables as TableName[] | undefined)?.some((table) => tables.has(table)) ?? false;

/**
 * Refreshes live queries as their tables change. A single change shows at once. In a run of them, as in a large import
 * or a first sync, the screens catch up now and then.
 */
export function followStore(store: Store, client: QueryClient): void {
  let changed = new Set<TableName>();
  let busy = false;
  let ended = -Infinity;
  let runLength = 0;

  async function refresh(): Promise<void> {
    busy = true;
    // Whoever wrote may leave the screen next, as an import does for its book, and then that need not be drawn again.
    await new Promise((resolve) => setTimeout(resolve));
    while (changed.size > 0) {
      const [predicate, start] = [reading(changed), performance.now()];
      changed = new Set();
      await client.invalidateQueries({ predicate });
      runLength = start - ended < RUN_GAP_MS ? runLength + 1 : 1;
      if (runLength >= MIN_RUN_LENGTH) await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
      ended = performance.now();
    }
    busy = false;
  }

  store.subscribe(({ tables }) => {
    tables.forEach((table) => changed.add(table));
    void client.invalidateQueries({ predicate: reading(tables), refetchType: 'none' });
    if (!busy) void refresh();
  });
}
