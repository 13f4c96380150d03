import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports whether the device has a network, at once and on every change. Returns the way to stop. */
export function watchOnline(report: (online: boolean) => void): () => void {
  const onState = (state: NetworkState) => report(state.isConnected !== false);
  void getNetworkStateAsync().then(onState);
  const subscription = addNetworkStateListener(onState);
  return () => subscription.remove();
}
