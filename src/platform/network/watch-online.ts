import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { watchAttention } from '../attention';

/** Android says "not connected" also of a network whose kind the library does not know, such as one over USB. */
const hasNetwork = ({ type }: NetworkState): boolean => type !== NetworkStateType.NONE;

export const isOnline = (): Promise<boolean> => getNetworkStateAsync().then(hasNetwork);

/** Reports whether the device has a network, at once and on every change. Returns the way to stop. */
export function watchOnline(report: (online: boolean) => void): () => void {
  let watching = true;
  const ask = () => void isOnline().then((online) => watching && report(online));
  ask();
  const subscription = addNetworkStateListener((state) => report(hasNetwork(state)));
  // Android hides the network from a sleeping app, and before version 10 does not say when it is back.
  const stopAttention = watchAttention((attended) => attended && ask());
  return () => {
    watching = false;
    subscription.remove();
    stopAttention();
  };
}
