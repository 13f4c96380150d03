import * as v from 'valibot';
import { deviceSetting } from '../device-settings';
import { newDeviceId } from './new-device-id';

const installed = deviceSetting('deviceId', v.nullable(v.string()), null);

export async function deviceId(): Promise<string> {
  const id = installed.get() ?? newDeviceId();
  installed.set(id);
  return id;
}
