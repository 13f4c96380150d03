import { Platform } from 'react-native';
import { device, toastWords } from '@testing/phone/device';
import { toast } from './toast';

it('shows the whole reason, in parts that Android does not cut', () => {
  const message =
    'Allow the app to add to Photos in the system’s settings, and then save the card once more.';
  toast('Not saved', { message, problem: true });
  expect(toastWords()).toBe(`Not saved. ${message}`);
  if (Platform.OS === 'android')
    expect(device.toasts.map(({ title }) => title.length < 70)).toEqual([true, true]);
});
