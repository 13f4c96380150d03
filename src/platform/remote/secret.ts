import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'syncPassword';

export interface Secret {
  get(): Promise<string | null>;
  set(password: string | null): Promise<void>;
}

/** The WebDAV password, in the keychain. */
export const secret: Secret = {
  get: () => getItemAsync(KEY),
  set: (password) =>
    password === null
      ? deleteItemAsync(KEY)
      : setItemAsync(KEY, password, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
};
