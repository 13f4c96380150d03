import type * as Real from 'react-native-mmkv';
import { device } from '../phone/device';
import type { StandIn } from '../phone/stand-in';

export const createMMKV: StandIn<typeof Real.createMMKV> = ({ id } = { id: 'mmkv.default' }) => ({
  getString: (key) => device.settings.get(`${id}.${key}`),
  set: (key, value) => void device.settings.set(`${id}.${key}`, String(value)),
});
