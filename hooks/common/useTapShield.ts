import { useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

// A tap can change what lies under the finger: a screen, a sheet or a card comes or goes. The
// second half of a double tap would then land on something that the walker has not seen, so that
// place is shielded for a moment. Taps elsewhere, and on a button that stays, are left alone.

export const SHIELD_MS = 400;

interface Tap {
  id: number;
  y: number;
}

let taps = 0;
let lastTap: Tap | null = null;

const useShieldedTap = create<Tap | null>(() => null);

export function noteTap(event?: GestureResponderEvent) {
  // A key or a screen reader presses at no place.
  const y = event?.nativeEvent.pageY;
  lastTap = y ? { id: ++taps, y } : null;
  return lastTap;
}

export function shieldLastTap() {
  const tap = lastTap;
  if (!tap) return;
  lastTap = null;
  useShieldedTap.setState(tap, true);
  setTimeout(() => useShieldedTap.setState((now) => (now === tap ? null : now), true), SHIELD_MS);
}

/** Gives a button the way to note its taps. If it goes away after one, the shield takes its place. */
export function useTapNote() {
  const own = useRef<Tap>(null);
  useLayoutEffect(
    () => () => {
      if (own.current === lastTap) shieldLastTap();
    },
    [],
  );
  return (event?: GestureResponderEvent) => {
    own.current = noteTap(event);
  };
}

/** The tap to shield in a window. The window's own opening and closing raise the shield. */
export function useTapShield() {
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, []);
  return useShieldedTap();
}
