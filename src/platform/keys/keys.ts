/** Returns true when it has used the key. */
export type KeyListener = (key: { key: string; command: boolean }) => boolean;

export const HAS_KEYBOARD: boolean = false;

/** On a phone or tablet, a keyboard's keys go to the surface, which passes on those it has no use for. */
export const watchKeys =
  (_listener: KeyListener): (() => void) =>
  () => {};
