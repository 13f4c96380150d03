import { QueryClient } from '@tanstack/react-query';
import { createStore as createState, type StoreApi } from 'zustand';
import { createStore, type Store } from '@/data/store';
import { messageOf } from '@/domain/error-message';
import type { LaunchRoute } from '@/features/feature';
import { loadHome } from '@/features/library';
import { damageWatch, rebuildLibrary, releaseReserve } from '@/features/sync';
import { DatabaseUnavailableError, isDamage, openDatabase, type OpenOptions } from '@/platform/database';
import { deviceId } from '@/platform/device-id';
import { isStorageFull } from '@/platform/files';
import { launchedByLink } from '@/platform/links';
import { loadFonts } from '@/ui/fonts';
import { LAUNCH_ORDER } from './features';
import { followStore } from './follow-store';
import type { Cause } from './Trouble';

interface Running {
  store: Store;
  queries: QueryClient;
  route: LaunchRoute | null;
}

type Stage =
  | { stage: 'opening' | 'rebuilding' }
  | ({ stage: 'running' } & Running)
  | { stage: 'stopped'; cause: Cause; detail?: string };

/** `retry` also takes the store from another tab. */
export type Launch = StoreApi<{ state: Stage; retry(): void }>;

async function openStore(options: OpenOptions, onDamage: () => void): Promise<Store> {
  const connecting = openDatabase(options);
  // The store reports this failure, but is only made once the id is known.
  connecting.catch(() => {});
  const [id] = await Promise.all([deviceId(), loadFonts()]).catch(async (error: unknown) => {
    // At an insecure address no id can be made, and it is the database that knows why.
    await (await connecting).close();
    throw error;
  });
  return createStore(connecting, id, undefined, damageWatch(options.setAside, onDamage));
}

/** Does all that has to come before the first screen. */
async function prepare(store: Store, rebuild: boolean): Promise<Running> {
  const [byLink] = await Promise.all([launchedByLink(), store.ready]);
  if (rebuild) await rebuildLibrary(store);
  const queries = new QueryClient();
  followStore(store, queries);
  const routes = byLink
    ? []
    : await Promise.all(LAUNCH_ORDER.map((feature) => feature.launchRoute?.(store, queries)));
  const route = routes.find(Boolean) ?? null;
  if (!byLink && !route) await loadHome(store, queries);
  return { store, queries, route };
}

function stoppedBy(error: unknown): Stage {
  if (error instanceof DatabaseUnavailableError && error.reason !== 'damaged')
    return { stage: 'stopped', cause: error.reason };
  console.error(error);
  if (isStorageFull(error)) return { stage: 'stopped', cause: 'storageFull' };
  return { stage: 'stopped', cause: 'notOpened', detail: messageOf(error) };
}

export function beginLaunch(): Launch {
  const launch: Launch = createState(() => ({
    state: { stage: 'opening' },
    retry: () => void attempt({ takeOver: true }),
  }));

  /** Damage, whenever it shows, leads to one more attempt with a new database. Full storage leads to one with the reserve freed. */
  async function attempt({ takeOver = false, rebuild = false, freed = false }): Promise<void> {
    let store: Store | undefined;
    let ended = false;
    /** Shows what comes after this attempt, and closes its store. False if it had ended already. */
    async function end(state: Stage): Promise<boolean> {
      if (ended) return false;
      ended = true;
      launch.setState({ state });
      // The screens unmount first, so that their last writes are in the queue before the store closes.
      await new Promise((resolve) => setTimeout(resolve));
      await store?.close().catch(console.warn);
      return true;
    }
    const onTakenOver = () => void end({ stage: 'stopped', cause: 'otherTab' });
    const onDamage = async () => (await end({ stage: 'rebuilding' })) && attempt({ rebuild: true });

    launch.setState({ state: { stage: rebuild ? 'rebuilding' : 'opening' } });
    try {
      let isRunning = false;
      // A new database that is damaged at once would only be made again and again.
      store = await openStore(
        { takeOver, onTakenOver, setAside: rebuild },
        () => (isRunning || !rebuild) && onDamage(),
      );
      const running = await prepare(store, rebuild);
      isRunning = true;
      if (ended) await store.close();
      else launch.setState({ state: { stage: 'running', ...running } });
    } catch (error) {
      if (isDamage(error) && !rebuild) await onDamage();
      else if (!isStorageFull(error) || freed) await end(stoppedBy(error));
      else if (await end({ stage: 'opening' })) {
        // Without that room, the next attempt names the cause.
        await releaseReserve().catch(console.warn);
        await attempt({ rebuild, freed: true });
      }
    }
  }

  void attempt({});
  return launch;
}
