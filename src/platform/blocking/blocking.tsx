import type { Blocking } from './types';

/** A browser can't block apps, and on Android every way to do it learns which were picked. */
export const blocking: Blocking = {
  access: () => 'unsupported',
  onAccessChange: () => () => {},
  ask: async () => {},
  picked: () => ({ apps: 0, others: 0 }),
  AppPicker: () => null,
  enforce: async () => {},
};
