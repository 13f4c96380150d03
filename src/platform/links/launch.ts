import { Linking } from 'react-native';
import { LINK_PREFIX } from './prefix';

/** Whether the app was started on a particular screen. */
export async function launchedByLink(): Promise<boolean> {
  return (await Linking.getInitialURL())?.startsWith(LINK_PREFIX) ?? false;
}
