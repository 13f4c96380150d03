import type * as Real from 'expo-navigation-bar';
import { deviceState } from '../phone/device';

export const navigationBar = deviceState(() => ({ buttons: 'auto' as Real.NavigationBarStyle }));

export const NavigationBar: Pick<typeof Real.NavigationBar, 'setStyle'> = {
  setStyle: (style) => void (navigationBar.buttons = style),
};
