import { device } from '../phone/device';

export const getNetworkStateAsync = async () => ({ isConnected: device.online });

export function addNetworkStateListener(listener) {
  device.networkListeners.add(listener);
  return { remove: () => device.networkListeners.delete(listener) };
}
