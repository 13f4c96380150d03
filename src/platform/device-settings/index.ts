import { useSyncExternalStore } from 'react';
import { createMMKV } from 'react-native-mmkv';
import * as v from 'valibot';

const storage = createMMKV({ id: 'device' });
/** On phones MMKV calls its own listeners only in a later task, after a screen may have been drawn with the old value. */
const listeners = new Set<(key: string) => void>();

/**
 * A value that stays on this device. A browser may lose the last few seconds of these when it is killed,
 * so whatever a reader would miss belongs in the database.
 */
export interface DeviceSetting<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function deviceSetting<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  initial: NoInfer<Value>,
): DeviceSetting<Value> {
  const stored = v.pipe(v.string(), v.parseJson(), schema);
  let last: { text: string | undefined; value: Value } = { text: undefined, value: initial };

  return {
    get() {
      const text = storage.getString(key);
      if (text !== last.text) {
        const result = v.safeParse(stored, text);
        last = { text, value: result.success ? result.output : initial };
      }
      return last.value;
    },
    set(value) {
      storage.set(key, JSON.stringify(value));
      [...listeners].forEach((listener) => listener(key));
    },
    subscribe(listener) {
      const onChange = (changed: string) => changed === key && listener();
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
  };
}

export function useDeviceSetting<Value>(setting: DeviceSetting<Value>): Value {
  return useSyncExternalStore(setting.subscribe, setting.get);
}
