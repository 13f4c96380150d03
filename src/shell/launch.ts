import { QueryClient } from '@tanstack/react-query';
import { createStore as createState, type StoreApi } from 'zustand';
import { createStore, type Store } from '@/data/store';
import type { LaunchRoute } from '@/features/feature';
import { loadHome } from '@/features/library';
import { DatabaseUnavailableError, openDatabase, type OpenOptions } from '@/platform/database';
import { deviceId } from '@/platform/device-id';
import { isStorageFull } from '@/platform/files';
import { launchedByLink } from '@/platform/links';
import { loadFonts } from '@/ui/fonts';
import { FEATURES } from './features';
import { followStore } from './follow-store';
import type { Cause } from './Trouble';

interface Running {
  store: Store;
  queries: QueryClient;
  route: LaunchRoute | null;
  onDrawn?(): void;
}

async function findLaunchRoute(store: Store): Promise<LaunchRoute | null> {
  const routes = await Promise.all(FEATURES.map((feature) => feature.launchRoute?.(store)));
  return routes.find(Boolean) ?? null;
}

async function open(options: OpenOptions, show: (running: Running) => void): Promise<void> {
  const byLink = await launchedByLink();
  const connecting = openDatabase(options);
  const [id] = await Promise.all([deviceId(), loadFonts()]).catch(async (error: unknown) => {
    // At an insecure address no id can be made, and it is the database that knows why.
    await (await connecting).close();
    throw error;
  });
  const store = createStore(connecting, id);
  const queries = new QueryClient();
  followStore(store, queries);

  await store.ready;
  const route = byLink ? null : await findLaunchRoute(store);
  await loadHome(store, queries, !byLink && !route);
  show({ store, queries, route });
}

function causeOf(error: unknown): Cause {
  if (error instanceof DatabaseUnavailableError) return error.reason;
  console.error(error);
  return isStorageFull(error) ? 'storageFull' : 'crash';
}

/** The state is null while there is nothing to show. `retry` also takes the store from another tab. */
export type Launch = StoreApi<{ state: Running | Cause | null; retry(): void }>;

export function beginLaunch(): Launch {
  const launch: Launch = createState(() => ({ state: null, retry: () => attempt(true) }));

  function attempt(takeOver: boolean): void {
    let takenOver = false;
    const set = (state: Running | Cause | null) => launch.setState({ state });
    const onTakenOver = () => ((takenOver = true), set('otherTab'));
    set(null);
    open({ takeOver, onTakenOver }, (running) =>
      takenOver ? void running.store.close() : set(running),
    ).catch((error: unknown) => takenOver || set(causeOf(error)));
  }
  attempt(false);
  return launch;
}
