import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useStillness } from './useStillness';

/** An animated value that eases to `target` whenever that changes. */
export function useGlide(target: number, { from = target, duration = 600 } = {}) {
  const isStill = useStillness() || duration === 0;
  const value = useSharedValue(isStill ? target : from);
  useEffect(() => {
    value.set(isStill ? target : withTiming(target, { duration, easing: Easing.out(Easing.quad) }));
  }, [value, target, duration, isStill]);
  return value;
}
