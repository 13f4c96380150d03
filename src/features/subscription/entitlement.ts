import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Store } from '@/data/store';
import { getSyncedEntitlements } from '@/data/subscription/entitlements';
import { entitles, EntitlementSchema, NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { deviceSetting, useDeviceSetting } from '@/platform/device-settings';
import { entitlementStore } from '@/platform/entitlements';
import { inTurn } from '../in-turn';
import { useLive, useStore } from '../live';

/** The store's last answer, which holds until it expires while the store is out of reach. */
const lastKnown = deviceSetting('entitlement', EntitlementSchema, NO_ENTITLEMENT);

export async function acceptEntitlement(store: Store, entitlement: Entitlement): Promise<void> {
  const name = entitlementStore?.name;
  // A device whose store account never had it says nothing, so that it can't undo another device's.
  const speaks = entitlement.active || lastKnown.get().active;
  lastKnown.set(entitlement);
  if (name && speaks) await store.write((writer) => writer.put('entitlement', name, entitlement));
}

/** Play never says when a subscription ends, so its `expiresAt` is only when the app has to ask again. */
function asShown(entitlement: Entitlement, storeName: string | null | undefined): Entitlement {
  return storeName === 'play' ? { ...entitlement, expiresAt: null } : entitlement;
}

/** The running one, from this device's store or from another device. Null without one, and undefined while that loads. */
export function useEntitlement(): Entitlement | null | undefined {
  const own = useDeviceSetting(lastKnown);
  const synced = useLive(getSyncedEntitlements);
  return synced && runningOf([{ ...own, id: entitlementStore?.name }, ...synced]);
}

function runningOf(granted: (Entitlement & { id?: string | null })[]): Entitlement | null {
  const running = granted.find((entitlement) => entitles(entitlement, Date.now()));
  return running ? asShown(running, running.id) : null;
}

export function EntitlementRefresh(): null {
  const store = useStore();
  useEffect(() => {
    const mounted = new AbortController();
    const refresh = inTurn(async () => {
      // The last answer holds while the store is out of reach.
      const entitlement = await entitlementStore?.getEntitlement().catch(() => undefined);
      if (entitlement) await acceptEntitlement(store, entitlement);
    }, mounted.signal);
    const stopListening = entitlementStore?.onChange?.(refresh);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    refresh();
    return () => {
      mounted.abort();
      stopListening?.();
      appState.remove();
    };
  }, [store]);
  return null;
}
