export const getNetworkStateAsync = async () => ({ isConnected: true });
export const addNetworkStateListener = () => ({ remove() {} });
