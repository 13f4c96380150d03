import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar } from 'react-native';
import { create } from 'zustand';
import { matchNavigationBar } from './navigation-bar';

export interface WindowLook {
  dark: boolean;
  paper: string;
  accent: string;
  language: string;
}

interface Grounds {
  windowIsDark: boolean;
  /** Null unless a screen with colours of its own is in view. */
  screenIsDark: boolean | null;
}

const useGrounds = create<Grounds>(() => ({ windowIsDark: false, screenIsDark: null }));
const isDark = ({ windowIsDark, screenIsDark }: Grounds): boolean => screenIsDark ?? windowIsDark;

useGrounds.subscribe((grounds) => {
  StatusBar.setBarStyle(isDark(grounds) ? 'light-content' : 'dark-content');
  matchNavigationBar(isDark(grounds));
});

void preventAutoHideAsync();

/** Makes what lies around the app's own views match them. */
export function matchWindow({ dark, paper }: WindowLook): void {
  useGrounds.setState({ windowIsDark: dark });
  void setBackgroundColorAsync(paper);
}

/** Takes the splash screen away. */
export const revealWindow = (): void => hide();

/** For a screen with colours of its own. Returns the way to undo it. */
export function matchStatusBar(dark: boolean): () => void {
  useGrounds.setState({ screenIsDark: dark });
  return () => useGrounds.setState({ screenIsDark: null });
}

/** For the stack's screens. While one is up, iOS takes the status bar's colour from it and ignores `StatusBar`. */
export const useStatusBarStyle = (): 'light' | 'dark' | undefined => (useGrounds(isDark) ? 'light' : 'dark');
