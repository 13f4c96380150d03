import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';

export interface WindowDress {
  dark: boolean;
  paper: string;
  accent: string;
  language: string;
}

void preventAutoHideAsync();

/** Makes what lies around the app's own views match them. */
export function dressWindow({ dark, paper }: WindowDress): void {
  setStatusBarStyle(dark ? 'light' : 'dark');
  void setBackgroundColorAsync(paper);
}

/** Takes the splash screen away. */
export const revealWindow = (): void => hide();
