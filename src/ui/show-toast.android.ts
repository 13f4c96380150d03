import { ToastAndroid } from 'react-native';
import type { Toast } from './show-toast';

/** As many whole words as fit the two lines to which Android cuts a toast. */
const TWO_LINES = /\S.{0,68}(?=\s|$)|\S{69}/gs;

/** burnt drops the message here, and always shows the short toast. Android shows several in turn. */
export function showToast({ title, message, preset }: Toast): void {
  const text = message ? `${title.replace(/\.$/, '')}. ${message}` : title;
  const duration = message || preset === 'error' ? ToastAndroid.LONG : ToastAndroid.SHORT;
  for (const part of text.match(TWO_LINES) ?? []) ToastAndroid.show(part, duration);
}
