import { BackHandler } from 'react-native';
import type { KeyPress } from '@/domain/reading-keys';

/** Returns true when it has used the key. */
export type KeyListener = (press: KeyPress) => boolean;

export const HAS_KEYBOARD: boolean = false;

/** On a phone or tablet, a keyboard's keys go to the surface, which passes on those it has no use for. */
export const watchKeys =
  (_listener: KeyListener): (() => void) =>
  () => {};

/** Takes Android's back button away from the navigation. Returns the way to give it back. */
export function onBackButton(act: () => unknown): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => (act(), true));
  return () => subscription.remove();
}

/** Gives the keyboard to the first control in a view. On a phone the system moves the focus itself. */
export function focusFirstControl(_view: unknown): void {}
