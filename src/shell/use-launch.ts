import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createStore, type Store } from '@/data/store';
import type { LaunchRoute } from '@/features/feature';
import { loadHome, recallHome } from '@/features/library';
import { followStore } from '@/features/live';
import { DatabaseUnavailableError, openDatabase, type OpenOptions } from '@/platform/database';
import { deviceId } from '@/platform/device-id';
import { isStorageFull } from '@/platform/files';
import { launchedByLink } from '@/platform/links';
import { loadFonts } from '@/ui/fonts';
import { FEATURES } from './features';
import type { Cause } from './Trouble';

interface Running {
  store: Store;
  queries: QueryClient;
  /** Undefined while the Library is shown ahead of the database. */
  route: LaunchRoute | null | undefined;
}

async function findLaunchRoute(store: Store): Promise<LaunchRoute | null> {
  const routes = await Promise.all(FEATURES.map((feature) => feature.launchRoute?.(store)));
  return routes.find(Boolean) ?? null;
}

/** Shows the app as early as it can, and again once the database has said which screen comes first. */
async function launch(options: OpenOptions, show: (running: Running) => void): Promise<void> {
  const connecting = openDatabase(options);
  const [id, byLink] = await Promise.all([deviceId(), launchedByLink(), loadFonts()]).catch(
    async (error: unknown) => {
      // At an insecure address no id can be made, and it is the database that knows why.
      await (await connecting).close();
      throw error;
    },
  );
  const store = createStore(connecting, id);
  const queries = new QueryClient();
  followStore(store, queries);
  if (recallHome(store, queries) && !byLink) show({ store, queries, route: undefined });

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

/** Opens the store. The state is null meanwhile. `retry` also takes the store from another tab. */
export function useLaunch(): { state: Running | Cause | null; retry(): void } {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Running | Cause | null>(null);
  const { store, queries } = (typeof state === 'object' && state) || {};

  useEffect(() => {
    let takenOver = false;
    const onTakenOver = () => ((takenOver = true), setState('otherTab'));
    launch({ takeOver: attempt > 0, onTakenOver }, (running) =>
      takenOver ? void running.store.close() : setState(running),
    ).catch((error: unknown) => takenOver || setState(causeOf(error)));
  }, [attempt]);

  // This runs after the screens have unmounted, so their last writes are in the queue before it closes.
  useEffect(
    () => () => {
      setTimeout(() => {
        queries?.clear();
        void store?.close();
      });
    },
    [store, queries],
  );

  return {
    state,
    retry() {
      setState(null);
      setAttempt(attempt + 1);
    },
  };
}
