import type * as Real from 'expo-secure-store';
import { device } from '../phone/device';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: typeof Real.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync: typeof Real.getItemAsync = async (key) => device.keychain.get(key) ?? null;
export const setItemAsync: typeof Real.setItemAsync = async (key, value) =>
  void device.keychain.set(key, value);
export const deleteItemAsync: typeof Real.deleteItemAsync = async (key) => void device.keychain.delete(key);
