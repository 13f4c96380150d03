import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { openStore, type Store } from '@/data/store';
import type { LaunchRoute } from '@/features/feature';
import { followStore } from '@/features/live';
import { DatabaseUnavailableError, openDatabase, type OpenOptions } from '@/platform/database';
import { deviceId } from '@/platform/device-id';
import { isStorageFull } from '@/platform/files';
import { launchedByLink } from '@/platform/links';
import { loadFonts } from '@/ui/fonts';
import { FEATURES } from './features';
import type { Cause } from './Trouble';

export interface Running {
  store: Store;
  queries: QueryClient;
  route: LaunchRoute | null;
}

async function findLaunchRoute(store: Store): Promise<LaunchRoute | null> {
  if (await launchedByLink()) return null;
  const routes = await Promise.all(FEATURES.map((feature) => feature.launchRoute?.(store)));
  return routes.find(Boolean) ?? null;
}

async function launch(options: OpenOptions): Promise<Running> {
  const [connection, id] = await Promise.all([openDatabase(options), deviceId(), loadFonts()]);
  const store = await openStore(connection, id);
  const queries = new QueryClient();
  followStore(store, queries);
  return { store, queries, route: await findLaunchRoute(store) };
}

function causeOf(error: unknown): Cause {
  if (error instanceof DatabaseUnavailableError) return error.reason;
  console.error(error);
  return isStorageFull(error) ? 'storageFull' : 'crash';
}

/** Opens the store. The state is null meanwhile. `retry` also takes the store from another tab. */
export function useLaunch(): { state: Running | Cause | null; retry(): void } {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Running | Cause | null>(null);

  useEffect(() => {
    const launching = launch({ takeOver: attempt > 0, onTakenOver: () => setState('otherTab') });
    launching.then(setState, (error: unknown) => setState(causeOf(error)));
  }, [attempt]);

  // This runs after the screens have unmounted, so their last writes are in the queue before it closes.
  useEffect(() => {
    if (!state || typeof state === 'string') return;
    return () => {
      setTimeout(() => {
        state.queries.clear();
        void state.store.close();
      });
    };
  }, [state]);

  return {
    state,
    retry() {
      setState(null);
      setAttempt(attempt + 1);
    },
  };
}
