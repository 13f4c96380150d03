import type * as Real from 'react-native-mmkv';
import { device } from '../phone/device';
import type { StandIn } from '../phone/stand-in';
import { subscribe } from '../phone/system';

export const createMMKV: StandIn<typeof Real.createMMKV> = ({ id } = { id: 'mmkv.default' }) => {
  const listeners = new Set<(key: string) => void>();
  const changed = (key: string) => listeners.forEach((listener) => listener(key));
  return {
    getString: (key) => device.settings.get(`${id}.${key}`),
    set(key, value) {
      device.settings.set(`${id}.${key}`, String(value));
      changed(key);
    },
    remove(key) {
      const removed = device.settings.delete(`${id}.${key}`);
      if (removed) changed(key);
      return removed;
    },
    addOnValueChangedListener: (listener) => subscribe(listeners, listener),
  };
};
