import type * as Real from 'expo-secure-store';
import { device, deviceState } from '../phone/device';

export const keychain = deviceState(() => ({ fails: false }));

function items(): Map<string, string> {
  if (keychain.fails) throw new Error('Could not decrypt the value');
  return device.keychain;
}

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: typeof Real.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync: typeof Real.getItemAsync = async (key) => items().get(key) ?? null;
export const setItemAsync: typeof Real.setItemAsync = async (key, value) => void items().set(key, value);
export const deleteItemAsync: typeof Real.deleteItemAsync = async (key) => void items().delete(key);
