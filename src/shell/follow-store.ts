import type { Query, QueryClient } from '@tanstack/react-query';
import type { TableName } from '@/data/schema';
import type { Store } from '@/data/store';

/** Refreshes that follow each other this closely are a run. */
const RUN_GAP_MS = 30;
/** After each refresh of a run, the store is left to the writes for this many times as long as the refresh took. */
const REST_FACTOR = 8;
const MAX_REST_MS = 600;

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

  async function refresh(): Promise<void> {
    for (busy = true; changed.size > 0;) {
      const [predicate, start] = [reading(changed), performance.now()];
      changed = new Set();
      await client.invalidateQueries({ predicate });
      const restMs = Math.min(MAX_REST_MS, REST_FACTOR * (performance.now() - start));
      if (start - ended < RUN_GAP_MS) await new Promise((resolve) => setTimeout(resolve, restMs));
      ended = performance.now();
    }
    busy = false;
  }

  store.subscribe(({ tables }) => {
    tables.forEach((table) => changed.add(table));
    if (busy) void client.invalidateQueries({ predicate: reading(tables), refetchType: 'none' });
    else void refresh();
  });
}
