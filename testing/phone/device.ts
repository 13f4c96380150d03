/** The stand-in phone: what outlives a kill of the app, and is wiped between tests. */
const resets = [];

/** For a stand-in's own state. `create` makes it anew before each test. */
export function deviceState(create) {
  const state = create();
  resets.push(() => Object.assign(state, create()));
  return state;
}

export const resetDevice = () => resets.forEach((reset) => reset());

export const device = deviceState(() => ({
  databases: new Map(),
  settings: new Map(),
  keychain: new Map(),
  toasts: [],
  languages: ['en'],
  /** Stand-ins for the surface's calls, by name: `(input, emit) => output`. */
  surface: {},
}));
