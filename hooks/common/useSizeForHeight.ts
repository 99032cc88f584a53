import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/utils/numbers';

/** Heights between the status bar and the home bar. Up to the first, all spare height is the scene's. */
const SMALLEST_HEIGHT = 660;
const FULL_HEIGHT = 820;

/** Gives a size between what suits the smallest phones and what suits tall ones. */
export function useSizeForHeight() {
  const { top, bottom } = useSafeAreaInsets();
  const height = useSafeAreaFrame().height - top - bottom;
  const room = clamp((height - SMALLEST_HEIGHT) / (FULL_HEIGHT - SMALLEST_HEIGHT), 0, 1);
  return (small: number, full: number) => Math.round(small + (full - small) * room);
}
