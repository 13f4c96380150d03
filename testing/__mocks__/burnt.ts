import { device } from '../phone/device';

export const toast = (options) => void device.toasts.push(options);
