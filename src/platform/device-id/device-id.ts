import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import * as v from 'valibot';
import { deviceSetting } from '../device-settings';
import { newDeviceId } from './new-device-id';

const KEY = 'deviceId';
const installed = deviceSetting(KEY, v.nullable(v.string()), null);

/**
 * The id of this install. The app's files survive a restore to another phone, and the keychain survives a
 * reinstall, but only the same install on the same phone finds the id in both.
 */
export async function deviceId(): Promise<string> {
  const known = installed.get();
  // A keychain that fails must not lock the library. After a restore it answers null, so a failure is no sign of one.
  if (known && known === (await getItemAsync(KEY).catch(() => known))) return known;
  const id = newDeviceId();
  // Should this fail, the next launch makes another id, which loses nothing.
  await setItemAsync(KEY, id, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }).catch(
    console.warn,
  );
  installed.set(id);
  return id;
}
