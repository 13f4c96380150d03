import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Store } from '@/data/store';
import { i18n } from '@/i18n';
import { watchOnline } from '@/platform/network';
import { iCloud, SyncPausedError } from '@/platform/remote';
import { asPause } from '@/sync/failure';
import { SyncRunner, type SyncStatus } from '@/sync/runner';
import { toast } from '@/ui';
import { useLive, useStore } from '../live';
import { localFiles } from './local-files';
import { getProvider, transportFor, type Provider } from './provider';
import { reasonText } from './reason-text';
import { useSync } from './state';

/** The last provider's round has to end before the next provider's begins. */
let handedOver: Promise<unknown> = Promise.resolve();

/** Syncs through a provider until the function that it returns is called. */
function keepSyncing(store: Store, provider: Provider): () => void {
  let online = true;
  let toldOfPause = false;

  function report(reported: SyncStatus): void {
    const problem = reported.problem && !online ? new SyncPausedError('offline') : reported.problem;
    // Someone who has never used iCloud is not told at every launch that they are not signed in to it.
    const unasked = provider.chosenAt === 0 && problem?.reason === 'account';
    if (problem && !toldOfPause && !unasked)
      toast(i18n.t('sync.status.paused'), { message: reasonText(problem), problem: true });
    if (reported.state !== 'syncing') toldOfPause = problem !== null;
    useSync.setState({ status: { ...reported, problem } });
  }

  async function start(): Promise<SyncRunner | null> {
    try {
      const transport = await transportFor(store, provider);
      if (transport) return new SyncRunner({ store, transport, local: localFiles, report });
      useSync.setState({ status: null });
    } catch (error) {
      if (provider.kind === 'off') useSync.setState({ status: null });
      else report({ state: 'paused', problem: asPause(error), files: [] });
    }
    return null;
  }

  // What the last provider reached says nothing about this one.
  useSync.setState({
    status: provider.kind === 'off' ? null : { state: 'syncing', problem: null, files: [] },
  });
  const starting = handedOver.then(start).then((runner) => (useSync.setState({ runner }), runner));
  const wake = () => void starting.then((runner) => runner?.wake());
  const activity = AppState.addEventListener('change', wake);
  const stops = [
    watchOnline((isOnline) => {
      if (isOnline !== online) wake();
      online = isOnline;
    }),
    iCloud?.onAccountChange(wake),
  ];
  return () => {
    activity.remove();
    stops.forEach((stop) => stop?.());
    handedOver = starting.then((runner) => runner?.stop());
  };
}

export function useSyncRunner(): void {
  const store = useStore();
  const provider = useLive(getProvider);
  useEffect(() => provider && keepSyncing(store, provider), [store, provider]);
}
