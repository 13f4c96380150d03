import { act, render } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { createStore } from '@/data/store';
import { navigation } from '@/features/routes';
import { Root } from '@/shell/Root';
import { databaseNamed, rowsOf } from './database';
import { kill } from './kill';
import { markOnboarded } from './onboarded';

const listeners = { change: new Set(), url: new Set() };

function listen(event, listener) {
  listeners[event]?.add(listener);
  return { remove: () => listeners[event]?.delete(listener) };
}

/** Starts the whole app on the stand-in phone, by its icon or by a URL. `kill` leaves only what is stored. */
export async function launchApp({ url = null, onboarded = true } = {}) {
  if (onboarded) markOnboarded();
  // The whole app draws whenever its database or the surface answers, which no `act` can enclose. Tests wait for states.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation(listen);
  jest.spyOn(Linking, 'addEventListener').mockImplementation(listen);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  const view = await render(<Root />);
  return { kill: () => kill(view) };
}

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    [...listeners.change].forEach((listener) => listener(state));
  });

export const openUrl = (url) => act(async () => [...listeners.url].forEach((listener) => listener({ url })));

export const currentRoute = () => (navigation.isReady() ? navigation.getCurrentRoute() : undefined);

/** The phone's database: to fill before a launch, or to look into. A running app doesn't hear of writes to it. */
export async function openPhoneStore() {
  const database = databaseNamed('library.db');
  const store = createStore(
    { execute: async (sql, parameters) => rowsOf(database, sql, parameters), close: async () => {} },
    'test',
  );
  await store.ready;
  return store;
}
