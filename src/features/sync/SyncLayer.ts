import { useEffect } from 'react';
import { AppState } from 'react-native';
import { i18n } from '@/i18n';
import { watchOnline } from '@/platform/network';
import { iCloud } from '@/platform/remote';
import { connect } from '@/sync/engine';
import { SyncRunner, type SyncStatus } from '@/sync/runner';
import { toast } from '@/ui';
import { useLive, useStore } from '../live';
import { localFiles } from './local-files';
import { getProvider, transportFor } from './provider';
import { useSync } from './state';

/** The last provider's round has to end before the next provider's begins. */
let handedOver: Promise<unknown> = Promise.resolve();

export function SyncLayer(): null {
  const store = useStore();
  const provider = useLive(getProvider);

  useEffect(() => {
    if (!provider) return;
    let online = true;
    function report(reported: SyncStatus): void {
      const status =
        reported.state === 'paused' && !online ? ({ state: 'paused', reason: 'offline' } as const) : reported;
      // Someone who has never used iCloud is not told at every launch that they are not signed in to it.
      const unasked = provider?.chosenAt === 0 && status.state === 'paused' && status.reason === 'account';
      if (status.state === 'paused' && useSync.getState().status.state !== 'paused' && !unasked) {
        toast(i18n.t('sync.status.paused'), {
          message: i18n.t(`sync.reasons.${status.reason}`),
          problem: true,
        });
      }
      useSync.setState({ status });
    }

    const starting = handedOver.then(async () => {
      const create = await transportFor(store, provider);
      if (!create) useSync.setState({ status: { state: 'off' } });
      const runner = create && new SyncRunner(store, connect(store, create), localFiles, report);
      useSync.setState({ runner });
      return runner;
    });
    const now = () => void starting.then((runner) => runner?.now());
    const activity = AppState.addEventListener('change', now);
    const stops = [
      watchOnline((isOnline) => {
        if (isOnline !== online) now();
        online = isOnline;
      }),
      iCloud?.onAccountChange(now),
    ];
    return () => {
      activity.remove();
      stops.forEach((stop) => stop?.());
      handedOver = starting.then((runner) => runner?.stop()).catch(console.error);
    };
  }, [store, provider]);
  return null;
}
