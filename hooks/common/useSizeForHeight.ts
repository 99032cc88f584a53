import { createContext, useContext } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/utils/numbers';

const SMALLEST_HEIGHT = 568;
const FULL_HEIGHT = 820;

/** Height that something else has taken, so that what is inside is sized as for a shorter phone. */
export const HeightTaken = createContext(0);

/** The height between the status bar and the home bar. */
export function useSafeHeight() {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom;
}

/** Gives a size between what suits the smallest phones and what suits tall ones. */
export function useSizeForHeight() {
  const height = useSafeHeight() - useContext(HeightTaken);
  const room = clamp((height - SMALLEST_HEIGHT) / (FULL_HEIGHT - SMALLEST_HEIGHT), 0, 1);
  return (small: number, full: number) => Math.round(small + (full - small) * room);
}
