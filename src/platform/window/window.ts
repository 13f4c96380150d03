import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar } from 'react-native';

export interface WindowLook {
  dark: boolean;
  paper: string;
  accent: string;
  language: string;
}

let windowIsDark = false;
const barStyle = (dark: boolean) => (dark ? 'light-content' : 'dark-content');

void preventAutoHideAsync();

/** Makes what lies around the app's own views match them. */
export function matchWindow({ dark, paper }: WindowLook): void {
  StatusBar.setBarStyle(barStyle((windowIsDark = dark)));
  void setBackgroundColorAsync(paper);
}

/** Takes the splash screen away. */
export const revealWindow = (): void => hide();

/** For a screen with colours of its own. Returns the way to undo it. */
export function matchStatusBar(dark: boolean): () => void {
  StatusBar.setBarStyle(barStyle(dark));
  return () => StatusBar.setBarStyle(barStyle(windowIsDark));
}
