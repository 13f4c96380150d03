/** The stand-in phone: what outlives a kill of the app, and is wiped between tests. */
import type { DatabaseSync } from 'node:sqlite';
import type { Emit } from '@protocol';

const states: { state: object; create(): object }[] = [];

/** For a stand-in's own state. `create` makes it anew before each test. */
export function deviceState<State extends object>(create: () => State): State {
  const state = create();
  states.push({ state, create });
  return state;
}

export const resetDevice = () => states.forEach(({ state, create }) => Object.assign(state, create()));

/** A `Set` holds the running app's listeners, which die with it, so it is not copied. */
function copyOf(value: unknown): unknown {
  if (value instanceof Map) return new Map(value);
  return Array.isArray(value) ? [...value] : value;
}

/** Returns the way to take back whatever is done to the phone from now on. */
export function rememberDevice(): () => void {
  const copies = states.map(({ state }) =>
    Object.entries(state).map(([name, value]) => [name, copyOf(value)]),
  );
  return () =>
    states.forEach(({ state }, index) => Object.assign(state, Object.fromEntries(copies[index] ?? [])));
}

export const device = deviceState(() => ({
  databases: new Map<string, DatabaseSync>(),
  settings: new Map<string, string>(),
  keychain: new Map<string, string>(),
  /** Android's have only a title. */
  toasts: [] as { title: string; message?: string }[],
  languages: ['en'],
  /** Stand-ins for the surface's calls, by name. */
  surface: {} as Record<string, (input: never, emit: Emit) => unknown>,
}));

/** All that the toasts have said. Android shows a long one in several parts. */
export const toastWords = (): string =>
  device.toasts.map(({ title, message }) => (message ? `${title}. ${message}` : title)).join(' ');
