import type * as Real from 'expo-network';

export const getNetworkStateAsync: typeof Real.getNetworkStateAsync = async () => ({ isConnected: true });
export const addNetworkStateListener: typeof Real.addNetworkStateListener = () => ({ remove() {} });
