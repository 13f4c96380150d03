import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

export type TabRoutes = { Library: undefined; Highlights: undefined; Stats: undefined };

/** Parameters are text, since they live in the URL. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `look` is a locator to visit without moving the position. */
  Reader: { bookId: string; look?: string };
  /** Starts a Focus in the book to read, and gives way to it. */
  Focus: { minutes?: string } | undefined;
  /** The timer of a book that is read on paper. */
  Paper: { bookId: string };
  Book: { bookId: string };
  /** All books, or a built-in list. */
  Books: { list: string };
  Shelves: undefined;
  Shelf: { shelfId: string };
  Labels: undefined;
  Classics: { shelf?: string; language?: string; query?: string } | undefined;
  Dictionaries: undefined;
  Classic: { id: string };
  Card: undefined;
  Paywall: undefined;
  Onboarding: undefined;
  Settings: undefined;
  ReadingSettings: undefined;
};

export type Routes = StackRoutes & TabRoutes;

/** Navigates from anywhere, inside a screen or not. */
export const navigation = createNavigationContainerRef<StackRoutes>();

const watchRoute = (listener: () => void) => navigation.addListener('state', listener);

/** The name of the screen in view, for what lies over the screens. */
export const useRouteName = (): string | undefined =>
  useSyncExternalStore(watchRoute, () =>
    navigation.isReady() ? navigation.getCurrentRoute()?.name : undefined,
  );

export function openTab(screen: keyof TabRoutes): void {
  navigation.navigate('Tabs', { screen }, { pop: true });
}

export function openBook(bookId: string, look?: string): void {
  navigation.navigate('Reader', { bookId, look }, { pop: true });
}
