import type { QueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import type { Store } from '@/data/store';
import type { Routes, StackRoutes } from './routes';

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

export interface ScreenDefinition<Name extends keyof Routes> {
  /** Its URL and deep link, such as `book/:bookId`. */
  path: string;
  /** A function, so that the screen's code runs when it is first shown and not at launch. */
  component(): ComponentType<ScreenProps<Name>>;
  /** It takes the whole window: no sidebar, and no swipe back. */
  immersive?: boolean;
}

export type LaunchRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

/** All that the shell knows of a feature. Each feature's index exports one. */
export interface Feature {
  screens?: { [Name in keyof Routes]?: ScreenDefinition<Name> };
  /**
   * Mounted over the screens for as long as the app runs, from just after the first screen is up.
   * It is the place for background work and for banners.
   */
  layer?(): ComponentType;
  /** Its part of the Settings screen. */
  settings?(): ComponentType;
  /** A screen to open over the Library at a launch without a link. The first feature to name one wins. */
  launchRoute?(store: Store, queries: QueryClient): Promise<LaunchRoute | null>;
}
