import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useStillness } from './useStillness';

export const GLIDE = { duration: 600, easing: Easing.out(Easing.quad) };

/** An animated value that eases to `target` whenever that changes. */
export function useGlide(
  target: number,
  { from = target, duration = GLIDE.duration, easing = GLIDE.easing } = {},
) {
  const isStill = useStillness() || duration === 0;
  const value = useSharedValue(isStill ? target : from);
  useEffect(() => {
    value.set(isStill ? target : withTiming(target, { duration, easing }));
  }, [value, target, duration, easing, isStill]);
  return value;
}
