import { device } from '../phone/device';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = async (key) => device.keychain.get(key) ?? null;
export const setItemAsync = async (key, value) => void device.keychain.set(key, value);
export const deleteItemAsync = async (key) => void device.keychain.delete(key);
