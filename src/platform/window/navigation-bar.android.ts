import { NavigationBar } from 'expo-navigation-bar';

/** Left alone, the bar keeps the scheme that the system had at launch. */
export const matchNavigationBar = (dark: boolean): void => NavigationBar.setStyle(dark ? 'light' : 'dark');
