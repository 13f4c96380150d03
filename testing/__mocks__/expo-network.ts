import type * as Real from 'expo-network';
import { deviceState } from '../phone/device';
import type { StandIn } from '../phone/stand-in';

export const NetworkStateType: StandIn<typeof Real.NetworkStateType> = { NONE: 'NONE' };

export const network = deviceState(() => ({ type: 'WIFI' as `${Real.NetworkStateType}` }));

/** Android calls a network of an unknown kind not connected. */
export const getNetworkStateAsync: StandIn<typeof Real.getNetworkStateAsync> = async () => ({
  type: network.type,
  isConnected: !['NONE', 'UNKNOWN'].includes(network.type),
});
export const addNetworkStateListener: typeof Real.addNetworkStateListener = () => ({ remove() {} });
