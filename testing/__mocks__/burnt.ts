import type * as Real from 'burnt';
import { Platform } from 'react-native';
import { device } from '../phone/device';

/** On Android the library shows only the title. */
const show = ({ title, message }: { title: string; message?: string }) =>
  void device.toasts.push(Platform.OS === 'android' ? { title } : { title, message });

export const toast: typeof Real.toast = show;
export const alert: typeof Real.alert = show;
