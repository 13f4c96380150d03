import { device } from '../phone/device';

export function createMMKV({ id }) {
  const listeners = new Set();
  return {
    getString: (key) => device.settings.get(`${id}.${key}`),
    set(key, value) {
      device.settings.set(`${id}.${key}`, value);
      listeners.forEach((listener) => listener(key));
    },
    addOnValueChangedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}
