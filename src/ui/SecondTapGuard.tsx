/** A control that goes away when it is tapped would let the second tap of a double tap through to whatever lay under it. */
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { TARGET } from './tokens';

const DOUBLE_TAP_MS = 350;

interface Tap {
  x: number;
  y: number;
  at: number;
}

const useGuarded = create<Tap | null>(() => null);

let lastTap: Tap | null = null;

/** For when the last tap has changed what lies at its spot, as a new screen does. */
export function guardLastTap(): void {
  const tap = lastTap;
  const leftMs = tap ? tap.at + DOUBLE_TAP_MS - performance.now() : 0;
  if (leftMs <= 0) return;
  useGuarded.setState(tap, true);
  setTimeout(() => useGuarded.getState() === tap && useGuarded.setState(null, true), leftMs);
}

/** For when something else has come after the last tap, such as the system's file chooser, so that no second one follows. */
export function forgetLastTap(): void {
  lastTap = null;
}

/** Gives the function that a control calls with each of its presses. Its spot is guarded if it then goes away. */
export function useSecondTapGuard(): (event?: GestureResponderEvent) => void {
  const own = useRef<Tap | null>(null);
  useLayoutEffect(() => () => void (own.current && own.current === lastTap && guardLastTap()), []);
  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press by keyboard has no place.
    own.current = lastTap = x && y ? { x, y, at: performance.now() } : null;
  };
}

/** Lies over the whole app, and for a moment takes the taps at the spot of a control that has just gone. */
export function SecondTapGuard(): ReactNode {
  const tap = useGuarded();
  if (!tap) return null;
  const spot = { left: tap.x - TARGET / 2, top: tap.y - TARGET / 2, width: TARGET, height: TARGET };
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{ position: 'absolute', ...spot }}
    />
  );
}
