import { get, set } from 'idb-keyval';
import type { Secret } from './secret';

const KEY = 'syncPassword';

/** A page has no keychain, so the password stays in the site's own storage. */
export const secret: Secret = {
  get: async () => (await get<string | null>(KEY)) ?? null,
  set: (password) => set(KEY, password),
};
